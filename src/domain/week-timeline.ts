import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from "date-fns/constants";
import type { Slot } from "./schedule";
import {
  formatTimeOfDay,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  type TimeOfDay,
} from "./time-of-day";
import {
  listWeekdays,
  rotateWeekdaysForward,
  type WeekdayIndex,
} from "./weekdays";

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
/** The Unix epoch is a Thursday. */
const MONDAY_TO_EPOCH_MS = 3 * millisecondsInDay;

/** The part of a slot within one weekday, in minutes of that day. */
export type DaySegment = {
  weekday: WeekdayIndex;
  start: number;
  end: number;
  tank: number;
};

export type WeekPosition = { weekday: WeekdayIndex; minuteOfDay: number };

type Transition = { weekday: WeekdayIndex; time: TimeOfDay; isToday: boolean };

export type ScheduleActivity =
  | { type: "noSchedule" | "continuous" }
  | { type: "diffusing" | "resting"; until: Transition };

export function listDaySegments(slot: Slot): DaySegment[] {
  const start = parseTimeOfDay(slot.start);
  const end = parseTimeOfDay(slot.end);
  const createSegments = (weekdays: number, from: number, to: number) =>
    from < to ?
      listWeekdays(weekdays).map((weekday) => ({
        weekday,
        start: from,
        end: to,
        tank: slot.tank,
      }))
    : [];

  if (start <= end) return createSegments(slot.weekdays, start, end);
  return [
    ...createSegments(slot.weekdays, start, MINUTES_PER_DAY),
    ...createSegments(rotateWeekdaysForward(slot.weekdays), 0, end),
  ];
}

/**
 * Milliseconds on the diffuser's clock since a reference Monday 00:00.
 * That clock has no daylight saving: it keeps the UTC offset it was set with.
 */
export function getDiffuserTime(
  timestamp: number,
  utcOffsetMinutes: number
): number {
  return (
    timestamp + utcOffsetMinutes * millisecondsInMinute + MONDAY_TO_EPOCH_MS
  );
}

function toWeekPosition(minuteCount: number): WeekPosition {
  return {
    weekday: (Math.floor(minuteCount / MINUTES_PER_DAY) % 7) as WeekdayIndex,
    minuteOfDay: minuteCount % MINUTES_PER_DAY,
  };
}

export function getWeekPosition(diffuserTime: number): WeekPosition {
  return toWeekPosition(Math.floor(diffuserTime / millisecondsInMinute));
}

/** Milliseconds that `slot` runs between two diffuser times, in constant time. */
export function calculateActiveMs(
  slot: Slot,
  fromTime: number,
  toTime: number
): number {
  let activeMs = 0;
  for (const { weekday, start, end } of listDaySegments(slot)) {
    const offsetMs = weekday * millisecondsInDay + start * millisecondsInMinute;
    const durationMs = (end - start) * millisecondsInMinute;
    const getCumulativeMs = (time: number) => {
      const weekCount = Math.floor((time - offsetMs) / millisecondsInWeek);
      return (
        weekCount * durationMs +
        Math.min(time - offsetMs - weekCount * millisecondsInWeek, durationMs)
      );
    };
    activeMs += getCumulativeMs(toTime) - getCumulativeMs(fromTime);
  }
  return activeMs;
}

/** Lists this week's and next week's intervals in minutes, merging those that touch. */
function listMergedIntervals(slots: Slot[]): { start: number; end: number }[] {
  const intervals = slots
    .flatMap(listDaySegments)
    .flatMap(({ weekday, start, end }) =>
      [0, MINUTES_PER_WEEK].map((weekOffset) => {
        const offset = weekOffset + weekday * MINUTES_PER_DAY;
        return { start: offset + start, end: offset + end };
      })
    )
    .sort((first, second) => first.start - second.start);

  const merged: typeof intervals = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous && interval.start <= previous.end)
      previous.end = Math.max(previous.end, interval.end);
    else merged.push(interval);
  }
  return merged;
}

export function getScheduleActivity(
  slots: Slot[],
  position: WeekPosition
): ScheduleActivity {
  const startOfToday = position.weekday * MINUTES_PER_DAY;
  const currentMinute = startOfToday + position.minuteOfDay;
  const interval = listMergedIntervals(slots).find(
    ({ end }) => end > currentMinute
  );
  if (!interval) return { type: "noSchedule" };
  if (interval.end - interval.start >= MINUTES_PER_WEEK)
    return { type: "continuous" };

  const isDiffusing = interval.start <= currentMinute;
  const transitionMinute = isDiffusing ? interval.end : interval.start;
  // An end at midnight is 24:00 of the day that it closes.
  const dayCount = Math.floor(
    (isDiffusing ? transitionMinute - 1 : transitionMinute) / MINUTES_PER_DAY
  );
  const startOfDay = dayCount * MINUTES_PER_DAY;
  return {
    type: isDiffusing ? "diffusing" : "resting",
    until: {
      weekday: toWeekPosition(startOfDay).weekday,
      time: formatTimeOfDay(transitionMinute - startOfDay),
      isToday: startOfDay === startOfToday,
    },
  };
}
