import { getPlaceKey, type PlaceFields } from "@/domain/place";

import type { Transaction } from "./database";
import { insertRecord, selectRecords, updateRecord } from "./records";
import { purgeRows } from "./tombstones";

/** Returns the id of the place with the same normalized name and address, which is created when there is none. */
export async function findOrCreatePlace(transaction: Transaction, place: PlaceFields): Promise<string> {
  const [storedPlace] = await selectRecords(
    transaction,
    "places",
    "WHERE placeKey = ? AND deletedAt IS NULL ORDER BY id LIMIT 1",
    [getPlaceKey(place)],
  );
  if (!storedPlace) return insertRecord(transaction, "places", place);

  if (storedPlace.lat === null && place.lat !== null) {
    await updateRecord(transaction, "places", storedPlace.id, { lat: place.lat, lng: place.lng });
  }
  return storedPlace.id;
}

/** Applies a correction of case or accents ("cafe" to "Café"), which leaves the place's key unchanged. */
export async function correctPlaceName(
  transaction: Transaction,
  previousPlace: PlaceFields,
  place: PlaceFields,
): Promise<void> {
  const placeKey = getPlaceKey(place);
  if (place.name === previousPlace.name || placeKey !== getPlaceKey(previousPlace)) return;

  const rows = await selectRecords(transaction, "places", "WHERE placeKey = ? AND deletedAt IS NULL", [
    placeKey,
  ]);
  for (const { id } of rows) await updateRecord(transaction, "places", id, { name: place.name });
}

/** A place can name a person ("Theo's flat"), so it must not outlive its dates. A deleted date keeps it, for a restore. */
export function purgePlaceIfUnused(transaction: Transaction, placeId: string): Promise<void> {
  return purgeRows(
    transaction,
    "places",
    "id = ? AND NOT EXISTS (SELECT 1 FROM date_entries WHERE placeId = places.id)",
    [placeId],
  );
}
