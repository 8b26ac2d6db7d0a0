import { createTaskQueue } from "@/domain/task-queue";
import type { FrameChannel } from "./frame-channel";

const COMMAND_INTERVAL_MS = 300;

export type SendCommand = (bytes: Uint8Array) => Promise<void>;

/** Returns a function that writes commands in order, 300 ms apart. */
export function createCommandQueue(channel: FrameChannel): SendCommand {
  const enqueueTask = createTaskQueue();
  return function sendCommand(bytes) {
    const write = enqueueTask(() => channel.writeFrame(bytes));
    // The caller does not wait for the interval. A cancellation reaches the next write instead.
    enqueueTask(() => channel.scope.sleep(COMMAND_INTERVAL_MS)).catch(
      () => undefined
    );
    return write;
  };
}
