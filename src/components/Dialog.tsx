import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { ThemedText } from "./ThemedText";

type Props = {
  title: string;
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
  /** Also called by Android's Back button and the screen reader's escape gesture. */
  onCancel: () => void;
  children?: ReactNode;
};

/** Used instead of `Alert`, which cannot be dismissed from code and would stay above the PIN gate. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.centered,
            {
              paddingTop: insets.top + SCREEN_MARGIN,
              paddingBottom: insets.bottom + SCREEN_MARGIN,
            },
          ]}
        >
          <Card
            accessibilityViewIsModal
            onAccessibilityEscape={onCancel}
            style={[styles.dialog, { borderColor: colors.border }]}
          >
            <ThemedText role="heading" variant="title">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary">{message}</ThemedText>
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              <Button
                variant="secondary"
                label={cancelLabel ?? t("common.cancel")}
                onPress={onCancel}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 20 },
  dialog: {
    width: "100%",
    maxWidth: 400,
    alignSelf: "center",
    padding: 20,
    borderRadius: 24,
    borderWidth: 1,
  },
  actions: { gap: 8, marginTop: 8 },
});
