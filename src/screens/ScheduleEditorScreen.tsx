import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { FailureNotice } from "@/components/FailureNotice";
import { HelpText } from "@/components/HelpText";
import { Notice } from "@/components/Notice";
import { ConflictDialog } from "@/components/schedule/ConflictDialog";
import { OilForecast } from "@/components/schedule/OilForecast";
import { ScheduleForm } from "@/components/schedule/ScheduleForm";
import { ValidationNotice } from "@/components/schedule/ValidationNotice";
import { Screen } from "@/components/Screen";
import { UnsavedEditsDialog } from "@/components/UnsavedEditsDialog";
import { resolveSlots } from "@/domain/schedule-draft";
import { validateDraft } from "@/domain/schedule-validation";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useLeaveGuard } from "@/hooks/app/use-leave-guard";
import {
  useCommands,
  useIsCommandRunning,
} from "@/hooks/diffusers/use-commands";
import { usePowerSwitch } from "@/hooks/diffusers/use-power-switch";
import { useEditorDraft } from "@/hooks/schedule/use-editor-draft";
import type { RouteParams, ScreenProps } from "./routes";
import { withRecord, type RecordProps } from "./with-record";

function ScheduleEditor({
  navigation,
  record,
}: ScreenProps<"ScheduleEditor"> & RecordProps) {
  const { t } = useTranslation();
  const { id, name, lastPower } = record.diffuser;
  const { draft, baseSlots, hasUnsavedEdits, changeDraft, dropDraft } =
    useEditorDraft(record);
  const commands = useCommands();
  const { errorCode, runCommand, clearError } = useCommandRunner();
  const power = usePowerSwitch(id);
  const isSaving = useIsCommandRunning(id, "schedule");
  const guard = useLeaveGuard(hasUnsavedEdits, dropDraft);
  const errors = validateDraft(draft);
  const [firstError] = errors;

  // The PIN gate unmounts this screen too, so only a draft without edits is dropped here.
  const dropUneditedDraft = useEffectEvent(
    () => !hasUnsavedEdits && dropDraft()
  );
  useEffect(() => () => void dropUneditedDraft(), []);

  function closeEditor(
    confirmation?: RouteParams["DiffuserDetail"]["confirmation"]
  ): void {
    guard.leaveWithoutAsking(() =>
      navigation.popTo("DiffuserDetail", { id, confirmation })
    );
    dropDraft();
  }

  async function saveDraft(shouldOverwrite: boolean): Promise<void> {
    if (
      await runCommand(
        commands.saveSchedule(id, { draft, baseSlots, shouldOverwrite })
      )
    )
      closeEditor("scheduleSaved");
  }

  async function closeAfter(command: Promise<boolean>): Promise<void> {
    if (await command) closeEditor();
  }

  function renderStatus() {
    if (firstError)
      return (
        <ValidationNotice
          error={firstError}
          draft={draft}
          onChange={changeDraft}
          onSwitchOff={() => void closeAfter(power.switchPower(false))}
        />
      );
    if (errorCode)
      return (
        <FailureNotice
          title={t("pending.notSaved")}
          errorCode={errorCode}
          diffuserName={name}
        />
      );
    return (
      <>
        {record.schedule.dirty && !isSaving && (
          <Notice tone="danger" title={t("pending.notSaved")} />
        )}
        <View>
          {lastPower === "off" && (
            <HelpText isCentered>{t("schedule.offNote")}</HelpText>
          )}
          <OilForecast record={record} slots={resolveSlots(draft)} />
        </View>
      </>
    );
  }

  function getButtonLabel(): string {
    if (power.isSwitching) return t("power.switching");
    if (isSaving) return t("pending.saving");
    return errorCode && !hasUnsavedEdits ? t("common.retry") : t("common.save");
  }

  const isBusy = isSaving || power.isSwitching;
  return (
    <Screen
      footer={
        <>
          <FailureNotice errorCode={power.errorCode} diffuserName={name} />
          {renderStatus()}
          <Button
            label={getButtonLabel()}
            isBusy={isBusy}
            isDisabled={errors.length > 0}
            onPress={() => void saveDraft(false)}
          />
        </>
      }
    >
      <ScheduleForm
        record={record}
        draft={draft}
        errors={errors}
        isLocked={isBusy}
        onChange={changeDraft}
      />
      <UnsavedEditsDialog guard={guard} />
      {errorCode === "changedElsewhere" && (
        <ConflictDialog
          record={record}
          onOverwrite={() => void saveDraft(true)}
          onKeepCurrent={() =>
            void closeAfter(runCommand(commands.discardPendingSchedule(id)))
          }
          onCancel={clearError}
        />
      )}
    </Screen>
  );
}

export const ScheduleEditorScreen =
  withRecord<ScreenProps<"ScheduleEditor">>(ScheduleEditor);
