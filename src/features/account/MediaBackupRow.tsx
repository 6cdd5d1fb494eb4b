import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { SwitchRow } from "@/components/SwitchRow";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { useSettingMutation, useSettingQuery } from "@/db/hooks/use-setting";
import { readMediaBackupCounts } from "@/db/media-backup";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";
import { useServices } from "@/services/services-context";
import { useObservable } from "@/services/use-observable";
import { useSyncEngine } from "@/sync/hooks/sync-engine-context";
import { useAccountQuery } from "@/sync/hooks/use-account-query";
import { useSyncStatus } from "@/sync/hooks/use-sync-status";

import { summarizeMediaBackup } from "./media-backup-summary";

const ROW_PROPS = { icon: "images-outline", title: "Media backup" } as const;

export function MediaBackupRow(): ReactNode {
  const router = useRouter();
  const engine = useSyncEngine();
  const uploadStatus = useObservable(engine.uploadStatus);
  const isMetered = useObservable(useServices().isMetered);
  const { phase: syncPhase } = useSyncStatus();
  const { data: account } = useAccountQuery();
  const { data: isEnabled } = useSettingQuery(MEDIA_BACKUP_SETTING);
  const { data: counts } = useDatabaseQuery(["media-backup-counts"], readMediaBackupCounts);
  const { mutate: setIsEnabled } = useSettingMutation(MEDIA_BACKUP_SETTING);

  if (!account || !counts || isEnabled === undefined) return <ListRow {...ROW_PROPS} />;
  if (!account.isSignedIn) {
    const subtitle = account.hasSessionExpired ? "Paused until you sign in again" : "Needs a free account";
    return <ListRow {...ROW_PROPS} subtitle={subtitle} onPress={() => router.push("/account")} />;
  }

  const { subtitle, fraction, failure, waitingVideos } = summarizeMediaBackup({
    isEnabled,
    isMetered,
    counts,
    syncPhase,
    uploadStatus,
  });
  return (
    <>
      <SwitchRow {...ROW_PROPS} subtitle={subtitle} value={isEnabled} onChange={setIsEnabled} />
      {fraction !== undefined && (
        <ProgressBar label="Media backup progress" fraction={fraction} style={styles.progress} />
      )}
      {failure !== undefined && (
        <ListRow
          icon="refresh"
          title="Retry backup"
          subtitle={failure}
          trailing={null}
          onPress={() => void engine.retryUploads()}
        />
      )}
      {waitingVideos !== undefined && (
        <ListRow
          icon="cellular-outline"
          title="Back up now"
          subtitle={waitingVideos}
          trailing={null}
          onPress={() => void engine.uploadAllMedia()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns with the row's text.
  progress: { marginStart: 52, marginBottom: 14 },
});
