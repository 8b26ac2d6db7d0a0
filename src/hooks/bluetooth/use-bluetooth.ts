import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";

export function useBluetoothStatus() {
  return useStore(useAppContext().bluetoothStore, (state) => state.status);
}

export function useBluetoothActions() {
  return useStore(useAppContext().bluetoothStore, (state) => state.actions);
}

export function useBluetoothCapabilities() {
  const { canRequestEnable, usesLocationPermission } =
    useAppContext().services.bluetoothAccess;
  return { canRequestEnable, usesLocationPermission };
}
