import type pg from "pg";

import { ApiError } from "../api-error";
import { runTransaction, type Queryable } from "../database";

export interface Account {
  id: string;
  epoch: string;
  lastSequence: number;
  recordBytes: number;
  mediaBytes: number;
  createdAt: number;
}

const SELECT_ACCOUNT = `
  SELECT id, epoch, last_sequence AS "lastSequence", record_bytes AS "recordBytes",
         media_bytes AS "mediaBytes", created_at AS "createdAt"
  FROM accounts WHERE id = $1`;

/** The account was deleted while a request or a purge for it was in progress. */
export class AccountDeletedError extends ApiError {
  constructor() {
    super("unauthorized", "The account was deleted");
  }
}

function getAccountRow({ rows: [account] }: pg.QueryResult<Account>): Account {
  if (!account) {
    throw new AccountDeletedError();
  }
  return account;
}

export async function getAccount(database: Queryable, accountId: string): Promise<Account> {
  return getAccountRow(await database.query<Account>(SELECT_ACCOUNT, [accountId]));
}

/**
 * Runs `operation` in a transaction that holds the account's row lock. Writes to one account therefore
 * commit in the order of their sequence numbers, and a pull can never skip one.
 */
export function runAccountTransaction<Result>(
  pool: pg.Pool,
  accountId: string,
  operation: (client: Queryable, account: Account) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    const result = await client.query<Account>(`${SELECT_ACCOUNT} FOR NO KEY UPDATE`, [accountId]);
    return operation(client, getAccountRow(result));
  });
}

export async function findAccountId(
  database: Queryable,
  recoveryTokenHash: Buffer,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    "SELECT id FROM accounts WHERE recovery_token_hash = $1",
    [recoveryTokenHash],
  );
  return rows[0]?.id;
}

/** Returns false, and inserts nothing, when an account already has `recoveryTokenHash`. */
export async function insertAccount(
  database: Queryable,
  accountId: string,
  recoveryTokenHash: Buffer,
  now: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "INSERT INTO accounts (id, recovery_token_hash, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [accountId, recoveryTokenHash, now],
  );
  return rowCount === 1;
}

/** Replaces `account.epoch`, unless a concurrent request already has. */
export async function replaceEpoch(database: Queryable, account: Account): Promise<void> {
  await database.query("UPDATE accounts SET epoch = gen_random_uuid() WHERE id = $1 AND epoch = $2", [
    account.id,
    account.epoch,
  ]);
}
