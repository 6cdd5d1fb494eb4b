import {
  computeWrapped,
  type WrappedDate,
  type WrappedFlag,
  type WrappedInput,
  type WrappedProfile,
} from "@/domain/wrapped";
import { parseWrappedPayload, type WrappedPayload } from "@/domain/wrapped-payload";
import type { WrappedStory } from "@/domain/wrapped-story";

import { listEarnedBadges } from "./badges";
import { COUNTED_DATES_SQL, COUNTED_FLAGS_SQL } from "./counted-rows";
import type { Reader, Transaction } from "./database";
import { readCompatibilities } from "./ratings";
import { readStoryDetails } from "./wrapped-details";
import { findSavedYear, insertSavedYear } from "./wrapped-years";

export interface PastYear {
  year: number;
  /** Null until the year is frozen. */
  savedAt: number | null;
}

export type StoryFailure = "notFound" | "newerVersion" | "corrupt";
export type StoryResult = { status: "ready"; story: WrappedStory } | { status: StoryFailure };

/** Returns each year before `currentYear` that has a done date, a flag or a saved copy, latest first. */
export function listPastYears(reader: Reader, currentYear: number): Promise<PastYear[]> {
  // `firstDays` seeks the first date of each year in the index, instead of reading every date.
  return reader.selectRows(
    `WITH RECURSIVE firstDays (day) AS (
       SELECT min(localDay) FROM (${COUNTED_DATES_SQL})
       UNION
       SELECT (SELECT min(localDay) FROM (${COUNTED_DATES_SQL}) WHERE localDay > substr(day, 1, 4) || '-12-31')
       FROM firstDays WHERE day IS NOT NULL
     )
     SELECT year, savedAt
     FROM (SELECT CAST(substr(day, 1, 4) AS INTEGER) AS year FROM firstDays
           UNION SELECT DISTINCT CAST(substr(localDay, 1, 4) AS INTEGER) FROM (${COUNTED_FLAGS_SQL})
           UNION SELECT year FROM wrapped_years)
     LEFT JOIN wrapped_years USING (year)
     WHERE year < ? ORDER BY year DESC`,
    [currentYear],
  );
}

/** Returns true when `year` is in the menu and has no saved copy yet. */
export async function isUnsavedPastYear(reader: Reader, year: number, currentYear: number): Promise<boolean> {
  const pastYears = await listPastYears(reader, currentYear);
  return pastYears.some((pastYear) => pastYear.year === year && pastYear.savedAt === null);
}

export async function readWrappedInput(reader: Reader, year: number): Promise<WrappedInput> {
  const dayRange = [`${year}-01-01`, `${year}-12-31`];
  const dates = await reader.selectRows<WrappedDate>(
    `SELECT dates.id, profileId, startAt, localDay, rating, places.id AS placeId, placeKey
     FROM (${COUNTED_DATES_SQL}) AS dates LEFT JOIN places ON places.id = dates.placeId
     WHERE localDay BETWEEN ? AND ?`,
    dayRange,
  );
  const profiles = await reader.selectRows<Omit<WrappedProfile, "compatibility">>(
    `SELECT id, createdAt,
       (SELECT min(localDay) FROM (${COUNTED_DATES_SQL}) WHERE profileId = profiles.id) AS firstDateDay
     FROM profiles WHERE id IN (SELECT profileId FROM (${COUNTED_DATES_SQL}) WHERE localDay BETWEEN ? AND ?)`,
    dayRange,
  );
  const flags = await reader.selectRows<WrappedFlag>(
    `SELECT id, kind, notedAt FROM (${COUNTED_FLAGS_SQL}) WHERE localDay BETWEEN ? AND ?`,
    dayRange,
  );
  const compatibilities = await readCompatibilities(reader);
  return {
    year,
    dates,
    profiles: profiles.map((profile) => ({
      ...profile,
      compatibility: compatibilities.get(profile.id) ?? null,
    })),
    flags,
    badges: await listEarnedBadges(reader),
  };
}

/** Saves `year` permanently. Returns false, and keeps the copy, when one of any version exists. */
export async function freezeYear(transaction: Transaction, year: number): Promise<boolean> {
  const payload = JSON.stringify(computeWrapped(await readWrappedInput(transaction, year)));
  return insertSavedYear(transaction, { year, payload, savedAt: transaction.now });
}

async function createStoryResult(
  reader: Reader,
  payload: WrappedPayload,
  state: WrappedStory["state"],
): Promise<StoryResult> {
  return { status: "ready", story: { ...payload, ...(await readStoryDetails(reader, payload)), state } };
}

/** Reads a past year from its saved copy. The current year, and a past year without a copy, are computed. */
export async function readStory(reader: Reader, year: number, currentYear: number): Promise<StoryResult> {
  const savedYear = year < currentYear ? await findSavedYear(reader, year) : null;
  if (savedYear) {
    const result = parseWrappedPayload(savedYear.payload);
    return result.status === "valid" ? createStoryResult(reader, result.payload, "saved") : result;
  }

  const isInProgress = year === currentYear;
  if (!isInProgress && !(await isUnsavedPastYear(reader, year, currentYear))) return { status: "notFound" };
  const payload = computeWrapped(await readWrappedInput(reader, year));
  return createStoryResult(reader, payload, isInProgress ? "inProgress" : "unsaved");
}
