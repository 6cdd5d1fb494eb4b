import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { useSettingQuery } from "@/db/hooks/use-setting";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";
import { useServices } from "@/services/services-context";
import { useTheme } from "@/theme/theme-context";

// No route uses a modal presentation: iOS would draw it above the privacy overlay and the app lock.
export function RootStack(): ReactNode {
  const { device } = useServices();
  const { colors } = useTheme();
  const { data: isOnboarded, error } = useSettingQuery(IS_ONBOARDED_SETTING);
  const isReady = isOnboarded !== undefined;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady && error) throw error;
  if (!isReady) return null;

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // Android has no manifest setting that locks phones but not tablets.
        orientation: device.isTablet ? undefined : "portrait_up",
        // iOS 26 goes back on a swipe from anywhere, which would take over sliders and carousels.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background[0] },
      }}
    >
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding/index" />
        <Stack.Screen name="onboarding/home-address" />
      </Stack.Protected>
    </Stack>
  );
}
