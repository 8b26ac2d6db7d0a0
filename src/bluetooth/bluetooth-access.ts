import { DiffuserError, type DiffuserErrorCode } from "./diffuser-error";

/** "undetermined" means that permission has not been requested yet. */
export type BluetoothStatus =
  "ready" | "undetermined" | "denied" | "off" | "unsupported";

export type BluetoothAccess = {
  /** False where the system offers no dialog that switches Bluetooth on. */
  canRequestEnable: boolean;
  /** True on Android 11 and earlier, where scanning needs the Location permission. */
  usesLocationPermission: boolean;
  /** Never shows a prompt. */
  getStatus: () => Promise<BluetoothStatus>;
  requestPermission: () => Promise<BluetoothStatus>;
  requestEnable: () => Promise<void>;
  addStatusListener: (
    listener: (status: BluetoothStatus) => void
  ) => () => void;
};

const ERROR_CODES: Record<
  Exclude<BluetoothStatus, "ready">,
  DiffuserErrorCode
> = {
  undetermined: "permissionDenied",
  denied: "permissionDenied",
  off: "bluetoothOff",
  unsupported: "bluetoothUnsupported",
};

export function createStatusError(
  status: BluetoothStatus
): DiffuserError | null {
  return status === "ready" ? null : (
      new DiffuserError(ERROR_CODES[status], `Bluetooth status is "${status}"`)
    );
}

export async function assertBluetoothReady(
  access: BluetoothAccess
): Promise<void> {
  const error = createStatusError(await access.getStatus());
  if (error) throw error;
}

export function isBluetoothUnavailable(errorCode: string): boolean {
  return Object.values<string>(ERROR_CODES).includes(errorCode);
}
