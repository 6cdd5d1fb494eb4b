import { useIsFocused, useNavigation } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenPadding } from "@/components/use-screen-padding";
import type { MediaItem } from "@/domain/media";
import { SPACING } from "@/theme/layout";
import { MEDIA_COLORS } from "@/theme/media-colors";
import { ColorSchemeContext } from "@/theme/theme-context";

import { MediaPager, type PagerHandle } from "./MediaPager";
import { type Viewer, ViewerContext } from "./viewer-context";
import { ViewerHeader } from "./ViewerHeader";

interface MediaViewerProps<Item extends MediaItem> {
  items: Item[];
  initialId: string;
  renderPage(item: Item, isActive: boolean): ReactNode;
  renderFooter(item: Item): ReactNode;
  /** Also called when the last item is removed. */
  onClose(): void;
}

/** Follows the shown item while the list changes around it. When it is removed, the next item takes its index. */
function useCurrentIndex(items: MediaItem[], initialId: string): [number, (index: number) => void] {
  const [position, setPosition] = useState<{ id?: string; index: number }>({ id: initialId, index: 0 });
  const foundIndex = items.findIndex(({ id }) => id === position.id);
  const index = foundIndex >= 0 ? foundIndex : Math.max(0, Math.min(position.index, items.length - 1));
  const setIndex = (newIndex: number): void => setPosition({ id: items[newIndex]?.id, index: newIndex });

  if (index !== position.index || items[index]?.id !== position.id) setIndex(index);
  return [index, setIndex];
}

/** A swipe from the left edge shows the previous item, so it must not also leave the screen. */
function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

/** Covers its parent with swipeable pages. It is dark in both themes. */
export function MediaViewer<Item extends MediaItem>({
  items,
  initialId,
  renderPage,
  renderFooter,
  onClose,
}: MediaViewerProps<Item>): ReactNode {
  const padding = useScreenPadding();
  const isFocused = useIsFocused();
  const pager = useRef<PagerHandle>(null);
  const [index, setIndex] = useCurrentIndex(items, initialId);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const [immersiveId, setImmersiveId] = useState<string | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  useDisabledBackSwipe();

  const item = items[index];
  const shouldClose = !item && isFocused;
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) handleClose();
  }, [shouldClose]);
  if (!item) return <View style={[StyleSheet.absoluteFill, styles.viewer]} />;

  const isZoomed = zoomedId === item.id;
  // The bars return on the next page, which may be a video or a message with no photo to tap.
  const areBarsVisible = immersiveId !== item.id;
  const viewer: Viewer = {
    barInsets: { top: headerHeight, bottom: footerHeight },
    isZoomed,
    setIsZoomed: (isNowZoomed) => setZoomedId(isNowZoomed ? item.id : null),
    toggleBars: () => setImmersiveId(areBarsVisible ? item.id : null),
    closeViewer: onClose,
  };

  function handleIndexChange(newIndex: number): void {
    if (newIndex === index) return;
    setIndex(newIndex);
    setZoomedId(null);
    setImmersiveId(null);
  }

  function showIndex(newIndex: number): void {
    pager.current?.jumpToIndex(newIndex);
    handleIndexChange(newIndex);
  }

  return (
    <ColorSchemeContext value="dark">
      <View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.viewer]}>
        {isFocused && <StatusBar style="light" />}
        <ViewerContext value={viewer}>
          <MediaPager
            ref={pager}
            items={items}
            index={index}
            isSwipeEnabled={!isZoomed}
            renderPage={(page) => renderPage(page, isFocused && page.id === item.id)}
            onIndexChange={handleIndexChange}
          />
        </ViewerContext>
        {areBarsVisible && (
          <>
            <View
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
              style={[styles.bar, { paddingTop: padding.top, paddingHorizontal: padding.horizontal }]}
            >
              <ViewerHeader
                item={item}
                index={index}
                itemCount={items.length}
                onClose={onClose}
                onShowIndex={showIndex}
              />
            </View>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[
                styles.bar,
                { paddingBottom: padding.bottomInset, paddingHorizontal: padding.horizontal },
              ]}
            >
              {renderFooter(item)}
            </View>
          </>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { justifyContent: "space-between", backgroundColor: MEDIA_COLORS.backdrop },
  bar: { gap: SPACING.sm, paddingVertical: 10, backgroundColor: MEDIA_COLORS.barBackground },
});
