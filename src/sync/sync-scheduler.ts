import { createDownloadScheduler, type MediaDownloads } from "./media/download-scheduler";
import { reencryptFiles } from "./media/reencrypt-files";
import { type MediaUploads, startUploadScheduler } from "./media/upload-scheduler";
import { createRemoteJournal } from "./records/remote-journal";
import { retryUnreadableRecords } from "./records/retry-unreadable-records";
import { syncRecords } from "./records/sync-records";
import { createRetryTimer, serializeTask } from "./scheduling";
import type { SyncSession } from "./sync-session";
import { classifyFailure, IDLE_SYNC_STATUS, type SyncStatus, type UploadStatus } from "./sync-status";
import { startSyncTriggers } from "./sync-triggers";

/** No method rejects. */
export interface SyncScheduler extends MediaDownloads, MediaUploads {
  /** Resolves to true after a complete pull and push that began after the call. Does not wait for media. */
  syncNow(): Promise<boolean>;
}

interface StatusListeners {
  onSyncStatus(status: SyncStatus): void;
  onUploadStatus(status: UploadStatus): void;
}

/** Syncs now, and then whenever it is due, until the session ends. */
export function startSyncScheduler(
  session: SyncSession,
  { onSyncStatus, onUploadStatus }: StatusListeners,
): SyncScheduler {
  const { database, services, signal } = session;
  const { runUploads, ...uploads } = startUploadScheduler(session, onUploadStatus);
  const { runThumbnailDownloads, ...downloads } = createDownloadScheduler(session);
  const retryTimer = createRetryTimer(() => syncNow(), signal);
  let hasRetriedUnreadableRecords = false;

  async function syncJournal(): Promise<void> {
    const { recordKey } = await session.readRootSecret();
    if (!hasRetriedUnreadableRecords) await retryUnreadableRecords(database, recordKey);
    hasRetriedUnreadableRecords = true;
    try {
      await syncRecords({
        database,
        remoteJournal: createRemoteJournal(services.apiClient, recordKey, signal),
        onProgress: (progress) => onSyncStatus({ phase: "syncing", progress }),
      });
    } finally {
      await reencryptFiles(session);
    }
  }

  const syncNow = serializeTask(async (): Promise<boolean> => {
    if (signal.aborted) return false;
    if (!services.isOnline.getValue()) {
      onSyncStatus({ phase: "offline", progress: null });
      return false;
    }
    onSyncStatus({ phase: "syncing", progress: null });
    try {
      await syncJournal();
    } catch (error) {
      retryTimer.scheduleRetry(error);
      onSyncStatus({ phase: classifyFailure(error), progress: null });
      return false;
    }
    retryTimer.resetBackoff();
    onSyncStatus(IDLE_SYNC_STATUS);
    void runUploads();
    void runThumbnailDownloads();
    return true;
  });

  startSyncTriggers(session, retryTimer, syncNow);
  void syncNow();
  return { syncNow, ...uploads, ...downloads };
}
