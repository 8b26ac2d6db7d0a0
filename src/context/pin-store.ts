import { createStore } from "zustand/vanilla";
import { createPinRepository } from "@/db/pin-repository";
import {
  capLockout,
  getRemainingLockoutMs,
  type PinRecord,
} from "@/domain/pin";
import { createTaskQueue } from "@/domain/task-queue";
import { checkPin, storeNewPin } from "@/operations/pin-operations";
import { captureResult, type Result } from "@/operations/result";
import type { Services } from "./services";

export type PinCheck = "correct" | "wrong" | "storageFailed";

type PinState = {
  /** "unreadable" keeps the app locked, because whether a PIN is set is unknown. */
  gateStatus: "loading" | "unreadable" | "locked" | "open";
  record: PinRecord | null;
  actions: {
    loadPin: () => Promise<void>;
    lockGate: () => void;
    unlockGate: (pin: string) => Promise<PinCheck>;
    verifyPin: (pin: string) => Promise<PinCheck>;
    setPin: (pin: string) => Promise<Result>;
    /** The caller verifies the current PIN first. */
    removePin: () => Promise<Result>;
    /** Stores a shorter lockout after the phone's clock was moved back. */
    refreshLockout: () => Promise<void>;
    eraseAllData: () => Promise<Result>;
  };
};

export function createPinStore({
  secureStore,
  keyValueStore,
  crypto,
}: Services) {
  const repository = createPinRepository(secureStore, keyValueStore);
  const enqueueTask = createTaskQueue();

  return createStore<PinState>()((set, get) => {
    const actions: PinState["actions"] = {
      loadPin: async () => {
        const result = await captureResult(repository.loadRecord());
        if (result.isSuccess)
          set({
            record: result.value,
            gateStatus: result.value ? "locked" : "open",
          });
        else set({ gateStatus: "unreadable" });
      },

      lockGate: () => {
        if (get().record) set({ gateStatus: "locked" });
      },

      unlockGate: async (pin) => {
        const check = await actions.verifyPin(pin);
        if (check === "correct") set({ gateStatus: "open" });
        return check;
      },

      verifyPin: (pin) =>
        enqueueTask(async () => {
          const { record } = get();
          if (!record || getRemainingLockoutMs(record, Date.now()) > 0)
            return "wrong";
          const result = await captureResult(
            checkPin({ repository, crypto }, record, pin)
          );
          if (!result.isSuccess) return "storageFailed";
          set({ record: result.value.record });
          return result.value.isCorrect ? "correct" : "wrong";
        }),

      setPin: (pin) =>
        captureResult(
          enqueueTask(async () =>
            set({ record: await storeNewPin({ repository, crypto }, pin) })
          )
        ),

      removePin: () =>
        captureResult(
          enqueueTask(async () => {
            await repository.removeRecord();
            set({ record: null });
          })
        ),

      refreshLockout: () =>
        enqueueTask(async () => {
          const { record } = get();
          const cappedRecord = record && capLockout(record, Date.now());
          if (!cappedRecord || cappedRecord === record) return;
          set({ record: cappedRecord });
          await captureResult(repository.saveRecord(cappedRecord));
        }),

      eraseAllData: () => captureResult(enqueueTask(repository.eraseAllData)),
    };

    return { gateStatus: "loading", record: null, actions };
  });
}
