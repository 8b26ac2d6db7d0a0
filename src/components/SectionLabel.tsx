import { StyleSheet } from "react-native";
import { ThemedText } from "./ThemedText";

export function SectionLabel({ children }: { children: string }) {
  return (
    <ThemedText
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.label}
    >
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingHorizontal: 4 },
});
