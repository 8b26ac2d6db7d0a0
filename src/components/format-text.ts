/** Joins the parts of a caption, dropping those that do not apply. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator = " · "
): string {
  return parts.filter(Boolean).join(separator);
}

/** Without grouping, so that a displayed number can be typed back as it is. */
export function formatNumber(value: number, language: string): string {
  return value.toLocaleString(language, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
}
