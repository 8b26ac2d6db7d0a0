import { useTranslation } from "react-i18next";
import { CARD_PADDING } from "@/constants/layout";
import { Chip } from "../Chip";
import { ChipGrid } from "../ChipGrid";
import { StepSlider } from "../StepSlider";
import { formatOilPercent } from "./format-oil";

const PRESET_PERCENTS = [25, 50, 75, 100];

type Props = { oilPercent: number; onChange: (oilPercent: number) => void };

export function OilLevelPicker({ oilPercent, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <StepSlider
        label={t("oil.level")}
        spokenValue={formatOilPercent(t, oilPercent)}
        value={oilPercent}
        minimum={0}
        maximum={100}
        onChange={onChange}
      />
      <ChipGrid columnCounts={[4, 2]} inset={CARD_PADDING}>
        {PRESET_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            role="radio"
            label={
              percent === 100 ? t("oil.full") : formatOilPercent(t, percent)
            }
            isSelected={percent === oilPercent}
            onPress={() => onChange(percent)}
          />
        ))}
      </ChipGrid>
    </>
  );
}
