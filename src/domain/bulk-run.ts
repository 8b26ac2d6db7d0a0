import { millisecondsInHour } from "date-fns/constants";
import type { ScheduleTemplate } from "./schedule-copy";

const RUN_LIFETIME_MS = 12 * millisecondsInHour;

export type BulkOperation =
  | { type: "setPower"; isOn: boolean }
  | { type: "copySchedule"; template: ScheduleTemplate }
  | { type: "setClock" };

export const BULK_OUTCOMES = [
  "updated",
  "outOfRange",
  "failed",
  "skipped",
] as const;
export type BulkOutcome = (typeof BULK_OUTCOMES)[number];

export type BulkResult = { diffuserId: string; outcome: BulkOutcome };

export type BulkRun = {
  operation: BulkOperation;
  /** Set when the run covers one space. */
  spaceLabel: string | null;
  startedAt: number;
  results: BulkResult[];
};

export function createBulkRun(
  diffuserIds: string[],
  operation: BulkOperation,
  spaceLabel: string | null,
  now: number
): BulkRun {
  return {
    operation,
    spaceLabel,
    startedAt: now,
    results: diffuserIds.map((diffuserId) => ({
      diffuserId,
      outcome: "skipped",
    })),
  };
}

export function setOutcome(
  run: BulkRun,
  diffuserId: string,
  outcome: BulkOutcome
): BulkRun {
  return {
    ...run,
    results: run.results.map((result) =>
      result.diffuserId === diffuserId ? { diffuserId, outcome } : result
    ),
  };
}

export function countOutcome(run: BulkRun, outcome: BulkOutcome): number {
  return run.results.filter((result) => result.outcome === outcome).length;
}

export function listRemainingIds(run: BulkRun): string[] {
  return run.results
    .filter(({ outcome }) => outcome !== "updated")
    .map(({ diffuserId }) => diffuserId);
}

export function isRunResumable(run: BulkRun, now: number): boolean {
  return (
    now - run.startedAt < RUN_LIFETIME_MS && listRemainingIds(run).length > 0
  );
}
