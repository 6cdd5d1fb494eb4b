import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import type { SyncProgress } from "@/sync/sync-status";
import { useTheme } from "@/theme/theme-context";

/** A bar when the total is known, and a spinner otherwise. */
export function SyncProgressIndicator({ progress }: { progress: SyncProgress | null }): ReactNode {
  const { colors } = useTheme();
  return progress?.totalCount ? (
    <ProgressBar label="Sync progress" fraction={progress.completedCount / progress.totalCount} />
  ) : (
    <ActivityIndicator aria-label="Sync progress" color={colors.textSecondary} />
  );
}
