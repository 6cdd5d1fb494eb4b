// Writes many rows with the `updatedAt` that the caller gives, as sync and restore do. A user's edit uses records.ts.
import { splitIntoBatches } from "@/domain/batches";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader, Transaction } from "./database";
import { deriveColumns, type FieldsByTable, type SyncedTable } from "./synced-tables";

// SQLite allows 32,766 parameters in a statement.
const MAX_ROWS_PER_STATEMENT = 500;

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

/**
 * Inserts or overwrites the rows, whatever their stored `updatedAt`, and removes their tombstones.
 * Device-only columns keep their values.
 */
export async function writeRecordVersions<Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  versions: RecordVersion<Table>[],
  { isDirty }: { isDirty: boolean },
): Promise<void> {
  for (const batch of splitIntoBatches(versions, MAX_ROWS_PER_STATEMENT)) {
    const rows = batch.map(
      ({ id, updatedAt, deletedAt, unknownFields, fields }): Record<string, SqlValue | boolean> => ({
        ...fields,
        ...deriveColumns(table, fields),
        id,
        updatedAt,
        deletedAt,
        unknownFields,
        isDirty,
      }),
    );
    const columns = Object.keys(rows[0] ?? {});
    const parameters: SqlValue[] = [];
    for (const row of rows) {
      for (const column of columns) {
        const value = row[column] ?? null;
        parameters.push(typeof value === "boolean" ? Number(value) : value);
      }
    }

    const placeholders = `(${columns.map(() => "?").join(", ")})`;
    await transaction.writeRows(
      table,
      `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${rows.map(() => placeholders).join(", ")}
       ON CONFLICT (id) DO UPDATE SET ${columns
         .filter((column) => column !== "id")
         .map((column) => `${column} = excluded.${column}`)
         .join(", ")}`,
      parameters,
    );
    await transaction.writeRows(
      "tombstones",
      "DELETE FROM tombstones WHERE id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(batch.map(({ id }) => id))],
    );
  }
}
