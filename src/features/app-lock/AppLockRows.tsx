import { type ReactNode, useState } from "react";

import { confirmAction } from "@/components/ConfirmationHost";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/OptionSheet";
import type { Option } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { showToast } from "@/components/ToastHost";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { APP_LOCK_SETTING, type AppLock } from "@/domain/app-lock";
import { MINUTE_MS } from "@/domain/local-time";
import type { UnlockMethod } from "@/services/authenticator";
import { useServices } from "@/services/services-context";

import { UNLOCK_FAILURE_MESSAGES, UNLOCK_METHOD_TEXT } from "./unlock-text";
import { useUnlockMethod } from "./use-unlock-method";

const TIMEOUT_OPTIONS: Option<number>[] = [
  { value: 0, label: "Immediately" },
  { value: MINUTE_MS, label: "After 1 minute" },
  { value: 5 * MINUTE_MS, label: "After 5 minutes" },
];

function describeAppLock({ isEnabled }: AppLock, method: UnlockMethod): string {
  if (method !== "none") return `Open Fondly with ${UNLOCK_METHOD_TEXT[method].name}`;
  return isEnabled ? "Paused until this device has a passcode" : "Needs a device passcode";
}

export function AppLockRows(): ReactNode {
  const { authenticator, device } = useServices();
  const method = useUnlockMethod() ?? "passcode";
  const { data: appLock = APP_LOCK_SETTING.defaultValue } = useSettingQuery(APP_LOCK_SETTING);
  const mutation = useSettingMutation(APP_LOCK_SETTING);
  const [isTimeoutSheetOpen, setIsTimeoutSheetOpen] = useState(false);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Set a passcode first",
      message: "App lock uses this device's own passcode. Set one in your device settings, then come back.",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await device.openSystemSettings();
  }

  // Turning the lock on proves that the user can open it. Turning it off proves that they own the device.
  async function toggleAppLock(isEnabled: boolean): Promise<void> {
    const result = await authenticator.authenticateOwner(
      isEnabled ? "Turn on app lock" : "Turn off app lock",
    );
    if (result === "approved" || (result === "no-passcode" && !isEnabled)) {
      mutation.mutate({ ...appLock, isEnabled });
    } else if (result === "no-passcode") {
      await offerSystemSettings();
    } else {
      const message = UNLOCK_FAILURE_MESSAGES[result];
      if (message) showToast({ message });
    }
  }

  return (
    <>
      <SwitchRow
        icon="lock-closed-outline"
        title="App lock"
        subtitle={describeAppLock(appLock, method)}
        value={appLock.isEnabled}
        onChange={(isEnabled) => void toggleAppLock(isEnabled)}
      />
      {appLock.isEnabled && (
        <ListRow
          icon="timer-outline"
          title="Lock when I leave"
          subtitle={TIMEOUT_OPTIONS.find(({ value }) => value === appLock.timeoutMs)?.label}
          onPress={() => setIsTimeoutSheetOpen(true)}
        />
      )}
      {isTimeoutSheetOpen && (
        <OptionSheet
          title="Lock when I leave"
          options={TIMEOUT_OPTIONS}
          value={appLock.timeoutMs}
          onChange={(timeoutMs) => mutation.mutate({ ...appLock, timeoutMs })}
          onClose={() => setIsTimeoutSheetOpen(false)}
        />
      )}
    </>
  );
}
