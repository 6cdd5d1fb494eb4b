import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListCard } from "@/components/ListCard";
import { ScreenContainer } from "@/components/ScreenContainer";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useAccountQuery } from "@/sync/hooks/use-account-query";
import { useSyncStatus } from "@/sync/hooks/use-sync-status";

import { MediaBackupRow } from "../MediaBackupRow";
import { StepIntroduction } from "../StepIntroduction";
import { SyncProgressIndicator } from "./SyncProgressIndicator";
import { SyncStatusCard } from "./SyncStatusCard";
import { useSyncSummary } from "./use-sync-summary";

export function FirstSyncScreen(): ReactNode {
  const { isStale } = useAccountQuery();
  const { progress } = useSyncStatus();
  const summary = useSyncSummary();

  // A stale result may predate the sign-in that opened this screen.
  if (summary?.kind === "signed-out" && !isStale) return <Redirect href="/account" />;

  return (
    <ScreenContainer
      header={<ScreenHeader overline="Account" title="You're signed in" />}
      footer={
        <Button
          variant={summary?.kind === "blocked" ? "secondary" : "primary"}
          label="Open my journal"
          onPress={() => router.dismissTo("/")}
        />
      }
    >
      {summary?.kind === "synced" && (
        <StepIntroduction
          icon="checkmark"
          title="Your journal is in sync"
          message="From now on, changes reach your other devices by themselves."
        />
      )}
      {summary?.kind === "pending" && (
        <>
          <StepIntroduction
            icon="sync"
            title="Syncing your journal"
            message="There's no need to wait here. It carries on while you use Fondly."
          />
          <Card>
            <SyncProgressIndicator progress={progress} />
            <AppText variant="caption" align="center">
              {summary.message}
            </AppText>
          </Card>
        </>
      )}
      {summary?.kind === "blocked" && <SyncStatusCard summary={summary} />}
      <ListCard>
        <MediaBackupRow />
      </ListCard>
    </ScreenContainer>
  );
}
