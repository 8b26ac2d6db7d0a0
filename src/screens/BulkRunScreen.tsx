import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { BluetoothNotice } from "@/components/bluetooth/BluetoothNotice";
import { BluetoothPrompt } from "@/components/bluetooth/BluetoothPrompt";
import { BluetoothStarting } from "@/components/bluetooth/BluetoothStarting";
import { formatRunTitle } from "@/components/bulk/format-bulk-run";
import { ResultList } from "@/components/bulk/ResultList";
import { RunHeading } from "@/components/bulk/RunHeading";
import { Button, type ButtonProps } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { FailureNotice } from "@/components/FailureNotice";
import { Hero } from "@/components/Hero";
import { IconRings } from "@/components/IconRings";
import { Screen, ScreenFrame } from "@/components/Screen";
import {
  isRunResumable,
  listRemainingIds,
  type BulkRun,
} from "@/domain/bulk-run";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useBluetoothStatus } from "@/hooks/bluetooth/use-bluetooth";
import { useBulkRunStarter, useBulkRunState } from "@/hooks/bulk/use-bulk-run";
import type { ScreenProps } from "./routes";

export function BulkRunScreen({ navigation, route }: ScreenProps<"BulkRun">) {
  const { t } = useTranslation();
  const { request } = route.params;
  const {
    run,
    progress,
    isOpen,
    isStopping,
    startErrorCode,
    hasSaveFailed,
    actions,
  } = useBulkRunState();
  const startPass = useBulkRunStarter(request);
  const bluetoothStatus = useBluetoothStatus();
  const now = useNow();
  const subject = request ?? run;
  const title = subject ? formatRunTitle(t, subject) : "";

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function listButtons(currentRun: BulkRun): ButtonProps[] {
    if (progress)
      return [
        {
          variant: "secondary",
          label: isStopping ? t("bulk.stopping") : t("bulk.stop"),
          isBusy: isStopping,
          onPress: actions.stopRun,
        },
      ];
    const doneButton = { label: t("common.done"), onPress: navigation.goBack };
    if (!isRunResumable(currentRun, now)) return [doneButton];
    const label = t("bulk.retry", {
      remainingCount: listRemainingIds(currentRun).length,
    });
    return [
      { ...doneButton, variant: "secondary" },
      { label, isDisabled: bluetoothStatus !== "ready", onPress: startPass },
    ];
  }

  if (!isOpen && bluetoothStatus !== null && bluetoothStatus !== "ready")
    return <BluetoothPrompt status={bluetoothStatus} />;

  if (!isOpen && startErrorCode) {
    return (
      <Screen footer={<Button label={t("common.retry")} onPress={startPass} />}>
        <Hero
          isFilling
          illustration={<IconRings icon="alert" isMuted />}
          title={t("bulk.startFailed")}
          message={t(`errors.${startErrorCode}`, { name: "" })}
        />
      </Screen>
    );
  }

  // Until it is open, the store may still hold the previous run.
  if (!isOpen || !run) {
    return <BluetoothStarting />;
  }

  return (
    <ScreenFrame footer={<ButtonRow buttons={listButtons(run)} />}>
      <ResultList
        run={run}
        progress={progress}
        header={
          <>
            <RunHeading run={run} progress={progress} />
            <BluetoothNotice />
            <FailureNotice errorCode={hasSaveFailed ? "storageFailed" : null} />
          </>
        }
      />
    </ScreenFrame>
  );
}
