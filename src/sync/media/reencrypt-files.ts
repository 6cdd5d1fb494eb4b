import { CorruptFileError, decryptFile, encryptFile } from "@/crypto/file-encryption";
import { type FileKey, unwrapFileKey } from "@/crypto/file-key";
import { selectStoredMedia } from "@/db/media";
import { deletePreviousFileKey, listPreviousFileKeys, type PreviousFileKey } from "@/db/media-backup";
import { isEncryptedPath, MEDIA_VARIANTS, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";

import type { SyncServices, SyncSession } from "../sync-session";
import { runWithTemporaryFiles } from "./temporary-files";

interface KeyChange {
  previousKey: FileKey;
  currentKey: FileKey;
}

function reencryptFile(
  services: SyncServices,
  uri: string,
  variant: MediaVariant,
  keys: KeyChange,
): Promise<void> {
  return runWithTemporaryFiles(services, async (createTemporaryUri) => {
    const plainUri = createTemporaryUri();
    try {
      await decryptFile(services, {
        sourceUri: uri,
        targetUri: plainUri,
        fileKey: keys.previousKey,
        variant,
      });
    } catch (error) {
      // An interrupted run has already converted this file.
      if (error instanceof CorruptFileError) return;
      throw error;
    }
    await encryptFile(services, { sourceUri: plainUri, targetUri: uri, fileKey: keys.currentKey, variant });
  });
}

async function reencryptItem(
  session: SyncSession,
  { mediaId, wrappedFileKey }: PreviousFileKey,
): Promise<void> {
  const { database, services } = session;
  const [media] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  if (!media) return;
  const secret = await session.readRootSecret();
  const previousKey = await unwrapFileKey(secret, mediaId, wrappedFileKey);
  const currentKey = await unwrapFileKey(secret, mediaId, media.wrappedFileKey);
  // Two devices that join one account each wrap the same key anew.
  if (!previousKey || !currentKey || previousKey.bytes.join() === currentKey.bytes.join()) return;

  for (const variant of MEDIA_VARIANTS) {
    const path = media[PATH_COLUMNS[variant]];
    if (path === null || !isEncryptedPath(path)) continue;
    const uri = services.fileStore.getDocumentUri(path);
    if ((await services.fileStore.getByteCount(uri)) === null) continue;
    await session.protectMediaFiles(() => reencryptFile(services, uri, variant, { previousKey, currentKey }));
  }
}

/** Converts this device's encrypted files wherever a received version has replaced their file key. */
export async function reencryptFiles(session: SyncSession): Promise<void> {
  for (const previousKey of await listPreviousFileKeys(session.database)) {
    await reencryptItem(session, previousKey);
    await session.database.runTransaction((transaction) => deletePreviousFileKey(transaction, previousKey));
  }
}
