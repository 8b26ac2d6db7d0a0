import { DiffuserError } from "@/bluetooth/diffuser-error";
import { getSystemTime } from "@/bluetooth/diffuser-link";
import {
  clearPendingSchedule,
  getBaseSlots,
  hasForeignSlots,
  markWriteStarted,
  rebasePendingSchedule,
  stagePendingSchedule,
} from "@/domain/pending-schedule";
import { areSlotListsEqual, type Slot } from "@/domain/schedule";
import { adaptTemplate, type ScheduleTemplate } from "@/domain/schedule-copy";
import { resolveSlots, type ScheduleDraft } from "@/domain/schedule-draft";
import type { OperationContext } from "./operation-context";
import { readAndStoreState, requireRecord } from "./record-access";
import { OperationError } from "./result";

export type SaveScheduleRequest = {
  draft: ScheduleDraft;
  baseSlots: Slot[];
  /** Set once the user has agreed to replace another phone's change. */
  shouldOverwrite: boolean;
};

async function writeAndConfirmSlots(
  { link, records }: OperationContext,
  id: string,
  slots: Slot[]
): Promise<void> {
  await records.saveEdit(id, markWriteStarted);
  await link.writeSchedule(slots, getSystemTime);
  const state = await readAndStoreState(link, records, id);
  if (!areSlotListsEqual(state.slots, slots)) {
    throw new DiffuserError(
      "refused",
      `read-back of id=${id} differs from the ${slots.length} written slots`
    );
  }
}

function assertNoForeignSlots({ records }: OperationContext, id: string): void {
  if (hasForeignSlots(requireRecord(records, id))) {
    throw new OperationError(
      "changedElsewhere",
      `id=${id} holds a slot that is in neither baseSlots nor the draft`
    );
  }
}

/** Stores the draft as pending before the first frame; only a matching read clears it. */
export async function saveSchedule(
  context: OperationContext,
  id: string,
  { draft, baseSlots, shouldOverwrite }: SaveScheduleRequest
): Promise<void> {
  const { records, connections } = context;
  await records.saveEdit(id, (record) =>
    stagePendingSchedule(record, draft, baseSlots)
  );

  await connections.runConnected(id, async () => {
    const slots = resolveSlots(draft);
    const record = requireRecord(records, id);
    const isConfirmedByConnect =
      !record.pendingSchedule &&
      areSlotListsEqual(record.schedule.slots, slots);
    if (isConfirmedByConnect) return;

    if (shouldOverwrite) await records.saveEdit(id, rebasePendingSchedule);
    assertNoForeignSlots(context, id);
    await writeAndConfirmSlots(context, id, slots);
  });
}

/** Writes back the schedule that the pending one was based on, then drops the pending one. */
export async function restoreBaseSchedule(
  context: OperationContext,
  id: string
): Promise<void> {
  const { records, connections } = context;
  const { pendingSchedule } = requireRecord(records, id);
  if (!pendingSchedule) return;
  const { draft, baseSlots } = pendingSchedule;

  await connections.runConnected(id, async () => {
    // The connect's read clears a draft that did arrive, and with it the only copy of `baseSlots`.
    await records.saveEdit(id, (record) =>
      stagePendingSchedule(record, draft, baseSlots)
    );
    assertNoForeignSlots(context, id);
    await writeAndConfirmSlots(context, id, baseSlots);
    await records.saveEdit(id, clearPendingSchedule);
  });
}

export function stageScheduleCopies(
  { records }: OperationContext,
  ids: string[],
  template: ScheduleTemplate
): Promise<void> {
  return records.saveEdits(ids, (record) =>
    stagePendingSchedule(record, adaptTemplate(template, record))
  );
}

/** Requires a new connection to `id`. A copy replaces whatever the diffuser holds. */
export async function writeScheduleCopy(
  context: OperationContext,
  id: string,
  template: ScheduleTemplate
): Promise<void> {
  const { records } = context;
  // Adapted again, because the connect may have read another level table.
  const record = requireRecord(records, id);
  const draft = adaptTemplate(template, record);
  const slots = resolveSlots(draft);
  if (areSlotListsEqual(record.schedule.slots, slots))
    return records.saveEdit(id, clearPendingSchedule);

  const baseSlots =
    hasForeignSlots(record) ? record.schedule.slots : getBaseSlots(record);
  await records.saveEdit(id, (current) =>
    stagePendingSchedule(current, draft, baseSlots)
  );
  await writeAndConfirmSlots(context, id, slots);
}
