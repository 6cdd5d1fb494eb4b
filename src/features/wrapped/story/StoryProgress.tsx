import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useServices } from "@/services/services-context";
import { createThemedStyles } from "@/theme/theme-context";

interface PageTimer {
  durationMs: number;
  isRunning: boolean;
  onEnd(): void;
}

interface StoryProgressProps {
  pageIndex: number;
  pageCount: number;
  /** Null when the page stays until the user leaves it. */
  timer: PageTimer | null;
}

export function StoryProgress({ pageIndex, pageCount, timer }: StoryProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index === pageIndex && timer ? (
            <TimedFill {...timer} />
          ) : (
            index <= pageIndex && <View style={styles.fill} />
          )}
        </View>
      ))}
    </View>
  );
}

function TimedFill({ durationMs, isRunning, onEnd }: PageTimer): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const progress = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isRunning) return;
    const startTime = clock.now();
    const remainingMs = Math.max(0, durationMs - elapsedMsRef.current);
    progress.set(withTiming(1, { duration: remainingMs, easing: Easing.linear }));
    const timeout = setTimeout(() => handleEnd(), remainingMs);
    return () => {
      clearTimeout(timeout);
      cancelAnimation(progress);
      elapsedMsRef.current += clock.now() - startTime;
    };
  }, [clock, durationMs, isRunning, progress]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.fill, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: 4 },
  track: { flex: 1, height: 3, borderRadius: 2, overflow: "hidden", backgroundColor: colors.textDisabled },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: colors.textPrimary },
}));
