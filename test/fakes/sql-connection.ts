import Sqlite from "better-sqlite3";

import type { SqlConnection, SqlValue } from "@/services/sql-connection";

/** Real SQLite. Like expo-sqlite, it prepares each statement anew. */
export function openNodeSqlConnection(filePath = ":memory:"): SqlConnection {
  const sqlite = new Sqlite(filePath);
  return {
    executeScript: async (sql) => void sqlite.exec(sql),
    runStatement: async (sql, parameters) => sqlite.prepare(sql).run(parameters).changes,
    selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      sqlite.prepare<[SqlValue[]], Row>(sql).all(parameters),
    isInTransaction: async () => sqlite.inTransaction,
    close: async () => void sqlite.close(),
  };
}
