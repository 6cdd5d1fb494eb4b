import { z } from "zod";

import { mediaFieldsSchema, type MediaItem } from "./media";

export interface ProfileMedia {
  profileName: string;
  /** The chosen cover while it is visible, or else the first photo. */
  coverMediaId: string | null;
  items: MediaItem[];
}

/** "header" is what the top of a profile shows: the cover, then the other photos. */
export const mediaFilterSchema = z.enum(["all", "header", ...mediaFieldsSchema.shape.type.options]);
export type MediaFilter = z.infer<typeof mediaFilterSchema>;

export function filterMedia({ items, coverMediaId }: ProfileMedia, filter: MediaFilter): MediaItem[] {
  if (filter === "all") return items;
  if (filter !== "header") return items.filter(({ type }) => type === filter);
  return [
    ...items.filter(({ id }) => id === coverMediaId),
    ...items.filter(({ id, type, thumbnailUri }) => id !== coverMediaId && type === "photo" && thumbnailUri),
  ];
}
