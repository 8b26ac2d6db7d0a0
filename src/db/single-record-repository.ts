import type * as z from "zod/mini";
import { createTaskQueue } from "@/domain/task-queue";
import type { KeyValueStore } from "@/system/storage";
import { settingsSchema, storedRunSchema } from "./schemas";
import { accessStorage } from "./storage-error";
import { parseRecord, serializeRecord } from "./versioned-json";

/** Stores one record under `name/0`. An unreadable value is left alone and the next index is used. */
function createSingleRecordRepository<T extends object>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodMiniType<T>
) {
  const enqueueTask = createTaskQueue();
  let writableKey: string | undefined;

  async function findRecord(): Promise<{ key: string; record: T | null }> {
    for (let index = 0; ; index += 1) {
      const key = `${name}/${index}`;
      const text = await store.getItem(key);
      const record = text === null ? null : parseRecord(text, schema);
      if (text === null || record) return { key, record };
    }
  }

  return {
    loadRecord: () =>
      accessStorage(`load "${name}"`, async () => (await findRecord()).record),
    saveRecord: (record: T) =>
      enqueueTask(() =>
        accessStorage(`save "${name}"`, async () => {
          writableKey ??= (await findRecord()).key;
          await store.setItem(writableKey, serializeRecord(record));
        })
      ),
  };
}

export function createSettingsRepository(store: KeyValueStore) {
  return createSingleRecordRepository(store, "settings", settingsSchema);
}

export function createBulkRunRepository(store: KeyValueStore) {
  return createSingleRecordRepository(store, "bulk-run", storedRunSchema);
}
