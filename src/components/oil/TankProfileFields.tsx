import { useTranslation } from "react-i18next";
import type { TankProfile } from "@/domain/effective-profile";
import {
  CAPACITY_RANGE_ML,
  parseOptionalDecimal,
  RATE_RANGE_ML_PER_HOUR,
  type NumberRange,
} from "@/domain/text-input";
import type { TankInput } from "@/hooks/oil/use-refill-form";
import { Card } from "../Card";
import { formatNumber } from "../format-text";
import { TextField } from "../TextField";
import { ThemedText } from "../ThemedText";

type NumberFieldProps = {
  label: string;
  current: TankProfile["capacityMl"];
  range: NumberRange;
  text: string | undefined;
  shouldShowError: boolean;
  onChange: (text: string) => void;
};

function NumberField({
  label,
  current,
  range,
  text,
  shouldShowError,
  onChange,
}: NumberFieldProps) {
  const { t, i18n } = useTranslation();
  if (!current.isEditable) return null;
  const currentText = formatNumber(current.value, i18n.language);
  const error =
    shouldShowError ? parseOptionalDecimal(text, range)?.error : undefined;
  const values = {
    example: currentText,
    minimum: formatNumber(range.minimum, i18n.language),
    maximum: formatNumber(range.maximum, i18n.language),
  };

  return (
    <TextField
      label={label}
      keyboardType="decimal-pad"
      returnKeyType="done"
      placeholder={currentText}
      value={text ?? (current.source === "user" ? currentText : "")}
      onChangeText={onChange}
      errorText={error && t(`refill.${error}`, values)}
    />
  );
}

type Props = {
  profile: TankProfile;
  input: TankInput;
  shouldShowErrors: boolean;
  onChange: (changes: TankInput) => void;
};

/** Renders nothing when neither the capacity nor the rate is assumed. */
export function TankProfileFields({
  profile: { capacityMl, mlPerWorkHour, isApproximate },
  input,
  shouldShowErrors,
  onChange,
}: Props) {
  const { t } = useTranslation();
  if (!capacityMl.isEditable && !mlPerWorkHour.isEditable) return null;

  return (
    <Card>
      <ThemedText role="heading" variant="strong">
        {t("refill.profileTitle")}
      </ThemedText>
      {isApproximate && (
        <ThemedText variant="caption" color="textSecondary">
          {t("refill.profileHelp")}
        </ThemedText>
      )}
      <NumberField
        label={t("refill.capacity")}
        current={capacityMl}
        range={CAPACITY_RANGE_ML}
        text={input.capacityText}
        shouldShowError={shouldShowErrors}
        onChange={(capacityText) => onChange({ capacityText })}
      />
      <NumberField
        label={t("refill.rate")}
        current={mlPerWorkHour}
        range={RATE_RANGE_ML_PER_HOUR}
        text={input.rateText}
        shouldShowError={shouldShowErrors}
        onChange={(rateText) => onChange({ rateText })}
      />
    </Card>
  );
}
