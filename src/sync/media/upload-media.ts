import { encryptFile } from "@/crypto/file-encryption";
import type { StoredMedia } from "@/db/media";
import { findQueuedUpload, listQueuedUploads, setSyncState } from "@/db/media-backup";
import { getRemoteFileKey, type MediaSyncState } from "@/domain/media-backup";
import { isEncryptedPath, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";

import type { SyncSession } from "../sync-session";
import {
  affectsAllTransfers,
  assertFitsQuota,
  type IsFileOnServer,
  lookUpRemoteFiles,
  unwrapMediaKey,
} from "./remote-files";
import { runWithTemporaryFiles } from "./temporary-files";

interface UploadOptions {
  /** Aborting returns the current item to the queue. */
  signal: AbortSignal;
  onProgress?(itemFraction: number): void;
}

interface QueueOptions extends UploadOptions {
  /** When false, a video stays queued, and only its thumbnail is uploaded. */
  canUploadVideos: boolean;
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

async function uploadOriginal(
  session: SyncSession,
  media: StoredMedia,
  options: QueueOptions,
): Promise<MediaSyncState> {
  if (media.type === "video") {
    if (!options.canUploadVideos) return "local";
    await assertFitsQuota(session, media.byteCount);
  }
  return (await uploadFile(session, media, "original", options)) ? "synced" : "failed";
}

async function uploadItem(
  session: SyncSession,
  media: StoredMedia,
  isOnServer: IsFileOnServer,
  options: QueueOptions,
): Promise<void> {
  const { signal } = options;
  const storeState = (state: MediaSyncState): Promise<void> =>
    session.database.runTransaction((transaction) => setSyncState(transaction, [media], state));

  await storeState("uploading");
  try {
    if (!isOnServer(media, "thumbnail")) await uploadFile(session, media, "thumbnail", { signal });
    await storeState(
      isOnServer(media, "original") ? "synced" : await uploadOriginal(session, media, options),
    );
  } catch (error) {
    await storeState(signal.aborted ? "local" : "failed");
    if (affectsAllTransfers(error) && !signal.aborted) throw error;
  }
}

/** Uploads the queue, one item at a time. An item's own failure marks it "failed" and does not stop the others. */
export async function uploadQueuedMedia(session: SyncSession, options: QueueOptions): Promise<void> {
  const queue = await listQueuedUploads(session.database);
  const isOnServer = await lookUpRemoteFiles(session, queue);
  const needsOnlyVideo = (media: StoredMedia): boolean =>
    media.type === "video" && isOnServer(media, "thumbnail") && !isOnServer(media, "original");

  for (const { id } of queue.filter((media) => options.canUploadVideos || !needsOnlyVideo(media))) {
    if (options.signal.aborted) return;
    // The item may have been deleted or moved to the Vault during the earlier uploads.
    const media = await findQueuedUpload(session.database, id);
    if (!media) continue;
    options.onProgress?.(0);
    await uploadItem(session, media, isOnServer, options);
  }
}
