import { randomUUID } from "node:crypto";
import type { Readable } from "node:stream";

import { runAccountTransaction } from "../account/accounts";
import { ApiError } from "../api-error";
import type { ServerContext } from "../context";
import type { Queryable } from "../database";
import { isTombstone } from "../sync/records";
import { isStoredFileComplete, writeStoredFile } from "./file-storage";
import {
  calculateChargedBytes,
  deleteMediaFiles,
  findMediaFile,
  insertMediaFile,
  type MediaFile,
} from "./media-files";
import {
  deleteReservation,
  insertReservation,
  releaseReservation,
  removeUnreferencedFiles,
  sumReservedBytes,
} from "./unreferenced-files";

/** Lets the largest file through at 250 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 2 * 3_600_000;

interface UploadResult {
  isCreated: boolean;
  byteCount: number;
}

/** Returns the file that already has the upload's key, if any. Throws when the media was deleted. */
async function findExistingFile(
  { config }: ServerContext,
  client: Queryable,
  accountId: string,
  upload: MediaFile,
): Promise<(MediaFile & { isComplete: boolean }) | undefined> {
  if (await isTombstone(client, accountId, upload.mediaId)) {
    throw new ApiError("media_deleted", `The record of mediaId ${upload.mediaId} is a tombstone`);
  }
  const file = await findMediaFile(client, accountId, upload.key);
  return file && { ...file, isComplete: await isStoredFileComplete(config.MEDIA_DIRECTORY, file) };
}

/** Reserves quota before any byte is written, so that concurrent uploads cannot exceed it together. */
function reserveUpload(
  context: ServerContext,
  accountId: string,
  upload: MediaFile,
): Promise<{ duplicate?: MediaFile }> {
  return runAccountTransaction(context.pool, accountId, async (client, account) => {
    const existingFile = await findExistingFile(context, client, accountId, upload);
    if (existingFile?.isComplete) {
      return { duplicate: existingFile };
    }
    const quotaBytes = context.config.MEDIA_QUOTA_BYTES;
    const replacedBytes = existingFile ? calculateChargedBytes(existingFile.byteCount) : 0;
    const usedBytes = account.mediaBytes - replacedBytes + (await sumReservedBytes(client, accountId));
    const reservedBytes = calculateChargedBytes(upload.byteCount);
    if (usedBytes + reservedBytes > quotaBytes) {
      throw new ApiError(
        "quota_exceeded",
        `${reservedBytes} more bytes exceed the media quota of ${quotaBytes} bytes`,
      );
    }
    const removeAt = context.getTime() + UPLOAD_TIMEOUT_MS;
    await insertReservation(client, accountId, { fileId: upload.fileId, reservedBytes, removeAt });
    return {};
  });
}

/** Repeats the reservation's checks, because a tombstone or the same key can arrive during the transfer. */
function commitUpload(context: ServerContext, accountId: string, upload: MediaFile): Promise<UploadResult> {
  return runAccountTransaction(context.pool, accountId, async (client) => {
    const existingFile = await findExistingFile(context, client, accountId, upload);
    if (existingFile?.isComplete) {
      return { isCreated: false, byteCount: existingFile.byteCount };
    }
    if (existingFile) {
      await deleteMediaFiles(client, accountId, [existingFile.fileId], context.getTime());
    }
    await deleteReservation(client, accountId, upload.fileId);
    await insertMediaFile(client, accountId, upload);
    return { isCreated: true, byteCount: upload.byteCount };
  });
}

/** Stores `content` under `metadata.key`, unless that key has a file. Holds no connection during the transfer. */
export async function uploadMedia(
  context: ServerContext,
  accountId: string,
  metadata: Omit<MediaFile, "fileId">,
  content: Readable,
): Promise<UploadResult> {
  const upload = { ...metadata, fileId: randomUUID() };
  const { duplicate } = await reserveUpload(context, accountId, upload);
  if (duplicate) {
    return { isCreated: false, byteCount: duplicate.byteCount };
  }
  try {
    await writeStoredFile(context.config.MEDIA_DIRECTORY, upload.fileId, content);
    return await commitUpload(context, accountId, upload);
  } finally {
    // The database decides whether the upload committed, because the reply to a COMMIT can be lost.
    if (await releaseReservation(context.pool, upload.fileId, context.getTime())) {
      await removeUnreferencedFiles(context, [upload.fileId]);
    }
  }
}
