import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

import { GradientFill } from "@/components/GradientFill";
import type { StoryTheme } from "@/theme/wrapped-colors";

export const StoryBackground = memo(function StoryBackground({ theme }: { theme: StoryTheme }): ReactNode {
  const idPrefix = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <GradientFill colors={theme.background} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {theme.glows.map(({ color }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={0.7} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {theme.glows.map(({ color, cx, cy }, index) => (
          <Ellipse key={color} cx={cx} cy={cy} rx={72} ry={36} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
