import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DiffuserRecord } from "@/domain/diffuser";
import type { Slot } from "@/domain/schedule";
import { listTankStatuses } from "@/domain/tank-status";
import { useNow } from "@/hooks/app/use-lifecycle";
import {
  formatRemainingDays,
  formatTankName,
  getOilTextColor,
} from "../oil/format-oil";
import { ThemedText } from "../ThemedText";

/** How long the oil in each used tank would last with `slots`. */
export function OilForecast({
  record,
  slots,
}: {
  record: DiffuserRecord;
  slots: Slot[];
}) {
  const { t } = useTranslation();
  const statuses = listTankStatuses(record, useNow(), slots);
  return (
    <View style={styles.forecast}>
      {statuses
        .filter((status) => status.remainingDays !== null)
        .map((status) => (
          <ThemedText
            key={status.tank}
            variant="caption"
            color={getOilTextColor(status, "textSecondary")}
            isCentered
          >
            {`${formatTankName(t, status.tank, statuses.length)}: ${formatRemainingDays(t, status).toLowerCase()}`}
          </ThemedText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 20,
  },
});
