import { calculateCompatibilityFromTotals, type RatingTotals } from "@/domain/compatibility";
import type { GalleryCard, GalleryFilter, GallerySort, GalleryView } from "@/domain/gallery";
import { normalizeSearchText } from "@/domain/search";

import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";

type GalleryRow = Omit<GalleryCard, "archived" | "compatibility"> & RatingTotals & { archived: number };

// These fragments refer to the current row of `profiles` and to the columns of `input` in `listGalleryCards`.
const OWN_DATES = "FROM date_entries WHERE profileId = profiles.id AND deletedAt IS NULL";
const OWN_FLAGS = "FROM flags WHERE profileId = profiles.id AND deletedAt IS NULL";
const OWN_RATINGS = `FROM ratings CROSS JOIN criteria ON criteria.id = criterionId
  WHERE profileId = profiles.id AND ratings.deletedAt IS NULL AND criteria.deletedAt IS NULL`;
const UPCOMING_DATES = `${OWN_DATES} AND status = 'planned' AND startAt >= upcomingFrom`;
const UNROUNDED_PERCENTAGE = `(SELECT 10.0 * sum(score * weight) / sum(weight) ${OWN_RATINGS})`;

const SORT_ORDERS: Record<GallerySort, string> = {
  recent: `coalesce((SELECT max(startAt) ${OWN_DATES} AND status = 'done'), createdAt) DESC`,
  score: `${UNROUNDED_PERCENTAGE} DESC NULLS LAST`,
  name: "searchName",
};

// instr, unlike LIKE, has no wildcards.
const MATCHES_SEARCH = `(instr(searchName, query) OR instr(searchText, query) OR instr('@' || instagram, query)
  OR id IN (SELECT profileId FROM flags WHERE deletedAt IS NULL AND instr(searchText, (SELECT query FROM input)))
  OR id IN (SELECT profileId FROM date_entries WHERE deletedAt IS NULL AND instr(searchText, (SELECT query FROM input))))`;

// Every name contains the empty query.
const MATCHED_TEXT = `CASE
  WHEN instr(searchName, query) THEN NULL
  WHEN instr(searchText, query) THEN notes
  ELSE coalesce(
    (SELECT text ${OWN_FLAGS} AND instr(searchText, query)),
    (SELECT notes ${OWN_DATES} AND instr(searchText, query)),
    '@' || instagram)
  END`;

function listConditions(
  { isArchivedOnly, isUpcomingOnly, zodiacSigns, scoreRanges }: GalleryFilter,
  isSearching: boolean,
): string[] {
  // A search includes archived people.
  const conditions = ["deletedAt IS NULL"];
  if (isSearching) conditions.push(MATCHES_SEARCH);
  if (isArchivedOnly) conditions.push("archived");
  if (!isArchivedOnly && !isSearching) conditions.push("NOT archived");
  if (isUpcomingOnly) conditions.push(`EXISTS (SELECT 1 ${UPCOMING_DATES})`);
  if (zodiacSigns.length > 0) conditions.push("zodiac IN (SELECT value FROM json_each(zodiacSigns))");
  if (scoreRanges.length > 0) {
    conditions.push(`EXISTS (SELECT 1 FROM json_each(scoreRanges)
      WHERE round(${UNROUNDED_PERCENTAGE}) BETWEEN value ->> 'min' AND value ->> 'max')`);
  }
  return conditions;
}

/** Returns the first cards of `view`, name matches first. Planned dates from `upcomingFrom` on are upcoming. */
export async function listGalleryCards(
  reader: Reader,
  { searchText, filter, sort, maxCardCount }: GalleryView,
  upcomingFrom: number,
): Promise<GalleryCard[]> {
  const query = normalizeSearchText(searchText);
  const order = `instr(searchName, query) = 0, ${SORT_ORDERS[sort]}, id`;

  // The page is chosen first, so that the costly columns are computed for its rows alone.
  const rows = await reader.selectRows<GalleryRow>(
    `WITH input (query, upcomingFrom, zodiacSigns, scoreRanges) AS (VALUES (?, ?, ?, ?)),
     page AS (
       SELECT id FROM input JOIN profiles
       WHERE ${listConditions(filter, query !== "").join(" AND ")}
       ORDER BY ${order} LIMIT ?
     )
     SELECT id, name, zodiac, archived, ${COVER_PATH_SQL} AS coverPath, ${MATCHED_TEXT} AS matchedText,
       (SELECT total(score * weight) ${OWN_RATINGS}) AS weightedScoreSum,
       (SELECT total(weight) ${OWN_RATINGS}) AS weightSum,
       (SELECT count(*) ${OWN_DATES} AND status = 'done') AS doneDateCount,
       (SELECT startAt + utcOffsetMinutes * 60000 ${UPCOMING_DATES} ORDER BY startAt) AS nextDateWallClock,
       (SELECT count(*) ${OWN_FLAGS} AND kind = 'green') AS greenFlagCount,
       (SELECT count(*) ${OWN_FLAGS} AND kind = 'red') AS redFlagCount
     FROM input JOIN profiles WHERE id IN page ORDER BY ${order}`,
    [
      query,
      upcomingFrom,
      JSON.stringify(filter.zodiacSigns),
      JSON.stringify(filter.scoreRanges),
      maxCardCount,
    ],
  );
  return rows.map(({ archived, weightedScoreSum, weightSum, ...card }) => ({
    ...card,
    archived: archived === 1,
    compatibility: calculateCompatibilityFromTotals({ weightedScoreSum, weightSum }),
  }));
}

export interface JournalTotals {
  profileCount: number;
  doneDateCount: number;
}

export async function readJournalTotals(reader: Reader): Promise<JournalTotals> {
  const [totals] = await reader.selectRows<JournalTotals>(
    `SELECT count(*) AS profileCount, total((SELECT count(*) ${OWN_DATES} AND status = 'done')) AS doneDateCount
     FROM profiles WHERE deletedAt IS NULL`,
  );
  return totals ?? { profileCount: 0, doneDateCount: 0 };
}
