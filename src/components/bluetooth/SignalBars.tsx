import Svg, { Rect } from "react-native-svg";
import type { SignalStrength } from "@/domain/signal-strength";
import { useTheme } from "@/hooks/app/use-theme";

export function SignalBars({ strength }: { strength: SignalStrength }) {
  const { colors } = useTheme();
  return (
    <Svg width={14} height={13} viewBox="0 0 14 13">
      {[1, 2, 3].map((bar) => (
        <Rect
          key={bar}
          x={(bar - 1) * 5}
          y={12 - bar * 4}
          width={3.5}
          height={bar * 4 + 1}
          rx={1}
          fill={bar <= strength ? colors.success : colors.border}
        />
      ))}
    </Svg>
  );
}
