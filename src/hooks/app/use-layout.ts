import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/constants/layout";

const COMPACT_WIDTH = 320;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return {
    contentWidth,
    fontScale,
    /** A narrow phone or large text: side-by-side content stacks. */
    isCompact: contentWidth / fontScale < COMPACT_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
