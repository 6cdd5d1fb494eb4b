// Reads and writes that every synced table shares. Each write here is a user's edit: it moves `updatedAt` and marks
// the row for the next push.
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";
import { deriveColumns, FIELD_SCHEMAS, type FieldsByTable, type SyncedTable } from "./synced-tables";

export type StoredRecord<Table extends SyncedTable> = FieldsByTable[Table] & { id: string };

/** An edit beats the version that it replaces, even on a slow clock. Takes the current time as its parameter. */
export const MARK_EDITED_SQL = "updatedAt = max(?, updatedAt + 1), isDirty = 1";

const FIELD_PARSERS: { [Table in SyncedTable]: { parse(input: unknown): FieldsByTable[Table] } } =
  FIELD_SCHEMAS;

/** Returns the id and synced fields of the rows that `clauses` (WHERE, ORDER BY, LIMIT) selects. */
export async function selectRecords<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<StoredRecord<Table>[]> {
  const { shape } = FIELD_SCHEMAS[table];
  const rows = await reader.selectRows<StoredRecord<Table>>(
    `SELECT id, ${Object.keys(shape).join(", ")} FROM ${table} ${clauses}`,
    parameters,
  );
  for (const [column, schema] of Object.entries(shape)) {
    if (schema.type === "boolean") convertBooleanColumn(rows, column);
  }
  return rows;
}

function convertBooleanColumn(rows: Record<string, unknown>[], column: string): void {
  for (const row of rows) row[column] = row[column] === 1;
}

/** Returns null when the row is missing or deleted. */
export async function findRecord<Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<StoredRecord<Table> | null> {
  const [record] = await selectRecords(reader, table, "WHERE id = ? AND deletedAt IS NULL", [id]);
  return record ?? null;
}

/** Validates `fields` and writes them to the row `id`, which is created or revived when necessary. */
export async function saveRecord<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  id: string,
  fields: FieldsByTable[Table],
): Promise<void> {
  const validFields = FIELD_PARSERS[table].parse(fields);
  const row: Record<string, SqlValue | boolean> = { ...validFields, ...deriveColumns(table, validFields) };
  const columns = Object.keys(row);
  const values = Object.values(row).map((value) => (typeof value === "boolean" ? Number(value) : value));

  // A purged id can be written again (a rating, a restored export), and must then beat its tombstone.
  await transaction.writeRows(
    table,
    `INSERT INTO ${table} (id, updatedAt, isDirty, ${columns.join(", ")})
     VALUES (?, max(?, coalesce((SELECT updatedAt + 1 FROM tombstones WHERE id = ?), 0)), 1${", ?".repeat(columns.length)})
     ON CONFLICT (id) DO UPDATE SET ${MARK_EDITED_SQL}, deletedAt = NULL,
       ${columns.map((column) => `${column} = excluded.${column}`).join(", ")}`,
    [id, transaction.now, id, ...values, transaction.now],
  );
  await transaction.writeRows("tombstones", "DELETE FROM tombstones WHERE id = ?", [id]);
}

/** Returns the new row's id. */
export async function insertRecord<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  fields: FieldsByTable[Table],
): Promise<string> {
  const id = transaction.createId();
  await saveRecord(transaction, table, id, fields);
  return id;
}

/** Throws when the row is missing or deleted, so that an edit is never dropped silently. */
export async function updateRecord<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  id: string,
  changes: Partial<FieldsByTable[Table]>,
): Promise<void> {
  const record = await findRecord(transaction, table, id);
  if (!record) throw new Error(`${table} has no undeleted row with id ${id}`);
  if (Object.keys(changes).length > 0) await saveRecord(transaction, table, id, { ...record, ...changes });
}

export async function deleteRecord(transaction: Transaction, table: SyncedTable, id: string): Promise<void> {
  await transaction.writeRows(
    table,
    `UPDATE ${table} SET deletedAt = ?, ${MARK_EDITED_SQL} WHERE id = ? AND deletedAt IS NULL`,
    [transaction.now, transaction.now, id],
  );
}

export async function restoreRecord(transaction: Transaction, table: SyncedTable, id: string): Promise<void> {
  await transaction.writeRows(
    table,
    `UPDATE ${table} SET deletedAt = NULL, ${MARK_EDITED_SQL} WHERE id = ? AND deletedAt IS NOT NULL`,
    [transaction.now, id],
  );
}
