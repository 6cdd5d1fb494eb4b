import { markBadgesCelebrated } from "@/db/badges";
import type { Transaction } from "@/db/database";
import { saveDateEntry } from "@/db/date-entries";
import { MINUTE_MS } from "@/domain/local-time";
import type { PlaceFields } from "@/domain/place";

import type { DemoDate } from "./demo-people";
import { getDemoTime } from "./demo-time";

const ENTRY_DELAY_MS = 180 * MINUTE_MS;
const REMINDER_LEAD_MINUTES = 1440;
const MIN_REMINDER_DAY_OFFSET = 14;

/** Venues of the sample town. Any other demo place is only a name. */
const VENUES: Record<string, { street: string; lat: number; lng: number }> = {
  "Osteria Nove": { street: "9 Quay Street", lat: 41.23986, lng: -77.74785 },
  "Little Owl Coffee": { street: "132 Market Street", lat: 41.25018, lng: -77.75842 },
  "Riverside Cinema": { street: "45 Riverside Drive", lat: 41.2516, lng: -77.75263 },
  "Riviera Wine Bar": { street: "18 Station Road", lat: 41.25018, lng: -77.74333 },
  "Botanical Garden": { street: "100 Garden Street", lat: 41.25737, lng: -77.71993 },
};

function createDemoPlace(name: string): PlaceFields {
  const venue = VENUES[name];
  return venue
    ? { name, address: `${venue.street}, Alderbrook, 17799`, lat: venue.lat, lng: venue.lng }
    : { name, address: "", lat: null, lng: null };
}

/** `dates` must be in time order: each past date is saved as of its own day, which is then its badges' earn date. */
export async function addDemoDates(
  transaction: Transaction,
  dates: (DemoDate & { profileId: string })[],
): Promise<void> {
  const profiles = await transaction.selectRows<{ id: string; name: string }>(
    "SELECT id, name FROM profiles",
  );

  for (const { profileId, day, hour, place, rating = null, notes = "", status = "done" } of dates) {
    const person = profiles.find(({ id }) => id === profileId);
    if (!person) throw new Error(`profiles has no row with id ${profileId}`);

    const start = getDemoTime(transaction.now, day, hour);
    await saveDateEntry(
      { ...transaction, now: Math.min(transaction.now, start.timestamp + ENTRY_DELAY_MS) },
      {
        person,
        status,
        start,
        place: createDemoPlace(place),
        rating,
        notes,
        reminderLeadMinutes: day >= MIN_REMINDER_DAY_OFFSET ? REMINDER_LEAD_MINUTES : null,
      },
    );
  }
  await markBadgesCelebrated(transaction);
}
