import { DAY_MS } from "@/domain/local-time";
import type { SqlValue } from "@/services/sql-connection";

import type { Transaction } from "./database";
import { SYNCED_TABLES, type SyncedTable } from "./synced-tables";

export const DELETION_RETENTION_MS = 30 * DAY_MS;

/** Replaces the rows that match `condition` with tombstones, which hold no content. */
export async function purgeRows(
  transaction: Transaction,
  table: SyncedTable,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  if (table === "date_entries") await purgePlacesOfDates(transaction, condition, parameters);

  await transaction.writeRows(
    "tombstones",
    `INSERT OR REPLACE INTO tombstones (id, type, updatedAt, deletedAt, isDirty)
     SELECT id, ?, max(?, updatedAt + 1), coalesce(deletedAt, ?), 1 FROM ${table} WHERE ${condition}`,
    [table, transaction.now, transaction.now, ...parameters],
  );
  await transaction.writeRows(table, `DELETE FROM ${table} WHERE ${condition}`, parameters);
}

/** A place can name a person ("Theo's flat"), so it is purged with the last date that uses it. */
function purgePlacesOfDates(
  transaction: Transaction,
  dateCondition: string,
  parameters: SqlValue[],
): Promise<void> {
  return purgeRows(
    transaction,
    "places",
    `id IN (SELECT placeId FROM date_entries WHERE ${dateCondition}
            EXCEPT SELECT placeId FROM date_entries WHERE (${dateCondition}) IS NOT TRUE)`,
    [...parameters, ...parameters],
  );
}

/** For a guest only: an account's device waits for the server's tombstones, because its own clock may be wrong. */
export async function purgeExpiredRows(transaction: Transaction): Promise<void> {
  const expiryTime = transaction.now - DELETION_RETENTION_MS;
  // Expiry is not an edit: its tombstone beats only the deleted version, never a later restore on another device.
  const untimedTransaction = { ...transaction, now: 0 };
  for (const table of SYNCED_TABLES)
    await purgeRows(untimedTransaction, table, "deletedAt <= ?", [expiryTime]);
}
