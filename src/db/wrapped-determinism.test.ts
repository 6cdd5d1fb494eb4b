import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";
import fc from "fast-check";

import { deriveId } from "@/domain/derived-id";
import { computeWrapped } from "@/domain/wrapped";

import { listCriteria } from "./criteria";
import { findRecord, saveRecord } from "./records";
import { readWrappedInput } from "./wrapped";

const TIME_ZONES = [
  "Pacific/Kiritimati",
  "Asia/Tokyo",
  "Asia/Kathmandu",
  "Europe/London",
  "Pacific/Pago_Pago",
];
const PROFILE_COUNT = 7;
const PLACE_NAMES = ["Café", "cafe", "Bar", "Park", "Pier", "Zoo", "Rink"];

const createRowId = (table, index) => deriveId(table, String(index));
const createIdArbitrary = (table, count) => fc.nat(count - 1).map((index) => createRowId(table, index));

// Few distinct values, near both ends of the year, make ties and boundary cases frequent.
const timestamp = fc.constantFrom(
  Date.UTC(2025, 11, 31, 20),
  Date.UTC(2026, 0, 1, 4),
  Date.UTC(2026, 5, 30, 23),
  Date.UTC(2026, 11, 31, 20),
  Date.UTC(2027, 0, 1, 4),
);
const utcOffsetMinutes = fc.constantFrom(-660, -480, 0, 345, 840);
const profileId = createIdArbitrary("profiles", PROFILE_COUNT);

const journalArbitrary = fc.record({
  profiles: fc.array(fc.record({ createdAt: fc.nat(1) }), {
    minLength: PROFILE_COUNT,
    maxLength: PROFILE_COUNT,
  }),
  ratings: fc.uniqueArray(fc.record({ profileId, score: fc.nat(1) }), {
    selector: (rating) => rating.profileId,
  }),
  places: fc.constant(PLACE_NAMES.map((name) => ({ name, address: "" }))),
  date_entries: fc.array(
    fc.record({
      profileId,
      startAt: timestamp,
      utcOffsetMinutes,
      placeId: fc.option(createIdArbitrary("places", PLACE_NAMES.length)),
      rating: fc.option(fc.nat(1)),
    }),
    { maxLength: 30, size: "max" },
  ),
  flags: fc.array(
    fc.record({ profileId, kind: fc.constantFrom("red", "green"), notedAt: timestamp, utcOffsetMinutes }),
  ),
  badges: fc.array(
    fc.record({
      code: fc.constantFrom("dates_1", "dates_5", "busy_week"),
      earnedAt: timestamp,
      utcOffsetMinutes,
    }),
  ),
});

function shuffleItems(items, seed) {
  return fc.sample(fc.shuffledSubarray(items, { minLength: items.length }), { seed, numRuns: 1 })[0];
}

/** Writes `rows` in order to a new journal, and reads the input for 2026. */
async function readInputOfRows(rows) {
  const database = await createTestDatabase();
  const [criterion] = await listCriteria(database);
  const defaults = {
    ...(await findRecord(database, "profiles", await addProfile(database))),
    criterionId: criterion.id,
    status: "done",
    text: "Kind",
    sourceDateId: null,
  };
  await database.runTransaction(async (transaction) => {
    for (const { table, id, fields } of rows)
      await saveRecord(transaction, table, id, { ...defaults, ...fields });
  });
  return readWrappedInput(database, 2026);
}

it("computes the same Wrapped for any input order and device time zone", async () => {
  await fc.assert(
    fc.asyncProperty(
      journalArbitrary,
      fc.constantFrom(...TIME_ZONES),
      fc.nat(),
      async (journal, timeZone, seed) => {
        const rows = Object.entries(journal).flatMap(([table, tableRows]) =>
          tableRows.map((fields, index) => ({ table, id: createRowId(table, index), fields })),
        );
        setDeviceTimeZone("America/Los_Angeles");
        const expectedPayload = computeWrapped(await readInputOfRows(rows));

        setDeviceTimeZone(timeZone);
        const { year, ...lists } = await readInputOfRows(shuffleItems(rows, seed));
        const shuffledLists = Object.entries(lists).map(([name, items]) => [name, shuffleItems(items, seed)]);

        expect(computeWrapped({ year, ...Object.fromEntries(shuffledLists) })).toEqual(expectedPayload);
      },
    ),
    { seed: 2026, numRuns: 60 },
  );
});
