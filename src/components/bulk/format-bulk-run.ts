import type { TFunction } from "i18next";
import { countOutcome, type BulkRun } from "@/domain/bulk-run";
import { joinParts } from "../format-text";

export function formatRunTitle(
  t: TFunction,
  { operation, spaceLabel }: Pick<BulkRun, "operation" | "spaceLabel">
): string {
  if (operation.type === "copySchedule") return t("copy.title");
  if (operation.type === "setClock") return t("bulk.setClock");
  if (spaceLabel === null)
    return operation.isOn ? t("list.allOn") : t("list.allOff");
  return t(operation.isOn ? "bulk.spaceOn" : "bulk.spaceOff", {
    name: spaceLabel,
  });
}

/** "1 of 3 updated; 1 out of range; 1 failed", leaving out counts of zero. */
export function formatRunReport(t: TFunction, run: BulkRun): string {
  const otherCounts = (["outOfRange", "failed", "skipped"] as const).map(
    (outcome) => {
      const count = countOutcome(run, outcome);
      return count > 0 && t(`bulk.${outcome}`, { count });
    }
  );
  return joinParts(
    [
      t("bulk.updated", {
        updatedCount: countOutcome(run, "updated"),
        count: run.results.length,
      }),
      ...otherCounts,
    ],
    "; "
  );
}
