import { type GeoCoordinates, normalizeAddressText } from "@fondly/api-contract";
import { chunk } from "es-toolkit";
import type pg from "pg";

import { type Queryable, runTransaction } from "../database";
import { type HouseNumber, splitWords } from "./address-format";

export interface House extends GeoCoordinates, HouseNumber {
  postcode: string;
}

/** A street, venue or town. */
export interface Place extends GeoCoordinates {
  kind: "street" | "venue" | "town";
  name: string;
  detail: string;
  townName: string;
  countryCode: string;
  houses: House[];
}

export interface IndexedPlace extends Place {
  /** The part of the ranking score that is independent of the query; about 0 to 2.5. */
  importance: number;
  postcodes: string[];
  /** Words that a query may add to the name, such as the town and the country. */
  contextText: string;
}

const BATCH_SIZE = 2000;
// "Hauptstraße" and "l'Église" are also typed as two words.
const COMPOUND_BOUNDARY_PATTERN = /(?<=\p{L}{3})(?=(stra(ß|ss)e|gasse|platz|allee|weg)$)|['’](?=\p{L}{3})/gu;

const INSERT_PLACES_SQL = `
  WITH input AS MATERIALIZED (
    SELECT nextval('geo_places_id_seq') AS id, *
    FROM json_to_recordset($2) AS place (
      kind text, lat float8, lng float8, importance real, name text, detail text, "townName" text,
      "countryCode" text, "nameKey" text, "nameTerms" text[], "allTerms" text[], houses json
    )
  ), inserted_places AS (
    INSERT INTO geo_places (
      id, region_id, kind, lat, lng, importance, name, detail, town_name,
      country_code, name_key, name_terms, all_terms
    )
    SELECT id, $1, kind, lat, lng, importance, name, detail, "townName",
      "countryCode", "nameKey", array_to_tsvector("nameTerms"), array_to_tsvector("allTerms")
    FROM input
  ), inserted_words AS (
    INSERT INTO geo_words SELECT DISTINCT unnest("allTerms") FROM input ON CONFLICT DO NOTHING
  )
  INSERT INTO geo_houses (street_id, lat, lng, number_value, number_key, number_label, postcode)
  SELECT input.id, house.*
  FROM input, json_to_recordset(houses) AS house (
    lat float8, lng float8, value integer, key text, label text, postcode text
  )`;

function serializePlace({ postcodes, contextText, ...place }: IndexedPlace): object {
  const postcodeTerms = postcodes.map(splitWords).flatMap((words) => [...words, words.join("")]);
  const compoundTerms = splitWords(place.name.replace(COMPOUND_BOUNDARY_PATTERN, " "));
  const nameTerms = [...new Set([...splitWords(place.name), ...compoundTerms, ...postcodeTerms])].filter(
    Boolean,
  );
  // Otherwise the typed word "street" would match every place in a district such as "St Albans".
  const contextTerms = splitWords(contextText).map((word) => (word === "st" ? "saint" : word));
  const allTerms = [...nameTerms, ...contextTerms];
  return { ...place, nameKey: normalizeAddressText(place.name), nameTerms, allTerms };
}

/** Inserts `places` with their houses and dictionary words. `regionId` is null for the bundled towns. */
export async function insertPlaces(
  client: Queryable,
  regionId: string | null,
  places: IndexedPlace[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const batches = chunk(places, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    await client.query(INSERT_PLACES_SQL, [regionId, JSON.stringify(batch.map(serializePlace))]);
    onProgress?.((batchIndex + 1) / batches.length);
  }
}

/** Runs `operation` in a transaction that excludes other writers of map data. Readers are never blocked. */
export function runGeoTransaction<Result>(
  pool: pg.Pool,
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('fondly.geo'))");
    const result = await operation(client);
    // Each search scans the whole pending list of a GIN index.
    await client.query("SELECT gin_clean_pending_list('geo_places_terms_index')");
    await client.query("ANALYZE geo_places, geo_houses, geo_words");
    return result;
  });
}
