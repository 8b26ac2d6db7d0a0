import { useEffect, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConnectionNotice } from "@/components/diffuser/ConnectionNotice";
import { ForgetRow } from "@/components/diffuser/ForgetRow";
import { PowerButton } from "@/components/diffuser/PowerButton";
import { StatusHeader } from "@/components/diffuser/StatusHeader";
import { UnsavedRecordsNotice } from "@/components/diffuser/StorageNotices";
import { HelpText } from "@/components/HelpText";
import { MenuRow } from "@/components/MenuRow";
import { Notice } from "@/components/Notice";
import { TankCards } from "@/components/oil/TankCards";
import { PendingScheduleNotice } from "@/components/schedule/PendingScheduleNotice";
import { ScheduleSummary } from "@/components/schedule/ScheduleSummary";
import { Screen } from "@/components/Screen";
import { listTankStatuses } from "@/domain/tank-status";
import { getDiffuserTime, getWeekPosition } from "@/domain/week-timeline";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useRetainedConnection } from "@/hooks/bluetooth/use-connection";
import { usePowerSwitch } from "@/hooks/diffusers/use-power-switch";
import { useRecordCount } from "@/hooks/diffusers/use-records";
import type { ScreenProps } from "./routes";
import { withRecord, type RecordProps } from "./with-record";

function DiffuserDetail({
  navigation,
  route,
  record,
}: ScreenProps<"DiffuserDetail"> & RecordProps) {
  const { t } = useTranslation();
  const { id, confirmation } = route.params;
  const { diffuser, pendingSchedule } = record;
  const now = useNow();
  const position = getWeekPosition(
    getDiffuserTime(now, diffuser.utcOffsetMinutes)
  );
  const { connection, reconnect } = useRetainedConnection(id);
  const power = usePowerSwitch(id);
  const canCopy = useRecordCount() > 1 && record.schedule.slots.length > 0;
  const connectionErrorCode =
    connection?.status === "failed" ? connection.errorCode : null;
  // The pending schedule's own notice covers a lost connection, and its Retry reconnects.
  const isErrorCovered =
    pendingSchedule !== null && connectionErrorCode === "disconnected";

  useLayoutEffect(
    () => navigation.setOptions({ title: diffuser.name }),
    [navigation, diffuser.name]
  );
  useEffect(
    () =>
      navigation.addListener("blur", () =>
        navigation.setParams({ confirmation: undefined })
      ),
    [navigation]
  );

  /** Repeats a switch that failed; otherwise connects, which also settles an unknown power state. */
  const retryConnection = () =>
    power.errorCode ? void power.retrySwitch() : reconnect();
  const togglePower = () =>
    diffuser.lastPower === "unknown" ?
      retryConnection()
    : void power.switchPower(diffuser.lastPower === "off");

  return (
    <Screen>
      <StatusHeader
        record={record}
        position={position}
        connection={connection}
        isSwitching={power.isSwitching}
        powerButton={
          <PowerButton
            power={diffuser.lastPower}
            isSwitching={power.isSwitching}
            onPress={togglePower}
          />
        }
      />
      <UnsavedRecordsNotice />
      {confirmation && (
        <Notice
          tone="success"
          title={t(`detail.${confirmation}`)}
          message={
            confirmation === "scheduleSaved" && diffuser.lastPower === "off" ?
              t("detail.savedWhileOff")
            : undefined
          }
          onDismiss={() => navigation.setParams({ confirmation: undefined })}
        />
      )}
      <ConnectionNotice
        diffuser={diffuser}
        errorCode={
          power.errorCode ?? (isErrorCovered ? null : connectionErrorCode)
        }
        onRetry={retryConnection}
      />
      {pendingSchedule && (
        <PendingScheduleNotice
          record={record}
          pending={pendingSchedule}
          onSaved={() =>
            navigation.setParams({ confirmation: "scheduleSaved" })
          }
        />
      )}
      <Card>
        <ScheduleSummary record={record} position={position} />
        <Button
          label={t("detail.editSchedule")}
          onPress={() => navigation.navigate("ScheduleEditor", { id })}
        />
      </Card>
      <TankCards statuses={listTankStatuses(record, now)} />
      {record.reportedProfile.hasUnmanagedTanks && (
        <HelpText>{t("detail.unmanagedTanks")}</HelpText>
      )}
      <View>
        <MenuRow
          isFirst
          icon="water-outline"
          label={t("detail.refill")}
          onPress={() => navigation.navigate("Refill", { id })}
        />
        {canCopy && (
          <MenuRow
            icon="copy-outline"
            label={t("detail.copySchedule")}
            onPress={() => navigation.navigate("CopySchedule", { id })}
          />
        )}
        <MenuRow
          icon="pencil-outline"
          label={t("detail.rename")}
          onPress={() => navigation.navigate("Rename", { id })}
        />
        <ForgetRow diffuser={diffuser} onForgotten={navigation.popToTop} />
      </View>
      {diffuser.firmware !== null && (
        <HelpText isCentered>
          {t("detail.firmware", { version: diffuser.firmware })}
        </HelpText>
      )}
    </Screen>
  );
}

export const DiffuserDetailScreen =
  withRecord<ScreenProps<"DiffuserDetail">>(DiffuserDetail);
