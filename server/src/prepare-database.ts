import { execFile } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import type pg from "pg";

import { hasWorldTowns } from "./geo/town-index";
import { migrateDatabase } from "./migrations";

// The extension is .ts under tsx, and .js in a build.
const MIGRATE_COMMAND_URL = new URL(`migrate-command${path.extname(import.meta.url)}`, import.meta.url);

/** Applies the pending migrations and, on a new database, indexes the world's towns. */
export async function prepareDatabase(pool: pg.Pool): Promise<void> {
  await migrateDatabase(pool);
  if (!(await hasWorldTowns(pool))) {
    // Indexing allocates about 500 MB, which a process keeps until it exits.
    await promisify(execFile)(process.execPath, [...process.execArgv, fileURLToPath(MIGRATE_COMMAND_URL)]);
  }
}
