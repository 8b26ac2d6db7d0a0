import { createStores } from "@/context/create-stores";
import { startApp } from "@/context/start-app";
import { getBaseSlots } from "@/domain/pending-schedule";
import { advanceUntil } from "./fake-time";

/** The app below its screens, for tests that need many runs. */
export async function launchHeadlessApp(environment) {
  const { services, transport, markKilled } = environment.createProcess();
  const stores = createStores(services);
  const stopApp = startApp(services, stores);
  await advanceUntil(() => stores.lifecycleStore.getState().isLoaded);

  const commands = stores.commandStore.getState().actions;
  const getRecord = (index = 0) =>
    stores.recordStore.getState().records[environment.ids[index]];

  return {
    stores,
    transport,
    commands,
    getRecord,
    bulkActions: stores.bulkRunStore.getState().actions,
    getRun: () => stores.bulkRunStore.getState().run,
    saveDraft: (draft, index = 0, shouldOverwrite = false) =>
      commands.saveSchedule(environment.ids[index], {
        draft,
        baseSlots: getBaseSlots(getRecord(index)),
        shouldOverwrite,
      }),
    openDetail: async (index = 0) => {
      stores.connections.retainConnection(environment.ids[index]);
      await advanceUntil(() =>
        ["connected", "failed"].includes(
          stores.bluetoothStore.getState().connection?.status
        )
      );
    },
    killApp: () => {
      markKilled();
      stopApp();
    },
  };
}
