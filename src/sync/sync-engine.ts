import { Mutex } from "async-mutex";

import { createKeyRing } from "@/crypto/key-ring";
import { readAccount } from "@/db/account";
import type { Database, Transaction } from "@/db/database";
import { clearSession, findSession, storeSession } from "@/db/sync-state";
import { purgeExpiredRows } from "@/db/tombstones";
import { SESSION_TOKEN_NAME } from "@/services/api-client";
import { createObservable, type Observable } from "@/services/observable";

import { deleteTemporaryFiles } from "./media/temporary-files";
import { startSyncScheduler, type SyncScheduler } from "./sync-scheduler";
import { createSyncSession, type SyncServices } from "./sync-session";
import { IDLE_SYNC_STATUS, IDLE_UPLOAD_STATUS, type SyncStatus, type UploadStatus } from "./sync-status";

export interface SyncEngine extends SyncScheduler {
  status: Observable<SyncStatus>;
  uploadStatus: Observable<UploadStatus>;
  /** Resumes the stored session, if any. Returns the function that stops all background work. */
  startEngine(): () => void;
  /** Stores a verified session and starts syncing. The key ring must already hold the account's root secret. */
  startSession(session: { token: string; accountId: string }): Promise<void>;
  /** Signs out, also offline, and keeps the journal. Once it resolves, sync writes no further row or file. */
  endSession(): Promise<void>;
}

/** A device whose session expired is still an account's, and waits for the server's tombstones. */
async function purgeGuestRows(transaction: Transaction): Promise<void> {
  const { isSignedIn, hasSessionExpired } = await readAccount(transaction);
  if (!isSignedIn && !hasSessionExpired) await purgeExpiredRows(transaction);
}

export function createSyncEngine(services: SyncServices, database: Database): SyncEngine {
  const { apiClient, appStatus, fileStore, secureStore } = services;
  const status = createObservable(IDLE_SYNC_STATUS);
  const uploadStatus = createObservable(IDLE_UPLOAD_STATUS);
  // The token and the session row must change together.
  const sessionMutex = new Mutex();
  let isRunning = false;
  let active: { scheduler: SyncScheduler; controller: AbortController } | null = null;

  /** A failure shows in the status, and the next foreground runs `resumeSession` again. */
  function runInBackground(task: () => Promise<void>): void {
    sessionMutex.runExclusive(task).catch(() => status.setValue({ phase: "failed", progress: null }));
  }

  async function resumeSession(): Promise<void> {
    const storedSession = await findSession(database);
    if (!storedSession) {
      stopScheduler();
      await database.runTransaction(purgeGuestRows);
      // The iOS keychain outlives an uninstall.
      await secureStore.deleteSecret(SESSION_TOKEN_NAME);
      return;
    }
    if (active || !isRunning) return;

    const controller = new AbortController();
    const { signal } = controller;
    const onSecretLost = (): void =>
      runInBackground(async () => {
        if (!signal.aborted) await signOut({ hasExpired: true });
      });
    const session = createSyncSession(services, database, { ...storedSession, signal, onSecretLost });
    const scheduler = startSyncScheduler(session, {
      onSyncStatus: (value) => signal.aborted || status.setValue(value),
      onUploadStatus: (value) => signal.aborted || uploadStatus.setValue(value),
    });
    active = { scheduler, controller };
  }

  function stopScheduler(): void {
    active?.controller.abort();
    active = null;
    status.setValue(IDLE_SYNC_STATUS);
    uploadStatus.setValue(IDLE_UPLOAD_STATUS);
  }

  async function signOut(reason: { hasExpired: boolean }): Promise<void> {
    await database.runTransaction((transaction) => clearSession(transaction, reason));
    stopScheduler();
    await secureStore.deleteSecret(SESSION_TOKEN_NAME);
  }

  /** A late 401 for the token of an earlier session must not end the current one. */
  async function expireSession(rejectedToken: string | null): Promise<void> {
    if (active && rejectedToken === (await secureStore.readSecret(SESSION_TOKEN_NAME))) {
      await signOut({ hasExpired: true });
    }
  }

  async function findScheduler(): Promise<SyncScheduler | undefined> {
    await sessionMutex.waitForUnlock();
    return active?.scheduler;
  }

  return {
    status,
    uploadStatus,

    startEngine() {
      isRunning = true;
      runInBackground(() => deleteTemporaryFiles(fileStore));
      runInBackground(resumeSession);
      const unsubscribeFromTokens = apiClient.subscribeToRejectedTokens((token) =>
        runInBackground(() => expireSession(token)),
      );
      const unsubscribeFromStatus = appStatus.subscribe((value) => {
        if (value === "active") runInBackground(resumeSession);
      });
      return () => {
        isRunning = false;
        unsubscribeFromTokens();
        unsubscribeFromStatus();
        stopScheduler();
      };
    },

    startSession: ({ token, accountId }) =>
      sessionMutex.runExclusive(async () => {
        const secret = await createKeyRing(database, services).readRootSecret();
        if (!secret) throw new Error("startSession was called before the key ring had a root secret");
        stopScheduler();
        await secureStore.writeSecret(SESSION_TOKEN_NAME, token);
        await database.runTransaction((transaction) => storeSession(transaction, accountId, secret.id));
        await resumeSession();
      }),

    endSession: () =>
      sessionMutex.runExclusive(async () => {
        const token = await secureStore.readSecret(SESSION_TOKEN_NAME);
        await signOut({ hasExpired: false });
        if (token === null) return;
        // Sign-out does not wait for the network. A token that this fails to revoke expires unused.
        void Promise.allSettled([apiClient.sendRequest({ method: "POST", path: "/auth/logout", token })]);
      }),

    syncNow: async () => (await findScheduler())?.syncNow() ?? false,
    retryUploads: async () => (await findScheduler())?.retryUploads(),
    uploadAllMedia: async () => (await findScheduler())?.uploadAllMedia(),
    downloadOriginal: async (mediaId, onProgress) =>
      (await findScheduler())?.downloadOriginal(mediaId, onProgress) ?? "signed-out",
    downloadMissingMedia: async (onProgress, signal) =>
      (await findScheduler())?.downloadMissingMedia(onProgress, signal) ?? "signed-out",
  };
}
