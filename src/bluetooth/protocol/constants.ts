export const SERVICE_UUID = "0000fff0-0000-1000-8000-00805f9b34fb";
export const CHARACTERISTIC_UUID = "0000fff6-0000-1000-8000-00805f9b34fb";

export const OPCODE = {
  writeClock: 0x21,
  writeSlot: 0x2a,
  writeOil: 0x2b,
  writePower: 0x2d,
  firmware: 0x44,
  model: 0x45,
  limits: 0x46,
  levelTable: 0x47,
  slot: 0x4a,
  oil: 0x4b,
  power: 0x4d,
  rate: 0x50,
  unacknowledgedDump: 0x52,
  status: 0x59,
  login: 0x8f,
  powerAcknowledgement: 0xad,
} as const;

/** Byte offsets in the slot frames 2A and 4A. */
export const SLOT_OFFSET = {
  tank: 1,
  tankFlags: 3,
  runningSlot: 4,
  index: 5,
  slotFlags: 6,
  start: 7,
  end: 9,
  weekdays: 11,
  timingMode: 12,
  level: 13,
  work: 14,
  pause: 16,
} as const;

export const SHORT_SLOT_FRAME_LENGTH = 14;
export const MAX_WRITE_LENGTH = 18;

export const MIST_ENABLED_FLAG = 0x01;
export const SLOT_IN_USE_FLAG = 0x01;
export const SLOT_ENABLED_FLAG = 0x02;
export const POWER_ON_FLAG = 0x01;

/** The diffuser has no 24:00; its day ends at 23:59. */
export const LAST_MINUTE_OF_DAY = 23 * 60 + 59;

/** The oil frames 2B and 4B: an opcode, a status byte, then capacity and remainder per tank. */
export const OIL_HEADER_LENGTH = 2;
export const OIL_ENTRY_LENGTH = 4;
