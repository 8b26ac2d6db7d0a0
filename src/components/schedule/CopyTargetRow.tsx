import { useTranslation } from "react-i18next";
import { getIntensitySteps } from "@/domain/effective-profile";
import { adaptTemplate, type ScheduleTemplate } from "@/domain/schedule-copy";
import { resolveSlots } from "@/domain/schedule-draft";
import { useRecord } from "@/hooks/diffusers/use-records";
import { CheckboxRow } from "../CheckboxRow";
import { formatModelName } from "../diffuser/format-diffuser";
import { joinParts } from "../format-text";

type Props = {
  id: string;
  template: ScheduleTemplate;
  isSelected: boolean;
  isLast: boolean;
  onToggle: () => void;
};

/** Shows what the copy becomes on this diffuser before anything is written. */
export function CopyTargetRow({
  id,
  template,
  isSelected,
  isLast,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const record = useRecord(id);
  if (!record) return null;

  const levels = new Set(
    resolveSlots(adaptTemplate(template, record)).map(
      (slot) => slot.intensityLevel
    )
  );
  const isTankReplaced = resolveSlots(template.draft).some(
    (slot) => slot.tank > record.tankLevels.length
  );
  const levelText = joinParts([
    formatModelName(record.diffuser.modelCode),
    t("schedule.intensityValue", {
      level: [...levels].join(", "),
      levelCount: getIntensitySteps(record).length,
    }),
  ]);
  const detail = joinParts(
    [levelText, isTankReplaced && t("copy.tankFallback")],
    "\n"
  );

  return (
    <CheckboxRow
      isLast={isLast}
      label={record.diffuser.name}
      detail={detail}
      checked={isSelected}
      onPress={onToggle}
    />
  );
}
