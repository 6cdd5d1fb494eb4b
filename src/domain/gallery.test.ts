import { EMPTY_FILTER, selectGalleryProfiles } from "./gallery";

const PROFILES = [
  { id: "theo", searchName: "theo", compatibility: 0, lastActivityAt: 3 },
  { id: "alvaro", searchName: "alvaro", compatibility: null, lastActivityAt: 2 },
  { id: "maya", searchName: "maya", compatibility: 90, lastActivityAt: 1 },
];

function selectIds(view) {
  return selectGalleryProfiles(PROFILES, {
    filter: EMPTY_FILTER,
    sort: "recent",
    searchMatches: null,
    ...view,
  }).map(({ id }) => id);
}

it.each([
  ["recent", ["theo", "alvaro", "maya"]],
  ["score", ["maya", "theo", "alvaro"]],
  ["name", ["alvaro", "maya", "theo"]],
])("sorts by %s", (sort, expectedIds) => {
  expect(selectIds({ sort })).toEqual(expectedIds);
});

it("puts a name match before a match in the notes", () => {
  const searchMatches = new Map([
    ["theo", { matchedText: "Knows Maya" }],
    ["maya", { matchedText: null }],
  ]);

  expect(selectIds({ searchMatches })).toEqual(["maya", "theo"]);
});

it("leaves unrated people out of a score range", () => {
  expect(selectIds({ filter: { ...EMPTY_FILTER, scoreRanges: [{ min: 0, max: 49 }] } })).toEqual(["theo"]);
});
