import type { UnsyncedCounts } from "@/db/unsynced-counts";
import { formatCount } from "@/domain/text-format";

export function formatMediaCount(mediaCount: number): string {
  return formatCount(mediaCount, "photo or video", "photos or videos");
}

/** Returns "2 changes and 1 photo or video", or null when the account holds everything. */
export function describeUnsyncedItems({ changeCount, mediaNotBackedUpCount }: UnsyncedCounts): string | null {
  const descriptions = [
    changeCount > 0 && formatCount(changeCount, "change"),
    mediaNotBackedUpCount > 0 && formatMediaCount(mediaNotBackedUpCount),
  ];
  return descriptions.filter(Boolean).join(" and ") || null;
}
