import { type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { useScreenPadding } from "@/components/use-screen-padding";
import type { StoryPageId } from "@/domain/wrapped-story";
import { useServices } from "@/services/services-context";
import { SPACING } from "@/theme/layout";

import { calculateStoryLayout, StoryLayoutContext } from "./story-layout";

interface StoryViewportProps {
  pageId: StoryPageId;
  onPrevious(): void;
  onNext(): void;
  onHoldChange(isHeld: boolean): void;
  onScrollStart(): void;
  children: ReactNode;
}

const TOUCH_SLOP = 14;
const MIN_SWIPE_DISTANCE = 40;
const MIN_HOLD_DURATION_MS = 250;
/** A tap this soon after a scroll event only stops the scroll. */
const SCROLL_TAP_TIMEOUT_MS = 300;

/** Scrolls a page that overflows. A tap on the left third or a swipe to the right goes back; the others go forward. */
export function StoryViewport({
  pageId,
  onPrevious,
  onNext,
  onHoldChange,
  onScrollStart,
  children,
}: StoryViewportProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { clock } = useServices();
  const lastScrollTime = useSharedValue(0);
  const paddingHorizontal = useScreenPadding().horizontal;
  const layout = useMemo(
    () => calculateStoryLayout(width - 2 * paddingHorizontal, height),
    [height, paddingHorizontal, width],
  );

  const swipe = Gesture.Pan()
    .withTestId("story-swipe")
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && translationX > MIN_SWIPE_DISTANCE) onPrevious();
      if (isSuccessful && translationX < -MIN_SWIPE_DISTANCE) onNext();
    });
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(MIN_HOLD_DURATION_MS)
    .onStart(() => onHoldChange(true))
    .onFinalize(() => onHoldChange(false));
  const tap = Gesture.Tap()
    .withTestId("story-tap")
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x }) => {
      if (clock.now() - lastScrollTime.get() < SCROLL_TAP_TIMEOUT_MS) return;
      if (x < width / 3) onPrevious();
      else onNext();
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, hold, tap)} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <ScrollView
          key={pageId}
          alwaysBounceVertical={false}
          scrollEventThrottle={50}
          onScroll={() => lastScrollTime.set(clock.now())}
          onScrollBeginDrag={onScrollStart}
          contentContainerStyle={[styles.content, { paddingHorizontal }]}
        >
          <StoryLayoutContext value={layout}>{children}</StoryLayoutContext>
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.sm,
    overflow: "hidden",
  },
});
