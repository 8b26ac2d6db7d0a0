import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { getTankColorName } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";
import type { Slot } from "@/domain/schedule";
import { MINUTES_PER_DAY } from "@/domain/time-of-day";
import { listDaySegments, type WeekPosition } from "@/domain/week-timeline";
import { WEEKDAY_INDEXES } from "@/domain/weekdays";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { ThemedText } from "../ThemedText";
import { formatSpokenWeek, formatWeekday } from "./format-schedule";

const ROW_HEIGHT = 16;
const BAR = { y: 3, height: 10, rx: 5 };
const AXIS_LABELS = ["00", "06", "12", "18", "24"];
/** Keeps a five-minute slot visible. */
const MIN_BAR_MINUTES = 12;

const formatDayFraction = (minutes: number) =>
  `${(minutes * 100) / MINUTES_PER_DAY}%`;

type Props = { slots: Slot[]; position?: WeekPosition };

export function WeekChart({ slots, position }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labelWidth = 36 * Math.min(useLayout().fontScale, 1.5);
  const segments = slots.flatMap(listDaySegments);

  return (
    <View
      accessible
      role="img"
      aria-label={formatSpokenWeek(t, segments)}
      style={styles.chart}
    >
      {WEEKDAY_INDEXES.map((weekday) => {
        const isToday = position?.weekday === weekday;
        return (
          <View key={weekday} style={styles.row}>
            <ThemedText
              variant="axis"
              color={isToday ? "text" : "textSecondary"}
              style={[{ width: labelWidth }, isToday && styles.today]}
            >
              {formatWeekday(t, weekday, "short")}
            </ThemedText>
            <View style={styles.track}>
              <Svg width="100%" height={ROW_HEIGHT}>
                <Rect {...BAR} width="100%" fill={colors.surfaceRaised} />
                {segments
                  .filter((segment) => segment.weekday === weekday)
                  .map(({ start, end, tank }, index) => (
                    <Rect
                      key={index}
                      {...BAR}
                      x={formatDayFraction(start)}
                      width={formatDayFraction(
                        Math.max(end - start, MIN_BAR_MINUTES)
                      )}
                      fill={colors[getTankColorName(tank)]}
                    />
                  ))}
                {isToday && (
                  <Rect
                    x={formatDayFraction(
                      Math.min(
                        position.minuteOfDay,
                        MINUTES_PER_DAY - MIN_BAR_MINUTES
                      )
                    )}
                    width={2}
                    height={ROW_HEIGHT}
                    rx={1}
                    fill={colors.text}
                  />
                )}
              </Svg>
            </View>
          </View>
        );
      })}
      <View style={[styles.axis, { marginLeft: labelWidth }]}>
        {AXIS_LABELS.map((label) => (
          <ThemedText key={label} variant="axis" color="textSecondary">
            {label}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  today: { fontFamily: FONT_FAMILIES.semiBold },
  track: { flex: 1 },
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: 2 },
});
