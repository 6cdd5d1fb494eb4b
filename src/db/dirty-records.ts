import type { OutgoingRecord, RecordHeader } from "@/domain/sync-record";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";
import { FIELD_SCHEMAS, SYNCED_TABLES, type SyncedTable } from "./synced-tables";

/** In push order: tombstones first, because they free quota, then parents before their children. */
const RECORD_TABLES = ["tombstones", ...SYNCED_TABLES, "unreadable_records"] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

const DIRTY_ROWS_BY_ID_SQL = "WHERE id IN (SELECT value FROM json_each(?)) AND isDirty";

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

type DirtyRow = Omit<RecordHeader, "type"> & { unknownFields: string | null } & Record<string, SqlValue>;

async function readDirtyRows(reader: Reader, table: SyncedTable, idsJson: string): Promise<OutgoingRecord[]> {
  const fieldSchemas = Object.entries(FIELD_SCHEMAS[table].shape);
  const fieldNames = fieldSchemas.map(([name]) => name);
  const booleanNames = fieldSchemas.filter(([, schema]) => schema.type === "boolean").map(([name]) => name);
  const rows = await reader.selectRows<DirtyRow>(
    `SELECT id, updatedAt, deletedAt, unknownFields, ${fieldNames.join(", ")} FROM ${table} ${DIRTY_ROWS_BY_ID_SQL}`,
    [idsJson],
  );
  return rows.map((row) => {
    const { id, updatedAt, deletedAt, unknownFields } = row;
    const fields: Record<string, unknown> = unknownFields === null ? {} : JSON.parse(unknownFields);
    for (const name of fieldNames) fields[name] = row[name];
    for (const name of booleanNames) fields[name] = row[name] === 1;
    return { id, type: table, updatedAt, deletedAt, payload: JSON.stringify(fields) };
  });
}

/** Returns those of `ids` that are still dirty. */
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
