import { createStore } from "zustand/vanilla";
import type { DiffuserRepository } from "@/db/diffuser-repository";
import { MAX_DIFFUSER_COUNT, type DiffuserRecord } from "@/domain/diffuser";
import { createTaskQueue } from "@/domain/task-queue";
import type { RecordAccess } from "@/operations/record-access";
import { captureResult, OperationError } from "@/operations/result";
import { omitId, type ById } from "./by-id";

type RecordState = {
  loadStatus: "loading" | "loaded" | "failed";
  records: ById<DiffuserRecord>;
  unreadableCount: number;
  /** Records whose latest reading is in memory only. */
  unsavedIds: string[];
  /** The diffuser for which the list offers "Add another". */
  lastAddedId: string | null;
  actions: RecordAccess & {
    loadRecords: () => Promise<void>;
    addRecord: (record: DiffuserRecord) => Promise<void>;
    removeRecord: (id: string) => Promise<void>;
    retryUnsavedRecords: () => Promise<void>;
    dismissUnreadableNotice: () => void;
    dismissLastAdded: () => void;
  };
};

export type RecordStoreApi = ReturnType<typeof createRecordStore>;

export function createRecordStore(repository: DiffuserRepository) {
  // Each update must see the result of the one before it.
  const enqueueTask = createTaskQueue();

  return createStore<RecordState>()((set, get) => {
    function publishRecord(record: DiffuserRecord, isSaved: boolean): void {
      const { id } = record.diffuser;
      const otherUnsavedIds = get().unsavedIds.filter(
        (unsavedId) => unsavedId !== id
      );
      set({
        records: { ...get().records, [id]: record },
        unsavedIds: isSaved ? otherUnsavedIds : [...otherUnsavedIds, id],
      });
    }

    async function saveAndPublish(record: DiffuserRecord): Promise<void> {
      await repository.saveRecord(record);
      publishRecord(record, true);
    }

    const actions: RecordState["actions"] = {
      getRecord: (id) => get().records[id],

      loadRecords: () =>
        enqueueTask(async () => {
          const result = await captureResult(repository.loadRecords());
          if (!result.isSuccess) return set({ loadStatus: "failed" });
          const { records, unreadableCount } = result.value;
          set({
            loadStatus: "loaded",
            unreadableCount,
            records: Object.fromEntries(
              records.map((record) => [record.diffuser.id, record])
            ),
          });
        }),

      addRecord: (record) =>
        enqueueTask(async () => {
          const recordCount = Object.keys(get().records).length;
          if (recordCount >= MAX_DIFFUSER_COUNT)
            throw new OperationError(
              "limitReached",
              `recordCount=${recordCount} is the maximum`
            );
          await saveAndPublish(record);
          set({ lastAddedId: record.diffuser.id });
        }),

      saveEdit: (id, update) =>
        enqueueTask(async () => {
          const record = get().records[id];
          if (record) await saveAndPublish(update(record));
        }),

      saveReading: (id, update) =>
        enqueueTask(async () => {
          const record = get().records[id];
          if (!record) return;
          const updatedRecord = update(record);
          const result = await captureResult(
            repository.saveRecord(updatedRecord)
          );
          publishRecord(updatedRecord, result.isSuccess);
        }),

      removeRecord: (id) =>
        enqueueTask(async () => {
          await repository.removeRecord(id);
          set({
            records: omitId(get().records, id),
            unsavedIds: get().unsavedIds.filter(
              (unsavedId) => unsavedId !== id
            ),
          });
        }),

      retryUnsavedRecords: async () => {
        await Promise.all(
          get().unsavedIds.map((id) =>
            actions.saveReading(id, (record) => record)
          )
        );
      },
      dismissUnreadableNotice: () => set({ unreadableCount: 0 }),
      dismissLastAdded: () => set({ lastAddedId: null }),
    };

    return {
      loadStatus: "loading",
      records: {},
      unreadableCount: 0,
      unsavedIds: [],
      lastAddedId: null,
      actions,
    };
  });
}
