import { buf as updateCrc } from "crc-32";
import { Inflate } from "fflate";

import type { ReadableFile } from "@/services/file-store";

import { ArchiveError } from "../archive-error";
import { readDataOffset, type ZipEntry } from "./central-directory";
import { readFileChunks } from "./file-chunks";

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const COMPRESSED_CHUNK_BYTES = 16 * 1024;

/** fflate buffers input that yields no output. A valid stream does that for one stored block, of at most 64 KiB. */
const MAX_BUFFERED_INPUT_BYTES = 256 * 1024;

export function assertEntrySupported({ path, isEncrypted, compressionMethod }: ZipEntry): void {
  if (isEncrypted) throw new ArchiveError("password-protected");
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new ArchiveError("unsupported-compression", path);
  }
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>, path: string): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => {
    if (chunk.length > 0) outputChunks.push(chunk);
  });
  let bufferedByteCount = 0;

  function pushInput(chunk: Uint8Array, isFinal: boolean): Uint8Array[] {
    try {
      inflate.push(chunk, isFinal);
    } catch {
      throw new ArchiveError("corrupt", path);
    }
    bufferedByteCount = outputChunks.length > 0 ? 0 : bufferedByteCount + chunk.length;
    if (bufferedByteCount > MAX_BUFFERED_INPUT_BYTES) throw new ArchiveError("corrupt", path);
    return outputChunks.splice(0);
  }

  for await (const chunk of chunks) yield* pushInput(chunk, false);
  yield* pushInput(new Uint8Array(), true);
}

/** Yields at most `entry.byteCount` bytes. A wrong size or checksum throws, possibly after the last chunk. */
export async function* readEntryChunks(file: ReadableFile, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  assertEntrySupported(entry);
  const range = { offset: await readDataOffset(file, entry), byteCount: entry.compressedByteCount };
  if (range.offset + range.byteCount > file.byteCount) throw new ArchiveError("corrupt", entry.path);
  const chunks =
    entry.compressionMethod === STORED_METHOD
      ? readFileChunks(file, range)
      : inflateChunks(readFileChunks(file, { ...range, chunkByteCount: COMPRESSED_CHUNK_BYTES }), entry.path);

  let byteCount = 0;
  let crc = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw new ArchiveError("corrupt", entry.path);
    crc = updateCrc(chunk, crc);
    yield chunk;
  }
  if (byteCount !== entry.byteCount || crc !== entry.crc) throw new ArchiveError("corrupt", entry.path);
}
