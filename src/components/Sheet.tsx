import { usePathname } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPACING, useIsTwoPane } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { GlassFill } from "./GlassFill";
import { IconButton } from "./IconButton";
import { Portal } from "./Portal";
import { useEntranceProgress } from "./Reveal";
import { useHideEarlierToast } from "./ToastHost";
import { useBackButton } from "./use-back-button";
import { useScreenPadding } from "./use-screen-padding";

interface SheetProps {
  title: string;
  /** Called on the close button, a tap outside, a swipe down, Android's back button and navigation. */
  onClose(): void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const SHEET_RADIUS = 32;
const DISMISS_DISTANCE = 80;
const ENTRANCE_DURATION_MS = 300;

/** A modal sheet, open for as long as it is mounted: `{isOpen && <Sheet />}`. See `Portal` before adding a text input. */
export function Sheet(props: SheetProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

/** The sheet itself, for a component that holds text input state and is therefore rendered inside its own `Portal`. */
export function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const padding = useScreenPadding();
  const isTwoPane = useIsTwoPane();
  useBackButton(onClose);
  useRouteChange(onClose);
  useHideEarlierToast();

  // A fade would break the glass, and SlideInDown ends at a position measured before the keyboard opens.
  const { height: windowHeight } = useWindowDimensions();
  const entranceProgress = useEntranceProgress(0, ENTRANCE_DURATION_MS);
  const dragDistance = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: windowHeight * (1 - entranceProgress.get()) + dragDistance.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(180)}
        exiting={FadeOut.duration(200)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
        <View
          style={[
            styles.viewport,
            {
              justifyContent: isTwoPane ? "center" : "flex-end",
              paddingTop: padding.top,
              paddingBottom: padding.bottomInset - SPACING.sm,
            },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
          <Animated.View exiting={SlideOutDown.duration(200)} style={styles.frame}>
            <Animated.View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[styles.panel, offsetStyle]}
            >
              <GlassFill borderRadius={SHEET_RADIUS} tintColor={colors.sheetTint} />
              <GestureDetector gesture={dragGesture}>
                <View style={styles.header}>
                  <AppText
                    variant="heading"
                    role="heading"
                    numberOfLines={4}
                    maxFontSizeMultiplier={1.6}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton variant="filled" icon="close" label="Close" onPress={onClose} />
                </View>
              </GestureDetector>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

function useRouteChange(onChange: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (pathname !== initialPathname) handleChange();
  }, [initialPathname, pathname]);
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  frame: { flexShrink: 1, width: "100%", maxWidth: 500, alignSelf: "center", paddingHorizontal: SPACING.sm },
  panel: { flexShrink: 1, borderRadius: SHEET_RADIUS, overflow: "hidden" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.screenEdge,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
