import type { PastPlace } from "@/domain/place-suggestions";
import { normalizeSearchText } from "@/domain/search";

import { COUNTED_DATES_SQL } from "./counted-rows";
import type { Reader } from "./database";

const MAX_PAST_PLACE_COUNT = 3;

// A place's key is its name, a line feed and its address. A word matches anywhere in the name, which some scripts
// write without spaces, or at the start of a word of the address. Apostrophes are ignored.
const MATCHING_PLACES_SQL = `
  SELECT * FROM (SELECT *, replace(placeKey, '''', '') AS searchKey FROM places WHERE deletedAt IS NULL)
  WHERE NOT EXISTS (
    SELECT 1 FROM json_each(?)
    WHERE instr(searchKey, value) NOT BETWEEN 1 AND instr(searchKey, char(10))
      AND NOT instr(replace(searchKey, char(10), ' '), ' ' || value)
  )`;

async function listPersonNames(reader: Reader, placeKey: string): Promise<string[]> {
  const rows = await reader.selectRows<{ name: string }>(
    `SELECT profiles.name FROM (${COUNTED_DATES_SQL}) AS dates JOIN profiles ON profiles.id = dates.profileId
     WHERE dates.placeId IN (SELECT id FROM places WHERE placeKey = ? AND deletedAt IS NULL)
     GROUP BY dates.profileId ORDER BY max(dates.startAt) DESC, dates.profileId`,
    [placeKey],
  );
  return rows.map(({ name }) => name);
}

/**
 * Returns the places of done dates that match every word of `searchText`, which may be empty. Names that start with
 * it come first, then the most visited, then the most recent.
 */
export async function listPastPlaces(reader: Reader, searchText: string): Promise<PastPlace[]> {
  const words = normalizeSearchText(searchText).replaceAll("'", "").split(/[ ,]+/).filter(Boolean);
  // With a single max(), SQLite reads the other columns from the row that holds the maximum.
  const rows = await reader.selectRows<Omit<PastPlace, "personNames"> & { placeKey: string }>(
    `WITH matches AS (${MATCHING_PLACES_SQL}),
     visits AS (
       SELECT placeId, count(*) AS dateCount, max(startAt) AS lastStartAt FROM (${COUNTED_DATES_SQL})
       WHERE placeId IN (SELECT id FROM matches) GROUP BY placeId
     )
     SELECT placeKey, name, address, lat, lng, sum(dateCount) AS visitCount
     FROM visits JOIN matches ON matches.id = placeId
     GROUP BY placeKey
     ORDER BY instr(searchKey, ?) = 1 DESC, visitCount DESC, max(lastStartAt) DESC, placeKey
     LIMIT ${MAX_PAST_PLACE_COUNT}`,
    [JSON.stringify(words), words.join(" ")],
  );

  const pastPlaces: PastPlace[] = [];
  for (const { placeKey, ...place } of rows) {
    pastPlaces.push({ ...place, personNames: await listPersonNames(reader, placeKey) });
  }
  return pastPlaces;
}
