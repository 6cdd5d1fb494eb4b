import type { LocalDay } from "@/domain/local-time";
import { type Media, mediaFieldsSchema, type MediaItem, type MediaPaths } from "@/domain/media";
import { ENCRYPTED_SUFFIX, type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";
import type { ProfileMedia } from "@/domain/profile-media";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";
import { deleteRecord, MARK_EDITED_SQL, restoreRecord } from "./records";

/**
 * The only definition of the media that may appear outside the Vault. Use it as a subquery.
 * An item that another device moved out of the Vault appears once its files here are decrypted.
 */
export const VISIBLE_MEDIA_SQL = `SELECT * FROM media WHERE deletedAt IS NULL AND vaulted = 0
  AND (localUri GLOB '*${ENCRYPTED_SUFFIX}' OR thumbnailUri GLOB '*${ENCRYPTED_SUFFIX}') IS NOT TRUE`;

/** Returns an expression for queries on `profiles`: `column` of the chosen cover, or else of the first photo. */
function buildCoverSql(column: "id" | "thumbnailUri"): string {
  const candidatesSql = `SELECT ${column} FROM (${VISIBLE_MEDIA_SQL}) WHERE thumbnailUri IS NOT NULL`;
  return `coalesce(
    (${candidatesSql} AND id = profiles.coverMediaId),
    (${candidatesSql} AND profileId = profiles.id AND type = 'photo' ORDER BY createdAt LIMIT 1))`;
}

/** A column for queries on `profiles`: the cover thumbnail's relative path, or null without a visible photo. */
export const COVER_PATH_SQL = buildCoverSql("thumbnailUri");

const ITEM_COLUMNS = `item.id, item.profileId, item.type, item.byteCount, item.width, item.height,
  item.durationMs, item.capturedAt, item.utcOffsetMinutes, item.localUri, item.thumbnailUri`;

export type StoredMedia = Media & MediaPaths;
export type Memory = MediaItem & { localDay: LocalDay; profileName: string };

/** Returns the rows that `clauses` (WHERE, ORDER BY, LIMIT) selects, with their file paths. */
export async function selectStoredMedia(
  reader: Reader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<StoredMedia[]> {
  const rows = await reader.selectRows<Omit<StoredMedia, "vaulted"> & { vaulted: number }>(
    `SELECT id, localUri, thumbnailUri, ${Object.keys(mediaFieldsSchema.shape).join(", ")} FROM media ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, vaulted: row.vaulted === 1 }));
}

/** Returns a profile's visible media, most recently taken first. */
export function listProfileMedia(reader: Reader, profileId: string): Promise<MediaItem[]> {
  return reader.selectRows(
    `SELECT ${ITEM_COLUMNS} FROM (${VISIBLE_MEDIA_SQL}) AS item
     WHERE profileId = ? ORDER BY capturedAt DESC, createdAt DESC, id`,
    [profileId],
  );
}

/** Returns null when the profile is missing or deleted. */
export async function readProfileMedia(reader: Reader, profileId: string): Promise<ProfileMedia | null> {
  const [profile] = await reader.selectRows<Omit<ProfileMedia, "items">>(
    `SELECT name AS profileName, ${buildCoverSql("id")} AS coverMediaId
     FROM profiles WHERE id = ? AND deletedAt IS NULL`,
    [profileId],
  );
  return profile ? { ...profile, items: await listProfileMedia(reader, profileId) } : null;
}

/** Returns the visible media taken from `firstDay` to `lastDay`, both included, oldest first. */
export function listMemories(reader: Reader, firstDay: LocalDay, lastDay: LocalDay): Promise<Memory[]> {
  return reader.selectRows(
    `SELECT ${ITEM_COLUMNS}, item.localDay, profiles.name AS profileName
     FROM (${VISIBLE_MEDIA_SQL}) AS item JOIN profiles ON profiles.id = item.profileId
     WHERE item.localDay BETWEEN ? AND ? AND profiles.deletedAt IS NULL
     ORDER BY item.localDay, item.capturedAt, item.id`,
    [firstDay, lastDay],
  );
}

/** Records where this device keeps a file. This is not an edit, so it leaves `updatedAt` alone. */
export async function setMediaPath(
  transaction: Transaction,
  mediaId: string,
  variant: MediaVariant,
  path: string | null,
): Promise<void> {
  await transaction.writeRows("media", `UPDATE media SET ${PATH_COLUMNS[variant]} = ? WHERE id = ?`, [
    path,
    mediaId,
  ]);
}

/** Labels share their photo's `deletedAt`, so that they are restored and purged with it. */
export async function deleteMedia(transaction: Transaction, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    await deleteRecord(transaction, "media", mediaId);
    await transaction.writeRows(
      "photo_labels",
      `UPDATE photo_labels SET deletedAt = ?, ${MARK_EDITED_SQL} WHERE mediaId = ? AND deletedAt IS NULL`,
      [transaction.now, transaction.now, mediaId],
    );
  }
}

export async function restoreMedia(transaction: Transaction, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    await transaction.writeRows(
      "photo_labels",
      `UPDATE photo_labels SET deletedAt = NULL, ${MARK_EDITED_SQL}
       WHERE mediaId = ? AND deletedAt = (SELECT deletedAt FROM media WHERE id = ?)`,
      [transaction.now, mediaId, mediaId],
    );
    await restoreRecord(transaction, "media", mediaId);
  }
}
