import { useMemo } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import type { DiffuserRecord } from "@/domain/diffuser";
import { getIntensitySteps } from "@/domain/effective-profile";
import { getBaseSlots } from "@/domain/pending-schedule";
import {
  areDraftsEqual,
  createDraftFromSchedule,
  type ScheduleDraft,
} from "@/domain/schedule-draft";

/** Until the first edit the draft follows the record, so a read that arrives late is not undone. */
export function useEditorDraft(record: DiffuserRecord) {
  const { id } = record.diffuser;
  const { draftStore } = useAppContext();
  const edited = useStore(draftStore, (state) => state.drafts[id]);
  const { setDraft, dropDraft } = useStore(
    draftStore,
    (state) => state.actions
  );

  const storedDraft = useMemo(
    () =>
      record.pendingSchedule?.draft ??
      createDraftFromSchedule(record.schedule, getIntensitySteps(record)),
    [record]
  );
  const draft = edited?.draft ?? storedDraft;
  const baseSlots = edited?.baseSlots ?? getBaseSlots(record);

  return {
    draft,
    baseSlots,
    hasUnsavedEdits: !areDraftsEqual(draft, storedDraft),
    changeDraft: (nextDraft: ScheduleDraft) =>
      setDraft(id, { draft: nextDraft, baseSlots }),
    dropDraft: () => dropDraft(id),
  };
}
