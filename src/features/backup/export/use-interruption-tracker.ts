import { useEffect, useRef } from "react";

import { useIsJournalCovered } from "@/features/app-lock/use-is-journal-covered";
import { useServices } from "@/services/services-context";

interface InterruptionTracker {
  startTracking(): void;
  /** Returns whether the app lock or a Rescue Call is shown, or the app was backgrounded since `startTracking`. */
  wasInterrupted(): boolean;
}

export function useInterruptionTracker(): InterruptionTracker {
  const { appStatus } = useServices();
  const isCovered = useIsJournalCovered();
  const isCoveredRef = useRef(isCovered);
  const wasBackgroundedRef = useRef(false);

  useEffect(() => {
    isCoveredRef.current = isCovered;
  }, [isCovered]);

  useEffect(
    () =>
      appStatus.subscribe((status) => {
        if (status === "background") wasBackgroundedRef.current = true;
      }),
    [appStatus],
  );

  return {
    startTracking() {
      wasBackgroundedRef.current = false;
    },
    wasInterrupted: () => isCoveredRef.current || wasBackgroundedRef.current,
  };
}
