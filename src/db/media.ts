import type { LocalDay } from "@/domain/local-time";
import { type Media, mediaFieldsSchema, type MediaItem, type MediaPaths } from "@/domain/media";
import { type MediaVariant, PATH_COLUMNS } from "@/domain/media-paths";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";

/** The only definition of the media that may appear outside the Vault. Use it as a subquery. */
export const VISIBLE_MEDIA_SQL = "SELECT * FROM media WHERE deletedAt IS NULL AND vaulted = 0";

/** Returns an expression for queries on `profiles`: `column` of the chosen cover, or else of the first photo. */
function buildCoverSql(column: "id" | "thumbnailUri"): string {
  const candidatesSql = `SELECT ${column} FROM (${VISIBLE_MEDIA_SQL}) WHERE thumbnailUri IS NOT NULL`;
  return `coalesce(
    (${candidatesSql} AND id = profiles.coverMediaId),
    (${candidatesSql} AND profileId = profiles.id AND type = 'photo' ORDER BY createdAt LIMIT 1))`;
}

/** A column for queries on `profiles`: the cover thumbnail's relative path, or null without a visible photo. */
export const COVER_PATH_SQL = buildCoverSql("thumbnailUri");

const ITEM_COLUMNS = `item.id, item.profileId, item.type, item.width, item.height, item.durationMs,
  item.capturedAt, item.utcOffsetMinutes, item.localUri, item.thumbnailUri`;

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

export async function findCoverMediaId(reader: Reader, profileId: string): Promise<string | null> {
  const [row] = await reader.selectRows<{ mediaId: string | null }>(
    `SELECT ${buildCoverSql("id")} AS mediaId FROM profiles WHERE id = ?`,
    [profileId],
  );
  return row?.mediaId ?? null;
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
