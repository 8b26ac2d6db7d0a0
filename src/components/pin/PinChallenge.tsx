import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PinCheck } from "@/context/pin-store";
import { formatTwoDigits } from "@/domain/time-of-day";
import { useAnnouncement } from "@/hooks/app/use-system";
import { usePinLockout } from "@/hooks/pin/use-pin";
import { PinEntry } from "./PinEntry";

type Props = { title: string; checkPin: (pin: string) => Promise<PinCheck> };

/** Asks for the current PIN, with the attempt counter and the lockout. */
export function PinChallenge({ title, checkPin }: Props) {
  const { t } = useTranslation();
  const { remainingSeconds, remainingAttempts } = usePinLockout();
  const [lastCheck, setLastCheck] = useState<PinCheck | null>(null);
  const isLocked = remainingSeconds > 0;

  function getErrorText(): string | undefined {
    if (lastCheck === "storageFailed") return t("pin.storageFailed");
    return lastCheck === "wrong" && remainingAttempts > 0 ?
        t("pin.wrong", { count: remainingAttempts })
      : undefined;
  }

  // The ticking countdown is left out of the announcement.
  useAnnouncement(isLocked ? t("pin.locked") : getErrorText());
  const countdown = `${Math.floor(remainingSeconds / 60)}:${formatTwoDigits(remainingSeconds % 60)}`;

  return (
    <PinEntry
      title={title}
      isDisabled={isLocked}
      errorText={
        isLocked ?
          `${t("pin.locked")}\n${t("pin.countdown", { countdown })}`
        : getErrorText()
      }
      onComplete={async (pin) => {
        const check = await checkPin(pin);
        setLastCheck(check);
        return check === "correct";
      }}
    />
  );
}
