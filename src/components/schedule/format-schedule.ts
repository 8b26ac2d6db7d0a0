import type { TFunction } from "i18next";
import type { Schedule, Slot } from "@/domain/schedule";
import { formatTimeOfDay } from "@/domain/time-of-day";
import type { DaySegment } from "@/domain/week-timeline";
import {
  ALL_WEEKDAYS,
  groupConsecutiveWeekdays,
  WEEKDAY_INDEXES,
  type WeekdayIndex,
  type WeekdayMask,
} from "@/domain/weekdays";
import { joinParts } from "../format-text";

const WEEKDAY_KEYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;

export function formatWeekday(
  t: TFunction,
  weekday: WeekdayIndex,
  form: "chip" | "short" | "long"
): string {
  return t(`weekdays.${form}.${WEEKDAY_KEYS[weekday]}`);
}

/** Three or more consecutive days read as a range: "Mon–Fri", but "Sat, Sun". */
export function formatWeekdays(t: TFunction, weekdays: WeekdayMask): string {
  if (weekdays === ALL_WEEKDAYS) return t("weekdays.everyDay");
  if (weekdays === 0) return t("weekdays.none");
  return groupConsecutiveWeekdays(weekdays)
    .map((group) => group.map((weekday) => formatWeekday(t, weekday, "short")))
    .map((names) =>
      names.length > 2 ? [names[0], names.at(-1)].join("–") : names.join(", ")
    )
    .join(", ");
}

export function formatTimeRange({
  start,
  end,
}: Pick<Slot, "start" | "end">): string {
  return `${start}–${end}`;
}

function hasUniformWeekdays({ slots, weekdays }: Schedule): boolean {
  return slots.every((slot) => slot.weekdays === weekdays);
}

function hasUniformIntensity({ slots, intensityLevel }: Schedule): boolean {
  return slots.every(
    (slot) => slot.intensityLevel === intensityLevel && !slot.customTiming
  );
}

export function formatScheduleTitle(t: TFunction, schedule: Schedule): string {
  return joinParts([
    t(`schedule.mode.${schedule.mode}`),
    hasUniformWeekdays(schedule) && formatWeekdays(t, schedule.weekdays),
  ]);
}

/** Returns null when the slots differ; each slot's own line then says it. */
export function formatScheduleIntensity(
  t: TFunction,
  schedule: Schedule,
  levelCount: number
): string | null {
  return hasUniformIntensity(schedule) ?
      t("schedule.intensityValue", {
        level: schedule.intensityLevel,
        levelCount,
      })
    : null;
}

/** Names only what the schedule's title and intensity do not say already. */
export function formatSlot(
  t: TFunction,
  slot: Slot,
  schedule: Schedule,
  tankCount: number
): string {
  const intensityText =
    slot.customTiming ?
      t("schedule.timing", slot.customTiming)
    : t("schedule.intensityShort", { level: slot.intensityLevel });
  return joinParts([
    formatTimeRange(slot) +
      (slot.end < slot.start ? ` (${t("schedule.nextDay")})` : ""),
    !hasUniformWeekdays(schedule) && formatWeekdays(t, slot.weekdays),
    tankCount > 1 && t("common.tank", { tank: slot.tank }),
    !hasUniformIntensity(schedule) && intensityText,
  ]);
}

/** The week chart's text equivalent. */
export function formatSpokenWeek(t: TFunction, segments: DaySegment[]): string {
  const dayTexts = WEEKDAY_INDEXES.map((weekday) => {
    const ranges = segments
      .filter((segment) => segment.weekday === weekday)
      .map(({ start, end }) =>
        t("schedule.timeRange", {
          start: formatTimeOfDay(start),
          end: formatTimeOfDay(end),
        })
      );
    return `${formatWeekday(t, weekday, "long")}: ${ranges.join(", ") || t("schedule.restDay")}`;
  });
  return [t("schedule.weekChart"), ...dayTexts].join(". ");
}
