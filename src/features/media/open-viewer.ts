import { router } from "expo-router";

import type { LocalDay } from "@/domain/local-time";
import type { MediaItem } from "@/domain/media";
import type { MediaFilter } from "@/domain/profile-media";

/** Opens `item` among the profile's media that match `filter`, or among the memories of `day`. */
export function openViewer(
  { id, profileId }: MediaItem,
  scope: { filter: MediaFilter } | { day: LocalDay },
): void {
  router.navigate({ pathname: "/media/[id]", params: { id, profileId, ...scope } });
}
