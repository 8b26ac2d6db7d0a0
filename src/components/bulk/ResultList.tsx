import type { ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import type { BulkResult, BulkRun } from "@/domain/bulk-run";
import type { BulkProgress } from "@/operations/run-bulk-operation";
import { getGroupPosition } from "../GroupedRow";
import { SCROLL_PROPS } from "../Screen";
import { ResultRow, type ResultStatus } from "./ResultRow";

function getResultStatus(
  { diffuserId, outcome }: BulkResult,
  progress: BulkProgress | null
): ResultStatus {
  if (!progress || outcome === "updated") return outcome;
  if ("diffuserId" in progress && progress.diffuserId === diffuserId)
    return "active";
  return outcome === "skipped" ? "waiting" : outcome;
}

type Props = { run: BulkRun; progress: BulkProgress | null; header: ReactNode };

/** The diffusers that remain, then those that were updated. */
export function ResultList({ run, progress, header }: Props) {
  const sections = [
    {
      key: "remaining",
      data: run.results.filter(({ outcome }) => outcome !== "updated"),
    },
    {
      key: "updated",
      data: run.results.filter(({ outcome }) => outcome === "updated"),
    },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      {...SCROLL_PROPS}
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      keyExtractor={({ diffuserId }) => diffuserId}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={() => <View style={styles.gap} />}
      renderItem={({ item, index, section }) => (
        <ResultRow
          {...getGroupPosition(index, section.data.length)}
          diffuserId={item.diffuserId}
          status={getResultStatus(item, progress)}
          operation={run.operation}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  gap: { height: CARD_GAP },
});
