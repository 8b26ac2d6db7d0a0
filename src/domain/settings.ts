export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export type Settings = { theme: ThemePreference; language: Language };

/** `languageCodes` lists the phone's languages in order of preference. */
export function createDefaultSettings(
  languageCodes: (string | null)[]
): Settings {
  const language = languageCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code)
  )[0];
  return { theme: "system", language: language ?? "en" };
}
