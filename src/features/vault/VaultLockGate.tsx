import { type ReactNode, useEffect, useId, useRef, useState } from "react";

import { Button } from "@/components/Button";
import { cancelConfirmation } from "@/components/ConfirmationHost";
import { showToast } from "@/components/ToastHost";
import { createLockController, type LockedStatus } from "@/features/app-lock/lock-controller";
import { LockPanel, UnlockButton } from "@/features/app-lock/LockPanel";
import { UNLOCK_FAILURE_MESSAGES } from "@/features/app-lock/unlock-text";
import { useIsScreenVisible } from "@/features/app-lock/use-is-screen-visible";
import { useUnlockMethod } from "@/features/app-lock/use-unlock-method";
import type { UnlockMethod } from "@/services/authenticator";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { VAULT_GRADIENT } from "@/theme/vault-colors";

import { VaultContainer } from "./VaultContainer";

/** Mounts `children` only while the Vault is unlocked. It locks when it is left, covered or backgrounded. */
export function VaultLockGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const method = useUnlockMethod();
  const isVisible = useIsScreenVisible();
  const [lock] = useState(() =>
    createLockController(services, "locked", () =>
      services.authenticator.authenticateOwner("Unlock the Vault"),
    ),
  );
  const status = useObservable(lock.status);
  useScreenCaptureBlock(isVisible);

  useEffect(() => lock.startAutoLock(0), [lock]);
  useEffect(() => {
    if (!isVisible) lock.lockNow();
  }, [isVisible, lock]);

  // Only opening the Vault prompts by itself. On a return to the app, a glance at Face ID must not reveal it.
  const hasPrompted = useRef(false);
  const canPrompt = isVisible && method !== undefined && method !== "passcode" && method !== "none";
  useEffect(() => {
    if (!canPrompt || hasPrompted.current) return;
    hasPrompted.current = true;
    void lock.requestUnlock();
  }, [canPrompt, lock]);

  // A confirmation is drawn outside this screen, and could otherwise delete items after the Vault has locked.
  useEffect(() => {
    if (status === "unlocked") return cancelConfirmation;
  }, [status]);

  if (status === "unlocked") return children;
  return (
    <VaultContainer>
      {method && <LockedVault method={method} status={status} onUnlock={() => void lock.requestUnlock()} />}
    </VaultContainer>
  );
}

function useScreenCaptureBlock(isEnabled: boolean): void {
  const { screenPrivacy } = useServices();
  const key = useId();
  useEffect(() => {
    if (!isEnabled) return;
    screenPrivacy
      .blockScreenCapture(key)
      .catch(() => showToast({ message: "Screenshots of the Vault couldn't be blocked this time." }));
    return () => void screenPrivacy.allowScreenCapture(key);
  }, [isEnabled, key, screenPrivacy]);
}

interface LockedVaultProps {
  method: UnlockMethod;
  status: LockedStatus;
  onUnlock(): void;
}

function LockedVault({ method, status, onUnlock }: LockedVaultProps): ReactNode {
  const { device } = useServices();
  if (method === "none") {
    return (
      <LockPanel
        icon="keypad"
        colors={VAULT_GRADIENT}
        title="The Vault needs a passcode"
        message="This device has none, so anyone holding it could look inside. Set one in your device settings, then come back."
      >
        <Button label="Open Settings" onPress={() => void device.openSystemSettings()} />
      </LockPanel>
    );
  }

  const defaultMessage =
    method === "passcode"
      ? "Face or fingerprint unlock isn't available, so use your device passcode."
      : "What you keep here is encrypted and shows up nowhere else in the app.";
  return (
    <LockPanel
      icon="lock-closed"
      colors={VAULT_GRADIENT}
      title="The Vault is locked"
      message={UNLOCK_FAILURE_MESSAGES[status] ?? defaultMessage}
    >
      <UnlockButton method={method} status={status} onPress={onUnlock} />
    </LockPanel>
  );
}
