import { ApiError } from "../api-error";
import type { Queryable } from "../database";

export interface Passkey {
  id: string;
  accountId: string;
  /** COSE-encoded. */
  publicKey: Uint8Array;
  signatureCount: number;
  wrappedSecret: string | null;
}

export async function getPasskey(database: Queryable, passkeyId: string): Promise<Passkey> {
  const { rows } = await database.query<Passkey>(
    `SELECT id, account_id AS "accountId", public_key AS "publicKey",
            signature_count AS "signatureCount", wrapped_secret AS "wrappedSecret"
     FROM passkeys WHERE id = $1`,
    [passkeyId],
  );
  const [passkey] = rows;
  if (!passkey) {
    throw new ApiError("unknown_passkey", "credential.id is not registered");
  }
  return passkey;
}

export async function insertPasskey(database: Queryable, passkey: Passkey): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO passkeys (id, account_id, public_key, signature_count, wrapped_secret)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [passkey.id, passkey.accountId, passkey.publicKey, passkey.signatureCount, passkey.wrappedSecret],
  );
  if (rowCount === 0) {
    throw new ApiError("invalid_credential", "credential.id is already registered");
  }
}

export async function updateSignatureCount(
  database: Queryable,
  passkey: Passkey,
  signatureCount: number,
): Promise<void> {
  const { rowCount } = await database.query(
    "UPDATE passkeys SET signature_count = greatest(signature_count, $3) WHERE account_id = $1 AND id = $2",
    [passkey.accountId, passkey.id, signatureCount],
  );
  if (rowCount === 0) {
    throw new ApiError("unknown_passkey", "credential.id was revoked during the sign-in");
  }
}

export async function updateWrappedSecret(
  database: Queryable,
  { accountId, passkeyId }: { accountId: string; passkeyId: string },
  wrappedSecret: string,
): Promise<void> {
  await database.query("UPDATE passkeys SET wrapped_secret = $3 WHERE account_id = $1 AND id = $2", [
    accountId,
    passkeyId,
    wrappedSecret,
  ]);
}

/** Deletes the passkeys of an account and, by cascade, its sessions. */
export async function deletePasskeys(database: Queryable, accountId: string): Promise<void> {
  await database.query("DELETE FROM passkeys WHERE account_id = $1", [accountId]);
}
