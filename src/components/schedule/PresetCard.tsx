import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PRESET_TIMES } from "@/domain/schedule";
import { Card } from "../Card";
import { ThemedText } from "../ThemedText";
import { formatTimeRange } from "./format-schedule";
import { TankPicker } from "./TankPicker";

type Props = {
  mode: keyof typeof PRESET_TIMES;
  tank: number;
  hasTankChoice: boolean;
  onChangeTank: (tank: number) => void;
};

export function PresetCard({ mode, tank, hasTankChoice, onChangeTank }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <ThemedText variant="title">
          {formatTimeRange(PRESET_TIMES[mode])}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {t(`schedule.presetHelp.${mode}`)}
        </ThemedText>
      </View>
      {hasTankChoice && (
        <View style={styles.tank}>
          <ThemedText aria-hidden variant="caption" color="textSecondary">
            {t("schedule.tank")}
          </ThemedText>
          <TankPicker tank={tank} onChange={onChangeTank} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  labels: { flexGrow: 1, flexBasis: 150, gap: 2 },
  tank: { gap: 4, alignItems: "flex-start" },
});
