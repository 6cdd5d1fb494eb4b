import type { Database } from "@/db/database";
import { SESSION_TOKEN_NAME } from "@/services/api-client";
import { createObservable, type Observable } from "@/services/observable";
import type { Services } from "@/services/services";

import type { DownloadResult, SyncStatus } from "./sync-status";

export interface SyncEngine {
  status: Observable<SyncStatus>;
  /** Stores a verified session and starts syncing. The key ring must already hold the account's root secret. */
  startSession(session: { token: string; accountId: string }): Promise<void>;
  /** Signs out, also offline, and keeps the journal. Once it resolves, sync writes no further row or file. */
  endSession(): Promise<void>;
  /** Resolves to true after a complete pull and push that began after the call. Never rejects. */
  syncNow(): Promise<boolean>;
  downloadOriginal(mediaId: string, onProgress?: (fraction: number) => void): Promise<DownloadResult>;
  /** Downloads every file that the device lacks. "not-backed-up" means that all the others were downloaded. */
  downloadMissingMedia(
    onProgress?: (completedCount: number, totalCount: number) => void,
    signal?: AbortSignal,
  ): Promise<DownloadResult>;
}

export function createSyncEngine({ secureStore }: Services, database: Database): SyncEngine {
  return {
    status: createObservable<SyncStatus>({ phase: "idle", progress: null }),
    async startSession({ token, accountId }) {
      await secureStore.writeSecret(SESSION_TOKEN_NAME, token);
      await database.runTransaction((transaction) =>
        transaction.writeRows(
          "sync_state",
          "INSERT OR REPLACE INTO sync_state (id, accountId, sessionId) VALUES (1, ?, ?)",
          [accountId, transaction.createId()],
        ),
      );
    },
    async endSession() {
      await database.runTransaction((transaction) =>
        transaction.writeRows("sync_state", "UPDATE sync_state SET sessionId = NULL"),
      );
      await secureStore.deleteSecret(SESSION_TOKEN_NAME);
    },
    syncNow: async () => false, // PENDING
    downloadOriginal: async () => "failed", // PENDING
    downloadMissingMedia: async () => "failed", // PENDING
  };
}
