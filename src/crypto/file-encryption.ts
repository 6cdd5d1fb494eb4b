// The chunked file format of the Vault and of media uploads. docs/encryption.md specifies it.
import { utf8ToBytes } from "@noble/hashes/utils.js";

import type { MediaVariant } from "@/domain/media-paths";
import type { Cipher } from "@/services/cipher";
import type { FileStore } from "@/services/file-store";

import type { FileKey } from "./file-key";

const FORMAT_VERSION = 1;
const HEADER = Uint8Array.of(...utf8ToBytes("FNDL"), FORMAT_VERSION);
const NONCE_AND_TAG_BYTE_COUNT = 12 + 16;
export const CHUNK_BYTE_COUNT = 1024 * 1024;
const SEALED_CHUNK_BYTE_COUNT = CHUNK_BYTE_COUNT + NONCE_AND_TAG_BYTE_COUNT;

export interface FileServices {
  cipher: Cipher;
  fileStore: FileStore;
}

export interface FileSource {
  sourceUri: string;
  fileKey: FileKey;
  variant: MediaVariant;
}

export interface FileConversion extends FileSource {
  targetUri: string;
  /** Checked between chunks. An aborted conversion rejects and writes nothing. */
  signal?: AbortSignal;
  onProgress?(writtenByteCount: number): void;
}

/** The file is modified, reordered, truncated, in an unknown format, or encrypted with another key. */
export class CorruptFileError extends Error {
  override name = "CorruptFileError";
}

/** An empty file has one empty chunk, so that its end is authenticated too. */
function countChunks(byteCount: number, chunkByteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / chunkByteCount));
}

function createAdditionalData(
  { fileKey, variant }: FileSource,
  index: number,
  chunkCount: number,
): Uint8Array {
  const finalFlag = index === chunkCount - 1 ? 1 : 0;
  return utf8ToBytes(`fondly/v${FORMAT_VERSION}/file/${fileKey.mediaId}/${variant}/${index}/${finalFlag}`);
}

// Each chunk awaits the cipher, which runs off the JavaScript thread. That is where the UI gets its turn.
async function* encryptChunks(
  { cipher, fileStore }: FileServices,
  source: FileSource,
): AsyncGenerator<Uint8Array> {
  const key = await cipher.importKey(source.fileKey.bytes);
  const file = await fileStore.openForReading(source.sourceUri);
  try {
    yield HEADER;
    const chunkCount = countChunks(file.byteCount, CHUNK_BYTE_COUNT);
    for (let index = 0; index < chunkCount; index++) {
      const chunk = await file.readBytes(index * CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT);
      yield await key.encryptBytes(chunk, createAdditionalData(source, index, chunkCount));
    }
  } finally {
    await file.close();
  }
}

/** Yields authenticated plaintext chunks. Throws `CorruptFileError`, possibly after some valid chunks. */
export async function* decryptChunks(
  { cipher, fileStore }: FileServices,
  source: FileSource,
): AsyncGenerator<Uint8Array> {
  const key = await cipher.importKey(source.fileKey.bytes);
  const file = await fileStore.openForReading(source.sourceUri);
  try {
    const header = await file.readBytes(0, HEADER.length);
    if (!HEADER.every((byte, index) => header[index] === byte)) {
      throw new CorruptFileError(`${source.sourceUri} has no header of format version ${FORMAT_VERSION}`);
    }
    const chunkCount = countChunks(file.byteCount - HEADER.length, SEALED_CHUNK_BYTE_COUNT);
    for (let index = 0; index < chunkCount; index++) {
      const offset = HEADER.length + index * SEALED_CHUNK_BYTE_COUNT;
      const sealedChunk = await file.readBytes(offset, SEALED_CHUNK_BYTE_COUNT);
      yield await key
        .decryptBytes(sealedChunk, createAdditionalData(source, index, chunkCount))
        .catch((cause: unknown) => {
          throw new CorruptFileError(`Chunk ${index} of ${source.sourceUri} failed authentication`, {
            cause,
          });
        });
    }
  } finally {
    await file.close();
  }
}

/** Writes to `<targetUri>.partial` and then renames it, so a file at `targetUri` is always complete. */
async function writeChunks(
  fileStore: FileStore,
  chunks: AsyncIterable<Uint8Array>,
  { targetUri, signal, onProgress }: FileConversion,
): Promise<void> {
  const partialUri = `${targetUri}.partial`;
  const file = await fileStore.openForWriting(partialUri);
  try {
    try {
      let writtenByteCount = 0;
      for await (const chunk of chunks) {
        if (signal?.aborted) throw new Error(`Writing ${targetUri} was aborted`);
        await file.appendBytes(chunk);
        writtenByteCount += chunk.length;
        onProgress?.(writtenByteCount);
      }
    } finally {
      await file.close();
    }
    await fileStore.moveFile(partialUri, targetUri);
  } catch (error) {
    await fileStore.deleteFile(partialUri);
    throw error;
  }
}

export function encryptFile(services: FileServices, conversion: FileConversion): Promise<void> {
  return writeChunks(services.fileStore, encryptChunks(services, conversion), conversion);
}

/** Rejects with `CorruptFileError`, and leaves no output, when the source fails authentication. */
export function decryptFile(services: FileServices, conversion: FileConversion): Promise<void> {
  return writeChunks(services.fileStore, decryptChunks(services, conversion), conversion);
}
