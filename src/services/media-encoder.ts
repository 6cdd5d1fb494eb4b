import type { Size } from "@/domain/image-size";

/** An upright JPEG without metadata, in the cache directory. The caller moves or deletes it. */
export interface EncodedImage extends Size {
  uri: string;
}

/** Each call rejects when the file at `uri` cannot be decoded. */
export interface MediaEncoder {
  encodeJpeg(uri: string, maxPixelCount: number): Promise<EncodedImage>;
  extractFirstFrame(videoUri: string): Promise<EncodedImage & { durationMs: number }>;
}
