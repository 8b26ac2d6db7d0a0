import { StyleSheet, View } from "react-native";
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { Icon, type IconName } from "./Icon";

const PULSE: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scale: 0.8 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 1100,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
};

type Props = { icon: IconName; isPulsing?: boolean; isMuted?: boolean };

export function IconRings({ icon, isPulsing, isMuted }: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const size = useLayout().isShort ? 112 : 180;
  const color = isMuted ? colors.textSecondary : colors.accent;
  const coreSize = size * 0.43;

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Animated.View
        style={[styles.rings, isPulsing && !isMotionReduced && PULSE]}
      >
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle
            cx={50}
            cy={50}
            r={50}
            fill={color}
            opacity={isMuted ? 0.07 : 0.14}
          />
          <Circle
            cx={50}
            cy={50}
            r={35}
            fill={color}
            opacity={isMuted ? 0.1 : 0.2}
          />
        </Svg>
      </Animated.View>
      <View
        style={[
          styles.centered,
          {
            width: coreSize,
            height: coreSize,
            borderRadius: coreSize / 2,
            backgroundColor: color,
          },
        ]}
      >
        <Icon
          name={icon}
          size={coreSize * 0.46}
          color={isMuted ? "background" : "onAccent"}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  rings: { position: "absolute" },
});
