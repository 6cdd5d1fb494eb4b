import type { Reader } from "./database";

export interface Account {
  isSignedIn: boolean;
  /** The account that this journal last synced with. It stays set after sign-out. */
  accountId: string | null;
  /** True from a 401 response until the next sign-in or sign-out. */
  hasSessionExpired: boolean;
  /** Null until the first complete sync with `accountId`. */
  lastSyncAt: number | null;
}

export async function readAccount(reader: Reader): Promise<Account> {
  const [row] = await reader.selectRows<{
    accountId: string;
    sessionId: string | null;
    hasSessionExpired: number;
    lastSyncAt: number | null;
  }>("SELECT accountId, sessionId, hasSessionExpired, lastSyncAt FROM sync_state");
  return {
    isSignedIn: Boolean(row?.sessionId),
    accountId: row?.accountId ?? null,
    hasSessionExpired: row?.hasSessionExpired === 1,
    lastSyncAt: row?.lastSyncAt ?? null,
  };
}
