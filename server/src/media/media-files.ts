import type { Queryable } from "../database";
import { scheduleFileRemoval } from "./unreferenced-files";

// A file occupies at least one disk block. Charging for it makes the quota bound the file count too.
const MIN_CHARGED_BYTES = 4096;

export interface MediaFile {
  key: string;
  mediaId: string;
  fileId: string;
  byteCount: number;
}

const SELECT_MEDIA_FILES = `
  SELECT key, media_id AS "mediaId", file_id AS "fileId", byte_count AS "byteCount"
  FROM media_files WHERE account_id = $1`;

/** Returns the bytes that a file of `byteCount` bytes counts towards the media quota. */
export function calculateChargedBytes(byteCount: number): number {
  return Math.max(byteCount, MIN_CHARGED_BYTES);
}

async function addMediaBytes(client: Queryable, accountId: string, addedBytes: number): Promise<void> {
  await client.query("UPDATE accounts SET media_bytes = media_bytes + $2 WHERE id = $1", [
    accountId,
    addedBytes,
  ]);
}

export async function findMediaFile(
  database: Queryable,
  accountId: string,
  key: string,
): Promise<MediaFile | undefined> {
  const { rows } = await database.query<MediaFile>(`${SELECT_MEDIA_FILES} AND key = $2`, [accountId, key]);
  return rows[0];
}

export async function findMediaFiles(
  database: Queryable,
  accountId: string,
  keys: string[],
): Promise<MediaFile[]> {
  const { rows } = await database.query<MediaFile>(`${SELECT_MEDIA_FILES} AND key = ANY($2)`, [
    accountId,
    keys,
  ]);
  return rows;
}

export async function listMediaFiles(database: Queryable, accountId: string): Promise<MediaFile[]> {
  const { rows } = await database.query<MediaFile>(SELECT_MEDIA_FILES, [accountId]);
  return rows;
}

export async function listMediaFileIds(
  database: Queryable,
  accountId: string,
  mediaIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<MediaFile>(`${SELECT_MEDIA_FILES} AND media_id = ANY($2)`, [
    accountId,
    mediaIds,
  ]);
  return rows.map((row) => row.fileId);
}

export async function insertMediaFile(client: Queryable, accountId: string, file: MediaFile): Promise<void> {
  await client.query(
    "INSERT INTO media_files (account_id, key, media_id, file_id, byte_count) VALUES ($1, $2, $3, $4, $5)",
    [accountId, file.key, file.mediaId, file.fileId, file.byteCount],
  );
  await addMediaBytes(client, accountId, calculateChargedBytes(file.byteCount));
}

/** Deletes the rows of `fileIds`, frees their quota and schedules the files for removal. */
export async function deleteMediaFiles(
  client: Queryable,
  accountId: string,
  fileIds: string[],
  now: number,
): Promise<void> {
  const { rows } = await client.query<{ file_id: string; byte_count: number }>(
    "DELETE FROM media_files WHERE account_id = $1 AND file_id = ANY($2) RETURNING file_id, byte_count",
    [accountId, fileIds],
  );
  const freedBytes = rows.reduce((total, row) => total + calculateChargedBytes(row.byte_count), 0);
  const deletedFileIds = rows.map((row) => row.file_id);
  await addMediaBytes(client, accountId, -freedBytes);
  await scheduleFileRemoval(client, deletedFileIds, now);
}
