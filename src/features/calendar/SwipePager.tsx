import { type ReactNode, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface SwipePagerProps {
  /** When it grows, the new page slides in from the right. */
  pageIndex: number;
  /** `pageOffset` is 1 for the next page and -1 for the previous one. */
  onSwipe(pageOffset: number): void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 56;
const SLIDE_DISTANCE = 90;
const FADE_DISTANCE = 220;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.08;
const ENTRY_TIMING = { duration: 200 };
// The exit only completes the user's own drag, as scroll momentum does, so it also runs under Reduce Motion.
const EXIT_TIMING = { duration: 90, reduceMotion: ReduceMotion.Never };

/** Shows one page that follows a horizontal drag. A vertical drag scrolls the screen instead. */
export function SwipePager({ pageIndex, onSwipe, children }: SwipePagerProps): ReactNode {
  const translationX = useSharedValue(0);
  const previousPageIndex = useRef(pageIndex);

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - previousPageIndex.current);
    previousPageIndex.current = pageIndex;
    if (direction === 0) return;
    translationX.set(
      withSequence(withTiming(direction * SLIDE_DISTANCE, { duration: 0 }), withTiming(0, ENTRY_TIMING)),
    );
  }, [pageIndex, translationX]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * FLICK_PROJECTION_SECONDS;
      const direction = Math.sign(distance);
      translationX.set(
        isCompleted && Math.abs(distance) > SWIPE_DISTANCE
          ? withTiming(event.translationX + direction * SLIDE_DISTANCE, EXIT_TIMING, () =>
              scheduleOnRN(onSwipe, -direction),
            )
          : withTiming(0, ENTRY_TIMING),
      );
    });
  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0.2, 1 - Math.abs(translationX.get()) / FADE_DISTANCE),
    transform: [{ translateX: translationX.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: "hidden" } });
