import type { DiffuserRecord } from "@/domain/diffuser";
import type { KeyValueStore } from "@/system/storage";
import { diffuserRecordSchema } from "./schemas";
import { accessStorage } from "./storage-error";
import { parseRecord, serializeRecord } from "./versioned-json";

const KEY_PREFIX = "diffuser/";

export type DiffuserRepository = ReturnType<typeof createDiffuserRepository>;

/** `createdAt` is part of the key so that adding a diffuser again never overwrites its unreadable record. */
function getRecordKey({ diffuser }: DiffuserRecord): string {
  return `${KEY_PREFIX}${diffuser.id}/${diffuser.createdAt}`;
}

export function createDiffuserRepository(store: KeyValueStore) {
  async function listKeys(prefix: string): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readTexts(keys: string[]): Promise<(string | null)[]> {
    try {
      return (await store.multiGet(keys)).map(([, text]) => text);
    } catch (error) {
      // One unreadable row fails the whole batch, so the rows are read singly.
      const texts = await Promise.all(
        keys.map((key) => store.getItem(key).catch(() => null))
      );
      if (texts.every((text) => text === null)) throw error;
      return texts;
    }
  }

  return {
    /** Records are ordered oldest first, so the newest of one id wins in a map. */
    loadRecords: async (): Promise<{
      records: DiffuserRecord[];
      unreadableCount: number;
    }> => {
      const texts = await accessStorage(
        "load the diffuser records",
        async () => {
          const keys = await listKeys(KEY_PREFIX);
          return keys.length > 0 ? readTexts(keys) : [];
        }
      );
      const records = texts
        .flatMap((text) =>
          text === null ? [] : (parseRecord(text, diffuserRecordSchema) ?? [])
        )
        .sort(
          (first, second) =>
            first.diffuser.createdAt - second.diffuser.createdAt
        );
      return { records, unreadableCount: texts.length - records.length };
    },

    saveRecord: (record: DiffuserRecord) =>
      accessStorage(`save the record of id=${record.diffuser.id}`, () =>
        store.setItem(getRecordKey(record), serializeRecord(record))
      ),

    removeRecord: (id: string) =>
      accessStorage(`remove the record of id=${id}`, async () =>
        store.multiRemove(await listKeys(`${KEY_PREFIX}${id}/`))
      ),
  };
}
