import { addSlot, splitSlotAtMidnight } from "../draft-edits";
import { resolveSlots } from "../schedule-draft";
import { listDaySegments } from "../week-timeline";
import { buildDraft } from "./builders";

test.each([
  [["09:00-14:00"], "00:00-01:00"],
  [["00:00-14:00"], "14:00-15:00"],
  [["12:30-24:00", "00:00-12:00"], "12:00-12:30"],
  [["00:00-09:03"], "09:05-10:05"],
])("beside %j a new slot is %s", (ranges, expectedRange) => {
  const { start, end } = addSlot(buildDraft(ranges)).slots.at(-1);

  expect(`${start}-${end}`).toBe(expectedRange);
});

test("a split Friday and Saturday night lasts exactly 14 hours", () => {
  const draft = splitSlotAtMidnight(
    buildDraft(["20:00-03:00"], { weekdays: 0b0110000 }),
    0
  );

  const minuteCount = resolveSlots(draft)
    .flatMap(listDaySegments)
    .reduce((sum, { start, end }) => sum + end - start, 0);
  expect(minuteCount).toBe(14 * 60);
});

test("a split Sunday continues on Monday", () => {
  const draft = splitSlotAtMidnight(
    buildDraft(["22:00-02:00"], { weekdays: 0b1000000 }),
    0
  );

  expect(draft.slots[1]).toMatchObject({
    start: "00:00",
    end: "02:00",
    weekdays: 0b0000001,
  });
});

test("a slot that ends at 00:00 becomes one slot that ends at 24:00", () => {
  expect(
    splitSlotAtMidnight(buildDraft(["22:00-00:00"]), 0).slots
  ).toMatchObject([{ start: "22:00", end: "24:00" }]);
});
