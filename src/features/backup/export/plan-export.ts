import type { Database } from "@/db/database";
import { type ExportContents, type ExportedRecord, readExportContents } from "@/db/export-contents";
import type { StoredMedia } from "@/db/media";
import { getPlainPath, MEDIA_VARIANTS, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from "../archive-limits";
import { assertFreeStorage, getUsableByteCount, sumByteCounts } from "../free-storage";
import { createTimeSlicer } from "../task-progress";
import { type SizedItem, splitIntoParts } from "./split-into-parts";

/** Holds the largest item, and keeps a nearly full device from splitting an export into hundreds of parts. */
const MIN_PART_BYTES = 300_000_000;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. The surplus on ASCII field names covers the indentation. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface ExportFile {
  mediaId: string;
  variant: MediaVariant;
  /** Relative to the documents directory. */
  sourcePath: string;
  entryPath: string;
  byteCount: number;
}

interface ExportItem extends SizedItem {
  record: ExportedRecord;
  files: ExportFile[];
}

export interface ExportPlan extends Pick<ExportContents, "savedYears" | "deletedCriteria"> {
  exportedAt: number;
  includesVault: boolean;
  /** One archive each. There are several only when the journal exceeds a limit or the free storage. */
  parts: ExportItem[][];
  exceedsFreeStorage: boolean;
  /** The items left out because their original is not on this device. */
  missingOriginalCount: number;
}

async function listMediaFiles(fileStore: FileStore, media: StoredMedia): Promise<ExportFile[]> {
  const files: ExportFile[] = [];
  for (const variant of MEDIA_VARIANTS) {
    const sourcePath = media[PATH_COLUMNS[variant]];
    if (sourcePath === null) continue;
    const byteCount = await fileStore.getByteCount(fileStore.getDocumentUri(sourcePath));
    if (byteCount === null || byteCount > MAX_FILE_BYTES) continue;
    files.push({
      mediaId: media.id,
      variant,
      sourcePath,
      entryPath: getPlainPath(media, variant),
      byteCount,
    });
  }
  return files;
}

/** Takes a snapshot of the journal and writes nothing. Rejects with `InsufficientStorageError` when no part would fit. */
export async function planExport(
  database: Database,
  { fileStore, clock }: Pick<Services, "fileStore" | "clock">,
  { includesVault, signal }: { includesVault: boolean; signal?: AbortSignal },
): Promise<ExportPlan> {
  const { records, media, ...contents } = await database.readSnapshot((reader) =>
    readExportContents(reader, includesVault),
  );
  const mediaById = new Map(media.map((item) => [item.id, item]));
  const yieldIfDue = createTimeSlicer(signal);

  const items: ExportItem[] = [];
  for (const record of records) {
    await yieldIfDue();
    const storedMedia = mediaById.get(record.id);
    const files = storedMedia ? await listMediaFiles(fileStore, storedMedia) : [];
    // A restore gives an item new keys. Without its original, that could detach it from the account's only copy.
    if (storedMedia && !files.some(({ variant }) => variant === "original")) continue;
    const jsonByteCount = JSON.stringify(record).length * MAX_BYTES_PER_CODE_UNIT;
    items.push({ record, files, jsonByteCount, byteCount: jsonByteCount + sumByteCounts(files) });
  }
  // The first part then holds all the text.
  items.sort((first, second) => Math.sign(first.files.length) - Math.sign(second.files.length));

  const byteCount = sumByteCounts(items);
  await assertFreeStorage(fileStore, Math.min(byteCount, MIN_PART_BYTES));
  const usableByteCount = await getUsableByteCount(fileStore);
  return {
    ...contents,
    exportedAt: clock.now(),
    includesVault,
    parts: splitIntoParts(items, Math.min(usableByteCount, MAX_ARCHIVE_BYTES)),
    exceedsFreeStorage: byteCount > usableByteCount,
    missingOriginalCount: records.length - items.length,
  };
}
