import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { readUnsyncedCounts, type UnsyncedCounts } from "@/db/unsynced-counts";

export function useUnsyncedCountsQuery(): UseQueryResult<UnsyncedCounts> {
  return useDatabaseQuery(["unsynced-counts"], readUnsyncedCounts);
}
