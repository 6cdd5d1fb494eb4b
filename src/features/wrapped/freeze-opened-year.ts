import { readAccount } from "@/db/account";
import type { Database } from "@/db/database";
import { freezeYear, isUnsavedPastYear } from "@/db/wrapped";
import type { SyncEngine } from "@/sync/sync-engine";

interface FreezeOptions {
  year: number;
  currentYear: number;
  signal?: AbortSignal;
}

/**
 * Freezes a past year on its first opening, and returns whether it did. An account does so only after a complete
 * sync, because another device may hold dates of that year or an earlier copy of it.
 */
export async function freezeOpenedYear(
  database: Database,
  syncEngine: Pick<SyncEngine, "syncNow">,
  { year, currentYear, signal }: FreezeOptions,
): Promise<boolean> {
  if (year >= currentYear || !(await isUnsavedPastYear(database, year, currentYear))) return false;

  const { isSignedIn, hasSessionExpired } = await readAccount(database);
  const isJournalComplete = isSignedIn ? await syncEngine.syncNow() : !hasSessionExpired;
  if (!isJournalComplete || signal?.aborted) return false;

  return database.runTransaction((transaction) => freezeYear(transaction, year));
}
