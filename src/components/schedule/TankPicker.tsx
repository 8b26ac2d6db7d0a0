import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CELL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Chip } from "../Chip";
import { joinParts } from "../format-text";

const TANK_2_COLORS = { background: "tank2", foreground: "surface" } as const;

type Props = {
  tank: number;
  slotName?: string;
  onChange: (tank: number) => void;
};

export function TankPicker({ tank, slotName, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      style={[styles.picker, { backgroundColor: colors.surfaceRaised }]}
    >
      {[1, 2].map((option) => (
        <Chip
          key={option}
          role="radio"
          label={String(option)}
          spokenLabel={joinParts(
            [slotName, t("common.tank", { tank: option })],
            ", "
          )}
          isSelected={option === tank}
          selectedColors={option === 2 ? TANK_2_COLORS : undefined}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", borderRadius: CELL_RADIUS },
});
