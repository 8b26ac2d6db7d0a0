import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NewPinEntry } from "@/components/pin/NewPinEntry";
import { PinChallenge } from "@/components/pin/PinChallenge";
import { Screen } from "@/components/Screen";
import type { PinCheck } from "@/context/pin-store";
import { useSystem } from "@/hooks/app/use-system";
import { usePinActions } from "@/hooks/pin/use-pin";
import type { ScreenProps } from "./routes";

export function PinSetupScreen({ navigation, route }: ScreenProps<"PinSetup">) {
  const { t } = useTranslation();
  const { purpose } = route.params;
  const system = useSystem();
  const { verifyPin, removePin } = usePinActions();
  const [isAuthorized, setIsAuthorized] = useState(purpose === "set");

  function finishSetup(): void {
    system.playHaptic("success");
    navigation.popTo("Settings");
  }

  async function checkCurrentPin(pin: string): Promise<PinCheck> {
    const check = await verifyPin(pin);
    if (check !== "correct") return check;
    if (purpose === "change") setIsAuthorized(true);
    else if ((await removePin()).isSuccess) finishSetup();
    else return "storageFailed";
    return check;
  }

  return (
    <Screen>
      {isAuthorized ?
        <NewPinEntry onSaved={finishSetup} />
      : <PinChallenge title={t("pin.current")} checkPin={checkCurrentPin} />}
    </Screen>
  );
}
