import { formatByteCount } from "@/domain/byte-format";
import type { MediaBackupCounts } from "@/domain/media-backup";
import { formatCount, joinDetails } from "@/domain/text-format";
import type { SyncPhase, UploadStatus } from "@/sync/sync-status";

interface MediaBackupState {
  isEnabled: boolean;
  isMetered: boolean;
  counts: MediaBackupCounts;
  syncPhase: SyncPhase;
  uploadStatus: UploadStatus;
}

interface MediaBackupSummary {
  subtitle: string;
  /** Set while uploading. */
  fraction?: number;
  /** Set when the user can retry. */
  failure?: string;
  /** Set when videos wait for an unmetered connection. */
  waitingVideos?: string;
}

export function summarizeMediaBackup({
  isEnabled,
  isMetered,
  counts,
  syncPhase,
  uploadStatus,
}: MediaBackupState): MediaBackupSummary {
  const { totalCount, backedUpCount, queuedCount, failedCount, queuedVideoCount } = counts;
  if (!isEnabled)
    return { subtitle: joinDetails(["Off", queuedCount > 0 && `${queuedCount} not backed up`]) };
  if (totalCount === 0) return { subtitle: "No photos or videos yet" };

  const subtitle = `${backedUpCount} of ${totalCount} backed up`;
  if (uploadStatus.phase === "syncing") {
    return { subtitle, fraction: (backedUpCount + uploadStatus.itemFraction) / totalCount };
  }
  if (queuedCount === 0) {
    const elsewhereCount = totalCount - backedUpCount;
    return { subtitle: joinDetails([subtitle, elsewhereCount > 0 && `${elsewhereCount} on another device`]) };
  }
  if (syncPhase === "offline") return { subtitle: joinDetails([subtitle, "Paused"]) };
  if (uploadStatus.phase === "quota-exceeded") {
    return { subtitle, failure: `Backup storage is full. ${formatCount(queuedCount, "item")} didn't fit.` };
  }
  if (failedCount > 0 || uploadStatus.phase !== "idle") {
    return { subtitle, failure: `${formatCount(queuedCount, "item")} didn't upload` };
  }
  if (isMetered && queuedVideoCount > 0) {
    const size = formatByteCount(counts.queuedVideoByteCount);
    return {
      subtitle,
      waitingVideos: `Waiting for Wi-Fi: ${formatCount(queuedVideoCount, "video")}, ${size}`,
    };
  }
  return { subtitle };
}
