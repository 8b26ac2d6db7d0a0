import { useTranslation } from "react-i18next";
import type { DiffuserRecord } from "@/domain/diffuser";
import type { Slot } from "@/domain/schedule";
import { listTankStatuses } from "@/domain/tank-status";
import { useNow } from "@/hooks/app/use-lifecycle";
import { joinParts } from "../format-text";
import { HelpText } from "../HelpText";
import { formatRemainingDays, formatTankName } from "../oil/format-oil";

/** How long the oil in each used tank would last with `slots`. */
export function OilForecast({
  record,
  slots,
}: {
  record: DiffuserRecord;
  slots: Slot[];
}) {
  const { t } = useTranslation();
  const statuses = listTankStatuses(record, useNow(), slots);
  const texts = statuses
    .filter((status) => status.remainingDays !== null)
    .map(
      (status) =>
        `${formatTankName(t, status.tank, statuses.length)}: ${formatRemainingDays(t, status).toLowerCase()}`
    );
  return <HelpText isCentered>{joinParts(texts)}</HelpText>;
}
