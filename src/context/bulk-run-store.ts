import { createStore } from "zustand/vanilla";
import { assertBluetoothReady } from "@/bluetooth/bluetooth-access";
import { createBulkRunRepository } from "@/db/single-record-repository";
import {
  createBulkRun,
  isRunResumable,
  listRemainingIds,
  setOutcome,
  type BulkOperation,
  type BulkRun,
} from "@/domain/bulk-run";
import { createTaskQueue } from "@/domain/task-queue";
import type { OperationContext } from "@/operations/operation-context";
import { captureResult, type FailureCode } from "@/operations/result";
import {
  runBulkOperation,
  type BulkProgress,
} from "@/operations/run-bulk-operation";
import { stageScheduleCopies } from "@/operations/save-schedule";
import type { Services } from "./services";

type BulkRunState = {
  run: BulkRun | null;
  /** Null while no run is in progress. */
  progress: BulkProgress | null;
  /** True from the start of a pass until `closeRun`: `run` is the one that the user is watching. */
  isOpen: boolean;
  isStopping: boolean;
  startErrorCode: FailureCode | null;
  hasSaveFailed: boolean;
  actions: {
    loadRun: () => Promise<void>;
    /** Replaces any unfinished run. */
    runBulkOperation: (
      diffuserIds: string[],
      operation: BulkOperation,
      spaceLabel?: string | null
    ) => Promise<void>;
    /** Runs what remains and adds to the same results. */
    continueRun: () => Promise<void>;
    /** Cancels a pending connect, but lets a write in progress finish. */
    stopRun: () => void;
    /** Stops the run; what remains of it can be continued later. */
    closeRun: () => void;
    dismissRun: () => Promise<void>;
    /** With `operationType`, only a run of that type is affected. */
    removeFromRun: (
      id: string,
      operationType?: BulkOperation["type"]
    ) => Promise<void>;
  };
};

export function createBulkRunStore(
  { keyValueStore, bluetoothAccess }: Services,
  context: OperationContext
) {
  const repository = createBulkRunRepository(keyValueStore);
  const enqueueTask = createTaskQueue();
  /** One pass over a run's remaining diffusers. */
  let currentPass: { isStopRequested: boolean; isClosed: boolean } | null =
    null;

  return createStore<BulkRunState>()((set, get) => {
    async function saveRun(run: BulkRun | null): Promise<void> {
      set({ run });
      set({
        hasSaveFailed: !(await captureResult(repository.saveRecord({ run })))
          .isSuccess,
      });
    }

    async function updateRun(update: (run: BulkRun) => BulkRun): Promise<void> {
      const { run } = get();
      if (run) await saveRun(update(run));
    }

    function stopRun(): void {
      if (!currentPass) return;
      currentPass.isStopRequested = true;
      const { progress } = get();
      set({ isStopping: true });
      if (progress?.phase === "scanning") context.link.stopScan();
      if (progress && "isWriting" in progress && !progress.isWriting)
        context.connections.cancelAll();
    }

    async function startPass(prepareRun: () => Promise<void>): Promise<void> {
      stopRun();
      const pass = { isStopRequested: false, isClosed: false };
      currentPass = pass;
      set({
        progress: { phase: "scanning" },
        isStopping: false,
        startErrorCode: null,
      });

      async function executePass(): Promise<void> {
        await assertBluetoothReady(bluetoothAccess);
        await prepareRun();
        if (!pass.isClosed) set({ isOpen: true });
        const { run } = get();
        if (!run || !isRunResumable(run, Date.now()) || pass.isStopRequested)
          return;
        context.connections.releaseConnection();
        await runBulkOperation(context, listRemainingIds(run), run.operation, {
          isStopRequested: () => pass.isStopRequested,
          onProgress: (progress) => currentPass === pass && set({ progress }),
          onOutcome: (id, outcome) =>
            updateRun((current) => setOutcome(current, id, outcome)),
        });
      }

      const result = await captureResult(enqueueTask(executePass));
      if (currentPass !== pass) return;
      currentPass = null;
      set({
        progress: null,
        isStopping: false,
        startErrorCode:
          result.isSuccess || pass.isClosed ? null : result.errorCode,
      });
    }

    return {
      run: null,
      progress: null,
      isOpen: false,
      isStopping: false,
      startErrorCode: null,
      hasSaveFailed: false,
      actions: {
        stopRun,

        closeRun: () => {
          if (currentPass) currentPass.isClosed = true;
          stopRun();
          set({ isOpen: false, startErrorCode: null });
        },

        loadRun: async () => {
          const result = await captureResult(repository.loadRecord());
          if (result.isSuccess) set({ run: result.value?.run ?? null });
        },

        runBulkOperation: (diffuserIds, operation, spaceLabel = null) =>
          startPass(async () => {
            // Staged for all first, so that a diffuser that is never reached keeps the copy as pending.
            if (operation.type === "copySchedule") {
              await stageScheduleCopies(
                context,
                diffuserIds,
                operation.template
              );
            }
            await saveRun(
              createBulkRun(diffuserIds, operation, spaceLabel, Date.now())
            );
          }),

        continueRun: () =>
          startPass(() =>
            // The app can have been killed between forgetting a diffuser and storing the run.
            updateRun((run) => ({
              ...run,
              results: run.results.filter(({ diffuserId }) =>
                context.records.getRecord(diffuserId)
              ),
            }))
          ),

        dismissRun: () => saveRun(null),

        removeFromRun: async (id, operationType) => {
          const { run } = get();
          if (!run?.results.some(({ diffuserId }) => diffuserId === id)) return;
          if (operationType && run.operation.type !== operationType) return;
          await saveRun({
            ...run,
            results: run.results.filter(({ diffuserId }) => diffuserId !== id),
          });
        },
      },
    };
  });
}
