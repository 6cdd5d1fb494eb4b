// fflate has no random-access reader: `unzipSync` needs the whole archive in memory, and the streaming `Unzip` ends a
// stored entry at the first bytes that look like a signature. Field offsets follow PKWARE's APPNOTE, section 4.3.
import type { ReadableFile } from "@/services/file-store";

import { ArchiveError } from "../archive-error";
import { MAX_CENTRAL_DIRECTORY_BYTES, MAX_ENTRY_COUNT } from "../archive-limits";

interface HeaderType {
  signature: number;
  byteCount: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };

const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

const textDecoder = new TextDecoder();

export interface ZipEntry {
  /** With forward slashes, whichever separator the archive uses. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as crc-32 returns it. */
  crc: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  byteCount: number;
  offset: number;
}

async function readView(file: ReadableFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.byteCount) throw new ArchiveError("corrupt");
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasHeader(view: DataView, offset: number, { signature, byteCount }: HeaderType): boolean {
  return offset >= 0 && offset + byteCount <= view.byteLength && view.getUint32(offset, true) === signature;
}

async function readHeader(file: ReadableFile, offset: number, type: HeaderType): Promise<DataView> {
  const view = await readView(file, offset, type.byteCount);
  if (!hasHeader(view, 0, type)) throw new ArchiveError("corrupt");
  return view;
}

async function locateDirectory(file: ReadableFile): Promise<DirectoryLocation> {
  const maxTailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailOffset = Math.max(0, file.byteCount - maxTailLength);
  const tail = await readView(file, tailOffset, file.byteCount - tailOffset);

  for (let index = tail.byteLength - END_RECORD.byteCount; index >= 0; index--) {
    if (!hasHeader(tail, index, END_RECORD)) continue;

    const locatorIndex = index - ZIP64_LOCATOR.byteCount;
    if (hasHeader(tail, locatorIndex, ZIP64_LOCATOR)) {
      const record = await readHeader(file, getUint64(tail, locatorIndex + 8), ZIP64_END_RECORD);
      return {
        entryCount: getUint64(record, 32),
        byteCount: getUint64(record, 40),
        offset: getUint64(record, 48),
      };
    }
    const byteCount = tail.getUint32(index + 12, true);
    const offset = tail.getUint32(index + 16, true);
    // A signature inside a comment or a photo does not directly follow the directory that it describes.
    if (offset + byteCount === tailOffset + index) {
      return { entryCount: tail.getUint16(index + 10, true), byteCount, offset };
    }
  }

  const start = await readView(file, 0, Math.min(file.byteCount, LOCAL_HEADER.byteCount));
  throw new ArchiveError(hasHeader(start, 0, LOCAL_HEADER) ? "truncated" : "foreign");
}

/** The ZIP64 extra field holds, in a fixed order, only the values whose 32-bit field is the placeholder. */
function applyZip64Values(entry: ZipEntry, view: DataView, startOffset: number, endOffset: number): void {
  for (let offset = startOffset; offset + 4 <= endOffset; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;

    let valueOffset = offset + 4;
    for (const field of ["byteCount", "compressedByteCount", "headerOffset"] as const) {
      if (entry[field] !== ZIP64_PLACEHOLDER) continue;
      if (valueOffset + 8 > endOffset) throw new ArchiveError("corrupt", entry.path);
      entry[field] = getUint64(view, valueOffset);
      valueOffset += 8;
    }
  }
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  if (!hasHeader(view, offset, CENTRAL_HEADER)) throw new ArchiveError("corrupt");
  const nameOffset = offset + CENTRAL_HEADER.byteCount;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = commentOffset + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) throw new ArchiveError("corrupt");

  const name = new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset);
  const entry = {
    path: textDecoder.decode(name).replaceAll("\\", "/"),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    crc: view.getInt32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Values(entry, view, extraOffset, commentOffset);
  return { entry, nextOffset };
}

export async function listZipEntries(file: ReadableFile): Promise<ZipEntry[]> {
  if (file.byteCount === 0) throw new ArchiveError("truncated");
  const directory = await locateDirectory(file);
  if (directory.entryCount > MAX_ENTRY_COUNT || directory.byteCount > MAX_CENTRAL_DIRECTORY_BYTES) {
    throw new ArchiveError("too-many-entries");
  }

  const view = await readView(file, directory.offset, directory.byteCount);
  const entries: ZipEntry[] = [];
  // The loop ignores `entryCount`, which wraps at 65,536 when a tool does not write ZIP64.
  for (let offset = 0; offset < view.byteLength;) {
    if (entries.length === MAX_ENTRY_COUNT) throw new ArchiveError("too-many-entries");
    const { entry, nextOffset } = parseEntry(view, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}

/** A local header's name and extra field can differ in length from the central directory's. */
export async function readDataOffset(file: ReadableFile, { headerOffset }: ZipEntry): Promise<number> {
  const header = await readHeader(file, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
}
