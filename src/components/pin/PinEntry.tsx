import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { PIN_LENGTH } from "@/domain/pin";
import { useLayout } from "@/hooks/app/use-layout";
import { useSystem } from "@/hooks/app/use-system";
import { useTheme } from "@/hooks/app/use-theme";
import { DiffuserDrawing } from "../diffuser/DiffuserDrawing";
import { ThemedText } from "../ThemedText";
import { PinKeypad } from "./PinKeypad";

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];

type Props = {
  title: string;
  helpText?: string;
  errorText?: string;
  isDisabled?: boolean;
  /** Resolving to false shakes the field. */
  onComplete: (pin: string) => Promise<boolean>;
};

export function PinEntry({
  title,
  helpText,
  errorText,
  isDisabled = false,
  onComplete,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const system = useSystem();
  // The ref takes taps that arrive before the next render; the state only draws the dots.
  const digitsRef = useRef("");
  const [digitCount, setDigitCount] = useState(0);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }],
  }));

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function changeDigits(digits: string): Promise<void> {
    const isChecking = digitsRef.current.length === PIN_LENGTH;
    if (isChecking) return;
    system.playHaptic("tap");
    setDigits(digits);
    if (digits.length < PIN_LENGTH) return;

    const isAccepted = await onComplete(digits);
    setDigits("");
    if (isAccepted) return;
    system.playHaptic("error");
    shakeOffset.set(
      withSequence(
        ...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 60 }))
      )
    );
  }

  return (
    <View style={[styles.entry, isShort && styles.shortEntry]}>
      {!isShort && <DiffuserDrawing variant="misting" height={120} />}
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      <Animated.View
        accessible
        role="status"
        aria-label={t("pin.progress", { digitCount })}
        style={[styles.dots, shakeStyle]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < digitCount ?
                { backgroundColor: colors.tank1, borderColor: colors.tank1 }
              : { borderColor: colors.textSecondary },
            ]}
          />
        ))}
      </Animated.View>
      <ThemedText
        variant="caption"
        color={errorText ? "danger" : "textSecondary"}
        isCentered
        style={styles.message}
      >
        {errorText ?? helpText}
      </ThemedText>
      <PinKeypad
        isDisabled={isDisabled}
        onDigit={(digit) => void changeDigits(digitsRef.current + digit)}
        onDelete={() => void changeDigits(digitsRef.current.slice(0, -1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
  },
  shortEntry: { gap: 8 },
  dots: { flexDirection: "row", gap: 18, paddingVertical: 4 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
  // Two lines are reserved, so that the keypad does not move when a message appears.
  message: { minHeight: 38, maxWidth: 290, fontVariant: ["tabular-nums"] },
});
