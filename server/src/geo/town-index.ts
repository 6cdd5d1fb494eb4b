import type pg from "pg";

import type { Queryable } from "../database";
import { type IndexedPlace, insertPlaces, runGeoTransaction } from "./places";
import { formatTownDetail, readWorldTowns, type Town } from "./world-towns";

const COUNTRY_ALIASES: Record<string, string> = { AE: "UAE", GB: "UK Great Britain", US: "USA of America" };
const MIN_RANKED_POPULATION = 1000;

/** Returns the names and abbreviations of the state and country of `town`. */
export function formatTownContext(town: Town): string {
  // A numeric code is internal to GeoNames, and would match house numbers.
  const stateAbbreviation = /^[A-Z]+$/.test(town.stateCode) ? town.stateCode : "";
  const countryAliases = COUNTRY_ALIASES[town.countryCode] ?? "";
  return [town.stateName, stateAbbreviation, town.countryName, town.countryCode, countryAliases].join(" ");
}

export function convertTownToPlace(town: Town): IndexedPlace {
  return {
    kind: "town",
    name: town.name,
    detail: formatTownDetail(town),
    townName: town.name,
    countryCode: town.countryCode,
    lat: town.lat,
    lng: town.lng,
    importance: Math.log10(Math.max(1, town.population / MIN_RANKED_POPULATION)) / 2,
    houses: [],
    postcodes: [],
    contextText: formatTownContext(town),
  };
}

export async function hasWorldTowns(database: Queryable): Promise<boolean> {
  const { rows } = await database.query(
    "SELECT FROM geo_places WHERE kind = 'town' AND region_id IS NULL LIMIT 1",
  );
  return rows.length > 0;
}

/** Indexes the world's towns, unless the database has them. To refresh them, delete them in a migration. */
export async function indexWorldTowns(pool: pg.Pool): Promise<void> {
  // Checked before the lock too, so that an instance starts without waiting for a running import.
  if (await hasWorldTowns(pool)) {
    return;
  }
  await runGeoTransaction(pool, async (client) => {
    if (!(await hasWorldTowns(client))) {
      await insertPlaces(client, null, readWorldTowns().map(convertTownToPlace));
    }
  });
}
