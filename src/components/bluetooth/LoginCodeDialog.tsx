import { useState } from "react";
import { useTranslation } from "react-i18next";
import { parseLoginCode } from "@/domain/text-input";
import { Dialog } from "../Dialog";
import { TextField } from "../TextField";

type Props = {
  wasRejected: boolean;
  onSubmit: (loginCode: string) => void;
  onCancel: () => void;
};

export function LoginCodeDialog({ wasRejected, onSubmit, onCancel }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [errorKey, setErrorKey] = useState<
    "rejected" | "notFourDigits" | undefined
  >(wasRejected ? "rejected" : undefined);

  function submitCode(): void {
    const { value, error } = parseLoginCode(text);
    if (error) setErrorKey(error);
    else onSubmit(value);
  }

  return (
    <Dialog
      title={t("loginCode.title")}
      message={t("loginCode.message")}
      actions={[{ label: t("loginCode.connect"), onPress: submitCode }]}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        label={t("loginCode.label")}
        keyboardType="number-pad"
        returnKeyType="done"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setErrorKey(undefined);
        }}
        onSubmitEditing={submitCode}
        errorText={errorKey && t(`loginCode.${errorKey}`)}
      />
    </Dialog>
  );
}
