import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, SectionList, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { DiffuserRow } from "@/components/diffuser/DiffuserRow";
import { DiffuserSearch } from "@/components/diffuser/DiffuserSearch";
import { ListNotices } from "@/components/diffuser/ListNotices";
import { SpaceHeader } from "@/components/diffuser/SpaceHeader";
import {
  UnreadableRecordsNotice,
  UnsavedRecordsNotice,
} from "@/components/diffuser/StorageNotices";
import { Hero } from "@/components/Hero";
import { IconButton } from "@/components/IconButton";
import { IconRings } from "@/components/IconRings";
import { Screen, ScreenFrame, SCROLL_PROPS } from "@/components/Screen";
import { ThemedText } from "@/components/ThemedText";
import { CARD_GAP } from "@/constants/layout";
import type { BulkOperation } from "@/domain/bulk-run";
import type { Space } from "@/domain/spaces";
import { useLayout } from "@/hooks/app/use-layout";
import { useTheme } from "@/hooks/app/use-theme";
import { useRangeCheck } from "@/hooks/bluetooth/use-range";
import {
  useHasLoadFailed,
  useRecordActions,
  useRecordCount,
  useSpaces,
} from "@/hooks/diffusers/use-records";
import type { ScreenProps } from "./routes";

type Props = Pick<ScreenProps<"DiffuserList">, "navigation">;

function TitleBar({ navigation }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.titleBar}>
      <ThemedText role="heading" variant="display">
        {t("list.title")}
      </ThemedText>
      <IconButton
        shape="circle"
        icon="settings-outline"
        color="text"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}

function PopulatedList({ navigation }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState("");
  const diffuserCount = useRecordCount();
  const allSpaces = useSpaces();
  const matchingSpaces = useSpaces(query);
  const sections = useMemo(
    () =>
      matchingSpaces.map((space) => ({ ...space, data: space.diffuserIds })),
    [matchingSpaces]
  );
  const refreshRanges = useRangeCheck();
  const openDetail = useCallback(
    (id: string) => navigation.navigate("DiffuserDetail", { id }),
    [navigation]
  );

  const { dismissLastAdded } = useRecordActions();
  useEffect(
    () => navigation.addListener("blur", dismissLastAdded),
    [navigation, dismissLastAdded]
  );

  function startRun(
    diffuserIds: string[],
    operation: BulkOperation,
    spaceLabel: string | null = null
  ): void {
    navigation.navigate("BulkRun", {
      request: { diffuserIds, operation, spaceLabel },
    });
  }
  const switchAll = (isOn: boolean) =>
    startRun(
      allSpaces.flatMap((space) => space.diffuserIds),
      { type: "setPower", isOn }
    );

  function renderSpaceHeader(space: Space) {
    const isOnlySpace = allSpaces.length === 1;
    if (isOnlySpace && space.label === null)
      return <View style={styles.unlabelledSpace} />;
    const label = space.label ?? t("list.noSpace");
    // A search shows part of a space, and the only space is what "All on" and "All off" cover.
    const isSwitchable = !isOnlySpace && query === "";
    return (
      <SpaceHeader
        label={label}
        onSwitchPower={
          isSwitchable ?
            (isOn) =>
              startRun(space.diffuserIds, { type: "setPower", isOn }, label)
          : undefined
        }
      />
    );
  }

  return (
    <SectionList
      {...SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <DiffuserRow id={item} onPress={openDetail} />}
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
          <TitleBar navigation={navigation} />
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
            diffuserCount={diffuserCount}
            query={query}
            hasResults={sections.length > 0}
            onChange={setQuery}
          />
          <UnsavedRecordsNotice />
          <UnreadableRecordsNotice />
          {query === "" && (
            <ListNotices
              onAddAnother={(spaceLabel) =>
                navigation.navigate("AddDiffuser", { spaceLabel })
              }
              onContinueRun={() => navigation.navigate("BulkRun", {})}
              onUpdateClocks={(diffuserIds) =>
                startRun(diffuserIds, { type: "setClock" })
              }
              onOpenRefillList={() => navigation.navigate("RefillList")}
            />
          )}
        </View>
      }
    />
  );
}

export function DiffuserListScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { loadRecords } = useRecordActions();
  const hasLoadFailed = useHasLoadFailed();
  const diffuserCount = useRecordCount();
  const addButton = (
    <Button
      icon="add"
      label={t("list.add")}
      onPress={() => navigation.navigate("AddDiffuser", { spaceLabel: null })}
    />
  );

  if (hasLoadFailed) {
    return (
      <Screen
        footer={
          <Button
            label={t("common.retry")}
            onPress={() => void loadRecords()}
          />
        }
      >
        <TitleBar navigation={navigation} />
        <Hero
          isFilling
          illustration={<IconRings icon="alert" isMuted />}
          title={t("list.loadFailedTitle")}
          message={t("list.loadFailedMessage")}
        />
      </Screen>
    );
  }

  if (diffuserCount === 0) {
    return (
      <Screen footer={addButton}>
        <TitleBar navigation={navigation} />
        <UnreadableRecordsNotice />
        <Hero
          isFilling
          illustration={
            <DiffuserDrawing variant="misting" height={isShort ? 170 : 236} />
          }
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame footer={addButton}>
      <PopulatedList navigation={navigation} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 8,
  },
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
  unlabelledSpace: { height: 4 },
});
