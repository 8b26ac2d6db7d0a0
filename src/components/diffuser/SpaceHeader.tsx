import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { IconButton } from "../IconButton";
import { SectionLabel } from "../SectionLabel";

type Props = { label: string; onSwitchPower?: (isOn: boolean) => void };

export function SpaceHeader({ label, onSwitchPower }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionLabel>{label}</SectionLabel>
      {onSwitchPower && (
        <View style={styles.buttons}>
          <IconButton
            icon="power"
            color="accentText"
            label={t("list.spaceOn", { name: label })}
            onPress={() => onSwitchPower(true)}
          />
          <IconButton
            icon="moon-outline"
            label={t("list.spaceOff", { name: label })}
            onPress={() => onSwitchPower(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -4,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  buttons: { flexDirection: "row" },
});
