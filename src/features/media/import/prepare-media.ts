import { parseExifTime, readVideoTime } from "@/domain/capture-time";
import type { ZonedTime } from "@/domain/local-time";
import { MAX_VIDEO_BYTES, type MediaFields } from "@/domain/media";
import type { MediaVariant } from "@/domain/media-paths";
import { isScreenshot, type PickedMedia } from "@/domain/picked-media";
import type { FileStore } from "@/services/file-store";
import type { Services } from "@/services/services";

import { ImportError, isDiskFull } from "./import-error";

const MAX_PHOTO_PIXEL_COUNT = 4032 * 3024;
const MAX_THUMBNAIL_PIXEL_COUNT = 600 * 800;

type PreparationServices = Pick<Services, "fileStore" | "mediaEncoder">;

/** An item that is ready to be stored. Its files are temporary: see `discardPreparedMedia`. */
export interface PreparedMedia {
  fields: Pick<MediaFields, "type" | "fileExtension" | "width" | "height" | "durationMs">;
  captureTime: ZonedTime | null;
  uris: Record<MediaVariant, string>;
}

async function prepareImage(
  { fileStore, mediaEncoder }: PreparationServices,
  picked: PickedMedia,
): Promise<PreparedMedia> {
  const { uri, ...size } = await mediaEncoder.encodeJpeg(picked.uri, MAX_PHOTO_PIXEL_COUNT);
  try {
    const thumbnail = await mediaEncoder.encodeJpeg(uri, MAX_THUMBNAIL_PIXEL_COUNT);
    await discardPickedMedia(fileStore, picked);
    const type = isScreenshot(picked, size) ? "screenshot" : "photo";
    return {
      fields: { type, fileExtension: "jpg", durationMs: null, ...size },
      captureTime: parseExifTime(picked.exif),
      uris: { original: uri, thumbnail: thumbnail.uri },
    };
  } catch (error) {
    await fileStore.deleteFile(uri);
    throw error;
  }
}

async function prepareVideo(
  { fileStore, mediaEncoder }: PreparationServices,
  picked: PickedMedia,
): Promise<PreparedMedia> {
  const file = await fileStore.openForReading(picked.uri);
  const captureTime = await readVideoTime(file).finally(() => file.close());
  const { uri: frameUri, ...details } = await mediaEncoder.extractFirstFrame(picked.uri);
  const thumbnail = await mediaEncoder
    .encodeJpeg(frameUri, MAX_THUMBNAIL_PIXEL_COUNT)
    .finally(() => fileStore.deleteFile(frameUri));

  // iOS chooses the container format by the file extension.
  const fileExtension = /\.([a-z0-9]{1,5})$/.exec(picked.uri.toLowerCase())?.[1] ?? "mp4";
  return {
    fields: { type: "video", fileExtension, ...details },
    captureTime,
    uris: { original: picked.uri, thumbnail: thumbnail.uri },
  };
}

/** For a file of unknown type, Android's picker returns the user's own document instead of a copy. */
export async function discardPickedMedia(fileStore: FileStore, { uri }: PickedMedia): Promise<void> {
  if (!uri.startsWith("content:")) await fileStore.deleteFile(uri);
}

/** Re-encodes a photo and makes the thumbnail. Takes over `picked`'s file, and rejects with an `ImportError`. */
export async function prepareMedia(
  services: PreparationServices,
  picked: PickedMedia,
): Promise<PreparedMedia> {
  const { fileStore } = services;
  try {
    const byteCount = (await fileStore.getByteCount(picked.uri)) ?? 0;
    if (picked.kind === "video" && byteCount > MAX_VIDEO_BYTES) {
      throw new ImportError(
        "too-large",
        `byteCount ${byteCount} exceeds MAX_VIDEO_BYTES (${MAX_VIDEO_BYTES})`,
      );
    }
    if (await isDiskFull(fileStore)) throw new ImportError("no-space", "The disk is full");
    return await (picked.kind === "video" ? prepareVideo : prepareImage)(services, picked);
  } catch (error) {
    // Deleting the file frees space, so the disk is checked first.
    const reason = (await isDiskFull(fileStore)) ? "no-space" : "unreadable";
    await discardPickedMedia(fileStore, picked);
    throw error instanceof ImportError
      ? error
      : new ImportError(reason, `Encoding ${picked.uri} failed`, { cause: error });
  }
}

export async function discardPreparedMedia(fileStore: FileStore, { uris }: PreparedMedia): Promise<void> {
  for (const uri of Object.values(uris)) await fileStore.deleteFile(uri);
}
