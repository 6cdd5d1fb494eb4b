import type { OutgoingRecord, RecordHeader } from "@/domain/sync-record";

import type { Reader, Transaction } from "./database";
import { selectRecords } from "./records";
import { SYNCED_TABLES, type SyncedTable } from "./synced-tables";

/** In push order: tombstones first, because they free quota, then parents before their children. */
const RECORD_TABLES = ["tombstones", ...SYNCED_TABLES, "unreadable_records"] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

const DIRTY_ROWS_BY_ID_SQL = "WHERE id IN (SELECT value FROM json_each(?)) AND isDirty ORDER BY id";

/** Returns the table of each dirty record by id, in push order. */
export async function listDirtyIds(reader: Reader): Promise<Map<string, RecordTable>> {
  const tablesById = new Map<string, RecordTable>();
  for (const table of RECORD_TABLES) {
    // Another device would revive a place whose tombstone arrives before those of its dates.
    const order = table === "tombstones" ? "ORDER BY type = 'places'" : "";
    const rows = await reader.selectRows<{ id: string }>(
      `SELECT id FROM ${table} WHERE isDirty = 1 ${order}`,
    );
    for (const { id } of rows) tablesById.set(id, table);
  }
  return tablesById;
}

async function readDirtyRows(reader: Reader, table: SyncedTable, idsJson: string): Promise<OutgoingRecord[]> {
  const headers = await reader.selectRows<Omit<RecordHeader, "type"> & { unknownFields: string | null }>(
    `SELECT id, updatedAt, deletedAt, unknownFields FROM ${table} ${DIRTY_ROWS_BY_ID_SQL}`,
    [idsJson],
  );
  const rows = await selectRecords(reader, table, DIRTY_ROWS_BY_ID_SQL, [idsJson]);
  return headers.map(({ id, updatedAt, deletedAt, unknownFields }, index) => ({
    id,
    type: table,
    updatedAt,
    deletedAt,
    payload: JSON.stringify({ ...JSON.parse(unknownFields ?? "{}"), ...rows[index], id: undefined }),
  }));
}

/** Returns those of `ids` that are still dirty. `reader` must be a snapshot or a transaction. */
export function readDirtyRecords(
  reader: Reader,
  table: RecordTable,
  ids: string[],
): Promise<OutgoingRecord[]> {
  const idsJson = JSON.stringify(ids);
  if (table !== "tombstones" && table !== "unreadable_records") return readDirtyRows(reader, table, idsJson);

  const payloadSql = table === "tombstones" ? "NULL AS payload" : "payload";
  return reader.selectRows(
    `SELECT id, type, updatedAt, deletedAt, ${payloadSql} FROM ${table} ${DIRTY_ROWS_BY_ID_SQL}`,
    [idsJson],
  );
}

/** A row that was edited after `records` were read has a later `updatedAt`, and stays dirty. */
export async function clearDirtyFlags(
  transaction: Transaction,
  table: RecordTable,
  records: RecordHeader[],
): Promise<void> {
  await transaction.writeRows(
    table,
    `UPDATE ${table} SET isDirty = 0 WHERE (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(records.map(({ id, updatedAt }) => [id, updatedAt]))],
  );
}
