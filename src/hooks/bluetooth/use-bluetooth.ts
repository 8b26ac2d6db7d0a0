import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";

export function useBluetoothStatus() {
  return useStore(useAppContext().bluetoothStore, (state) => state.status);
}

export function useBluetoothActions() {
  const { bluetoothStore, services } = useAppContext();
  return {
    ...useStore(bluetoothStore, (state) => state.actions),
    canRequestEnable: services.bluetoothAccess.canRequestEnable,
  };
}
