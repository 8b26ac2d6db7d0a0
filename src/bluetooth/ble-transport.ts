import type { DiffuserError } from "./diffuser-error";

export type Advertisement = {
  id: string;
  name: string | null;
  rssi: number | null;
  manufacturerData: Uint8Array | null;
  /** Lower-case 128-bit UUIDs. */
  serviceUuids: string[];
};

export type ScanListeners = {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: DiffuserError) => void;
};

export type ConnectionListeners = {
  onNotification: (bytes: Uint8Array) => void;
  /** Not called for a `disconnect` of our own. */
  onDrop: (error: DiffuserError) => void;
};

/** Moves bytes over at most one connection. Every rejection is a `DiffuserError`. */
export type BleTransport = {
  /** Resolves once the radio is scanning. The scan runs until `stopScan`. */
  startScan: (listeners: ScanListeners) => Promise<void>;
  stopScan: () => void;
  /** Resolves once notifications are subscribed. The caller sets the deadline. */
  connect: (id: string, listeners: ConnectionListeners) => Promise<void>;
  write: (bytes: Uint8Array) => Promise<void>;
  /** Unsubscribes and disconnects, or cancels a pending connect. Never rejects. */
  disconnect: () => Promise<void>;
};
