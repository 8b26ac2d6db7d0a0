import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CELL_RADIUS, MIN_TARGET_SIZE } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Chip } from "./Chip";
import { ChipGrid } from "./ChipGrid";

type Props<T> = {
  label: string;
  options: readonly T[];
  selected: T;
  getOptionLabel: (option: T) => string;
  onSelect: (option: T) => void;
};

export function SegmentedPicker<T>({
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
}: Props<T>) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { isLargeText } = useLayout();
  const labels = options.map(getOptionLabel);

  // Segments have a fixed width and would clip large text.
  if (isLargeText) {
    return (
      <ChipGrid columnCounts={[1]}>
        {options.map((option) => (
          <Chip
            key={getOptionLabel(option)}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === selected}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipGrid>
    );
  }

  // Absent from the library's types. Without them Android reads out "0", "1", "2" and an English hint.
  const androidSpeechProps = {
    testIDS: labels,
    accessibilityHintSeperator: t("common.segmentSeparator"),
  };

  return (
    <SegmentedControl
      {...androidSpeechProps}
      accessibilityLabel={label}
      appearance={colorScheme}
      values={labels}
      selectedIndex={options.indexOf(selected)}
      onChange={({ nativeEvent }) =>
        onSelect(options[nativeEvent.selectedSegmentIndex] ?? selected)
      }
      tintColor={colors.accent}
      backgroundColor={colors.surfaceRaised}
      fontStyle={{
        color: colors.text,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: 15,
      }}
      activeFontStyle={{
        color: colors.onAccent,
        fontFamily: FONT_FAMILIES.semiBold,
        fontSize: 15,
        fontWeight: "normal",
      }}
      tabStyle={styles.tab}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: MIN_TARGET_SIZE, borderRadius: CELL_RADIUS },
  tab: { height: MIN_TARGET_SIZE },
});
