import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { formatCount } from "@/domain/text-format";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";

import { MediaBackupRow } from "../MediaBackupRow";
import { RecoveryCodeRow } from "./RecoveryCodeRow";
import type { SyncSummary } from "./sync-summary";
import { SyncStatusCard } from "./SyncStatusCard";

export function SignedInContent({ summary }: { summary: SyncSummary }): ReactNode {
  const unreadableRecordCount = useUnsyncedCountsQuery().data?.unreadableRecordCount ?? 0;
  return (
    <>
      <SyncStatusCard summary={summary} />
      {unreadableRecordCount > 0 && (
        <Notice
          title={`${formatCount(unreadableRecordCount, "item")} can't be opened here`}
          message="Nothing was deleted. Updating Fondly on this device may help."
        />
      )}
      <ListCard>
        <MediaBackupRow />
        <RecoveryCodeRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle="Stop syncing on this device"
          onPress={() => router.push("/account/sign-out")}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete account"
          subtitle="Erase your backup for good"
          onPress={() => router.push("/account/delete")}
        />
      </ListCard>
    </>
  );
}
