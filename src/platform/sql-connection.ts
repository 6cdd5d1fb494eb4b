import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/services/sql-connection";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("fondly.db");
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, ...parameterLists) {
      const statement = await database.prepareAsync(sql);
      try {
        let changedRowCount = 0;
        for (const parameters of parameterLists)
          changedRowCount += (await statement.executeAsync(parameters)).changes;
        return changedRowCount;
      } finally {
        await statement.finalizeAsync();
      }
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
