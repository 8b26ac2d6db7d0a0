import { useEffect, useState } from "react";
import { useAppContext } from "@/context/AppProvider";
import { useCommandRunner } from "../app/use-command-runner";
import { useSystem } from "../app/use-system";
import { useCommands, useIsCommandRunning } from "./use-commands";

export function usePowerSwitch(id: string) {
  const commands = useCommands();
  const system = useSystem();
  const { errorCode, runCommand, clearError } = useCommandRunner();
  const [requestedIsOn, setRequestedIsOn] = useState(true);

  // A new connect reads the real power state, which makes an earlier failure obsolete.
  const { bluetoothStore } = useAppContext();
  useEffect(
    () =>
      bluetoothStore.subscribe(
        ({ connection }) => connection?.status === "connecting" && clearError()
      ),
    [bluetoothStore, clearError]
  );

  function switchPower(isOn: boolean): Promise<boolean> {
    system.playHaptic("tap");
    setRequestedIsOn(isOn);
    return runCommand(commands.switchPower(id, isOn));
  }

  return {
    errorCode,
    switchPower,
    retrySwitch: () => switchPower(requestedIsOn),
    isSwitching: useIsCommandRunning(id, "power"),
  };
}
