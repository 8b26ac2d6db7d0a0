import type { PairCode } from "@/domain/diffuser";
import type { ModelProfile } from "@/domain/model-profiles";
import {
  MAX_WRITE_LENGTH,
  OIL_ENTRY_LENGTH,
  OIL_HEADER_LENGTH,
  OPCODE,
  POWER_ON_FLAG,
  SLOT_OFFSET,
} from "./constants";
import { isDumpFrame } from "./decode-frame";
import type { Frame } from "./frame";

const ACKNOWLEDGEMENT_FLAG = 0x80;

/** The power command writes every flag: some are kept from the report, some always set. */
const POWER_FLAGS = {
  standard: { keptMask: 0x16, fixedFlags: 0x08 },
  airversa: { keptMask: 0x40, fixedFlags: 0x12 },
};

export function encodeKeepAlive(): Uint8Array {
  return Uint8Array.of(0xe0, 0xaa, 0x55);
}

export function encodeLogin(loginCode: string, pairCode: PairCode): Uint8Array {
  return Uint8Array.of(
    OPCODE.login,
    ...new TextEncoder().encode(loginCode + pairCode)
  );
}

/** Encodes local time, with weekday 0 for Sunday as in `Date.getDay`. */
export function encodeClock(date: Date): Uint8Array {
  return Uint8Array.of(
    OPCODE.writeClock,
    date.getDay(),
    date.getFullYear() % 100,
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds()
  );
}

export function encodePower(
  isOn: boolean,
  reportedFlags: number,
  variant: ModelProfile["protocolVariant"]
): Uint8Array {
  const { keptMask, fixedFlags } = POWER_FLAGS[variant];
  return Uint8Array.of(
    OPCODE.writePower,
    (reportedFlags & keptMask) | fixedFlags | (isOn ? POWER_ON_FLAG : 0)
  );
}

/** Keeps the status byte and the other tanks of `reportedBytes`, a 4B frame. */
export function encodeOil(
  reportedBytes: Uint8Array,
  levels: { tank: number; remainingMl: number }[]
): Uint8Array {
  const bytes = reportedBytes.slice(0, MAX_WRITE_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, OPCODE.writeOil);
  for (const { tank, remainingMl } of levels) {
    view.setUint16(
      OIL_HEADER_LENGTH + (tank - 1) * OIL_ENTRY_LENGTH + 2,
      remainingMl
    );
  }
  return bytes;
}

/** Returns null for a frame that must not be acknowledged. */
export function encodeAcknowledgement(frame: Frame): Uint8Array | null {
  const [opcode = 0] = frame.bytes;
  if (!isDumpFrame(frame) || opcode === OPCODE.unacknowledgedDump) return null;
  const slotAddress =
    opcode === OPCODE.slot ?
      [frame.bytes[SLOT_OFFSET.tank] ?? 0, frame.bytes[SLOT_OFFSET.index] ?? 0]
    : [];
  return Uint8Array.of(opcode | ACKNOWLEDGEMENT_FLAG, ...slotAddress);
}
