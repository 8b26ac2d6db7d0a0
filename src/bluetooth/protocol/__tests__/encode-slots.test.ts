import { buildSlot } from "@/domain/__tests__/builders";
import { getModelProfile } from "@/domain/model-profiles";
import { decodeFrame } from "../decode-frame";
import { encodeSlotWrites } from "../encode-slots";
import { formatHex, parseHex } from "./hex";

const EMPTY_SLOT_1 = "4a0102010001000000000000000100000000";
const RUNNING_SLOT_4 = "4a010201040403060017007f0003000f012c";
const HLS450 = getModelProfile("HLS450+");
const STEPS_15_300 = {
  protocolVariant: "standard",
  intensitySteps: [1, 2, 3].map((level) => ({
    level,
    workSec: 15,
    pauseSec: 300,
  })),
};

function encodeWrites(reports, slots, profile = HLS450) {
  return encodeSlotWrites(
    reports.map((hex) => decodeFrame(parseHex(hex))),
    slots,
    profile
  ).map(formatHex);
}

test("09:00-14:00 on Mon-Fri at level 2", () => {
  expect(
    encodeWrites(
      [EMPTY_SLOT_1],
      [buildSlot("09:00-14:00", { weekdays: 31, intensityLevel: 2 })]
    )
  ).toEqual(["2a01020100010309000e003e0002000f0064"]);
});

test("a disabled slot is enabled", () => {
  const slot = buildSlot("06:00-23:00", { index: 4, intensityLevel: 3 });

  expect(
    encodeWrites(["4a010201000401060017007f0003000f012c"], [slot], STEPS_15_300)
  ).toEqual(["2a010201000403060017007f0003000f012c"]);
});

test("an unused slot is disabled with its other bytes kept", () => {
  expect(encodeWrites([RUNNING_SLOT_4], [])).toEqual([
    "2a010201000401060017007f0003000f012c",
  ]);
});

test("a slot that already matches is not written", () => {
  expect(
    encodeWrites(
      [RUNNING_SLOT_4, EMPTY_SLOT_1],
      [buildSlot("06:00-23:00", { index: 4, intensityLevel: 3 })],
      STEPS_15_300
    )
  ).toEqual([]);
});

test.each([
  ["Monday", 0b0000001, "02"],
  ["Tuesday", 0b0000010, "04"],
  ["Wednesday", 0b0000100, "08"],
  ["Thursday", 0b0001000, "10"],
  ["Friday", 0b0010000, "20"],
  ["Saturday", 0b0100000, "40"],
  ["Sunday", 0b1000000, "01"],
  ["the weekend", 0b1100000, "41"],
])("the weekday byte of %s", (_, weekdays, expected) => {
  expect(
    encodeWrites(
      [EMPTY_SLOT_1],
      [buildSlot("09:00-14:00", { weekdays })]
    )[0].slice(22, 24)
  ).toBe(expected);
});

test("24:00 is written as 23:59", () => {
  expect(
    encodeWrites([EMPTY_SLOT_1], [buildSlot("00:00-24:00")])[0].slice(14, 22)
  ).toBe("0000173b");
});

test("a write has the length of its report", () => {
  expect(
    encodeWrites([EMPTY_SLOT_1.slice(0, 28)], [buildSlot("09:00-14:00")])
  ).toEqual(["2a01020100010309000e007f0001"]);
});

test("the Airversa variant writes mode 1 with the level's timing", () => {
  expect(
    encodeWrites(
      [EMPTY_SLOT_1],
      [buildSlot("09:00-14:00")],
      getModelProfile("ANW")
    )[0].slice(24)
  ).toBe("0101000a00f0");
});

test.each([
  ["keeps the fan level of a running tank", "07", "07"],
  ["starts a stopped tank", "06", "01"],
])("every write %s", (_, reportedFlags, expectedFlags) => {
  const reports = [EMPTY_SLOT_1, RUNNING_SLOT_4].map(
    (hex) => hex.slice(0, 6) + reportedFlags + hex.slice(8)
  );

  expect(
    encodeWrites(reports, [buildSlot("09:00-14:00")]).map((hex) =>
      hex.slice(6, 8)
    )
  ).toEqual([expectedFlags, expectedFlags]);
});
