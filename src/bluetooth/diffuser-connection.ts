import type { PairCode } from "@/domain/diffuser";
import { getUtcOffsetMinutes } from "@/domain/time-of-day";
import type { BleTransport } from "./ble-transport";
import { TIMED_OUT } from "./cancellation-scope";
import { collectStateDump } from "./collect-state-dump";
import { createCommandQueue } from "./command-queue";
import { DiffuserError } from "./diffuser-error";
import type { Clock } from "./diffuser-link";
import { createFrameChannel, type FrameRecorder } from "./frame-channel";
import { getLoginFeatures, hasAcceptedLogin, logIn } from "./login";
import { isDumpFrame } from "./protocol/decode-frame";
import {
  encodeAcknowledgement,
  encodeClock,
  encodeKeepAlive,
} from "./protocol/encode-frame";
import type { StateDump } from "./protocol/state-dump";
import type { Scanner } from "./scanner";

const CONNECT_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 2_000;
const KEEP_ALIVE_INTERVAL_MS = 5_000;
const DUMP_START_TIMEOUT_MS = 1_500;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 1_000;

export type Snapshot = StateDump & { readAt: number; utcOffsetMinutes: number };

export type DiffuserConnection = ReturnType<typeof createDiffuserConnection>;

/** The protocol on one physical connection, from login to close. */
export function createDiffuserConnection(
  transport: BleTransport,
  scanner: Scanner,
  onFailure: (error: DiffuserError) => void
) {
  const channel = createFrameChannel(transport, onFailure);
  const sendCommand = createCommandQueue(channel);
  const loginReplies = channel.recordFrames((frame) => frame.type === "login");
  let keepAliveTimer: ReturnType<typeof setInterval> | undefined;

  const usesAcknowledgements = () =>
    getLoginFeatures(loginReplies.frames)?.usesAcknowledgements ?? true;

  channel.addFrameListener((frame) => {
    const isLoggedIn = hasAcceptedLogin(loginReplies.frames);
    const acknowledgement =
      isLoggedIn && usesAcknowledgements() ?
        encodeAcknowledgement(frame)
      : null;
    if (acknowledgement) channel.postFrame(acknowledgement);
  });

  async function discoverAndConnect(id: string): Promise<void> {
    // Android can fail to connect by id until a scan has seen the diffuser.
    if (!scanner.hasDiscovered(id)) {
      const scan = scanner.scan(DISCOVERY_TIMEOUT_MS, {
        onDiscover: (diffuser) => {
          // Once this connect is cancelled, the running scan may belong to another request.
          if (diffuser.id === id && !channel.scope.isCancelled())
            scanner.stopScan();
        },
      });
      // The connect can succeed without this scan, and reports a Bluetooth fault itself.
      await channel.scope.waitFor(
        scan.catch(() => undefined),
        DISCOVERY_TIMEOUT_MS
      );
    }
    channel.scope.assertActive();
    scanner.stopScan();
    await channel.open(id);
  }

  /** Returns the UTC offset of the time that was sent. */
  async function writeClock(clock: Clock): Promise<number> {
    const date = clock();
    await sendCommand(encodeClock(date));
    return getUtcOffsetMinutes(date.getTime());
  }

  async function collectSnapshot(
    recorder: FrameRecorder,
    utcOffsetMinutes: number
  ): Promise<Snapshot> {
    const dump = await collectStateDump(
      channel.scope,
      recorder,
      getLoginFeatures(loginReplies.frames)?.tracksOil ?? null
    );
    return { ...dump, utcOffsetMinutes, readAt: Date.now() };
  }

  async function sendCommands(commands: Uint8Array[]): Promise<void> {
    for (const command of commands) await sendCommand(command);
    // OK_V3.0 diffusers apply a change only at the next keep-alive.
    await channel.writeFrame(encodeKeepAlive());
  }

  return {
    sendCommands,
    sleep: channel.scope.sleep,

    open: async (
      id: string,
      loginCode: string,
      preferredPairCode: PairCode | undefined,
      clock: Clock
    ) => {
      if (
        (await channel.scope.waitFor(
          discoverAndConnect(id),
          CONNECT_TIMEOUT_MS
        )) === TIMED_OUT
      ) {
        throw new DiffuserError(
          "outOfRange",
          `connect to id=${id} exceeded ${CONNECT_TIMEOUT_MS} ms`
        );
      }
      // The dump follows the login on some models and the clock on others.
      const dumpRecorder = channel.recordFrames(isDumpFrame);
      const pairCode = await logIn({
        sendCommand,
        replies: loginReplies,
        loginCode,
        preferredPairCode,
      });
      channel.scope.assertActive();
      keepAliveTimer = setInterval(
        () => channel.postFrame(encodeKeepAlive()),
        KEEP_ALIVE_INTERVAL_MS
      );
      return {
        pairCode,
        snapshot: await collectSnapshot(dumpRecorder, await writeClock(clock)),
      };
    },

    /** Returns null when the diffuser does not dump again after a clock write. */
    requestSnapshot: async (clock: Clock): Promise<Snapshot | null> => {
      const dumpRecorder = channel.recordFrames(isDumpFrame);
      const utcOffsetMinutes = await writeClock(clock);
      const hasStarted = await dumpRecorder.waitForCount(
        1,
        DUMP_START_TIMEOUT_MS
      );
      return hasStarted ?
          collectSnapshot(dumpRecorder, utcOffsetMinutes)
        : null;
    },

    /** Resolves to true when the diffuser acknowledged `command`. */
    sendPowerCommand: async (command: Uint8Array): Promise<boolean> => {
      const acknowledgements = channel.recordFrames(
        (frame) => frame.type === "powerAcknowledgement"
      );
      await sendCommands([command]);
      const isAcknowledged =
        usesAcknowledgements() &&
        (await acknowledgements.waitForCount(1, ACKNOWLEDGEMENT_TIMEOUT_MS));
      acknowledgements.stop();
      return isAcknowledged;
    },

    close: (reason: DiffuserError): Promise<void> => {
      clearInterval(keepAliveTimer);
      return channel.close(reason);
    },
  };
}
