import { awardBadges, markBadgesCelebrated } from "@/db/badges";
import { listCriteria } from "@/db/criteria";
import type { Transaction } from "@/db/database";
import { openDatabase } from "@/db/open-database";
import { findOrCreatePlace } from "@/db/places";
import { createProfile } from "@/db/profiles";
import { saveScore } from "@/db/ratings";
import { insertRecord } from "@/db/records";
import { insertSavedYear } from "@/db/wrapped-years";
import type { DateEntryFields } from "@/domain/date-entry";
import type { FlagKind } from "@/domain/flag";
import { WRAPPED_PAYLOAD_VERSION } from "@/domain/wrapped-payload";
import { ZODIAC_SIGNS } from "@/domain/zodiac";
import type { Services } from "@/services/services";

const DATE_COUNT = 300;
const PERSON_COUNT = 60;
const PLACE_COUNT = 40;
const LONG_NAME = "Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley Junior";
const LONG_PLACE_NAME = "The Rooftop Conservatory at the Old Grain Exchange";
const FIRST_NAMES =
  "Ada Ben Cleo Dev Esme Finn Gia Hugo Ines Jon Kira Luca Mina Nico Opal Pia Quin Rafa Sana Tom".split(" ");

/** Returns 19:00 UTC on the day `dayIndex` days after 1 January. */
function getTimeInYear(year: number, dayIndex: number): number {
  return Date.UTC(year, 0, 1 + dayIndex, 19);
}

async function addDoneDate(
  transaction: Transaction,
  placeName: string,
  date: Pick<DateEntryFields, "profileId" | "startAt" | "rating" | "notes">,
): Promise<void> {
  const placeId = await findOrCreatePlace(transaction, {
    name: placeName,
    address: "",
    lat: null,
    lng: null,
  });
  const dateId = await insertRecord(transaction, "date_entries", {
    ...date,
    placeId,
    utcOffsetMinutes: 0,
    status: "done",
    createdAt: date.startAt,
  });
  await awardBadges({ ...transaction, now: date.startAt }, dateId);
}

async function addFlag(
  transaction: Transaction,
  profileId: string,
  kind: FlagKind,
  notedAt: number,
): Promise<void> {
  const text =
    kind === "green" ? "Asks a second question, and listens to the answer" : "Cancels at the last minute";
  await insertRecord(transaction, "flags", { profileId, kind, text, notedAt, utcOffsetMinutes: 0 });
}

async function addLargeYear(transaction: Transaction, year: number): Promise<void> {
  const criteria = await listCriteria(transaction);
  for (let personIndex = 0; personIndex < PERSON_COUNT; personIndex++) {
    const profileId = await createProfile(transaction, {
      name:
        personIndex === 0
          ? LONG_NAME
          : `${FIRST_NAMES[personIndex % FIRST_NAMES.length]} ${"KMR"[personIndex % 3]}.`,
      zodiac: ZODIAC_SIGNS[personIndex % ZODIAC_SIGNS.length],
    });
    for (const [index, { id }] of criteria.entries()) {
      const score = personIndex === 0 ? 10 : 4 + ((personIndex * (index + 2)) % 7);
      await saveScore(transaction, { profileId, criterionId: id, score });
    }
    const firstDayIndex = Math.floor(personIndex ** 1.42);
    await addFlag(
      transaction,
      profileId,
      personIndex % 3 === 0 ? "red" : "green",
      getTimeInYear(year, firstDayIndex),
    );
    for (let dateIndex = 0; dateIndex < DATE_COUNT / PERSON_COUNT; dateIndex++) {
      const placeIndex = (personIndex * dateIndex) % PLACE_COUNT;
      await addDoneDate(transaction, placeIndex === 0 ? LONG_PLACE_NAME : `Pier ${placeIndex} Café`, {
        profileId,
        startAt: getTimeInYear(year, firstDayIndex + dateIndex * 8),
        rating: 10 - ((personIndex + dateIndex) % 6),
        notes: "We talked until they stacked the chairs, then walked the long way home. ".repeat(4),
      });
    }
  }
}

/**
 * Adds four past years, latest first: 300 dates with 60 new faces, one date, a flag without a date, and a copy
 * saved by a newer app version.
 */
export async function loadWrappedEdgeCases(services: Services): Promise<void> {
  const database = await openDatabase(services);
  await database.runTransaction(async (transaction) => {
    const currentYear = new Date(transaction.now).getFullYear();
    const profileId = await createProfile(transaction, { name: "Robin" });
    await addDoneDate(transaction, "Robin's kitchen", {
      profileId,
      startAt: getTimeInYear(currentYear - 2, 130),
      rating: 6,
      notes: "",
    });
    await addFlag(transaction, profileId, "red", getTimeInYear(currentYear - 3, 300));
    const payload = JSON.stringify({ version: WRAPPED_PAYLOAD_VERSION + 1 });
    await insertSavedYear(transaction, { year: currentYear - 4, payload, savedAt: transaction.now });
    await addLargeYear(transaction, currentYear - 1);
    await markBadgesCelebrated(transaction);
  });
}
