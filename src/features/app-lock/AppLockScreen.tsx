import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, ScrollView } from "react-native";

import { useBackButton } from "@/components/use-back-button";
import { useScreenPadding } from "@/components/use-screen-padding";
import { useTheme } from "@/theme/theme-context";

import type { LockedStatus } from "./lock-controller";
import { LockPanel, UnlockButton } from "./LockPanel";
import { UNLOCK_FAILURE_MESSAGES } from "./unlock-text";
import { useUnlockMethod } from "./use-unlock-method";

export function AppLockScreen({ status, onUnlock }: { status: LockedStatus; onUnlock(): void }): ReactNode {
  const { scheme } = useTheme();
  const padding = useScreenPadding();
  const method = useUnlockMethod();

  useEffect(() => hideSplashScreen(), []);
  // Otherwise Back would navigate the hidden journal.
  useBackButton(() => BackHandler.exitApp());
  // A link can open a form below the lock, whose first field then takes the focus.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ alignSelf: "stretch" }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: padding.top,
        paddingBottom: padding.bottom,
        paddingHorizontal: padding.horizontal,
      }}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <LockPanel
        icon="heart"
        title="Fondly is locked"
        message={UNLOCK_FAILURE_MESSAGES[status] ?? "For your eyes only."}
      >
        {method && <UnlockButton method={method} status={status} onPress={onUnlock} />}
      </LockPanel>
    </ScrollView>
  );
}
