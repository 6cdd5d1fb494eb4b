import { createTestDatabase } from "@test/database";
import { createStart, saveDate } from "@test/factories/dates";
import { addDateEntry, addProfile } from "@test/factories/journal";
import { createSyncedPair, syncDevices } from "@test/sync-devices";

import { listEarnedBadges } from "./badges";
import { deleteDateEntry, readDateDetails, restoreDateEntry } from "./date-entries";
import { deleteProfile, purgeProfile } from "./deleted-profiles";
import { findRecord } from "./records";

const CAFE = { name: "Café Noir", address: "9 Quay Street", lat: null, lng: null };

describe("saveDateEntry", () => {
  it("creates the profile of someone new", async () => {
    const database = await createTestDatabase();

    const date = await saveDate(database, { person: { id: null, name: "Robin" } });

    expect(await findRecord(database, "profiles", date.person.id)).toMatchObject({ name: "Robin" });
  });

  it("leaves no profile or place behind when the date is rejected", async () => {
    const database = await createTestDatabase();

    await expect(saveDate(database, { place: CAFE, rating: 11 })).rejects.toMatchObject({ name: "ZodError" });

    expect(await database.selectRows("SELECT id FROM profiles UNION SELECT id FROM places")).toEqual([]);
  });

  it.each([
    ["done", true],
    ["planned", false],
    ["cancelled", false],
  ])("for a %s date, awards badges: %s", async (status, isAwarded) => {
    const database = await createTestDatabase();

    await saveDate(database, { status });

    expect((await listEarnedBadges(database)).some(({ code }) => code === "dates_1")).toBe(isAwarded);
  });

  it.each([
    ["done", 0],
    ["cancelled", null],
  ])("stores a rating of 0 on a %s date as %s", async (status, expectedRating) => {
    const database = await createTestDatabase();

    expect((await saveDate(database, { status, rating: 0 })).rating).toBe(expectedRating);
  });
});

describe("places", () => {
  it.each([
    [{ name: "  cafe  NOIR " }, 1],
    [{ address: "9 quay street" }, 1],
    [{ address: "" }, 2],
  ])("treats %j as %i place(s)", async (difference, expectedCount) => {
    const database = await createTestDatabase();
    await saveDate(database, { place: CAFE });

    await saveDate(database, { place: { ...CAFE, ...difference } });

    expect(await database.selectRows("SELECT id FROM places")).toHaveLength(expectedCount);
  });

  it("adds coordinates to a place that had none", async () => {
    const database = await createTestDatabase();
    await saveDate(database, { place: CAFE });

    await saveDate(database, { place: { ...CAFE, lat: 41, lng: -77 } });

    expect(await database.selectRows("SELECT lat, lng FROM places")).toEqual([{ lat: 41, lng: -77 }]);
  });

  it("saves a corrected spelling", async () => {
    const database = await createTestDatabase();
    const date = await saveDate(database, { place: { ...CAFE, name: "cafe noir" } });

    expect((await saveDate(database, { place: CAFE }, date)).place).toEqual(CAFE);
  });

  it("removes a cleared place from the date", async () => {
    const database = await createTestDatabase();
    const date = await saveDate(database, { place: CAFE });

    expect((await saveDate(database, { place: null }, date)).place).toBeNull();
  });

  it.each([
    ["cleared", null, []],
    ["replaced", CAFE, [{ name: CAFE.name }]],
  ])("purges a place that is %s on its only date", async (_description, place, expectedPlaces) => {
    const database = await createTestDatabase();
    const date = await saveDate(database, { place: { ...CAFE, name: "Theo's flat" } });

    await saveDate(database, { place }, date);

    expect(await database.selectRows("SELECT name FROM places")).toEqual(expectedPlaces);
  });

  it("keeps a cleared place for a deleted date that is restored later", async () => {
    const database = await createTestDatabase();
    const deletedDate = await saveDate(database, { place: CAFE });
    await database.runTransaction((transaction) => deleteDateEntry(transaction, deletedDate.id));
    await saveDate(database, { place: null }, await saveDate(database, { place: CAFE }));

    await database.runTransaction((transaction) => restoreDateEntry(transaction, deletedDate.id));

    expect((await readDateDetails(database, deletedDate.id)).place).toEqual(CAFE);
  });

  it("keeps a cleared place that an unsynced date on another device uses", async () => {
    const { phone, tablet } = await createSyncedPair();
    const phoneDate = await saveDate(phone.database, { place: CAFE });
    await syncDevices(phone, tablet);
    const tabletDate = await saveDate(tablet.database, { place: CAFE });
    await saveDate(phone.database, { place: null }, phoneDate);

    await syncDevices(tablet, phone, tablet, phone);

    expect((await readDateDetails(phone.database, tabletDate.id)).place).toEqual(CAFE);
  });

  it("keeps the id of a place that a sync has not delivered yet", async () => {
    const database = await createTestDatabase();
    const placeId = "00000000-0000-4000-8000-000000000001";
    const dateId = await addDateEntry(database, await addProfile(database), { placeId });

    await saveDate(database, { notes: "Lovely" }, await readDateDetails(database, dateId));

    expect(await findRecord(database, "date_entries", dateId)).toMatchObject({ placeId });
  });
});

