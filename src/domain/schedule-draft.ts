import {
  findNearestLevel,
  getIntensityStep,
  type IntensityStep,
} from "./intensity";
import {
  findMostCommonValue,
  PRESET_TIMES,
  sortSlotsByStart,
  type Schedule,
  type ScheduleMode,
  type Slot,
} from "./schedule";
import type { TimeOfDay } from "./time-of-day";
import { ALL_WEEKDAYS, type WeekdayMask } from "./weekdays";

/** `weekdays` and `intensityLevel` are overrides; null inherits from the draft. */
export type DraftSlot = {
  start: TimeOfDay;
  end: TimeOfDay;
  tank: number;
  weekdays: WeekdayMask | null;
  intensityLevel: number | null;
};

export type ScheduleDraft = {
  mode: ScheduleMode;
  weekdays: WeekdayMask;
  intensityLevel: number;
  /** The tank of the daytime and all-day modes. */
  presetTank: number;
  /** The custom mode's slots in editor order, kept while another mode is selected. */
  slots: DraftSlot[];
};

export function createDraftSlot(
  times: Pick<DraftSlot, "start" | "end">,
  tank = 1
): DraftSlot {
  return { ...times, tank, weekdays: null, intensityLevel: null };
}

/** Returns the slots that the diffuser holds once `draft` is saved. */
export function resolveSlots(draft: ScheduleDraft): Slot[] {
  const draftSlots =
    draft.mode === "custom" ?
      draft.slots
    : [createDraftSlot(PRESET_TIMES[draft.mode], draft.presetTank)];
  return sortSlotsByStart(draftSlots).map((slot, index) => ({
    index: index + 1,
    start: slot.start,
    end: slot.end,
    tank: slot.tank,
    weekdays: slot.weekdays ?? draft.weekdays,
    intensityLevel: slot.intensityLevel ?? draft.intensityLevel,
    customTiming: null,
  }));
}

/** The inverse of `resolveSlots`. Invalid slots are kept for validation to report. */
export function createDraftFromSchedule(
  schedule: Schedule,
  steps: IntensityStep[]
): ScheduleDraft {
  const [firstSlot] = schedule.slots;
  if (!firstSlot) {
    return {
      mode: "daytime",
      weekdays: ALL_WEEKDAYS,
      intensityLevel: 1,
      presetTank: 1,
      slots: [createDraftSlot(PRESET_TIMES.daytime)],
    };
  }

  const getLevel = (slot: Slot) =>
    slot.customTiming ?
      findNearestLevel(steps, slot.customTiming)
    : getIntensityStep(steps, slot.intensityLevel).level;
  const intensityLevel = findMostCommonValue(schedule.slots.map(getLevel)) ?? 1;

  return {
    mode: schedule.mode,
    weekdays: schedule.weekdays,
    intensityLevel,
    presetTank: firstSlot.tank,
    slots: schedule.slots.map((slot) => ({
      start: slot.start,
      end: slot.end,
      tank: slot.tank,
      weekdays: slot.weekdays === schedule.weekdays ? null : slot.weekdays,
      intensityLevel: getLevel(slot) === intensityLevel ? null : getLevel(slot),
    })),
  };
}

export function areDraftsEqual(
  first: ScheduleDraft,
  second: ScheduleDraft
): boolean {
  const serializeDraft = (draft: ScheduleDraft) =>
    JSON.stringify([
      draft.mode,
      draft.weekdays,
      draft.intensityLevel,
      resolveSlots(draft),
    ]);
  return serializeDraft(first) === serializeDraft(second);
}
