import type { IntensityStep } from "@/domain/intensity";
import type { ModelProfile } from "@/domain/model-profiles";
import { getSlotTiming, type Slot } from "@/domain/schedule";
import { parseTimeOfDay, type TimeOfDay } from "@/domain/time-of-day";
import { rotateWeekdaysForward } from "@/domain/weekdays";
import {
  LAST_MINUTE_OF_DAY,
  MAX_WRITE_LENGTH,
  MIST_ENABLED_FLAG,
  OPCODE,
  SLOT_ENABLED_FLAG,
  SLOT_IN_USE_FLAG,
  SLOT_OFFSET,
} from "./constants";
import type { FrameOfType } from "./frame";

type EncodingProfile = {
  protocolVariant: ModelProfile["protocolVariant"];
  intensitySteps: IntensityStep[];
};

/** Converts a 4A report into the 2A command that would leave the slot unchanged. */
function createUnchangedWrite(reportedBytes: Uint8Array): Uint8Array {
  const bytes = reportedBytes.slice(0, MAX_WRITE_LENGTH);
  bytes[0] = OPCODE.writeSlot;
  bytes[SLOT_OFFSET.runningSlot] = 0;
  return bytes;
}

function writeTime(view: DataView, offset: number, time: TimeOfDay): void {
  const minuteOfDay = Math.min(parseTimeOfDay(time), LAST_MINUTE_OF_DAY);
  view.setUint8(offset, Math.floor(minuteOfDay / 60));
  view.setUint8(offset + 1, minuteOfDay % 60);
}

function writeActiveSlot(
  view: DataView,
  slot: Slot,
  profile: EncodingProfile
): void {
  const hasTiming = view.byteLength === MAX_WRITE_LENGTH;
  const usesTiming =
    hasTiming &&
    (profile.protocolVariant === "airversa" || slot.customTiming !== null);

  view.setUint8(
    SLOT_OFFSET.slotFlags,
    view.getUint8(SLOT_OFFSET.slotFlags) | SLOT_IN_USE_FLAG | SLOT_ENABLED_FLAG
  );
  writeTime(view, SLOT_OFFSET.start, slot.start);
  writeTime(view, SLOT_OFFSET.end, slot.end);
  // The diffuser's mask has Sunday at bit 0.
  view.setUint8(SLOT_OFFSET.weekdays, rotateWeekdaysForward(slot.weekdays));
  view.setUint8(SLOT_OFFSET.timingMode, usesTiming ? 1 : 0);
  view.setUint8(SLOT_OFFSET.level, slot.intensityLevel);
  if (hasTiming) {
    const { workSec, pauseSec } = getSlotTiming(slot, profile.intensitySteps);
    view.setUint16(SLOT_OFFSET.work, workSec);
    view.setUint16(SLOT_OFFSET.pause, pauseSec);
  }
}

/** Every write for a tank carries the same flags, or a later one could stop the tank again. */
function getTankFlags(
  reports: FrameOfType<"slot">[],
  slots: Slot[],
  tank: number
): number {
  const reportedFlags =
    reports.find((report) => report.tank === tank)?.bytes[
      SLOT_OFFSET.tankFlags
    ] ?? 0;
  const mustEnableMist =
    (reportedFlags & MIST_ENABLED_FLAG) === 0 &&
    slots.some((slot) => slot.tank === tank);
  return mustEnableMist ? MIST_ENABLED_FLAG : reportedFlags;
}

/**
 * Builds the writes that turn `reports` into `slots`, omitting those that change nothing.
 * Disabling writes come first, so that an interruption errs towards less scent.
 */
export function encodeSlotWrites(
  reports: FrameOfType<"slot">[],
  slots: Slot[],
  profile: EncodingProfile
): Uint8Array[] {
  const disablingWrites: Uint8Array[] = [];
  const enablingWrites: Uint8Array[] = [];

  for (const report of reports) {
    const slot = slots.find(
      ({ tank, index }) => tank === report.tank && index === report.index
    );
    const unchangedBytes = createUnchangedWrite(report.bytes);
    const bytes = unchangedBytes.slice();
    const view = new DataView(bytes.buffer);

    view.setUint8(
      SLOT_OFFSET.tankFlags,
      getTankFlags(reports, slots, report.tank)
    );
    if (slot) writeActiveSlot(view, slot, profile);
    else
      view.setUint8(
        SLOT_OFFSET.slotFlags,
        view.getUint8(SLOT_OFFSET.slotFlags) & ~SLOT_ENABLED_FLAG
      );

    if (bytes.some((byte, offset) => byte !== unchangedBytes[offset]))
      (slot ? enablingWrites : disablingWrites).push(bytes);
  }
  return [...disablingWrites, ...enablingWrites];
}
