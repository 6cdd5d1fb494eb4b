import { CorruptFileError, decryptChunks } from "@/crypto/file-encryption";
import { createKeyRing, type KeyRing } from "@/crypto/key-ring";
import type { Database } from "@/db/database";
import { isEncryptedPath } from "@/domain/media-paths";
import type { Services } from "@/services/services";

import { MAX_JOURNAL_BYTES } from "../archive-limits";
import { ConcurrentChangeError } from "../concurrent-change-error";
import { assertFreeStorage, sumByteCounts } from "../free-storage";
import { JOURNAL_FILE_NAME, serializeJournalFile } from "../journal-file";
import { type AddProgress, type TaskOptions, trackProgress } from "../task-progress";
import { readFileChunks, splitIntoChunks } from "../zip/file-chunks";
import { createZipWriter, type ZipWriter } from "../zip/zip-writer";
import type { ExportFile, ExportPlan } from "./plan-export";

type ExportServices = Pick<Services, "cipher" | "fileStore" | "secureStore">;

interface WriteContext {
  services: ExportServices;
  keyRing: KeyRing;
  zip: ZipWriter;
  addProgress: AddProgress;
}

export interface PartSelection {
  plan: ExportPlan;
  partIndex: number;
}

export interface ExportResult {
  /** The items left out because their encrypted original failed authentication. */
  corruptItemCount: number;
}

async function* readPlaintext(
  { services, keyRing }: WriteContext,
  { mediaId, variant, sourcePath }: ExportFile,
): AsyncGenerator<Uint8Array> {
  const sourceUri = services.fileStore.getDocumentUri(sourcePath);
  if ((await services.fileStore.getByteCount(sourceUri)) === null) {
    throw new ConcurrentChangeError(`sourcePath ${sourcePath} no longer exists`);
  }
  if (isEncryptedPath(sourcePath)) {
    yield* decryptChunks(services, { sourceUri, fileKey: await keyRing.readFileKey(mediaId), variant });
    return;
  }
  const file = await services.fileStore.openForReading(sourceUri);
  try {
    yield* readFileChunks(file);
  } finally {
    await file.close();
  }
}

async function* trackChunks(
  { addProgress }: WriteContext,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    yield chunk;
    await addProgress(chunk.length);
  }
}

/** Returns false for a corrupt file. Its entry ends after the last valid chunk, and the journal does not list it. */
async function writeMediaFile(context: WriteContext, file: ExportFile): Promise<boolean> {
  let isIntact = true;
  async function* readValidChunks(): AsyncGenerator<Uint8Array> {
    try {
      yield* trackChunks(context, readPlaintext(context, file));
    } catch (error) {
      if (!(error instanceof CorruptFileError)) throw error;
      isIntact = false;
    }
  }
  await context.zip.addEntry(file.entryPath, readValidChunks());
  return isIntact;
}

async function writeEntries(
  context: WriteContext,
  { plan, partIndex }: PartSelection,
): Promise<ExportResult> {
  const items = plan.parts[partIndex] ?? [];
  const files: string[] = [];
  const corruptIds = new Set<string>();
  for (const file of items.flatMap((item) => item.files)) {
    if (await writeMediaFile(context, file)) files.push(file.entryPath);
    else if (file.variant === "original") corruptIds.add(file.mediaId);
  }

  const journalBytes = serializeJournalFile({
    exportedAt: plan.exportedAt,
    partNumber: partIndex + 1,
    partCount: plan.parts.length,
    records: items.map(({ record }) => record).filter(({ id }) => !corruptIds.has(id)),
    savedYears: plan.savedYears,
    deletedCriteria: plan.deletedCriteria,
    files,
  });
  if (journalBytes.length > MAX_JOURNAL_BYTES) {
    throw new RangeError(`byteCount ${journalBytes.length} exceeds MAX_JOURNAL_BYTES (${MAX_JOURNAL_BYTES})`);
  }
  await context.zip.addEntry(JOURNAL_FILE_NAME, trackChunks(context, splitIntoChunks(journalBytes)));
  await context.zip.writeCentralDirectory();
  return { corruptItemCount: corruptIds.size };
}

/** Streams one part of `plan` to `targetUri`. After a rejection the caller deletes that file. */
export async function writeArchive(
  database: Database,
  services: ExportServices,
  { plan, partIndex, targetUri, ...options }: PartSelection & TaskOptions & { targetUri: string },
): Promise<ExportResult> {
  const byteCount = sumByteCounts(plan.parts[partIndex] ?? []);
  await assertFreeStorage(services.fileStore, byteCount);

  const file = await services.fileStore.openForWriting(targetUri);
  try {
    const context = {
      services,
      keyRing: createKeyRing(database, services),
      zip: createZipWriter(file),
      addProgress: trackProgress(byteCount, options),
    };
    return await writeEntries(context, { plan, partIndex });
  } finally {
    await file.close();
  }
}
