import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { clamp, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { Carousel, type CarouselPanGesture, type CarouselRef } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "@/domain/image-size";
import type { MediaItem } from "@/domain/media";

export interface PagerHandle {
  jumpToIndex(index: number): void;
}

interface MediaPagerProps<Item extends MediaItem> {
  ref?: Ref<PagerHandle>;
  items: Item[];
  /** The page to show when the pager mounts or is resized, and when items are added, removed or reordered. */
  index: number;
  isSwipeEnabled?: boolean;
  progress?: SharedValue<number>;
  renderPage(item: Item, index: number): ReactNode;
  onSwipeStart?(): void;
  onIndexChange(index: number): void;
}

const PAGE_ANIMATION = { type: "timing", duration: 240 } as const;
/** In points per second. A slower finger counts as resting. */
const MAX_RESTING_VELOCITY = 100;

/** Horizontal pages that fill the parent. Only the current page and its neighbours are mounted. */
export function MediaPager<Item extends MediaItem>({
  ref,
  items,
  index,
  isSwipeEnabled = true,
  progress,
  renderPage,
  onSwipeStart,
  onIndexChange,
}: MediaPagerProps<Item>): ReactNode {
  const [{ width, height }, setSize] = useState<Size>(useWindowDimensions());
  const carousel = useRef<CarouselRef>(null);
  useImperativeHandle(ref, () => ({
    jumpToIndex: (newIndex) => carousel.current?.scrollTo({ index: newIndex, animated: false }),
  }));

  const scrollOffset = useSharedValue(-index * width);
  const itemIds = items.map(({ id }) => id);
  const lastIndex = items.length - 1;

  function configureSwipe(gesture: CarouselPanGesture): void {
    // Vertical drags and two-finger gestures belong to the scroll view around the pager and the photo inside it.
    gesture.activeOffsetX([-10, 10]).failOffsetY([-20, 20]).maxPointers(1);
    gesture.config.touchAction = "pan-y";

    // For a resting finger the carousel returns to the old page, however far it was dragged.
    gesture.onEnd(({ velocityX }) => {
      "worklet";
      if (Math.abs(velocityX) >= MAX_RESTING_VELOCITY) return;
      const nearestIndex = Math.round(clamp(-scrollOffset.get() / width, 0, lastIndex));
      scrollOffset.set(
        withTiming(-nearestIndex * width, { duration: PAGE_ANIMATION.duration }, (isFinished) => {
          if (isFinished) scheduleOnRN(onIndexChange, nearestIndex);
        }),
      );
    });
  }

  return (
    <View
      // A screen that another one covers can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={StyleSheet.absoluteFill}
    >
      <Carousel
        key={`${width}:${itemIds.join()}`}
        ref={carousel}
        data={itemIds}
        defaultIndex={index}
        renderWindowSize={2}
        scrollEnabled={isSwipeEnabled && items.length > 1}
        animation={PAGE_ANIMATION}
        progress={progress}
        scrollOffsetValue={scrollOffset}
        onConfigurePanGesture={configureSwipe}
        onScrollStart={onSwipeStart}
        onSnapToItem={onIndexChange}
        renderItem={(page) => {
          const item = items[page.index];
          return <View style={{ width, height }}>{item && renderPage(item, page.index)}</View>;
        }}
        style={{ width, height }}
      />
    </View>
  );
}
