import type { SqlConnection } from "@/services/sql-connection";

import { insertDefaultCriteria } from "./criteria";
import { createDatabase, type Database, type DatabaseDependencies } from "./database";
import { applyMigrations } from "./migrations/apply-migrations";

// FULL makes a commit survive power loss. secure_delete overwrites purged text instead of leaving it in free pages.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32000;`;

type Dependencies = DatabaseDependencies & { openSqlConnection(): Promise<SqlConnection> };

// The root component mounts again after an error, and when Android recreates the activity.
// A second Database on the same connection would have its own mutex.
const openDatabases = new WeakMap<Dependencies, Promise<Database>>();

/** Opens and migrates the journal, once per `dependencies`. A failure leaves the file as it was, and can be retried. */
export async function openDatabase(dependencies: Dependencies): Promise<Database> {
  const database = openDatabases.get(dependencies) ?? connectAndMigrate(dependencies);
  openDatabases.set(dependencies, database);
  try {
    return await database;
  } catch (error) {
    openDatabases.delete(dependencies);
    throw error;
  }
}

async function connectAndMigrate(dependencies: Dependencies): Promise<Database> {
  const connection = await dependencies.openSqlConnection();
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    const database = createDatabase(connection, dependencies);
    await database.runTransaction(insertDefaultCriteria);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
