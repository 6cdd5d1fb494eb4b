import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { type ProfileOverview, readProfileOverview } from "@/db/profile-overview";

export function useProfileOverviewQuery(profileId: string): UseQueryResult<ProfileOverview | null> {
  return useDatabaseQuery(["profileOverview", profileId], (reader) => readProfileOverview(reader, profileId));
}
