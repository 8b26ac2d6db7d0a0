import { createStore } from "zustand/vanilla";
import type {
  BluetoothAccess,
  BluetoothStatus,
} from "@/bluetooth/bluetooth-access";
import type { ConnectionState } from "@/operations/connection-manager";

type BluetoothState = {
  /** Null until the first check has finished. */
  status: BluetoothStatus | null;
  connection: ConnectionState | null;
  actions: {
    refreshStatus: () => Promise<void>;
    requestPermission: () => Promise<void>;
    requestEnable: () => Promise<void>;
    setStatus: (status: BluetoothStatus) => void;
    setConnection: (connection: ConnectionState | null) => void;
  };
};

export function createBluetoothStore(access: BluetoothAccess) {
  return createStore<BluetoothState>()((set) => ({
    status: null,
    connection: null,
    actions: {
      refreshStatus: async () => set({ status: await access.getStatus() }),
      requestPermission: async () =>
        set({ status: await access.requestPermission() }),
      // The outcome arrives through the status listener; a dismissed dialog changes nothing.
      requestEnable: () => access.requestEnable().catch(() => undefined),
      setStatus: (status) => set({ status }),
      setConnection: (connection) => set({ connection }),
    },
  }));
}
