import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/Button";
import { ProgressBar } from "@/components/ProgressBar";
import { formatByteCount } from "@/domain/byte-format";
import type { MediaItem } from "@/domain/media";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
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
    message: "Let media backup finish on the device that added this.",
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
export function MissingOriginal({ item }: { item: MediaItem }): ReactNode {
  const services = useServices();
  const isOnline = useObservable(services.isOnline);
  const isMetered = useObservable(services.isMetered);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const needsConfirmation = item.type === "video" && isOnline && isMetered && !isConfirmed;
  const { status, fraction, retryDownload } = useOriginalDownload(item.id, !needsConfirmation);

  if (needsConfirmation) {
    return (
      <ViewerMessage
        isAtBottom
        icon="cellular-outline"
        title="Use cellular data?"
        message="This video isn't on this device yet."
      >
        <Button
          variant="secondary"
          label={`Download (${formatByteCount(item.byteCount)})`}
          onPress={() => setIsConfirmed(true)}
        />
      </ViewerMessage>
    );
  }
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
