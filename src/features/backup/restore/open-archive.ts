import { getPlainPath } from "@/domain/media-paths";
import type { FileStore, ReadableFile } from "@/services/file-store";

import { ArchiveError } from "../archive-error";
import {
  MAX_ARCHIVE_BYTES,
  MAX_COMPRESSION_RATIO,
  MAX_FILE_BYTES,
  MAX_JOURNAL_BYTES,
} from "../archive-limits";
import { sumByteCounts } from "../free-storage";
import { JOURNAL_FILE_NAME, type JournalFile, parseJournalFile } from "../journal-file";
import { createTimeSlicer } from "../task-progress";
import { listZipEntries, type ZipEntry } from "../zip/central-directory";
import { assertEntrySupported, readEntryChunks } from "../zip/entry-reader";

const ABSOLUTE_PATH_PATTERN = /^(\/|[a-z]:)/i;

export interface Archive {
  uri: string;
  byteCount: number;
  journal: JournalFile;
  /** The media files, by their path relative to journal.json. */
  entriesByPath: Map<string, ZipEntry>;
}

/** No entry's path is ever used for writing. An archive with such a path is refused because it is not trustworthy. */
function assertSafePath({ path }: ZipEntry): void {
  if (ABSOLUTE_PATH_PATTERN.test(path) || path.split("/").includes(".."))
    throw new ArchiveError("unsafe-path", path);
}

function findJournalEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, secondEntry] = entries.filter(({ path }) => {
    const segments = path.split("/");
    return segments.at(-1)?.toLowerCase() === JOURNAL_FILE_NAME && !segments.includes("__MACOSX");
  });
  if (!entry) throw new ArchiveError("foreign");
  if (secondEntry) throw new ArchiveError("multiple-journals");
  return entry;
}

async function readJournal(file: ReadableFile, entry: ZipEntry): Promise<JournalFile> {
  if (entry.byteCount > MAX_JOURNAL_BYTES) throw new ArchiveError("journal-too-large");
  const bytes = new Uint8Array(entry.byteCount);
  const yieldIfDue = createTimeSlicer();
  let offset = 0;
  for await (const chunk of readEntryChunks(file, entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await yieldIfDue();
  }
  return parseJournalFile(bytes);
}

function findMediaEntries(
  entries: ZipEntry[],
  rootPath: string,
  journal: JournalFile,
): Map<string, ZipEntry> {
  const entriesByFullPath = new Map(entries.map((entry) => [entry.path, entry]));
  const originalPaths = journal.records.media.map(({ id, fields }) =>
    getPlainPath({ id, ...fields }, "original"),
  );
  return new Map(
    [...originalPaths, ...journal.files].map((path) => {
      const entry = entriesByFullPath.get(rootPath + path);
      if (!entry) throw new ArchiveError("missing-file", path);
      if (entry.byteCount > MAX_FILE_BYTES) throw new ArchiveError("file-too-large", path);
      assertEntrySupported(entry);
      return [path, entry];
    }),
  );
}

/** Reads and validates everything but the media's bytes, and writes nothing. Rejects with `ArchiveError`. */
export async function openArchive(fileStore: FileStore, uri: string): Promise<Archive> {
  const file = await fileStore.openForReading(uri);
  try {
    const entries = await listZipEntries(file);
    entries.forEach(assertSafePath);
    const journalEntry = findJournalEntry(entries);
    const journal = await readJournal(file, journalEntry);
    const entriesByPath = findMediaEntries(
      entries,
      journalEntry.path.slice(0, -JOURNAL_FILE_NAME.length),
      journal,
    );

    const mediaByteCount = sumByteCounts([...entriesByPath.values()]);
    if (mediaByteCount > MAX_ARCHIVE_BYTES) throw new ArchiveError("archive-too-large");
    if (mediaByteCount > file.byteCount * MAX_COMPRESSION_RATIO)
      throw new ArchiveError("excessive-compression");
    return { uri, byteCount: file.byteCount, journal, entriesByPath };
  } finally {
    await file.close();
  }
}
