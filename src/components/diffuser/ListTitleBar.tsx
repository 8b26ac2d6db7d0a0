import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../IconButton";
import { ThemedText } from "../ThemedText";

export function ListTitleBar({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.titleBar}>
      <ThemedText role="heading" variant="display">
        {t("list.title")}
      </ThemedText>
      <IconButton
        shape="circle"
        icon="settings-outline"
        color="text"
        label={t("settings.title")}
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 8,
  },
});
