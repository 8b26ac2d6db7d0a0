import { useEffect, useId } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { getTankColorName } from "@/constants/colors";
import type { TankStatus } from "@/domain/tank-status";
import { useTheme } from "@/hooks/app/use-theme";

const WIDTH = 60;
const HEIGHT = 104;
const FULL_LEVEL_Y = 30;
const OUTLINE =
  "M20 18h20v8c0 3 2 5 5 6 9 4 15 10 15 19v41c0 7-5 12-12 12H12c-7 0-12-5-12-12V51c0-9 6-15 15-19 3-1 5-3 5-6z";

const AnimatedPath = Animated.createAnimatedComponent(Path);

function createOilPath(oilPercent: number): string {
  "worklet";
  const y = HEIGHT - ((HEIGHT - FULL_LEVEL_Y) * oilPercent) / 100;
  // The wave flattens as the level falls, so an empty bottle shows no oil.
  const wave = Math.min(4, oilPercent / 2);
  return `M0 ${y}C20 ${y - wave} 38 ${y + wave * 1.5} ${WIDTH} ${y + wave / 2}V${HEIGHT}H0z`;
}

type Props = {
  height: number;
  status: Pick<TankStatus, "tank" | "oilPercent" | "isLow">;
};

export function Bottle({ height, status: { tank, oilPercent, isLow } }: Props) {
  const { colors } = useTheme();
  const clipId = useId();
  const animatedPercent = useSharedValue(oilPercent);
  const animatedProps = useAnimatedProps(() => ({
    d: createOilPath(animatedPercent.get()),
  }));

  useEffect(() => {
    animatedPercent.set(withTiming(oilPercent, { duration: 300 }));
  }, [animatedPercent, oilPercent]);

  return (
    <View aria-hidden>
      <Svg
        width={(height * WIDTH) / HEIGHT}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={OUTLINE} />
          </ClipPath>
        </Defs>
        <Rect
          x={16}
          y={0}
          width={28}
          height={16}
          rx={4}
          fill={colors.textSecondary}
        />
        <Path d={OUTLINE} fill={colors.surfaceRaised} />
        <G clipPath={`url(#${clipId})`}>
          <AnimatedPath
            animatedProps={animatedProps}
            fill={colors[isLow ? "danger" : getTankColorName(tank)]}
          />
        </G>
        <Rect
          x={8}
          y={52}
          width={4}
          height={35}
          rx={2}
          fill={colors.highlight}
          opacity={0.35}
        />
      </Svg>
    </View>
  );
}
