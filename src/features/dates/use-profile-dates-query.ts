import type { UseQueryResult } from "@tanstack/react-query";

import { listProfileDates } from "@/db/date-summaries";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { DateSummary } from "@/domain/date-entry";

export function useProfileDatesQuery(profileId: string): UseQueryResult<DateSummary[]> {
  return useDatabaseQuery(["profileDates", profileId], (reader) => listProfileDates(reader, profileId));
}
