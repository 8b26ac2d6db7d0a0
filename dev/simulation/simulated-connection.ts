import type { Behavior } from "./diffuser-config";
import { appendToLog, applyCommand } from "./diffuser-memory";
import type { Latencies } from "./latencies";
import {
  createDumpFrames,
  createLoginReply,
  encodeAscii,
} from "./report-frames";
import type { SimulatedDiffuser } from "./simulated-diffuser";

const KEEP_ALIVE_TIMEOUT_MS = 15_000;
const STATUS_INTERVAL_MS = 1_000;

const PAIR_CODES: Record<Behavior, string> = {
  reconnect: "",
  "login-once": "AA01",
  "short-reply": "OK01",
  acknowledging: "OK01",
};

type Peer = {
  notify: (bytes: number[]) => void;
  drop: () => void;
  onMemoryChange: () => void;
};

export type SimulatedConnection = ReturnType<typeof createSimulatedConnection>;

/** A diffuser's side of one connection. */
export function createSimulatedConnection(
  diffuser: SimulatedDiffuser,
  latencies: Latencies,
  peer: Peer
) {
  const { config, memory } = diffuser;
  const usesAcknowledgements =
    config.behavior === "short-reply" || config.behavior === "acknowledging";
  const timers = new Map<string | symbol, ReturnType<typeof setTimeout>>();
  let isLoggedIn = false;
  let hasDumped = false;
  let deferredCommands: number[][] = [];
  let awaitedAcknowledgement: { bytes: string; resumeDump: () => void } | null =
    null;

  /** A timer replaces the earlier one with the same `key`. */
  function startTimer(
    key: string | symbol,
    delayMs: number,
    callback: () => void
  ): void {
    clearTimeout(timers.get(key));
    timers.set(key, setTimeout(callback, delayMs));
  }

  function sendReply(bytes: number[]): void {
    startTimer(Symbol("reply"), latencies.replyMs, () => peer.notify(bytes));
  }

  function startDump(): void {
    hasDumped = true;
    const completeFrames = createDumpFrames(config, memory);
    const frames = diffuser.transformDump?.(completeFrames) ?? completeFrames;
    const getOffsetMs = (index: number) =>
      Math.round((latencies.dumpMs * index) / Math.max(1, frames.length - 1));

    function sendFrame(index: number): void {
      const frame = frames[index];
      if (!frame) return;
      const [opcode = 0, tank, , , , slotIndex] = frame;
      const resumeDump = () =>
        startTimer("dump", getOffsetMs(index + 1) - getOffsetMs(index), () =>
          sendFrame(index + 1)
        );
      if (
        usesAcknowledgements &&
        opcode >= 0x40 &&
        opcode <= 0x7f &&
        opcode !== 0x52 &&
        opcode !== 0x59
      ) {
        awaitedAcknowledgement = {
          bytes: (opcode === 0x4a ?
            [0xca, tank ?? 0, slotIndex ?? 0]
          : [opcode | 0x80]
          ).join(),
          resumeDump,
        };
      } else {
        resumeDump();
      }
      peer.notify(frame);
    }
    startTimer("dump", latencies.replyMs, () => sendFrame(0));
  }

  function sendStatusRepeatedly(): void {
    startTimer("status", STATUS_INTERVAL_MS, () => {
      sendStatusRepeatedly();
      peer.notify([0x59, 0x01, 0x00]);
    });
  }

  function restartKeepAliveTimeout(): void {
    if (config.behavior === "acknowledging")
      startTimer("keepAlive", KEEP_ALIVE_TIMEOUT_MS, peer.drop);
  }

  function handleLogin(bytes: number[]): void {
    const text = String.fromCharCode(...bytes.slice(1));
    const pairCode = text.slice(4);
    const isFinalForm = pairCode === PAIR_CODES[config.behavior];
    const isFirstShortForm =
      config.behavior === "short-reply" && pairCode === "";
    if (
      !(isFinalForm || isFirstShortForm) ||
      (isLoggedIn && config.behavior === "login-once")
    )
      return;
    if (text.slice(0, 4) !== config.loginCode)
      return sendReply([0x8f, ...encodeAscii("ERROR")]);

    sendReply(createLoginReply(config));
    if (!isFinalForm) return;
    isLoggedIn = true;
    if (config.behavior === "login-once") startDump();
    if (config.behavior === "acknowledging") sendStatusRepeatedly();
  }

  function handleKeepAlive(): void {
    restartKeepAliveTimeout();
    if (deferredCommands.length === 0) return;
    for (const command of deferredCommands)
      applyCommand(config, memory, command);
    deferredCommands = [];
    peer.onMemoryChange();
  }

  function handleCommand(opcode: number, bytes: number[]): void {
    const isClock = opcode === 0x21;
    if (!isClock && diffuser.fault === "refuse") return;
    if (!isClock && config.behavior === "short-reply")
      deferredCommands.push(bytes);
    else applyCommand(config, memory, bytes);

    if (!isClock && diffuser.fault === "dropMidWrite") return peer.drop();
    if (usesAcknowledgements) sendReply([opcode | 0x80, 0x01]);
    if (isClock && (usesAcknowledgements || !hasDumped)) startDump();
  }

  restartKeepAliveTimeout();

  return {
    receiveWrite: (bytes: number[]): void => {
      const [opcode = 0] = bytes;
      if (opcode === 0x8f || opcode < 0x80) {
        appendToLog(memory, bytes);
        if (opcode === 0x8f) handleLogin(bytes);
        else if (isLoggedIn) handleCommand(opcode, bytes);
        peer.onMemoryChange();
      } else if (bytes.join() === [0xe0, 0xaa, 0x55].join()) {
        handleKeepAlive();
      } else if (bytes.join() === awaitedAcknowledgement?.bytes) {
        awaitedAcknowledgement.resumeDump();
        awaitedAcknowledgement = null;
      }
    },
    close: (): void => timers.forEach(clearTimeout),
  };
}
