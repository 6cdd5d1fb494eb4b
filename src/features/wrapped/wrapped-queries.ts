import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabase } from "@/db/hooks/database-context";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listPastYears, type PastYear } from "@/db/wrapped";
import { splitLocalDay } from "@/domain/local-time";
import { useToday } from "@/services/use-today";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";

import { freezeOpenedYear } from "./freeze-opened-year";

export function useCurrentYear(): number {
  return splitLocalDay(useToday()).year;
}

export function usePastYearsQuery(): UseQueryResult<PastYear[]> {
  const currentYear = useCurrentYear();
  return useDatabaseQuery(["wrapped-years", currentYear], (reader) => listPastYears(reader, currentYear));
}

/** Runs `freezeOpenedYear` once per mount. Unmounting during the sync leaves the year unsaved. */
export function useFreezeQuery(year: number, currentYear: number): UseQueryResult<boolean> {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  return useQuery({
    queryKey: ["wrapped-freeze", year, currentYear],
    queryFn: ({ signal }) => freezeOpenedYear(database, syncEngine, { year, currentYear, signal }),
    gcTime: 0,
  });
}
