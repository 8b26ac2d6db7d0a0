import { createContext, useEffect, useMemo, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { PALETTES, type ColorScheme } from "@/constants/colors";
import { createI18n } from "@/locales/i18n";
import { useAppContext } from "./AppProvider";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

/** Applies the theme and the language from the settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { settingsStore, services } = useAppContext();
  const { theme, language } = useStore(
    settingsStore,
    (state) => state.settings
  );
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemScheme : theme;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => services.system.setColorScheme(theme), [services, theme]);
  useEffect(
    () =>
      services.system.setRootBackgroundColor(PALETTES[colorScheme].background),
    [services, colorScheme]
  );

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>
    </I18nextProvider>
  );
}
