import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { ThemedText } from "../ThemedText";

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 8, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({
  value,
  total,
}: {
  value: number;
  total: number;
}) {
  const { colors } = useTheme();
  const size = useLayout().isShort ? 104 : 128;

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.surfaceRaised} />
          {value > 0 && (
            <Circle
              {...RING}
              stroke={value === total ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * value) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <ThemedText
        variant={total < 10 ? "display" : "title"}
        allowFontScaling={false}
      >{`${value}/${total}`}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
