import { useTranslation } from "react-i18next";
import { getUtcOffsetMinutes } from "@/domain/time-of-day";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useResumableRun } from "@/hooks/bulk/use-bulk-run";
import {
  useAllRecords,
  useLastAddedDiffuser,
  useRecordActions,
} from "@/hooks/diffusers/use-records";
import { useAllTanks } from "@/hooks/oil/use-all-tanks";
import { BluetoothNotice } from "../bluetooth/BluetoothNotice";
import { formatRunReport, formatRunTitle } from "../bulk/format-bulk-run";
import { Notice } from "../Notice";
import {
  UnreadableRecordsNotice,
  UnsavedRecordsNotice,
} from "./StorageNotices";

type Props = {
  onAddAnother: (spaceLabel: string | null) => void;
  onContinueRun: () => void;
  onUpdateClocks: (diffuserIds: string[]) => void;
  onOpenRefillList: () => void;
};

export function ListNotices({
  onAddAnother,
  onContinueRun,
  onUpdateClocks,
  onOpenRefillList,
}: Props) {
  const { t } = useTranslation();
  const { run, dismissRun } = useResumableRun();
  const { dismissLastAdded } = useRecordActions();
  const lastAdded = useLastAddedDiffuser();
  const lowTankCount = useAllTanks().filter((status) => status.isLow).length;
  const utcOffsetMinutes = getUtcOffsetMinutes(useNow());
  const outdatedClockIds = useAllRecords().flatMap(({ diffuser }) =>
    diffuser.utcOffsetMinutes === utcOffsetMinutes ? [] : [diffuser.id]
  );

  return (
    <>
      <UnsavedRecordsNotice />
      <UnreadableRecordsNotice />
      <BluetoothNotice />
      {lastAdded && (
        <Notice
          tone="success"
          title={t("list.added", { name: lastAdded.name })}
          actions={[
            {
              label: t("list.addAnother"),
              onPress: () => onAddAnother(lastAdded.spaceLabel),
            },
          ]}
          onDismiss={dismissLastAdded}
        />
      )}
      {run && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={formatRunTitle(t, run)}
          message={formatRunReport(t, run)}
          actions={[{ label: t("common.continue"), onPress: onContinueRun }]}
          onDismiss={() => void dismissRun()}
        />
      )}
      {outdatedClockIds.length > 0 && run?.operation.type !== "setClock" && (
        <Notice
          tone="warning"
          icon="time"
          title={t("list.oldClock", { count: outdatedClockIds.length })}
          message={t("list.oldClockMessage")}
          actions={[
            {
              label: t("bulk.setClock"),
              onPress: () => onUpdateClocks(outdatedClockIds),
            },
          ]}
        />
      )}
      {lowTankCount > 0 && (
        <Notice
          tone="warning"
          icon="water"
          title={t("list.lowOil", { count: lowTankCount })}
          actions={[{ label: t("refillList.open"), onPress: onOpenRefillList }]}
        />
      )}
    </>
  );
}
