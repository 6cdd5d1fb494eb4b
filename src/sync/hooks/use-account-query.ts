import type { UseQueryResult } from "@tanstack/react-query";

import { type Account, readAccount } from "@/db/account";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";

export function useAccountQuery(): UseQueryResult<Account> {
  return useDatabaseQuery(["account"], readAccount);
}
