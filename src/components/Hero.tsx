import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "./ThemedText";

type Props = {
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Centres the block in the free height of the screen. */
  isFilling?: boolean;
};

/** An illustration over a title and one explanatory text. */
export function Hero({ illustration, title, message, isFilling }: Props) {
  return (
    <View style={[styles.hero, isFilling && styles.filling]}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <ThemedText role="heading" variant="title" isCentered>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textSecondary" isCentered style={styles.message}>
          {message}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: 8, paddingVertical: 8 },
  filling: { flexGrow: 1, justifyContent: "center" },
  illustration: { marginBottom: 6 },
  message: { maxWidth: 340, fontVariant: ["tabular-nums"] },
});
