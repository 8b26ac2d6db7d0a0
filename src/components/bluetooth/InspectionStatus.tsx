import { useTranslation } from "react-i18next";
import { FACTORY_LOGIN_CODE } from "@/domain/diffuser";
import { useAnnouncement } from "@/hooks/app/use-system";
import type { Inspection } from "@/hooks/bluetooth/use-discovery";
import { Button, type ButtonProps } from "../Button";
import { formatDiscoveredName } from "../diffuser/format-diffuser";
import { Hero } from "../Hero";
import { IconRings } from "../IconRings";
import { Screen } from "../Screen";
import { LoginCodeDialog } from "./LoginCodeDialog";

type Props = {
  inspection: Inspection;
  onConnect: (loginCode: string) => void;
  onCancel: () => void;
  onShowModels: () => void;
};

/** The connect to a diffuser that is being added, and each way that it can fail. */
export function InspectionStatus({
  inspection: { diffuser, loginCode, errorCode },
  onConnect,
  onCancel,
  onShowModels,
}: Props) {
  const { t } = useTranslation();
  const name = formatDiscoveredName(t, diffuser);

  function getContent(): {
    title: string;
    message: string;
    action?: ButtonProps;
  } {
    if (errorCode === null)
      return {
        title: t("add.connecting"),
        message: t("add.connectingMessage"),
      };
    if (errorCode === "unsupportedModel") {
      return {
        title: t("errors.unsupportedModel"),
        message: t("add.unsupportedMessage"),
        action: { label: t("add.compatibleModels"), onPress: onShowModels },
      };
    }
    return {
      title: t("add.connectFailed"),
      message: t(`errors.${errorCode}`, { name }),
      action: { label: t("common.retry"), onPress: () => onConnect(loginCode) },
    };
  }

  const { title, message, action } = getContent();
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          {action && <Button {...action} />}
          <Button
            variant="secondary"
            label={errorCode ? t("add.chooseAnother") : t("common.cancel")}
            onPress={onCancel}
          />
        </>
      }
    >
      <Hero
        isFilling
        illustration={
          <IconRings
            icon={errorCode ? "alert" : "bluetooth"}
            isPulsing={!errorCode}
            isMuted={errorCode !== null}
          />
        }
        title={title}
        message={message}
      />
      {errorCode === "wrongLoginCode" && (
        <LoginCodeDialog
          wasRejected={loginCode !== FACTORY_LOGIN_CODE}
          onSubmit={onConnect}
          onCancel={onCancel}
        />
      )}
    </Screen>
  );
}
