// A move writes the new files, commits their paths, and then deletes the old files. Wherever it is interrupted, the
// row names one complete copy, and `deleteUnreferencedFiles` removes the other at the next launch.
import { Mutex } from "async-mutex";

import type { Database, Transaction } from "@/db/database";
import { selectStoredMedia, setMediaPath, type StoredMedia } from "@/db/media";
import { protectMediaFiles } from "@/db/media-files";
import { updateRecord } from "@/db/records";
import { type FileFormat, findRequiredFormat, listMismatchedMediaIds } from "@/db/vault";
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

/** Writes the file in `format`, and returns its path. */
async function convertFile(
  database: Database,
  services: VaultServices,
  media: StoredMedia,
  { variant, sourcePath, format }: { variant: MediaVariant; sourcePath: string; format: FileFormat },
): Promise<string | null> {
  const { fileStore } = services;
  const sourceUri = fileStore.getDocumentUri(sourcePath);
  if ((await fileStore.getByteCount(sourceUri)) === null) return null;

  const targetPath = format === "encrypted" ? getEncryptedPath(media, variant) : getPlainPath(media, variant);
  const fileKey = await createKeyRing(database, services).readFileKey(media.id);
  const conversion = { sourceUri, targetUri: fileStore.getDocumentUri(targetPath), fileKey, variant };
  try {
    await (format === "encrypted" ? encryptFile(services, conversion) : decryptFile(services, conversion));
    return targetPath;
  } catch (error) {
    // A corrupt thumbnail must not keep an intact original in the Vault.
    if (variant === "thumbnail" && error instanceof CorruptFileError) return null;
    throw error;
  }
}

interface ItemConversion {
  mediaId: string;
  format: FileFormat;
  /** Runs in the transaction that commits the new paths. */
  updateRow?(transaction: Transaction): Promise<void>;
}

async function convertItem(
  database: Database,
  services: VaultServices,
  { mediaId, format, updateRow }: ItemConversion,
): Promise<void> {
  const { fileStore, screenPrivacy } = services;
  const [media] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  if (!media) throw new Error(`media has no row with id ${mediaId}`);

  const files: ConvertedFile[] = [];
  try {
    for (const variant of MEDIA_VARIANTS) {
      const sourcePath = media[PATH_COLUMNS[variant]];
      if (sourcePath === null || isEncryptedPath(sourcePath) === (format === "encrypted")) continue;
      const targetPath = await convertFile(database, services, media, { variant, sourcePath, format });
      files.push({ variant, sourcePath, targetPath });
    }
    await database.runTransaction(async (transaction) => {
      await updateRow?.(transaction);
      for (const file of files) await setMediaPath(transaction, mediaId, file.variant, file.targetPath);
    });
  } catch (error) {
    for (const { targetPath } of files) {
      if (targetPath !== null) await fileStore.deleteFile(fileStore.getDocumentUri(targetPath));
    }
    throw error;
  }

  for (const { sourcePath } of files) await fileStore.deleteFile(fileStore.getDocumentUri(sourcePath));
  if (format === "encrypted") await screenPrivacy.clearImageCaches();
}

/** Moves one item into the Vault or out of it, as a user's edit. */
export function setMediaVaulted(
  database: Database,
  services: VaultServices,
  mediaId: string,
  vaulted: boolean,
): Promise<void> {
  return runConversion(database, () =>
    convertItem(database, services, {
      mediaId,
      format: vaulted ? "encrypted" : "plain",
      updateRow: (transaction) => updateRecord(transaction, "media", mediaId, { vaulted }),
    }),
  );
}

/**
 * Converts this device's files wherever sync has vaulted, unvaulted, deleted or restored their row. They may be the
 * only copy, so they are never simply removed. Converts every item that it can, then rejects with the first error.
 */
export async function reconcileVaultFiles(database: Database, services: VaultServices): Promise<void> {
  const errors: unknown[] = [];
  for (const mediaId of await listMismatchedMediaIds(database)) {
    await runConversion(database, async () => {
      // The row can change while this waits for the mutex.
      const format = await findRequiredFormat(database, mediaId);
      if (format) await convertItem(database, services, { mediaId, format });
    }).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
