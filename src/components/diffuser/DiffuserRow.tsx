import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import { findFirstTankToEmpty, listTankStatuses } from "@/domain/tank-status";
import { useLayout } from "@/hooks/app/use-layout";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useRange, type DisplayedRange } from "@/hooks/bluetooth/use-range";
import { useRecord } from "@/hooks/diffusers/use-records";
import { SignalBars } from "../bluetooth/SignalBars";
import { useCardStyle } from "../Card";
import { joinParts } from "../format-text";
import { Bottle } from "../oil/Bottle";
import {
  formatOilSummary,
  formatSpokenOil,
  getOilTextColor,
} from "../oil/format-oil";
import { Pill } from "../Pill";
import { ScalePressable } from "../ScalePressable";
import { ThemedText } from "../ThemedText";
import { formatModelName } from "./format-diffuser";

function getRangeKey(range: DisplayedRange) {
  if (typeof range === "string") return range;
  return range.isInRange ? "inRange" : "outOfRange";
}

type Props = { id: string; onPress: (id: string) => void };

/** Subscribes to its own record and range only, so that a change re-renders one row. */
export const DiffuserRow = memo(function DiffuserRow({ id, onPress }: Props) {
  const { t } = useTranslation();
  const record = useRecord(id);
  const range = useRange(id);
  const now = useNow();
  const cardStyle = useCardStyle();
  const { isCompact } = useLayout();
  if (!record) return null;

  const { name, spaceLabel, modelCode, lastPower } = record.diffuser;
  const tankStatus = findFirstTankToEmpty(listTankStatuses(record, now));
  const powerText = t(`power.${lastPower}`);
  const rangeText = t(`range.${getRangeKey(range)}`);
  const pendingText = record.schedule.dirty && t("list.pendingSchedule");

  const badges = (
    <View style={isCompact ? styles.inlineBadges : styles.trailingBadges}>
      <Pill icon="power" label={powerText} isHighlighted={lastPower === "on"} />
      <View style={styles.range}>
        {typeof range !== "string" && range.isInRange && (
          <SignalBars strength={range.signalStrength} />
        )}
        <ThemedText variant="caption" color="textSecondary">
          {rangeText}
        </ThemedText>
      </View>
    </View>
  );

  return (
    <ScalePressable
      role="button"
      aria-label={joinParts(
        [
          name,
          spaceLabel,
          formatModelName(modelCode),
          powerText,
          rangeText,
          formatSpokenOil(t, tankStatus),
          pendingText,
        ],
        ", "
      )}
      onPress={() => onPress(id)}
      style={[cardStyle, styles.row]}
    >
      <Bottle height={52} status={tankStatus} />
      <View style={styles.labels}>
        <ThemedText variant="strong">{name}</ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {formatModelName(modelCode)}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={getOilTextColor(tankStatus, "text")}
        >
          {formatOilSummary(t, tankStatus)}
        </ThemedText>
        {pendingText && (
          <ThemedText variant="label" color="accentText">
            {pendingText}
          </ThemedText>
        )}
        {isCompact && badges}
      </View>
      {!isCompact && badges}
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 14,
    marginBottom: CARD_GAP,
  },
  labels: { flex: 1, marginLeft: 8 },
  trailingBadges: { alignItems: "flex-end", gap: 6 },
  inlineBadges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    rowGap: 4,
    marginTop: 6,
  },
  range: { flexDirection: "row", alignItems: "center", gap: 4 },
});
