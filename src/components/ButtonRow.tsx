import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import { useLayout } from "@/hooks/app/use-layout";
import { Button, type ButtonProps } from "./Button";

/** Buttons of equal width, stacked at large text sizes and without icons where space is short. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  const { isCompact, isLargeText } = useLayout();
  return (
    <View style={[styles.stack, !isLargeText && styles.row]}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isCompact ? undefined : button.icon}
          style={!isLargeText && styles.equalWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  row: { flexDirection: "row" },
  equalWidth: { flex: 1, paddingHorizontal: 4 },
});
