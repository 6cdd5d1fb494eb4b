import { createTestDatabase } from "@test/database";
import { addDateEntry, addPlace, addProfile } from "@test/factories/journal";

import type { Database } from "./database";
import { listPastPlaces } from "./past-places";
import { deleteRecord } from "./records";

let database: Database;
let profileId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  profileId = await addProfile(database, { name: "Theo" });
});

/** Each visit gets its own place row, as when separate devices created them. */
async function addVisit(place: object, date: object = {}) {
  return addDateEntry(database, profileId, { placeId: await addPlace(database, place), ...date });
}

async function listNames(searchText: string) {
  return (await listPastPlaces(database, searchText)).map(({ name }) => name);
}

it("groups equal places, with the latest spelling and the latest person first", async () => {
  await addVisit(
    { name: "cafe luna" },
    { startAt: 1000, profileId: await addProfile(database, { name: "Noor" }) },
  );
  await addVisit({ name: "Café Luna" }, { startAt: 3000 });
  await addVisit({ name: "CAFE LUNA" }, { startAt: 2000 });

  expect(await listPastPlaces(database, "")).toEqual([
    { name: "Café Luna", address: "", lat: null, lng: null, visitCount: 3, personNames: ["Theo", "Noor"] },
  ]);
});

it("returns three places, by visit count and then by the latest visit", async () => {
  for (const [startAt, name] of ["Park", "Park", "Zoo", "Cinema", "Marina"].entries())
    await addVisit({ name }, { startAt });

  expect(await listNames("")).toEqual(["Park", "Marina", "Cinema"]);
});

it("lists a name that starts with the text before a more visited one", async () => {
  for (const name of ["Wine Bar", "Wine Bar", "Barbican"]) await addVisit({ name });

  expect(await listNames("bar")).toEqual(["Barbican", "Wine Bar"]);
});

it.each([
  ["JOES cafe", true],
  ["café joe's", true],
  ["joe, ocean", true],
  ["寿司", true],
  ["riv", false],
  ["%", false],
  ["joe pizza", false],
])("matches %j: %s", async (searchText, isMatch) => {
  await addVisit({ name: "Joe’s Café 回転寿司", address: "5 Ocean Drive" });

  expect(await listNames(searchText)).toHaveLength(isMatch ? 1 : 0);
});

it("omits the places of planned, cancelled and deleted dates, and of deleted profiles", async () => {
  const deletedProfileId = await addProfile(database);
  await addVisit({}, { status: "planned" });
  await addVisit({}, { status: "cancelled" });
  await addVisit({}, { profileId: deletedProfileId });
  const deletedDateId = await addVisit({});
  await database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, "profiles", deletedProfileId);
    await deleteRecord(transaction, "date_entries", deletedDateId);
  });

  expect(await listNames("")).toEqual([]);
});
