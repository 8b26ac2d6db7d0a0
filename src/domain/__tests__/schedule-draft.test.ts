import { getModelProfile } from "../model-profiles";
import { createSchedule } from "../schedule";
import { createDraftFromSchedule, resolveSlots } from "../schedule-draft";
import { buildSlot } from "./builders";

const STEPS = getModelProfile("HLS450+").intensitySteps;
const MIXED_SLOTS = [
  buildSlot("08:00-09:00", { weekdays: 32, intensityLevel: 3 }),
  buildSlot("10:00-11:00", { index: 2, weekdays: 31 }),
  buildSlot("12:00-13:00", { index: 3, weekdays: 31 }),
];

const createDraft = (slots) =>
  createDraftFromSchedule(createSchedule(slots, 0), STEPS);

test.each([
  [["08:00-20:00"], "daytime"],
  [["00:00-24:00"], "allday"],
  [["08:00-20:05"], "custom"],
  [["08:00-20:00", "21:00-22:00"], "custom"],
])("slots %j have mode %s", (ranges, expectedMode) => {
  expect(createDraft(ranges.map((range) => buildSlot(range))).mode).toBe(
    expectedMode
  );
});

test("the most common values become the schedule's and the rest overrides", () => {
  expect(createDraft(MIXED_SLOTS)).toMatchObject({
    weekdays: 31,
    intensityLevel: 1,
    slots: [
      { weekdays: 32, intensityLevel: 3 },
      { weekdays: null, intensityLevel: null },
      { weekdays: null, intensityLevel: null },
    ],
  });
});

test("resolveSlots inverts createDraftFromSchedule", () => {
  expect(resolveSlots(createDraft(MIXED_SLOTS))).toEqual(MIXED_SLOTS);
});

test("a custom timing becomes the nearest step", () => {
  expect(
    createDraft([
      buildSlot("08:00-09:00", {
        customTiming: { workSec: 30, pauseSec: 128 },
      }),
    ]).intensityLevel
  ).toBe(3);
});

test("a level outside the table becomes the last step", () => {
  expect(
    createDraft([buildSlot("08:00-09:00", { intensityLevel: 9 })])
      .intensityLevel
  ).toBe(4);
});
