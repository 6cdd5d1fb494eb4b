import { DELETION_RETENTION_MS, MAX_PAGE_CIPHERTEXT_BYTES, type SyncRecord } from "@fondly/api-contract";

import type { Queryable } from "../database";
import { ROW_OVERHEAD_BYTES } from "./allocation";

export interface RecordRow extends Omit<SyncRecord, "ciphertext"> {
  ciphertext: Buffer | null;
}

export interface StoredVersion {
  id: string;
  updatedAt: number;
  rowBytes: number;
}

/** Turns parameters $2 to $6, from `convertToColumns`, into a table. */
const PUSHED_RECORDS = `
  unnest($2::uuid[], $3::text[], $4::bigint[], $5::bigint[], $6::text[]) WITH ORDINALITY
  AS requested (id, type, updated_at, deleted_at, base64_ciphertext, position)`;

/**
 * Finds each `requested.id` by primary key. The planner expects one row for an account that is newer than its
 * statistics, so with `= ANY` or a plain join each batch of a first sync would scan all earlier batches.
 */
const JOIN_STORED_RECORD = `
  CROSS JOIN LATERAL (SELECT * FROM records WHERE account_id = $1 AND id = requested.id LIMIT 1) AS stored`;

function convertToColumns(records: SyncRecord[]): unknown[][] {
  return [
    records.map((record) => record.id),
    records.map((record) => record.type),
    records.map((record) => record.updatedAt),
    records.map((record) => record.deletedAt),
    records.map((record) => record.ciphertext),
  ];
}

export function convertToSyncRecord({ id, type, updatedAt, deletedAt, ciphertext }: RecordRow): SyncRecord {
  return { id, type, updatedAt, deletedAt, ciphertext: ciphertext?.toString("base64") ?? null };
}

export async function findStoredVersions(
  database: Queryable,
  accountId: string,
  ids: string[],
): Promise<Map<string, StoredVersion>> {
  const { rows } = await database.query<StoredVersion>(
    `SELECT stored.id, updated_at AS "updatedAt", coalesce(octet_length(ciphertext), 0) + $3 AS "rowBytes"
     FROM unnest($2::uuid[]) AS requested (id) ${JOIN_STORED_RECORD}`,
    [accountId, ids, ROW_OVERHEAD_BYTES],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts or overwrites `records`, numbering them from `firstSequence`. */
export async function upsertRecords(
  client: Queryable,
  accountId: string,
  records: SyncRecord[],
  { firstSequence, now }: { firstSequence: number; now: number },
): Promise<void> {
  await client.query(
    `INSERT INTO records (account_id, id, type, updated_at, deleted_at, ciphertext, sequence, purge_at)
     SELECT $1, id, type, updated_at, deleted_at, decode(base64_ciphertext, 'base64'), $7 + position - 1,
            CASE WHEN deleted_at IS NOT NULL AND base64_ciphertext IS NOT NULL THEN $8::bigint END
     FROM ${PUSHED_RECORDS}
     ON CONFLICT (account_id, id) DO UPDATE
     SET type = excluded.type, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
         ciphertext = excluded.ciphertext, sequence = excluded.sequence, purge_at = excluded.purge_at`,
    [accountId, ...convertToColumns(records), firstSequence, now + DELETION_RETENTION_MS],
  );
}

/** Returns the ids of those `records` that equal their stored copy in every field. */
export async function listIdenticalIds(
  database: Queryable,
  accountId: string,
  records: SyncRecord[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT stored.id FROM ${PUSHED_RECORDS} ${JOIN_STORED_RECORD}
     WHERE (stored.type, stored.updated_at, stored.deleted_at, stored.ciphertext) IS NOT DISTINCT FROM
           (requested.type, requested.updated_at, requested.deleted_at, decode(base64_ciphertext, 'base64'))
     ORDER BY position`,
    [accountId, ...convertToColumns(records)],
  );
  return rows.map((row) => row.id);
}

/** Returns as many of the records with `ids` as fit in MAX_PAGE_CIPHERTEXT_BYTES. */
export async function listRecordPage(
  database: Queryable,
  accountId: string,
  ids: string[],
): Promise<SyncRecord[]> {
  const { rows } = await database.query<RecordRow>(
    `WITH measured AS (
       SELECT stored.*, sum(coalesce(octet_length(ciphertext), 0)) OVER (ORDER BY stored.id) AS page_bytes
       FROM unnest($2::uuid[]) AS requested (id) ${JOIN_STORED_RECORD}
     )
     SELECT id, type, updated_at AS "updatedAt", deleted_at AS "deletedAt", ciphertext
     FROM measured WHERE page_bytes <= $3`,
    [accountId, ids, MAX_PAGE_CIPHERTEXT_BYTES],
  );
  return rows.map(convertToSyncRecord);
}

export async function listAccountIdsToPurge(database: Queryable, now: number): Promise<string[]> {
  const { rows } = await database.query<{ account_id: string }>(
    "SELECT DISTINCT account_id FROM records WHERE purge_at <= $1",
    [now],
  );
  return rows.map((row) => row.account_id);
}

export async function listRecordsToPurge(
  database: Queryable,
  accountId: string,
  { now, limit }: { now: number; limit: number },
): Promise<Omit<SyncRecord, "ciphertext">[]> {
  const { rows } = await database.query<Omit<SyncRecord, "ciphertext">>(
    `SELECT id, type, updated_at AS "updatedAt", deleted_at AS "deletedAt"
     FROM records WHERE account_id = $1 AND purge_at <= $2 LIMIT $3`,
    [accountId, now, limit],
  );
  return rows;
}

export async function isTombstone(database: Queryable, accountId: string, id: string): Promise<boolean> {
  const { rowCount } = await database.query(
    "SELECT FROM records WHERE account_id = $1 AND id = $2 AND ciphertext IS NULL",
    [accountId, id],
  );
  return rowCount === 1;
}
