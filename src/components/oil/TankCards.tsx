import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import type { TankStatus } from "@/domain/tank-status";
import { useLayout } from "@/hooks/app/use-layout";
import { Card } from "../Card";
import { joinParts } from "../format-text";
import { HelpText } from "../HelpText";
import { ThemedText } from "../ThemedText";
import { Bottle } from "./Bottle";
import {
  formatOilPercent,
  formatRemainingDays,
  formatSpokenOil,
  formatTankName,
  getOilTextColor,
} from "./format-oil";

export function TankCards({ statuses }: { statuses: TankStatus[] }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  return (
    <>
      <View style={[styles.cards, !isCompact && styles.row]}>
        {statuses.map((status) => {
          const tankName = formatTankName(t, status.tank, statuses.length);
          return (
            <Card
              key={status.tank}
              accessible
              role="summary"
              aria-label={formatSpokenOil(t, status, tankName)}
              style={[styles.card, !isCompact && styles.fill]}
            >
              <Bottle height={56} status={status} />
              <View style={styles.fill}>
                <ThemedText variant="caption" color="textSecondary">
                  {joinParts([
                    tankName,
                    status.isLow && status.oilPercent > 0 && t("oil.low"),
                  ])}
                </ThemedText>
                <ThemedText variant="title">
                  {formatOilPercent(t, status.oilPercent)}
                </ThemedText>
                <ThemedText
                  variant="caption"
                  color={getOilTextColor(status, "textSecondary")}
                >
                  {formatRemainingDays(t, status)}
                </ThemedText>
              </View>
            </Card>
          );
        })}
      </View>
      {statuses.some((status) => status.isApproximate) && (
        <HelpText>{t("oil.approximateNote")}</HelpText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  row: { flexDirection: "row" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 14,
    paddingLeft: 12,
    paddingRight: 6,
    gap: 10,
  },
  fill: { flex: 1 },
});
