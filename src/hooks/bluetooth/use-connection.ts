import { useEffect } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";

/** Keeps `id` connected while the calling screen is in the stack, also under other screens. */
export function useRetainedConnection(id: string) {
  const { connections, bluetoothStore } = useAppContext();

  useEffect(() => {
    connections.retainConnection(id);
    return connections.releaseConnection;
  }, [connections, id]);

  const connection = useStore(bluetoothStore, (state) =>
    state.connection?.diffuserId === id ? state.connection : null
  );
  return { connection, reconnect: connections.connectRetained };
}
