import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ConfirmationHost } from "@/components/ConfirmationHost";
import { PortalHost } from "@/components/Portal";
import { ToastHost } from "@/components/ToastHost";
import { AccountProvider } from "@/features/account/AccountProvider";
import { SessionExpiryToast } from "@/features/account/SessionExpiryToast";
import { AiKeyCleanup } from "@/features/ai/AiKeyCleanup";
import { AppLockGate } from "@/features/app-lock/AppLockGate";
import { ArchiveFileCleanup } from "@/features/backup/ArchiveFileCleanup";
import { BadgeCelebration } from "@/features/badges/BadgeCelebration";
import { MediaFileCleanup } from "@/features/media/MediaFileCleanup";
import { DistanceUpdater } from "@/features/places/DistanceUpdater";
import { ReminderScheduler } from "@/features/reminders/ReminderScheduler";
import { RescueCallGate } from "@/features/rescue-call/RescueCallGate";
import { VaultMaintenance } from "@/features/vault/VaultMaintenance";
import { useAppFonts } from "@/theme/use-app-fonts";

import { AppearanceProvider } from "./AppearanceProvider";
import { DatabaseProvider } from "./DatabaseProvider";
import { RootStack } from "./RootStack";

/** An outer gate draws above an inner one: a Rescue Call covers the app lock, which covers the journal. */
export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DatabaseProvider>
          <AppearanceProvider>
            <AccountProvider>
              <RescueCallGate>
                <AppLockGate>
                  <PortalHost>
                    <RootStack />
                    <BadgeCelebration />
                    <SessionExpiryToast />
                    <ConfirmationHost />
                  </PortalHost>
                  <ToastHost />
                </AppLockGate>
              </RescueCallGate>
              <ReminderScheduler />
              <DistanceUpdater />
              <MediaFileCleanup />
              <ArchiveFileCleanup />
              <VaultMaintenance />
              <AiKeyCleanup />
            </AccountProvider>
          </AppearanceProvider>
        </DatabaseProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
