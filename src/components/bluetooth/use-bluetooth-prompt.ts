import { useTranslation } from "react-i18next";
import type { BluetoothStatus } from "@/bluetooth/bluetooth-access";
import { useSystem } from "@/hooks/app/use-system";
import {
  useBluetoothActions,
  useBluetoothCapabilities,
} from "@/hooks/bluetooth/use-bluetooth";
import { joinParts } from "../format-text";
import type { NoticeAction } from "../Notice";

export type UnavailableStatus = Exclude<BluetoothStatus, "ready">;

/** What to say and offer for each reason that Bluetooth cannot be used. */
export function useBluetoothPrompt(status: UnavailableStatus) {
  const { t } = useTranslation();
  const system = useSystem();
  const { requestPermission, requestEnable } = useBluetoothActions();
  const { canRequestEnable, usesLocationPermission } =
    useBluetoothCapabilities();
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

  const message =
    status === "off" && !canRequestEnable ?
      t("bluetooth.offInstructions")
    : t(`bluetooth.${status}.message`);
  const isPermissionMissing = status === "undetermined" || status === "denied";

  return {
    title: t(`bluetooth.${status}.title`),
    message: joinParts(
      [
        message,
        isPermissionMissing &&
          usesLocationPermission &&
          t("bluetooth.locationPermissionNote"),
      ],
      " "
    ),
    actions: actionsByStatus[status],
  };
}
