import { createTestDatabase } from "@test/database";

import { insertDefaultCriteria, listCriteria, moveCriterion, updateCriterion } from "./criteria";
import { deleteRecord } from "./records";
import { purgeRows } from "./tombstones";

const listNames = async (database) => (await listCriteria(database)).map(({ name }) => name);

it("creates the same default criteria on every device", async () => {
  expect(await listCriteria(await createTestDatabase())).toEqual(
    await listCriteria(await createTestDatabase()),
  );
});

it.each([
  ["deleted", (transaction, id) => deleteRecord(transaction, "criteria", id)],
  ["purged", (transaction, id) => purgeRows(transaction, "criteria", "id = ?", [id])],
])("does not bring back a %s default on the next launch", async (_title, removeCriterion) => {
  const database = await createTestDatabase();
  const [chemistry] = await listCriteria(database);
  await database.runTransaction((transaction) => removeCriterion(transaction, chemistry.id));

  await database.runTransaction(insertDefaultCriteria);

  expect(await listNames(database)).toEqual(["Kindness", "Humor", "Shared values"]);
});

it.each([
  [1, ["Kindness", "Chemistry", "Humor", "Shared values"]],
  [-1, ["Chemistry", "Kindness", "Humor", "Shared values"]],
])("moves the first criterion by %i to give %j", async (indexOffset, expectedNames) => {
  const database = await createTestDatabase();
  const [chemistry] = await listCriteria(database);

  await database.runTransaction((transaction) => moveCriterion(transaction, chemistry.id, indexOffset));

  expect(await listNames(database)).toEqual(expectedNames);
});

it("saves an edit to a criterion that was deleted meanwhile", async () => {
  const database = await createTestDatabase();
  const [{ id }] = await listCriteria(database);
  await database.runTransaction((transaction) => deleteRecord(transaction, "criteria", id));

  await database.runTransaction((transaction) => updateCriterion(transaction, id, { name: "Spark" }));

  expect(await listNames(database)).toContain("Spark");
});
