import { randomBytes, randomUUID } from "node:crypto";

import { CHALLENGE_LIFETIME_MS } from "@fondly/api-contract";

import { ApiError } from "../api-error";
import type { Queryable } from "../database";

const CHALLENGE_BYTES = 32;

/** The account that a new passkey will belong to. */
export interface PasskeyOwner {
  accountId: string;
  recoveryTokenHash: Buffer;
}

/** The stored challenge of each ceremony, as the table's check constraint guarantees it. */
interface Challenges {
  register: { challenge: string } & PasskeyOwner;
  recovery: { challenge: string } & PasskeyOwner;
  login: { challenge: string };
}

export async function createChallenge(
  database: Queryable,
  ceremony: keyof Challenges,
  owner: PasskeyOwner | null,
  now: number,
): Promise<{ challengeId: string; challenge: string }> {
  const challengeId = randomUUID();
  const challenge = randomBytes(CHALLENGE_BYTES).toString("base64url");
  await database.query(
    `INSERT INTO challenges (id, ceremony, challenge, account_id, recovery_token_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      challengeId,
      ceremony,
      challenge,
      owner?.accountId,
      owner?.recoveryTokenHash,
      now + CHALLENGE_LIFETIME_MS,
    ],
  );
  return { challengeId, challenge };
}

/** Deletes and returns a challenge. Call it outside a transaction, so that a failed attempt also spends it. */
export async function consumeChallenge<Ceremony extends keyof Challenges>(
  database: Queryable,
  ceremony: Ceremony,
  challengeId: string,
  now: number,
): Promise<Challenges[Ceremony]> {
  const { rows } = await database.query<Challenges[Ceremony]>(
    `DELETE FROM challenges WHERE id = $1 AND ceremony = $2 AND expires_at > $3
     RETURNING challenge, account_id AS "accountId", recovery_token_hash AS "recoveryTokenHash"`,
    [challengeId, ceremony, now],
  );
  const [challenge] = rows;
  if (!challenge) {
    throw new ApiError("invalid_challenge", `challengeId is not a pending ${ceremony} challenge`);
  }
  return challenge;
}

export async function deleteExpiredChallenges(database: Queryable, now: number): Promise<void> {
  await database.query("DELETE FROM challenges WHERE expires_at <= $1", [now]);
}
