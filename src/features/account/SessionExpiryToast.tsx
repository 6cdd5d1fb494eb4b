import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { showToast } from "@/components/ToastHost";
import { useIsJournalCovered } from "@/features/app-lock/use-is-journal-covered";
import { useAccountQuery } from "@/sync/hooks/use-account-query";

// These screens report an expired session themselves.
const ACCOUNT_PATH_PATTERN = /^\/(account|settings$|settings\/delete-data)/;

/** Says once per launch that an expired session has stopped the backup. */
export function SessionExpiryToast(): null {
  const hasSessionExpired = useAccountQuery().data?.hasSessionExpired ?? false;
  const isCovered = useIsJournalCovered();
  const isOnAccountScreen = ACCOUNT_PATH_PATTERN.test(usePathname());
  const isReported = useRef(false);

  useEffect(() => {
    if (isCovered) return;
    if (hasSessionExpired && !isReported.current && !isOnAccountScreen) {
      showToast({
        message: "You were signed out, so backup is paused.",
        action: { label: "View", onPress: () => router.push("/account") },
      });
    }
    isReported.current = hasSessionExpired;
  }, [hasSessionExpired, isCovered, isOnAccountScreen]);

  return null;
}
