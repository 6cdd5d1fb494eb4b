import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/services/sql-connection";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("fondly.db");
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
