export const MAX_LABEL_LENGTH = 40;

export const CAPACITY_RANGE_ML = { minimum: 1, maximum: 10_000 };
export const RATE_RANGE_ML_PER_HOUR = { minimum: 0.01, maximum: 100 };

export type NumberRange = { minimum: number; maximum: number };
type ParseResult<Value, ErrorType> =
  { value: Value; error?: undefined } | { value?: undefined; error: ErrorType };

export function parseSpaceLabel(
  text: string
): ParseResult<string | null, "tooLong"> {
  const label = text.trim().normalize("NFC");
  return [...label].length > MAX_LABEL_LENGTH ?
      { error: "tooLong" }
    : { value: label || null };
}

export function parseName(
  text: string
): ParseResult<string, "required" | "tooLong"> {
  const { value, error } = parseSpaceLabel(text);
  if (error) return { error };
  return value ? { value } : { error: "required" };
}

/** Accepts a decimal comma or point. */
export function parseDecimal(
  text: string,
  range: NumberRange
): ParseResult<number, "notNumber" | "ambiguous" | "outOfRange"> {
  const normalizedText = text.replace(/\s/g, "").replace(",", ".");
  if (!/^(\d+\.?\d*|\.\d+)$/.test(normalizedText))
    return { error: "notNumber" };
  // "1,000" and "1.000" are one thousand in one language and one in the other.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(normalizedText))
    return { error: "ambiguous" };
  const value = Number(normalizedText);
  return value < range.minimum || value > range.maximum ?
      { error: "outOfRange" }
    : { value };
}

/** A blank field has neither a value nor an error. */
export function parseOptionalDecimal(
  text: string | undefined,
  range: NumberRange
) {
  return text?.trim() ? parseDecimal(text, range) : undefined;
}

export function parseLoginCode(
  text: string
): ParseResult<string, "notFourDigits"> {
  const value = text.replace(/\s/g, "");
  return /^\d{4}$/.test(value) ? { value } : { error: "notFourDigits" };
}

/** Removes differences of case, accents and surrounding whitespace. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}
