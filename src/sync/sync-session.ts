import { createKeyRing } from "@/crypto/key-ring";
import type { RootSecret } from "@/crypto/root-secret";
import type { Database } from "@/db/database";
import { protectMediaFiles } from "@/db/media-files";
import { findSession, type StoredSession } from "@/db/sync-state";
import type { Services } from "@/services/services";

export type SyncServices = Pick<
  Services,
  "apiClient" | "appStatus" | "cipher" | "createId" | "fileStore" | "isMetered" | "isOnline" | "secureStore"
>;

/** Everything that sync may use between one sign-in and its end. */
export interface SyncSession {
  services: SyncServices;
  /** Its transactions reject once the session has ended, so a late response writes nothing. */
  database: Database;
  signal: AbortSignal;
  readRootSecret(): Promise<RootSecret>;
  /** The file cleanup is keyed by the unwrapped database, so this replaces a direct call. */
  protectMediaFiles(write: () => Promise<void>): Promise<void>;
}

interface SessionOptions extends StoredSession {
  signal: AbortSignal;
  /** Called when the key ring no longer holds the account's root secret. */
  onSecretLost(): void;
}

export function createSyncSession(
  services: SyncServices,
  database: Database,
  { sessionId, secretId, signal, onSecretLost }: SessionOptions,
): SyncSession {
  const keyRing = createKeyRing(database, services);
  return {
    services,
    signal,
    database: {
      ...database,
      runTransaction: (write) =>
        database.runTransaction(async (transaction) => {
          const storedSession = await findSession(transaction);
          if (signal.aborted || storedSession?.sessionId !== sessionId) {
            throw new Error(`The session with sessionId ${sessionId} has ended`);
          }
          return write(transaction);
        }),
    },
    protectMediaFiles: (write) => protectMediaFiles(database, write),
    async readRootSecret() {
      const secret = await keyRing.readRootSecret();
      if (secret?.id === secretId) return secret;
      // No other device could decrypt what this one pushed with another secret.
      onSecretLost();
      throw new Error(`The key ring does not hold the secret with secretId ${secretId}`);
    },
  };
}
