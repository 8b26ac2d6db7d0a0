import { calculateDailyConsumptionMl, calculateRemainingDays } from "../oil";
import { buildSlot, MONDAY_TO_FRIDAY } from "./builders";

const STEPS = [
  { level: 1, workSec: 15, pauseSec: 45 },
  { level: 2, workSec: 30, pauseSec: 30 },
];

test.each([
  [50, 8, 6],
  [48, 8, 6],
  [7, 8, 0],
  [0, 8, 0],
  [50, 0, null],
])(
  "%d ml at %d ml a day lasts %p days",
  (remainingMl, dailyConsumptionMl, expected) => {
    expect(calculateRemainingDays(remainingMl, dailyConsumptionMl)).toBe(
      expected
    );
  }
);

test("an exact quotient loses no day to floating point", () => {
  const input = {
    slots: [buildSlot("08:00-12:00")],
    intensitySteps: [{ level: 1, workSec: 5, pauseSec: 60 }],
    mlPerWorkHour: 1,
  };

  expect(calculateRemainingDays(20, calculateDailyConsumptionMl(input))).toBe(
    65
  );
});

test.each([
  ["8 hours on every day", [buildSlot("08:00-16:00")], 8],
  [
    "7 hours on five days",
    [buildSlot("08:00-15:00", { weekdays: MONDAY_TO_FRIDAY })],
    5,
  ],
  [
    "two slots of different intensity",
    [buildSlot("08:00-10:00"), buildSlot("10:00-11:00", { intensityLevel: 2 })],
    4,
  ],
  ["a slot past midnight", [buildSlot("22:00-03:00")], 5],
  [
    "a custom timing",
    [buildSlot("08:00-09:00", { customTiming: { workSec: 30, pauseSec: 10 } })],
    3,
  ],
  [
    "a custom timing of zero seconds",
    [buildSlot("08:00-09:00", { customTiming: { workSec: 0, pauseSec: 0 } })],
    0,
  ],
])("daily consumption with %s", (_, slots, expectedMl) => {
  expect(
    calculateDailyConsumptionMl({
      slots,
      intensitySteps: STEPS,
      mlPerWorkHour: 4,
    })
  ).toBeCloseTo(expectedMl, 9);
});
