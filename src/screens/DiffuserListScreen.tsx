import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { DiffuserList } from "@/components/diffuser/DiffuserList";
import { ListNotices } from "@/components/diffuser/ListNotices";
import { ListTitleBar } from "@/components/diffuser/ListTitleBar";
import { UnreadableRecordsNotice } from "@/components/diffuser/StorageNotices";
import { Hero } from "@/components/Hero";
import { IconRings } from "@/components/IconRings";
import { Screen, ScreenFrame } from "@/components/Screen";
import type { BulkOperation } from "@/domain/bulk-run";
import { useLayout } from "@/hooks/app/use-layout";
import {
  useHasLoadFailed,
  useRecordActions,
  useRecordCount,
} from "@/hooks/diffusers/use-records";
import type { ScreenProps } from "./routes";

export function DiffuserListScreen({
  navigation,
}: ScreenProps<"DiffuserList">) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const { loadRecords, dismissLastAdded } = useRecordActions();
  const hasLoadFailed = useHasLoadFailed();
  const diffuserCount = useRecordCount();
  const openDetail = useCallback(
    (id: string) => navigation.navigate("DiffuserDetail", { id }),
    [navigation]
  );
  const openAdd = (spaceLabel: string | null) =>
    navigation.navigate("AddDiffuser", { spaceLabel });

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

  const titleBar = (
    <ListTitleBar onOpenSettings={() => navigation.navigate("Settings")} />
  );
  const addButton = (
    <Button icon="add" label={t("list.add")} onPress={() => openAdd(null)} />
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
        {titleBar}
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
        {titleBar}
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
      <DiffuserList
        titleBar={titleBar}
        onOpenDetail={openDetail}
        onSwitchPower={(diffuserIds, isOn, spaceLabel) =>
          startRun(diffuserIds, { type: "setPower", isOn }, spaceLabel)
        }
        notices={
          <ListNotices
            onAddAnother={openAdd}
            onContinueRun={() => navigation.navigate("BulkRun", {})}
            onUpdateClocks={(diffuserIds) =>
              startRun(diffuserIds, { type: "setClock" })
            }
            onOpenRefillList={() => navigation.navigate("RefillList")}
          />
        }
      />
    </ScreenFrame>
  );
}
