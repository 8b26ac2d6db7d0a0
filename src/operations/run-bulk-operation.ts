import { isBluetoothUnavailable } from "@/bluetooth/bluetooth-access";
import type { BulkOperation, BulkOutcome } from "@/domain/bulk-run";
import type { OperationContext } from "./operation-context";
import { captureResult } from "./result";
import { writeScheduleCopy } from "./save-schedule";
import { writePower } from "./write-power";

const DISCOVERY_SCAN_MS = 3_000;

export type BulkProgress =
  | { phase: "scanning" }
  /** "undiscovered" follows once every discovered diffuser has had its turn. */
  | {
      phase: "discovered" | "undiscovered";
      diffuserId: string;
      discoveredCount: number;
      isWriting: boolean;
    };

type BulkObserver = {
  isStopRequested: () => boolean;
  onProgress: (progress: BulkProgress) => void;
  /** Awaited, so that each outcome is stored before the run continues. */
  onOutcome: (diffuserId: string, outcome: BulkOutcome) => Promise<void>;
};

/** Returns the ids that advertise, strongest signal first. */
async function discoverDiffusers(
  { link, connections }: OperationContext,
  diffuserIds: string[]
): Promise<string[]> {
  const rssiById = new Map<string, number>();
  const scan = connections.scan(DISCOVERY_SCAN_MS, {
    onDiscover: ({ id, rssi }) => {
      if (diffuserIds.includes(id)) rssiById.set(id, rssi);
      if (rssiById.size === diffuserIds.length) link.stopScan();
    },
  });
  // A failed scan only loses the ordering.
  await captureResult(scan);
  return [...rssiById]
    .sort(([, first], [, second]) => second - first)
    .map(([id]) => id);
}

async function applyOperation(
  context: OperationContext,
  id: string,
  operation: BulkOperation
): Promise<void> {
  switch (operation.type) {
    case "setPower":
      return writePower(context, id, operation.isOn);
    case "copySchedule":
      return writeScheduleCopy(context, id, operation.template);
    case "setClock":
      // Every connect sets the clock.
      return;
  }
}

/** Applies `operation` to each diffuser in turn, the discovered ones first. */
export async function runBulkOperation(
  context: OperationContext,
  diffuserIds: string[],
  operation: BulkOperation,
  observer: BulkObserver
): Promise<void> {
  const discoveredIds = await discoverDiffusers(context, diffuserIds);

  for (const diffuserId of new Set([...discoveredIds, ...diffuserIds])) {
    if (observer.isStopRequested()) return;
    const step = {
      phase: discoveredIds.includes(diffuserId) ? "discovered" : "undiscovered",
      diffuserId,
      discoveredCount: discoveredIds.length,
    } as const;
    let hasConnected = false;
    observer.onProgress({ ...step, isWriting: false });

    const result = await captureResult(
      context.connections.runConnected(diffuserId, async () => {
        hasConnected = true;
        observer.onProgress({ ...step, isWriting: true });
        // This outcome stands if anything, even a killed process, interrupts the write.
        await observer.onOutcome(diffuserId, "failed");
        await applyOperation(context, diffuserId, operation);
        await observer.onOutcome(diffuserId, "updated");
      })
    );

    if (result.isSuccess) continue;
    if (
      result.errorCode === "cancelled" ||
      isBluetoothUnavailable(result.errorCode)
    )
      return;
    if (hasConnected) continue;
    const isOutOfRange =
      result.errorCode === "outOfRange" || result.errorCode === "disconnected";
    await observer.onOutcome(
      diffuserId,
      isOutOfRange ? "outOfRange" : "failed"
    );
  }
}
