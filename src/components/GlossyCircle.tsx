import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { BRAND_GRADIENT, type Gradient, PHOTO_COLORS } from "@/theme/colors";

import { GradientFill } from "./GradientFill";
import { Icon, type IconName } from "./Icon";

interface GlossyCircleProps {
  size: number;
  /** Six-digit hex colours. The last one also tints the shadow. */
  colors?: Gradient;
  icon?: IconName;
  children?: ReactNode;
}

/** The brand's shiny sphere: the logo, the tab bar's centre button, badges and the Vault's lock. */
export function GlossyCircle({
  size,
  colors = BRAND_GRADIENT,
  icon,
  children,
}: GlossyCircleProps): ReactNode {
  const highlightId = useId();
  const radius = size / 2;
  const boxShadow = `0 ${size / 10}px ${size / 4}px ${colors.at(-1)}70`;
  return (
    <View style={[styles.circle, { width: size, height: size, borderRadius: radius, boxShadow }]}>
      <GradientFill colors={colors} borderRadius={radius} />
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={highlightId} cx="32%" cy="20%" fx="32%" fy="20%" r="42%">
            <Stop offset={0} stopColor="white" stopOpacity={0.7} />
            <Stop offset={1} stopColor="white" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={radius}
          cy={radius}
          r={radius - 0.75}
          fill={`url(#${highlightId})`}
          stroke="white"
          strokeOpacity={0.55}
          strokeWidth={1.5}
        />
      </Svg>
      {icon && <Icon name={icon} size={size * 0.46} style={styles.icon} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  icon: { color: PHOTO_COLORS.text },
});
