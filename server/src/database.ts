import pg from "pg";

import type { Config } from "./config";

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the row locks of an instance that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool, or the client of one transaction. */
export type Queryable = Pick<pg.PoolClient, "query">;

/** Creates a pool that reads `bigint` as a number: timestamps, sizes and sequence numbers are below 2^53. */
export function createPool(config: Pick<Config, "DATABASE_URL" | "DATABASE_POOL_SIZE">): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types,
  });
}

/** Throws an error that names PostgreSQL and DATABASE_URL when `pool` cannot connect. */
export async function assertDatabaseReachable(pool: pg.Pool): Promise<void> {
  try {
    await pool.query("SELECT 1");
  } catch (error) {
    throw new Error("Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.", { cause: error });
  }
}

/** Runs `operation` in a transaction, which commits when it resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let connectionError: Error | undefined;
  const recordConnectionError = (error: Error): void => {
    connectionError = error;
  };
  // The pool listens to idle clients only, and an "error" event without a listener ends the process.
  client.on("error", recordConnectionError);
  try {
    await client.query("BEGIN");
    const result = await operation(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(recordConnectionError);
    throw error;
  } finally {
    client.off("error", recordConnectionError);
    client.release(connectionError);
  }
}

/** Returns the row of a statement that always yields one, such as an aggregate. */
export function getOnlyRow<Row extends pg.QueryResultRow>({ rows }: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
