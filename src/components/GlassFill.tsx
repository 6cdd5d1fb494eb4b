import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-context";

/** Fills its parent with glass: Liquid Glass on iOS 26, blur before it, and a dense tint on Android. */
export function GlassFill({ borderRadius }: { borderRadius: number }): ReactNode {
  const { scheme, colors } = useTheme();
  const fillStyle = [StyleSheet.absoluteFill, { borderRadius }];

  if (isGlassEffectAPIAvailable() && isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} style={fillStyle} />;
  }

  const outlineStyle = [fillStyle, { borderWidth: 1, borderColor: colors.surfaceBorder }];
  // Android blurs by drawing the content a second time on each frame, which slows scrolling.
  if (Platform.OS === "android") {
    return <View style={[outlineStyle, { backgroundColor: colors.sheetBackground }]} />;
  }
  return (
    <BlurView intensity={60} tint={scheme} style={[fillStyle, { overflow: "hidden" }]}>
      <View style={[outlineStyle, { backgroundColor: colors.glassTint }]} />
    </BlurView>
  );
}
