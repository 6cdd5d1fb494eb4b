import type { ReadableFile } from "@/services/file-store";

const DEFAULT_CHUNK_BYTES = 256 * 1024;

export async function* readFileChunks(
  file: ReadableFile,
  { offset = 0, byteCount = file.byteCount, chunkByteCount = DEFAULT_CHUNK_BYTES } = {},
): AsyncGenerator<Uint8Array> {
  for (let position = 0; position < byteCount; position += chunkByteCount) {
    yield await file.readBytes(offset + position, Math.min(chunkByteCount, byteCount - position));
  }
}
