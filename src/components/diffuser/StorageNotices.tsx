import { useTranslation } from "react-i18next";
import {
  useHasUnsavedRecords,
  useRecordActions,
  useUnreadableCount,
} from "@/hooks/diffusers/use-records";
import { Notice } from "../Notice";

export function UnsavedRecordsNotice() {
  const { t } = useTranslation();
  const { retryUnsavedRecords } = useRecordActions();
  if (!useHasUnsavedRecords()) return null;
  return (
    <Notice
      tone="danger"
      title={t("list.unsavedTitle")}
      message={t("list.unsavedMessage")}
      actions={[
        { label: t("common.retry"), onPress: () => void retryUnsavedRecords() },
      ]}
    />
  );
}

export function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const { dismissUnreadableNotice } = useRecordActions();
  const count = useUnreadableCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t("list.unreadable", { count })}
      message={t("list.unreadableMessage")}
      onDismiss={dismissUnreadableNotice}
    />
  );
}
