import { buf as updateCrc } from "crc-32";
import { Zip, type ZipInputFile } from "fflate";

import type { WritableFile } from "@/services/file-store";

export interface ZipWriter {
  /** Stores `chunks` uncompressed. Await one entry before adding the next. */
  addEntry(path: string, chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>): Promise<void>;
  writeCentralDirectory(): Promise<void>;
}

/** Holds one chunk in memory at a time. */
export function createZipWriter(file: WritableFile): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      if (chunk.length > 0) await file.appendBytes(chunk);
    }
  }

  return {
    async addEntry(path, chunks) {
      // The checksum dominates an export's time, and without a JIT crc-32 is faster than fflate's ZipPassThrough.
      const entry: ZipInputFile = { filename: path, compression: 0, size: 0, crc: 0 };
      zip.add(entry);
      for await (const chunk of chunks) {
        entry.crc = updateCrc(chunk, entry.crc);
        entry.size += chunk.length;
        entry.ondata?.(null, chunk.slice(), false);
        await flushChunks();
      }
      entry.ondata?.(null, new Uint8Array(), true);
      await flushChunks();
    },
    async writeCentralDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
