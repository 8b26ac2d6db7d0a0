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

function mapRecordsById(records: DiffuserRecord[]): ById<DiffuserRecord> {
  return Object.fromEntries(
    records.map((record) => [record.diffuser.id, record])
  );
}

export function createRecordStore(repository: DiffuserRepository) {
  // Each update must see the result of the one before it.
  const enqueueTask = createTaskQueue();

  return createStore<RecordState>()((set, get) => {
    function publishRecords(records: DiffuserRecord[], isSaved: boolean): void {
      const recordsById = mapRecordsById(records);
      const otherUnsavedIds = get().unsavedIds.filter((id) => !recordsById[id]);
      set({
        records: { ...get().records, ...recordsById },
        unsavedIds:
          isSaved ? otherUnsavedIds : (
            [...otherUnsavedIds, ...Object.keys(recordsById)]
          ),
      });
    }

    async function saveAndPublish(records: DiffuserRecord[]): Promise<void> {
      const savedRecords: DiffuserRecord[] = [];
      try {
        for (const record of records) {
          await repository.saveRecord(record);
          savedRecords.push(record);
        }
      } finally {
        if (savedRecords.length > 0) publishRecords(savedRecords, true);
      }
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
            records: mapRecordsById(records),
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
          await saveAndPublish([record]);
          set({ lastAddedId: record.diffuser.id });
        }),

      saveEdit: (id, update) => actions.saveEdits([id], update),

      saveEdits: (ids, update) =>
        enqueueTask(() =>
          saveAndPublish(
            ids.flatMap((id) => get().records[id] ?? []).map(update)
          )
        ),

      saveReading: (id, update) =>
        enqueueTask(async () => {
          const record = get().records[id];
          if (!record) return;
          const updatedRecord = update(record);
          const result = await captureResult(
            repository.saveRecord(updatedRecord)
          );
          publishRecords([updatedRecord], result.isSuccess);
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
