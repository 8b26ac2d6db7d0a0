import { fromByteArray, toByteArray } from "base64-js";
import { Platform } from "react-native";
import type {
  BleManager,
  Characteristic,
  Subscription,
} from "react-native-ble-plx";
import type { BleTransport, ConnectionListeners } from "../ble-transport";
import {
  assertBluetoothReady,
  type BluetoothAccess,
} from "../bluetooth-access";
import {
  createCancellationScope,
  type CancellationScope,
} from "../cancellation-scope";
import { DiffuserError } from "../diffuser-error";
import { CHARACTERISTIC_UUID, SERVICE_UUID } from "../protocol/constants";
import { createBlePlxScan } from "./ble-plx-scan";
import {
  isRetryableConnectError,
  translateBleError,
} from "./translate-ble-error";

/** Notifications reach 81 bytes. iOS negotiates the MTU by itself. */
const ANDROID_MTU = 128;
const RETRY_DELAY_MS = 500;
const DISCONNECT_TIMEOUT_MS = 2_000;

type Connection = {
  id: string;
  /** Cancelled by our own disconnect, whose error code equals Android's connect timeout. */
  scope: CancellationScope;
  hasStarted: boolean;
  subscriptions: Subscription[];
  characteristic: Characteristic | null;
};

export function createBlePlxTransport(
  getManager: () => BleManager,
  access: BluetoothAccess
): BleTransport {
  let current: Connection | null = null;
  let pendingClose = Promise.resolve();

  async function cancelNativeConnection(id: string): Promise<void> {
    // This rejects when the device is not connected, which is the intended state.
    const cancellation = getManager()
      .cancelDeviceConnection(id)
      .catch(() => undefined);
    await createCancellationScope().waitFor(
      cancellation,
      DISCONNECT_TIMEOUT_MS
    );
  }

  function disconnect(): Promise<void> {
    if (current) {
      const { id, scope, subscriptions, hasStarted } = current;
      current = null;
      scope.cancel(
        new DiffuserError("cancelled", `connection to id=${id} was closed`)
      );
      // A disconnect without an unsubscribe has hung diffusers until a power cycle.
      for (const subscription of subscriptions) subscription.remove();
      if (hasStarted) pendingClose = cancelNativeConnection(id);
    }
    return pendingClose;
  }

  async function connectWithOneRetry({ id, scope }: Connection): Promise<void> {
    try {
      await getManager().connectToDevice(id);
    } catch (error) {
      if (!isRetryableConnectError(error)) throw error;
      await scope.sleep(RETRY_DELAY_MS);
      await getManager().connectToDevice(id);
    }
    // An abandoned connect can still succeed. Close it unless a newer one has the same id.
    if (scope.isCancelled() && current?.id !== id)
      await cancelNativeConnection(id);
    scope.assertActive();
  }

  async function findCharacteristic(id: string): Promise<Characteristic> {
    // A failed `requestMTU` connect option would fail the whole connect.
    if (Platform.OS === "android")
      await getManager()
        .requestMTUForDevice(id, ANDROID_MTU)
        .catch(() => undefined);
    await getManager().discoverAllServicesAndCharacteristicsForDevice(id);
    const characteristics = await getManager().characteristicsForDevice(
      id,
      SERVICE_UUID
    );
    const characteristic = characteristics.find(
      ({ uuid }) => uuid.toLowerCase() === CHARACTERISTIC_UUID
    );
    if (!characteristic)
      throw new DiffuserError(
        "unsupportedModel",
        `id=${id} has no characteristic ${CHARACTERISTIC_UUID}`
      );
    return characteristic;
  }

  function subscribe(
    connection: Connection,
    { onNotification, onDrop }: ConnectionListeners
  ): void {
    let hasDropped = false;

    async function handleDrop(error: unknown): Promise<void> {
      // Both listeners report one drop, and the monitor also reports our own `remove()`.
      if (current !== connection || hasDropped) return;
      hasDropped = true;
      const translatedError = await translateBleError(
        error,
        "connected",
        access
      );
      if (current === connection) onDrop(translatedError);
    }

    connection.subscriptions.push(
      getManager().onDeviceDisconnected(
        connection.id,
        (error) => void handleDrop(error)
      ),
      getManager().monitorCharacteristicForDevice(
        connection.id,
        SERVICE_UUID,
        CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) void handleDrop(error);
          else if (characteristic?.value)
            onNotification(toByteArray(characteristic.value));
        }
      )
    );
  }

  return {
    ...createBlePlxScan(getManager, access),
    disconnect,

    connect: async (id, listeners) => {
      const previousClose = disconnect();
      const connection: Connection = {
        id,
        scope: createCancellationScope(),
        hasStarted: false,
        subscriptions: [],
        characteristic: null,
      };
      current = connection;
      try {
        await previousClose;
        await assertBluetoothReady(access);
        connection.scope.assertActive();
        connection.hasStarted = true;
        await connectWithOneRetry(connection);
        connection.characteristic = await findCharacteristic(id);
        connection.scope.assertActive();
        subscribe(connection, listeners);
      } catch (error) {
        connection.scope.assertActive();
        void disconnect();
        throw await translateBleError(error, "connect", access);
      }
    },

    write: async (bytes) => {
      const characteristic = current?.characteristic;
      if (!characteristic)
        throw new DiffuserError(
          "disconnected",
          "write requires an open connection"
        );
      const value = fromByteArray(bytes);
      try {
        if (characteristic.isWritableWithResponse)
          await characteristic.writeWithResponse(value);
        else await characteristic.writeWithoutResponse(value);
      } catch (error) {
        throw await translateBleError(error, "connected", access);
      }
    },
  };
}
