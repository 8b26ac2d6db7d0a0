import { MAX_SLOT_COUNT, TIME_STEP_MINUTES } from "./schedule";
import {
  createDraftSlot,
  resolveSlots,
  type DraftSlot,
  type ScheduleDraft,
} from "./schedule-draft";
import {
  END_OF_DAY,
  formatTimeOfDay,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  START_OF_DAY,
} from "./time-of-day";
import { rotateWeekdaysForward } from "./weekdays";

const NEW_SLOT_MINUTES = 60;

function findFirstGap(
  draft: ScheduleDraft
): { start: number; end: number } | null {
  const occupiedSlots = resolveSlots(draft).filter(
    (slot) => (slot.weekdays & draft.weekdays) !== 0
  );
  let start = 0;
  for (const slot of occupiedSlots) {
    const end =
      Math.floor(parseTimeOfDay(slot.start) / TIME_STEP_MINUTES) *
      TIME_STEP_MINUTES;
    if (end > start) return { start, end };
    start = Math.max(
      start,
      Math.ceil(parseTimeOfDay(slot.end) / TIME_STEP_MINUTES) *
        TIME_STEP_MINUTES
    );
  }
  return start < MINUTES_PER_DAY ? { start, end: MINUTES_PER_DAY } : null;
}

export function addSlot(draft: ScheduleDraft): ScheduleDraft {
  if (draft.slots.length >= MAX_SLOT_COUNT) return draft;
  // Without a gap the slot is still added: it can be moved to other weekdays.
  const gap = findFirstGap(draft) ?? { start: 0, end: MINUTES_PER_DAY };
  const slot = createDraftSlot({
    start: formatTimeOfDay(gap.start),
    end: formatTimeOfDay(Math.min(gap.start + NEW_SLOT_MINUTES, gap.end)),
  });
  return { ...draft, slots: [...draft.slots, slot] };
}

export function updateSlot(
  draft: ScheduleDraft,
  rowIndex: number,
  changes: Partial<DraftSlot>
): ScheduleDraft {
  return {
    ...draft,
    slots: draft.slots.map((slot, index) =>
      index === rowIndex ? { ...slot, ...changes } : slot
    ),
  };
}

export function removeSlot(
  draft: ScheduleDraft,
  rowIndex: number
): ScheduleDraft {
  return {
    ...draft,
    slots: draft.slots.filter((_, index) => index !== rowIndex),
  };
}

export function canSplitSlot(draft: ScheduleDraft, rowIndex: number): boolean {
  // A slot that ends at 00:00 has no second part and needs no free row.
  return (
    draft.slots.length < MAX_SLOT_COUNT ||
    draft.slots[rowIndex]?.end === START_OF_DAY
  );
}

/** Ends the slot at 24:00 and moves the remainder to the following weekdays. */
export function splitSlotAtMidnight(
  draft: ScheduleDraft,
  rowIndex: number
): ScheduleDraft {
  const slot = draft.slots[rowIndex];
  if (!slot || !canSplitSlot(draft, rowIndex)) return draft;

  const followingWeekdays = rotateWeekdaysForward(
    slot.weekdays ?? draft.weekdays
  );
  const parts: DraftSlot[] = [{ ...slot, end: END_OF_DAY }];
  if (slot.end !== START_OF_DAY) {
    parts.push({
      ...slot,
      start: START_OF_DAY,
      weekdays: followingWeekdays === draft.weekdays ? null : followingWeekdays,
    });
  }
  return {
    ...draft,
    slots: draft.slots.flatMap((other, index) =>
      index === rowIndex ? parts : [other]
    ),
  };
}
