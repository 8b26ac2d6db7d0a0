import { StyleSheet, View } from "react-native";
import { ThemedText } from "./ThemedText";

/** A card's title with a detail at its right, or below it where it does not fit. */
export function TitleRow({
  title,
  detail,
}: {
  title: string;
  detail: string | null;
}) {
  return (
    <View style={styles.row}>
      <ThemedText variant="strong">{title}</ThemedText>
      {detail !== null && (
        <ThemedText variant="caption" color="textSecondary">
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
