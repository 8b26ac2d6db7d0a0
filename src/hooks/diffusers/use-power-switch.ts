import { useState } from "react";
import { useCommandRunner } from "../app/use-command-runner";
import { useSystem } from "../app/use-system";
import { useCommands, useIsCommandRunning } from "./use-commands";

export function usePowerSwitch(id: string) {
  const commands = useCommands();
  const system = useSystem();
  const { errorCode, runCommand } = useCommandRunner();
  const [requestedIsOn, setRequestedIsOn] = useState(true);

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
