import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import { calculateNeededMl, listTankStatuses } from "@/domain/tank-status";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useLayout } from "@/hooks/app/use-layout";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useAnnouncement } from "@/hooks/app/use-system";
import {
  useCommands,
  useIsCommandRunning,
} from "@/hooks/diffusers/use-commands";
import { useRecord } from "@/hooks/diffusers/use-records";
import { Button } from "../Button";
import { Card } from "../Card";
import { FailureNotice } from "../FailureNotice";
import { joinParts } from "../format-text";
import { Icon } from "../Icon";
import { ThemedText } from "../ThemedText";
import { Bottle } from "./Bottle";
import { formatOilSummary, getOilTextColor } from "./format-oil";

export const RefillRow = memo(function RefillRow({
  diffuserId,
  tank,
}: {
  diffuserId: string;
  tank: number;
}) {
  const { t } = useTranslation();
  const record = useRecord(diffuserId);
  const now = useNow();
  const { isCompact } = useLayout();
  const { refillTanks } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const isDiffuserBusy = useIsCommandRunning(diffuserId, "refill");
  const [saveStatus, setSaveStatus] = useState<"idle" | "saving" | "saved">(
    "idle"
  );
  useAnnouncement(saveStatus === "saved" ? t("refillList.saved") : null);

  const status =
    record &&
    listTankStatuses(record, now).find((candidate) => candidate.tank === tank);
  if (!record || !status) return null;
  const { name, spaceLabel } = record.diffuser;
  const tankText = record.tankLevels.length > 1 && t("common.tank", { tank });

  async function markFilled(): Promise<void> {
    setSaveStatus("saving");
    setSaveStatus(
      (await runCommand(refillTanks(diffuserId, [{ tank, oilPercent: 100 }]))) ?
        "saved"
      : "idle"
    );
  }

  const button = saveStatus !== "saved" && (
    <Button
      isSmall
      variant={status.isLow ? "primary" : "secondary"}
      label={
        saveStatus === "saving" ? t("common.saving") : t("refillList.filled")
      }
      spokenLabel={t("refillList.markFilled", {
        name: joinParts([name, tankText], ", "),
      })}
      isBusy={saveStatus === "saving"}
      isDisabled={isDiffuserBusy && saveStatus !== "saving"}
      onPress={() => void markFilled()}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Bottle height={52} status={status} />
        <View style={styles.labels}>
          <ThemedText variant="strong">
            {joinParts([name, tankText])}
          </ThemedText>
          <ThemedText variant="caption" color={getOilTextColor(status, "text")}>
            {formatOilSummary(t, status)}
          </ThemedText>
          <ThemedText
            variant="caption"
            color={saveStatus === "saved" ? "success" : "textSecondary"}
          >
            {saveStatus === "saved" ?
              t("refillList.saved")
            : joinParts([
                t("refillList.needed", { volume: calculateNeededMl(status) }),
                spaceLabel,
              ])
            }
          </ThemedText>
        </View>
        {saveStatus === "saved" && (
          <Icon name="checkmark-circle" size={26} color="success" />
        )}
        {!isCompact && button}
      </View>
      {isCompact && button}
      <FailureNotice
        title={t("refill.notSaved")}
        errorCode={errorCode}
        diffuserName={name}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: CARD_GAP, paddingVertical: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  labels: { flex: 1, marginLeft: 8 },
});
