import type { MediaType } from "./media";
import { formatCount } from "./text-format";

export const MEDIA_TYPE_NAMES: Record<MediaType, string> = {
  photo: "Photo",
  video: "Video",
  screenshot: "Screenshot",
};

/** Returns "1 photo" or "3 videos", or "4 items" when the types differ. */
export function formatMediaCount(items: { type: MediaType }[]): string {
  const [type = "item", ...otherTypes] = new Set(items.map((item) => item.type));
  return formatCount(items.length, otherTypes.length > 0 ? "item" : type);
}

/** Returns "0:07" or "12:30". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
