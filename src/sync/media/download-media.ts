import { selectStoredMedia, type StoredMedia } from "@/db/media";
import { listIncompleteMedia, setSyncState } from "@/db/media-backup";
import { readUnsyncedCounts } from "@/db/unsynced-counts";
import { splitIntoBatches } from "@/domain/batches";
import { MEDIA_VARIANTS, PATH_COLUMNS } from "@/domain/media-paths";

import type { SyncSession } from "../sync-session";
import type { DownloadResult } from "../sync-status";
import { downloadFiles, type FileRequest } from "./download-file";
import { affectsAllTransfers, lookUpRemoteFiles } from "./remote-files";

const THUMBNAIL_BATCH_SIZE = 8;

/** Also records which items other devices have backed up. One failed file rejects only after the others. */
export async function downloadThumbnails(session: SyncSession, items: StoredMedia[]): Promise<void> {
  const { database, signal } = session;
  const isOnServer = await lookUpRemoteFiles(session, items);
  const backedUpItems = items.filter((media) => isOnServer(media, "original"));
  await database.runTransaction((transaction) => setSyncState(transaction, backedUpItems, "synced"));

  const requests = items
    .filter((media) => media.thumbnailUri === null && isOnServer(media, "thumbnail"))
    .map((media): FileRequest => ({ media, variant: "thumbnail", signal }));
  const errors: unknown[] = [];
  for (const batch of splitIntoBatches(requests, THUMBNAIL_BATCH_SIZE)) {
    const batchErrors = await downloadFiles(session, batch);
    if (batchErrors.some(affectsAllTransfers)) throw batchErrors.find(affectsAllTransfers);
    errors.push(...batchErrors);
  }
  if (errors.length > 0) throw errors[0];
}

export async function downloadOriginal(
  session: SyncSession,
  mediaId: string,
  onProgress: (fraction: number) => void,
): Promise<DownloadResult> {
  const [media] = await selectStoredMedia(session.database, "WHERE id = ?", [mediaId]);
  if (!media) return "not-backed-up";
  if (media.localUri !== null) return "downloaded";

  const errors = await downloadFiles(session, [
    { media, variant: "original", signal: session.signal, onProgress },
  ]);
  if (errors.length > 0) throw errors[0];
  return "downloaded";
}

export async function downloadMissingMedia(
  session: SyncSession,
  signal: AbortSignal,
  onProgress?: (completedCount: number, totalCount: number) => void,
): Promise<DownloadResult> {
  const items = await listIncompleteMedia(session.database);
  const isOnServer = await lookUpRemoteFiles(session, items);
  const listRequests = (media: StoredMedia): FileRequest[] =>
    MEDIA_VARIANTS.filter(
      (variant) => media[PATH_COLUMNS[variant]] === null && isOnServer(media, variant),
    ).map((variant) => ({ media, variant, signal }));
  const requestsByItem = items.map(listRequests).filter((requests) => requests.length > 0);

  let hasFailure = false;
  onProgress?.(0, requestsByItem.length);
  for (const [index, requests] of requestsByItem.entries()) {
    const errors = await downloadFiles(session, requests);
    if (signal.aborted) return "failed";
    if (errors.some(affectsAllTransfers)) throw errors.find(affectsAllTransfers);
    hasFailure ||= errors.length > 0;
    onProgress?.(index + 1, requestsByItem.length);
  }
  if (hasFailure) return "failed";
  const { missingOriginalCount } = await readUnsyncedCounts(session.database);
  return missingOriginalCount > 0 ? "not-backed-up" : "downloaded";
}
