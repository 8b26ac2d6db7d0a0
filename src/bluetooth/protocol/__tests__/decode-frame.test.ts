import {
  array,
  assert,
  constantFrom,
  integer,
  property,
  uint8Array,
} from "fast-check";
import { OPCODE } from "../constants";
import { decodeFrame } from "../decode-frame";
import { encodeText, parseHex } from "./hex";

const decodeHex = (hex) => decodeFrame(parseHex(hex));

test.each([
  [
    "8f43595f56332e30484c3031014542",
    { tracksOil: true, usesAcknowledgements: false },
  ],
  [
    "8f43595f56332e304141303101544004",
    { tracksOil: false, usesAcknowledgements: false },
  ],
  [
    "8f43595f56332e304f4b30310145c210",
    { tracksOil: true, usesAcknowledgements: true },
  ],
  [`8f${encodeText("OK_V3.0")}`, null],
])("login reply %s has features %j", (hex, features) => {
  expect(decodeHex(hex).reply).toMatchObject({ result: "accepted", features });
});

test.each([
  ["OK_V2.0", "legacyProtocol"],
  ["OK", "legacyProtocol"],
  ["ERROR", "wrongCode"],
])("login reply %j is %s", (text, result) => {
  expect(decodeHex(`8f${encodeText(text)}`).reply).toEqual({ result });
});

test.each([
  ["45414633303020536d617274", { modelText: "AF300 Smart" }],
  [
    `44${encodeText("V1.00".padEnd(16, "\0") + "V1.1".padEnd(16, "\0"))}`,
    { versions: ["V1.00", "V1.1"] },
  ],
  [`44${encodeText("V1.00".padEnd(16, "\0"))}`, { versions: ["V1.00"] }],
  [
    "46040003000f002d03840100",
    {
      levelCount: 4,
      minimum: { workSec: 3, pauseSec: 45 },
      maximum: { workSec: 15, pauseSec: 900 },
    },
  ],
  [
    "4700190050001e003200320028005a001e",
    {
      timings: [
        [25, 80],
        [30, 50],
        [50, 40],
        [90, 30],
      ].map(([workSec, pauseSec]) => ({ workSec, pauseSec })),
    },
  ],
  ["4b0003520258", { tanks: [{ capacityMl: 850, remainingMl: 600 }] }],
  ["5001005203830258", { mlPerWorkHourByTank: [0.82] }],
  ["4d0100", { isOn: true }],
  ["4d00ff", { isOn: false }],
])("%s decodes", (hex, expected) => {
  expect(decodeHex(hex)).toMatchObject(expected);
});

test.each([
  [
    "4a010201040403060017007f0003000f012c",
    {
      index: 4,
      tank: 1,
      start: "06:00",
      end: "23:00",
      weekdays: 127,
      intensityLevel: 3,
      customTiming: null,
    },
  ],
  [
    "4a010201000107150017007f01010014012c",
    {
      start: "21:00",
      end: "23:00",
      customTiming: { workSec: 20, pauseSec: 300 },
    },
  ],
  ["4a0102010001030000173b7f0003000f012c", { start: "00:00", end: "24:00" }],
  ["4a010201000103090009007f0003000f012c", { start: "00:00", end: "24:00" }],
  [
    "4a010201000103160703007f0003",
    { start: "22:07", end: "03:00", intensityLevel: 3 },
  ],
])("slot %s is active", (hex, expected) => {
  expect(decodeHex(hex).activeSlot).toMatchObject(expected);
});

test.each([
  ["its enabled bit is clear", "4a010201000401060017007f0003000f012c"],
  ["its tank is stopped", "4a010200000403060017007f0003000f012c"],
  ["it has no weekday", "4a01020100040306001700000003000f012c"],
  [
    "it is disabled and holds no valid time",
    "4a010201000400ffffffff7f0003000f012c",
  ],
])("a slot is inactive when %s", (_, hex) => {
  expect(decodeHex(hex)).toMatchObject({ type: "slot", activeSlot: null });
});

test.each([
  "",
  "45",
  "4d",
  "4b0003",
  "470019",
  "4a010201040403060017007f0003000f",
  "4a010201000603060017007f0003000f012c",
  "4a010201000103630017007f0003000f012c",
])("%j is malformed", (hex) => {
  expect(decodeHex(hex).type).toBe("malformed");
});

test("a view into a larger buffer is decoded from its own offset", () => {
  expect(decodeFrame(parseHex("ffff45414e57ff").subarray(2, 6)).modelText).toBe(
    "ANW"
  );
});

test("no bytes make decodeFrame throw", () => {
  const opcodes = constantFrom(...Object.values(OPCODE));
  const bodies = array(integer({ min: 0, max: 255 }), {
    maxLength: 90,
    size: "max",
  });

  assert(
    property(opcodes, bodies, uint8Array(), (opcode, body, randomBytes) => {
      expect(decodeFrame(Uint8Array.of(opcode, ...body))).toHaveProperty(
        "type"
      );
      expect(decodeFrame(randomBytes)).toHaveProperty("type");
    }),
    { seed: 1, numRuns: 5_000 }
  );
});
