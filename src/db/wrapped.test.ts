import { createTestDatabase } from "@test/database";
import { logDates, parseZonedTime } from "@test/factories/done-dates";
import { addFlag, addProfile } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";

import { getStoryPerson, getStoryPlaceName } from "@/domain/wrapped-story";

import { deleteDateEntry } from "./date-entries";
import { deleteProfile } from "./deleted-profiles";
import { setMediaPath } from "./media";
import { updateRecord } from "./records";
import { freezeYear, listPastYears, readStory } from "./wrapped";
import { findSavedYear, listDirtyYears, storeServerYear } from "./wrapped-years";

const CURRENT_YEAR = 2027;

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function readYear(year) {
  return (await readStory(database, year, CURRENT_YEAR)).story;
}

function saveYear(year) {
  return database.runTransaction((transaction) => freezeYear(transaction, year));
}

function receiveYear(year, payload) {
  return database.runTransaction((transaction) =>
    storeServerYear(transaction, { year, payload, savedAt: 1 }),
  );
}

function addFlagAt(profileId, time) {
  const { timestamp, utcOffsetMinutes } = parseZonedTime(time);
  return addFlag(database, profileId, { text: "Listens", notedAt: timestamp, utcOffsetMinutes });
}

describe("a year's figures", () => {
  it("keeps a date of 31 December at 20:00 in Los Angeles in that year when read in Tokyo", async () => {
    await logDates(database, [{ time: "2026-12-31T20:00-08:00", rating: 8 }]);

    setDeviceTimeZone("Asia/Tokyo");

    expect(await readYear(2026)).toMatchObject({ dateCount: 1, bestDate: { localDay: "2026-12-31" } });
    expect(await readYear(2027)).toMatchObject({ dateCount: 0 });
  });

  it("counts only done, undeleted dates", async () => {
    const [deletedId] = await logDates(database, [{}, {}, { status: "planned" }, { status: "cancelled" }]);
    await database.runTransaction((transaction) => deleteDateEntry(transaction, deletedId));

    expect((await readYear(2026)).dateCountsByMonth).toEqual([0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0]);
  });

  it("lists as new faces only the people whose first done date is in the year", async () => {
    const [oldId, newId] = [await addProfile(database), await addProfile(database, { archived: true })];
    await logDates(database, [
      { profileId: oldId, time: "2025-12-31" },
      { profileId: oldId, time: "2026-01-01" },
      { profileId: newId, time: "2025-12-31", status: "cancelled" },
      { profileId: newId, time: "2026-02-01" },
    ]);

    expect((await readYear(2026)).newFaces).toEqual([{ profileId: newId, firstDateDay: "2026-02-01" }]);
  });

  it("puts a badge in the year in which it was earned", async () => {
    await logDates(database, [{ time: "2026-06-10" }]);

    expect((await readYear(2026)).badgeCodes).toEqual([]);
    expect((await readYear(2027)).badgeCodes).toEqual(["dates_1", "profiles_1"]);
  });
});

describe("the menu", () => {
  it("lists each past year with a done date, a flag or a saved copy", async () => {
    await logDates(database, [
      { time: "2027-01-02" },
      { time: "2026-05-01" },
      { time: "2025-05-01", status: "planned" },
    ]);
    await addFlagAt(await addProfile(database), "2024-12-31T23:00-08:00");
    await receiveYear(2021, "{}");

    expect(await listPastYears(database, CURRENT_YEAR)).toEqual([
      { year: 2026, savedAt: null },
      { year: 2024, savedAt: null },
      { year: 2021, savedAt: 1 },
    ]);
  });

  it.each([1999, 2028, NaN])("has no story for the unlisted year %d", async (year) => {
    expect(await readStory(database, year, CURRENT_YEAR)).toEqual({ status: "notFound" });
  });
});

describe("a saved year", () => {
  let profileId;

  beforeEach(async () => {
    profileId = await addProfile(database, { name: "Theo" });
    await logDates(database, [{ profileId, place: "Theo's flat", rating: 9, notes: "Theo cooked" }]);
    await addFlagAt(profileId, "2026-06-11");
    await saveYear(2026);
  });

  it("keeps its figures after an edit and a second freeze", async () => {
    await logDates(database, [{}]);
    await saveYear(2026);

    expect(await readYear(2026)).toMatchObject({ state: "saved", dateCount: 1 });
  });

  it("stores no name or note", async () => {
    expect((await findSavedYear(database, 2026)).payload).not.toMatch(/Theo|Listens/i);
  });

  it("shows a person's present name", async () => {
    await database.runTransaction((transaction) =>
      updateRecord(transaction, "profiles", profileId, { name: "Theodore" }),
    );

    expect(getStoryPerson(await readYear(2026), profileId).name).toBe("Theodore");
  });

  it("shows a deleted person as Someone, without their place, notes or flag", async () => {
    await database.runTransaction((transaction) => deleteProfile(transaction, profileId));

    const story = await readYear(2026);

    expect(getStoryPerson(story, profileId).name).toBe("Someone");
    expect(getStoryPlaceName(story, story.bestDate.placeId)).toBe("Somewhere");
    expect(JSON.stringify(story)).not.toMatch(/Theo|Listens/);
  });

  it.each([
    [false, "media/cover.jpg"],
    [true, null],
  ])("with vaulted %s shows the photo %s", async (vaulted, expectedPath) => {
    const mediaId = await addMedia(database, profileId, { vaulted });
    await database.runTransaction((transaction) =>
      setMediaPath(transaction, mediaId, "thumbnail", "media/cover.jpg"),
    );

    expect(getStoryPerson(await readYear(2026), profileId).coverPath).toBe(expectedPath);
  });

  it("yields to the server's copy, also one with unknown fields", async () => {
    const [{ payload }] = await listDirtyYears(database);

    await receiveYear(2026, JSON.stringify({ ...JSON.parse(payload), dateCount: 7, longestDate: 3 }));

    expect((await readYear(2026)).dateCount).toBe(7);
    expect(await listDirtyYears(database)).toEqual([]);
  });

  it.each([
    ['{"version":2}', "newerVersion"],
    ['{"version":1}', "corrupt"],
    ["{", "corrupt"],
  ])("reports the payload %s as %s and never overwrites it", async (payload, status) => {
    await receiveYear(2026, payload);
    await saveYear(2026);

    expect(await readStory(database, 2026, CURRENT_YEAR)).toEqual({ status });
    expect((await findSavedYear(database, 2026)).payload).toBe(payload);
  });
});
