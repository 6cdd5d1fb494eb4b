import {
  MAX_MEDIA_BYTES,
  MEDIA_CONTENT_TYPE,
  mediaLookupRequestSchema,
  mediaParamsSchema,
  mediaUploadQuerySchema,
} from "@fondly/api-contract";

import { ApiError } from "../../server/src/api-error";
import { getVerifiedSession, type Account, type RouteContext, type Routes } from "./state";

export function countMediaBytes(account: Account): number {
  return [...account.mediaFiles.values()].reduce((total, { bytes }) => total + bytes.length, 0);
}

function getMediaBytes(context: RouteContext): Uint8Array {
  const { account } = getVerifiedSession(context).passkey;
  const { key } = mediaParamsSchema.parse({ key: context.pathParameter });
  const mediaFile = account.mediaFiles.get(key);
  if (!mediaFile) {
    throw new ApiError("not_found", `No file has key ${key}`);
  }
  return mediaFile.bytes;
}

function readUploadBody({ body, headers }: RouteContext): Uint8Array {
  if (headers["content-type"] !== MEDIA_CONTENT_TYPE || !ArrayBuffer.isView(body)) {
    throw new ApiError("unsupported_media_type", `Expected a Uint8Array body of type ${MEDIA_CONTENT_TYPE}`);
  }
  if (body.byteLength === 0) {
    throw new ApiError("invalid_request", "The body is empty");
  }
  if (body.byteLength > MAX_MEDIA_BYTES) {
    throw new ApiError("payload_too_large", `The body exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  return new Uint8Array(body.buffer, body.byteOffset, body.byteLength).slice();
}

export const mediaRoutes: Routes = {
  "POST /media": (context) => {
    const { account } = getVerifiedSession(context).passkey;
    const { key, mediaId } = mediaUploadQuerySchema.parse(context.query);
    const bytes = readUploadBody(context);
    if (account.records.get(mediaId)?.record.ciphertext === null) {
      throw new ApiError("media_deleted", `Record ${mediaId} is a tombstone`);
    }
    const storedFile = account.mediaFiles.get(key);
    if (storedFile) {
      return { status: 200, body: { key, byteCount: storedFile.bytes.length } };
    }
    if (countMediaBytes(account) + bytes.length > context.state.mediaQuotaBytes) {
      throw new ApiError("quota_exceeded", "The upload exceeds mediaQuotaBytes");
    }
    account.mediaFiles.set(key, { mediaId, bytes });
    return { status: 201, body: { key, byteCount: bytes.length } };
  },

  "POST /media/lookup": (context) => {
    const { account } = getVerifiedSession(context).passkey;
    const keys = new Set(mediaLookupRequestSchema.parse(context.body).keys);
    return { status: 200, body: { storedKeys: [...keys].filter((key) => account.mediaFiles.has(key)) } };
  },

  "GET /media/:parameter": (context) => ({ status: 200, body: getMediaBytes(context).slice() }),
};
