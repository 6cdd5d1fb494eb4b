import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-context";

interface GlassFillProps {
  borderRadius: number;
  /** For a surface that carries body text, which needs more contrast than clear glass gives. */
  tintColor?: string;
}

/**
 * Fills its parent with glass: Liquid Glass on iOS 26, blur before it, and an opaque fill on Android. iOS draws
 * neither effect correctly while an ancestor's opacity is below 1.
 */
export function GlassFill({ borderRadius, tintColor }: GlassFillProps): ReactNode {
  const { scheme, colors } = useTheme();
  const fillStyle = [StyleSheet.absoluteFill, { borderRadius }];

  if (isGlassEffectAPIAvailable() && isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} tintColor={tintColor} style={fillStyle} />;
  }

  const outlineStyle = [fillStyle, { borderWidth: 1, borderColor: colors.surfaceBorder }];
  // Android blurs by drawing the content a second time on each frame, which slows scrolling.
  if (Platform.OS === "android") {
    return <View style={[outlineStyle, { backgroundColor: colors.sheetBackground }]} />;
  }
  return (
    <BlurView intensity={60} tint={scheme} style={[fillStyle, { overflow: "hidden" }]}>
      <View style={[outlineStyle, { backgroundColor: tintColor ?? colors.glassTint }]} />
    </BlurView>
  );
}
