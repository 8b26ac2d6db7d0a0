import { useTranslation } from "react-i18next";
import { TIME_STEP_MINUTES } from "@/domain/schedule";
import {
  END_OF_DAY,
  formatTimeOfDay,
  formatTwoDigits,
  parseTimeOfDay,
  type TimeOfDay,
} from "@/domain/time-of-day";
import { Chip } from "../Chip";
import { ChipGrid } from "../ChipGrid";
import { ThemedText } from "../ThemedText";
import { SLOT_CARD_PADDING } from "./slot-layout";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from(
  { length: 60 / TIME_STEP_MINUTES },
  (_, index) => index * TIME_STEP_MINUTES
);
const COLUMN_COUNTS = [6, 4, 3];

type Props = {
  time: TimeOfDay;
  allowsEndOfDay: boolean;
  onChange: (time: TimeOfDay) => void;
  /** Called after the choice that finishes a time: a minute, or 24:00. */
  onComplete: () => void;
};

/** Replaces the native time picker, which can neither show 24:00 nor step by five minutes on both systems. */
export function TimeGrid({
  time,
  allowsEndOfDay,
  onChange,
  onComplete,
}: Props) {
  const { t } = useTranslation();
  const selectedHour = Math.floor(parseTimeOfDay(time) / 60);
  const selectedMinute = parseTimeOfDay(time) % 60;
  const isEndOfDay = time === END_OF_DAY;

  function completeWith(nextTime: TimeOfDay): void {
    onChange(nextTime);
    onComplete();
  }

  return (
    <>
      <ThemedText variant="caption" color="textSecondary">
        {t("schedule.hour")}
      </ThemedText>
      <ChipGrid columnCounts={COLUMN_COUNTS} inset={SLOT_CARD_PADDING}>
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            role="radio"
            label={formatTwoDigits(hour)}
            spokenLabel={t("schedule.hourOption", {
              value: formatTwoDigits(hour),
            })}
            isSelected={hour === selectedHour}
            onPress={() =>
              onChange(formatTimeOfDay(hour * 60 + selectedMinute))
            }
          />
        ))}
      </ChipGrid>
      {allowsEndOfDay && (
        <Chip
          role="radio"
          label={t("schedule.endOfDay")}
          isSelected={isEndOfDay}
          onPress={() => completeWith(END_OF_DAY)}
        />
      )}
      {!isEndOfDay && (
        <>
          <ThemedText variant="caption" color="textSecondary">
            {t("schedule.minute")}
          </ThemedText>
          <ChipGrid columnCounts={COLUMN_COUNTS} inset={SLOT_CARD_PADDING}>
            {MINUTES.map((minute) => (
              <Chip
                key={minute}
                role="radio"
                label={`:${formatTwoDigits(minute)}`}
                spokenLabel={t("schedule.minuteOption", {
                  value: formatTwoDigits(minute),
                })}
                isSelected={minute === selectedMinute}
                onPress={() =>
                  completeWith(formatTimeOfDay(selectedHour * 60 + minute))
                }
              />
            ))}
          </ChipGrid>
        </>
      )}
    </>
  );
}
