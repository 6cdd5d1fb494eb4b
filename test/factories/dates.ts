import type { Database } from "@/db/database";
import { readDateDetails, saveDateEntry } from "@/db/date-entries";
import type { DateDetails, StoredDateDetails } from "@/domain/date-entry";
import { DAY_MS } from "@/domain/local-time";

import { TEST_START_TIME } from "../fakes/clock";

/** Noon in Los Angeles, `dayOffset` days after TEST_START_TIME. */
export function createStart(dayOffset: number) {
  return { timestamp: TEST_START_TIME + dayOffset * DAY_MS, utcOffsetMinutes: -480 };
}

/** By default a done date, yesterday, with someone who has no profile yet. */
export function createDateDetails(overrides: Partial<DateDetails> = {}): DateDetails {
  return {
    person: { id: null, name: "Maya" },
    status: "done",
    start: createStart(-1),
    place: null,
    rating: null,
    notes: "",
    reminderLeadMinutes: null,
    ...overrides,
  };
}

/** Saves a new date, or `changes` to `initial`, as the editor does. Returns the stored result. */
export function saveDate(
  database: Database,
  changes: Partial<DateDetails> = {},
  initial: StoredDateDetails | null = null,
) {
  return database.runTransaction(async (transaction) => {
    const dateId = await saveDateEntry(transaction, createDateDetails({ ...initial, ...changes }), initial);
    const storedDate = await readDateDetails(transaction, dateId);
    if (!storedDate) throw new Error(`date ${dateId} is not readable after saveDateEntry`);
    return storedDate;
  });
}
