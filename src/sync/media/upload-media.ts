import { encryptFile } from "@/crypto/file-encryption";
import type { StoredMedia } from "@/db/media";
import { findQueuedUpload, listQueuedUploads, setSyncState } from "@/db/media-backup";
import { getRemoteFileKey, type MediaSyncState } from "@/domain/media-backup";
import { isEncryptedPath, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";

import type { SyncSession } from "../sync-session";
import { affectsAllTransfers, type IsFileOnServer, lookUpRemoteFiles, unwrapMediaKey } from "./remote-files";
import { runWithTemporaryFiles } from "./temporary-files";

interface UploadOptions {
  /** Aborting returns the current item to the queue. */
  signal: AbortSignal;
  onProgress?(itemFraction: number): void;
}

/** Returns false when this device lacks the file. */
async function uploadFile(
  session: SyncSession,
  media: StoredMedia,
  variant: MediaVariant,
  { signal, onProgress }: UploadOptions,
): Promise<boolean> {
  const { services } = session;
  const path = media[PATH_COLUMNS[variant]];
  if (path === null) return false;
  const sourceUri = services.fileStore.getDocumentUri(path);
  if ((await services.fileStore.getByteCount(sourceUri)) === null) return false;

  await runWithTemporaryFiles(services, async (createTemporaryUri) => {
    let fileUri = sourceUri;
    if (!isEncryptedPath(path)) {
      fileUri = createTemporaryUri();
      const fileKey = await unwrapMediaKey(session, media);
      await encryptFile(services, { sourceUri, targetUri: fileUri, fileKey, variant, signal });
    }
    const query = { key: getRemoteFileKey(media, variant), mediaId: media.id };
    await services.apiClient.uploadFile({ path: "/media", query, fileUri, signal, onProgress });
  });
  return true;
}

async function uploadItem(
  session: SyncSession,
  media: StoredMedia,
  isOnServer: IsFileOnServer,
  options: UploadOptions,
): Promise<void> {
  const storeState = (state: MediaSyncState): Promise<void> =>
    session.database.runTransaction((transaction) => setSyncState(transaction, [media], state));

  await storeState("uploading");
  try {
    if (!isOnServer(media, "thumbnail"))
      await uploadFile(session, media, "thumbnail", { signal: options.signal });
    const isBackedUp =
      isOnServer(media, "original") || (await uploadFile(session, media, "original", options));
    await storeState(isBackedUp ? "synced" : "failed");
  } catch (error) {
    await storeState(options.signal.aborted ? "local" : "failed");
    if (affectsAllTransfers(error) && !options.signal.aborted) throw error;
  }
}

/** Uploads the queue, one item at a time. An item's own failure marks it "failed" and does not stop the others. */
export async function uploadQueuedMedia(session: SyncSession, options: UploadOptions): Promise<void> {
  const queue = await listQueuedUploads(session.database);
  const isOnServer = await lookUpRemoteFiles(session, queue);
  for (const { id } of queue) {
    if (options.signal.aborted) return;
    // The item may have been deleted or moved to the Vault during the earlier uploads.
    const media = await findQueuedUpload(session.database, id);
    if (!media) continue;
    options.onProgress?.(0);
    await uploadItem(session, media, isOnServer, options);
  }
}
