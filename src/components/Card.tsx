import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_GAP, CARD_PADDING, CARD_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";

export function useCardStyle() {
  return [styles.card, { backgroundColor: useTheme().colors.surface }];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: CARD_GAP },
});
