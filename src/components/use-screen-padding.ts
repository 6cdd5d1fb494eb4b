import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING, useIsTwoPane } from "@/theme/layout";

export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MAX_WIDTH = 380;

interface ScreenPadding {
  top: number;
  horizontal: number;
  /** The distance from the window's bottom edge to the tab bar, a footer or a sheet's last row. */
  bottomInset: number;
  /** What scrolling content needs to end clear of the home indicator and, on a tab, the tab bar. */
  bottom: number;
}

export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const isTwoPane = useIsTwoPane();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = Math.max(insets.bottom, SPACING.lg);
  return {
    top: Math.max(insets.top, SPACING.md) + SPACING.sm,
    horizontal: Math.max(insets.left, insets.right) + (isTwoPane ? SPACING.xl : SPACING.screenEdge),
    bottomInset,
    bottom: bottomInset + SPACING.lg + (isInsideTabs ? TAB_BAR_HEIGHT : 0),
  };
}
