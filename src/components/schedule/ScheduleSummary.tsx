import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getTankColorName } from "@/constants/colors";
import type { DiffuserRecord } from "@/domain/diffuser";
import { getIntensitySteps } from "@/domain/effective-profile";
import type { WeekPosition } from "@/domain/week-timeline";
import { useTheme } from "@/hooks/app/use-theme";
import { ThemedText } from "../ThemedText";
import {
  formatScheduleIntensity,
  formatScheduleTitle,
  formatSlot,
} from "./format-schedule";
import { TitleRow } from "../TitleRow";
import { WeekChart } from "./WeekChart";

type Props = { record: DiffuserRecord; position?: WeekPosition };

/** The confirmed schedule, exactly as the diffuser holds it. */
export function ScheduleSummary({ record, position }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { schedule } = record;

  if (schedule.slots.length === 0) {
    return (
      <>
        <ThemedText color="textSecondary">
          {t("detail.noScheduleMessage")}
        </ThemedText>
        <WeekChart slots={[]} position={position} />
      </>
    );
  }

  return (
    <>
      <TitleRow
        title={formatScheduleTitle(t, schedule)}
        detail={formatScheduleIntensity(
          t,
          schedule,
          getIntensitySteps(record).length
        )}
      />
      <WeekChart slots={schedule.slots} position={position} />
      <View style={styles.legend}>
        {schedule.slots.map((slot) => (
          <View key={`${slot.tank}/${slot.index}`} style={styles.entry}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[getTankColorName(slot.tank)] },
              ]}
            />
            <ThemedText variant="caption" style={styles.entryText}>
              {formatSlot(t, slot, schedule, record.tankLevels.length)}
            </ThemedText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 4 },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
  },
  entryText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
