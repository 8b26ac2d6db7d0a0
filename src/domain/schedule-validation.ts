import { areIntervalsOverlapping } from "date-fns/areIntervalsOverlapping";
import { MAX_SLOT_COUNT, TIME_STEP_MINUTES } from "./schedule";
import type { ScheduleDraft } from "./schedule-draft";
import { formatTimeOfDay, parseTimeOfDay, type TimeOfDay } from "./time-of-day";
import type { WeekdayMask } from "./weekdays";

/** Row indexes refer to `ScheduleDraft.slots`. */
export type ValidationError =
  | { type: "noWeekday" | "noSlots" | "tooManySlots" }
  | {
      type:
        "endBeforeStart" | "zeroDuration" | "offStep" | "slotWithoutWeekday";
      rowIndex: number;
    }
  | {
      type: "overlap";
      rowIndex: number;
      otherRowIndex: number;
      start: TimeOfDay;
      end: TimeOfDay;
    };

type Row = {
  rowIndex: number;
  start: number;
  end: number;
  weekdays: WeekdayMask;
};

function validateRow({
  rowIndex,
  start,
  end,
  weekdays,
}: Row): ValidationError[] {
  if (end < start) return [{ type: "endBeforeStart", rowIndex }];
  if (end === start) return [{ type: "zeroDuration", rowIndex }];
  if (start % TIME_STEP_MINUTES !== 0 || end % TIME_STEP_MINUTES !== 0)
    return [{ type: "offStep", rowIndex }];
  if (weekdays === 0) return [{ type: "slotWithoutWeekday", rowIndex }];
  return [];
}

function findOverlaps(rows: Row[]): ValidationError[] {
  const forwardRows = rows.filter((row) => row.start < row.end);
  return forwardRows.flatMap((row, index) =>
    forwardRows
      .slice(index + 1)
      .filter(
        (other) =>
          (row.weekdays & other.weekdays) !== 0 &&
          areIntervalsOverlapping(row, other)
      )
      .map((other) => ({
        type: "overlap" as const,
        rowIndex: row.rowIndex,
        otherRowIndex: other.rowIndex,
        start: formatTimeOfDay(Math.max(row.start, other.start)),
        end: formatTimeOfDay(Math.min(row.end, other.end)),
      }))
  );
}

export function validateDraft(draft: ScheduleDraft): ValidationError[] {
  if (draft.weekdays === 0) return [{ type: "noWeekday" }];
  if (draft.mode !== "custom") return [];
  if (draft.slots.length === 0) return [{ type: "noSlots" }];

  const rows = draft.slots.map((slot, rowIndex) => ({
    rowIndex,
    start: parseTimeOfDay(slot.start),
    end: parseTimeOfDay(slot.end),
    weekdays: slot.weekdays ?? draft.weekdays,
  }));
  const errors = [...rows.flatMap(validateRow), ...findOverlaps(rows)];
  return rows.length > MAX_SLOT_COUNT ?
      [{ type: "tooManySlots" }, ...errors]
    : errors;
}

export function isRowInvalid(
  errors: ValidationError[],
  rowIndex: number
): boolean {
  return errors.some(
    (error) =>
      ("rowIndex" in error && error.rowIndex === rowIndex) ||
      (error.type === "overlap" && error.otherRowIndex === rowIndex)
  );
}
