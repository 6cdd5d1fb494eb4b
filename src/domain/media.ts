import { z } from "zod";

import { idSchema, timestampSchema, utcOffsetSchema } from "./fields";

export const MAX_VIDEO_BYTES = 200 * 1024 * 1024;

export const mediaFieldsSchema = z.object({
  profileId: idSchema,
  type: z.enum(["photo", "video", "screenshot"]),
  fileExtension: z.string().regex(/^[a-z0-9]{1,5}$/),
  byteCount: z.int().min(0),
  width: z.int().min(0),
  height: z.int().min(0),
  durationMs: z.int().min(0).nullable(),
  remoteKey: idSchema,
  /** The file's own key, encrypted with the key-wrapping key, in base64. */
  wrappedFileKey: z.string(),
  vaulted: z.boolean(),
  capturedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  createdAt: timestampSchema,
});

export type MediaFields = z.infer<typeof mediaFieldsSchema>;
export type Media = MediaFields & { id: string };
export type MediaType = Media["type"];

/** Relative to the documents directory, and null while this device lacks the file. */
export interface MediaPaths {
  localUri: string | null;
  thumbnailUri: string | null;
}

/** What a grid or the viewer needs of a media row. */
export type MediaItem = MediaPaths &
  Pick<
    Media,
    | "id"
    | "profileId"
    | "type"
    | "byteCount"
    | "width"
    | "height"
    | "durationMs"
    | "capturedAt"
    | "utcOffsetMinutes"
  >;
