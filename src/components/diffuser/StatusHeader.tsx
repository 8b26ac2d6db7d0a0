import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiffuserRecord } from "@/domain/diffuser";
import { getScheduleActivity, type WeekPosition } from "@/domain/week-timeline";
import { useLayout } from "@/hooks/app/use-layout";
import { useAnnouncement } from "@/hooks/app/use-system";
import { useTheme } from "@/hooks/app/use-theme";
import type { ConnectionState } from "@/operations/connection-manager";
import { joinParts } from "../format-text";
import { ThemedText } from "../ThemedText";
import { DiffuserDrawing } from "./DiffuserDrawing";
import { formatModelName, formatStatusSentence } from "./format-diffuser";

function ConnectionLabel({
  connection,
}: {
  connection: ConnectionState | null;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = connection?.status ?? "connecting";
  const isOutOfRange =
    connection?.status === "failed" && connection.errorCode === "outOfRange";
  const text =
    isOutOfRange ? t("range.outOfRange") : t(`detail.connection.${status}`);
  const dotColors = {
    connecting: colors.tank1,
    connected: colors.success,
    failed: colors.textSecondary,
  };
  useAnnouncement(text);

  return (
    <View style={styles.connection}>
      <View style={[styles.dot, { backgroundColor: dotColors[status] }]} />
      <ThemedText
        variant="caption"
        color="textSecondary"
        style={styles.connectionText}
      >
        {text}
      </ThemedText>
    </View>
  );
}

type Props = {
  record: DiffuserRecord;
  position: WeekPosition;
  connection: ConnectionState | null;
  isSwitching: boolean;
  powerButton: ReactNode;
};

export function StatusHeader({
  record: { diffuser, schedule },
  position,
  connection,
  isSwitching,
  powerButton,
}: Props) {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useLayout();
  const activity = getScheduleActivity(schedule.slots, position);
  const activeVariant =
    activity.type === "diffusing" || activity.type === "continuous" ?
      "misting"
    : "idle";
  const sentence =
    isSwitching ?
      t("detail.waitingForDiffuser")
    : formatStatusSentence(t, diffuser.lastPower, activity);

  return (
    <View style={[styles.header, isLargeText && styles.stacked]}>
      {!isCompact && (
        <View style={styles.drawing}>
          <DiffuserDrawing
            variant={diffuser.lastPower === "on" ? activeVariant : "off"}
            height={152}
          />
        </View>
      )}
      <View style={[styles.labels, !isLargeText && styles.fill]}>
        <ConnectionLabel connection={connection} />
        <ThemedText role="heading" variant="title">
          {sentence}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {joinParts([
            diffuser.spaceLabel,
            formatModelName(diffuser.modelCode),
          ])}
        </ThemedText>
      </View>
      {powerButton}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 112,
  },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  // The glow is transparent at its edge, so it may extend under the margin and the text.
  drawing: { marginLeft: -26, marginRight: -24 },
  labels: { gap: 4 },
  fill: { flex: 1 },
  connection: { flexDirection: "row", alignItems: "center", gap: 6 },
  connectionText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
