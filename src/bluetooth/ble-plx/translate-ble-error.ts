import { BleError, BleErrorCode } from "react-native-ble-plx";
import { createStatusError, type BluetoothAccess } from "../bluetooth-access";
import { DiffuserError, type DiffuserErrorCode } from "../diffuser-error";

type Phase = "scan" | "connect" | "connected";

const ERROR_CODES: Partial<Record<BleErrorCode, DiffuserErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: "bluetoothUnsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
  [BleErrorCode.BluetoothInUnknownState]: "notReady",
  [BleErrorCode.BluetoothResetting]: "notReady",
  [BleErrorCode.DeviceAlreadyConnected]: "notReady",
  [BleErrorCode.ScanStartFailed]: "notReady",
  [BleErrorCode.ServiceNotFound]: "unsupportedModel",
  [BleErrorCode.CharacteristicNotFound]: "unsupportedModel",
  [BleErrorCode.CharacteristicWriteFailed]: "refused",
};

/** Timeouts, unrequested cancellations and lost links mean different things in each phase. */
const DEFAULT_ERROR_CODES: Record<Phase, DiffuserErrorCode> = {
  scan: "notReady",
  connect: "outOfRange",
  connected: "disconnected",
};

function getMappedErrorCode(error: unknown): DiffuserErrorCode | undefined {
  return error instanceof BleError ? ERROR_CODES[error.errorCode] : undefined;
}

/** Android's GATT status 133 arrives as `DeviceDisconnected` and often passes on a retry. */
export function isRetryableConnectError(error: unknown): boolean {
  return (
    (error instanceof BleError &&
      error.errorCode === BleErrorCode.DeviceDisconnected) ||
    getMappedErrorCode(error) === "notReady"
  );
}

export async function translateBleError(
  error: unknown,
  phase: Phase,
  access: BluetoothAccess
): Promise<DiffuserError> {
  if (error instanceof DiffuserError) return error;
  // Outside a scan, Android reports Bluetooth off as a plain disconnect.
  return (
    createStatusError(await access.getStatus()) ??
    new DiffuserError(
      getMappedErrorCode(error) ?? DEFAULT_ERROR_CODES[phase],
      `BLE failure in phase "${phase}"`,
      { cause: error }
    )
  );
}
