import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> & {
  role: Role;
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: it sinks and dims while pressed. */
export function ScalePressable({ style, ...pressableProps }: Props) {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 70 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
    />
  );
}
