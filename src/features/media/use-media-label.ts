import { formatDay } from "@/domain/date-format";
import { getDeviceDay, getLocalDay } from "@/domain/local-time";
import type { MediaItem } from "@/domain/media";
import { MEDIA_TYPE_NAMES } from "@/domain/media-format";
import { useServices } from "@/services/services-context";

/** Returns an item's accessible name: "Photo, Jan 2". */
export function useMediaLabel({ type, capturedAt, utcOffsetMinutes }: MediaItem): string {
  const { clock } = useServices();
  const day = getLocalDay({ timestamp: capturedAt, utcOffsetMinutes });
  return `${MEDIA_TYPE_NAMES[type]}, ${formatDay(day, getDeviceDay(clock.now()), "short")}`;
}
