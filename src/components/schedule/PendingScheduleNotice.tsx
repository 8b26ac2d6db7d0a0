import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { DiffuserRecord, PendingSchedule } from "@/domain/diffuser";
import { hasPartialWrite } from "@/domain/pending-schedule";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import {
  useCommands,
  useIsCommandRunning,
} from "@/hooks/diffusers/use-commands";
import type { ButtonProps } from "../Button";
import { Dialog } from "../Dialog";
import { Notice } from "../Notice";
import { ConflictDialog } from "./ConflictDialog";

type Props = {
  record: DiffuserRecord;
  pending: PendingSchedule;
  onSaved: () => void;
};

export function PendingScheduleNotice({ record, pending, onSaved }: Props) {
  const { t } = useTranslation();
  const { id, name } = record.diffuser;
  const commands = useCommands();
  const isSaving = useIsCommandRunning(id, "schedule");
  const { errorCode, runCommand, clearError } = useCommandRunner();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  async function retrySave(shouldOverwrite: boolean): Promise<void> {
    if (
      await runCommand(
        commands.saveSchedule(id, {
          draft: pending.draft,
          baseSlots: pending.baseSlots,
          shouldOverwrite,
        })
      )
    )
      onSaved();
  }

  function dropPending(command: typeof commands.discardPendingSchedule): void {
    setIsDiscardDialogOpen(false);
    void runCommand(command(id));
  }

  if (isSaving)
    return <Notice tone="warning" icon="sync" title={t("pending.saving")} />;

  const isPartial = hasPartialWrite(record);
  const discardAction: ButtonProps = {
    label: isPartial ? t("pending.discardOnly") : t("pending.discardConfirm"),
    variant: "danger",
    onPress: () => dropPending(commands.discardPendingSchedule),
  };

  return (
    <>
      <Notice
        tone="danger"
        title={t("pending.notSaved")}
        message={
          errorCode ? t(`errors.${errorCode}`, { name }) : t("pending.message")
        }
        actions={[
          { label: t("pending.retry"), onPress: () => void retrySave(false) },
          {
            label: t("common.discard"),
            onPress: () => setIsDiscardDialogOpen(true),
          },
        ]}
      />
      {errorCode === "changedElsewhere" && (
        <ConflictDialog
          record={record}
          onOverwrite={() => void retrySave(true)}
          onKeepCurrent={discardAction.onPress}
          onCancel={clearError}
        />
      )}
      {isDiscardDialogOpen && (
        <Dialog
          title={t("pending.discardTitle")}
          message={
            isPartial ?
              t("pending.partialMessage")
            : t("pending.discardMessage")
          }
          actions={
            isPartial ?
              [
                {
                  label: t("pending.restore"),
                  onPress: () => dropPending(commands.restoreBaseSchedule),
                },
                discardAction,
              ]
            : [discardAction]
          }
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
