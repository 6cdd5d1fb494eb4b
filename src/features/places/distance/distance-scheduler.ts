import type { Database } from "@/db/database";
import { MINUTE_MS } from "@/domain/local-time";
import { ApiError } from "@/services/api-errors";
import type { Services } from "@/services/services";

import { updateLocalDistances, updateRouteBatch } from "./update-distances";

const INPUT_TABLES = ["profiles", "settings", "sync_state"];

/** Limits a long queue to 300 requests a minute, a quarter of the server's default limit for an account. */
const BATCH_INTERVAL_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Keeps every profile's distance up to date, with one update running at a time. Returns the stop function. */
export function startDistanceUpdates(
  database: Database,
  services: Pick<Services, "geo" | "clock" | "isOnline" | "appStatus">,
  listVisibleProfileIds: () => string[],
): () => void {
  const { isOnline, appStatus } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = { database, services, signal, listVisibleProfileIds, failedProfileIds: new Set<string>() };
  let isBusy = false;
  let isUpdateRequested = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function pauseUpdates(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      pauseTimer = setTimeout(resolve, durationMs);
    });
  }

  async function runUpdate(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await database.runTransaction(updateLocalDistances);
      const isBatchFull = isOnline.getValue() && (await updateRouteBatch(context));
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (!isBatchFull) return;
      isUpdateRequested = true;
      await pauseUpdates(BATCH_INTERVAL_MS);
    } catch (error) {
      if (signal.aborted) return;
      retryTimer = setTimeout(requestUpdate, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      await pauseUpdates(Math.max(BATCH_INTERVAL_MS, error instanceof ApiError ? error.retryAfterMs : 0));
    }
  }

  async function requestUpdate(): Promise<void> {
    isUpdateRequested = true;
    if (isBusy) return;
    isBusy = true;
    while (isUpdateRequested && !signal.aborted) {
      isUpdateRequested = false;
      await runUpdate();
    }
    isBusy = false;
  }

  const unsubscribeFunctions = [
    database.subscribeToChanges(
      (tables) => INPUT_TABLES.some((table) => tables.has(table)) && requestUpdate(),
    ),
    isOnline.subscribe((hasConnection) => hasConnection && requestUpdate()),
    appStatus.subscribe((status) => status === "active" && requestUpdate()),
  ];
  void requestUpdate();

  return function stopDistanceUpdates() {
    abortController.abort();
    clearTimeout(pauseTimer);
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
