import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "@/domain/image-size";

import { useViewer } from "../viewer-context";
import { clampZoom, NO_ZOOM, type Point, type Zoom, zoomAroundPoint } from "./zoom-geometry";

interface ZoomableViewProps {
  contentSize: Size;
  isActive: boolean;
  children: ReactNode;
}

const DOUBLE_TAP_SCALE = 2.5;
const MIN_ZOOMED_SCALE = 1.05;
const MAX_TAP_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
/** A flick continues for as far as it would travel in this time. */
const MOMENTUM_SECONDS = 0.12;
const SETTLE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Pinch or double tap to zoom, drag to pan, tap to hide the viewer's bars, and swipe down to close it. */
export function ZoomableView({
  contentSize: { width, height },
  isActive,
  children,
}: ZoomableViewProps): ReactNode {
  const { isZoomed, setIsZoomed, toggleBars, closeViewer } = useViewer();
  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const getZoom = (): Zoom => {
    "worklet";
    return { scale: scale.get(), x: x.get(), y: y.get() };
  };
  const centerPoint = (left: number, top: number): Point => {
    "worklet";
    return { x: left - viewport.width / 2, y: top - viewport.height / 2 };
  };
  const setZoom = (requestedZoom: Zoom): void => {
    "worklet";
    const zoom = clampZoom(requestedZoom, { width, height }, viewport);
    scale.set(zoom.scale);
    x.set(zoom.x);
    y.set(zoom.y);
  };
  const animateZoom = (requestedZoom: Zoom): void => {
    "worklet";
    const zoom =
      requestedZoom.scale < MIN_ZOOMED_SCALE
        ? NO_ZOOM
        : clampZoom(requestedZoom, { width, height }, viewport);
    scale.set(withTiming(zoom.scale, SETTLE_ANIMATION));
    x.set(withTiming(zoom.x, SETTLE_ANIMATION));
    y.set(withTiming(zoom.y, SETTLE_ANIMATION));
    scheduleOnRN(setIsZoomed, zoom.scale > 1);
  };

  const resetZoom = useEffectEvent(() => {
    if (scale.get() > 1) animateZoom(NO_ZOOM);
  });
  useEffect(() => resetZoom(), [isActive, viewport.width]);

  const pinch = Gesture.Pinch()
    .enabled(isActive)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setZoom(zoomAroundPoint(getZoom(), scale.get() * scaleChange, centerPoint(focalX, focalY))),
    )
    .onEnd(() => animateZoom(getZoom()));
  const pan = Gesture.Pan()
    .enabled(isActive && isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }),
    )
    .onEnd(({ velocityX, velocityY }) =>
      animateZoom({
        scale: scale.get(),
        x: x.get() + velocityX * MOMENTUM_SECONDS,
        y: y.get() + velocityY * MOMENTUM_SECONDS,
      }),
    );
  const swipeDown = Gesture.Pan()
    .enabled(isActive && !isZoomed)
    .maxPointers(1)
    .activeOffsetY(20)
    .failOffsetX([-10, 10])
    .onUpdate(({ translationY }) => y.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(closeViewer);
      else y.set(withTiming(0, SETTLE_ANIMATION));
    });
  const doubleTap = Gesture.Tap()
    .enabled(isActive)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(3 * MAX_TAP_DISTANCE)
    .onStart((tap) =>
      animateZoom(
        scale.get() > 1 ? NO_ZOOM : zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, centerPoint(tap.x, tap.y)),
      ),
    );
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(toggleBars));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        Gesture.Simultaneous(pinch, pan),
        swipeDown,
        Gesture.Exclusive(doubleTap, singleTap),
      )}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={[StyleSheet.absoluteFill, { overflow: "hidden" }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
