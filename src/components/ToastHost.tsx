import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { create } from "zustand";

import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/theme/layout";
import { createThemedStyles } from "@/theme/theme-context";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import { TAB_BAR_HEIGHT, useScreenPadding } from "./use-screen-padding";

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** "top" is for a screen whose buttons lie where the toast would be. */
  placement?: "top" | "bottom";
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const useToastStore = create<{ toast: Toast | null; hiddenToast: Toast | null }>(() => ({
  toast: null,
  hiddenToast: null,
}));

/** Shows a short message, replacing the previous one. It outlives the calling screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Hides the current toast while the caller is mounted. Its timer keeps running, and a later toast is shown. */
export function useHideEarlierToast(): void {
  useEffect(() => {
    const { toast, hiddenToast } = useToastStore.getState();
    useToastStore.setState({ hiddenToast: toast });
    return () => useToastStore.setState({ hiddenToast });
  }, []);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top, bottomInset } = useScreenPadding();
  const { toast, hiddenToast } = useToastStore();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || toast === hiddenToast) return null;
  const { message, action, placement = "bottom" } = toast;
  const isAtBottom = placement === "bottom";
  return (
    <KeyboardStickyView
      enabled={isAtBottom}
      offset={{ opened: bottomInset }}
      style={[styles.container, isAtBottom ? { bottom: bottomInset + TAB_BAR_HEIGHT + SPACING.lg } : { top }]}
    >
      <Animated.View entering={FadeInDown.duration(200)} exiting={FadeOut.duration(150)} style={styles.toast}>
        <AppText role="status" color="buttonText" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText color="buttonText" weight="bold">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: SPACING.screenEdge,
    right: SPACING.screenEdge,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexShrink: 1,
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screenEdge,
    borderRadius: RADII.card,
    backgroundColor: colors.buttonBackground[1],
    boxShadow: colors.raisedShadow,
  },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
