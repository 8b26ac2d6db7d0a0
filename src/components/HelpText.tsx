import { StyleSheet } from "react-native";
import { ThemedText } from "./ThemedText";

export function HelpText({
  children,
  isCentered,
}: {
  children: string;
  isCentered?: boolean;
}) {
  return (
    <ThemedText
      variant="caption"
      color="textSecondary"
      isCentered={isCentered}
      style={styles.text}
    >
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: 4 } });
