import type { ZodiacSign } from "./zodiac";

export interface GalleryCard {
  id: string;
  name: string;
  coverPath: string | null;
  zodiac: ZodiacSign | null;
  archived: boolean;
  compatibility: number | null;
  doneDateCount: number;
  greenFlagCount: number;
  redFlagCount: number;
  /** The wall-clock start of the next planned date, as a timestamp with a UTC offset of 0. */
  nextDateWallClock: number | null;
  /** The text that a search found. Null without a search, and when the name matched. */
  matchedText: string | null;
}

/** Percentages, both included. */
export interface ScoreRange {
  min: number;
  max: number;
}

export interface GalleryFilter {
  isUpcomingOnly: boolean;
  isArchivedOnly: boolean;
  zodiacSigns: ZodiacSign[];
  scoreRanges: ScoreRange[];
}

export type GallerySort = "recent" | "score" | "name";

export interface GalleryView {
  searchText: string;
  filter: GalleryFilter;
  sort: GallerySort;
  /** Grows by a page whenever the user scrolls near the end. */
  maxCardCount: number;
}

export const GALLERY_PAGE_SIZE = 100;

export const EMPTY_FILTER: GalleryFilter = {
  isUpcomingOnly: false,
  isArchivedOnly: false,
  zodiacSigns: [],
  scoreRanges: [],
};

export const DEFAULT_GALLERY_VIEW: GalleryView = {
  searchText: "",
  filter: EMPTY_FILTER,
  sort: "recent",
  maxCardCount: GALLERY_PAGE_SIZE,
};

export function isFilterEmpty({
  isUpcomingOnly,
  isArchivedOnly,
  zodiacSigns,
  scoreRanges,
}: GalleryFilter): boolean {
  return !isUpcomingOnly && !isArchivedOnly && zodiacSigns.length === 0 && scoreRanges.length === 0;
}
