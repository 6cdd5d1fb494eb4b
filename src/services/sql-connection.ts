export type SqlValue = string | number | null;

/** An open SQLite connection. Statements take positional `?` parameters, and numbers bind as REAL. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Prepares `sql` once and runs it with each of `parameterLists`. Returns the number of changed rows. */
  runStatement(sql: string, ...parameterLists: SqlValue[][]): Promise<number>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}
