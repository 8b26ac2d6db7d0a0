import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from "react-native-reanimated";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { useTheme } from "@/hooks/app/use-theme";

const FULL_BOUNDS = { x: 0, y: 0, width: 150, height: 156 };
const BODY_BOUNDS = { x: 46, y: 59, width: 58, height: 96 };

const DRIFT: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 1, transform: [{ translateY: 0 }] },
    to: { opacity: 0.55, transform: [{ translateY: -4 }] },
  },
  animationDuration: 1800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
};

type Props = {
  /** "icon" is the body alone; "idle" and "off" leave the space of the mist empty. */
  variant: "misting" | "idle" | "off" | "icon";
  height: number;
};

export function DiffuserDrawing({ variant, height }: Props) {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const id = useId();
  const bounds = variant === "icon" ? BODY_BOUNDS : FULL_BOUNDS;
  const svgProps = {
    width: (height * bounds.width) / bounds.height,
    height,
    viewBox: `${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`,
  };
  const lightColor = variant === "off" ? colors.textSecondary : colors.tank1;

  return (
    <View aria-hidden>
      <Svg {...svgProps}>
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop
              offset={0}
              stopColor={colors.accent}
              stopOpacity={variant === "misting" ? 0.42 : 0.18}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}body`}>
            <Stop offset={0} stopColor={colors.border} />
            <Stop
              offset={colorScheme === "dark" ? 1 : 0.6}
              stopColor={colors.surface}
            />
          </LinearGradient>
        </Defs>
        {(variant === "misting" || variant === "idle") && (
          <Circle cx={75} cy={81} r={75} fill={`url(#${id}glow)`} />
        )}
        <Rect
          x={66}
          y={60}
          width={18}
          height={9}
          rx={3}
          fill={colors.textSecondary}
        />
        <Path
          d="M68 67h14c12 0 20 9 20 21v55c0 6-5 11-11 11H59c-6 0-11-5-11-11V88c0-12 8-21 20-21z"
          fill={`url(#${id}body)`}
          stroke={colors.border}
        />
        <Rect x={48} y={127} width={54} height={2} fill={lightColor} />
        <Circle cx={75} cy={140} r={3} fill={lightColor} />
      </Svg>
      {variant === "misting" && (
        <Animated.View style={[styles.mist, !isMotionReduced && DRIFT]}>
          <Svg {...svgProps}>
            <G
              fill="none"
              stroke={colors.tank1}
              strokeWidth={2.5}
              strokeLinecap="round"
            >
              <Path d="M75 55c-8-9-1-15 2-22s-9-14-4-23c1-3 3-4 5-6" />
              <Path d="M64 55c-7-6-2-13-6-19s-10-10-7-17" opacity={0.5} />
              <Path d="M86 55c7-6 2-13 6-19s10-9 8-16" opacity={0.5} />
            </G>
          </Svg>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mist: { position: "absolute" } });
