import { readMediaBackupCounts, requeueFailedUploads } from "@/db/media-backup";
import { readSetting } from "@/db/settings";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";

import { createRetryTimer, serializeTask } from "../scheduling";
import type { SyncSession } from "../sync-session";
import { classifyFailure, IDLE_UPLOAD_STATUS, type UploadStatus } from "../sync-status";
import { uploadQueuedMedia } from "./upload-media";

/** Both methods resolve when the queue is empty or has failed, and never reject. */
export interface MediaUploads {
  /** Uploads the queued and the failed items. On a metered connection, videos stay queued. */
  retryUploads(): Promise<void>;
  /** Also uploads the videos on a metered connection. That permission ends with this run. */
  uploadAllMedia(): Promise<void>;
}

interface UploadScheduler extends MediaUploads {
  /** Uploads the queued items. Failed items wait for their retry. */
  runUploads(): Promise<void>;
}

export function startUploadScheduler(
  session: SyncSession,
  onStatus: (status: UploadStatus) => void,
): UploadScheduler {
  const { database, services, signal } = session;
  const retryTimer = createRetryTimer(retryUploads, signal);
  let controller = new AbortController();
  let shouldRequeueFailures = true;
  let isMeteredUploadAllowed = false;
  // Set by a failure that every upload would share, such as a full quota.
  let isSuspended = false;

  async function canUpload(): Promise<boolean> {
    return (
      (await readSetting(database, MEDIA_BACKUP_SETTING)) && services.isOnline.getValue() && !signal.aborted
    );
  }

  const runUploads = serializeTask(async () => {
    if (isSuspended && !shouldRequeueFailures) return;
    isSuspended = false;
    controller = new AbortController();
    const canUploadVideos = isMeteredUploadAllowed || !services.isMetered.getValue();
    isMeteredUploadAllowed = false;
    try {
      if (shouldRequeueFailures) {
        shouldRequeueFailures = false;
        await database.runTransaction(requeueFailedUploads);
      }
      if (await canUpload()) {
        await uploadQueuedMedia(session, {
          signal: controller.signal,
          canUploadVideos,
          onProgress: (itemFraction) => onStatus({ phase: "syncing", itemFraction }),
        });
      }
      const { failedCount } = await readMediaBackupCounts(database);
      if (failedCount > 0) retryTimer.scheduleRetry();
      else retryTimer.resetBackoff();
      onStatus(IDLE_UPLOAD_STATUS);
    } catch (error) {
      isSuspended = true;
      retryTimer.scheduleRetry(error);
      onStatus({ phase: classifyFailure(error), itemFraction: 0 });
    }
  });

  function retryUploads(): Promise<void> {
    shouldRequeueFailures = true;
    return runUploads();
  }

  function uploadAllMedia(): Promise<void> {
    isMeteredUploadAllowed = true;
    return retryUploads();
  }

  const abortUpload = (): void => controller.abort();
  const unsubscribeFromChanges = database.subscribeToChanges((changedTables) => {
    if (changedTables.has("settings"))
      canUpload().then((isAllowed) => isAllowed || abortUpload(), abortUpload);
  });
  const unsubscribeFromNetwork = services.isOnline.subscribe((isOnline) => {
    if (isOnline) shouldRequeueFailures = true;
    else abortUpload();
  });
  const unsubscribeFromMetering = services.isMetered.subscribe((isMetered) => {
    if (isMetered) abortUpload();
  });
  signal.addEventListener("abort", () => {
    unsubscribeFromMetering();
    unsubscribeFromChanges();
    unsubscribeFromNetwork();
    abortUpload();
  });

  return { runUploads, retryUploads, uploadAllMedia };
}
