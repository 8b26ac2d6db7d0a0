import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

type Props = { label: string; icon?: IconName; isHighlighted?: boolean };

export function Pill({ label, icon, isHighlighted }: Props) {
  const { colors } = useTheme();
  const color = isHighlighted ? "accentText" : "textSecondary";
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor:
            isHighlighted ? colors.accentSurface : colors.surfaceRaised,
        },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <ThemedText variant="label" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 999,
  },
});
