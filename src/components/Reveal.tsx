import { type ReactNode, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  type EasingFunction,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

const EASE_OUT = Easing.out(Easing.cubic);

const EFFECTS = {
  slide: { startOffsetY: 22, startScale: 1, easing: EASE_OUT },
  zoom: { startOffsetY: 0, startScale: 0.3, easing: Easing.out(Easing.back(1.8)) },
};

const REVEAL_DURATION_MS = 520;

/** Returns a value that runs from 0 to 1 after mounting. With Reduce Motion it is always 1. */
export function useEntranceProgress(
  delayMs: number,
  durationMs: number,
  easing: EasingFunction = EASE_OUT,
): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing })));
  }, [delayMs, durationMs, easing, progress]);
  return progress;
}

interface RevealProps extends ViewProps {
  delayMs?: number;
  effect?: keyof typeof EFFECTS;
}

/** Animates its children in. It sets `transform`, so put a rotation on a child. */
export function Reveal({ delayMs = 0, effect = "slide", style, ...viewProps }: RevealProps): ReactNode {
  const { startOffsetY, startScale, easing } = EFFECTS[effect];
  const progress = useEntranceProgress(delayMs, REVEAL_DURATION_MS, easing);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateY: startOffsetY * (1 - progress.get()) },
      { scale: startScale + (1 - startScale) * progress.get() },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
