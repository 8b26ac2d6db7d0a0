import type { DiffuserConfig } from "./diffuser-config";

// The simulation parses bytes by itself and imports nothing from the codec,
// so that a defect in an encoder cannot cancel out against its decoder.

const MINUTE_MS = 60_000;
const MAX_LOG_LENGTH = 200;

/** What a diffuser keeps between connections. Plain data, so that it can be stored as JSON. */
export type DiffuserMemory = {
  powerFlags: number;
  /** `slotFrames[tank - 1][index - 1]` holds the bytes of a 4A frame. */
  slotFrames: number[][][];
  remainingMl: number[];
  oilUpdatedAt: number;
  /** The diffuser's wall clock, read as UTC, minus the real time. */
  clockOffsetMs: number;
  /** Commands in hexadecimal, oldest first; acknowledgements and keep-alives are left out. */
  log: string[];
};

/** A slot in plain terms. `weekdays` has Sunday at bit 0, as on the wire. */
type StoredSlot = {
  tank: number;
  index: number;
  start: string;
  end: string;
  weekdays: number;
  level: number;
};

export function encodeUint16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

function readUint16(bytes: number[], offset: number): number {
  return (bytes[offset] ?? 0) * 256 + (bytes[offset + 1] ?? 0);
}

export function createDiffuserMemory(config: DiffuserConfig): DiffuserMemory {
  const createEmptySlot = (tank: number, index: number) =>
    [0x4a, tank, 2, 1, 0, index, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0].slice(
      0,
      config.slotFrameLength
    );
  return {
    powerFlags: 0x01,
    slotFrames: Array.from({ length: config.tankCount }, (_, tankIndex) =>
      [1, 2, 3, 4, 5].map((index) => createEmptySlot(tankIndex + 1, index))
    ),
    remainingMl: Array.from({ length: config.tankCount }, () =>
      Math.round(config.capacityMl * 0.8)
    ),
    oilUpdatedAt: Date.now(),
    clockOffsetMs: 0,
    log: [],
  };
}

export function appendToLog(memory: DiffuserMemory, bytes: number[]): void {
  const hex = bytes.map((byte) => byte.toString(16).padStart(2, "0")).join("");
  memory.log = [...memory.log, hex].slice(-MAX_LOG_LENGTH);
}

function listActiveFrames(memory: DiffuserMemory): number[][] {
  return memory.slotFrames
    .flat()
    .filter(
      ([, , , tankFlags = 0, , , slotFlags = 0, , , , , weekdays]) =>
        tankFlags & 1 && slotFlags & 2 && weekdays
    );
}

export function listStoredSlots(memory: DiffuserMemory): StoredSlot[] {
  const formatTime = (bytes: number[]) =>
    bytes.map((byte) => String(byte).padStart(2, "0")).join(":");
  return listActiveFrames(memory).map((frame) => ({
    tank: frame[1] ?? 0,
    index: frame[5] ?? 0,
    start: formatTime(frame.slice(7, 9)),
    end: formatTime(frame.slice(9, 11)),
    weekdays: frame[11] ?? 0,
    level: frame[13] ?? 0,
  }));
}

/** Replaces the whole schedule, as the diffuser's panel or another phone would. */
export function replaceStoredSlots(
  config: DiffuserConfig,
  memory: DiffuserMemory,
  slots: StoredSlot[]
): void {
  countOilDown(config, memory);
  memory.slotFrames = createDiffuserMemory(config).slotFrames;
  const parseTime = (time: string) => time.split(":").map(Number);
  for (const { tank, index, start, end, weekdays, level } of slots) {
    const timing = (config.levels[level - 1] ?? [0, 0]).flatMap(encodeUint16);
    const frame = [
      0x4a,
      tank,
      2,
      1,
      0,
      index,
      3,
      ...parseTime(start),
      ...parseTime(end),
      weekdays,
      config.isAirversa ? 1 : 0,
      level,
      ...timing,
    ];
    memory.slotFrames[tank - 1]?.splice(
      index - 1,
      1,
      frame.slice(0, config.slotFrameLength)
    );
  }
}

function isRunningAt(frame: number[], clock: Date): boolean {
  const [
    startHour = 0,
    startMinute = 0,
    endHour = 0,
    endMinute = 0,
    weekdays = 0,
  ] = frame.slice(7, 12);
  const minute = clock.getUTCHours() * 60 + clock.getUTCMinutes();
  const end =
    endHour === 23 && endMinute === 59 ? 24 * 60 : endHour * 60 + endMinute;
  return (
    (weekdays & (1 << clock.getUTCDay())) !== 0 &&
    minute >= startHour * 60 + startMinute &&
    minute < end
  );
}

/** Steps through each whole minute since the last call, independently of the app's closed formula. */
export function countOilDown(
  config: DiffuserConfig,
  memory: DiffuserMemory
): void {
  const minuteCount = Math.floor(
    (Date.now() - memory.oilUpdatedAt) / MINUTE_MS
  );
  const isConsuming = config.tracksOil && (memory.powerFlags & 1) !== 0;

  for (const frame of isConsuming ? listActiveFrames(memory) : []) {
    const tankIndex = (frame[1] ?? 1) - 1;
    const [workSec, pauseSec] =
      frame[12] === 1 ?
        [readUint16(frame, 14), readUint16(frame, 16)]
      : (config.levels[(frame[13] ?? 1) - 1] ?? [0, 1]);
    let activeMinutes = 0;
    for (let minute = 0; minute < minuteCount; minute += 1) {
      if (
        isRunningAt(
          frame,
          new Date(
            memory.oilUpdatedAt + memory.clockOffsetMs + minute * MINUTE_MS
          )
        )
      )
        activeMinutes += 1;
    }
    const consumedMl =
      (config.mlPerWorkHour * workSec * activeMinutes) /
      ((workSec + pauseSec || 1) * 60);
    memory.remainingMl[tankIndex] = Math.max(
      0,
      (memory.remainingMl[tankIndex] ?? 0) - consumedMl
    );
  }
  memory.oilUpdatedAt += minuteCount * MINUTE_MS;
}

/** Applies a clock, slot, oil or power command without checking its values, as real diffusers do. */
export function applyCommand(
  config: DiffuserConfig,
  memory: DiffuserMemory,
  bytes: number[]
): void {
  countOilDown(config, memory);
  const [opcode, firstByte = 0] = bytes;

  if (opcode === 0x21) {
    const [year = 0, month = 1, day = 1, hour, minute, second] = bytes.slice(2);
    memory.clockOffsetMs =
      Date.UTC(2000 + year, month - 1, day, hour, minute, second) - Date.now();
  } else if (opcode === 0x2a && bytes.length === config.slotFrameLength) {
    const tankFrames = memory.slotFrames[firstByte - 1] ?? [];
    tankFrames.splice((bytes[5] ?? 1) - 1, 1, [0x4a, ...bytes.slice(1)]);
    // Offset 3 belongs to the whole tank.
    for (const frame of tankFrames) frame[3] = bytes[3] ?? 0;
  } else if (opcode === 0x2b) {
    memory.remainingMl = memory.remainingMl.map((_, tankIndex) =>
      readUint16(bytes, 4 + tankIndex * 4)
    );
  } else if (opcode === 0x2d) {
    memory.powerFlags = firstByte;
  }
}
