import Sqlite from "better-sqlite3";

import type { SqlConnection, SqlValue } from "@/services/sql-connection";

/** Real SQLite. Like expo-sqlite, it prepares each statement anew. */
export function openNodeSqlConnection(filePath = ":memory:"): SqlConnection {
  const sqlite = new Sqlite(filePath);
  // expo-sqlite is compiled with this default.
  sqlite.pragma("temp_store = MEMORY");
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    async runStatement(sql, ...parameterLists) {
      const statement = sqlite.prepare(sql);
      return parameterLists.reduce((rowCount, parameters) => rowCount + statement.run(parameters).changes, 0);
    },
    selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      sqlite.prepare<[SqlValue[]], Row>(sql).all(parameters),
    isInTransaction: async () => sqlite.inTransaction,
    close: async () => void sqlite.close(),
  };
}
