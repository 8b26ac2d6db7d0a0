import { Platform } from "react-native";
import { BleError } from "react-native-ble-plx";
import { CHARACTERISTIC_UUID } from "@/bluetooth/protocol/constants";

function createBleError(errorCode) {
  return new BleError(
    {
      errorCode,
      attErrorCode: null,
      iosErrorCode: null,
      androidErrorCode: null,
      reason: null,
    },
    {}
  );
}

function subscribe(listeners, listener, onRemove?) {
  listeners.add(listener);
  return {
    remove: () => {
      listeners.delete(listener);
      onRemove?.();
    },
  };
}

/** Behaves like `BleManager` 3.5.1 on the current platform. `calls` lists the native calls in order. */
export function createFakeBleManager() {
  const listeners = {
    state: new Set(),
    disconnect: new Set(),
    monitor: new Set(),
    scan: new Set(),
  };
  let rejectPendingConnect = null;

  const fake = {
    listeners,
    calls: [],
    adapterState: "PoweredOn",
    /** One entry per connect attempt: an error code, or a promise to wait for. Then connects succeed. */
    connectOutcomes: [],
    /** Error codes by call name. */
    errorCodes: {},
    isConnected: false,
    ignoresCancellation: false,
    characteristic: {
      uuid: CHARACTERISTIC_UUID,
      isWritableWithResponse: true,
      isWritableWithoutResponse: false,
    },
    /** Set to a promise to hold every write. */
    writeGate: null,

    setAdapterState: (state) => {
      fake.adapterState = state;
      [...listeners.state].forEach((listener) => listener(state));
    },
    emitAdvertisement: (device) =>
      listeners.scan.forEach((listener) =>
        listener(null, {
          name: null,
          localName: null,
          rssi: null,
          manufacturerData: null,
          serviceUUIDs: null,
          ...device,
        })
      ),
    emitScanError: (errorCode) =>
      listeners.scan.forEach((listener) =>
        listener(createBleError(errorCode), null)
      ),
    emitNotification: (value) =>
      listeners.monitor.forEach((listener) => listener(null, { value })),
    emitDisconnect: () => {
      fake.isConnected = false;
      [...listeners.monitor].forEach((listener) =>
        listener(createBleError(201), null)
      );
      [...listeners.disconnect].forEach((listener) => listener(null, {}));
    },
  };

  async function recordCall(name, ...details) {
    fake.calls.push([name, ...details].join(" "));
    if (fake.errorCodes[name]) throw createBleError(fake.errorCodes[name]);
  }

  async function writeValue(name, isSupported, value) {
    await recordCall(name, value);
    await fake.writeGate;
    if (!isSupported) throw createBleError(401);
  }

  fake.manager = {
    state: async () => fake.adapterState,
    onStateChange: (listener, emitsCurrentState) => {
      if (emitsCurrentState)
        throw new Error("emitCurrentState=true can leak a rejection");
      return subscribe(listeners.state, listener);
    },
    startDeviceScan: (serviceUuids, options, listener) => {
      listeners.scan.add(listener);
      return recordCall("startScan", JSON.stringify([serviceUuids, options]));
    },
    stopDeviceScan: () => {
      listeners.scan.clear();
      return recordCall("stopScan");
    },
    connectToDevice: async (_, options) => {
      await recordCall("connect", ...Object.keys(options ?? {}));
      const outcome = fake.connectOutcomes.shift();
      if (typeof outcome === "number") {
        fake.emitDisconnect();
        throw createBleError(outcome);
      }
      await new Promise((resolve, reject) => {
        rejectPendingConnect = reject;
        Promise.resolve(outcome).then(resolve);
      });
      fake.isConnected = true;
    },
    cancelDeviceConnection: async () => {
      await recordCall("cancel");
      if (!fake.ignoresCancellation) rejectPendingConnect?.(createBleError(2));
      if (!fake.isConnected) throw createBleError(205);
      fake.emitDisconnect();
    },
    requestMTUForDevice: (_, mtu) => recordCall("requestMtu", mtu),
    discoverAllServicesAndCharacteristicsForDevice: () =>
      recordCall("discover"),
    characteristicsForDevice: async () => {
      await recordCall("listCharacteristics");
      const { characteristic } = fake;
      return [
        {
          ...characteristic,
          writeWithResponse: (value) =>
            writeValue(
              "writeWithResponse",
              characteristic.isWritableWithResponse,
              value
            ),
          writeWithoutResponse: (value) =>
            writeValue(
              "writeWithoutResponse",
              characteristic.isWritableWithoutResponse,
              value
            ),
        },
      ];
    },
    onDeviceDisconnected: (_, listener) =>
      subscribe(listeners.disconnect, listener),
    monitorCharacteristicForDevice: (
      _id,
      _service,
      _characteristic,
      listener
    ) => {
      fake.calls.push("subscribe");
      return subscribe(listeners.monitor, listener, () => {
        fake.calls.push("unsubscribe");
        listener(createBleError(2), null);
      });
    },
  };
  return fake;
}

/** A connect timeout has a different code on each platform. */
export const getConnectTimeoutCode = () => (Platform.OS === "ios" ? 3 : 2);
