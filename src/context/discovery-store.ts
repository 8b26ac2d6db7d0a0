import { createStore } from "zustand/vanilla";
import {
  SCAN_DURATION_MS,
  type DiscoveredDiffuser,
} from "@/bluetooth/diffuser-link";
import type { DiffuserState } from "@/domain/diffuser";
import type { OperationContext } from "@/operations/operation-context";
import {
  captureResult,
  type FailureCode,
  type Result,
} from "@/operations/result";

export type ScanState =
  /** `endsAt` is null until the radio is scanning. */
  | { status: "scanning"; endsAt: number | null }
  | { status: "finished" }
  | { status: "failed"; errorCode: FailureCode };

type DiscoveryState = {
  scan: ScanState;
  results: DiscoveredDiffuser[];
  actions: {
    startDiscovery: () => Promise<void>;
    /** Appends later results instead of sorting them in, so that no row moves under a finger. */
    freezeOrder: () => void;
    inspectDiffuser: (
      id: string,
      loginCode: string
    ) => Promise<Result<DiffuserState>>;
    cancelInspection: () => void;
    /** Cancels any inspection and clears the results, so that the next visit starts empty. */
    resetDiscovery: () => void;
  };
};

const INITIAL_STATE: Omit<DiscoveryState, "actions"> = {
  scan: { status: "scanning", endsAt: null },
  results: [],
};

export function createDiscoveryStore({ link, connections }: OperationContext) {
  let isOrderFrozen = false;
  let isInspecting = false;
  let latestScanId = 0;

  function cancelInspection(): void {
    if (isInspecting) connections.cancelAll();
  }

  return createStore<DiscoveryState>()((set, get) => {
    function addResult(diffuser: DiscoveredDiffuser): void {
      const { results } = get();
      const known = results.find(({ id }) => id === diffuser.id);
      if (!known) {
        const appended = [...results, diffuser];
        set({
          results:
            isOrderFrozen ? appended : (
              appended.sort((first, second) => second.rssi - first.rssi)
            ),
        });
      } else if (known.advertisedName !== diffuser.advertisedName) {
        set({
          results: results.map((result) =>
            result === known ? { ...diffuser, rssi: known.rssi } : result
          ),
        });
      }
    }

    return {
      ...INITIAL_STATE,
      actions: {
        startDiscovery: async () => {
          const scanId = ++latestScanId;
          isOrderFrozen = false;
          set(INITIAL_STATE);
          const result = await captureResult(
            connections.scan(SCAN_DURATION_MS, {
              onDiscover: (diffuser) =>
                scanId === latestScanId && addResult(diffuser),
              onStart: () =>
                scanId === latestScanId &&
                set({
                  scan: {
                    status: "scanning",
                    endsAt: Date.now() + SCAN_DURATION_MS,
                  },
                }),
            })
          );
          if (scanId === latestScanId)
            set({
              scan:
                result.isSuccess ?
                  { status: "finished" }
                : { status: "failed", errorCode: result.errorCode },
            });
        },
        freezeOrder: () => {
          isOrderFrozen = true;
        },
        inspectDiffuser: async (id, loginCode) => {
          isInspecting = true;
          const result = await captureResult(
            connections.runConnected(id, link.readState, loginCode)
          );
          isInspecting = false;
          return result;
        },
        cancelInspection,
        resetDiscovery: () => {
          latestScanId += 1;
          cancelInspection();
          set(INITIAL_STATE);
        },
      },
    };
  });
}
