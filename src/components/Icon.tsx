import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";
import type { StyleProp, TextStyle } from "react-native";

import type { FlagKind } from "@/domain/flag";
import type { ZodiacSign } from "@/domain/zodiac";
import { useTheme } from "@/theme/theme-context";

import type { ForegroundColor } from "./AppText";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface GlyphProps {
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** Icons are decorative: the control or text beside one carries the label. */
export function Icon({
  name,
  size = 20,
  color = "textPrimary",
  style,
}: GlyphProps & { name: IconName }): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}

export function ZodiacIcon({
  sign,
  size = 15,
  color = "textSecondary",
  style,
}: GlyphProps & { sign: ZodiacSign }): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={`zodiac-${sign}`}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export function FlagIcon({ kind, size = 17 }: { kind: FlagKind; size?: number }): ReactNode {
  return kind === "green" ? (
    <Icon name="leaf" color="positive" size={size} />
  ) : (
    <Icon name="flag" color="negative" size={size} />
  );
}
