import { type ReactNode, type Ref, useCallback, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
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
  /** The page to show when the pager mounts, is resized, or gains or loses items. */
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

  const configureSwipe = useCallback(
    (gesture: CarouselPanGesture) => {
      // Vertical drags and two-finger gestures belong to the scroll view around the pager and the photo inside it.
      gesture.activeOffsetX([-10, 10]).failOffsetY([-20, 20]).maxPointers(1);
      gesture.config.touchAction = "pan-y";

      // The carousel turns the page only for a finger that is still moving, however far it has dragged.
      const turnPage = (isForward: boolean): void =>
        isForward ? carousel.current?.next() : carousel.current?.prev();
      gesture.onEnd(({ translationX, velocityX }) => {
        "worklet";
        const isResting = translationX * velocityX <= 0 && Math.abs(velocityX) < MAX_RESTING_VELOCITY;
        if (isResting && Math.abs(translationX) > width / 2) scheduleOnRN(turnPage, translationX < 0);
      });
    },
    [width],
  );

  return (
    <View
      // A screen that another one covers can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={StyleSheet.absoluteFill}
    >
      <Carousel
        key={`${width}:${items.length}`}
        ref={carousel}
        data={items}
        keyExtractor={({ id }) => id}
        defaultIndex={index}
        renderWindowSize={2}
        scrollEnabled={isSwipeEnabled && items.length > 1}
        animation={PAGE_ANIMATION}
        progress={progress}
        onConfigurePanGesture={configureSwipe}
        onScrollStart={onSwipeStart}
        onSnapToItem={onIndexChange}
        renderItem={(page) => <View style={{ width, height }}>{renderPage(page.item, page.index)}</View>}
        style={{ width, height }}
      />
    </View>
  );
}
