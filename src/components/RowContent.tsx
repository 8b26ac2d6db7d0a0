import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import type { TextVariant } from "@/constants/typography";
import { useLayout } from "@/hooks/app/use-layout";
import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";

type Props = {
  icon?: IconName;
  iconColor?: ColorName;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  detail?: string;
  trailingText?: string;
  children?: ReactNode;
};

/** An icon, a label with an optional second line, and trailing content. */
export function RowContent({
  icon,
  iconColor,
  label,
  variant,
  color,
  detail,
  trailingText,
  children,
}: Props) {
  const { isLargeText } = useLayout();
  const trailingElement = trailingText !== undefined && (
    <ThemedText
      variant="caption"
      color="textSecondary"
      style={!isLargeText && styles.trailingText}
    >
      {trailingText}
    </ThemedText>
  );

  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={iconColor ?? color} />}
      <View style={styles.labels}>
        <ThemedText variant={variant} color={color}>
          {label}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {detail}
          </ThemedText>
        )}
        {isLargeText && trailingElement}
      </View>
      {!isLargeText && trailingElement}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  labels: { flex: 1 },
  trailingText: { maxWidth: "45%", textAlign: "right" },
});
