import type { EncryptedWrappedYear, GeoRoute, GeoSuggestion, SyncRecord } from "@fondly/api-contract";

import { ApiError } from "../../server/src/api-error";

export interface Account {
  id: string;
  recoveryToken: string;
  createdAt: number;
  epoch: string;
  lastSequence: number;
  records: Map<string, { record: SyncRecord; sequence: number; purgeAt: number | null }>;
  wrappedYears: Map<number, { wrappedYear: EncryptedWrappedYear; sequence: number }>;
  mediaFiles: Map<string, { mediaId: string; bytes: Uint8Array }>;
}

export interface Passkey {
  account: Account;
  publicKey: Uint8Array;
  wrappedSecret: string | null;
}

export interface Session {
  token: string;
  passkey: Passkey;
  isSecretVerified: boolean;
  lastUsedAt: number;
}

export interface Challenge {
  ceremony: "register" | "login" | "recovery";
  challenge: string;
  expiresAt: number;
  owner?: { accountId: string; recoveryToken: string };
}

export interface ServerState {
  getTime: () => number;
  mediaQuotaBytes: number;
  recordQuotaBytes: number;
  accounts: Map<string, Account>;
  passkeys: Map<string, Passkey>;
  sessions: Map<string, Session>;
  challenges: Map<string, Challenge>;
  /** The places that `GET /geo/suggest` searches. */
  geoSuggestions: GeoSuggestion[];
  /** The answer to every `GET /geo/route`; null gives `no_route`. */
  geoRoute: GeoRoute | null;
}

export interface RouteContext {
  state: ServerState;
  session: Session | undefined;
  /** The path segment that matched the route's `:parameter`. */
  pathParameter: string | undefined;
  query: Record<string, string>;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: unknown;
}

export interface ServerResponse {
  status: number;
  /** Parsed JSON, the bytes of a download, or undefined when the response is empty. */
  body?: unknown;
}

/** Handlers by method and path pattern, such as "GET /media/:parameter". */
export type Routes = Record<string, (context: RouteContext) => ServerResponse>;

export function getSession({ session }: RouteContext): Session {
  if (!session) {
    throw new ApiError("unauthorized", "No session matches the bearer token");
  }
  return session;
}

export function getVerifiedSession(context: RouteContext): Session {
  const session = getSession(context);
  if (!session.isSecretVerified) {
    throw new ApiError("secret_not_verified", "The session has not verified the root secret");
  }
  return session;
}

export function deleteMatchingEntries<Value>(
  map: Map<string, Value>,
  isMatch: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (isMatch(value)) {
      map.delete(key);
    }
  }
}

/** Removes every passkey and session of `account`. */
export function revokeCredentials(state: ServerState, account: Account): void {
  deleteMatchingEntries(state.passkeys, (passkey) => passkey.account === account);
  deleteMatchingEntries(state.sessions, (session) => session.passkey.account === account);
}
