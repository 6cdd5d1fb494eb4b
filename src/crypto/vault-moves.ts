// A move writes the new files, commits their paths, and then deletes the old files. Wherever it is interrupted, the
// row names one complete copy, and `deleteUnreferencedFiles` removes the other at the next launch.
import { Mutex } from "async-mutex";

import type { Database } from "@/db/database";
import { selectStoredMedia, setMediaPath, type StoredMedia } from "@/db/media";
import { protectMediaFiles } from "@/db/media-files";
import { updateRecord } from "@/db/records";
import { listMismatchedMediaIds } from "@/db/vault";
import {
  getEncryptedPath,
  getPlainPath,
  isEncryptedPath,
  MEDIA_VARIANTS,
  type MediaVariant,
  PATH_COLUMNS,
} from "@/domain/media-paths";
import type { Services } from "@/services/services";

import { CorruptFileError, decryptFile, encryptFile } from "./file-encryption";
import { createKeyRing } from "./key-ring";

type VaultServices = Pick<Services, "cipher" | "fileStore" | "secureStore" | "screenPrivacy">;

interface ConvertedFile {
  variant: MediaVariant;
  sourcePath: string;
  /** Null when the source holds nothing to keep. */
  targetPath: string | null;
}

// Two conversions of one item would write the same files.
const mutexesByDatabase = new WeakMap<Database, Mutex>();

function runConversion(database: Database, convert: () => Promise<void>): Promise<void> {
  const mutex = mutexesByDatabase.get(database) ?? new Mutex();
  mutexesByDatabase.set(database, mutex);
  return mutex.runExclusive(() => protectMediaFiles(database, convert));
}

/** Writes the file in the format that `media.vaulted` requires, and returns its path. */
async function convertFile(
  database: Database,
  services: VaultServices,
  media: StoredMedia,
  { variant, sourcePath }: Omit<ConvertedFile, "targetPath">,
): Promise<string | null> {
  const { fileStore } = services;
  const sourceUri = fileStore.getDocumentUri(sourcePath);
  if ((await fileStore.getByteCount(sourceUri)) === null) return null;

  const targetPath = media.vaulted ? getEncryptedPath(media, variant) : getPlainPath(media, variant);
  const fileKey = await createKeyRing(database, services).readFileKey(media.id);
  const conversion = { sourceUri, targetUri: fileStore.getDocumentUri(targetPath), fileKey, variant };
  try {
    await (media.vaulted ? encryptFile(services, conversion) : decryptFile(services, conversion));
    return targetPath;
  } catch (error) {
    // A corrupt thumbnail must not keep an intact original in the Vault.
    if (variant === "thumbnail" && error instanceof CorruptFileError) return null;
    throw error;
  }
}

/** Converts an item's files, and commits `newVaulted` with their paths. Without it, the row's own value applies. */
async function convertItem(
  database: Database,
  services: VaultServices,
  mediaId: string,
  newVaulted?: boolean,
): Promise<void> {
  const { fileStore, screenPrivacy } = services;
  const [storedMedia] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  if (!storedMedia) throw new Error(`media has no row with id ${mediaId}`);
  const media = { ...storedMedia, vaulted: newVaulted ?? storedMedia.vaulted };

  const files: ConvertedFile[] = [];
  try {
    for (const variant of MEDIA_VARIANTS) {
      const sourcePath = media[PATH_COLUMNS[variant]];
      if (sourcePath === null || isEncryptedPath(sourcePath) === media.vaulted) continue;
      const targetPath = await convertFile(database, services, media, { variant, sourcePath });
      files.push({ variant, sourcePath, targetPath });
    }
    await database.runTransaction(async (transaction) => {
      if (media.vaulted !== storedMedia.vaulted) {
        await updateRecord(transaction, "media", mediaId, { vaulted: media.vaulted });
      }
      for (const { variant, targetPath } of files)
        await setMediaPath(transaction, mediaId, variant, targetPath);
    });
  } catch (error) {
    for (const { targetPath } of files) {
      if (targetPath !== null) await fileStore.deleteFile(fileStore.getDocumentUri(targetPath));
    }
    throw error;
  }

  for (const { sourcePath } of files) await fileStore.deleteFile(fileStore.getDocumentUri(sourcePath));
  if (media.vaulted) await screenPrivacy.clearImageCaches();
}

/** Moves one item into the Vault or out of it, as a user's edit. */
export function setMediaVaulted(
  database: Database,
  services: VaultServices,
  mediaId: string,
  vaulted: boolean,
): Promise<void> {
  return runConversion(database, () => convertItem(database, services, mediaId, vaulted));
}

/**
 * Converts this device's files wherever sync has changed a row's `vaulted`. They may be the only copy, so they are
 * never simply deleted. Returns the ids of the items that failed; a failure does not stop the others.
 */
export async function reconcileVaultFiles(
  database: Database,
  services: VaultServices,
  skippedIds: ReadonlySet<string> = new Set(),
): Promise<string[]> {
  const failedIds: string[] = [];
  for (const mediaId of await listMismatchedMediaIds(database)) {
    if (skippedIds.has(mediaId)) continue;
    await runConversion(database, () => convertItem(database, services, mediaId)).catch(() =>
      failedIds.push(mediaId),
    );
  }
  return failedIds;
}
