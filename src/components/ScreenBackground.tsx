import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

import { useTheme } from "@/theme/theme-context";

import { GradientFill } from "./GradientFill";

/** Centres and radii are percentages of the screen. */
const RADIAL_GRADIENTS = {
  light: [
    { color: "#F6E3C4", opacity: 0.85, cx: 12, cy: 6, rx: 66, ry: 30 },
    { color: "#F0C9CE", opacity: 0.85, cx: 92, cy: 20, rx: 66, ry: 34 },
    { color: "#D8CFEC", opacity: 0.85, cx: 16, cy: 52, rx: 72, ry: 34 },
    { color: "#BFD6EA", opacity: 0.85, cx: 96, cy: 72, rx: 62, ry: 32 },
    { color: "#C7DBCD", opacity: 0.75, cx: 20, cy: 96, rx: 62, ry: 26 },
  ],
  dark: [
    { color: "#5A2C45", opacity: 0.72, cx: 92, cy: 12, rx: 70, ry: 32 },
    { color: "#35295C", opacity: 0.72, cx: 4, cy: 54, rx: 74, ry: 34 },
    { color: "#1F3A55", opacity: 0.66, cx: 96, cy: 88, rx: 70, ry: 32 },
  ],
};

export const ScreenBackground = memo(function ScreenBackground(): ReactNode {
  const { scheme, colors } = useTheme();
  const idPrefix = useId();
  const gradients = RADIAL_GRADIENTS[scheme];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <GradientFill colors={colors.background} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {gradients.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(({ color, cx, cy, rx, ry }, index) => (
          <Ellipse key={color} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
