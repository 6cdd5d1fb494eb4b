import { Mutex } from "async-mutex";

import { MINUTE_MS } from "@/domain/local-time";
import { ApiError } from "@/services/api-errors";

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns a function that runs `task`, never twice at once. All calls made during one run share the next run, so
 * each caller gets the result of a run that began after its call.
 */
export function serializeTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

export interface RetryTimer {
  isPending(): boolean;
  /** Does nothing while a retry is pending. Waits at least for the Retry-After header of `error`. */
  scheduleRetry(error?: unknown): void;
  /** Cancels a pending retry and returns to the first delay. */
  resetBackoff(): void;
}

/** Exponential backoff with jitter, so that devices do not all return at once after an outage. */
export function createRetryTimer(retry: () => unknown, signal: AbortSignal): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = FIRST_RETRY_DELAY_MS;

  function resetBackoff(): void {
    clearTimeout(timer);
    timer = undefined;
    backoffMs = FIRST_RETRY_DELAY_MS;
  }
  signal.addEventListener("abort", resetBackoff);

  return {
    isPending: () => timer !== undefined,
    resetBackoff,
    scheduleRetry(error) {
      if (timer !== undefined || signal.aborted) return;
      const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
      const delayMs = Math.max(retryAfterMs, backoffMs * (1 - Math.random() / 4));
      backoffMs = Math.min(2 * backoffMs, MAX_RETRY_DELAY_MS);
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, delayMs);
    },
  };
}
