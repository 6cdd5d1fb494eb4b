import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { GlossyCircle } from "@/components/GlossyCircle";
import { showToast } from "@/components/ToastHost";
import { formatCount, joinDetails } from "@/domain/text-format";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";
import { useSyncStatus } from "@/sync/hooks/use-sync-status";
import { useUnsyncedCountsQuery } from "@/sync/hooks/use-unsynced-counts-query";
import { SPACING } from "@/theme/layout";
import { SYNC_GRADIENTS } from "@/theme/sync-colors";

import type { SyncSummary } from "./sync-summary";
import { SyncProgressIndicator } from "./SyncProgressIndicator";

export function SyncStatusCard({ summary }: { summary: SyncSummary }): ReactNode {
  const engine = useSyncEngine();
  const { phase, progress } = useSyncStatus();
  const changeCount = useUnsyncedCountsQuery().data?.changeCount ?? 0;

  async function syncNow(): Promise<void> {
    // A retry that fails at once leaves the card as it was, so the tap needs its own answer.
    if (!(await engine.syncNow())) showToast({ message: "Couldn't sync just now." });
  }

  return (
    <Card>
      <View accessible aria-live="polite" style={styles.row}>
        <GlossyCircle size={52} icon={summary.icon} colors={SYNC_GRADIENTS[summary.kind]} />
        <View style={styles.texts}>
          <AppText variant="heading">{summary.title}</AppText>
          <AppText variant="caption">{summary.message}</AppText>
        </View>
      </View>
      {progress?.totalCount ? <SyncProgressIndicator progress={progress} /> : <Divider />}
      <AppText variant="caption">
        {joinDetails([
          summary.lastSyncText === null ? "Not synced yet" : `Last synced ${summary.lastSyncText}`,
          changeCount > 0 && `${formatCount(changeCount, "change")} waiting`,
        ])}
      </AppText>
      <Button icon="sync-outline" label="Sync now" isLoading={phase === "syncing"} onPress={syncNow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
