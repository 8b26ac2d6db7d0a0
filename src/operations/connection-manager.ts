import {
  assertBluetoothReady,
  type BluetoothAccess,
} from "@/bluetooth/bluetooth-access";
import {
  DiffuserError,
  requireDiffuserError,
  type DiffuserErrorCode,
} from "@/bluetooth/diffuser-error";
import type {
  DiffuserLink,
  ScanEnd,
  ScanOptions,
} from "@/bluetooth/diffuser-link";
import { createTaskQueue } from "@/domain/task-queue";
import { readAndStoreState, type RecordAccess } from "./record-access";
import { captureResult } from "./result";

export type ConnectionState =
  | { status: "connecting" | "connected"; diffuserId: string }
  | { status: "failed"; diffuserId: string; errorCode: DiffuserErrorCode };

export type ConnectionManager = ReturnType<typeof createConnectionManager>;

type Dependencies = {
  link: DiffuserLink;
  access: BluetoothAccess;
  records: RecordAccess;
  onStateChange: (state: ConnectionState | null) => void;
};

/** Decides when the one connection is open: for a task, or while a screen retains it. */
export function createConnectionManager({
  link,
  access,
  records,
  onStateChange,
}: Dependencies) {
  const enqueueTask = createTaskQueue();
  let state: ConnectionState | null = null;
  let pendingConnect: Promise<void> | null = null;
  let retainedId: string | null = null;
  let isSuspended = false;
  let pendingTaskCount = 0;
  /** Incremented to cancel every task that was queued before. */
  let generation = 0;

  function setState(nextState: ConnectionState | null): void {
    state = nextState;
    onStateChange(nextState);
  }

  const hasStatus = (id: string, status: ConnectionState["status"]) =>
    state?.diffuserId === id && state.status === status;

  function assertCurrent(taskGeneration: number): void {
    if (isSuspended || taskGeneration !== generation)
      throw new DiffuserError(
        "cancelled",
        `task of generation=${taskGeneration} was cancelled`
      );
  }

  function closeConnection(): void {
    setState(null);
    void link.disconnect();
  }

  function cancelAll(): void {
    generation += 1;
    closeConnection();
  }

  /** Navigating never interrupts a write that the user started; that task closes the connection itself. */
  function cancelIfIdle(): void {
    if (pendingTaskCount === 0) cancelAll();
  }

  async function connectAndRead(
    id: string,
    loginCode: string | undefined
  ): Promise<void> {
    const taskGeneration = generation;
    const diffuser = records.getRecord(id)?.diffuser;
    setState({ status: "connecting", diffuserId: id });
    try {
      await assertBluetoothReady(access);
      assertCurrent(taskGeneration);
      await link.connect(id, {
        loginCode: loginCode ?? diffuser?.loginCode,
        linkHints: diffuser?.linkHints,
      });
      assertCurrent(taskGeneration);
      setState({ status: "connected", diffuserId: id });
      await readAndStoreState(link, records, id);
    } catch (error) {
      if (taskGeneration === generation)
        setState({
          status: "failed",
          diffuserId: id,
          errorCode: requireDiffuserError(error).errorCode,
        });
      throw error;
    }
  }

  function enqueueConnected<T>(
    id: string,
    task: () => Promise<T>,
    loginCode?: string
  ): Promise<T> {
    const taskGeneration = generation;
    // Sharing the outcome of a connect in progress saves the user a second timeout.
    const sharedConnect = hasStatus(id, "connecting") ? pendingConnect : null;
    return enqueueTask(async () => {
      await sharedConnect;
      assertCurrent(taskGeneration);
      try {
        if (!hasStatus(id, "connected")) {
          pendingConnect = connectAndRead(id, loginCode);
          await pendingConnect;
          assertCurrent(taskGeneration);
        }
        return await task();
      } finally {
        if (retainedId !== id) closeConnection();
      }
    });
  }

  function connectRetained(): void {
    if (
      retainedId === null ||
      isSuspended ||
      hasStatus(retainedId, "connecting")
    )
      return;
    // A failure is reported through `onStateChange`.
    void captureResult(enqueueConnected(retainedId, () => Promise.resolve()));
  }

  return {
    cancelAll,
    connectRetained,

    /** Runs `task` once `id` is connected and its state is stored. Tasks run one at a time. */
    runConnected: async <T>(
      id: string,
      task: () => Promise<T>,
      loginCode?: string
    ): Promise<T> => {
      pendingTaskCount += 1;
      try {
        return await enqueueConnected(id, task, loginCode);
      } finally {
        pendingTaskCount -= 1;
      }
    },

    retainConnection: (id: string): void => {
      if (state?.diffuserId !== id) cancelIfIdle();
      retainedId = id;
      connectRetained();
    },

    releaseConnection: (): void => {
      retainedId = null;
      cancelIfIdle();
    },

    scan: (durationMs: number, options: ScanOptions): Promise<ScanEnd> =>
      isSuspended ? Promise.resolve("stopped") : link.scan(durationMs, options),

    /** Synchronous, because Android stops timers in the background. */
    suspend: (): void => {
      isSuspended = true;
      link.stopScan();
      cancelAll();
    },

    resume: (): void => {
      isSuspended = false;
    },

    handleDisconnect: ({ errorCode }: DiffuserError): void => {
      if (state)
        setState({ status: "failed", diffuserId: state.diffuserId, errorCode });
    },
  };
}
