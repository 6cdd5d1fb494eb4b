import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Reader } from "../database";
import { useDatabase } from "./database-context";
import { trackTables } from "./query-invalidation";

interface Options {
  enabled?: boolean;
  /** Keeps the last result on screen while a changed `queryKey` loads. */
  keepsPreviousData?: boolean;
}

/** Reads the journal, and reads it again after any commit to a table that `read` used. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: Reader) => Promise<Data>,
  { enabled = true, keepsPreviousData = false }: Options = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey,
    queryFn: ({ client }) => database.readSnapshot((reader) => read(trackTables(reader, client, queryKey))),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
