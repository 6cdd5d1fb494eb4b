// A query depends on the tables that its SQL names, so no caller keeps a list that could miss one.
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";

import type { Reader } from "../database";

const TABLE_REFERENCE = /\b(?:FROM|JOIN)\s+(\w+)/g;

const tablesByQuery = new WeakMap<object, Set<string>>();

/** Returns a reader that records, for the query with `queryKey`, each table named after FROM or JOIN. */
export function trackTables(reader: Reader, queryClient: QueryClient, queryKey: QueryKey): Reader {
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  if (!query) return reader;

  const tables = tablesByQuery.get(query) ?? new Set();
  tablesByQuery.set(query, tables);
  return {
    selectRows(sql, parameters) {
      for (const [, table = ""] of sql.matchAll(TABLE_REFERENCE)) tables.add(table);
      return reader.selectRows(sql, parameters);
    },
  };
}

export async function invalidateTables(
  queryClient: QueryClient,
  changedTables: ReadonlySet<string>,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    [...changedTables].some((table) => tablesByQuery.get(query)?.has(table));

  // A form takes its first values from the cache, so an outdated result that nothing shows is dropped.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 && predicate(query) });
  // Invalidation alone would reuse a first fetch that is still delivering rows from before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
