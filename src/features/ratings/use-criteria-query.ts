import type { UseQueryResult } from "@tanstack/react-query";

import { listCriteria } from "@/db/criteria";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import type { Criterion } from "@/domain/rating";

export function useCriteriaQuery(): UseQueryResult<Criterion[]> {
  return useDatabaseQuery(["criteria"], listCriteria);
}
