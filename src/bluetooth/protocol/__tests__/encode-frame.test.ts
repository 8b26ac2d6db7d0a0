import { decodeFrame } from "../decode-frame";
import {
  encodeAcknowledgement,
  encodeClock,
  encodeLogin,
  encodeOil,
  encodePower,
} from "../encode-frame";
import { formatHex, parseHex } from "./hex";

test.each([
  ["", "8f38383838"],
  ["OK01", "8f383838384f4b3031"],
])("login with pair code %j is %s", (pairCode, expected) => {
  expect(formatHex(encodeLogin("8888", pairCode))).toBe(expected);
});

test.each([
  [17, "21001a05110f351c"],
  [18, "21011a05120f351c"],
  [19, "21021a05130f351c"],
  [20, "21031a05140f351c"],
  [21, "21041a05150f351c"],
  [22, "21051a05160f351c"],
  [23, "21061a05170f351c"],
])("the clock on %i May 2026 at 15:53:28 is %s", (day, expected) => {
  expect(formatHex(encodeClock(new Date(2026, 4, day, 15, 53, 28)))).toBe(
    expected
  );
});

test("the clock is local time when the UTC date is still the day before", () => {
  expect(formatHex(encodeClock(new Date("2026-05-19T22:30:00Z")))).toBe(
    "21031a0514001e00"
  );
});

test.each([
  ["standard", true, 0x00, "2d09"],
  ["standard", false, 0x01, "2d08"],
  ["standard", false, 0xff, "2d1e"],
  ["airversa", true, 0x00, "2d13"],
  ["airversa", false, 0x01, "2d12"],
  ["airversa", false, 0xff, "2d52"],
])(
  "%s power %s over flags %i is %s",
  (variant, isOn, reportedFlags, expected) => {
    expect(formatHex(encodePower(isOn, reportedFlags, variant))).toBe(expected);
  }
);

test.each([
  ["4b0003520258", 1, "2b00035201f4"],
  ["4b0701f4001001f4002001f40030", 2, "2b0701f4001001f401f401f40030"],
])("500 ml over %s in tank %i is %s", (reported, tank, expected) => {
  expect(
    formatHex(encodeOil(parseHex(reported), [{ tank, remainingMl: 500 }]))
  ).toBe(expected);
});

test.each([
  ["4d0100", "cd"],
  ["7f00", "ff"],
  ["4a020201040403060017007f0003000f012c", "ca0204"],
  ["5900", null],
  ["5200", null],
  ["ad01", null],
])("frame %s is acknowledged with %p", (hex, expected) => {
  expect(formatHex(encodeAcknowledgement(decodeFrame(parseHex(hex))))).toBe(
    expected
  );
});
