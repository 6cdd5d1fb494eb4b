import { type GeoCoordinates, MAX_SUGGESTION_COUNT } from "@fondly/api-contract";

import type { Queryable } from "../../database";
import type { HouseNumber } from "../address-format";
import { KM_PER_DEGREE } from "../geometry";
import type { House, Place } from "../places";
import type { Interpretation, QueryTerm } from "./parse-query";
import { isStreetType } from "./vocabulary";

export interface SearchContext {
  database: Queryable;
  text: string;
  near?: GeoCoordinates;
}

/** A matching place. `houses` holds those closest to the typed house number, best first. */
export interface Candidate extends Place {
  id: number;
  nameKey: string;
  /** Importance, less a penalty for the distance from `near`. */
  baseScore: number;
}

const MAX_CANDIDATE_COUNT = 40;
const MAX_HOUSES_PER_STREET = 4;

// In each statement that uses this, $1 and $2 are the latitude and longitude of `near`, or null.
const DISTANCE_PENALTY_SQL = `coalesce(
  0.8 * log(1 + ${KM_PER_DEGREE} * (point(lat - $1, (lng - $2) * cosd($1)) <-> point(0, 0))), 0)`;
const CANDIDATE_COLUMNS_SQL = `id, kind, name, name_key AS "nameKey", detail, town_name AS "townName",
  country_code AS "countryCode", lat, lng, '[]'::json AS houses,
  importance - ${DISTANCE_PENALTY_SQL} AS "baseScore"`;

/** Words hold only letters and digits after normalization, so none can end its quotes or act as an operator. */
function formatTsquery(terms: QueryTerm[], operator: "&" | "|"): string {
  return terms
    .map(({ word, synonyms, isPrefix, corrections, prefixCorrections }) => [
      ...[...synonyms, ...corrections].map((lexeme) => `'${lexeme}'`),
      ...(isPrefix ? [word, ...prefixCorrections] : []).map((lexeme) => `'${lexeme}':*`),
    ])
    .map((alternatives) => `(${alternatives.join("|")})`)
    .join(operator);
}

/** The order only selects the candidates, with a cheap approximation of the score in ranking.ts. */
async function findPlacesByTerms(
  { database, near }: SearchContext,
  { terms, houseNumber }: Interpretation,
): Promise<Candidate[]> {
  // Otherwise "Beechwood Road" would match every road in the district of Beechwood.
  const distinctiveTerms = terms.filter((term, index) => index === 0 || !isStreetType(term.word));
  const completeTerms = terms.map((term) => ({ ...term, isPrefix: false }));
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS_SQL} FROM geo_places WHERE id = ANY(ARRAY(
       SELECT id FROM geo_places
       WHERE name_terms @@ $3::tsquery AND ($4::tsquery IS NULL OR all_terms @@ $4) AND (kind = 'street' OR $5)
       ORDER BY importance - ${DISTANCE_PENALTY_SQL} - 0.05::float8 * octet_length(name_key)
         + starts_with(name_key, $6)::integer
         + 2 * ((name_terms @@ $7::tsquery)::integer + coalesce(name_terms @@ $4, true)::integer) DESC
       LIMIT ${MAX_CANDIDATE_COUNT}
     ))`,
    [
      near?.lat,
      near?.lng,
      formatTsquery(distinctiveTerms, "|"),
      terms.length > 1 ? formatTsquery(terms, "&") : null,
      houseNumber === null,
      terms[0]?.word,
      formatTsquery(completeTerms, "&"),
    ],
  );
  return rows;
}

async function findStreetsByHouseNumber(
  { database, near }: SearchContext,
  { key }: HouseNumber,
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS_SQL} FROM geo_places WHERE id = ANY(ARRAY(
       SELECT street_id FROM geo_houses WHERE number_key = $3
       ORDER BY ${DISTANCE_PENALTY_SQL} LIMIT ${MAX_SUGGESTION_COUNT}
     ))`,
    [near?.lat, near?.lng, key],
  );
  return rows;
}

async function attachHouses(
  database: Queryable,
  streets: Candidate[],
  { key, value, isPrefix }: HouseNumber & { isPrefix: boolean },
): Promise<Candidate[]> {
  const { rows } = await database.query<House & { streetId: number }>(
    `SELECT street_id AS "streetId", number_label AS label, number_key AS key, number_value AS value,
       postcode, lat, lng
     FROM unnest($1::bigint[]) AS street (id), LATERAL (
       (SELECT * FROM geo_houses WHERE street_id = street.id
        ORDER BY number_key = $2 DESC, replace(number_key, ' ', '') = $2 DESC, abs(number_value - $3), number_key
        LIMIT ${MAX_HOUSES_PER_STREET})
       UNION
       (SELECT * FROM geo_houses WHERE $4 AND street_id = street.id AND left(number_key, length($2)) = $2
        ORDER BY number_value LIMIT ${MAX_HOUSES_PER_STREET})
     ) AS house
     ORDER BY abs(number_value - $3), number_key`,
    [streets.map((street) => street.id), key, value, isPrefix],
  );
  return streets.map((street) => ({ ...street, houses: rows.filter((row) => row.streetId === street.id) }));
}

export async function findCandidates(
  context: SearchContext,
  interpretation: Interpretation,
): Promise<Candidate[]> {
  const { terms, houseNumber } = interpretation;
  const places =
    houseNumber && terms.length === 0
      ? await findStreetsByHouseNumber(context, houseNumber)
      : await findPlacesByTerms(context, interpretation);
  return houseNumber && places.length > 0 ? attachHouses(context.database, places, houseNumber) : places;
}

/** Of the towns named one of `nameKeys`, returns those whose name, state and country cover most `words`. */
export async function findTownsByName(
  { database, near }: SearchContext,
  nameKeys: string[],
  words: string[],
): Promise<Candidate[]> {
  const { rows } = await database.query<Candidate>(
    `SELECT ${CANDIDATE_COLUMNS_SQL} FROM geo_places
     WHERE kind = 'town' AND name_key = ANY($3)
     ORDER BY length(all_terms) - length(ts_delete(all_terms, $4::text[])) DESC
     FETCH FIRST 1 ROW WITH TIES`,
    [near?.lat, near?.lng, nameKeys, words],
  );
  return rows.sort((first, second) => second.baseScore - first.baseScore);
}
