import { z } from "zod";

import { MAX_LOOKUP_KEY_COUNT } from "./limits";
import { uuidSchema } from "./primitives";

/** The Content-Type of an upload's raw body and of a download. */
export const MEDIA_CONTENT_TYPE = "application/octet-stream";

export const MAX_MEDIA_KEY_LENGTH = 128;

/** Opaque, case-sensitive and unique in the account. One media id has two keys: original and thumbnail. */
const mediaKeySchema = z
  .string()
  .max(MAX_MEDIA_KEY_LENGTH)
  .regex(/^[A-Za-z0-9_-]+$/);

/** Query of `POST /media`, which needs a Content-Length. The tombstone of record `mediaId` removes the file. */
export const mediaUploadQuerySchema = z.object({ key: mediaKeySchema, mediaId: uuidSchema });

/** Status 201 for a new file. Status 200 when `key` already exists; the stored file is kept. */
export const mediaUploadResponseSchema = z.object({ key: mediaKeySchema, byteCount: z.int().min(1) });

/** Parameters of `GET /media/:key` and `HEAD /media/:key`. A key that is not backed up gives `not_found`. */
export const mediaParamsSchema = z.object({ key: mediaKeySchema });

/** Body of `POST /media/lookup`, which checks many keys as `HEAD /media/:key` checks one. */
export const mediaLookupRequestSchema = z.object({ keys: z.array(mediaKeySchema).max(MAX_LOOKUP_KEY_COUNT) });

export const mediaLookupResponseSchema = z.object({ storedKeys: z.array(mediaKeySchema) });
