import type { Media } from "./media";

/** Holds every media file and has no subdirectories. Relative to the documents directory. */
export const MEDIA_DIRECTORY = "media";

/** Every item, a video too, has both files. A thumbnail is always a JPEG. */
export const MEDIA_VARIANTS = ["original", "thumbnail"] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export const PATH_COLUMNS = { original: "localUri", thumbnail: "thumbnailUri" } as const;

export const ENCRYPTED_SUFFIX = ".encrypted";

export function getPlainPath(media: Pick<Media, "id" | "fileExtension">, variant: MediaVariant): string {
  const fileExtension = variant === "original" ? media.fileExtension : "jpg";
  return `${MEDIA_DIRECTORY}/${media.id}-${variant}.${fileExtension}`;
}

export function getEncryptedPath(media: Pick<Media, "id">, variant: MediaVariant): string {
  return `${MEDIA_DIRECTORY}/${media.id}-${variant}${ENCRYPTED_SUFFIX}`;
}

/** The path, not `vaulted`, tells a file's format: a Vault move on another device changes the row first. */
export function isEncryptedPath(path: string): boolean {
  return path.endsWith(ENCRYPTED_SUFFIX);
}

/** The subdirectories of the cache directory in which the picker, the encoder and the camera leave their output. */
export const IMPORT_CACHE_DIRECTORIES = {
  picker: "ImagePicker",
  encoder: "ImageManipulator",
  camera: "Camera",
};
