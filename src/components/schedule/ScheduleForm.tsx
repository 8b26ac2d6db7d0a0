import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DiffuserRecord } from "@/domain/diffuser";
import { getIntensitySteps } from "@/domain/effective-profile";
import { SCHEDULE_MODES } from "@/domain/schedule";
import { resolveSlots, type ScheduleDraft } from "@/domain/schedule-draft";
import type { ValidationError } from "@/domain/schedule-validation";
import { Card } from "../Card";
import { LockableForm } from "../LockableForm";
import { Notice } from "../Notice";
import { SegmentedPicker } from "../SegmentedPicker";
import { IntensityPicker } from "./IntensityPicker";
import { PresetCard } from "./PresetCard";
import { SlotList } from "./SlotList";
import { WeekChart } from "./WeekChart";
import { WeekdayPicker } from "./WeekdayPicker";

type Props = {
  record: DiffuserRecord;
  draft: ScheduleDraft;
  errors: ValidationError[];
  isLocked: boolean;
  onChange: (draft: ScheduleDraft) => void;
};

export function ScheduleForm({
  record,
  draft,
  errors,
  isLocked,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const steps = getIntensitySteps(record);
  const hasTankChoice = record.tankLevels.length > 1;
  const changeFields = (changes: Partial<ScheduleDraft>) =>
    onChange({ ...draft, ...changes });

  return (
    <LockableForm isLocked={isLocked}>
      <SegmentedPicker
        label={t("schedule.modeLabel")}
        options={SCHEDULE_MODES}
        selected={draft.mode}
        getOptionLabel={(mode) => t(`schedule.mode.${mode}`)}
        onSelect={(mode) => changeFields({ mode })}
      />
      {record.schedule.slots.some((slot) => slot.customTiming) && (
        <Notice tone="warning" title={t("schedule.customTimingNote")} />
      )}
      {draft.mode === "custom" ?
        <SlotList
          draft={draft}
          errors={errors}
          steps={steps}
          hasTankChoice={hasTankChoice}
          onChange={onChange}
        />
      : <PresetCard
          mode={draft.mode}
          tank={draft.presetTank}
          hasTankChoice={hasTankChoice}
          onChangeTank={(presetTank) => changeFields({ presetTank })}
        />
      }
      <WeekdayPicker
        weekdays={draft.weekdays}
        onChange={(weekdays) => changeFields({ weekdays })}
      />
      <Card style={styles.intensity}>
        <IntensityPicker
          level={draft.intensityLevel}
          steps={steps}
          onChange={(intensityLevel) => changeFields({ intensityLevel })}
        />
      </Card>
      <Card>
        <WeekChart slots={resolveSlots(draft)} />
      </Card>
    </LockableForm>
  );
}

const styles = StyleSheet.create({
  intensity: { gap: 8, paddingVertical: 14 },
});
