import type { Database } from "@/db/database";
import { ApiError } from "@/services/api-errors";
import type { Services } from "@/services/services";
import { createRetryTimer, serializeTask } from "@/sync/scheduling";

import { updateLocalDistances, updateRouteBatch } from "./update-distances";

const INPUT_TABLES = ["profiles", "settings", "sync_state"];

/** Limits a long queue to 300 requests a minute, a quarter of the server's default limit for an account. */
const BATCH_INTERVAL_MS = 2000;

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Keeps every profile's distance up to date. Returns the stop function. */
export function startDistanceUpdates(
  database: Database,
  services: Pick<Services, "geo" | "clock" | "isOnline" | "appStatus">,
  listVisibleProfileIds: () => string[],
): () => void {
  const { isOnline, appStatus } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = { database, services, signal, listVisibleProfileIds, failedProfileIds: new Set<string>() };
  const retryTimer = createRetryTimer(() => updateDistances(), signal);

  const updateDistances = serializeTask(async (): Promise<void> => {
    if (signal.aborted) return;
    try {
      await database.runTransaction(updateLocalDistances);
      const isBatchFull = isOnline.getValue() && (await updateRouteBatch(context));
      retryTimer.resetBackoff();
      if (!isBatchFull) return;
      await waitForDuration(BATCH_INTERVAL_MS);
      void updateDistances();
    } catch (error) {
      retryTimer.scheduleRetry(error);
      // An edit starts the next update before the retry timer does, but must not precede Retry-After.
      await waitForDuration(Math.max(BATCH_INTERVAL_MS, error instanceof ApiError ? error.retryAfterMs : 0));
    }
  });

  const unsubscribeFunctions = [
    database.subscribeToChanges(
      (tables) => INPUT_TABLES.some((table) => tables.has(table)) && updateDistances(),
    ),
    isOnline.subscribe((hasConnection) => hasConnection && updateDistances()),
    appStatus.subscribe((status) => status === "active" && updateDistances()),
  ];
  void updateDistances();

  return function stopDistanceUpdates() {
    abortController.abort();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
