import { Mutex } from "async-mutex";

import type { SqlConnection, SqlValue } from "@/services/sql-connection";

import { runAtomically } from "./run-atomically";

export interface Reader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** The time at which the transaction began. */
  now: number;
  createId(): string;
  /** Runs an INSERT, UPDATE or DELETE on `table`, once per parameter list, and returns the number of changed rows. */
  writeRows(
    table: string,
    sql: string,
    parameters?: SqlValue[],
    ...moreParameterLists: SqlValue[][]
  ): Promise<number>;
}

type ChangeListener = (changedTables: ReadonlySet<string>) => void;

/**
 * One connection behind a mutex. A callback holds the mutex until it settles, so it must use the reader or
 * transaction that it is given: calling the database from inside it deadlocks.
 */
export interface Database extends Reader {
  /** Runs several reads with no write in between. */
  readSnapshot<Result>(read: (reader: Reader) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changed a row. Returns the unsubscribe function. */
  subscribeToChanges(listener: ChangeListener): () => void;
}

export interface DatabaseDependencies {
  clock: { now(): number };
  createId(): string;
}

export function createDatabase(
  connection: SqlConnection,
  { clock, createId }: DatabaseDependencies,
): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const reader: Reader = { selectRows: (sql, parameters = []) => connection.selectRows(sql, parameters) };

  function createTransaction(changedTables: Set<string>): Transaction {
    return {
      ...reader,
      now: clock.now(),
      createId,
      async writeRows(table, sql, parameters = [], ...moreParameterLists) {
        const changedRowCount = await connection.runStatement(sql, parameters, ...moreParameterLists);
        if (changedRowCount > 0) changedTables.add(table);
        return changedRowCount;
      },
    };
  }

  return {
    selectRows: (sql, parameters) => mutex.runExclusive(() => reader.selectRows(sql, parameters)),
    readSnapshot: (read) => mutex.runExclusive(() => read(reader)),
    async runTransaction(write) {
      const changedTables = new Set<string>();
      const result = await mutex.runExclusive(() =>
        runAtomically(connection, () => write(createTransaction(changedTables))),
      );
      if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
