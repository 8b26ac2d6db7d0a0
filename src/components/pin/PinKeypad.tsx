import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon } from "../Icon";
import { ScalePressable } from "../ScalePressable";
import { ThemedText } from "../ThemedText";

const COLUMN_GAP = 26;

type Props = {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

export function PinKeypad({ isDisabled, onDigit, onDelete }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const size = isShort ? 62 : 76;
  const keyStyle = [
    styles.key,
    { width: size, height: size, borderRadius: size / 2 },
  ];

  const renderDigit = (digit: string) => (
    <ScalePressable
      key={digit}
      role="button"
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, { backgroundColor: colors.surface }]}
    >
      <ThemedText variant="digit">{digit}</ThemedText>
    </ScalePressable>
  );

  return (
    <View
      style={[
        styles.keypad,
        { width: 3 * size + 2 * COLUMN_GAP + 1, rowGap: isShort ? 8 : 16 },
        isDisabled && styles.disabled,
      ]}
    >
      {[..."123456789"].map(renderDigit)}
      <View style={keyStyle} />
      {renderDigit("0")}
      <ScalePressable
        role="button"
        aria-label={t("pin.deleteDigit")}
        disabled={isDisabled}
        onPress={onDelete}
        style={keyStyle}
      >
        <Icon name="backspace-outline" size={26} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: "row", flexWrap: "wrap", columnGap: COLUMN_GAP },
  key: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.35 },
});
