import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/app/use-theme";
import { GroupedRow, type GroupPosition } from "./GroupedRow";
import type { IconName } from "./Icon";
import { RowContent } from "./RowContent";
import { ScalePressable } from "./ScalePressable";

type Props = GroupPosition & {
  icon: IconName;
  label: string;
  isOn: boolean;
  onPress: () => void;
};

/** For a setting that changes only after another step. A native switch would flip and spring back. */
export function SwitchRow({ icon, label, isOn, onPress, ...position }: Props) {
  const { colors } = useTheme();
  return (
    <GroupedRow {...position}>
      <ScalePressable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={() => onPress()}
      >
        <RowContent icon={icon} label={label}>
          <View
            style={[
              styles.track,
              isOn ?
                {
                  alignItems: "flex-end",
                  backgroundColor: colors.accent,
                  borderColor: colors.accent,
                }
              : { borderColor: colors.textSecondary },
            ]}
          >
            <View
              style={
                isOn ?
                  [styles.thumb, { backgroundColor: colors.highlight }]
                : [styles.offThumb, { backgroundColor: colors.textSecondary }]
              }
            />
          </View>
        </RowContent>
      </ScalePressable>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    justifyContent: "center",
  },
  thumb: { width: 28, height: 28, borderRadius: 14 },
  offThumb: { width: 18, height: 18, borderRadius: 9, marginLeft: 5 },
});
