import type { ReactNode } from "react";
import type { TextProps } from "react-native";

import { AppText } from "@/components/AppText";
import { useServices } from "@/services/services-context";
import { CALL_FONT_FAMILIES, CALL_TEXT_COLORS } from "@/theme/call-theme";

interface CallTextProps extends TextProps {
  size: number;
  color?: string;
}

/** Centred text in the system's font. The call screens do not scroll, so it scales only a little. */
export function CallText({
  size,
  color = CALL_TEXT_COLORS.primary,
  style,
  ...textProps
}: CallTextProps): ReactNode {
  const fontFamily = CALL_FONT_FAMILIES[useServices().handset.callScreenStyle];
  return (
    <AppText
      align="center"
      maxFontSizeMultiplier={1.2}
      style={[{ fontFamily, fontSize: size, lineHeight: Math.round(size * 1.2), color }, style]}
      {...textProps}
    />
  );
}
