import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useEntranceProgress } from "@/components/Reveal";
import { CONFETTI_COLORS } from "@/theme/badge-styles";

const PARTICLE_COUNT = 32;
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = 2.39996;
const FALL_DISTANCE = 130;

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const angle = index * GOLDEN_ANGLE;
  const distance = 70 + (130 * index) / PARTICLE_COUNT;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = distance * (1 - (1 - time) ** 4);
    return {
      opacity: Math.min(1, time * 20, (1 - time) * 4),
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: 0.6 * radius * Math.sin(angle) + FALL_DISTANCE * time ** 2 },
        { rotate: `${index * 40 + time * (index % 2 === 0 ? 540 : -540)}deg` },
      ],
    };
  });
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  return (
    <Animated.View
      style={[index % 4 === 0 ? styles.dot : styles.strip, { backgroundColor }, animatedStyle]}
    />
  );
}

/** One burst near the top of its parent. It ends invisible, so Reduce Motion shows nothing. */
export function Confetti(): ReactNode {
  const progress = useEntranceProgress(200, 2200, Easing.linear);
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: "absolute", top: 100, left: "50%", pointerEvents: "none" },
  dot: { position: "absolute", width: 8, height: 8, borderRadius: 4 },
  strip: { position: "absolute", width: 6, height: 13, borderRadius: 2 },
});
