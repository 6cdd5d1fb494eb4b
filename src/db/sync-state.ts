import { readAccount } from "./account";
import type { Reader, Transaction } from "./database";
import { SYNCED_TABLES } from "./synced-tables";

export interface StoredSession {
  sessionId: string;
  secretId: string;
}

export interface SyncPosition {
  /** Null before the first response. */
  epoch: string | null;
  cursor: number;
}

export async function findSession(reader: Reader): Promise<StoredSession | null> {
  const [session] = await reader.selectRows<StoredSession>(
    "SELECT sessionId, secretId FROM sync_state WHERE sessionId IS NOT NULL",
  );
  return session ?? null;
}

/** Signing in to the journal's previous account continues from its cursor. */
export async function storeSession(
  transaction: Transaction,
  accountId: string,
  secretId: string,
): Promise<void> {
  const previousAccount = await readAccount(transaction);
  await transaction.writeRows(
    "sync_state",
    `INSERT INTO sync_state (id, accountId, sessionId, secretId) VALUES (1, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET accountId = excluded.accountId, sessionId = excluded.sessionId,
       secretId = excluded.secretId, hasSessionExpired = 0`,
    [accountId, transaction.createId(), secretId],
  );
  if (previousAccount.accountId !== accountId) await resetSyncState(transaction);
}

export async function clearSession(
  transaction: Transaction,
  { hasExpired }: { hasExpired: boolean },
): Promise<void> {
  await transaction.writeRows("sync_state", "UPDATE sync_state SET sessionId = NULL, hasSessionExpired = ?", [
    Number(hasExpired),
  ]);
}

export async function readSyncPosition(reader: Reader): Promise<SyncPosition> {
  const [position] = await reader.selectRows<SyncPosition>("SELECT epoch, cursor FROM sync_state");
  return position ?? { epoch: null, cursor: 0 };
}

export async function storeSyncPosition(
  transaction: Transaction,
  { epoch, cursor }: SyncPosition,
): Promise<void> {
  await transaction.writeRows("sync_state", "UPDATE sync_state SET epoch = ?, cursor = ?", [epoch, cursor]);
}

export async function storeLastSyncTime(transaction: Transaction): Promise<void> {
  await transaction.writeRows("sync_state", "UPDATE sync_state SET lastSyncAt = ?", [transaction.now]);
}

/** Assumes that the server holds nothing: zeroes the cursor and requeues every row, file and saved year. */
export async function resetSyncState(transaction: Transaction): Promise<void> {
  const markDirty = (table: string, condition: string): Promise<number> =>
    transaction.writeRows(table, `UPDATE ${table} SET isDirty = 1 WHERE isDirty = 0 AND ${condition}`);

  await transaction.writeRows(
    "sync_state",
    "UPDATE sync_state SET epoch = NULL, cursor = 0, lastSyncAt = NULL",
  );
  // A row with updatedAt 0 is an unedited default, which every device creates by itself.
  for (const table of [...SYNCED_TABLES, "tombstones"]) await markDirty(table, "updatedAt > 0");
  await markDirty("unreadable_records", "payload IS NOT NULL");
  await markDirty("wrapped_years", "TRUE");
  await transaction.writeRows("media", "UPDATE media SET syncState = 'local' WHERE syncState <> 'local'");
}
