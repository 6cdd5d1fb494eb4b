import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { GlossyCircle } from "@/components/GlossyCircle";
import type { IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { COLORS, type Gradient } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/layout";
import { ColorSchemeContext } from "@/theme/theme-context";
import type { StoryTheme } from "@/theme/wrapped-colors";

import { StoryBackground } from "./story/StoryBackground";

export interface YearCardStyle {
  theme: StoryTheme;
  icon: IconName;
  iconColors: Gradient;
}

interface YearCardProps extends YearCardStyle {
  year: number;
  overline: string;
  message: string;
  label: string;
  onPress(): void;
}

const RING_SIZES = [88, 112];

export function YearCard({
  year,
  overline,
  message,
  label,
  theme,
  icon,
  iconColors,
  onPress,
}: YearCardProps): ReactNode {
  return (
    <ColorSchemeContext value={theme.scheme}>
      <Touchable aria-label={`${label}. ${message}`} haptic="impact" onPress={onPress} style={styles.card}>
        <StoryBackground theme={theme} />
        <View style={styles.texts}>
          <AppText variant="overline" color="textPrimary">
            {overline}
          </AppText>
          <AppText variant="title" weight="bold" maxFontSizeMultiplier={1.1} style={styles.year}>
            {year}
          </AppText>
          <AppText variant="caption" color="textPrimary">
            {message}
          </AppText>
        </View>
        <View style={styles.artwork}>
          {RING_SIZES.map((size) => (
            <View
              key={size}
              style={[
                styles.ring,
                { width: size, height: size, borderColor: COLORS[theme.scheme].surfaceBorder },
              ]}
            />
          ))}
          <GlossyCircle size={64} icon={icon} colors={iconColors} />
        </View>
      </Touchable>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xl,
    padding: SPACING.screenEdge,
    paddingRight: SPACING.xl,
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  texts: { flex: 1, gap: 2 },
  year: { fontSize: 52, lineHeight: 60, letterSpacing: -2.2 },
  artwork: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", borderRadius: RADII.round, borderWidth: 1 },
});
