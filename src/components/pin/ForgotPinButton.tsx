import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRestartApp } from "@/hooks/app/use-lifecycle";
import { useRecordActions } from "@/hooks/diffusers/use-records";
import { usePinActions } from "@/hooks/pin/use-pin";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { Notice } from "../Notice";

export function ForgotPinButton() {
  const { t } = useTranslation();
  const { eraseAllData } = usePinActions();
  const { loadRecords } = useRecordActions();
  const restartApp = useRestartApp();
  const [step, setStep] = useState<
    "closed" | "warning" | "confirming" | "failed"
  >("closed");

  async function confirmErase(): Promise<void> {
    if ((await eraseAllData()).isSuccess) return restartApp();
    // Part of the data may be gone, so the records in memory are read again.
    await loadRecords();
    setStep("failed");
  }

  const isWarning = step === "warning";
  return (
    <>
      <Button
        variant="plain"
        label={t("pin.forgot")}
        onPress={() => setStep("warning")}
      />
      {step !== "closed" && (
        <Dialog
          title={isWarning ? t("pin.forgot") : t("pin.eraseTitle")}
          message={isWarning ? t("pin.forgotMessage") : t("pin.eraseMessage")}
          actions={[
            isWarning ?
              {
                label: t("common.continue"),
                onPress: () => setStep("confirming"),
              }
            : {
                label: t("pin.erase"),
                variant: "danger",
                onPress: () => void confirmErase(),
              },
          ]}
          onCancel={() => setStep("closed")}
        >
          {step === "failed" && (
            <Notice tone="danger" title={t("pin.eraseFailed")} />
          )}
        </Dialog>
      )}
    </>
  );
}
