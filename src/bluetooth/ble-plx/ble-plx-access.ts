import { Linking, PermissionsAndroid, Platform } from "react-native";
import {
  State,
  type BleManager,
  type Subscription,
} from "react-native-ble-plx";
import type { KeyValueStore } from "@/system/storage";
import type { BluetoothAccess, BluetoothStatus } from "../bluetooth-access";

const PERMISSION_REQUESTED_KEY = "bluetooth-permission-requested";
const ADAPTER_TIMEOUT_MS = 5_000;

/** `Unknown` and `Resetting` are absent: they mean that another state follows. */
const STATUS_BY_STATE: Partial<Record<State, BluetoothStatus>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unsupported",
};

const usesLocationPermission = () =>
  Platform.OS === "android" && Platform.Version < 31;

function listAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return usesLocationPermission() ?
      [ACCESS_FINE_LOCATION]
    : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listAndroidPermissions().map((permission) =>
      PermissionsAndroid.check(permission)
    )
  );
  return results.every(Boolean);
}

/** An adapter that does not settle within `timeoutMs` counts as off. */
function waitForAdapterStatus(
  manager: BleManager,
  timeoutMs?: number
): Promise<BluetoothStatus> {
  return new Promise((resolve) => {
    // `onStateChange(listener, true)` can leak a rejection, so `state()` is called here.
    const subscription = manager.onStateChange(handleState);
    const timer =
      timeoutMs === undefined ? undefined : (
        setTimeout(() => handleState(State.PoweredOff), timeoutMs)
      );
    manager.state().then(handleState, () => handleState(State.PoweredOff));

    function handleState(state: State): void {
      const status = STATUS_BY_STATE[state];
      if (!status) return;
      subscription.remove();
      clearTimeout(timer);
      resolve(status);
    }
  });
}

/** `getManager` is called only after a request: creating the manager shows the iOS prompt. */
export function createBlePlxAccess(
  getManager: () => BleManager,
  keyValueStore: KeyValueStore
): BluetoothAccess {
  const isAndroid = Platform.OS === "android";
  const listeners = new Set<(status: BluetoothStatus) => void>();
  let stateSubscription: Subscription | undefined;
  let isPermissionRequested = false;

  async function wasPermissionRequested(): Promise<boolean> {
    // After a failed read the explanation is shown once more, which is harmless.
    const storedValue =
      isPermissionRequested ? null : (
        await keyValueStore.getItem(PERMISSION_REQUESTED_KEY).catch(() => null)
      );
    isPermissionRequested ||= storedValue !== null;
    return isPermissionRequested;
  }

  async function readStatus(timeoutMs?: number): Promise<BluetoothStatus> {
    // Android never reports `Unauthorized`, so its permissions are checked separately.
    const canUseManager =
      isAndroid ?
        await hasAndroidPermissions()
      : await wasPermissionRequested();
    if (!canUseManager)
      return (await wasPermissionRequested()) ? "denied" : "undetermined";

    const manager = getManager();
    stateSubscription ??= manager.onStateChange((state) => {
      const status = STATUS_BY_STATE[state];
      if (status) for (const listener of listeners) listener(status);
    });
    return waitForAdapterStatus(manager, timeoutMs);
  }

  return {
    canRequestEnable: isAndroid,
    usesLocationPermission: usesLocationPermission(),
    getStatus: () => readStatus(ADAPTER_TIMEOUT_MS),

    requestPermission: async () => {
      if (isAndroid)
        await PermissionsAndroid.requestMultiple(listAndroidPermissions());
      isPermissionRequested = true;
      await keyValueStore
        .setItem(PERMISSION_REQUESTED_KEY, "true")
        .catch(() => undefined);
      // iOS stays in `Unknown` for as long as its prompt is open, so no timeout applies there.
      return readStatus(isAndroid ? ADAPTER_TIMEOUT_MS : undefined);
    },

    // `BleManager.enable` hangs on Android 12 and later and rejects on iOS.
    requestEnable: async () => {
      if (isAndroid)
        await Linking.sendIntent(
          "android.bluetooth.adapter.action.REQUEST_ENABLE"
        );
    },

    addStatusListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
