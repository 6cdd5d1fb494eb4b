import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";

import { createProfile } from "./profiles";

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await createProfile(transaction, { name: "Rolled back" });
    throw new Error("interrupted");
  });
}

it("rolls back a failed transaction without touching an overlapping one", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([runFailingTransaction(database), addProfile(database, { name: "Maya" })]);

  expect(await database.selectRows("SELECT name FROM profiles")).toEqual([{ name: "Maya" }]);
});

it("hides an unfinished transaction from an overlapping read", async () => {
  const database = await createTestDatabase();

  const [, read] = await Promise.allSettled([
    runFailingTransaction(database),
    database.selectRows("SELECT name FROM profiles"),
  ]);

  expect(read.value).toEqual([]);
});

it("reports the tables that a commit changed", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await addProfile(database);

  expect(listener.mock.calls).toEqual([[new Set(["profiles"])]]);
});

it("reports nothing for a rolled-back transaction", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await Promise.allSettled([runFailingTransaction(database)]);

  expect(listener).not.toHaveBeenCalled();
});

it("rejects with SQLite's own error when the disk is full", async () => {
  const database = await createTestDatabase();
  await database.selectRows("PRAGMA max_page_count = 1");

  await expect(addProfile(database, { notes: "x".repeat(20_000) })).rejects.toMatchObject({
    code: "SQLITE_FULL",
  });
});
