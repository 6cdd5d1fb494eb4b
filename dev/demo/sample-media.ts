import { Asset } from "expo-asset";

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

/** Avoids the directories that the app empties at launch, because the demo journal can be loading by then. */
export function createTemporaryUri(fileStore: FileStore, fileName: string): string {
  return fileStore.getCacheUri(`stand-ins/${crypto.randomUUID()}-${encodeURIComponent(fileName)}`);
}

/** Copies `file` into the cache directory, as a phone's picker does. */
export async function copyPickedFile(fileStore: FileStore, file: File): Promise<PickedMedia> {
  const uri = createTemporaryUri(fileStore, file.name);
  await fileStore.writeFile(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, kind: file.type.startsWith("video/") ? "video" : "image", fileName: file.name, exif: null };
}

export async function pickSample(fileStore: FileStore, path: string): Promise<PickedMedia> {
  const response = await fetch(getSampleUrl(path));
  const type = path.endsWith(".mp4") ? "video/mp4" : "image/jpeg";
  return copyPickedFile(fileStore, new File([await response.blob()], path.replace(/.*\//, ""), { type }));
}
