import type { ReceivedRecord, RecordHeader } from "@/domain/sync-record";

import type { Reader, Transaction } from "./database";
import { SYNCED_TABLES } from "./synced-tables";

export async function listUnreadableRecords(reader: Reader): Promise<ReceivedRecord[]> {
  const rows = await reader.selectRows<RecordHeader & { payload: string | null; ciphertext: string | null }>(
    "SELECT id, type, updatedAt, deletedAt, payload, ciphertext FROM unreadable_records WHERE isDirty = 0",
  );
  return rows.map(({ payload, ciphertext, ...header }) =>
    ciphertext === null ? { ...header, fields: JSON.parse(payload ?? "{}") } : { ...header, ciphertext },
  );
}

/** Returns the number of records that were not already stored. */
export async function storeUnreadableRecords(
  transaction: Transaction,
  records: ReceivedRecord[],
): Promise<number> {
  let storedCount = 0;
  for (const record of records) {
    storedCount += await transaction.writeRows(
      "unreadable_records",
      `INSERT INTO unreadable_records (id, type, updatedAt, deletedAt, payload, ciphertext) VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET type = excluded.type, updatedAt = excluded.updatedAt,
         deletedAt = excluded.deletedAt, payload = excluded.payload, ciphertext = excluded.ciphertext, isDirty = 0
       WHERE excluded.updatedAt > updatedAt OR (excluded.updatedAt = updatedAt AND isDirty)`,
      [
        record.id,
        record.type,
        record.updatedAt,
        record.deletedAt,
        record.fields ? JSON.stringify(record.fields) : null,
        record.ciphertext ?? null,
      ],
    );
  }
  return storedCount;
}

/** Deletes the records of which this device has a readable version that is at least as new. */
export async function deleteOutdatedUnreadableRecords(transaction: Transaction): Promise<void> {
  for (const table of [...SYNCED_TABLES, "tombstones"]) {
    await transaction.writeRows(
      "unreadable_records",
      `DELETE FROM unreadable_records
       WHERE updatedAt <= (SELECT updatedAt FROM ${table} WHERE id = unreadable_records.id)`,
    );
  }
}
