import type { AppStateStatus } from "react-native";
import { shouldLockAfterBackground } from "@/domain/pin";
import type { Stores } from "./create-stores";
import type { Services } from "./services";

async function loadStoredData(stores: Stores): Promise<void> {
  await Promise.all([
    stores.settingsStore.getState().actions.loadSettings(),
    stores.pinStore.getState().actions.loadPin(),
    stores.recordStore.getState().actions.loadRecords(),
    stores.bulkRunStore.getState().actions.loadRun(),
  ]);
  stores.lifecycleStore.getState().actions.markLoaded();
}

function enterForeground({
  connections,
  lifecycleStore,
  bluetoothStore,
}: Stores): void {
  connections.resume();
  lifecycleStore.getState().actions.enterForeground();
  void bluetoothStore.getState().actions.refreshStatus();
}

function enterBackground({
  connections,
  lifecycleStore,
  bulkRunStore,
}: Stores): void {
  bulkRunStore.getState().actions.stopRun();
  connections.suspend();
  lifecycleStore.getState().actions.enterBackground();
}

function reconnectIfUnlocked({ connections, pinStore }: Stores): void {
  if (pinStore.getState().gateStatus === "open") connections.connectRetained();
}

/** iOS `inactive` (a system prompt, the app switcher) is not the background and is ignored. */
function createAppStateHandler(stores: Stores) {
  let backgroundedAt: number | null = null;

  return function handleAppState(state: AppStateStatus): void {
    if (state === "background" && backgroundedAt === null) {
      backgroundedAt = Date.now();
      enterBackground(stores);
    } else if (state === "active" && backgroundedAt !== null) {
      // The lock is decided first, so that nothing connects or scans behind the gate.
      if (shouldLockAfterBackground(Date.now() - backgroundedAt))
        stores.pinStore.getState().actions.lockGate();
      backgroundedAt = null;
      enterForeground(stores);
      reconnectIfUnlocked(stores);
    } else if (state === "active") {
      void stores.bluetoothStore.getState().actions.refreshStatus();
    }
  };
}

function subscribeToBluetoothChanges(stores: Stores): () => void {
  const rangeActions = stores.rangeStore.getState().actions;
  return stores.bluetoothStore.subscribe(({ status, connection }, previous) => {
    if (connection && connection !== previous.connection)
      rangeActions.applyConnectionState(connection);
    if (status === previous.status) return;
    if (status === "ready") reconnectIfUnlocked(stores);
    else rangeActions.clearRanges();
  });
}

/** Loads the stored data and attaches every app-wide listener. Returns the function that undoes it. */
export function startApp(services: Services, stores: Stores): () => void {
  const unsubscribers = [
    services.system.addAppStateListener(createAppStateHandler(stores)),
    services.bluetoothAccess.addStatusListener(
      stores.bluetoothStore.getState().actions.setStatus
    ),
    services.diffuserLink.addDisconnectListener(
      stores.connections.handleDisconnect
    ),
    subscribeToBluetoothChanges(stores),
  ];
  enterForeground(stores);
  void loadStoredData(stores);

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    enterBackground(stores);
  };
}
