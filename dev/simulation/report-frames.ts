import type { DiffuserConfig } from "./diffuser-config";
import {
  countOilDown,
  encodeUint16,
  type DiffuserMemory,
} from "./diffuser-memory";

export function encodeAscii(text: string, paddedLength = 0): number[] {
  return [...text.padEnd(paddedLength, "\0")].map((character) =>
    character.charCodeAt(0)
  );
}

export function createLoginReply({
  behavior,
  tracksOil,
}: DiffuserConfig): number[] {
  const oilFlag = tracksOil ? 0x01 : 0x00;
  switch (behavior) {
    case "reconnect":
      return [0x8f, ...encodeAscii("CY_V3.0HL01"), 0x01, 0x44 | oilFlag, 0x42];
    case "login-once":
      return [
        0x8f,
        ...encodeAscii("CY_V3.0AA01"),
        0x01,
        0x54 | oilFlag,
        0x40,
        0x04,
      ];
    case "short-reply":
      return [0x8f, ...encodeAscii("OK_V3.0")];
    case "acknowledging":
      return [
        0x8f,
        ...encodeAscii("CY_V3.0OK01"),
        0x01,
        0x44 | oilFlag,
        0xc2,
        0x10,
      ];
  }
}

/** The whole state, among frames whose content the app must discard. */
export function createDumpFrames(
  config: DiffuserConfig,
  memory: DiffuserMemory
): number[][] {
  countOilDown(config, memory);
  const remainders = memory.remainingMl.map((remainingMl) =>
    config.tracksOil ? Math.round(remainingMl) : config.capacityMl
  );
  const rate = encodeUint16(Math.round(config.mlPerWorkHour * 100));
  const createFillers = (opcodes: number[]) =>
    opcodes.map((opcode) => [opcode, 0x01, 0x00]);

  return [
    ...createFillers([0x40, 0x41, 0x42, 0x43]),
    [0x44, ...encodeAscii("V1.00", 16), ...encodeAscii("V1.1", 16)],
    [0x45, ...encodeAscii(config.modelText)],
    [
      0x46,
      config.levels.length,
      ...[3, 120, 30, 900].flatMap(encodeUint16),
      0x01,
      0x00,
    ],
    [0x47, ...config.levels.flat().flatMap(encodeUint16)],
    ...createFillers([0x48, 0x49]),
    ...memory.slotFrames.flat().map((frame) => [...frame]),
    // A unit that cannot track oil still sends a full tank, unless its login reply has no feature bytes.
    ...(config.tracksOil || config.behavior !== "short-reply" ?
      [
        [
          0x4b,
          0x00,
          ...remainders.flatMap((remainingMl) =>
            [config.capacityMl, remainingMl].flatMap(encodeUint16)
          ),
        ],
      ]
    : []),
    [0x4d, memory.powerFlags, 0x00],
    [
      0x50,
      ...remainders.flatMap(() => [0x01, ...rate, 0x03, 0x83, 0x02, 0x58]),
    ],
    ...createFillers([0x52, 0x4e]),
  ];
}
