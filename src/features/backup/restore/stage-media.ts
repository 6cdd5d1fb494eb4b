import { encryptFile } from "@/crypto/file-encryption";
import { type FileKey, generateFileKey } from "@/crypto/file-key";
import type { KeyRing } from "@/crypto/key-ring";
import type { Reader } from "@/db/database";
import { selectStoredMedia, type StoredMedia } from "@/db/media";
import type { RecordVersion } from "@/db/record-versions";
import {
  getEncryptedPath,
  getPlainPath,
  isEncryptedPath,
  MEDIA_VARIANTS,
  type MediaVariant,
  PATH_COLUMNS,
} from "@/domain/media-paths";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import { RESTORE_DIRECTORY } from "../archive-files";
import { assertFreeStorage, sumByteCounts } from "../free-storage";
import { type AddProgress, createTimeSlicer, type TaskOptions, trackProgress } from "../task-progress";
import type { ZipEntry } from "../zip/central-directory";
import { readEntryChunks } from "../zip/entry-reader";
import type { Archive } from "./open-archive";

export type RestoreServices = Pick<Services, "cipher" | "createId" | "fileStore" | "secureStore">;

export interface RestoreContext {
  services: RestoreServices;
  keyRing: KeyRing;
  archive: Archive;
}

interface StagedFile {
  variant: MediaVariant;
  entry: ZipEntry;
  /** Relative to the documents directory. */
  targetPath: string;
  /** In the media directory, where no row names it, so the next launch deletes it after a crash. */
  stagedUri: string;
}

export interface StagedItem {
  version: RecordVersion<"media">;
  /** The row, deleted or not, at the time of staging. Its keys stay in use. */
  storedMedia: StoredMedia | undefined;
  /** Used only without `storedMedia`. */
  newFileKey: FileKey;
  /** The files that this device lacks. */
  files: StagedFile[];
}

export async function readMediaById(reader: Reader): Promise<Map<string, StoredMedia>> {
  return new Map((await selectStoredMedia(reader, "")).map((media) => [media.id, media]));
}

async function hasFile(fileStore: FileStore, path: string | null): Promise<boolean> {
  return path !== null && (await fileStore.getByteCount(fileStore.getDocumentUri(path))) !== null;
}

export async function planStaging(
  { services, archive }: RestoreContext,
  reader: Reader,
  signal: AbortSignal | undefined,
): Promise<StagedItem[]> {
  const { cipher, fileStore } = services;
  const mediaById = await readMediaById(reader);
  const items: StagedItem[] = [];
  const yieldIfDue = createTimeSlicer(signal);

  for (const version of archive.journal.records.media) {
    await yieldIfDue();
    const media = { id: version.id, ...version.fields };
    const storedMedia = mediaById.get(media.id);
    const files: StagedFile[] = [];
    for (const variant of MEDIA_VARIANTS) {
      const plainPath = getPlainPath(media, variant);
      const entry = archive.entriesByPath.get(plainPath);
      if (!entry || (await hasFile(fileStore, storedMedia?.[PATH_COLUMNS[variant]] ?? null))) continue;
      const targetPath = media.vaulted || storedMedia?.vaulted ? getEncryptedPath(media, variant) : plainPath;
      files.push({ variant, entry, targetPath, stagedUri: fileStore.getDocumentUri(`${targetPath}.staged`) });
    }
    items.push({ version, storedMedia, newFileKey: generateFileKey(cipher, media.id), files });
  }
  return items;
}

async function writeChunks(
  fileStore: FileStore,
  targetUri: string,
  chunks: AsyncIterable<Uint8Array>,
  addProgress: AddProgress,
): Promise<void> {
  const file = await fileStore.openForWriting(targetUri);
  try {
    for await (const chunk of chunks) {
      await file.appendBytes(chunk);
      await addProgress(chunk.length);
    }
  } finally {
    await file.close();
  }
}

/** Extracts and verifies each file to its `stagedUri`, encrypted when its item belongs in the Vault. */
export async function stageMedia(
  { services, keyRing, archive }: RestoreContext,
  items: StagedItem[],
  options: TaskOptions,
): Promise<void> {
  const { fileStore } = services;
  const entries = items.flatMap(({ files }) => files.map(({ entry }) => entry));
  const byteCount = sumByteCounts(entries);
  // A file exists twice while it is being encrypted.
  const largestByteCount = entries.reduce((largest, entry) => Math.max(largest, entry.byteCount), 0);
  await assertFreeStorage(fileStore, byteCount + largestByteCount);

  const addProgress = trackProgress(byteCount, options);
  const plaintextUri = fileStore.getCacheUri(`${RESTORE_DIRECTORY}/${services.createId()}`);
  const archiveFile = await fileStore.openForReading(archive.uri);
  try {
    for (const { storedMedia, newFileKey, files } of items) {
      for (const { variant, entry, targetPath, stagedUri } of files) {
        const isEncrypted = isEncryptedPath(targetPath);
        const chunks = readEntryChunks(archiveFile, entry);
        await writeChunks(fileStore, isEncrypted ? plaintextUri : stagedUri, chunks, addProgress);
        if (!isEncrypted) continue;

        const fileKey = storedMedia ? await keyRing.readFileKey(storedMedia.id) : newFileKey;
        const { signal } = options;
        await encryptFile(services, {
          sourceUri: plaintextUri,
          targetUri: stagedUri,
          fileKey,
          variant,
          signal,
        });
      }
    }
  } finally {
    await fileStore.deleteFile(plaintextUri);
    await archiveFile.close();
  }
}
