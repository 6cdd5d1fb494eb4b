import type { GeoCoordinates } from "@fondly/api-contract";

import type { Queryable } from "../database";
import type { Place } from "./places";

export interface Region {
  id: string;
  name: string;
  streetCount: number;
  addressCount: number;
  venueCount: number;
  hasRoadGraph: boolean;
}

// Roads extend past the outermost named place. The bounds only select graphs; the engine decides coverage.
const BOUNDS_MARGIN_DEGREES = 1;

function formatBounds(places: Place[]): string {
  const lats = Float64Array.from(places, (place) => place.lat).sort();
  const lngs = Float64Array.from(places, (place) => place.lng).sort();
  const formatCorner = (index: number, margin: number): string =>
    `(${(lngs.at(index) ?? 0) + margin},${(lats.at(index) ?? 0) + margin})`;
  return `${formatCorner(0, -BOUNDS_MARGIN_DEGREES)},${formatCorner(-1, BOUNDS_MARGIN_DEGREES)}`;
}

/** Inserts the row that describes `places`, without the places themselves. */
export async function insertRegion(
  database: Queryable,
  { id, name, hasRoadGraph }: Pick<Region, "id" | "name" | "hasRoadGraph">,
  places: Place[],
): Promise<Region> {
  const streetCount = places.filter((place) => place.kind === "street").length;
  const venueCount = places.filter((place) => place.kind === "venue").length;
  const addressCount = places.reduce((sum, place) => sum + place.houses.length, 0);
  await database.query(
    `INSERT INTO geo_regions (id, name, bounds, street_count, address_count, venue_count, has_road_graph)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, name, formatBounds(places), streetCount, addressCount, venueCount, hasRoadGraph],
  );
  return { id, name, streetCount, addressCount, venueCount, hasRoadGraph };
}

/** Deletes the region called `name` with its places, and returns its id, or null if there is none. */
export async function deleteRegion(database: Queryable, name: string): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    "DELETE FROM geo_regions WHERE name = $1 RETURNING id",
    [name],
  );
  return rows[0]?.id ?? null;
}

export async function listRegions(database: Queryable): Promise<(Region & { importedAt: Date })[]> {
  const { rows } = await database.query<Region & { importedAt: Date }>(
    `SELECT id, name, street_count AS "streetCount", address_count AS "addressCount",
       venue_count AS "venueCount", has_road_graph AS "hasRoadGraph", imported_at AS "importedAt"
     FROM geo_regions ORDER BY name`,
  );
  return rows;
}

/** Returns the regions around both points, largest first: a smaller extract may cut off the best road. */
export async function listEnclosingRegionIds(
  database: Queryable,
  from: GeoCoordinates,
  to: GeoCoordinates,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM geo_regions
     WHERE bounds @> point($1, $2) AND bounds @> point($3, $4)
     ORDER BY street_count DESC, imported_at DESC`,
    [from.lng, from.lat, to.lng, to.lat],
  );
  return rows.map((row) => row.id);
}
