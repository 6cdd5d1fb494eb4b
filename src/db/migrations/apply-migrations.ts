import type { SqlConnection } from "@/services/sql-connection";

import { runAtomically } from "../run-atomically";
import { INITIAL_MIGRATION } from "./001-initial";

/** The script at index n takes `user_version` from n to n + 1. A released script never changes. */
const MIGRATIONS = [INITIAL_MIGRATION];

export class UnsupportedSchemaVersionError extends Error {}

export async function applyMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [pragma] = await connection.selectRows<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = pragma?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(
      `user_version ${storedVersion} exceeds the latest known version ${migrations.length}`,
    );
  }

  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runAtomically(connection, () =>
      connection.executeScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
