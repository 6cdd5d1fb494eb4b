import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import { useServices } from "@/services/services-context";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";
import type { DownloadResult } from "@/sync/sync-status";

import { formatMediaCount } from "../unsynced-text";

const FAILURE_MESSAGES: Partial<Record<DownloadResult, string>> = {
  "not-backed-up":
    "Your account has no copy yet. Let Media backup finish on your other device, then try again.",
  offline: "You're offline. Reconnect, then try again.",
  "signed-out": "You were signed out. Sign in again to download.",
  failed: "The download didn't finish. Check your free storage and try again.",
};

/** Offers to download the originals that only the account holds. Leaving the screen stops the download. */
export function MissingOriginalsCard(): ReactNode {
  const { handset } = useServices();
  const engine = useSyncEngine();
  const missingCount = useUnsyncedCountsQuery().data?.missingOriginalCount ?? 0;
  const [fraction, setFraction] = useState(0);
  const abortController = useRef<AbortController>(null);

  const download = useMutation({
    mutationFn() {
      abortController.current = new AbortController();
      setFraction(0);
      return engine.downloadMissingMedia(
        (completedCount, totalCount) => setFraction(completedCount / Math.max(totalCount, 1)),
        abortController.current.signal,
      );
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);
  // A locked screen suspends the app, which stops the download.
  useEffect(
    () => (download.isPending ? handset.keepScreenAwake() : undefined),
    [download.isPending, handset],
  );

  function stopDownload(): void {
    abortController.current?.abort();
    download.reset();
  }

  if (download.isPending) {
    return (
      <Card>
        <AppText variant="subheading">Downloading…</AppText>
        <ProgressBar label="Download progress" fraction={fraction} />
        <AppText variant="caption">{formatMediaCount(missingCount)} to go</AppText>
        <Button variant="secondary" label="Stop" onPress={stopDownload} />
      </Card>
    );
  }
  if (missingCount === 0) {
    return (
      download.isSuccess && (
        <Notice icon="checkmark-circle-outline" message="Every photo and video is on this device." />
      )
    );
  }

  const failureMessage = download.isError
    ? FAILURE_MESSAGES.failed
    : download.data && FAILURE_MESSAGES[download.data];
  return (
    <Notice
      isError={failureMessage !== undefined}
      icon="cloud-download-outline"
      title={`${formatMediaCount(missingCount)} not on this device`}
      message={failureMessage ?? "Download first, so the journal you keep is complete."}
      action={{ label: failureMessage ? "Try again" : "Download", onPress: () => download.mutate() }}
    />
  );
}
