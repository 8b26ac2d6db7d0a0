/** "HH:mm" on a 24-hour clock. The end of a slot may be "24:00". */
export type TimeOfDay = string;

export const MINUTES_PER_DAY = 24 * 60;
export const START_OF_DAY: TimeOfDay = "00:00";
export const END_OF_DAY: TimeOfDay = "24:00";

export function parseTimeOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function formatTimeOfDay(minuteOfDay: number): TimeOfDay {
  return `${formatTwoDigits(Math.floor(minuteOfDay / 60))}:${formatTwoDigits(minuteOfDay % 60)}`;
}

/** Minutes east of UTC in the phone's time zone at `timestamp`. */
export function getUtcOffsetMinutes(timestamp: number): number {
  // Subtracting from zero avoids -0 in UTC itself.
  return 0 - new Date(timestamp).getTimezoneOffset();
}
