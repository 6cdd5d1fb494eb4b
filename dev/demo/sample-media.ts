import { Asset } from "expo-asset";

import { IMPORT_CACHE_DIRECTORIES } from "@/domain/media-paths";
import type { PickedMedia } from "@/domain/picked-media";
import type { FileStore } from "@/services/file-store";

const samples = require.context(".", true, /\.(jpg|mp4)$/);

/** Paths relative to this directory. */
export const SAMPLE_PATHS = samples.keys().map((key) => key.slice("./".length));
export const SAMPLE_VIDEO_PATH = "samples/clip.mp4";
export const SAMPLE_SCREENSHOT_PATH = "samples/profile-screenshot.jpg";

export function getSampleUrl(path: string): string {
  return Asset.fromModule(samples(`./${path}`)).uri;
}

/** Copies `file` into the cache directory, as a phone's picker does. */
export async function copyPickedFile(fileStore: FileStore, file: File): Promise<PickedMedia> {
  const uri = fileStore.getCacheUri(
    `${IMPORT_CACHE_DIRECTORIES.picker}/${crypto.randomUUID()}-${encodeURIComponent(file.name)}`,
  );
  await fileStore.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, kind: file.type.startsWith("video/") ? "video" : "image", fileName: file.name, exif: null };
}

export async function pickSample(fileStore: FileStore, path: string): Promise<PickedMedia> {
  const response = await fetch(getSampleUrl(path));
  const type = path.endsWith(".mp4") ? "video/mp4" : "image/jpeg";
  return copyPickedFile(fileStore, new File([await response.blob()], path.replace(/.*\//, ""), { type }));
}
