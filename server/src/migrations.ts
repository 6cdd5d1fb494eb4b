import { fileURLToPath } from "node:url";

import type pg from "pg";
import Postgrator from "postgrator";

import { assertDatabaseReachable, runTransaction } from "./database";

// A glob pattern separates directories with "/" on every platform.
const MIGRATION_PATTERN = fileURLToPath(new URL("../migrations/*.sql", import.meta.url)).replaceAll(
  "\\",
  "/",
);

/** Applies the pending migrations in one transaction and returns their count. Concurrent callers serialize. */
export async function migrateDatabase(pool: pg.Pool): Promise<number> {
  await assertDatabaseReachable(pool);
  return runTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('fondly.migrations'))");
    const postgrator = new Postgrator({
      driver: "pg",
      migrationPattern: MIGRATION_PATTERN,
      schemaTable: "schema_version",
      newline: "LF",
      execQuery: (sql) => client.query(sql),
      execSqlScript: async (sql) => {
        await client.query(sql);
      },
    });
    return (await postgrator.migrate()).length;
  });
}
