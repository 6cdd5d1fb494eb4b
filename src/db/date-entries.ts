import type { DateDetails, DatePerson, DateStatus, StoredDateDetails } from "@/domain/date-entry";
import { mergeDateDetails } from "@/domain/date-merge";

import { awardBadges } from "./badges";
import type { Reader, Transaction } from "./database";
import {
  deleteDateReminders,
  findDateReminder,
  restoreDateReminders,
  saveDateReminder,
} from "./date-reminders";
import { restoreProfile } from "./deleted-profiles";
import { correctPlaceName, findOrCreatePlace, purgePlaceIfUnused } from "./places";
import { createProfile } from "./profiles";
import { deleteRecord, findRecord, restoreRecord, saveRecord, selectRecords } from "./records";

/** Returns null when the date or its profile is missing or deleted. */
export async function readDateDetails(reader: Reader, dateId: string): Promise<StoredDateDetails | null> {
  const date = await findRecord(reader, "date_entries", dateId);
  const profile = date && (await findRecord(reader, "profiles", date.profileId));
  if (!profile) return null;

  const place = date.placeId === null ? null : await findRecord(reader, "places", date.placeId);
  const reminder = await findDateReminder(reader, date);
  return {
    id: date.id,
    createdAt: date.createdAt,
    person: { id: profile.id, name: profile.name },
    status: date.status,
    start: { timestamp: date.startAt, utcOffsetMinutes: date.utcOffsetMinutes },
    place: place && { name: place.name, address: place.address, lat: place.lat, lng: place.lng },
    rating: date.rating,
    notes: date.notes,
    reminderLeadMinutes: reminder?.leadMinutes ?? null,
  };
}

/**
 * Returns the id of an undeleted profile for `person`. Someone new is created. Saving is the newer action when
 * another device deleted the profile meanwhile, so it is restored, or created again if it was purged.
 */
export async function ensureProfile(transaction: Transaction, { id, name }: DatePerson): Promise<string> {
  if (id !== null) {
    if (await findRecord(transaction, "profiles", id)) return id;
    await restoreProfile(transaction, id);
    if (await findRecord(transaction, "profiles", id)) return id;
  }
  return createProfile(transaction, { name });
}

/**
 * Writes a date with its new profile, its place, its reminder and the badges that it earns, and returns its id.
 * To edit a date, pass what the editor first read as `initial`: only the differences from it are applied.
 */
export async function saveDateEntry(
  transaction: Transaction,
  edited: DateDetails,
  initial: StoredDateDetails | null = null,
): Promise<string> {
  const id = initial?.id ?? transaction.createId();
  if (initial) await restoreDateEntry(transaction, id);
  const stored = initial && (await readDateDetails(transaction, id));
  const details = stored ? mergeDateDetails({ initial, edited, stored }, transaction.now) : edited;
  const { person, status, start, place, rating, notes } = details;

  const profileId = await ensureProfile(transaction, person);
  if (place && stored?.place) await correctPlaceName(transaction, stored.place, place);
  const previousPlaceId = (await findRecord(transaction, "date_entries", id))?.placeId ?? null;
  // An unedited place keeps its id, even when a sync has delivered the date but not yet the place's row.
  const placeId =
    place === stored?.place ? previousPlaceId : place && (await findOrCreatePlace(transaction, place));

  await saveRecord(transaction, "date_entries", id, {
    profileId,
    startAt: start.timestamp,
    utcOffsetMinutes: start.utcOffsetMinutes,
    placeId,
    notes,
    rating: status === "done" ? rating : null,
    status,
    createdAt: initial?.createdAt ?? transaction.now,
  });
  if (previousPlaceId !== null && previousPlaceId !== placeId)
    await purgePlaceIfUnused(transaction, previousPlaceId);
  await saveDateReminder(transaction, { id, profileId }, details, stored);
  if (status === "done") await awardBadges(transaction, id);
  return id;
}

export async function setDateStatus(
  transaction: Transaction,
  { dateId, status }: { dateId: string; status: DateStatus },
): Promise<void> {
  const stored = await readDateDetails(transaction, dateId);
  if (!stored) throw new Error(`date_entries has no undeleted row with id ${dateId}`);
  await saveDateEntry(transaction, { ...stored, status }, stored);
}

export async function deleteDateEntry(transaction: Transaction, dateId: string): Promise<void> {
  await deleteRecord(transaction, "date_entries", dateId);
  await deleteDateReminders(transaction, dateId);
}

/** Restores a date with its reminder, and its profile if that was deleted too. Does nothing to an undeleted date. */
export async function restoreDateEntry(transaction: Transaction, dateId: string): Promise<void> {
  const [date] = await selectRecords(transaction, "date_entries", "WHERE id = ? AND deletedAt IS NOT NULL", [
    dateId,
  ]);
  if (!date) return;

  await restoreDateReminders(transaction, dateId);
  await restoreRecord(transaction, "date_entries", dateId);
  await restoreProfile(transaction, date.profileId);
}
