import { useTranslation } from "react-i18next";
import {
  countOutcome,
  listRemainingIds,
  type BulkRun,
} from "@/domain/bulk-run";
import { useAnnouncement } from "@/hooks/app/use-system";
import { useRecord } from "@/hooks/diffusers/use-records";
import type { BulkProgress } from "@/operations/run-bulk-operation";
import { Hero } from "../Hero";
import { Notice } from "../Notice";
import { formatRunReport } from "./format-bulk-run";
import { ProgressRing } from "./ProgressRing";

type Props = { run: BulkRun; progress: BulkProgress | null };

export function RunHeading({ run, progress }: Props) {
  const { t } = useTranslation();
  const step = progress && "diffuserId" in progress ? progress : null;
  const name = useRecord(step?.diffuserId ?? "")?.diffuser.name ?? "";

  function getTexts(): { title: string; message?: string } {
    if (step)
      return {
        title: t(step.isWriting ? "bulk.writing" : "bulk.connecting", { name }),
        message: t("bulk.keepOpen"),
      };
    if (progress)
      return { title: t("bulk.scanning"), message: t("bulk.keepOpen") };
    const remainingText =
      run.operation.type === "copySchedule" ?
        t("bulk.keptPending")
      : t("bulk.moveCloser");
    return {
      title: formatRunReport(t, run),
      message:
        listRemainingIds(run).length > 0 ? remainingText : t("bulk.allDone"),
    };
  }

  const texts = getTexts();
  useAnnouncement(progress ? null : texts.title);

  return (
    <>
      <Hero
        {...texts}
        illustration={
          <ProgressRing
            value={countOutcome(run, "updated")}
            total={run.results.length}
          />
        }
      />
      {step?.phase === "undiscovered" && (
        <Notice
          tone="warning"
          icon="walk"
          title={
            step.discoveredCount > 0 ?
              t("bulk.nearbyDone")
            : t("bulk.noneNearby")
          }
          message={t("bulk.stopHint")}
        />
      )}
    </>
  );
}
