import { createTestDatabase } from "@test/database";
import { addDateEntry, addFlag, addProfile } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";

import { DEFAULT_GALLERY_VIEW, EMPTY_FILTER } from "@/domain/gallery";

import { listCriteria } from "./criteria";
import { listGalleryCards } from "./gallery";
import { saveScore } from "./ratings";
import { deleteRecord } from "./records";

function listCards(database, view = {}) {
  return listGalleryCards(database, { ...DEFAULT_GALLERY_VIEW, ...view }, TEST_START_TIME);
}

async function listNames(database, view) {
  return (await listCards(database, view)).map(({ name }) => name);
}

async function addRatedProfile(database, profile, scores) {
  const profileId = await addProfile(database, profile);
  const criteria = await listCriteria(database);
  for (const [index, score] of scores.entries()) {
    await database.runTransaction((transaction) =>
      saveScore(transaction, { profileId, criterionId: criteria[index].id, score }),
    );
  }
}

describe("sorting and filtering", () => {
  async function createJournal() {
    const database = await createTestDatabase();
    await addRatedProfile(database, { name: "Theo", createdAt: 3, notes: "Knows Maya" }, [0]);
    await addRatedProfile(database, { name: "Álvaro", createdAt: 2 }, []);
    await addRatedProfile(database, { name: "Maya", createdAt: 1 }, [9, 9, 9, 8]);
    return database;
  }

  it.each([
    ["recent", ["Theo", "Álvaro", "Maya"]],
    ["score", ["Maya", "Theo", "Álvaro"]],
    ["name", ["Álvaro", "Maya", "Theo"]],
  ])("sorts by %s", async (sort, expectedNames) => {
    expect(await listNames(await createJournal(), { sort })).toEqual(expectedNames);
  });

  it("sorts before it cuts the page", async () => {
    expect(await listNames(await createJournal(), { sort: "score", maxCardCount: 1 })).toEqual(["Maya"]);
  });

  it("puts a name match before a match in the notes", async () => {
    expect(await listNames(await createJournal(), { searchText: "maya" })).toEqual(["Maya", "Theo"]);
  });

  it.each([
    ["leaves unrated people out", { min: 0, max: 49 }, "Theo"],
    ["uses the rounded percentage", { min: 88, max: 100 }, "Maya"],
  ])("a score range %s", async (_title, range, expectedName) => {
    expect(
      await listNames(await createJournal(), { filter: { ...EMPTY_FILTER, scoreRanges: [range] } }),
    ).toEqual([expectedName]);
  });
});

describe("search", () => {
  it.each([
    ["alvaro", "Álvaro"],
    ["soren", "Søren"],
    ["lukasz", "Łukasz"],
    ["さくら", "田中さくら"],
    ["ОЛЯ", "Оля"],
  ])("finds %j in the name %s", async (query, name) => {
    const database = await createTestDatabase();
    await addProfile(database, { name: "Maya" });
    await addProfile(database, { name });

    expect(await listCards(database, { searchText: query })).toMatchObject([{ name, matchedText: null }]);
  });

  it.each([
    ["100%", "100% my type", "100 reasons"],
    ["a_b", "user a_b", "a b and axb"],
  ])("treats %j as text", async (query, matchingNotes, otherNotes) => {
    const database = await createTestDatabase();
    await addProfile(database, { notes: matchingNotes });
    await addProfile(database, { notes: otherNotes });

    expect(await listCards(database, { searchText: query })).toMatchObject([{ matchedText: matchingNotes }]);
  });

  it.each([
    ["a flag", addFlag, "text"],
    ["a date's notes", addDateEntry, "notes"],
  ])("finds text in %s", async (_title, addChild, field) => {
    const database = await createTestDatabase();
    const profileId = await addProfile(database);
    await addChild(database, profileId, { [field]: "Didn’t text back" });

    expect(await listCards(database, { searchText: "didn't" })).toMatchObject([
      { matchedText: "Didn’t text back" },
    ]);
  });

  it("ignores a deleted flag", async () => {
    const database = await createTestDatabase();
    const flagId = await addFlag(database, await addProfile(database), { text: "Late" });
    await database.runTransaction((transaction) => deleteRecord(transaction, "flags", flagId));

    expect(await listCards(database, { searchText: "late" })).toEqual([]);
  });
});

describe("a card", () => {
  it("counts only done dates", async () => {
    const database = await createTestDatabase();
    const profileId = await addProfile(database);
    for (const status of ["done", "planned", "cancelled"])
      await addDateEntry(database, profileId, { status });

    expect(await listCards(database)).toMatchObject([{ doneDateCount: 1 }]);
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

    expect(await listCards(database)).toMatchObject([{ compatibility: 90 }]);
  });
});
