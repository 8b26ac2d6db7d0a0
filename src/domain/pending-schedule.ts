import type { DiffuserRecord, PendingSchedule } from "./diffuser";
import { areSlotListsEqual, includesSlot, type Slot } from "./schedule";
import { resolveSlots, type ScheduleDraft } from "./schedule-draft";

function setPendingSchedule(
  record: DiffuserRecord,
  pendingSchedule: PendingSchedule | null
): DiffuserRecord {
  return {
    ...record,
    pendingSchedule,
    schedule: { ...record.schedule, dirty: pendingSchedule !== null },
  };
}

function updatePendingSchedule(
  record: DiffuserRecord,
  changes: Partial<PendingSchedule>
): DiffuserRecord {
  return setPendingSchedule(
    record,
    record.pendingSchedule && { ...record.pendingSchedule, ...changes }
  );
}

function listOwnSlots(pending: PendingSchedule): Slot[] {
  const draftSlots = resolveSlots(pending.draft);
  return [
    ...draftSlots,
    ...pending.supersededSlots.filter(
      (slot) => !includesSlot(draftSlots, slot)
    ),
  ];
}

export function getBaseSlots(record: DiffuserRecord): Slot[] {
  return record.pendingSchedule?.baseSlots ?? record.schedule.slots;
}

export function stagePendingSchedule(
  record: DiffuserRecord,
  draft: ScheduleDraft,
  baseSlots = getBaseSlots(record)
): DiffuserRecord {
  const previous = record.pendingSchedule;
  return setPendingSchedule(record, {
    draft,
    baseSlots,
    supersededSlots: previous ? listOwnSlots(previous) : [],
    hasUnreadWrite: previous?.hasUnreadWrite ?? false,
  });
}

export function clearPendingSchedule(record: DiffuserRecord): DiffuserRecord {
  return setPendingSchedule(record, null);
}

export function markWriteStarted(record: DiffuserRecord): DiffuserRecord {
  return updatePendingSchedule(record, { hasUnreadWrite: true });
}

/** Accepts the confirmed slots as the base, so that they no longer count as foreign. */
export function rebasePendingSchedule(record: DiffuserRecord): DiffuserRecord {
  return updatePendingSchedule(record, { baseSlots: record.schedule.slots });
}

/** Applied after each read: only a read that matches the draft clears it. */
export function reconcilePendingSchedule(
  record: DiffuserRecord
): DiffuserRecord {
  const pending = record.pendingSchedule;
  if (
    pending &&
    areSlotListsEqual(resolveSlots(pending.draft), record.schedule.slots)
  )
    return clearPendingSchedule(record);
  return updatePendingSchedule(record, { hasUnreadWrite: false });
}

/** True when the diffuser holds a slot that only another phone can have written. */
export function hasForeignSlots({
  pendingSchedule,
  schedule,
}: DiffuserRecord): boolean {
  if (!pendingSchedule) return false;
  const knownSlots = [
    ...pendingSchedule.baseSlots,
    ...listOwnSlots(pendingSchedule),
  ];
  return schedule.slots.some((slot) => !includesSlot(knownSlots, slot));
}

/** True when an interrupted write left, or may have left, a mix of two schedules. */
export function hasPartialWrite(record: DiffuserRecord): boolean {
  const pending = record.pendingSchedule;
  if (!pending) return false;
  return (
    pending.hasUnreadWrite ||
    (!areSlotListsEqual(pending.baseSlots, record.schedule.slots) &&
      !hasForeignSlots(record))
  );
}
