import { createTestDatabase } from "@test/database";
import { logDates } from "@test/factories/done-dates";
import { addDateEntry, addFlag, addPlace, addProfile } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";

import { formatBadgeProgress, selectNextBadge } from "@/domain/dex";

import { awardBadges, listEarnedBadges, listUncelebratedBadges, markBadgesCelebrated } from "./badges";
import { setDateStatus } from "./date-entries";
import { deleteProfile, purgeProfile } from "./deleted-profiles";
import { findSourceDate, listDexEntries } from "./dex";
import { deleteRecord, insertRecord } from "./records";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function findEntry(code) {
  return (await listDexEntries(database)).find((entry) => entry.code === code);
}

function addSyncedBadge(code, earnedAt) {
  return database.runTransaction((transaction) =>
    insertRecord(transaction, "badges", { code, earnedAt, utcOffsetMinutes: 0, sourceDateId: null }),
  );
}

describe("earning", () => {
  it("records the time of the save and the date that was saved", async () => {
    const [dateId] = await logDates(database, [{ time: "2025-02-14" }]);

    expect((await findEntry("dates_1")).earnedBadge).toMatchObject({
      earnedAt: TEST_START_TIME,
      utcOffsetMinutes: -480,
      sourceDateId: dateId,
    });
  });

  it.each(["planned", "cancelled"])("earns nothing for a %s date", async (status) => {
    await logDates(database, [{ status }]);

    expect(await listEarnedBadges(database)).toEqual([]);
  });

  it("earns when a planned date becomes done", async () => {
    const [dateId] = await logDates(database, [{ status: "planned" }]);

    await database.runTransaction((transaction) => setDateStatus(transaction, { dateId, status: "done" }));

    expect((await findEntry("dates_1")).earnedBadge).not.toBeNull();
  });

  it("earns nothing when the transaction rolls back", async () => {
    const dateId = await addDateEntry(database, await addProfile(database));

    const failingSave = database.runTransaction(async (transaction) => {
      await awardBadges(transaction, dateId);
      throw new Error("disk full");
    });

    await expect(failingSave).rejects.toThrow("disk full");
    expect(await listEarnedBadges(database)).toEqual([]);
  });

  it("keeps a badge, without its source date, after the profile is purged", async () => {
    const profileId = await addProfile(database, { zodiac: "leo" });
    const [dateId] = await logDates(database, [{ profileId }]);

    await database.runTransaction(async (transaction) => {
      await deleteProfile(transaction, profileId);
      await purgeProfile(transaction, profileId);
    });

    expect((await findEntry("zodiac_leo")).earnedBadge).not.toBeNull();
    expect(await findSourceDate(database, dateId)).toBeNull();
  });

  it("uses the earliest row when two devices earned one badge", async () => {
    await logDates(database, [{}]);
    await addSyncedBadge("dates_1", 1000);

    expect((await findEntry("dates_1")).earnedBadge.earnedAt).toBe(1000);
  });
});

describe("progress", () => {
  it.each(["date_entries", "profiles"])("does not count a date whose row in %s is deleted", async (table) => {
    const profileId = await addProfile(database);
    const [dateId] = await logDates(database, [{ profileId }, {}]);

    await database.runTransaction((transaction) =>
      deleteRecord(transaction, table, table === "profiles" ? profileId : dateId),
    );

    expect(formatBadgeProgress(await findEntry("dates_5"))).toBe("1 of 5");
  });

  it("counts two devices' rows for one place once", async () => {
    const profileId = await addProfile(database);
    await addDateEntry(database, profileId, { placeId: await addPlace(database, { name: "Café" }) });
    await addDateEntry(database, profileId, { placeId: await addPlace(database, { name: "cafe" }) });

    expect((await findEntry("places_5")).progress).toBe(1);
    expect((await findEntry("same_place_3")).progress).toBe(2);
  });

  it("finds the most visited place after many that were visited less", async () => {
    const profileId = await addProfile(database);
    for (const name of ["A", "B", "C", "D", "D", "E", "E", "F", "F", "F"]) {
      await addDateEntry(database, profileId, { placeId: await addPlace(database, { name }) });
    }

    expect((await findEntry("same_place_3")).progress).toBe(3);
  });

  it("waits for the next date when a condition is met in between", async () => {
    await logDates(database, [{}]);
    await addFlag(database, await addProfile(database));

    const entry = await findEntry("first_green_flag");

    expect(entry.earnedBadge).toBeNull();
    expect(formatBadgeProgress(entry)).toBe("Unlocks with your next date");
  });

  it.each([
    [0, "dates_1"],
    [9, "dates_10"],
  ])("after %i dates suggests %s", async (dateCount, expectedCode) => {
    await addProfile(database, { archived: true });
    await logDates(database, Array(dateCount).fill({}));

    expect(selectNextBadge(await listDexEntries(database)).code).toBe(expectedCode);
  });
});

describe("celebration", () => {
  it("lists only the badges earned since the last one", async () => {
    await logDates(database, [{}]);
    await database.runTransaction(markBadgesCelebrated);

    await logDates(database, [{ rating: 10 }]);

    expect(await listUncelebratedBadges(database)).toMatchObject([{ code: "rating_10" }]);
  });

  it("skips a badge that another device earned", async () => {
    await addSyncedBadge("dates_1", TEST_START_TIME);

    expect(await listUncelebratedBadges(database)).toEqual([]);
  });
});
