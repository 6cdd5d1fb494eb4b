import { loadConfig } from "../../src/config";
import { assertDatabaseReachable, createPool } from "../../src/database";

/** Fails the run with one message when PostgreSQL is missing. */
export async function setup() {
  const pool = createPool(loadConfig());
  try {
    await assertDatabaseReachable(pool);
  } finally {
    await pool.end();
  }
}
