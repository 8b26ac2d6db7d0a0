import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { LabelFields } from "@/components/diffuser/LabelFields";
import { FailureNotice } from "@/components/FailureNotice";
import { Screen } from "@/components/Screen";
import { UnsavedEditsDialog } from "@/components/UnsavedEditsDialog";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useLeaveGuard } from "@/hooks/app/use-leave-guard";
import { useCommands } from "@/hooks/diffusers/use-commands";
import { useLabelsForm } from "@/hooks/diffusers/use-labels-form";
import type { ScreenProps } from "./routes";
import { withRecord, type RecordProps } from "./with-record";

function Rename({
  navigation,
  record: { diffuser },
}: ScreenProps<"Rename"> & RecordProps) {
  const { t } = useTranslation();
  const form = useLabelsForm(diffuser, diffuser.id);
  const { renameDiffuser } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const guard = useLeaveGuard(form.hasEdits);

  async function saveLabels(): Promise<void> {
    const labels = form.submitForm();
    if (labels && (await runCommand(renameDiffuser(diffuser.id, labels))))
      guard.leaveWithoutAsking(navigation.goBack);
  }

  return (
    <Screen
      footer={
        <Button label={t("common.save")} onPress={() => void saveLabels()} />
      }
    >
      <FailureNotice errorCode={errorCode} />
      <LabelFields form={form} onSubmit={() => void saveLabels()} />
      <UnsavedEditsDialog guard={guard} />
    </Screen>
  );
}

export const RenameScreen = withRecord<ScreenProps<"Rename">>(Rename);
