import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Fraunces_500Medium,
};

/** Android ignores `fontWeight` on a custom font, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  serif: "Fraunces_500Medium",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 30 },
  digit: { fontFamily: FONT_FAMILIES.regular, fontSize: 30, lineHeight: 36 },
  value: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 20,
    lineHeight: 26,
    fontVariant: ["tabular-nums"],
  },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  axis: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 12,
    lineHeight: 16,
    fontVariant: ["tabular-nums"],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
