import type { Timing } from "@/domain/intensity";
import { MAX_SLOT_COUNT } from "@/domain/schedule";
import { formatTimeOfDay, MINUTES_PER_DAY } from "@/domain/time-of-day";
import { ALL_WEEKDAYS, rotateWeekdaysBackward } from "@/domain/weekdays";
import {
  LAST_MINUTE_OF_DAY,
  MAX_WRITE_LENGTH,
  MIST_ENABLED_FLAG,
  OIL_ENTRY_LENGTH,
  OIL_HEADER_LENGTH,
  OPCODE,
  POWER_ON_FLAG,
  SHORT_SLOT_FRAME_LENGTH,
  SLOT_ENABLED_FLAG,
  SLOT_OFFSET,
} from "./constants";
import type { Frame, FramePayload } from "./frame";

const MALFORMED: FramePayload = { type: "malformed" };
const FIRMWARE_FIELD_LENGTH = 16;
const TIMING_LENGTH = 4;
const RATE_ENTRY_LENGTH = 7;

function readText(
  view: DataView,
  offset: number,
  length = view.byteLength - offset
): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset + offset, length);
  return new TextDecoder().decode(bytes);
}

function readPaddedText(
  view: DataView,
  offset: number,
  length?: number
): string {
  return readText(view, offset, length).replace(/\0.*$/s, "");
}

function readTiming(view: DataView, offset: number): Timing {
  return {
    workSec: view.getUint16(offset),
    pauseSec: view.getUint16(offset + 2),
  };
}

/** Lists the offsets of the whole entries that follow a header. */
function listEntryOffsets(
  view: DataView,
  headerLength: number,
  entryLength: number
): number[] {
  const entryCount = Math.max(
    0,
    Math.floor((view.byteLength - headerLength) / entryLength)
  );
  return Array.from(
    { length: entryCount },
    (_, index) => headerLength + index * entryLength
  );
}

/** Returns null for a value that is not a time from 00:00 to 24:00. */
function readMinuteOfDay(view: DataView, offset: number): number | null {
  const minute = view.getUint8(offset + 1);
  const minuteOfDay = view.getUint8(offset) * 60 + minute;
  return minute < 60 && minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay : null;
}

function decodeLogin(view: DataView): FramePayload {
  const text = readText(view, 1);
  if (text.startsWith("CY_V3.0") || text.startsWith("OK_V3.0")) {
    const features =
      view.byteLength < 15 ?
        null
      : {
          tracksOil: (view.getUint8(13) & 0x01) !== 0,
          usesAcknowledgements: (view.getUint8(14) & 0x80) !== 0,
        };
    return {
      type: "login",
      reply: {
        result: "accepted",
        needsPairCode: text.startsWith("OK"),
        features,
      },
    };
  }
  if (text.startsWith("ERROR"))
    return { type: "login", reply: { result: "wrongCode" } };
  if (text.startsWith("OK_V2.0") || view.byteLength === 3)
    return { type: "login", reply: { result: "legacyProtocol" } };
  return MALFORMED;
}

function decodeModel(view: DataView): FramePayload {
  const modelText = readPaddedText(view, 1);
  return modelText ? { type: "model", modelText } : MALFORMED;
}

function decodeFirmware(view: DataView): FramePayload {
  const versions = listEntryOffsets(view, 1, FIRMWARE_FIELD_LENGTH)
    .map((offset) => readPaddedText(view, offset, FIRMWARE_FIELD_LENGTH))
    .filter(Boolean);
  return versions.length > 0 ? { type: "firmware", versions } : MALFORMED;
}

function decodeLimits(view: DataView): FramePayload {
  if (view.byteLength < 10) return MALFORMED;
  return {
    type: "limits",
    levelCount: view.getUint8(1),
    minimum: { workSec: view.getUint16(2), pauseSec: view.getUint16(6) },
    maximum: { workSec: view.getUint16(4), pauseSec: view.getUint16(8) },
  };
}

function decodeLevelTable(view: DataView): FramePayload {
  if (view.byteLength === 1 || (view.byteLength - 1) % TIMING_LENGTH !== 0)
    return MALFORMED;
  return {
    type: "levelTable",
    timings: listEntryOffsets(view, 1, TIMING_LENGTH).map((offset) =>
      readTiming(view, offset)
    ),
  };
}

