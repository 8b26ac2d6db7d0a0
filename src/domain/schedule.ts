import { compareStrings } from "./compare-strings";
import { getIntensityStep, type IntensityStep, type Timing } from "./intensity";
import { END_OF_DAY, START_OF_DAY, type TimeOfDay } from "./time-of-day";
import { ALL_WEEKDAYS, type WeekdayMask } from "./weekdays";

export const MAX_SLOT_COUNT = 5;
export const TIME_STEP_MINUTES = 5;

export const SCHEDULE_MODES = ["daytime", "allday", "custom"] as const;
export type ScheduleMode = (typeof SCHEDULE_MODES)[number];

export const PRESET_TIMES = {
  daytime: { start: "08:00", end: "20:00" },
  allday: { start: START_OF_DAY, end: END_OF_DAY },
};

/** A slot as the diffuser holds it. An `end` before `start` runs past midnight. */
export type Slot = {
  /** 1-5, unique within a tank. */
  index: number;
  start: TimeOfDay;
  end: TimeOfDay;
  tank: number;
  weekdays: WeekdayMask;
  intensityLevel: number;
  /** Set when the diffuser runs a timing that equals no intensity step. */
  customTiming: Timing | null;
};

/** The schedule last read from the diffuser. */
export type Schedule = {
  mode: ScheduleMode;
  /** The most common value among `slots`. */
  weekdays: WeekdayMask;
  /** The most common value among `slots`. */
  intensityLevel: number;
  slots: Slot[];
  syncedAt: number | null;
  /** True while the record holds a pending schedule. */
  dirty: boolean;
};

export function getSlotTiming(slot: Slot, steps: IntensityStep[]): Timing {
  return slot.customTiming ?? getIntensityStep(steps, slot.intensityLevel);
}

export function sortSlotsByStart<T extends { start: TimeOfDay }>(
  slots: T[]
): T[] {
  // Zero-padded "HH:mm" strings order the same as their minutes.
  return [...slots].sort((first, second) =>
    compareStrings(first.start, second.start)
  );
}

/** Identifies what a slot does; `index` has no effect on that. */
function getSlotKey(slot: Slot): string {
  const intensity =
    slot.customTiming ?
      `${slot.customTiming.workSec}/${slot.customTiming.pauseSec}`
    : slot.intensityLevel;
  return [slot.start, slot.end, slot.tank, slot.weekdays, intensity].join();
}

export function includesSlot(slots: Slot[], slot: Slot): boolean {
  return slots.map(getSlotKey).includes(getSlotKey(slot));
}

export function areSlotListsEqual(first: Slot[], second: Slot[]): boolean {
  return (
    first.map(getSlotKey).sort().join(";") ===
    second.map(getSlotKey).sort().join(";")
  );
}

/** Ties go to the earliest value. */
export function findMostCommonValue(values: number[]): number | undefined {
  const counts = values.map(
    (value) => values.filter((other) => other === value).length
  );
  return values[counts.indexOf(Math.max(...counts))];
}

/** The diffuser stores no mode, so it is derived from the slots. */
function deriveMode(slots: Slot[]): ScheduleMode {
  const presetMode = (["daytime", "allday"] as const).find(
    (mode) =>
      slots.length === 1 &&
      slots[0]?.start === PRESET_TIMES[mode].start &&
      slots[0].end === PRESET_TIMES[mode].end
  );
  return presetMode ?? "custom";
}

export function createSchedule(slots: Slot[], syncedAt: number): Schedule {
  const sortedSlots = sortSlotsByStart(slots);
  return {
    mode: deriveMode(sortedSlots),
    weekdays:
      findMostCommonValue(sortedSlots.map((slot) => slot.weekdays)) ??
      ALL_WEEKDAYS,
    intensityLevel:
      findMostCommonValue(sortedSlots.map((slot) => slot.intensityLevel)) ?? 1,
    slots: sortedSlots,
    syncedAt,
    dirty: false,
  };
}
