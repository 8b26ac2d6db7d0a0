import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CheckboxRow } from "@/components/CheckboxRow";
import { DiffuserSearch } from "@/components/diffuser/DiffuserSearch";
import { HelpText } from "@/components/HelpText";
import { Hero } from "@/components/Hero";
import { IconRings } from "@/components/IconRings";
import { CopyTargetRow } from "@/components/schedule/CopyTargetRow";
import { ScheduleSummary } from "@/components/schedule/ScheduleSummary";
import { Screen, ScreenFrame, SCROLL_PROPS } from "@/components/Screen";
import { CARD_GAP } from "@/constants/layout";
import { createScheduleTemplate } from "@/domain/schedule-copy";
import { validateDraft } from "@/domain/schedule-validation";
import { useSpaces } from "@/hooks/diffusers/use-records";
import type { ScreenProps } from "./routes";
import { withRecord, type RecordProps } from "./with-record";

function CopySchedule({
  navigation,
  record,
}: ScreenProps<"CopySchedule"> & RecordProps) {
  const { t } = useTranslation();
  const sourceId = record.diffuser.id;
  const template = useMemo(() => createScheduleTemplate(record), [record]);
  const [query, setQuery] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const sections = useSpaces(query)
    .map((space) => ({
      ...space,
      data: space.diffuserIds.filter((id) => id !== sourceId),
    }))
    .filter(({ data }) => data.length > 0);

  function getCheckedState(ids: string[]): boolean | "mixed" {
    const selectedCount = ids.filter((id) => selectedIds.includes(id)).length;
    return selectedCount === ids.length || (selectedCount > 0 && "mixed");
  }

  function toggleIds(ids: string[]): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setSelectedIds(
      getCheckedState(ids) === true ? otherIds : [...otherIds, ...ids]
    );
  }

  /** Leaves detail, which releases its connection for the run. */
  function startCopy(): void {
    const request = {
      diffuserIds: selectedIds,
      operation: { type: "copySchedule" as const, template },
      spaceLabel: null,
    };
    navigation.reset({
      index: 1,
      routes: [
        { name: "DiffuserList" },
        { name: "BulkRun", params: { request } },
      ],
    });
  }

  if (validateDraft(template.draft).length > 0) {
    return (
      <Screen
        footer={
          <Button
            label={t("detail.editSchedule")}
            onPress={() =>
              navigation.replace("ScheduleEditor", { id: sourceId })
            }
          />
        }
      >
        <Hero
          isFilling
          illustration={<IconRings icon="copy-outline" isMuted />}
          title={t("copy.invalidTitle")}
          message={t("copy.invalidMessage")}
        />
      </Screen>
    );
  }

  const count = selectedIds.length;
  return (
    <ScreenFrame
      footer={
        <Button
          label={count > 0 ? t("copy.submit", { count }) : t("copy.choose")}
          isDisabled={count === 0}
          onPress={startCopy}
        />
      }
    >
      <SectionList
        {...SCROLL_PROPS}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyExtractor={(id) => id}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card>
              <ScheduleSummary record={record} />
            </Card>
            <HelpText>{t("copy.help")}</HelpText>
            <DiffuserSearch
              query={query}
              hasResults={sections.length > 0}
              onChange={setQuery}
            />
          </View>
        }
        renderSectionHeader={({ section: { label, data } }) => (
          <View style={styles.section}>
            <CheckboxRow
              isFirst
              isHeading
              label={
                label === null ?
                  t("copy.selectUnlabelled")
                : t("copy.selectSpace", { name: label })
              }
              checked={getCheckedState(data)}
              onPress={() => toggleIds(data)}
            />
          </View>
        )}
        renderItem={({ item: id, index, section }) => (
          <CopyTargetRow
            id={id}
            template={template}
            isSelected={selectedIds.includes(id)}
            isLast={index === section.data.length - 1}
            onToggle={() => toggleIds([id])}
          />
        )}
      />
    </ScreenFrame>
  );
}

export const CopyScheduleScreen =
  withRecord<ScreenProps<"CopySchedule">>(CopySchedule);

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  section: { marginTop: CARD_GAP },
});
