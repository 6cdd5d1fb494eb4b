// Every order here ends in a unique key, so the result does not depend on the order of the input.
import { type EarnedBadge, getEarnedDay } from "./earned-badge";
import type { FlagKind } from "./flag";
import { type LocalDay, splitLocalDay } from "./local-time";
import { WRAPPED_PAYLOAD_VERSION, type WrappedPayload } from "./wrapped-payload";

export interface WrappedDate {
  id: string;
  profileId: string;
  startAt: number;
  localDay: LocalDay;
  rating: number | null;
  placeId: string | null;
  placeKey: string | null;
}

export interface WrappedProfile {
  id: string;
  createdAt: number;
  compatibility: number | null;
  /** The day of the first done date in any year. */
  firstDateDay: LocalDay;
}

export interface WrappedFlag {
  id: string;
  kind: FlagKind;
  notedAt: number;
}

export interface WrappedInput {
  year: number;
  /** The done dates of `year`. */
  dates: WrappedDate[];
  /** The profiles of `dates`. */
  profiles: WrappedProfile[];
  /** The flags noted in `year`. */
  flags: WrappedFlag[];
  /** The badges of all years, one for each code. */
  badges: EarnedBadge[];
}

const RANKING_LENGTH = 5;
const UNRATED_SORT_VALUE = -1;

/** Compares by code unit. `localeCompare` differs between devices. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function countByKey<Key>(keys: Key[]): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

function countDatesByMonth(dates: WrappedDate[]): number[] {
  const counts = countByKey(dates.map(({ localDay }) => splitLocalDay(localDay).month));
  return Array.from({ length: 12 }, (_, index) => counts.get(index + 1) ?? 0);
}

function rankPeople({ dates, profiles }: WrappedInput): WrappedPayload["topPeople"] {
  const dateCounts = countByKey(dates.map(({ profileId }) => profileId));
  const getDateCount = (profileId: string): number => dateCounts.get(profileId) ?? 0;
  return [...profiles]
    .sort(
      (first, second) =>
        (second.compatibility ?? UNRATED_SORT_VALUE) - (first.compatibility ?? UNRATED_SORT_VALUE) ||
        getDateCount(second.id) - getDateCount(first.id) ||
        first.createdAt - second.createdAt ||
        compareText(first.id, second.id),
    )
    .slice(0, RANKING_LENGTH)
    .map(({ id, compatibility }) => ({ profileId: id, compatibility, dateCount: getDateCount(id) }));
}

/** Rows that share a `placeKey` are one place, which takes the id of its first visit. */
function rankPlaces(chronologicalDates: WrappedDate[]): WrappedPayload["topPlaces"] {
  const placesByKey = new Map<string, { placeId: string; firstVisitAt: number; visitCount: number }>();
  for (const { placeId, placeKey, startAt } of chronologicalDates) {
    if (placeId === null || placeKey === null) continue;
    const place = placesByKey.get(placeKey) ?? { placeId, firstVisitAt: startAt, visitCount: 0 };
    place.visitCount += 1;
    placesByKey.set(placeKey, place);
  }
  return [...placesByKey.values()]
    .sort(
      (first, second) =>
        second.visitCount - first.visitCount ||
        first.firstVisitAt - second.firstVisitAt ||
        compareText(first.placeId, second.placeId),
    )
    .map(({ placeId, visitCount }) => ({ placeId, visitCount }));
}

/** Returns the earliest date with the highest rating, or null when no date is rated. */
function selectBestDate(chronologicalDates: WrappedDate[]): WrappedPayload["bestDate"] {
  let bestDate: WrappedPayload["bestDate"] = null;
  for (const { id, profileId, placeId, localDay, rating } of chronologicalDates) {
    if (rating !== null && (bestDate === null || rating > bestDate.rating)) {
      bestDate = { dateId: id, profileId, placeId, localDay, rating };
    }
  }
  return bestDate;
}

function listNewFaces({ year, profiles }: WrappedInput): WrappedPayload["newFaces"] {
  return profiles
    .filter(({ firstDateDay }) => splitLocalDay(firstDateDay).year === year)
    .sort(
      (first, second) =>
        compareText(first.firstDateDay, second.firstDateDay) ||
        first.createdAt - second.createdAt ||
        compareText(first.id, second.id),
    )
    .map(({ id, firstDateDay }) => ({ profileId: id, firstDateDay }));
}

export function computeWrapped(input: WrappedInput): WrappedPayload {
  const { year, dates, profiles, flags, badges } = input;
  const chronologicalDates = [...dates].sort(
    (first, second) => first.startAt - second.startAt || compareText(first.id, second.id),
  );
  const places = rankPlaces(chronologicalDates);
  const greenFlags = flags
    .filter(({ kind }) => kind === "green")
    .sort((first, second) => first.notedAt - second.notedAt || compareText(first.id, second.id));

  return {
    version: WRAPPED_PAYLOAD_VERSION,
    year,
    dateCount: dates.length,
    dateCountsByMonth: countDatesByMonth(dates),
    personCount: profiles.length,
    topPeople: rankPeople(input),
    bestDate: selectBestDate(chronologicalDates),
    placeCount: places.length,
    topPlaces: places.slice(0, RANKING_LENGTH),
    greenFlagCount: greenFlags.length,
    redFlagCount: flags.length - greenFlags.length,
    latestGreenFlagId: greenFlags.at(-1)?.id ?? null,
    newFaces: listNewFaces(input),
    badgeCodes: badges
      .filter((badge) => splitLocalDay(getEarnedDay(badge)).year === year)
      .map(({ code }) => code)
      .sort(compareText),
  };
}
