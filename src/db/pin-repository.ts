import type { PinRecord } from "@/domain/pin";
import type { KeyValueStore, SecureStore } from "@/system/storage";
import { pinRecordSchema } from "./schemas";
import { accessStorage, StorageError } from "./storage-error";
import { parseRecord, serializeRecord } from "./versioned-json";

/** The secure store has no transactions, so the whole record is one value. */
const PIN_KEY = "pin";
const INSTALL_ID_KEY = "install-id";

export type PinRepository = ReturnType<typeof createPinRepository>;

export function createPinRepository(
  secureStore: SecureStore,
  keyValueStore: KeyValueStore
) {
  const readInstallId = () =>
    accessStorage("read the install id", () =>
      keyValueStore.getItem(INSTALL_ID_KEY)
    );
  const removeRecord = () =>
    accessStorage("remove the PIN record", () =>
      secureStore.removeItem(PIN_KEY)
    );

  return {
    removeRecord,

    /** Drops a record that an earlier install left in the iOS Keychain. */
    loadRecord: async (): Promise<PinRecord | null> => {
      const text = await accessStorage("read the PIN record", () =>
        secureStore.getItem(PIN_KEY)
      );
      if (text === null) return null;
      const installId = await readInstallId();
      const record = parseRecord(text, pinRecordSchema);
      if (record?.installId === installId) return record;
      if (!record && installId !== null)
        throw new StorageError(
          "the PIN record is corrupt or of a newer format"
        );
      await removeRecord();
      return null;
    },

    saveRecord: (record: PinRecord) =>
      accessStorage("save the PIN record", () =>
        secureStore.setItem(PIN_KEY, serializeRecord(record))
      ),

    /** Returns the stored install id, storing `candidateId` if there is none. */
    ensureInstallId: async (candidateId: string): Promise<string> => {
      const installId = (await readInstallId()) ?? candidateId;
      await accessStorage("save the install id", () =>
        keyValueStore.setItem(INSTALL_ID_KEY, installId)
      );
      return installId;
    },

    /** The PIN and its install id go last, so that an interruption never exposes the data. */
    eraseAllData: async (): Promise<void> => {
      await accessStorage("erase the stored data", async () => {
        const dataKeys = (await keyValueStore.getAllKeys()).filter(
          (key) => key !== INSTALL_ID_KEY
        );
        // AsyncStorage rejects an empty key list.
        if (dataKeys.length > 0) await keyValueStore.multiRemove(dataKeys);
        await keyValueStore.multiRemove([INSTALL_ID_KEY]);
      });
      await removeRecord();
    },
  };
}
