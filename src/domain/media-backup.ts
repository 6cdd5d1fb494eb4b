import { z } from "zod";

import type { Media } from "./media";
import type { MediaVariant } from "./media-paths";
import type { SettingDefinition } from "./setting";

export const MEDIA_BACKUP_SETTING: SettingDefinition<boolean> = {
  key: "mediaBackup",
  scope: "synced",
  schema: z.boolean(),
  defaultValue: true,
};

/** "synced" means that the server has the item's original. */
export type MediaSyncState = "local" | "uploading" | "synced" | "failed";

/** Counts of undeleted media. */
export interface MediaBackupCounts {
  totalCount: number;
  backedUpCount: number;
  /** Not backed up, with the original on this device. Includes `failedCount`. */
  queuedCount: number;
  failedCount: number;
  /** The videos in `queuedCount`, and their size. */
  queuedVideoCount: number;
  queuedVideoByteCount: number;
}

export function getRemoteFileKey({ remoteKey }: Pick<Media, "remoteKey">, variant: MediaVariant): string {
  return variant === "original" ? remoteKey : `${remoteKey}-thumbnail`;
}