function decodeSlot(view: DataView): FramePayload {
  const hasTiming = view.byteLength >= MAX_WRITE_LENGTH;
  if (!hasTiming && view.byteLength !== SHORT_SLOT_FRAME_LENGTH)
    return MALFORMED;

  const tank = view.getUint8(SLOT_OFFSET.tank);
  const index = view.getUint8(SLOT_OFFSET.index);
  if (tank < 1 || index < 1 || index > MAX_SLOT_COUNT) return MALFORMED;

  // The diffuser's mask has Sunday at bit 0.
  const weekdays = rotateWeekdaysBackward(
    view.getUint8(SLOT_OFFSET.weekdays) & ALL_WEEKDAYS
  );
  const isActive =
    (view.getUint8(SLOT_OFFSET.slotFlags) & SLOT_ENABLED_FLAG) !== 0 &&
    (view.getUint8(SLOT_OFFSET.tankFlags) & MIST_ENABLED_FLAG) !== 0 &&
    weekdays !== 0;
  if (!isActive) return { type: "slot", tank, index, activeSlot: null };

  const start = readMinuteOfDay(view, SLOT_OFFSET.start);
  const end = readMinuteOfDay(view, SLOT_OFFSET.end);
  if (start === null || end === null) return MALFORMED;

  const isWholeDay = start === end;
  return {
    type: "slot",
    tank,
    index,
    activeSlot: {
      index,
      tank,
      weekdays,
      start: formatTimeOfDay(isWholeDay ? 0 : start),
      end: formatTimeOfDay(
        isWholeDay || end === LAST_MINUTE_OF_DAY ? MINUTES_PER_DAY : end
      ),
      intensityLevel: view.getUint8(SLOT_OFFSET.level),
      customTiming:
        hasTiming && view.getUint8(SLOT_OFFSET.timingMode) === 1 ?
          readTiming(view, SLOT_OFFSET.work)
        : null,
    },
  };
}

function decodeOil(view: DataView): FramePayload {
  const tanks = listEntryOffsets(view, OIL_HEADER_LENGTH, OIL_ENTRY_LENGTH).map(
    (offset) => ({
      capacityMl: view.getUint16(offset),
      remainingMl: view.getUint16(offset + 2),
    })
  );
  return tanks.length > 0 ? { type: "oil", tanks } : MALFORMED;
}

function decodeRate(view: DataView): FramePayload {
  const mlPerWorkHourByTank = listEntryOffsets(view, 1, RATE_ENTRY_LENGTH).map(
    (offset) => view.getUint16(offset + 1) / 100
  );
  return mlPerWorkHourByTank.length > 0 ?
      { type: "rate", mlPerWorkHourByTank }
    : MALFORMED;
}

function decodePower(view: DataView): FramePayload {
  if (view.byteLength < 2) return MALFORMED;
  const flags = view.getUint8(1);
  return { type: "power", isOn: (flags & POWER_ON_FLAG) !== 0, flags };
}

const DECODERS: Partial<Record<number, (view: DataView) => FramePayload>> = {
  [OPCODE.login]: decodeLogin,
  [OPCODE.model]: decodeModel,
  [OPCODE.firmware]: decodeFirmware,
  [OPCODE.limits]: decodeLimits,
  [OPCODE.levelTable]: decodeLevelTable,
  [OPCODE.slot]: decodeSlot,
  [OPCODE.oil]: decodeOil,
  [OPCODE.rate]: decodeRate,
  [OPCODE.power]: decodePower,
  [OPCODE.powerAcknowledgement]: () => ({ type: "powerAcknowledgement" }),
};

/** Decodes one notification. Never throws: bad input gives "malformed" or "unknown". */
export function decodeFrame(bytes: Uint8Array): Frame {
  const [opcode] = bytes;
  if (opcode === undefined) return { ...MALFORMED, bytes };
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return { ...(DECODERS[opcode]?.(view) ?? { type: "unknown" }), bytes };
}

export function isDumpFrame({ bytes: [opcode = 0] }: Frame): boolean {
  return opcode >= 0x40 && opcode <= 0x7f && opcode !== OPCODE.status;
}
