import { createDiffuserRepository } from "@/db/diffuser-repository";
import { createConnectionManager } from "@/operations/connection-manager";
import { createBluetoothStore } from "./bluetooth-store";
import { createBulkRunStore } from "./bulk-run-store";
import { createCommandStore } from "./command-store";
import { createDiscoveryStore } from "./discovery-store";
import { createDraftStore } from "./draft-store";
import { createLifecycleStore } from "./lifecycle-store";
import { createPinStore } from "./pin-store";
import { createRangeStore } from "./range-store";
import { createRecordStore } from "./record-store";
import type { Services } from "./services";
import { createSettingsStore } from "./settings-store";

export type Stores = ReturnType<typeof createStores>;

/** Has no side effect; `startApp` loads the data and attaches the listeners. */
export function createStores(services: Services) {
  const recordStore = createRecordStore(
    createDiffuserRepository(services.keyValueStore)
  );
  const bluetoothStore = createBluetoothStore(services.bluetoothAccess);
  const draftStore = createDraftStore();

  const link = services.diffuserLink;
  const records = recordStore.getState().actions;
  const connections = createConnectionManager({
    link,
    records,
    access: services.bluetoothAccess,
    onStateChange: bluetoothStore.getState().actions.setConnection,
  });
  const context = { link, records, connections };
  const bulkRunStore = createBulkRunStore(services, context);

  return {
    connections,
    recordStore,
    bluetoothStore,
    draftStore,
    bulkRunStore,
    lifecycleStore: createLifecycleStore(),
    settingsStore: createSettingsStore(services),
    pinStore: createPinStore(services),
    discoveryStore: createDiscoveryStore(context),
    rangeStore: createRangeStore(context, () =>
      Object.keys(recordStore.getState().records)
    ),
    commandStore: createCommandStore({
      context,
      recordStore,
      dropDraft: draftStore.getState().actions.dropDraft,
      removeFromRun: bulkRunStore.getState().actions.removeFromRun,
    }),
  };
}
