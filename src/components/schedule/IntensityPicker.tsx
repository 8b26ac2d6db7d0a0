import { useTranslation } from "react-i18next";
import { getIntensityStep, type IntensityStep } from "@/domain/intensity";
import { joinParts } from "../format-text";
import { StepSlider } from "../StepSlider";
import { TitleRow } from "../TitleRow";

type Props = {
  level: number;
  steps: IntensityStep[];
  slotName?: string;
  onChange: (level: number) => void;
};

export function IntensityPicker({ level, steps, slotName, onChange }: Props) {
  const { t } = useTranslation();
  const { workSec, pauseSec } = getIntensityStep(steps, level);
  const levelText = t("schedule.intensityValue", {
    level,
    levelCount: steps.length,
  });
  const timingText = t("schedule.timing", { workSec, pauseSec });

  return (
    <>
      <TitleRow title={levelText} detail={timingText} />
      <StepSlider
        label={joinParts([slotName, t("schedule.intensity")], ", ")}
        spokenValue={`${levelText}, ${timingText}`}
        value={level}
        minimum={1}
        maximum={steps.length}
        onChange={onChange}
      />
    </>
  );
}
