import type { ZodiacSign } from "./zodiac";

export interface GalleryProfile {
  id: string;
  name: string;
  searchName: string;
  coverPath: string | null;
  zodiac: ZodiacSign | null;
  archived: boolean;
  compatibility: number | null;
  doneDateCount: number;
  greenFlagCount: number;
  redFlagCount: number;
  /** The start of the last done date, or the profile's creation time when there is none. */
  lastActivityAt: number;
  /** The wall-clock start of the next planned date, as a timestamp with a UTC offset of 0. */
  nextDateWallClock: number | null;
}

export interface SearchMatch {
  /** The notes or flag that matched, or null when the name did. */
  matchedText: string | null;
}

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

export const EMPTY_FILTER: GalleryFilter = {
  isUpcomingOnly: false,
  isArchivedOnly: false,
  zodiacSigns: [],
  scoreRanges: [],
};

export function isFilterEmpty({
  isUpcomingOnly,
  isArchivedOnly,
  zodiacSigns,
  scoreRanges,
}: GalleryFilter): boolean {
  return !isUpcomingOnly && !isArchivedOnly && zodiacSigns.length === 0 && scoreRanges.length === 0;
}

function matchesFilter(
  { nextDateWallClock, zodiac, compatibility }: GalleryProfile,
  filter: GalleryFilter,
): boolean {
  if (filter.isUpcomingOnly && nextDateWallClock === null) return false;
  if (filter.zodiacSigns.length > 0 && !(zodiac && filter.zodiacSigns.includes(zodiac))) return false;
  if (filter.scoreRanges.length === 0) return true;
  return (
    compatibility !== null &&
    filter.scoreRanges.some(({ min, max }) => compatibility >= min && compatibility <= max)
  );
}

const COMPARATORS: Record<GallerySort, (first: GalleryProfile, second: GalleryProfile) => number> = {
  recent: (first, second) => second.lastActivityAt - first.lastActivityAt,
  score: (first, second) => (second.compatibility ?? -1) - (first.compatibility ?? -1),
  name: (first, second) =>
    Number(first.searchName > second.searchName) - Number(first.searchName < second.searchName),
};

interface GalleryView {
  filter: GalleryFilter;
  sort: GallerySort;
  /** By profile id, or null without a search. */
  searchMatches: ReadonlyMap<string, SearchMatch> | null;
}

/** Filters and sorts the gallery. A search includes archived people, and puts name matches first. */
export function selectGalleryProfiles(
  profiles: GalleryProfile[],
  { filter, sort, searchMatches }: GalleryView,
): GalleryProfile[] {
  const selectedProfiles = profiles
    .filter(({ id, archived }) =>
      searchMatches ? searchMatches.has(id) : !archived || filter.isArchivedOnly,
    )
    .filter((profile) => (profile.archived || !filter.isArchivedOnly) && matchesFilter(profile, filter))
    .sort(COMPARATORS[sort]);
  if (!searchMatches) return selectedProfiles;

  const isNameMatch = ({ id }: GalleryProfile): boolean => searchMatches.get(id)?.matchedText === null;
  return [
    ...selectedProfiles.filter(isNameMatch),
    ...selectedProfiles.filter((profile) => !isNameMatch(profile)),
  ];
}
