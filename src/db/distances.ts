import type { GeoCoordinates } from "@fondly/api-contract";

import { getCoordinates, HOME_ADDRESS_SETTING } from "@/domain/address";
import { splitIntoBatches } from "@/domain/batches";
import type { Distance } from "@/domain/distance";
import { DAY_MS } from "@/domain/local-time";

import type { Reader, Transaction } from "./database";
import { readSetting } from "./settings";

export interface Destination extends GeoCoordinates {
  profileId: string;
}

export interface ProfileDistance extends Destination, Distance {
  answeredAt: number | null;
}

/** The operator may import more roads, so a 404 is not final. */
const NO_ROUTE_RETENTION_MS = 14 * DAY_MS;
const INSERT_BATCH_SIZE = 100;

/** True for a distance between the current coordinates. Takes home's latitude and longitude as its parameters. */
const IS_CURRENT_SQL = `profiles.id = profileId AND homeLat = ? AND homeLng = ?
  AND profile_distances.lat = profiles.lat AND profile_distances.lng = profiles.lng`;

const DESTINATIONS_SQL = `SELECT profiles.id AS profileId, profiles.lat, profiles.lng
  FROM profiles LEFT JOIN profile_distances ON ${IS_CURRENT_SQL}
  WHERE deletedAt IS NULL AND profiles.lat IS NOT NULL AND profiles.lng IS NOT NULL`;

export async function readHomeCoordinates(reader: Reader): Promise<GeoCoordinates | null> {
  return getCoordinates(await readSetting(reader, HOME_ADDRESS_SETTING));
}

/** Returns null unless a distance is stored for `home` and the profile's current coordinates. */
export async function findDistance(
  reader: Reader,
  home: GeoCoordinates,
  profileId: string,
): Promise<Distance | null> {
  const [row] = await reader.selectRows<Omit<Distance, "isEstimate"> & { isEstimate: number }>(
    `SELECT driveKm, driveMinutes, isEstimate FROM profiles JOIN profile_distances ON ${IS_CURRENT_SQL}
     WHERE profiles.id = ?`,
    [home.lat, home.lng, profileId],
  );
  return row ? { ...row, isEstimate: row.isEstimate === 1 } : null;
}

export function listDestinationsWithoutDistance(
  reader: Reader,
  home: GeoCoordinates,
): Promise<Destination[]> {
  return reader.selectRows(`${DESTINATIONS_SQL} AND driveKm IS NULL`, [home.lat, home.lng]);
}

interface RouteQueueOptions {
  now: number;
  firstProfileIds: string[];
  lastProfileIds: string[];
  maxCount: number;
}

/** Returns the destinations to request a route for. Between the two given groups, recently edited ones come first. */
export function listDestinationsWithoutRoute(
  reader: Reader,
  home: GeoCoordinates,
  { now, firstProfileIds, lastProfileIds, maxCount }: RouteQueueOptions,
): Promise<Destination[]> {
  return reader.selectRows(
    `${DESTINATIONS_SQL} AND (answeredAt IS NULL OR (isEstimate AND answeredAt <= ?))
     ORDER BY profiles.id IN (SELECT value FROM json_each(?)), profiles.id IN (SELECT value FROM json_each(?)) DESC,
       archived, updatedAt DESC
     LIMIT ?`,
    [
      home.lat,
      home.lng,
      now - NO_ROUTE_RETENTION_MS,
      JSON.stringify(lastProfileIds),
      JSON.stringify(firstProfileIds),
      maxCount,
    ],
  );
}

/** Skips a profile that was purged while its route was requested. */
export async function saveDistances(
  transaction: Transaction,
  home: GeoCoordinates,
  distances: ProfileDistance[],
): Promise<void> {
  for (const batch of splitIntoBatches(distances, INSERT_BATCH_SIZE)) {
    await transaction.writeRows(
      "profile_distances",
      `INSERT OR REPLACE INTO profile_distances
         (homeLat, homeLng, profileId, lat, lng, driveKm, driveMinutes, isEstimate, answeredAt)
       SELECT ?, ?, * FROM (VALUES ${batch.map(() => "(?, ?, ?, ?, ?, ?, ?)").join(", ")})
       WHERE column1 IN (SELECT id FROM profiles)`,
      [
        home.lat,
        home.lng,
        ...batch.flatMap((row) => [
          row.profileId,
          row.lat,
          row.lng,
          row.driveKm,
          row.driveMinutes,
          Number(row.isEstimate),
          row.answeredAt,
        ]),
      ],
    );
  }
}

/** Deletes the rows that hold the coordinates of a changed or removed address. */
export async function deleteOutdatedDistances(
  transaction: Transaction,
  home: GeoCoordinates | null,
): Promise<void> {
  await transaction.writeRows(
    "profile_distances",
    `DELETE FROM profile_distances WHERE NOT EXISTS (SELECT 1 FROM profiles WHERE ${IS_CURRENT_SQL})`,
    [home?.lat ?? null, home?.lng ?? null],
  );
}
