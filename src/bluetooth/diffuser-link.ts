import type { DiffuserState, LinkHints } from "@/domain/diffuser";
import type { ModelCode } from "@/domain/model-profiles";
import type { Slot } from "@/domain/schedule";
import type { DiffuserError } from "./diffuser-error";

export const SCAN_DURATION_MS = 10_000;

export type DiscoveredDiffuser = {
  id: string;
  advertisedName: string | null;
  /** Inferred from the advertised name; the model is certain only after connecting. */
  modelCode: ModelCode | null;
  rssi: number;
};

export type ScanOptions = {
  /** Called for every advertisement, so it repeats for one diffuser. */
  onDiscover: (diffuser: DiscoveredDiffuser) => void;
  /** Called when `durationMs` starts to count. */
  onStart?: () => void;
  /** Leaves part of Android's scan quota to scans that the user is waiting for. */
  isLowPriority?: boolean;
};

export type ScanEnd = "completed" | "stopped";

/** Returns the phone's time; called at the moment that a clock frame is built. */
export type Clock = () => Date;

export const getSystemTime: Clock = () => new Date();

export type ConnectOptions = {
  loginCode?: string;
  linkHints?: LinkHints | null;
};

export type OilLevel = { tank: number; oilPercent: number };

/**
 * One diffuser at a time, in domain types. Every rejection is a `DiffuserError`
 * and closes the connection. Callers await one read or write before the next.
 */
export type DiffuserLink = {
  scan: (durationMs: number, options: ScanOptions) => Promise<ScanEnd>;
  stopScan: () => void;
  /** Logs in, sets the clock and reads the diffuser. Closes any earlier connection. */
  connect: (id: string, options?: ConnectOptions) => Promise<void>;
  /** Returns the last read, or reads back if a write has not been confirmed since. */
  readState: () => Promise<DiffuserState>;
  readSchedule: () => Promise<Slot[]>;
  /** Writes the slots that differ, then sets the clock, which starts the read-back. */
  writeSchedule: (slots: Slot[], clock: Clock) => Promise<void>;
  setPower: (isOn: boolean) => Promise<void>;
  setOilLevel: (levels: OilLevel[]) => Promise<void>;
  /** Also cancels a pending connect. Never rejects. */
  disconnect: () => Promise<void>;
  /** Reports the loss of an established connection, but not a call of `disconnect`. */
  addDisconnectListener: (
    listener: (error: DiffuserError) => void
  ) => () => void;
};
