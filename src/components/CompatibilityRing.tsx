import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { formatCompatibility } from "@/domain/compatibility";
import { useTheme } from "@/theme/theme-context";

import { AppText } from "./AppText";

const SIZE = 68;
const STROKE_WIDTH = 6;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function CompatibilityRing({ compatibility }: { compatibility: number | null }): ReactNode {
  const { colors } = useTheme();
  const label = compatibility === null ? "Compatibility not rated" : `Compatibility ${compatibility}%`;
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.circles}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.divider} />
          {!!compatibility && (
            <Circle
              {...CIRCLE}
              stroke={colors.textPrimary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * compatibility) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="subheading" maxFontSizeMultiplier={1.15}>
        {formatCompatibility(compatibility)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  circles: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
