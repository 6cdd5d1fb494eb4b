import { listAwaitedMedia } from "@/db/media-backup";
import { ApiError } from "@/services/api-errors";
import { createObservable, type Observable } from "@/services/observable";

import { createRetryTimer, serializeTask } from "../scheduling";
import type { SyncSession } from "../sync-session";
import { classifyFailure, type DownloadResult } from "../sync-status";
import { downloadMissingMedia, downloadOriginal, downloadThumbnails } from "./download-media";

/** Neither method rejects. */
export interface MediaDownloads {
  /** Concurrent calls for one item share its download. */
  downloadOriginal(mediaId: string, onProgress?: (fraction: number) => void): Promise<DownloadResult>;
  /** Downloads every file that the device lacks. "not-backed-up" means that all the others were downloaded. */
  downloadMissingMedia(
    onProgress?: (completedCount: number, totalCount: number) => void,
    signal?: AbortSignal,
  ): Promise<DownloadResult>;
}

interface DownloadScheduler extends MediaDownloads {
  runThumbnailDownloads(): Promise<void>;
}

interface ActiveDownload {
  result: Promise<DownloadResult>;
  fraction: Observable<number>;
}

export function createDownloadScheduler(session: SyncSession): DownloadScheduler {
  const retryTimer = createRetryTimer(() => runThumbnailDownloads(), session.signal);
  const activeDownloads = new Map<string, ActiveDownload>();
  let awaitedKeys = new Set<string>();

  /** Nothing announces another device's upload, so missing files are polled with a backoff that a new item resets. */
  async function pollAwaitedMedia(): Promise<void> {
    const items = await listAwaitedMedia(session.database);
    if (items.some(({ remoteKey }) => !awaitedKeys.has(remoteKey))) retryTimer.resetBackoff();
    awaitedKeys = new Set(items.map(({ remoteKey }) => remoteKey));
    if (items.length === 0 || retryTimer.isPending() || !session.services.isOnline.getValue()) return;
    await downloadThumbnails(session, items);
    retryTimer.scheduleRetry();
  }
  const runThumbnailDownloads = serializeTask((): Promise<void> =>
    pollAwaitedMedia().catch(retryTimer.scheduleRetry),
  );

  function classifyDownloadFailure(error: unknown): DownloadResult {
    const httpStatus = error instanceof ApiError ? error.status : null;
    if (session.signal.aborted || httpStatus === 401) return "signed-out";
    if (httpStatus === 404) return "not-backed-up";
    return classifyFailure(error) === "offline" ? "offline" : "failed";
  }

  function startDownload(mediaId: string): ActiveDownload {
    const fraction = createObservable(0);
    const result = downloadOriginal(session, mediaId, fraction.setValue)
      .catch(classifyDownloadFailure)
      .finally(() => activeDownloads.delete(mediaId));
    activeDownloads.set(mediaId, { result, fraction });
    return { result, fraction };
  }

  return {
    runThumbnailDownloads,
    downloadOriginal(mediaId, onProgress) {
      const { result, fraction } = activeDownloads.get(mediaId) ?? startDownload(mediaId);
      const unsubscribe = fraction.subscribe((value) => onProgress?.(value));
      return result.finally(unsubscribe);
    },
    downloadMissingMedia(onProgress, signal) {
      const combinedSignal = signal ? AbortSignal.any([signal, session.signal]) : session.signal;
      return downloadMissingMedia(session, combinedSignal, onProgress).catch(classifyDownloadFailure);
    },
  };
}
