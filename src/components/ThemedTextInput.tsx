import { useState, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { BUTTON_HEIGHT, CELL_RADIUS } from "@/constants/layout";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useTheme } from "@/hooks/app/use-theme";

export type ThemedTextInputProps = Omit<
  TextInputProps,
  "onFocus" | "onBlur"
> & { label: string; isInvalid?: boolean; ref?: Ref<TextInput> };

export function ThemedTextInput({
  label,
  isInvalid,
  style,
  ...inputProps
}: ThemedTextInputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.surfaceRaised;

  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      {...inputProps}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.surfaceRaised,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: on iOS it shifts the text of a single-line input downward.
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.strong.fontSize,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: CELL_RADIUS,
    borderWidth: 1.5,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
