import { isSyncedTable } from "@/db/synced-tables";
import { countUnsyncedChanges } from "@/db/unsynced-counts";
import { MINUTE_MS } from "@/domain/local-time";

import type { RetryTimer } from "./scheduling";
import type { SyncSession } from "./sync-session";

export const CHANGE_DELAY_MS = 1500;
export const POLL_INTERVAL_MS = MINUTE_MS;

function canHoldChanges(table: string): boolean {
  return isSyncedTable(table) || table === "tombstones" || table === "wrapped_years";
}

/** Calls `syncNow` whenever a sync is due, until the session ends. Changes and polling wait for a pending retry. */
export function startSyncTriggers(
  { database, services, signal }: SyncSession,
  retryTimer: RetryTimer,
  syncNow: () => unknown,
): void {
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function syncUnlessBackingOff(): void {
    if (!retryTimer.isPending()) syncNow();
  }

  // A pull or a device-only write leaves no dirty row, and so causes no further sync.
  function syncChanges(): void {
    clearTimeout(changeTimer);
    changeTimer = undefined;
    database
      .readSnapshot(countUnsyncedChanges)
      .then((changeCount) => changeCount > 0 && syncUnlessBackingOff(), syncUnlessBackingOff);
  }

  const pollTimer = setInterval(() => {
    if (services.appStatus.getValue() === "active") syncUnlessBackingOff();
  }, POLL_INTERVAL_MS);

  const unsubscribeFunctions = [
    database.subscribeToChanges((changedTables) => {
      if ([...changedTables].some(canHoldChanges)) changeTimer ??= setTimeout(syncChanges, CHANGE_DELAY_MS);
    }),
    services.appStatus.subscribe((appStatus) => {
      if (appStatus === "active") syncNow();
      // Timers stop in the background, so waiting changes are sent at once.
      else syncChanges();
    }),
    // Going offline also starts a sync, which updates the status without a request.
    services.isOnline.subscribe(() => syncNow()),
    // Uploads restart after each sync, and include videos only on an unmetered connection.
    services.isMetered.subscribe(() => syncNow()),
  ];
  signal.addEventListener("abort", () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearInterval(pollTimer);
    clearTimeout(changeTimer);
  });
}
