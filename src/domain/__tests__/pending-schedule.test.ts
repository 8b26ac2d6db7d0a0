import { hasForeignSlots, stagePendingSchedule } from "../pending-schedule";
import { applyDiffuserState } from "../record-updates";
import { buildDraft, buildRecord, buildSlot, buildState } from "./builders";

function readSlots(record, ranges) {
  const readAt = Date.now() + 1_000;
  return applyDiffuserState(
    record,
    buildState({ readAt, slots: ranges.map((range) => buildSlot(range)) }),
    readAt
  );
}

const stageDraft = (ranges) =>
  stagePendingSchedule(
    buildRecord({ slots: [buildSlot("09:00-10:00")] }),
    buildDraft(ranges)
  );

test.each([
  [["11:00-12:00", "13:00-14:00"], false],
  [["11:00-12:00"], true],
  [["09:00-10:00"], true],
])("after a read of %j, dirty is %s", (ranges, isDirty) => {
  expect(
    readSlots(stageDraft(["13:00-14:00", "11:00-12:00"]), ranges).schedule.dirty
  ).toBe(isDirty);
});

test.each([
  [["09:00-10:00", "11:00-12:00"], false],
  [[], false],
  [["05:00-06:00"], true],
])("a diffuser that holds %j has foreign slots: %s", (ranges, isExpected) => {
  expect(hasForeignSlots(readSlots(stageDraft(["11:00-12:00"]), ranges))).toBe(
    isExpected
  );
});

test("a slot left by an earlier draft of this phone is not foreign", () => {
  const record = stagePendingSchedule(
    stageDraft(["11:00-12:00", "13:00-14:00"]),
    buildDraft(["15:00-16:00"])
  );

  expect(hasForeignSlots(readSlots(record, ["11:00-12:00"]))).toBe(false);
});
