import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Diffuser } from "@/domain/diffuser";
import { useCommandRunner } from "@/hooks/app/use-command-runner";
import { useCommands } from "@/hooks/diffusers/use-commands";
import { Dialog } from "../Dialog";
import { FailureNotice } from "../FailureNotice";
import { MenuRow } from "../MenuRow";

type Props = { diffuser: Diffuser; onForgotten: () => void };

export function ForgetRow({ diffuser, onForgotten }: Props) {
  const { t } = useTranslation();
  const { forgetDiffuser } = useCommands();
  const { errorCode, runCommand } = useCommandRunner();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function confirmForget(): Promise<void> {
    if (await runCommand(forgetDiffuser(diffuser.id))) onForgotten();
  }

  return (
    <>
      <MenuRow
        isLast
        isDestructive
        icon="trash-outline"
        label={t("detail.forget")}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t("detail.forgetTitle", { name: diffuser.name })}
          message={t("detail.forgetMessage")}
          actions={[
            {
              label: t("detail.forgetConfirm"),
              variant: "danger",
              onPress: () => void confirmForget(),
            },
          ]}
          onCancel={() => setIsDialogOpen(false)}
        >
          <FailureNotice errorCode={errorCode} />
        </Dialog>
      )}
    </>
  );
}
