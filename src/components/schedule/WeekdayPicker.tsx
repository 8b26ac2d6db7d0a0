import { useTranslation } from "react-i18next";
import {
  hasWeekday,
  toggleWeekday,
  WEEKDAY_INDEXES,
  type WeekdayMask,
} from "@/domain/weekdays";
import { Chip } from "../Chip";
import { ChipGrid } from "../ChipGrid";
import { joinParts } from "../format-text";
import { formatWeekday } from "./format-schedule";

type Props = {
  weekdays: WeekdayMask;
  slotName?: string;
  inset?: number;
  onChange: (weekdays: WeekdayMask) => void;
};

export function WeekdayPicker({ weekdays, slotName, inset, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipGrid columnCounts={[7, 4, 3]} inset={inset}>
      {WEEKDAY_INDEXES.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(t, weekday, "chip")}
          spokenLabel={joinParts(
            [slotName, formatWeekday(t, weekday, "long")],
            ", "
          )}
          isSelected={hasWeekday(weekdays, weekday)}
          onPress={() => onChange(toggleWeekday(weekdays, weekday))}
        />
      ))}
    </ChipGrid>
  );
}
