import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { DiffuserDrawing } from "@/components/diffuser/DiffuserDrawing";
import { Hero } from "@/components/Hero";
import { Screen } from "@/components/Screen";
import { useRestartApp } from "@/hooks/app/use-lifecycle";

export function CrashScreen() {
  const { t } = useTranslation();
  const restartApp = useRestartApp();
  return (
    <Screen footer={<Button label={t("crash.restart")} onPress={restartApp} />}>
      <Hero
        isFilling
        illustration={<DiffuserDrawing variant="off" height={170} />}
        title={t("crash.title")}
        message={t("crash.message")}
      />
    </Screen>
  );
}
