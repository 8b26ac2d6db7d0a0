import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Hero } from "@/components/Hero";
import { IconRings } from "@/components/IconRings";
import { ForgotPinButton } from "@/components/pin/ForgotPinButton";
import { PinChallenge } from "@/components/pin/PinChallenge";
import { Screen } from "@/components/Screen";
import { useGateStatus, usePinActions } from "@/hooks/pin/use-pin";

export function PinGateScreen() {
  const { t } = useTranslation();
  const { unlockGate, loadPin } = usePinActions();
  const isUnreadable = useGateStatus() === "unreadable";

  return (
    <Screen
      footer={
        <>
          {isUnreadable && (
            <Button label={t("common.retry")} onPress={() => void loadPin()} />
          )}
          <ForgotPinButton />
        </>
      }
    >
      {isUnreadable ?
        <Hero
          isFilling
          illustration={<IconRings icon="lock-closed" isMuted />}
          title={t("pin.unreadableTitle")}
          message={t("pin.unreadableMessage")}
        />
      : <PinChallenge title={t("pin.enter")} checkPin={unlockGate} />}
    </Screen>
  );
}
