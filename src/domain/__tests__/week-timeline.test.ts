import {
  getDiffuserTime,
  getScheduleActivity,
  getWeekPosition,
} from "../week-timeline";
import { buildSlot } from "./builders";

const SUNDAY_23_00 = { weekday: 6, minuteOfDay: 23 * 60 };
const SUNDAY = { weekdays: 0b1000000 };

test("the position follows the diffuser's UTC offset", () => {
  expect(
    getWeekPosition(getDiffuserTime(Date.parse("2026-05-24T22:30:00Z"), 120))
  ).toEqual({ weekday: 0, minuteOfDay: 30 });
});

test.each([
  ["an end at midnight", [buildSlot("22:00-24:00")], "diffusing", 6, "24:00"],
  [
    "touching slots",
    [buildSlot("22:00-23:30"), buildSlot("23:30-23:45")],
    "diffusing",
    6,
    "23:45",
  ],
  [
    "a slot past midnight",
    [buildSlot("22:00-03:00", SUNDAY)],
    "diffusing",
    0,
    "03:00",
  ],
  [
    "a slot that has just ended",
    [buildSlot("22:00-23:00")],
    "resting",
    0,
    "22:00",
  ],
  [
    "a slot that starts now",
    [buildSlot("23:00-23:30")],
    "diffusing",
    6,
    "23:30",
  ],
])("on Sunday at 23:00 with %s", (_, slots, type, weekday, time) => {
  expect(getScheduleActivity(slots, SUNDAY_23_00)).toMatchObject({
    type,
    until: { weekday, time },
  });
});

test("a start on the same weekday of next week is not today", () => {
  expect(
    getScheduleActivity([buildSlot("08:00-09:00", SUNDAY)], SUNDAY_23_00).until
      .isToday
  ).toBe(false);
});
