import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import type { ColorName } from "@/constants/colors";
import { CELL_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { ScalePressable } from "./ScalePressable";
import { ThemedText } from "./ThemedText";

type Props = {
  role: "radio" | "checkbox";
  label: string;
  spokenLabel?: string;
  isSelected: boolean;
  selectedColors?: { background: ColorName; foreground: ColorName };
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

const ACCENT_COLORS = { background: "accent", foreground: "onAccent" } as const;

export function Chip({
  role,
  label,
  spokenLabel,
  isSelected,
  selectedColors = ACCENT_COLORS,
  onPress,
  style,
}: Props) {
  const { colors } = useTheme();
  const unselectedColor = role === "checkbox" ? "textSecondary" : "text";
  return (
    <ScalePressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor:
            colors[isSelected ? selectedColors.background : "surfaceRaised"],
        },
        style,
      ]}
    >
      <ThemedText
        variant={isSelected ? "label" : "caption"}
        color={isSelected ? selectedColors.foreground : unselectedColor}
        isCentered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    borderRadius: CELL_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 15, fontVariant: ["tabular-nums"] },
});
