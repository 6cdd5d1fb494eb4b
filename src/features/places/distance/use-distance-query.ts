import type { QueryClient, UseQueryResult } from "@tanstack/react-query";

import { findDistance, readHomeCoordinates } from "@/db/distances";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { Distance } from "@/domain/distance";

const QUERY_NAME = "distance";

export function useDistanceQuery(
  profileId: string,
): UseQueryResult<{ hasHome: boolean; distance: Distance | null }> {
  return useDatabaseQuery([QUERY_NAME, profileId], async (reader) => {
    const home = await readHomeCoordinates(reader);
    return { hasHome: home !== null, distance: home && (await findDistance(reader, home, profileId)) };
  });
}

/** Returns the ids of the profiles whose distance a mounted component shows. */
export function listVisibleProfileIds(queryClient: QueryClient): string[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [QUERY_NAME], type: "active" });
  return queries.map(({ queryKey }) => String(queryKey[1]));
}
