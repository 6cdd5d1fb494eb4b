import { accountResponseSchema, MAX_LOOKUP_KEY_COUNT, mediaLookupResponseSchema } from "@fondly/api-contract";

import { type FileKey, unwrapFileKey } from "@/crypto/file-key";
import { splitIntoBatches } from "@/domain/batches";
import type { Media } from "@/domain/media";
import { getRemoteFileKey } from "@/domain/media-backup";
import { MEDIA_VARIANTS, type MediaVariant } from "@/domain/media-paths";
import { ApiError } from "@/services/api-errors";

import type { SyncSession } from "../sync-session";
import { classifyFailure, QuotaExceededError } from "../sync-status";

export type IsFileOnServer = (media: Media, variant: MediaVariant) => boolean;

/** Asks the server which files of `items` it holds. */
export async function lookUpRemoteFiles(
  { services, signal }: SyncSession,
  items: Media[],
): Promise<IsFileOnServer> {
  const allKeys = items.flatMap((media) => MEDIA_VARIANTS.map((variant) => getRemoteFileKey(media, variant)));
  const storedKeys = new Set<string>();
  for (const keys of splitIntoBatches(allKeys, MAX_LOOKUP_KEY_COUNT)) {
    const body = await services.apiClient.sendRequest({
      method: "POST",
      path: "/media/lookup",
      body: { keys },
      signal,
    });
    for (const key of mediaLookupResponseSchema.parse(body).storedKeys) storedKeys.add(key);
  }
  return (media, variant) => storedKeys.has(getRemoteFileKey(media, variant));
}

/** A phone may send a whole body before it reads the server's refusal, and would do so again at each retry. */
export async function assertFitsQuota({ services, signal }: SyncSession, byteCount: number): Promise<void> {
  const { mediaBytes, mediaQuotaBytes } = accountResponseSchema.parse(
    await services.apiClient.sendRequest({ method: "GET", path: "/account", signal }),
  );
  if (mediaBytes + byteCount > mediaQuotaBytes) {
    throw new QuotaExceededError(
      `byteCount ${byteCount} plus mediaBytes ${mediaBytes} exceeds mediaQuotaBytes ${mediaQuotaBytes}`,
    );
  }
}

/** Uses the key in `media` rather than the row's current one, so that it always belongs to `media.remoteKey`. */
export async function unwrapMediaKey(session: SyncSession, media: Media): Promise<FileKey> {
  const fileKey = await unwrapFileKey(await session.readRootSecret(), media.id, media.wrappedFileKey);
  if (!fileKey) throw new Error(`The root secret does not unwrap the file key of media ${media.id}`);
  return fileKey;
}

/** True when the transfers of the remaining files would fail for the same reason. */
export function affectsAllTransfers(error: unknown): boolean {
  return (
    classifyFailure(error) !== "failed" || (error instanceof ApiError && [401, 429].includes(error.status))
  );
}
