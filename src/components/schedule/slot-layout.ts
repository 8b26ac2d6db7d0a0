import { MIN_TARGET_SIZE } from "@/constants/layout";
import { useLayout } from "@/hooks/app/use-layout";

export const SLOT_CARD_PADDING = 12;
export const SLOT_COLUMN_GAP = 6;
export const TANK_COLUMN_WIDTH = 2 * MIN_TARGET_SIZE;
export const BUTTONS_COLUMN_WIDTH = 2 * MIN_TARGET_SIZE - 10;

/** True when the tank picker and the buttons need a line of their own under the times. */
export function useIsSlotRowStacked(hasTankChoice: boolean): boolean {
  const { contentWidth, fontScale } = useLayout();
  const controlsWidth =
    BUTTONS_COLUMN_WIDTH +
    (hasTankChoice ? TANK_COLUMN_WIDTH + SLOT_COLUMN_GAP : 0);
  const minTimesWidth = 2 * 70 * fontScale + SLOT_COLUMN_GAP;
  return (
    contentWidth - 2 * SLOT_CARD_PADDING - controlsWidth - SLOT_COLUMN_GAP <
    minTimesWidth
  );
}
