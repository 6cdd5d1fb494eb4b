import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { IconName } from "@/components/Icon";
import type { Account } from "@/db/account";
import { MINUTE_MS } from "@/domain/local-time";
import { formatCount } from "@/domain/text-format";
import type { SyncProgress, SyncStatus } from "@/sync/sync-status";

export interface SyncSummary {
  kind: "signed-out" | "synced" | "pending" | "blocked";
  icon: IconName;
  title: string;
  message: string;
  /** One line for a settings row. */
  shortText: string;
  /** "2 minutes ago", or null before the first complete sync. */
  lastSyncText: string | null;
}

interface SyncSummaryInput {
  account: Account;
  status: SyncStatus;
  changeCount: number;
  now: number;
}

type StateDescription = Pick<SyncSummary, "kind" | "icon" | "title" | "message">;

/** A `time` after `now`, which a corrected clock can produce, reads "just now". */
function formatElapsedTime(time: number, now: number): string {
  if (now - time < MINUTE_MS) return "just now";
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: "floor" });
}

function describeProgress(progress: SyncProgress | null): string {
  if (!progress) return "Checking for changes";
  const { direction, completedCount, totalCount } = progress;
  return direction === "push" && totalCount !== null
    ? `${formatCount(totalCount - completedCount, "item")} left to back up`
    : `${formatCount(completedCount, "item")} received`;
}

function describeState({ account, status, changeCount }: SyncSummaryInput): StateDescription {
  if (account.hasSessionExpired) {
    const message = "Your journal is safe on this device. Sign in again to keep it in sync.";
    return { kind: "signed-out", icon: "alert-circle-outline", title: "You were signed out", message };
  }
  if (!account.isSignedIn) {
    const message = "Changes you make stay on this device until you sign in. An account is free.";
    return { kind: "signed-out", icon: "cloud-outline", title: "Back up and sync your journal", message };
  }
  switch (status.phase) {
    case "offline": {
      const message = "Your changes are saved here, and will sync when Fondly can be reached again.";
      return { kind: "blocked", icon: "cloud-offline-outline", title: "Offline", message };
    }
    case "quota-exceeded": {
      const message = "New changes stay on this device. To make room, empty Recently deleted in Settings.";
      return { kind: "blocked", icon: "alert-circle-outline", title: "Your account is full", message };
    }
    case "failed": {
      const message = "Nothing was lost. Fondly will try again by itself.";
      return { kind: "blocked", icon: "alert-circle-outline", title: "Sync didn't finish", message };
    }
    case "syncing":
      return {
        kind: "pending",
        icon: "sync-outline",
        title: "Syncing…",
        message: describeProgress(status.progress),
      };
    case "idle":
      return changeCount > 0 || account.lastSyncAt === null
        ? {
            kind: "pending",
            icon: "cloud-upload-outline",
            title: "Waiting to sync",
            message: "Sync starts in a moment.",
          }
        : {
            kind: "synced",
            icon: "cloud-done-outline",
            title: "Up to date",
            message: "Encrypted and in sync",
          };
  }
}

export function summarizeSync(input: SyncSummaryInput): SyncSummary {
  const { lastSyncAt } = input.account;
  const description = describeState(input);
  const lastSyncText = lastSyncAt === null ? null : formatElapsedTime(lastSyncAt, input.now);
  const shortText = description.kind === "synced" ? `Synced ${lastSyncText}` : description.title;
  return { ...description, shortText, lastSyncText };
}
