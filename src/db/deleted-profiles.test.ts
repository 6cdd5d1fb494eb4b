import { createTestDatabase } from "@test/database";
import { addDateEntry, addFlag, addPlace, addProfile, addReminder } from "@test/factories/journal";
import { createManualClock } from "@test/fakes/clock";

import { deleteProfile, listDeletedProfiles, purgeProfile, restoreProfile } from "./deleted-profiles";
import { deleteRecord, findRecord } from "./records";
import { DELETION_RETENTION_MS, purgeExpiredRows } from "./tombstones";

const TABLES = ["profiles", "flags", "date_entries", "reminders"];

async function createJournal() {
  const clock = createManualClock();
  const database = await createTestDatabase({ clock });
  const profileId = await addProfile(database);
  const flagId = await addFlag(database, profileId);
  const placeId = await addPlace(database);
  await addDateEntry(database, profileId, { placeId });
  await addReminder(database, { profileId });
  const applyAction = (action) => database.runTransaction((transaction) => action(transaction, profileId));
  return { database, clock, flagId, placeId, applyAction };
}

function countRows(database, condition) {
  return Promise.all(
    TABLES.map(
      async (table) => (await database.selectRows(`SELECT id FROM ${table} WHERE ${condition}`)).length,
    ),
  );
}

it("deletes a profile's children with it", async () => {
  const { database, applyAction } = await createJournal();

  await applyAction(deleteProfile);

  expect(await countRows(database, "deletedAt IS NULL")).toEqual([0, 0, 0, 0]);
});

it("restores a profile whole", async () => {
  const { database, applyAction } = await createJournal();
  await applyAction(deleteProfile);

  await applyAction(restoreProfile);

  expect(await countRows(database, "deletedAt IS NULL")).toEqual([1, 1, 1, 1]);
});

it("does not restore a flag that was deleted before its profile", async () => {
  const { database, clock, flagId, applyAction } = await createJournal();
  await database.runTransaction((transaction) => deleteRecord(transaction, "flags", flagId));
  clock.advanceTime(1000);
  await applyAction(deleteProfile);

  await applyAction(restoreProfile);

  expect(await findRecord(database, "flags", flagId)).toBeNull();
});

it("leaves only tombstones of a purged profile, its children and its own place", async () => {
  const { database, applyAction } = await createJournal();
  await applyAction(deleteProfile);

  await applyAction(purgeProfile);

  const tombstones = await database.selectRows("SELECT type FROM tombstones WHERE isDirty = 1");
  expect(tombstones.map(({ type }) => type).sort()).toEqual([...TABLES, "places"].sort());
  expect(await countRows(database, "true")).toEqual([0, 0, 0, 0]);
});

it("keeps a purged profile's place when another profile's date uses it", async () => {
  const { database, placeId, applyAction } = await createJournal();
  await addDateEntry(database, await addProfile(database), { placeId });
  await applyAction(deleteProfile);

  await applyAction(purgeProfile);

  expect(await findRecord(database, "places", placeId)).not.toBeNull();
});

it("does not purge a profile that is not deleted", async () => {
  const { database, applyAction } = await createJournal();

  await applyAction(purgeProfile);

  expect(await countRows(database, "deletedAt IS NULL")).toEqual([1, 1, 1, 1]);
});

it.each([
  ["keeps", DELETION_RETENTION_MS - 1, 1],
  ["purges", DELETION_RETENTION_MS, 0],
])("%s a deleted profile after %i ms", async (_outcome, elapsedMs, expectedCount) => {
  const { database, clock, applyAction } = await createJournal();
  await applyAction(deleteProfile);
  clock.advanceTime(elapsedMs);

  await database.runTransaction(purgeExpiredRows);

  expect(await listDeletedProfiles(database)).toHaveLength(expectedCount);
});
