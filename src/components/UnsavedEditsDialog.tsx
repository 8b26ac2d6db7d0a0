import { useTranslation } from "react-i18next";
import type { LeaveGuard } from "@/hooks/app/use-leave-guard";
import { Dialog } from "./Dialog";

export function UnsavedEditsDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <Dialog
      title={t("unsavedEdits.title")}
      message={t("unsavedEdits.message")}
      actions={[
        {
          label: t("common.discard"),
          variant: "danger",
          onPress: guard.confirmLeave,
        },
      ]}
      cancelLabel={t("unsavedEdits.keepEditing")}
      onCancel={guard.cancelLeave}
    />
  );
}
