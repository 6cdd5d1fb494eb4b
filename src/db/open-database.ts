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

/** Opens and migrates the journal. A failure closes the connection and leaves the file as it was. */
export async function openDatabase(
  dependencies: DatabaseDependencies & { openSqlConnection(): Promise<SqlConnection> },
): Promise<Database> {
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
