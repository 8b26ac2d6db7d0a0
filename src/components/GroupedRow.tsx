import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_PADDING, CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";

export type GroupPosition = { isFirst?: boolean; isLast?: boolean };

export function getGroupPosition(
  index: number,
  rowCount: number
): GroupPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a card. Each row draws its own part, so the card also works in a virtualized list. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupPosition & { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  separator: { height: StyleSheet.hairlineWidth },
});
