import { useBluetoothStatus } from "@/hooks/bluetooth/use-bluetooth";
import { Notice } from "../Notice";
import {
  useBluetoothPrompt,
  type UnavailableStatus,
} from "./use-bluetooth-prompt";

function UnavailableNotice({ status }: { status: UnavailableStatus }) {
  return (
    <Notice tone="warning" icon="bluetooth" {...useBluetoothPrompt(status)} />
  );
}

/** Renders nothing while Bluetooth is usable. */
export function BluetoothNotice() {
  const status = useBluetoothStatus();
  return status === null || status === "ready" ?
      null
    : <UnavailableNotice status={status} />;
}
