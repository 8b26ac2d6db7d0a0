import type { BleTransport } from "./ble-transport";
import { createCancellationScope, TIMED_OUT } from "./cancellation-scope";
import { DiffuserError, requireDiffuserError } from "./diffuser-error";
import { decodeFrame } from "./protocol/decode-frame";
import type { Frame } from "./protocol/frame";

const WRITE_TIMEOUT_MS = 5_000;

export type FrameChannel = ReturnType<typeof createFrameChannel>;

export type FrameRecorder = {
  frames: Frame[];
  /** Resolves to false if `frames` has not reached `frameCount` within `timeoutMs`. */
  waitForCount: (frameCount: number, timeoutMs: number) => Promise<boolean>;
  stop: () => void;
};

/** One physical connection. Closing or losing it rejects every wait in `scope`. */
export function createFrameChannel(
  transport: BleTransport,
  onFailure: (error: DiffuserError) => void
) {
  const scope = createCancellationScope();
  const frameListeners = new Set<(frame: Frame) => void>();

  function reportFailure(error: DiffuserError): void {
    if (!scope.isCancelled()) onFailure(error);
  }

  function handleNotification(bytes: Uint8Array): void {
    const frame = decodeFrame(bytes);
    for (const listener of frameListeners) listener(frame);
  }

  async function writeFrame(bytes: Uint8Array): Promise<void> {
    scope.assertActive();
    if (
      (await scope.waitFor(transport.write(bytes), WRITE_TIMEOUT_MS)) ===
      TIMED_OUT
    ) {
      throw new DiffuserError(
        "noResponse",
        `write of opcode 0x${bytes[0]?.toString(16)} exceeded ${WRITE_TIMEOUT_MS} ms`
      );
    }
  }

  function addFrameListener(listener: (frame: Frame) => void): () => void {
    frameListeners.add(listener);
    return () => frameListeners.delete(listener);
  }

  /** Start recording before a write, because its reply can arrive before it resolves. */
  function recordFrames(predicate: (frame: Frame) => boolean): FrameRecorder {
    const frames: Frame[] = [];
    let onFrame: (() => void) | undefined;
    const stop = addFrameListener((frame) => {
      if (!predicate(frame)) return;
      frames.push(frame);
      onFrame?.();
    });

    async function waitForCount(
      frameCount: number,
      timeoutMs: number
    ): Promise<boolean> {
      const countReached = new Promise<void>((resolve) => {
        onFrame = () => frames.length >= frameCount && resolve();
        onFrame();
      });
      return (await scope.waitFor(countReached, timeoutMs)) !== TIMED_OUT;
    }

    return { frames, waitForCount, stop };
  }

  return {
    scope,
    writeFrame,
    addFrameListener,
    recordFrames,
    open: (id: string) =>
      transport.connect(id, {
        onNotification: handleNotification,
        onDrop: reportFailure,
      }),
    /** For frames that no caller awaits; a failure goes to `onFailure`. */
    postFrame: (bytes: Uint8Array): void => {
      writeFrame(bytes).catch((error: unknown) =>
        reportFailure(requireDiffuserError(error))
      );
    },
    close: (reason: DiffuserError): Promise<void> => {
      scope.cancel(reason);
      frameListeners.clear();
      return transport.disconnect();
    },
  };
}
