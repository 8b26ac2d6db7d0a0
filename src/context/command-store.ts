import { createStore } from "zustand/vanilla";
import type { BulkOperation } from "@/domain/bulk-run";
import type { DiffuserLabels } from "@/domain/diffuser";
import { clearPendingSchedule } from "@/domain/pending-schedule";
import {
  createDiffuserRecord,
  updateDiffuserFields,
  type NewDiffuser,
  type TankRefill,
} from "@/domain/record-updates";
import type { OperationContext } from "@/operations/operation-context";
import { refillTanks } from "@/operations/refill-tanks";
import { captureResult, type Result } from "@/operations/result";
import {
  restoreBaseSchedule,
  saveSchedule,
  type SaveScheduleRequest,
} from "@/operations/save-schedule";
import { writePower } from "@/operations/write-power";
import { omitId, type ById } from "./by-id";
import type { RecordStoreApi } from "./record-store";

export type CommandType = "add" | "power" | "schedule" | "refill";

type CommandState = {
  /** The commands in progress, by diffuser id. */
  runningCommands: ById<CommandType[]>;
  actions: {
    addDiffuser: (diffuser: NewDiffuser) => Promise<Result>;
    renameDiffuser: (id: string, labels: DiffuserLabels) => Promise<Result>;
    setLoginCode: (id: string, loginCode: string) => Promise<Result>;
    forgetDiffuser: (id: string) => Promise<Result>;
    switchPower: (id: string, isOn: boolean) => Promise<Result>;
    saveSchedule: (id: string, request: SaveScheduleRequest) => Promise<Result>;
    restoreBaseSchedule: (id: string) => Promise<Result>;
    discardPendingSchedule: (id: string) => Promise<Result>;
    refillTanks: (id: string, refills: TankRefill[]) => Promise<Result>;
  };
};

type Dependencies = {
  context: OperationContext;
  recordStore: RecordStoreApi;
  dropDraft: (id: string) => void;
  removeFromRun: (
    id: string,
    operationType?: BulkOperation["type"]
  ) => Promise<void>;
};

/** The user's commands on one diffuser. */
export function createCommandStore({
  context,
  recordStore,
  dropDraft,
  removeFromRun,
}: Dependencies) {
  const { records, connections } = context;
  const { addRecord, removeRecord } = recordStore.getState().actions;

  return createStore<CommandState>()((set, get) => {
    /** Refuses a command while one of the same type runs, which absorbs a double tap. */
    async function runCommand(
      id: string,
      type: CommandType,
      command: () => Promise<void>
    ): Promise<Result> {
      const getRunningTypes = () => get().runningCommands[id] ?? [];
      const setRunningTypes = (types: CommandType[]) =>
        set({
          runningCommands:
            types.length > 0 ?
              { ...get().runningCommands, [id]: types }
            : omitId(get().runningCommands, id),
        });

      if (getRunningTypes().includes(type))
        return { isSuccess: false, errorCode: "busy" };
      setRunningTypes([...getRunningTypes(), type]);
      try {
        return await captureResult(command());
      } finally {
        setRunningTypes(
          getRunningTypes().filter((runningType) => runningType !== type)
        );
      }
    }

    /** A schedule chosen by hand must not be replaced when an older copy run continues. */
    const runScheduleCommand = (id: string, command: () => Promise<void>) =>
      runCommand(id, "schedule", async () => {
        await Promise.all([removeFromRun(id, "copySchedule"), command()]);
      });

    return {
      runningCommands: {},
      actions: {
        addDiffuser: (diffuser) =>
          runCommand(diffuser.id, "add", () =>
            addRecord(createDiffuserRecord(diffuser, Date.now()))
          ),

        renameDiffuser: (id, labels) =>
          captureResult(
            records.saveEdit(id, (record) =>
              updateDiffuserFields(record, labels)
            )
          ),

        setLoginCode: (id, loginCode) =>
          captureResult(
            records
              .saveEdit(id, (record) =>
                updateDiffuserFields(record, { loginCode })
              )
              .then(connections.connectRetained)
          ),

        forgetDiffuser: (id) =>
          captureResult(
            removeRecord(id).then(() => {
              dropDraft(id);
              return removeFromRun(id);
            })
          ),

        switchPower: (id, isOn) =>
          runCommand(id, "power", () =>
            connections.runConnected(id, async () => {
              // Only a diffuser that was reached counts as switched by hand.
              await removeFromRun(id, "setPower");
              await writePower(context, id, isOn);
            })
          ),

        saveSchedule: (id, request) =>
          runScheduleCommand(id, () => saveSchedule(context, id, request)),
        restoreBaseSchedule: (id) =>
          runScheduleCommand(id, () => restoreBaseSchedule(context, id)),
        discardPendingSchedule: (id) =>
          runScheduleCommand(id, () =>
            records.saveEdit(id, clearPendingSchedule)
          ),

        refillTanks: (id, refills) =>
          runCommand(id, "refill", () => refillTanks(context, id, refills)),
      },
    };
  });
}
