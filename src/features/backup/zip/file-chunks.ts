import type { ReadableFile } from "@/services/file-store";

const DEFAULT_CHUNK_BYTES = 256 * 1024;

export function* splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += DEFAULT_CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + DEFAULT_CHUNK_BYTES);
  }
}

export async function* readFileChunks(
  file: ReadableFile,
  { offset = 0, byteCount = file.byteCount, chunkByteCount = DEFAULT_CHUNK_BYTES } = {},
): AsyncGenerator<Uint8Array> {
  for (let position = 0; position < byteCount; position += chunkByteCount) {
    yield await file.readBytes(offset + position, Math.min(chunkByteCount, byteCount - position));
  }
}
