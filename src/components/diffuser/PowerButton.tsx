import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { PowerState } from "@/domain/diffuser";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon } from "../Icon";
import { ScalePressable } from "../ScalePressable";
import { ThemedText } from "../ThemedText";

type Props = { power: PowerState; isSwitching: boolean; onPress: () => void };

export function PowerButton({ power, isSwitching, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOn = power === "on";
  const foreground = isOn ? "onAccent" : "text";

  return (
    <ScalePressable
      role="switch"
      aria-label={t("power.label")}
      aria-checked={isOn}
      aria-busy={isSwitching}
      disabled={isSwitching}
      onPress={onPress}
      style={styles.control}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: isOn ? colors.accent : colors.surfaceRaised },
        ]}
      >
        {isSwitching ?
          <ActivityIndicator color={colors[foreground]} />
        : <Icon name="power" size={30} color={foreground} />}
      </View>
      <ThemedText variant="caption" color="textSecondary" isCentered>
        {t(`power.${isSwitching ? "switching" : power}`)}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: "center", gap: 4 },
  circle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: "center",
    justifyContent: "center",
  },
});
