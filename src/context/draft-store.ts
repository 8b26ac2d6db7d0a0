import { createStore } from "zustand/vanilla";
import type { Slot } from "@/domain/schedule";
import type { ScheduleDraft } from "@/domain/schedule-draft";
import { omitId, type ById } from "./by-id";

type EditorDraft = { draft: ScheduleDraft; baseSlots: Slot[] };

type DraftState = {
  /** Created by the first edit. Kept outside the navigator, which the PIN gate unmounts. */
  drafts: ById<EditorDraft>;
  actions: {
    setDraft: (id: string, editorDraft: EditorDraft) => void;
    dropDraft: (id: string) => void;
  };
};

export function createDraftStore() {
  return createStore<DraftState>()((set, get) => ({
    drafts: {},
    actions: {
      setDraft: (id, editorDraft) =>
        set({ drafts: { ...get().drafts, [id]: editorDraft } }),
      dropDraft: (id) => set({ drafts: omitId(get().drafts, id) }),
    },
  }));
}
