import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";
import { createManualClock, TEST_START_TIME } from "@test/fakes/clock";

import { deleteRecord, findRecord, saveRecord, updateRecord } from "./records";
import { purgeRows } from "./tombstones";

const HOUR_MS = 3_600_000;

async function readSyncColumns(database, id) {
  const [row] = await database.selectRows("SELECT updatedAt, isDirty FROM profiles WHERE id = ?", [id]);
  return row;
}

it("reads a boolean field back as a boolean", async () => {
  const database = await createTestDatabase();

  const id = await addProfile(database, { archived: true });

  expect(await findRecord(database, "profiles", id)).toMatchObject({ archived: true });
});

it("stores SQL syntax in a field as text", async () => {
  const database = await createTestDatabase();
  const name = "Rob'); DROP TABLE profiles;--";

  const id = await addProfile(database, { name });

  expect(await findRecord(database, "profiles", id)).toMatchObject({ name });
});

it("moves updatedAt forward on a clock that was set back", async () => {
  const clock = createManualClock();
  const database = await createTestDatabase({ clock });
  const id = await addProfile(database);
  clock.advanceTime(-HOUR_MS);

  await database.runTransaction((transaction) => updateRecord(transaction, "profiles", id, { name: "Noor" }));

  expect(await readSyncColumns(database, id)).toEqual({ updatedAt: TEST_START_TIME + 1, isDirty: 1 });
});

it("gives a rewritten purged row a later updatedAt than its tombstone", async () => {
  const database = await createTestDatabase();
  const id = await addProfile(database);
  const profile = await findRecord(database, "profiles", id);
  await database.runTransaction((transaction) => purgeRows(transaction, "profiles", "id = ?", [id]));
  const [tombstone] = await database.selectRows("SELECT updatedAt FROM tombstones");

  await database.runTransaction((transaction) => saveRecord(transaction, "profiles", id, profile));

  expect((await readSyncColumns(database, id)).updatedAt).toBeGreaterThan(tombstone.updatedAt);
});

it("rejects fields that break the table's schema", async () => {
  const database = await createTestDatabase();

  await expect(addProfile(database, { name: "x".repeat(61) })).rejects.toThrow("60 characters");
});

it("rejects an update of a deleted row", async () => {
  const database = await createTestDatabase();
  const id = await addProfile(database);
  await database.runTransaction((transaction) => deleteRecord(transaction, "profiles", id));

  const update = database.runTransaction((transaction) =>
    updateRecord(transaction, "profiles", id, { name: "Noor" }),
  );

  await expect(update).rejects.toThrow(`no undeleted row with id ${id}`);
});
