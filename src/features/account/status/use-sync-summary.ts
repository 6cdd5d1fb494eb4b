import { useNow } from "@/services/use-now";
import { useAccountQuery } from "@/sync/hooks/use-account-query";
import { useSyncStatus } from "@/sync/hooks/use-sync-status";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";

import { summarizeSync, type SyncSummary } from "./sync-summary";

/** Returns undefined until the account has been read. */
export function useSyncSummary(): SyncSummary | undefined {
  const account = useAccountQuery().data;
  const changeCount = useUnsyncedCountsQuery().data?.changeCount ?? 0;
  const status = useSyncStatus();
  const now = useNow();
  return account && summarizeSync({ account, status, changeCount, now });
}
