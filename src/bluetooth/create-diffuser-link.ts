import type { BleTransport } from "./ble-transport";
import { createDiffuserConnection } from "./diffuser-connection";
import { DiffuserError, requireDiffuserError } from "./diffuser-error";
import type { DiffuserLink } from "./diffuser-link";
import {
  createDiffuserSession,
  type DiffuserSession,
} from "./diffuser-session";
import { createScanner } from "./scanner";

export function createDiffuserLink(transport: BleTransport): DiffuserLink {
  const scanner = createScanner(transport);
  const disconnectListeners = new Set<(error: DiffuserError) => void>();
  let current: { session: DiffuserSession; isEstablished: boolean } | null =
    null;
  /** Settles when the transport has released the previous connection. */
  let pendingClose = Promise.resolve();

  function closeSession(reason: DiffuserError): Promise<void> {
    if (current) pendingClose = current.session.close(reason);
    current = null;
    return pendingClose;
  }

  function handleFailure(session: DiffuserSession, error: DiffuserError): void {
    if (current?.session !== session) return;
    const { isEstablished } = current;
    void closeSession(error);
    if (isEstablished)
      for (const listener of disconnectListeners) listener(error);
  }

  async function runInSession<T>(
    task: (session: DiffuserSession) => Promise<T>
  ): Promise<T> {
    if (!current)
      throw new DiffuserError("disconnected", "no diffuser is connected");
    const { session } = current;
    try {
      return await task(session);
    } catch (error) {
      handleFailure(session, requireDiffuserError(error));
      throw error;
    }
  }

  const readState = () => runInSession((session) => session.readState());

  return {
    scan: scanner.scan,
    stopScan: scanner.stopScan,

    connect: (id, options = {}) => {
      const previousClose = closeSession(
        new DiffuserError("cancelled", `superseded by a connect to id=${id}`)
      );
      const session: DiffuserSession = createDiffuserSession(id, options, () =>
        createDiffuserConnection(transport, scanner, (error) =>
          handleFailure(session, error)
        )
      );
      const attempt = { session, isEstablished: false };
      current = attempt;
      return runInSession(async () => {
        await previousClose;
        await session.open();
        attempt.isEstablished = true;
      });
    },

    readState,
    readSchedule: async () => (await readState()).slots,
    writeSchedule: (slots, clock) =>
      runInSession((session) => session.writeSchedule(slots, clock)),
    setPower: (isOn) => runInSession((session) => session.setPower(isOn)),
    setOilLevel: (levels) =>
      runInSession((session) => session.setOilLevel(levels)),
    disconnect: () =>
      closeSession(new DiffuserError("cancelled", "disconnect was called")),

    addDisconnectListener: (listener) => {
      disconnectListeners.add(listener);
      return () => disconnectListeners.delete(listener);
    },
  };
}
