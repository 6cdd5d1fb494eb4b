// Each file on disk has a row in media_files or in unreferenced_files, so a crash leaves none untracked.
import type { ServerContext } from "../context";
import { getOnlyRow, runTransaction, type Queryable } from "../database";
import { removeStoredFile } from "./file-storage";

const REMOVAL_BATCH_SIZE = 100;

interface Reservation {
  fileId: string;
  reservedBytes: number;
  /** The time at which the purge may remove the file of an unfinished upload. */
  removeAt: number;
}

export async function insertReservation(
  client: Queryable,
  accountId: string,
  { fileId, reservedBytes, removeAt }: Reservation,
): Promise<void> {
  await client.query(
    "INSERT INTO unreferenced_files (account_id, file_id, reserved_bytes, remove_at) VALUES ($1, $2, $3, $4)",
    [accountId, fileId, reservedBytes, removeAt],
  );
}

export async function deleteReservation(client: Queryable, accountId: string, fileId: string): Promise<void> {
  const { rowCount } = await client.query(
    "DELETE FROM unreferenced_files WHERE account_id = $1 AND file_id = $2",
    [accountId, fileId],
  );
  if (rowCount === 0) {
    throw new Error(`The purge removed file ${fileId} before its upload finished`);
  }
}

/** Frees the quota of an uncommitted upload, even if its file cannot be removed. Returns whether it had one. */
export async function releaseReservation(database: Queryable, fileId: string, now: number): Promise<boolean> {
  const { rowCount } = await database.query(
    "UPDATE unreferenced_files SET reserved_bytes = 0, remove_at = $2 WHERE file_id = $1",
    [fileId, now],
  );
  return rowCount === 1;
}

export async function sumReservedBytes(database: Queryable, accountId: string): Promise<number> {
  const result = await database.query<{ total: number }>(
    "SELECT coalesce(sum(reserved_bytes), 0)::bigint AS total FROM unreferenced_files WHERE account_id = $1",
    [accountId],
  );
  return getOnlyRow(result).total;
}

export async function scheduleFileRemoval(client: Queryable, fileIds: string[], now: number): Promise<void> {
  await client.query("INSERT INTO unreferenced_files (file_id, remove_at) SELECT unnest($1::uuid[]), $2", [
    fileIds,
    now,
  ]);
}

/** Schedules the removal of those `fileIds` that neither table lists, and returns their count. */
export async function scheduleUnknownFileRemoval(
  database: Queryable,
  fileIds: string[],
  removeAt: number,
): Promise<number> {
  const { rowCount } = await database.query(
    `INSERT INTO unreferenced_files (file_id, remove_at)
     SELECT id, $2 FROM unnest($1::uuid[]) AS id WHERE NOT EXISTS (SELECT FROM media_files WHERE file_id = id)
     ON CONFLICT DO NOTHING`,
    [fileIds, removeAt],
  );
  return rowCount ?? 0;
}

export async function listFileIdsToRemove(database: Queryable, now: number): Promise<string[]> {
  const { rows } = await database.query<{ file_id: string }>(
    "SELECT file_id FROM unreferenced_files WHERE remove_at <= $1",
    [now],
  );
  return rows.map((row) => row.file_id);
}

/**
 * Removes those of `fileIds` that are still unreferenced. A failure is logged, not thrown: the rows of that
 * batch stay, and the next purge retries them.
 */
export async function removeUnreferencedFiles(
  { config, pool, log }: ServerContext,
  fileIds: string[],
): Promise<void> {
  for (let offset = 0; offset < fileIds.length; offset += REMOVAL_BATCH_SIZE) {
    try {
      await runTransaction(pool, async (client) => {
        const { rows } = await client.query<{ file_id: string }>(
          "DELETE FROM unreferenced_files WHERE file_id = ANY($1) RETURNING file_id",
          [fileIds.slice(offset, offset + REMOVAL_BATCH_SIZE)],
        );
        await Promise.all(rows.map((row) => removeStoredFile(config.MEDIA_DIRECTORY, row.file_id)));
      });
    } catch (error) {
      log.error({ err: error }, "removing unreferenced files failed");
    }
  }
}
