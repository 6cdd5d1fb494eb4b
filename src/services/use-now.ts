import { useEffect, useState } from "react";

import { MINUTE_MS } from "@/domain/local-time";

import { useServices } from "./services-context";

/** Returns the current time, refreshed every `intervalMs` and whenever the app's status changes. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, appStatus } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshNow = (): void => setNow(clock.now());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribe = appStatus.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appStatus, clock, intervalMs]);

  return now;
}
