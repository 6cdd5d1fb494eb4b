import { useEffect, useState } from "react";

import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";

import type { DownloadResult } from "../sync-status";
import { useSyncEngine } from "./sync-engine-context";
import { useAccountQuery } from "./use-account-query";

interface OriginalDownload {
  status: DownloadResult | "downloading";
  /** Between 0 and 1. */
  fraction: number;
  retryDownload(): void;
}

/** Downloads the original of `mediaId` while `isEnabled`, and tries again on reconnect and on sign-in. */
export function useOriginalDownload(mediaId: string, isEnabled = true): OriginalDownload {
  const engine = useSyncEngine();
  const isOnline = useObservable(useServices().isOnline);
  const isSignedIn = useAccountQuery().data?.isSignedIn;
  const [retryCount, setRetryCount] = useState(0);
  const attemptKey = [mediaId, isEnabled, isOnline, isSignedIn, retryCount].join();
  const [state, setState] = useState<Omit<OriginalDownload, "retryDownload"> & { attemptKey: string }>();

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    const reportState = (status: OriginalDownload["status"], fraction: number): void => {
      if (isCurrent) setState({ attemptKey, status, fraction });
    };
    void engine
      .downloadOriginal(mediaId, (fraction) => reportState("downloading", fraction))
      .then((result) => reportState(result, 1));
    return () => {
      isCurrent = false;
    };
  }, [attemptKey, engine, isEnabled, mediaId]);

  const currentState = state?.attemptKey === attemptKey ? state : undefined;
  return {
    status: currentState?.status ?? "downloading",
    fraction: currentState?.fraction ?? 0,
    retryDownload: () => setRetryCount(retryCount + 1),
  };
}
