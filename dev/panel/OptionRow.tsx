import { Pressable, StyleSheet, Text, View } from "react-native";
import { PALETTES } from "@/constants/colors";

type Props<T> = {
  title: string;
  options: readonly T[];
  selected?: T;
  getLabel?: (option: T) => string;
  onSelect: (option: T) => void;
};

export function OptionRow<T>({
  title,
  options,
  selected,
  getLabel = String,
  onSelect,
}: Props<T>) {
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={getLabel(option)}
            role="button"
            aria-label={`${title}: ${getLabel(option)}`}
            onPress={() => onSelect(option)}
            style={[
              styles.option,
              option === selected && styles.selectedOption,
            ]}
          >
            <Text
              style={option === selected ? styles.selectedLabel : styles.label}
            >
              {getLabel(option)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const colors = PALETTES.dark;

const styles = StyleSheet.create({
  row: { gap: 6 },
  title: { color: colors.textSecondary, fontSize: 13 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: 8,
    padding: 10,
  },
  selectedOption: { backgroundColor: colors.tank2 },
  label: { color: colors.text },
  selectedLabel: { color: colors.onAccent },
});
