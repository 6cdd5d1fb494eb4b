import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

// Most reads finish within a frame, and a spinner that flashes for one looks like a fault.
const DELAYED_FADE_IN = FadeIn.delay(200);

export function LoadingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={{ padding: SPACING.xl }}>
      <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
    </Animated.View>
  );
}
