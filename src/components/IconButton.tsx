import { StyleSheet } from "react-native";
import type { ColorName } from "@/constants/colors";
import { CELL_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  shape?: "circle" | "cell";
  isDisabled?: boolean;
  isExpanded?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = "textSecondary",
  shape,
  isDisabled,
  isExpanded,
}: Props) {
  const { colors } = useTheme();
  return (
    <ScalePressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        shape && [styles[shape], { backgroundColor: colors.surfaceRaised }],
      ]}
    >
      <Icon name={icon} color={isDisabled ? "border" : color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: { borderRadius: MIN_TARGET_SIZE / 2 },
  cell: { borderRadius: CELL_RADIUS },
});
