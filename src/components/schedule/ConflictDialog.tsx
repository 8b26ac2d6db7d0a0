import { useTranslation } from "react-i18next";
import type { DiffuserRecord } from "@/domain/diffuser";
import { Dialog } from "../Dialog";
import { ScheduleSummary } from "./ScheduleSummary";

type Props = {
  record: DiffuserRecord;
  onOverwrite: () => void;
  onKeepCurrent: () => void;
  onCancel: () => void;
};

export function ConflictDialog({
  record,
  onOverwrite,
  onKeepCurrent,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("pending.conflictTitle")}
      message={t("pending.conflictMessage")}
      actions={[
        { label: t("pending.overwrite"), onPress: onOverwrite },
        {
          label: t("pending.keepCurrent"),
          variant: "secondary",
          onPress: onKeepCurrent,
        },
      ]}
      onCancel={onCancel}
    >
      <ScheduleSummary record={record} />
    </Dialog>
  );
}
