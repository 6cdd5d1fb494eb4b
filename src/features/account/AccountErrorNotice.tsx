import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import { Notice } from "@/components/Notice";
import { PasskeyError } from "@/services/passkeys";

import { describeAccountError } from "./error-descriptions";

export function AccountErrorNotice({ error }: { error: Error | null }): ReactNode {
  useEffect(() => {
    if (!error) return;
    // The keyboard could hide the notice, and VoiceOver does not read live regions.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(describeAccountError(error).title);
  }, [error]);

  if (!error) return null;
  const isCancellation = error instanceof PasskeyError && error.reason === "cancelled";
  return <Notice isError={!isCancellation} {...describeAccountError(error)} />;
}
