import { validateDraft } from "../schedule-validation";
import { buildDraft, buildDraftSlot } from "./builders";

test.each([
  ["touching slots", buildDraft(["09:00-14:00", "14:00-15:00"])],
  ["a slot that ends at 24:00", buildDraft(["23:55-24:00"])],
  [
    "equal times on different weekdays",
    buildDraft([
      buildDraftSlot("09:00-14:00", { weekdays: 1 }),
      buildDraftSlot("09:00-14:00", { weekdays: 2 }),
    ]),
  ],
  [
    "invalid custom slots behind a preset mode",
    buildDraft(["14:00-09:00"], { mode: "daytime" }),
  ],
])("%s are valid", (_, draft) => {
  expect(validateDraft(draft)).toEqual([]);
});

test.each([
  ["noWeekday", buildDraft(["09:00-14:00"], { mode: "allday", weekdays: 0 })],
  ["noSlots", buildDraft([])],
  [
    "tooManySlots",
    buildDraft([1, 2, 3, 4, 5, 6].map((hour) => `0${hour}:00-0${hour}:30`)),
  ],
  ["endBeforeStart", buildDraft(["20:00-03:00"])],
  ["zeroDuration", buildDraft(["09:00-09:00"])],
  ["offStep", buildDraft(["09:03-14:00"])],
  [
    "slotWithoutWeekday",
    buildDraft([buildDraftSlot("09:00-14:00", { weekdays: 0 })]),
  ],
  [
    "overlap",
    buildDraft(["09:00-14:00", buildDraftSlot("10:00-11:00", { tank: 2 })]),
  ],
])("%s is reported", (type, draft) => {
  expect(validateDraft(draft)).toMatchObject([{ type }]);
});

test("an overlap names the rows in editor order and the shared interval", () => {
  expect(
    validateDraft(buildDraft(["13:00-15:00", "20:00-21:00", "09:00-14:00"]))
  ).toEqual([
    {
      type: "overlap",
      rowIndex: 0,
      otherRowIndex: 2,
      start: "13:00",
      end: "14:00",
    },
  ]);
});
