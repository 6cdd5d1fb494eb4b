// Writes many rows with the `updatedAt` that the caller gives, as sync and restore do. A user's edit uses records.ts.
import { groupItems, splitIntoBatches } from "@/domain/batches";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";
import { deriveColumns, FIELD_SCHEMAS, type FieldsByTable, type SyncedTable } from "./synced-tables";

// SQLite allows 32,766 parameters in a statement.
const MAX_ROWS_PER_STATEMENT = 250;

export interface RecordVersion<Table extends SyncedTable> {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
  /** The output of the table's schema. */
  fields: FieldsByTable[Table];
  /** A newer app version's fields, as JSON text. */
  unknownFields: string | null;
}

export interface LocalVersion {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
  isDirty: 0 | 1;
}

/** Returns, by id, the newest row or tombstone that this device has for each of `ids`. */
export async function readLocalVersions(
  reader: Reader,
  table: SyncedTable | "unreadable_records",
  ids: string[],
): Promise<Map<string, LocalVersion>> {
  const versions = await reader.selectRows<LocalVersion>(
    `WITH ids AS (SELECT value AS id FROM json_each(?))
     SELECT id, updatedAt, deletedAt, isDirty FROM ids CROSS JOIN ${table} USING (id)
     UNION ALL SELECT id, updatedAt, deletedAt, isDirty FROM ids CROSS JOIN tombstones USING (id)
     ORDER BY updatedAt`,
    [JSON.stringify(ids)],
  );
  return new Map(versions.map((version) => [version.id, version]));
}

function appendValues(
  parameters: SqlValue[],
  row: Record<string, SqlValue | boolean>,
  columns: string[],
): void {
  for (const column of columns) {
    const value = row[column] ?? null;
    parameters.push(typeof value === "boolean" ? Number(value) : value);
  }
}

interface WriteOptions {
  isDirty: boolean;
  /** The result of `readLocalVersions`, if the caller has it. An id that it lacks needs no tombstone lookup. */
  localVersions?: Map<string, LocalVersion>;
}

/**
 * Inserts or overwrites the rows, whatever their stored `updatedAt`, and removes their tombstones.
 * Device-only columns keep their values.
 */
export async function writeRecordVersions<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  versions: RecordVersion<Table>[],
  { isDirty, localVersions }: WriteOptions,
): Promise<void> {
  const [firstVersion] = versions;
  if (!firstVersion) return;
  const fieldNames = Object.keys(FIELD_SCHEMAS[table].shape);
  const derivedNames = Object.keys(deriveColumns(table, firstVersion.fields));
  const columns = ["isDirty", "updatedAt", "deletedAt", "unknownFields", ...fieldNames, ...derivedNames];
  const rowPlaceholders = `(?, ${Number(isDirty)}${", ?".repeat(columns.length - 1)})`;

  function listParameters(batch: RecordVersion<Table>[]): SqlValue[] {
    const parameters: SqlValue[] = [];
    for (const { id, updatedAt, deletedAt, unknownFields, fields } of batch) {
      parameters.push(id, updatedAt, deletedAt, unknownFields);
      appendValues(parameters, fields, fieldNames);
      appendValues(parameters, deriveColumns(table, fields), derivedNames);
    }
    return parameters;
  }

  // Batches of equal length share one prepared statement.
  const batches = splitIntoBatches(versions, MAX_ROWS_PER_STATEMENT);
  for (const [rowCount, equalBatches] of groupItems(batches, (batch) => batch.length)) {
    await transaction.writeRows(
      table,
      `INSERT INTO ${table} (id, ${columns.join(", ")}) VALUES ${Array(rowCount).fill(rowPlaceholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(", ")}`,
      ...equalBatches.map(listParameters),
    );
  }
  const replacingVersions = localVersions ? versions.filter(({ id }) => localVersions.has(id)) : versions;
  await transaction.writeRows(
    "tombstones",
    "DELETE FROM tombstones WHERE rowid IN (SELECT tombstones.rowid FROM json_each(?) CROSS JOIN tombstones ON tombstones.id = value)",
    [JSON.stringify(replacingVersions.map(({ id }) => id))],
  );
}
