import type {
  BleTransport,
  ConnectionListeners,
  ScanListeners,
} from "@/bluetooth/ble-transport";
import { createStatusError } from "@/bluetooth/bluetooth-access";
import { DiffuserError } from "@/bluetooth/diffuser-error";
import { SLOW_LATENCIES } from "../simulation/latencies";
import {
  createSimulatedConnection,
  type SimulatedConnection,
} from "../simulation/simulated-connection";
import type { SimulatedDiffuser } from "../simulation/simulated-diffuser";
import type { Simulation } from "../simulation/simulation";

const MAX_SCAN_START_COUNT = 5;
const SCAN_QUOTA_WINDOW_MS = 30_000;

type Connection = {
  diffuser: SimulatedDiffuser | undefined;
  /** Null while the connect is pending. */
  peer: SimulatedConnection | null;
  fail: (error: DiffuserError) => void;
  cleanups: (() => void)[];
  id: string;
};

/** Throws a plain `Error` for a call that breaks the transport's contract, so that a test fails on it. */
export function createFakeTransport(simulation: Simulation) {
  const getStatusError = () =>
    createStatusError(simulation.getBluetoothStatus());
  const scanStartTimestamps: number[] = [];
  let scanTimer: ReturnType<typeof setInterval> | null = null;
  let current: Connection | null = null;

  function stopScan(): void {
    if (scanTimer !== null) clearInterval(scanTimer);
    scanTimer = null;
  }

  function emitAdvertisements({
    onAdvertisement,
    onError,
  }: ScanListeners): void {
    const error = getStatusError();
    if (error) return onError(error);
    for (const diffuser of simulation.store.getState().diffusers) {
      if (
        scanTimer === null ||
        !simulation.isInRange(diffuser) ||
        (current?.diffuser === diffuser && current.peer)
      )
        continue;
      const { id, advertisedName: name, rssi } = diffuser.config;
      onAdvertisement({
        id,
        name,
        rssi,
        manufacturerData: Uint8Array.of(0x43, 0x59, 0x01),
        serviceUuids: [],
      });
    }
  }

  function closeConnection(error?: DiffuserError): void {
    const connection = current;
    if (!connection) return;
    current = null;
    connection.peer?.close();
    for (const cleanup of connection.cleanups) cleanup();
    if (error) connection.fail(error);
    else if (!connection.peer)
      connection.fail(
        new DiffuserError(
          "cancelled",
          `connect to id=${connection.id} was cancelled`
        )
      );
  }

  const dropConnection = () =>
    closeConnection(
      new DiffuserError(
        "disconnected",
        "the simulated diffuser dropped the connection"
      )
    );

  function checkConnection(): void {
    const error = getStatusError();
    if (error) closeConnection(error);
    else if (
      current?.peer &&
      current.diffuser &&
      !simulation.isInRange(current.diffuser)
    )
      dropConnection();
  }

  function connect(
    id: string,
    { onNotification, onDrop }: ConnectionListeners
  ): Promise<void> {
    if (current)
      throw new Error(`connect to id=${id} while id=${current.id} is open`);
    if (scanTimer !== null)
      throw new Error(`connect to id=${id} during a scan`);

    return new Promise((resolve, reject) => {
      const diffuser = simulation.findDiffuser(id);
      const latencies =
        diffuser?.fault === "slow" ?
          SLOW_LATENCIES
        : simulation.store.getState().latencies;
      const connection: Connection = {
        id,
        diffuser,
        peer: null,
        fail: reject,
        cleanups: [],
      };
      current = connection;

      // Like a real connect, this stays pending until the diffuser is in range.
      const timer = setInterval(() => {
        if (!diffuser || !simulation.isInRange(diffuser)) return;
        clearInterval(timer);
        connection.fail = onDrop;
        connection.peer = createSimulatedConnection(diffuser, latencies, {
          notify: (bytes) => onNotification(Uint8Array.from(bytes)),
          drop: dropConnection,
          onMemoryChange: simulation.notifyChange,
        });
        resolve();
      }, latencies.connectMs);
      connection.cleanups.push(
        () => clearInterval(timer),
        simulation.store.subscribe(checkConnection)
      );
      checkConnection();
    });
  }

  const transport: BleTransport = {
    stopScan,
    connect,
    disconnect: async () => closeConnection(),

    startScan: async (listeners) => {
      const error = getStatusError();
      if (error) throw error;
      if (!simulation.store.getState().isLocationOn)
        throw new DiffuserError(
          "locationOff",
          "the simulated phone has Location off"
        );
      const recentStartCount = scanStartTimestamps.filter(
        (timestamp) => Math.abs(Date.now() - timestamp) < SCAN_QUOTA_WINDOW_MS
      ).length;
      if (recentStartCount >= MAX_SCAN_START_COUNT)
        throw new DiffuserError(
          "notReady",
          `recentStartCount=${recentStartCount} exceeds the scan quota`
        );
      scanStartTimestamps.push(Date.now());
      stopScan();
      scanTimer = setInterval(
        () => emitAdvertisements(listeners),
        simulation.store.getState().latencies.advertisementMs
      );
    },

    write: async (bytes) => {
      const { peer, diffuser } = current ?? {};
      if (!peer)
        throw new DiffuserError(
          "disconnected",
          "write requires an open connection"
        );
      peer.receiveWrite([...bytes]);
      diffuser?.onWrite?.([...bytes]);
    },
  };

  return {
    ...transport,
    dropConnection,
    isScanning: () => scanTimer !== null,
    /** The id of the open or pending connection. */
    getConnectionId: () => current?.id ?? null,
  };
}
