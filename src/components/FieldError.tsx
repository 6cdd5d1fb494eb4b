import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { AppText } from "./AppText";

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="negative">
      {message}
    </AppText>
  );
}
