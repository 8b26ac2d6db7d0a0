import {
  applyDiffuserState,
  applyPowerState,
  applyRefills,
} from "../record-updates";
import { listTankStatuses, roundOilPercent } from "../tank-status";
import { buildRecord, buildSlot, buildState } from "./builders";

const HOUR_MS = 3_600_000;
const ALL_DAY = { slots: [buildSlot("00:00-24:00")] };

const getPercent = (record, now) => listTankStatuses(record, now)[0].oilPercent;

test.each([
  ["spring", "2026-03-28T12:00:00+01:00", 60, "2026-03-29T12:00:00+02:00", 77],
  ["autumn", "2026-10-24T12:00:00+02:00", 120, "2026-10-25T12:00:00+01:00", 75],
])(
  "across the %s clock change the real elapsed hours count",
  (_, from, utcOffsetMinutes, to, expectedPercent) => {
    const record = buildRecord({
      ...ALL_DAY,
      readAt: Date.parse(from),
      utcOffsetMinutes,
    });

    expect(getPercent(record, Date.parse(to))).toBeCloseTo(expectedPercent, 9);
  }
);

test("after a clock change the slots run on the diffuser's old time", () => {
  const record = buildRecord({
    slots: [buildSlot("08:00-09:00")],
    readAt: Date.parse("2026-03-28T12:00:00+01:00"),
    utcOffsetMinutes: 60,
  });

  expect(getPercent(record, Date.parse("2026-03-29T09:00:00+02:00"))).toBe(100);
  expect(getPercent(record, Date.parse("2026-03-29T10:00:00+02:00"))).toBe(99);
});

test.each([
  ["on", 90],
  ["unknown", 90],
  ["off", 100],
])("ten hours with power %s leave %d %%", (power, expectedPercent) => {
  const record = applyPowerState(buildRecord(ALL_DAY), power, Date.now());

  expect(getPercent(record, Date.now() + 10 * HOUR_MS)).toBeCloseTo(
    expectedPercent,
    9
  );
});

test.each([
  [-10, 100],
  [1_000, 0],
])("after %d hours the level is %d %%", (hourCount, expectedPercent) => {
  expect(
    getPercent(buildRecord(ALL_DAY), Date.now() + hourCount * HOUR_MS)
  ).toBe(expectedPercent);
});

test("a checkpoint under a clock moved back counts no interval twice", () => {
  const record = applyPowerState(
    buildRecord(ALL_DAY),
    "on",
    Date.now() - 10 * HOUR_MS
  );

  expect(getPercent(record, Date.now())).toBe(100);
});

test("a reading above the capacity is 100 %", () => {
  const record = buildRecord({
    tanks: [
      { tank: 1, oil: { capacityMl: 100, remainingMl: 850 }, mlPerWorkHour: 4 },
    ],
  });

  expect(getPercent(record, Date.now())).toBe(100);
});

test("a new rate does not rewrite past use", () => {
  const changedAt = Date.now() + 10 * HOUR_MS;

  const record = applyRefills(
    buildRecord(ALL_DAY),
    [{ tank: 1, mlPerWorkHour: 8 }],
    changedAt
  );

  expect(getPercent(record, changedAt + 5 * HOUR_MS)).toBeCloseTo(80, 9);
});

test("an acknowledged switch does not restore the oil level of the earlier read", () => {
  const switchedAt = Date.now() + 10 * HOUR_MS;

  const record = applyDiffuserState(
    buildRecord(ALL_DAY),
    buildState({ ...ALL_DAY, isOn: false }),
    switchedAt
  );

  expect(getPercent(record, switchedAt)).toBeCloseTo(90, 9);
});

test.each([
  [0, 0],
  [0.2, 1],
  [71.5, 72],
])("%d %% is displayed as %d", (oilPercent, expected) => {
  expect(roundOilPercent(oilPercent)).toBe(expected);
});
