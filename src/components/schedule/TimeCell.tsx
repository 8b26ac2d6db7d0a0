import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CELL_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import type { TimeOfDay } from "@/domain/time-of-day";
import { useTheme } from "@/hooks/app/use-theme";
import { joinParts } from "../format-text";
import { ScalePressable } from "../ScalePressable";
import { ThemedText } from "../ThemedText";

type Props = {
  time: TimeOfDay;
  label: string;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
};

export function TimeCell({ time, label, isOpen, isInvalid, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor =
    isInvalid ? colors.dangerSurface : colors.surfaceRaised;
  const closedBorderColor = isInvalid ? colors.danger : backgroundColor;

  return (
    <ScalePressable
      role="button"
      aria-label={joinParts(
        [label, isInvalid && t("schedule.invalidSlot")],
        ", "
      )}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[
        styles.cell,
        {
          backgroundColor,
          borderColor: isOpen ? colors.accentText : closedBorderColor,
        },
      ]}
    >
      <ThemedText variant="value">{time}</ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: CELL_RADIUS,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
