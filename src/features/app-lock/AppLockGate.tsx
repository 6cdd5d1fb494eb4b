import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { useIsCallScreenShown } from "@/components/call-screen-context";
import { GlossyCircle } from "@/components/GlossyCircle";
import { showToast } from "@/components/ToastHost";
import { useSettingQuery } from "@/db/hooks/use-setting";
import { APP_LOCK_SETTING, type AppLock } from "@/domain/app-lock";
import type { AuthenticationResult, Authenticator } from "@/services/authenticator";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";

import { IsAppLockedContext } from "./app-lock-context";
import { AppLockScreen } from "./AppLockScreen";
import { createLockController } from "./lock-controller";
import { PrivacyOverlay } from "./PrivacyOverlay";

/** Covers the journal in the app switcher and while the app is locked. The journal stays mounted, with its drafts. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { screenPrivacy } = useServices();
  const { data: appLock, error } = useSettingQuery(APP_LOCK_SETTING);

  useEffect(() => {
    screenPrivacy
      .protectAppSwitcher()
      .catch(() => showToast({ message: "Fondly may show in the app switcher until you restart it." }));
  }, [screenPrivacy]);

  if (!appLock && error) throw error;
  return appLock && <LockableJournal appLock={appLock}>{children}</LockableJournal>;
}

// Only someone who knows the device passcode can remove it, and afterwards no prompt can ever succeed.
async function authenticateOrSkip(authenticator: Authenticator): Promise<AuthenticationResult> {
  const result = await authenticator.authenticateOwner("Unlock Fondly");
  if (result !== "no-passcode") return result;
  showToast({ message: "App lock is paused until this device has a passcode again." });
  return "approved";
}

function LockableJournal({ appLock, children }: { appLock: AppLock; children: ReactNode }): ReactNode {
  const services = useServices();
  const isCallScreenShown = useIsCallScreenShown();
  const [lock] = useState(() =>
    createLockController(services, appLock.isEnabled ? "locked" : "unlocked", () =>
      authenticateOrSkip(services.authenticator),
    ),
  );
  const status = useObservable(lock.status);
  const visibility = useObservable(lock.visibility);

  const timeoutMs = appLock.isEnabled ? appLock.timeoutMs : null;
  useEffect(() => lock.startAutoLock(timeoutMs), [lock, timeoutMs]);

  const shouldPrompt = status === "locked" && visibility === "active" && !isCallScreenShown;
  useEffect(() => {
    if (shouldPrompt) void lock.requestUnlock();
  }, [lock, shouldPrompt]);

  const isLocked = status !== "unlocked";
  const isHidden = isLocked || visibility === "inactive" || visibility === "background";
  return (
    <IsAppLockedContext value={isLocked}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={{ flex: 1, pointerEvents: isHidden ? "none" : "auto" }}
      >
        {children}
      </View>
      {isHidden && (
        <PrivacyOverlay>
          {!isCallScreenShown && isLocked && (
            <AppLockScreen status={status} onUnlock={() => void lock.requestUnlock()} />
          )}
          {!isCallScreenShown && !isLocked && <GlossyCircle size={112} icon="heart" />}
        </PrivacyOverlay>
      )}
    </IsAppLockedContext>
  );
}
