import { Platform } from "react-native";
import type { BluetoothAccess } from "@/bluetooth/bluetooth-access";
import type { Simulation } from "../simulation/simulation";

export function createFakeBluetoothAccess({
  store,
  getBluetoothStatus,
}: Simulation): BluetoothAccess {
  return {
    canRequestEnable: Platform.OS !== "ios",
    usesLocationPermission: false,
    getStatus: async () => getBluetoothStatus(),
    requestPermission: async () => {
      if (store.getState().permission === "undetermined")
        store.setState({ permission: "granted" });
      return getBluetoothStatus();
    },
    requestEnable: async () => store.setState({ isBluetoothOn: true }),
    addStatusListener: (listener) => {
      let previousStatus = getBluetoothStatus();
      return store.subscribe(() => {
        if (getBluetoothStatus() === previousStatus) return;
        previousStatus = getBluetoothStatus();
        listener(previousStatus);
      });
    },
  };
}
