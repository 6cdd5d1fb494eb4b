import type { ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { useTheme } from "@/theme/theme-context";
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from "@/theme/typography";

export type ForegroundColor =
  "textPrimary" | "textSecondary" | "textDisabled" | "buttonText" | "positive" | "negative";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  align?: TextStyle["textAlign"];
}

/** Captions and overlines are secondary by default. A title is already large, so it scales less. */
export function AppText({
  variant = "body",
  color,
  weight,
  align,
  style,
  "aria-live": liveRegion,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === "caption" || variant === "overline" ? "textSecondary" : "textPrimary";
  return (
    <Text
      maxFontSizeMultiplier={variant === "title" ? 1.4 : MAX_FONT_SCALE}
      // Unlike View, Text does not pass aria-live on to the platform.
      accessibilityLiveRegion={liveRegion === "off" ? "none" : liveRegion}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
