import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { formatModelName } from "@/components/diffuser/format-diffuser";
import { LabelFields } from "@/components/diffuser/LabelFields";
import { FailureNotice } from "@/components/FailureNotice";
import { formatOilPercent } from "@/components/oil/format-oil";
import { OilLevelPicker } from "@/components/oil/OilLevelPicker";
import { TitleRow } from "@/components/TitleRow";
import { Screen } from "@/components/Screen";
import { ThemedText } from "@/components/ThemedText";
import { UnsavedEditsDialog } from "@/components/UnsavedEditsDialog";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useLeaveGuard } from "@/hooks/app/use-leave-guard";
import { useCommands } from "@/hooks/diffusers/use-commands";
import { useLabelsForm } from "@/hooks/diffusers/use-labels-form";
import type { ScreenProps } from "./routes";

export function NameDiffuserScreen({
  navigation,
  route,
}: ScreenProps<"NameDiffuser">) {
  const { t } = useTranslation();
  const { diffuser, spaceLabel } = route.params;
  const form = useLabelsForm({ name: "", spaceLabel }, diffuser.id);
  const [oilPercent, setOilPercent] = useState(100);
  const { addDiffuser } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const guard = useLeaveGuard(form.hasEdits);

  async function saveDiffuser(): Promise<void> {
    const labels = form.submitForm();
    if (
      labels &&
      (await runCommand(addDiffuser({ ...diffuser, ...labels, oilPercent })))
    )
      guard.leaveWithoutAsking(navigation.popToTop);
  }

  return (
    <Screen
      footer={
        <>
          <FailureNotice errorCode={errorCode} />
          <Button
            label={t("common.save")}
            onPress={() => void saveDiffuser()}
          />
        </>
      }
    >
      <View style={styles.model}>
        <DiffuserDrawing variant="icon" height={60} />
        <View style={styles.modelLabels}>
          <ThemedText variant="title">
            {formatModelName(diffuser.state.modelCode)}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {t("naming.found")}
          </ThemedText>
        </View>
      </View>
      <LabelFields form={form} onSubmit={() => void saveDiffuser()} />
      {diffuser.state.tanks.some((tank) => tank.oil === null) && (
        <Card>
          <TitleRow
            title={t("naming.oilQuestion")}
            detail={formatOilPercent(t, oilPercent)}
          />
          <OilLevelPicker oilPercent={oilPercent} onChange={setOilPercent} />
          <ThemedText variant="caption" color="textSecondary">
            {t("naming.oilHelp")}
          </ThemedText>
        </Card>
      )}
      <UnsavedEditsDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  model: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  modelLabels: { flex: 1 },
});
