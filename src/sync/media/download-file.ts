import { decryptChunks, decryptFile } from "@/crypto/file-encryption";
import type { Transaction } from "@/db/database";
import { selectStoredMedia, setMediaPath, type StoredMedia } from "@/db/media";
import { setSyncState } from "@/db/media-backup";
import { getRemoteFileKey } from "@/domain/media-backup";
import { getEncryptedPath, getPlainPath, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";

import type { SyncSession } from "../sync-session";
import { unwrapMediaKey } from "./remote-files";
import { runWithTemporaryFiles } from "./temporary-files";

export interface FileRequest {
  media: StoredMedia;
  variant: MediaVariant;
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

interface FetchedFile extends FileRequest {
  encryptedUri: string;
  /** Null for a Vault item, whose plaintext is never written. */
  plainUri: string | null;
}

/** A transfer reports a full disk as it does a lost connection, so the storage is checked first. */
async function assertFreeStorage({ services }: SyncSession, media: StoredMedia): Promise<void> {
  // Outside the Vault, the encrypted and the decrypted file exist together.
  const requiredByteCount = media.vaulted ? media.byteCount : 2 * media.byteCount;
  const freeByteCount = await services.fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new RangeError(`freeByteCount ${freeByteCount} is below requiredByteCount ${requiredByteCount}`);
  }
}

async function fetchFile(
  session: SyncSession,
  request: FileRequest,
  createTemporaryUri: () => string,
): Promise<FetchedFile> {
  const { services } = session;
  const { media, variant, signal, onProgress } = request;
  if (variant === "original") await assertFreeStorage(session, media);
  const encryptedUri = createTemporaryUri();
  const source = { sourceUri: encryptedUri, fileKey: await unwrapMediaKey(session, media), variant };
  const path = `/media/${getRemoteFileKey(media, variant)}`;
  await services.apiClient.downloadFile({ path, fileUri: encryptedUri, signal, onProgress });

  if (media.vaulted) {
    // Reading every chunk authenticates the file.
    const chunks = decryptChunks(services, source);
    while (!(await chunks.next()).done) continue;
    return { ...request, encryptedUri, plainUri: null };
  }
  const plainUri = createTemporaryUri();
  await decryptFile(services, { ...source, targetUri: plainUri, signal });
  return { ...request, encryptedUri, plainUri };
}

/** Reads the row again, because it may have been purged or moved to the Vault during the download. */
async function storeFile(
  { services }: SyncSession,
  transaction: Transaction,
  file: FetchedFile,
): Promise<void> {
  const { variant } = file;
  const [media] = await selectStoredMedia(transaction, "WHERE id = ? AND remoteKey = ?", [
    file.media.id,
    file.media.remoteKey,
  ]);
  if (!media || media[PATH_COLUMNS[variant]] !== null) return;

  const plainUri = media.vaulted ? null : file.plainUri;
  const path = plainUri === null ? getEncryptedPath(media, variant) : getPlainPath(media, variant);
  await services.fileStore.moveFile(plainUri ?? file.encryptedUri, services.fileStore.getDocumentUri(path));
  await setMediaPath(transaction, media.id, variant, path);
  if (variant === "original") await setSyncState(transaction, [media], "synced");
}

/** Downloads the files concurrently and commits their paths together. Returns the errors of those that failed. */
export function downloadFiles(session: SyncSession, requests: FileRequest[]): Promise<unknown[]> {
  return runWithTemporaryFiles(session.services, async (createTemporaryUri) => {
    const results = await Promise.allSettled(
      requests.map((request) => fetchFile(session, request, createTemporaryUri)),
    );
    await session.protectMediaFiles(() =>
      session.database.runTransaction(async (transaction) => {
        for (const result of results) {
          if (result.status === "fulfilled") await storeFile(session, transaction, result.value);
        }
      }),
    );
    return results.flatMap((result): unknown[] => (result.status === "rejected" ? [result.reason] : []));
  });
}
