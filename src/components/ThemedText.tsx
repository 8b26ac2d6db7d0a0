import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/constants/colors";
import { TEXT_VARIANTS, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/app/use-theme";

/** Large type is already legible, and at 200 % one word would not fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  digit: 1.3,
  title: 1.5,
  axis: 1.5,
};

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function ThemedText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
