import { useTranslation } from "react-i18next";
import type { BluetoothStatus } from "@/bluetooth/bluetooth-access";
import { useSystem } from "@/hooks/app/use-system";
import { useBluetoothActions } from "@/hooks/bluetooth/use-bluetooth";
import type { NoticeAction } from "../Notice";

export type UnavailableStatus = Exclude<BluetoothStatus, "ready">;

/** What to say and offer for each reason that Bluetooth cannot be used. */
export function useBluetoothPrompt(status: UnavailableStatus) {
  const { t } = useTranslation();
  const system = useSystem();
  const { requestPermission, requestEnable, canRequestEnable } =
    useBluetoothActions();
  const onRequestPermission = () => void requestPermission();

  const actionsByStatus: Record<UnavailableStatus, NoticeAction[]> = {
    undetermined: [
      { label: t("bluetooth.allow"), onPress: onRequestPermission },
    ],
    // Android reports a dismissed dialog as a permanent refusal, so asking again can still work.
    denied: [
      { label: t("bluetooth.openSettings"), onPress: system.openAppSettings },
      { label: t("common.retry"), onPress: onRequestPermission },
    ],
    off:
      canRequestEnable ?
        [{ label: t("bluetooth.turnOn"), onPress: () => void requestEnable() }]
      : [],
    unsupported: [],
  };

  return {
    title: t(`bluetooth.${status}.title`),
    message:
      status === "off" && !canRequestEnable ?
        t("bluetooth.offInstructions")
      : t(`bluetooth.${status}.message`),
    actions: actionsByStatus[status],
  };
}
