// The transfer queues are queries on `media`, so they survive a restart.
import type { Media } from "@/domain/media";
import type { MediaBackupCounts, MediaSyncState } from "@/domain/media-backup";

import type { Reader, Transaction } from "./database";
import { selectStoredMedia, type StoredMedia } from "./media";
import type { RecordVersion } from "./record-versions";

// A file is uploaded after its record, whose tombstone is what removes it from the server.
const IS_QUEUED_SQL = `deletedAt IS NULL AND localUri IS NOT NULL AND isDirty = 0
  AND syncState IN ('local', 'uploading') AND id NOT IN (SELECT mediaId FROM previous_file_keys)`;

/** Returns the items to upload, smallest first, so that one video does not delay many photos. */
export function listQueuedUploads(reader: Reader): Promise<StoredMedia[]> {
  return selectStoredMedia(reader, `WHERE ${IS_QUEUED_SQL} ORDER BY byteCount, id`);
}

export async function findQueuedUpload(reader: Reader, mediaId: string): Promise<StoredMedia | null> {
  const [media] = await selectStoredMedia(reader, `WHERE id = ? AND ${IS_QUEUED_SQL}`, [mediaId]);
  return media ?? null;
}

/** Returns the items that lack a thumbnail, or whose backup by another device is unconfirmed. Covers come first. */
export function listAwaitedMedia(reader: Reader): Promise<StoredMedia[]> {
  return selectStoredMedia(
    reader,
    `WHERE deletedAt IS NULL AND (thumbnailUri IS NULL OR (localUri IS NULL AND syncState <> 'synced'))
     ORDER BY id IN (SELECT coverMediaId FROM profiles) DESC, createdAt DESC, id`,
  );
}

/** Includes deleted items, which can still be restored. */
export function listIncompleteMedia(reader: Reader): Promise<StoredMedia[]> {
  return selectStoredMedia(reader, "WHERE localUri IS NULL OR thumbnailUri IS NULL ORDER BY byteCount, id");
}

/** Leaves an item alone when its `remoteKey` has changed since it was read. */
export async function setSyncState(
  transaction: Transaction,
  items: Pick<Media, "id" | "remoteKey">[],
  syncState: MediaSyncState,
): Promise<void> {
  await transaction.writeRows(
    "media",
    `UPDATE media SET syncState = ?
     WHERE syncState <> ? AND (id, remoteKey) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [syncState, syncState, JSON.stringify(items.map(({ id, remoteKey }) => [id, remoteKey]))],
  );
}

export async function requeueFailedUploads(transaction: Transaction): Promise<void> {
  await transaction.writeRows("media", "UPDATE media SET syncState = 'local' WHERE syncState = 'failed'");
}

export async function readMediaBackupCounts(reader: Reader): Promise<MediaBackupCounts> {
  const [counts] = await reader.selectRows<MediaBackupCounts>(
    `SELECT count(*) AS totalCount,
       count(*) FILTER (WHERE syncState = 'synced') AS backedUpCount,
       count(*) FILTER (WHERE isQueued) AS queuedCount,
       count(*) FILTER (WHERE syncState = 'failed') AS failedCount,
       count(*) FILTER (WHERE isQueued AND type = 'video') AS queuedVideoCount,
       total(byteCount) FILTER (WHERE isQueued AND type = 'video') AS queuedVideoByteCount
     FROM (SELECT *, syncState <> 'synced' AND localUri IS NOT NULL AS isQueued
           FROM media WHERE deletedAt IS NULL)`,
  );
  if (!counts) throw new Error("An aggregate query on media returned no row");
  return counts;
}

/**
 * Call it before writing received `versions`. A restore from an export can give an item new keys, while this
 * device's encrypted files, which may be the only copy, still need the previous file key.
 */
export async function prepareMediaKeyChanges(
  transaction: Transaction,
  versions: RecordVersion<"media">[],
): Promise<void> {
  const keysJson = JSON.stringify(
    versions.map(({ id, fields }) => [id, fields.wrappedFileKey, fields.remoteKey]),
  );
  const storedMediaSql = "json_each(?) CROSS JOIN media ON media.id = value ->> 0";
  await transaction.writeRows(
    "previous_file_keys",
    `INSERT OR IGNORE INTO previous_file_keys (mediaId, wrappedFileKey)
     SELECT media.id, wrappedFileKey FROM ${storedMediaSql} WHERE wrappedFileKey <> value ->> 1`,
    [keysJson],
  );
  await transaction.writeRows(
    "media",
    `UPDATE media SET syncState = 'local'
     WHERE id IN (SELECT media.id FROM ${storedMediaSql} WHERE remoteKey <> value ->> 2)`,
    [keysJson],
  );
}

export interface PreviousFileKey {
  mediaId: string;
  wrappedFileKey: string;
}

export function listPreviousFileKeys(reader: Reader): Promise<PreviousFileKey[]> {
  return reader.selectRows("SELECT mediaId, wrappedFileKey FROM previous_file_keys");
}

export async function deletePreviousFileKey(transaction: Transaction, key: PreviousFileKey): Promise<void> {
  await transaction.writeRows(
    "previous_file_keys",
    "DELETE FROM previous_file_keys WHERE mediaId = ? AND wrappedFileKey = ?",
    [key.mediaId, key.wrappedFileKey],
  );
  // The write notifies those readers of `media` that failed on the unconverted files. A lookup restores the state.
  await transaction.writeRows("media", "UPDATE media SET syncState = 'local' WHERE id = ?", [key.mediaId]);
}
