import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FailureNotice } from "@/components/FailureNotice";
import { joinParts } from "@/components/format-text";
import { LockableForm } from "@/components/LockableForm";
import { Bottle } from "@/components/oil/Bottle";
import {
  formatOilPercent,
  formatRemainingDays,
  getOilTextColor,
} from "@/components/oil/format-oil";
import { OilLevelPicker } from "@/components/oil/OilLevelPicker";
import { TankProfileFields } from "@/components/oil/TankProfileFields";
import { Screen } from "@/components/Screen";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { ThemedText } from "@/components/ThemedText";
import { UnsavedEditsDialog } from "@/components/UnsavedEditsDialog";
import { getTankProfile } from "@/domain/effective-profile";
import { roundOilPercent, type TankStatus } from "@/domain/tank-status";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useLayout } from "@/hooks/app/use-layout";
import { useLeaveGuard } from "@/hooks/app/use-leave-guard";
import {
  useCommands,
  useIsCommandRunning,
} from "@/hooks/diffusers/use-commands";
import { useRefillForm } from "@/hooks/oil/use-refill-form";
import type { ScreenProps } from "./routes";
import { withRecord, type RecordProps } from "./with-record";

function LevelPreview({ status }: { status: TankStatus }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const volumeText = t("oil.volume", {
    remainingMl: Math.round(status.remainingMl),
    capacityMl: Math.round(status.capacityMl),
  });
  return (
    <View style={[styles.preview, !isShort && styles.tallPreview]}>
      <Bottle height={isShort ? 104 : 208} status={status} />
      <ThemedText variant="display" style={styles.percent}>
        {formatOilPercent(t, status.oilPercent)}
      </ThemedText>
      <ThemedText color={getOilTextColor(status, "textSecondary")} isCentered>
        {joinParts([volumeText, formatRemainingDays(t, status)])}
      </ThemedText>
    </View>
  );
}

function Refill({ navigation, record }: ScreenProps<"Refill"> & RecordProps) {
  const { t } = useTranslation();
  const { id, name } = record.diffuser;
  const form = useRefillForm(record);
  const [tank, setTank] = useState(1);
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { refillTanks } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const isSaving = useIsCommandRunning(id, "refill");
  const guard = useLeaveGuard(form.hasEdits && !isSaving);
  const status = form.previewStatuses.find(
    (candidate) => candidate.tank === tank
  );

  async function saveRefills(): Promise<void> {
    setShouldShowErrors(true);
    if (form.invalidTank !== undefined) {
      setTank(form.invalidTank);
      // The fields are last on the screen, and their errors are laid out in the next frame.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
      return;
    }
    if (await runCommand(refillTanks(id, form.refills))) {
      guard.leaveWithoutAsking(() =>
        navigation.popTo("DiffuserDetail", { id, confirmation: "refillSaved" })
      );
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          <FailureNotice
            title={t("refill.notSaved")}
            errorCode={errorCode}
            diffuserName={name}
          />

          <Button
            label={isSaving ? t("common.saving") : t("refill.save")}
            isBusy={isSaving}
            isDisabled={!form.hasEdits}
            onPress={() => void saveRefills()}
          />
        </>
      }
    >
      {form.previewStatuses.length > 1 && (
        <SegmentedPicker
          label={t("schedule.tank")}
          options={form.previewStatuses.map((option) => option.tank)}
          selected={tank}
          getOptionLabel={(option) => t("common.tank", { tank: option })}
          onSelect={setTank}
        />
      )}
      {status && (
        <LockableForm key={tank} isLocked={isSaving}>
          <LevelPreview status={status} />
          <Card>
            <OilLevelPicker
              oilPercent={roundOilPercent(status.oilPercent)}
              onChange={(oilPercent) => form.changeInput(tank, { oilPercent })}
            />
          </Card>
          <TankProfileFields
            profile={getTankProfile(record, tank)}
            input={form.inputs[tank] ?? {}}
            shouldShowErrors={shouldShowErrors}
            onChange={(changes) => form.changeInput(tank, changes)}
          />
        </LockableForm>
      )}
      <UnsavedEditsDialog guard={guard} />
    </Screen>
  );
}

export const RefillScreen = withRecord<ScreenProps<"Refill">>(Refill);

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: 2 },
  tallPreview: { paddingTop: 28, paddingBottom: 16 },
  percent: { marginTop: 10, fontSize: 44, lineHeight: 52 },
});
