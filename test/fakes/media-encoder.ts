import { randomUUID } from "node:crypto";

import { calculateScaledWidth } from "@/domain/image-size";
import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import type { FileStore } from "@/services/file-store";
import type { MediaEncoder } from "@/services/media-encoder";

/** The fakes' image and video format: this object as JSON. Encoding keeps `pixels` and drops `metadata`. */
export interface FakeMediaContents {
  pixels?: string;
  width?: number;
  height?: number;
  metadata?: unknown;
}

export function serializeFakeMedia({
  pixels = randomUUID(),
  width = 900,
  height = 1200,
  metadata,
}: FakeMediaContents = {}) {
  return Uint8Array.from(Buffer.from(JSON.stringify({ pixels, width, height, metadata })));
}

export async function readFakeMedia(fileStore: FileStore, uri: string): Promise<Required<FakeMediaContents>> {
  return JSON.parse(Buffer.from(await fileStore.readFile(uri)).toString());
}

export function createFakeMediaEncoder(fileStore: FileStore): MediaEncoder {
  async function encodeJpeg(sourceUri: string, maxPixelCount: number) {
    const source = await readFakeMedia(fileStore, sourceUri);
    const width = calculateScaledWidth(source, maxPixelCount);
    const height = Math.floor((source.height * width) / source.width);
    const uri = fileStore.getCacheUri(`${IMPORT_CACHE_DIRECTORIES.encoder}/${randomUUID()}.jpg`);
    await fileStore.writeFile(uri, serializeFakeMedia({ pixels: source.pixels, width, height }));
    return { uri, width, height };
  }
  return {
    encodeJpeg,
    extractFirstFrame: async (videoUri) => ({
      ...(await encodeJpeg(videoUri, Infinity)),
      durationMs: 12_000,
    }),
  };
}
