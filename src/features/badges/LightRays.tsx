import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { useEntranceProgress } from "@/components/Reveal";

const RAY_COUNT = 14;
const RADIUS = 50;

function formatEdgePoint(rayPosition: number): string {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${(RADIUS * (1 + Math.cos(angle))).toFixed(2)} ${(RADIUS * (1 + Math.sin(angle))).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M${RADIUS} ${RADIUS}L${formatEdgePoint(index)}L${formatEdgePoint(index + 0.5)}Z`,
).join("");

/** Rays that turn into view behind the content of a parent that centres its children. */
export function LightRays({ size, color }: { size: number; color: string }): ReactNode {
  const gradientId = useId();
  const progress = useEntranceProgress(0, 2400);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ rotate: `${progress.get() * 70}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.rays, { width: size, height: size }, animatedStyle]}>
      <Svg width={size} height={size} viewBox={`0 0 ${2 * RADIUS} ${2 * RADIUS}`}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.2} stopColor={color} stopOpacity={0.7} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ rays: { position: "absolute", pointerEvents: "none" } });
