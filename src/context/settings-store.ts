import { createStore } from "zustand/vanilla";
import { createSettingsRepository } from "@/db/single-record-repository";
import { createDefaultSettings, type Settings } from "@/domain/settings";
import { captureResult } from "@/operations/result";
import type { Services } from "./services";

type SettingsState = {
  settings: Settings;
  hasSaveFailed: boolean;
  actions: {
    loadSettings: () => Promise<void>;
    updateSettings: (changes: Partial<Settings>) => Promise<void>;
  };
};

export function createSettingsStore({ keyValueStore, system }: Services) {
  const repository = createSettingsRepository(keyValueStore);
  const defaults = createDefaultSettings(system.getLanguageCodes());
  let changesSinceLaunch: Partial<Settings> = {};

  /** Merges into the stored value, so that a failed load is never saved back as the defaults. */
  async function saveChanges(): Promise<void> {
    const settings = {
      ...((await repository.loadRecord()) ?? defaults),
      ...changesSinceLaunch,
    };
    await repository.saveRecord(settings);
  }

  return createStore<SettingsState>()((set, get) => ({
    settings: defaults,
    hasSaveFailed: false,
    actions: {
      loadSettings: async () => {
        const result = await captureResult(repository.loadRecord());
        if (result.isSuccess && result.value) set({ settings: result.value });
      },
      updateSettings: async (changes) => {
        changesSinceLaunch = { ...changesSinceLaunch, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        set({ hasSaveFailed: !(await captureResult(saveChanges())).isSuccess });
      },
    },
  }));
}
