import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { IconButton } from "./IconButton";

type Props = {
  label: string;
  spokenValue: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

/** A slider over whole numbers, with minus and plus buttons. */
export function StepSlider({
  label,
  spokenValue,
  value,
  minimum,
  maximum,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <IconButton
        shape="cell"
        icon="remove"
        color="text"
        label={t("common.decrease", { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Slider
        role="slider"
        accessibilityLabel={label}
        accessibilityValue={{ text: spokenValue }}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={1}
        tapToSeek
        thumbSize={24}
        onValueChange={(nextValue) =>
          Math.round(nextValue) !== value && onChange(Math.round(nextValue))
        }
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <IconButton
        shape="cell"
        icon="add"
        color="text"
        label={t("common.increase", { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
