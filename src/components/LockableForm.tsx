import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";

type Props = { isLocked: boolean; children: ReactNode };

/** Dims its fields and takes no input while a save is in progress. */
export function LockableForm({ isLocked, children }: Props) {
  return (
    <View
      aria-hidden={isLocked}
      style={[styles.form, isLocked && styles.locked]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: CARD_GAP },
  locked: { opacity: 0.5, pointerEvents: "none" },
});
