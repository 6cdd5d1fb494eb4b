// Each factory writes one row, with no side effect such as earning a badge, and returns its id.
import type { Database } from "@/db/database";
import { createProfile, type NewProfile } from "@/db/profiles";
import { insertRecord } from "@/db/records";
import type { FieldsByTable, SyncedTable } from "@/db/synced-tables";
import { DAY_MS } from "@/domain/local-time";

import { TEST_START_TIME } from "../fakes/clock";

type Overrides<Table extends SyncedTable> = Partial<FieldsByTable[Table]>;

const LOS_ANGELES_WINTER_OFFSET = -480;

function addRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  fields: FieldsByTable[Table],
) {
  return database.runTransaction((transaction) => insertRecord(transaction, table, fields));
}

export function addProfile(database: Database, overrides: Partial<NewProfile> = {}) {
  return database.runTransaction((transaction) => createProfile(transaction, { name: "Maya", ...overrides }));
}

export function addFlag(database: Database, profileId: string, overrides: Overrides<"flags"> = {}) {
  return addRecord(database, "flags", {
    profileId,
    kind: "green",
    text: "Remembers the small things",
    notedAt: TEST_START_TIME,
    utcOffsetMinutes: LOS_ANGELES_WINTER_OFFSET,
    ...overrides,
  });
}

export function addPlace(database: Database, overrides: Overrides<"places"> = {}) {
  return addRecord(database, "places", {
    name: "Osteria Nove",
    address: "",
    lat: null,
    lng: null,
    ...overrides,
  });
}

export function addDateEntry(
  database: Database,
  profileId: string,
  overrides: Overrides<"date_entries"> = {},
) {
  return addRecord(database, "date_entries", {
    profileId,
    startAt: TEST_START_TIME - DAY_MS,
    utcOffsetMinutes: LOS_ANGELES_WINTER_OFFSET,
    placeId: null,
    notes: "",
    rating: null,
    status: "done",
    createdAt: TEST_START_TIME,
    ...overrides,
  });
}

export function addReminder(database: Database, overrides: Overrides<"reminders"> = {}) {
  return addRecord(database, "reminders", {
    profileId: null,
    dateId: null,
    title: "Pick up flowers",
    fireAt: TEST_START_TIME + DAY_MS,
    leadMinutes: null,
    done: false,
    ...overrides,
  });
}
