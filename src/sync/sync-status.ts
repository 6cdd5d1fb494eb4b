import { ApiError, hasErrorCode, NetworkError } from "@/services/api-errors";

/** "offline" also covers an unreachable server. Sync retries after every failure. */
type SyncFailure = "offline" | "quota-exceeded" | "failed";
export type SyncPhase = "idle" | "syncing" | SyncFailure;

export interface SyncProgress {
  direction: "pull" | "push";
  completedCount: number;
  /** Null during a pull, whose length the server does not report. */
  totalCount: number | null;
}

export interface SyncStatus {
  phase: SyncPhase;
  /** Null unless records are being transferred. */
  progress: SyncProgress | null;
}

export const IDLE_SYNC_STATUS: SyncStatus = { phase: "idle", progress: null };

export interface UploadStatus {
  phase: SyncPhase;
  /** The uploaded part of the current item, between 0 and 1. */
  itemFraction: number;
}

export const IDLE_UPLOAD_STATUS: UploadStatus = { phase: "idle", itemFraction: 0 };

export type DownloadResult = "downloaded" | "not-backed-up" | "signed-out" | "offline" | "failed";

/** The device found that a file does not fit, without sending it. */
export class QuotaExceededError extends Error {
  override readonly name = "QuotaExceededError";
}

// A reverse proxy answers with these while the server behind it is down.
const UNREACHABLE_STATUSES = [502, 503, 504];

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return "offline";
  if (error instanceof ApiError && UNREACHABLE_STATUSES.includes(error.status)) return "offline";
  return error instanceof QuotaExceededError || hasErrorCode(error, "quota_exceeded")
    ? "quota-exceeded"
    : "failed";
}
