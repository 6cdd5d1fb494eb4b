/** "offline" also covers an unreachable server. The engine retries after each of the last three. */
export type SyncPhase = "idle" | "syncing" | "offline" | "quota-exceeded" | "failed";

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

export type DownloadResult = "downloaded" | "not-backed-up" | "signed-out" | "offline" | "failed";
