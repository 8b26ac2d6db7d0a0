/** Bit 0 is Monday and bit 6 is Sunday. */
export type WeekdayMask = number;

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
export type WeekdayIndex = (typeof WEEKDAY_INDEXES)[number];

export const ALL_WEEKDAYS: WeekdayMask = 0b1111111;

export function hasWeekday(mask: WeekdayMask, weekday: WeekdayIndex): boolean {
  return (mask & (1 << weekday)) !== 0;
}

export function toggleWeekday(
  mask: WeekdayMask,
  weekday: WeekdayIndex
): WeekdayMask {
  return mask ^ (1 << weekday);
}

export function listWeekdays(mask: WeekdayMask): WeekdayIndex[] {
  return WEEKDAY_INDEXES.filter((weekday) => hasWeekday(mask, weekday));
}

/** Moves every bit up by one; bit 6 wraps to bit 0. */
export function rotateWeekdaysForward(mask: WeekdayMask): WeekdayMask {
  return ((mask << 1) | (mask >> 6)) & ALL_WEEKDAYS;
}

/** Moves every bit down by one; bit 0 wraps to bit 6. */
export function rotateWeekdaysBackward(mask: WeekdayMask): WeekdayMask {
  return ((mask >> 1) | (mask << 6)) & ALL_WEEKDAYS;
}

/** Groups consecutive weekdays: Mon, Tue, Wed, Sat gives [[0, 1, 2], [5]]. */
export function groupConsecutiveWeekdays(mask: WeekdayMask): WeekdayIndex[][] {
  const groups: WeekdayIndex[][] = [];
  for (const weekday of listWeekdays(mask)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === weekday - 1) lastGroup.push(weekday);
    else groups.push([weekday]);
  }
  return groups;
}
