import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { useOriginalDownload } from "@/sync/hooks/use-original-download";
import type { DownloadResult } from "@/sync/sync-status";

import { ViewerMessage, type ViewerMessageProps } from "./ViewerMessage";

const FAILURE_MESSAGES: Record<Exclude<DownloadResult, "downloaded">, ViewerMessageProps> = {
  offline: {
    icon: "cloud-offline-outline",
    title: "You're offline",
    message: "The original will download when you're back online.",
  },
  "not-backed-up": {
    icon: "phone-portrait-outline",
    title: "Not backed up",
    message: "Open Fondly on the device that added this, with media backup on.",
  },
  "signed-out": {
    icon: "person-circle-outline",
    title: "Not on this device",
    message: "If it was backed up, sign in to download it.",
  },
  failed: {
    icon: "alert-circle-outline",
    title: "This didn't download",
    message: "Check your connection and free storage.",
  },
};

/** Downloads an original that this device lacks, for as long as it is mounted in a viewer page. */
export function MissingOriginal({ mediaId }: { mediaId: string }): ReactNode {
  const { status, fraction, retryDownload } = useOriginalDownload(mediaId);

  if (status === "downloading" || status === "downloaded") {
    return (
      <ViewerMessage isAtBottom icon="cloud-download-outline" title="Downloading…">
        <ProgressBar label="Download" fraction={fraction} />
      </ViewerMessage>
    );
  }
  return (
    <ViewerMessage isAtBottom {...FAILURE_MESSAGES[status]}>
      {status === "signed-out" ? (
        <Button variant="secondary" label="Sign in" onPress={() => router.push("/account/sign-in")} />
      ) : (
        <Button variant="secondary" label="Try again" onPress={retryDownload} />
      )}
    </ViewerMessage>
  );
}
