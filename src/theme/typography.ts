import type { TextStyle } from "react-native";

/** One family per weight: Android does not select a runtime-loaded font's weight from `fontWeight`. */
export const FONT_FAMILIES = {
  regular: "GolosText_400Regular",
  medium: "GolosText_500Medium",
  semibold: "GolosText_600SemiBold",
  bold: "GolosText_700Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 29, lineHeight: 35, letterSpacing: -0.9 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
