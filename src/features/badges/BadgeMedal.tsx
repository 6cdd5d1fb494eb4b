import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { GlossyCircle } from "@/components/GlossyCircle";
import type { BadgeCode } from "@/domain/badges";
import type { DexEntry } from "@/domain/dex";
import { BADGE_STYLES } from "@/theme/badge-styles";
import { PHOTO_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/theme-context";

const GLYPH_RATIO = 0.5;

export function BadgeMedal({ code, size }: { code: BadgeCode; size: number }): ReactNode {
  const { glyph, colors } = BADGE_STYLES[code];
  return (
    <GlossyCircle size={size} colors={colors}>
      <MaterialCommunityIcons aria-hidden name={glyph} size={size * GLYPH_RATIO} color={PHOTO_COLORS.text} />
    </GlossyCircle>
  );
}

/** An unearned badge: grey, with its progress as an arc in the badge's colour. */
export function LockedMedal({ entry, size }: { entry: DexEntry; size: number }): ReactNode {
  const { scheme, colors } = useTheme();
  const badgeStyle = BADGE_STYLES[entry.code];
  const strokeWidth = size / 20;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.lockedMedal, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={colors.surface} stroke={colors.divider} />
          {entry.progress > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={badgeStyle.colors[scheme === "dark" ? 0 : 1]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * entry.progress) / entry.target, circumference]}
            />
          )}
        </Svg>
      </View>
      <MaterialCommunityIcons
        aria-hidden
        name={badgeStyle.glyph}
        size={size * GLYPH_RATIO * 0.9}
        color={colors.textDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lockedMedal: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
