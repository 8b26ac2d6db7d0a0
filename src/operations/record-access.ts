import { DiffuserError } from "@/bluetooth/diffuser-error";
import type { DiffuserLink } from "@/bluetooth/diffuser-link";
import type { DiffuserRecord, DiffuserState } from "@/domain/diffuser";
import { applyDiffuserState } from "@/domain/record-updates";

export type RecordUpdate = (record: DiffuserRecord) => DiffuserRecord;

/** Every save does nothing for an id that has no record. */
export type RecordAccess = {
  getRecord: (id: string) => DiffuserRecord | undefined;
  /** For the user's changes: rejects, and changes nothing, when storage fails. */
  saveEdit: (id: string, update: RecordUpdate) => Promise<void>;
  /** `saveEdit` for many ids with one store update. A failure keeps the edits stored before it. */
  saveEdits: (ids: string[], update: RecordUpdate) => Promise<void>;
  /** For facts about the diffuser: they stay in memory, flagged as unsaved, when storage fails. */
  saveReading: (id: string, update: RecordUpdate) => Promise<void>;
};

export function requireRecord(
  records: RecordAccess,
  id: string
): DiffuserRecord {
  const record = records.getRecord(id);
  if (!record) throw new DiffuserError("cancelled", `id=${id} was forgotten`);
  return record;
}

export async function readAndStoreState(
  link: DiffuserLink,
  records: RecordAccess,
  id: string
): Promise<DiffuserState> {
  const state = await link.readState();
  await records.saveReading(id, (record) =>
    applyDiffuserState(record, state, Date.now())
  );
  return state;
}