describe("after a concurrent change", () => {
  it("keeps the fields that only the other device changed", async () => {
    const database = await createTestDatabase();
    const initial = await saveDate(database);
    await saveDate(database, { place: CAFE, start: createStart(-2), notes: "Remote" }, initial);

    expect(await saveDate(database, { rating: 9 }, initial)).toMatchObject({
      place: CAFE,
      start: createStart(-2),
      notes: "Remote",
      rating: 9,
    });
  });

  it.each([
    ["Pasta. Remote", "Pasta. Local", "Pasta. Local\n\nRemote"],
    ["Rewritten", "Pasta. Local", "Pasta. Local\n\nRewritten"],
    ["Pasta. Same", "Pasta. Same", "Pasta. Same"],
    ["Pasta.", "", ""],
  ])("merges the notes %j and %j", async (remoteNotes, localNotes, expectedNotes) => {
    const database = await createTestDatabase();
    const initial = await saveDate(database, { notes: "Pasta." });
    await saveDate(database, { notes: remoteNotes }, initial);

    expect((await saveDate(database, { notes: localNotes }, initial)).notes).toBe(expectedNotes);
  });

  it("never produces a done date on a future day", async () => {
    const database = await createTestDatabase();
    const initial = await saveDate(database, { status: "planned" });
    await saveDate(database, { start: createStart(5) }, initial);

    expect(await saveDate(database, { status: "done" }, initial)).toMatchObject({
      status: "done",
      start: initial.start,
    });
  });

  it("keeps a new rating although the other device cancelled the date", async () => {
    const database = await createTestDatabase();
    const initial = await saveDate(database);
    await saveDate(database, { status: "cancelled" }, initial);

    expect(await saveDate(database, { rating: 9 }, initial)).toMatchObject({ status: "done", rating: 9 });
  });

  it.each([
    ["the date was deleted", (transaction, date) => deleteDateEntry(transaction, date.id)],
    ["the profile was deleted", (transaction, date) => deleteProfile(transaction, date.person.id)],
    [
      "the profile was purged",
      async (transaction, date) => {
        await deleteProfile(transaction, date.person.id);
        await purgeProfile(transaction, date.person.id);
      },
    ],
  ])("saves the edit although %s", async (_description, applyDeletion) => {
    const database = await createTestDatabase();
    const initial = await saveDate(database, { place: CAFE });
    await database.runTransaction((transaction) => applyDeletion(transaction, initial));

    expect(await saveDate(database, { notes: "Lovely" }, initial)).toMatchObject({
      id: initial.id,
      person: { name: "Maya" },
      place: CAFE,
      notes: "Lovely",
    });
  });
});
