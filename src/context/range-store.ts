import { createStore } from "zustand/vanilla";
import {
  SCAN_DURATION_MS,
  type DiscoveredDiffuser,
} from "@/bluetooth/diffuser-link";
import { updateDiffuserFields } from "@/domain/record-updates";
import { getSignalStrength, type RangeStatus } from "@/domain/signal-strength";
import type { ConnectionState } from "@/operations/connection-manager";
import type { OperationContext } from "@/operations/operation-context";
import { captureResult } from "@/operations/result";
import type { ById } from "./by-id";

/** Limits how often a scan result alone rewrites a record. */
const LAST_SEEN_RESOLUTION_MS = 10 * 60_000;
const OUT_OF_RANGE: RangeStatus = { isInRange: false };

type RangeState = {
  /** A diffuser without an entry has not been checked. */
  ranges: ById<RangeStatus>;
  isChecking: boolean;
  actions: {
    checkRanges: (options: { isLowPriority: boolean }) => Promise<void>;
    applyConnectionState: (connection: ConnectionState) => void;
    clearRanges: () => void;
  };
};

export function createRangeStore(
  { connections, records }: OperationContext,
  listSavedIds: () => string[]
) {
  let latestCheck: Set<string> | null = null;

  return createStore<RangeState>()((set, get) => {
    function setRange(id: string, range: RangeStatus): void {
      set({ ranges: { ...get().ranges, [id]: range } });
    }

    function handleFirstDiscovery({ id, rssi }: DiscoveredDiffuser): void {
      const signalStrength = getSignalStrength(rssi);
      const range = get().ranges[id];
      if (!range?.isInRange || range.signalStrength !== signalStrength)
        setRange(id, { isInRange: true, signalStrength });

      const now = Date.now();
      const diffuser = records.getRecord(id)?.diffuser;
      if (
        diffuser &&
        Math.abs(now - (diffuser.lastSeenAt ?? 0)) > LAST_SEEN_RESOLUTION_MS
      ) {
        void records.saveReading(id, (record) =>
          updateDiffuserFields(record, { lastSeenAt: now })
        );
      }
    }

    return {
      ranges: {},
      isChecking: false,
      actions: {
        checkRanges: async ({ isLowPriority }) => {
          const seenIds = new Set<string>();
          latestCheck = seenIds;
          set({ isChecking: true });

          // Only a scan's first advertisement counts, so a fluctuating signal re-renders nothing.
          const onDiscover = (diffuser: DiscoveredDiffuser) => {
            if (latestCheck !== seenIds || seenIds.has(diffuser.id)) return;
            seenIds.add(diffuser.id);
            handleFirstDiscovery(diffuser);
          };
          const result = await captureResult(
            connections.scan(SCAN_DURATION_MS, { isLowPriority, onDiscover })
          );
          if (latestCheck !== seenIds) return;

          // A stopped or failed scan says nothing about the diffusers that it did not see.
          const missingIds =
            result.isSuccess && result.value === "completed" ?
              listSavedIds().filter((id) => !seenIds.has(id))
            : [];
          set({
            isChecking: false,
            ranges: {
              ...get().ranges,
              ...Object.fromEntries(missingIds.map((id) => [id, OUT_OF_RANGE])),
            },
          });
        },

        applyConnectionState: (connection) => {
          const id = connection.diffuserId;
          if (
            connection.status === "failed" &&
            connection.errorCode === "outOfRange"
          )
            setRange(id, OUT_OF_RANGE);
          if (connection.status === "connected" && !get().ranges[id]?.isInRange)
            setRange(id, { isInRange: true, signalStrength: 2 });
        },

        clearRanges: () => set({ ranges: {} }),
      },
    };
  });
}
