import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { useLayout } from "@/hooks/app/use-layout";

const GAP = 4;
/** A chip may take this much of the gap, which fits seven weekdays on a 360-point phone. */
const GAP_TOLERANCE = 1;

type Props = {
  /** In descending order; the first count whose cells are wide enough is used. */
  columnCounts: number[];
  /** The padding on each side between the screen margin and the grid. */
  inset?: number;
  children: ReactNode;
};

export function ChipGrid({ columnCounts, inset = 0, children }: Props) {
  const { contentWidth, fontScale } = useLayout();
  const minCellWidth = MIN_TARGET_SIZE * Math.max(1, fontScale * 0.85);
  const columnCount =
    columnCounts.find(
      (count) =>
        (contentWidth - 2 * inset + GAP) / count - GAP >=
        minCellWidth - GAP_TOLERANCE
    ) ?? Math.min(...columnCounts);

  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        // Rounded down, because seven widths of 100/7 % can add up to more than the row.
        <View
          style={[
            styles.cell,
            { width: `${Math.floor(10_000 / columnCount) / 100}%` },
          ]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
