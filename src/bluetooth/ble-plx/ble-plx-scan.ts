import { toByteArray } from "base64-js";
import { ScanMode, type BleManager, type Device } from "react-native-ble-plx";
import type { Advertisement, BleTransport } from "../ble-transport";
import {
  assertBluetoothReady,
  type BluetoothAccess,
} from "../bluetooth-access";
import { translateBleError } from "./translate-ble-error";

function createAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    // `name` can be a value that the system cached before a rename.
    name: device.localName ?? device.name,
    // iOS reports 127 when it has no reading.
    rssi: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
    manufacturerData:
      device.manufacturerData ? toByteArray(device.manufacturerData) : null,
    serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  };
}

export function createBlePlxScan(
  getManager: () => BleManager,
  access: BluetoothAccess
): Pick<BleTransport, "startScan" | "stopScan"> {
  let currentScan: { hasStarted: boolean } | null = null;

  function stopNativeScan(): void {
    // This rejects when the adapter is off, and then no scan is running.
    getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  return {
    startScan: async ({ onAdvertisement, onError }) => {
      const scan = { hasStarted: false };
      currentScan = scan;
      try {
        await assertBluetoothReady(access);
        if (currentScan !== scan) return;
        scan.hasStarted = true;
        // The library leaks its listener when a start follows a start.
        stopNativeScan();
        // No service filter: some diffusers advertise only manufacturer data.
        await getManager().startDeviceScan(
          null,
          { scanMode: ScanMode.LowLatency, allowDuplicates: true },
          (error, device) => {
            if (error)
              void translateBleError(error, "scan", access).then(onError);
            else if (device) onAdvertisement(createAdvertisement(device));
          }
        );
      } catch (error) {
        throw await translateBleError(error, "scan", access);
      }
    },

    stopScan: () => {
      if (currentScan?.hasStarted) stopNativeScan();
      currentScan = null;
    },
  };
}
