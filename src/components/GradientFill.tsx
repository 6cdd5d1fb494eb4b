import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Gradient } from "@/theme/colors";

/** Fills its parent with a gradient that runs from the top left to the bottom right. */
export function GradientFill({
  colors,
  borderRadius,
}: {
  colors: Gradient;
  borderRadius?: number;
}): ReactNode {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, pointerEvents: "none" }]}
    />
  );
}
