import { useTranslation } from "react-i18next";
import type { FailureCode } from "@/operations/result";
import { Notice } from "./Notice";

type Props = {
  errorCode: FailureCode | null;
  diffuserName?: string;
  /** With a title, the reason becomes the message. */
  title?: string;
  onRetry?: () => void;
};

export function FailureNotice({
  errorCode,
  diffuserName = "",
  title,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  if (!errorCode) return null;
  const reason = t(`errors.${errorCode}`, { name: diffuserName });
  return (
    <Notice
      tone="danger"
      title={title ?? reason}
      message={title && reason}
      actions={onRetry && [{ label: t("common.retry"), onPress: onRetry }]}
    />
  );
}
