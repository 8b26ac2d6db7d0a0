import { TIMED_OUT, type CancellationScope } from "./cancellation-scope";
import { DiffuserError } from "./diffuser-error";
import type { FrameRecorder } from "./frame-channel";
import { parseStateDump, type StateDump } from "./protocol/state-dump";

/** A dump has no end marker: it ends when it is complete and no frame follows for this long. */
const IDLE_TIMEOUT_MS = 400;
const DUMP_TIMEOUT_MS = 10_000;

async function waitForCompleteDump(
  recorder: FrameRecorder,
  tracksOil: boolean | null
): Promise<StateDump> {
  for (;;) {
    if (
      await recorder.waitForCount(recorder.frames.length + 1, IDLE_TIMEOUT_MS)
    )
      continue;
    const result = parseStateDump(recorder.frames, tracksOil);
    if (result.status === "complete") return result.dump;
    if (result.status === "unsupportedModel")
      throw new DiffuserError(
        "unsupportedModel",
        `unknown modelText "${result.modelText}"`
      );
  }
}

/** On rejection the caller closes the channel, which also ends the loop above. */
export async function collectStateDump(
  scope: CancellationScope,
  recorder: FrameRecorder,
  tracksOil: boolean | null
): Promise<StateDump> {
  const dump = await scope.waitFor(
    waitForCompleteDump(recorder, tracksOil),
    DUMP_TIMEOUT_MS
  );
  recorder.stop();
  if (dump === TIMED_OUT) {
    throw new DiffuserError(
      "noResponse",
      `state dump incomplete after ${DUMP_TIMEOUT_MS} ms; frameCount=${recorder.frames.length}`
    );
  }
  return dump;
}
