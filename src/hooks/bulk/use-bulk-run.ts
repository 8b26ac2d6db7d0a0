import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import { isRunResumable, type BulkOperation } from "@/domain/bulk-run";
import { useIsForeground, useNow } from "../app/use-lifecycle";
import { useSystem } from "../app/use-system";
import {
  useBluetoothActions,
  useBluetoothStatus,
} from "../bluetooth/use-bluetooth";

export type BulkRequest = {
  diffuserIds: string[];
  operation: BulkOperation;
  spaceLabel: string | null;
};

export function useBulkRunState() {
  return useStore(useAppContext().bulkRunStore);
}

/** The unfinished run that the list offers to continue. */
export function useResumableRun() {
  const now = useNow();
  const { bulkRunStore } = useAppContext();
  const run = useStore(bulkRunStore, (state) =>
    state.run && !state.progress && isRunResumable(state.run, now) ?
      state.run
    : null
  );
  return {
    run,
    dismissRun: useStore(bulkRunStore, (state) => state.actions.dismissRun),
  };
}

/** Starts `request`, or continues the stored run without one, as soon as Bluetooth is ready. Returns the retry handler. */
export function useBulkRunStarter(
  request: BulkRequest | undefined
): () => void {
  const { actions, progress, isOpen } = useBulkRunState();
  const system = useSystem();
  const { refreshStatus } = useBluetoothActions();
  // Android's permission and enable dialogs put the app in the background, where nothing may connect.
  const isForeground = useIsForeground();
  const canStart = useBluetoothStatus() === "ready" && isForeground;

  async function startPass(): Promise<void> {
    await (request && !isOpen ?
      actions.runBulkOperation(
        request.diffuserIds,
        request.operation,
        request.spaceLabel
      )
    : actions.continueRun());
    system.playHaptic("tap");
    // A revoked permission ends a pass without any status event.
    await refreshStatus();
  }

  const startOnce = useEffectEvent(() => {
    if (!isOpen) void startPass();
  });
  useEffect(() => {
    if (canStart) startOnce();
  }, [canStart]);

  useEffect(() => actions.closeRun, [actions]);

  const isRunning = progress !== null;
  useEffect(
    () => (isRunning ? system.keepDisplayAwake() : undefined),
    [isRunning, system]
  );

  return () => void startPass();
}
