import { randomBytes } from "node:crypto";

import { SESSION_IDLE_TIMEOUT_MS } from "@fondly/api-contract";

import type { Queryable } from "../database";
import { hashText } from "../hash";

const TOKEN_BYTES = 32;
// Bounds the writes that reads cause to one per session and hour.
const RENEWAL_INTERVAL_MS = 3_600_000;

interface NewSession {
  accountId: string;
  passkeyId: string;
  isSecretVerified: boolean;
}

export interface Session extends NewSession {
  tokenHash: Buffer;
  lastUsedAt: number;
}

/** Stores a session and returns its bearer token. */
export async function createSession(database: Queryable, session: NewSession, now: number): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await database.query(
    `INSERT INTO sessions (token_hash, account_id, passkey_id, is_secret_verified, last_used_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [hashText(token), session.accountId, session.passkeyId, session.isSecretVerified, now],
  );
  return token;
}

/** Returns the unexpired session of `token`, or null, and restarts its idle timeout. */
export async function resumeSession(
  database: Queryable,
  token: string,
  now: number,
): Promise<Session | null> {
  const { rows } = await database.query<Session>(
    `SELECT token_hash AS "tokenHash", account_id AS "accountId", passkey_id AS "passkeyId",
            is_secret_verified AS "isSecretVerified", last_used_at AS "lastUsedAt"
     FROM sessions WHERE token_hash = $1 AND last_used_at > $2`,
    [hashText(token), now - SESSION_IDLE_TIMEOUT_MS],
  );
  const [session] = rows;
  if (session && now - session.lastUsedAt >= RENEWAL_INTERVAL_MS) {
    await database.query("UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1", [
      session.tokenHash,
      now,
    ]);
  }
  return session ?? null;
}

export async function markSecretVerified(database: Queryable, session: Session): Promise<void> {
  await database.query("UPDATE sessions SET is_secret_verified = true WHERE token_hash = $1", [
    session.tokenHash,
  ]);
}

export async function deleteSession(database: Queryable, session: Session): Promise<void> {
  await database.query("DELETE FROM sessions WHERE token_hash = $1", [session.tokenHash]);
}

export async function deleteExpiredSessions(database: Queryable, now: number): Promise<void> {
  await database.query("DELETE FROM sessions WHERE last_used_at <= $1", [now - SESSION_IDLE_TIMEOUT_MS]);
}
