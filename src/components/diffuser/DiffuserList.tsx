import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, SectionList, StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/constants/layout";
import { groupBySpace, type Space } from "@/domain/spaces";
import { useTheme } from "@/hooks/app/use-theme";
import { useRangeCheck } from "@/hooks/bluetooth/use-range";
import { useAllRecords, useSpaces } from "@/hooks/diffusers/use-records";
import { ButtonRow } from "../ButtonRow";
import { SCROLL_PROPS } from "../Screen";
import { DiffuserRow } from "./DiffuserRow";
import { DiffuserSearch } from "./DiffuserSearch";
import { SpaceHeader } from "./SpaceHeader";

type Props = {
  titleBar: ReactNode;
  /** Hidden during a search, so that the results stay above the keyboard. */
  notices: ReactNode;
  /** Must keep its identity, or every row re-renders. */
  onOpenDetail: (id: string) => void;
  onSwitchPower: (
    diffuserIds: string[],
    isOn: boolean,
    spaceLabel: string | null
  ) => void;
};

export function DiffuserList({
  titleBar,
  notices,
  onOpenDetail,
  onSwitchPower,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState("");
  const records = useAllRecords();
  const spaces = useSpaces(query);
  const sections = useMemo(
    () => spaces.map((space) => ({ ...space, data: space.diffuserIds })),
    [spaces]
  );
  const refreshRanges = useRangeCheck();

  function renderSpaceHeader(space: Space) {
    if (spaces.length === 1 && space.label === null)
      return <View style={styles.unlabelledSpace} />;
    const label = space.label ?? t("list.noSpace");
    // A search shows part of a space, and the only space is what "All on" and "All off" cover.
    const isSwitchable = spaces.length > 1 && query === "";
    return (
      <SpaceHeader
        label={label}
        onSwitchPower={
          isSwitchable ?
            (isOn) => onSwitchPower(space.diffuserIds, isOn, label)
          : undefined
        }
      />
    );
  }

  /** Covers every diffuser in list order, whatever the search shows. */
  function switchAll(isOn: boolean): void {
    const allSpaces = groupBySpace(records.map((record) => record.diffuser));
    onSwitchPower(
      allSpaces.flatMap((space) => space.diffuserIds),
      isOn,
      null
    );
  }

  return (
    <SectionList
      {...SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <DiffuserRow id={item} onPress={onOpenDetail} />
      )}
      renderSectionHeader={({ section }) => renderSpaceHeader(section)}
      // The rows show the scan's progress, so the control is released at once.
      refreshControl={
        <RefreshControl
          refreshing={false}
          onRefresh={refreshRanges}
          tintColor={colors.textSecondary}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {titleBar}
          <ButtonRow
            buttons={[
              {
                variant: "secondary",
                icon: "power",
                iconColor: "accentText",
                label: t("list.allOn"),
                onPress: () => switchAll(true),
              },
              {
                variant: "secondary",
                icon: "moon-outline",
                label: t("list.allOff"),
                onPress: () => switchAll(false),
              },
            ]}
          />
          <DiffuserSearch
            query={query}
            hasResults={sections.length > 0}
            onChange={setQuery}
          />
          {query === "" && notices}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
  unlabelledSpace: { height: 4 },
});
