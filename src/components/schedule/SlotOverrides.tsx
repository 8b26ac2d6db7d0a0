import { useTranslation } from "react-i18next";
import type { IntensityStep } from "@/domain/intensity";
import type { DraftSlot, ScheduleDraft } from "@/domain/schedule-draft";
import { Button } from "../Button";
import { ThemedText } from "../ThemedText";
import { IntensityPicker } from "./IntensityPicker";
import { SLOT_CARD_PADDING } from "./slot-layout";
import { WeekdayPicker } from "./WeekdayPicker";

type Props = {
  slot: DraftSlot;
  slotName: string;
  draft: ScheduleDraft;
  steps: IntensityStep[];
  onChange: (changes: Partial<DraftSlot>) => void;
};

/** A value that equals the schedule's is stored as no override. */
export function SlotOverrides({
  slot,
  slotName,
  draft,
  steps,
  onChange,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ThemedText variant="caption" color="textSecondary">
        {t("schedule.slotDays")}
      </ThemedText>
      <WeekdayPicker
        slotName={slotName}
        inset={SLOT_CARD_PADDING}
        weekdays={slot.weekdays ?? draft.weekdays}
        onChange={(weekdays) =>
          onChange({ weekdays: weekdays === draft.weekdays ? null : weekdays })
        }
      />
      <IntensityPicker
        slotName={slotName}
        steps={steps}
        level={slot.intensityLevel ?? draft.intensityLevel}
        onChange={(level) =>
          onChange({
            intensityLevel: level === draft.intensityLevel ? null : level,
          })
        }
      />
      <Button
        isSmall
        variant="secondary"
        label={t("schedule.resetOverrides")}
        isDisabled={slot.weekdays === null && slot.intensityLevel === null}
        onPress={() => onChange({ weekdays: null, intensityLevel: null })}
      />
    </>
  );
}
