import { createTestDatabase } from "@test/database";
import { addDateEntry, addFlag, addProfile } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";

import { listCriteria } from "./criteria";
import { listGalleryProfiles, searchProfiles } from "./gallery";
import { saveScore } from "./ratings";
import { deleteRecord } from "./records";

describe("searchProfiles", () => {
  it.each([
    ["alvaro", "Álvaro"],
    ["soren", "Søren"],
    ["lukasz", "Łukasz"],
    ["さくら", "田中さくら"],
    ["ОЛЯ", "Оля"],
  ])("finds %j in the name %s", async (query, name) => {
    const database = await createTestDatabase();
    await addProfile(database, { name: "Maya" });
    const profileId = await addProfile(database, { name });

    expect(await searchProfiles(database, query)).toEqual(new Map([[profileId, { matchedText: null }]]));
  });

  it.each([
    ["100%", "100% my type", "100 reasons"],
    ["a_b", "user a_b", "a b and axb"],
  ])("treats %j as text", async (query, matchingNotes, otherNotes) => {
    const database = await createTestDatabase();
    await addProfile(database, { notes: matchingNotes });
    await addProfile(database, { notes: otherNotes });

    expect([...(await searchProfiles(database, query)).values()]).toEqual([{ matchedText: matchingNotes }]);
  });

  it.each([
    ["a flag", addFlag, "text"],
    ["a date's notes", addDateEntry, "notes"],
  ])("finds text in %s", async (_title, addChild, field) => {
    const database = await createTestDatabase();
    const profileId = await addProfile(database);
    await addChild(database, profileId, { [field]: "Didn’t text back" });

    expect((await searchProfiles(database, "didn't")).get(profileId)).toEqual({
      matchedText: "Didn’t text back",
    });
  });

  it("ignores a deleted flag", async () => {
    const database = await createTestDatabase();
    const flagId = await addFlag(database, await addProfile(database), { text: "Late" });
    await database.runTransaction((transaction) => deleteRecord(transaction, "flags", flagId));

    expect((await searchProfiles(database, "late")).size).toBe(0);
  });
});

describe("listGalleryProfiles", () => {
  it("counts only done dates", async () => {
    const database = await createTestDatabase();
    const profileId = await addProfile(database);
    for (const status of ["done", "planned", "cancelled"])
      await addDateEntry(database, profileId, { status });

    expect(await listGalleryProfiles(database, TEST_START_TIME)).toMatchObject([{ doneDateCount: 1 }]);
  });

  it("leaves a deleted criterion's score out of the compatibility", async () => {
    const database = await createTestDatabase();
    const profileId = await addProfile(database);
    const [keptCriterion, deletedCriterion] = await listCriteria(database);
    await database.runTransaction(async (transaction) => {
      await saveScore(transaction, { profileId, criterionId: keptCriterion.id, score: 9 });
      await saveScore(transaction, { profileId, criterionId: deletedCriterion.id, score: 1 });
      await deleteRecord(transaction, "criteria", deletedCriterion.id);
    });

    expect(await listGalleryProfiles(database, TEST_START_TIME)).toMatchObject([{ compatibility: 90 }]);
  });
});
