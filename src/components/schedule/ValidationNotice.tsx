import { useTranslation } from "react-i18next";
import { canSplitSlot, splitSlotAtMidnight } from "@/domain/draft-edits";
import type { ScheduleDraft } from "@/domain/schedule-draft";
import type { ValidationError } from "@/domain/schedule-validation";
import { Notice } from "../Notice";

type Props = {
  error: ValidationError;
  draft: ScheduleDraft;
  onChange: (draft: ScheduleDraft) => void;
  onSwitchOff: () => void;
};

export function ValidationNotice({
  error,
  draft,
  onChange,
  onSwitchOff,
}: Props) {
  const { t } = useTranslation();

  if (!("rowIndex" in error)) {
    const actions =
      error.type === "noWeekday" ?
        [{ label: t("validation.switchOff"), onPress: onSwitchOff }]
      : [];
    return (
      <Notice
        tone="danger"
        title={t(`validation.${error.type}`)}
        actions={actions}
      />
    );
  }

  const number = error.rowIndex + 1;
  if (error.type === "overlap") {
    return (
      <Notice
        tone="danger"
        title={t("validation.overlap", {
          number,
          otherNumber: error.otherRowIndex + 1,
          start: error.start,
          end: error.end,
        })}
      />
    );
  }
  if (error.type !== "endBeforeStart")
    return (
      <Notice tone="danger" title={t(`validation.${error.type}`, { number })} />
    );
  if (!canSplitSlot(draft, error.rowIndex))
    return (
      <Notice tone="danger" title={t("validation.cannotSplit", { number })} />
    );
  return (
    <Notice
      tone="danger"
      title={t("validation.endBeforeStart", { number })}
      actions={[
        {
          label: t("validation.split"),
          onPress: () => onChange(splitSlotAtMidnight(draft, error.rowIndex)),
        },
      ]}
    />
  );
}
