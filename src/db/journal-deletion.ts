import { KEY_STATE_SETTING, VAULT_INTRODUCED_SECRET_SETTING } from "@/domain/key-state";

import { insertDefaultCriteria } from "./criteria";
import type { Database, Transaction } from "./database";

/** Leaves the rows of a new journal. The table names come from the schema, so a later table cannot be missed. */
export async function deleteJournalRows(transaction: Transaction): Promise<void> {
  const tables = await transaction.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'device_settings'",
  );
  for (const { name } of tables) await transaction.writeRows(name, `DELETE FROM ${name}`);
  await transaction.writeRows("device_settings", "DELETE FROM device_settings WHERE key IN (?, ?)", [
    KEY_STATE_SETTING.key,
    VAULT_INTRODUCED_SECRET_SETTING.key,
  ]);
  await insertDefaultCriteria(transaction);
}

/** `secure_delete` does not reach the log, which holds old versions of deleted rows until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.selectRows("PRAGMA wal_checkpoint(TRUNCATE)");
}
