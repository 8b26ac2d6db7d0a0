import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { ColorName } from "@/constants/colors";
import { BUTTON_HEIGHT, MIN_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { ThemedText } from "./ThemedText";

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANTS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "surfaceRaised", foreground: "text" },
  danger: { background: "dangerSurface", foreground: "danger" },
  plain: { foreground: "accentText" },
} satisfies Record<string, ButtonColors>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  isSmall?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  iconColor,
  spokenLabel,
  isSmall,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const enabledColors: ButtonColors = VARIANTS[variant];
  const { background, foreground }: ButtonColors =
    isDisabled ?
      {
        background: enabledColors.background && "surfaceRaised",
        foreground: "textSecondary",
      }
    : enabledColors;

  return (
    <ScalePressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={Boolean(isDisabled) || Boolean(isBusy)}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy ?
        <ActivityIndicator color={colors[foreground]} />
      : icon && <Icon name={icon} size={20} color={iconColor ?? foreground} />}
      <ThemedText
        variant={isSmall ? "label" : "strong"}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  small: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
});
