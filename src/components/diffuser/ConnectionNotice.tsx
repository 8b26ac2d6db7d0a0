import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FACTORY_LOGIN_CODE, type Diffuser } from "@/domain/diffuser";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useNow } from "@/hooks/app/use-lifecycle";
import { useBluetoothStatus } from "@/hooks/bluetooth/use-bluetooth";
import { useCommands } from "@/hooks/diffusers/use-commands";
import type { FailureCode } from "@/operations/result";
import { BluetoothNotice } from "../bluetooth/BluetoothNotice";
import { LoginCodeDialog } from "../bluetooth/LoginCodeDialog";
import { FailureNotice } from "../FailureNotice";
import { joinParts } from "../format-text";
import { Notice } from "../Notice";
import { formatLastSeen } from "./format-diffuser";

function LoginCodeNotice({ diffuser }: { diffuser: Diffuser }) {
  const { t } = useTranslation();
  const { setLoginCode } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function submitCode(loginCode: string): void {
    setIsDialogOpen(false);
    void runCommand(setLoginCode(diffuser.id, loginCode));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="key"
        title={t("errors.wrongLoginCode", { name: diffuser.name })}
        actions={[
          { label: t("loginCode.enter"), onPress: () => setIsDialogOpen(true) },
        ]}
      />
      <FailureNotice errorCode={errorCode} />
      {isDialogOpen && (
        <LoginCodeDialog
          wasRejected={diffuser.loginCode !== FACTORY_LOGIN_CODE}
          onSubmit={submitCode}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

type Props = {
  diffuser: Diffuser;
  errorCode: FailureCode | null;
  onRetry: () => void;
};

/** Says why the diffuser cannot be reached, or why it did not switch. */
export function ConnectionNotice({ diffuser, errorCode, onRetry }: Props) {
  const { t, i18n } = useTranslation();
  const now = useNow();

  if (useBluetoothStatus() !== "ready") return <BluetoothNotice />;
  if (errorCode === "wrongLoginCode")
    return <LoginCodeNotice diffuser={diffuser} />;
  if (errorCode !== "outOfRange")
    return (
      <FailureNotice
        errorCode={errorCode}
        diffuserName={diffuser.name}
        onRetry={onRetry}
      />
    );

  const lastSeenText =
    diffuser.lastSeenAt !== null &&
    formatLastSeen(t, i18n.language, diffuser.lastSeenAt, now);
  return (
    <Notice
      tone="warning"
      icon="bluetooth"
      title={t("errors.outOfRange", { name: diffuser.name })}
      message={joinParts([t("detail.outOfRangeHelp"), lastSeenText], " ")}
      actions={[{ label: t("common.retry"), onPress: onRetry }]}
    />
  );
}
