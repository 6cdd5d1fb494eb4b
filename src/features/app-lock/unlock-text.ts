import type { IconName } from "@/components/Icon";
import type { UnlockMethod } from "@/services/authenticator";

import type { LockedStatus } from "./lock-controller";

export const UNLOCK_METHOD_TEXT: Record<UnlockMethod, { name: string; icon: IconName }> = {
  "face-id": { name: "Face ID", icon: "scan-outline" },
  "touch-id": { name: "Touch ID", icon: "finger-print" },
  biometrics: { name: "face or fingerprint", icon: "finger-print" },
  passcode: { name: "passcode", icon: "keypad-outline" },
  none: { name: "passcode", icon: "keypad-outline" },
};

/** A cancelled prompt is the user's own choice, and needs no message. */
export const UNLOCK_FAILURE_MESSAGES: Partial<Record<LockedStatus, string>> = {
  "locked-out": "Too many tries. Wait a moment, then use your device passcode.",
  failed: "Your device couldn't confirm it's you. Give it another try.",
};
