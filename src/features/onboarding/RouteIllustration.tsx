import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { GlossyCircle } from "@/components/GlossyCircle";
import { PORTRAIT_GRADIENTS } from "@/theme/colors";
import { SPACING } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

/** A dotted route from a house to a heart. */
export function RouteIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.origin}>
        <GlossyCircle size={60} colors={PORTRAIT_GRADIENTS.periwinkle} icon="home" />
      </View>
      <Svg width={116} height={92}>
        <Path
          d="M8 66C62 84 54 8 108 26"
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 10.4"
        />
      </Svg>
      <GlossyCircle size={60} icon="heart" />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: "row", justifyContent: "center", paddingVertical: SPACING.sm },
  origin: { alignSelf: "flex-end" },
});
