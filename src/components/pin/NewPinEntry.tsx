import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@/hooks/app/use-system";
import { usePinActions } from "@/hooks/pin/use-pin";
import { PinEntry } from "./PinEntry";

/** Takes a new PIN twice and stores it. */
export function NewPinEntry({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const { setPin } = usePinActions();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [errorKey, setErrorKey] = useState<"mismatch" | "storageFailed">();
  const title = firstEntry === null ? t("pin.new") : t("pin.confirm");
  const errorText = errorKey && t(`pin.${errorKey}`);
  useAnnouncement(errorText ?? title);

  async function handleEntry(pin: string): Promise<boolean> {
    if (firstEntry === null) {
      setErrorKey(undefined);
      setFirstEntry(pin);
      return true;
    }
    if (pin === firstEntry && (await setPin(pin)).isSuccess) {
      onSaved();
      return true;
    }
    setErrorKey(pin === firstEntry ? "storageFailed" : "mismatch");
    setFirstEntry(null);
    return false;
  }

  return (
    <PinEntry
      title={title}
      helpText={t("pin.newHelp")}
      errorText={errorText}
      onComplete={handleEntry}
    />
  );
}
