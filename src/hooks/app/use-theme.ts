import { use } from "react";
import { PALETTES } from "@/constants/colors";
import { ColorSchemeContext } from "@/context/AppearanceProvider";

export function useTheme() {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}
