import { computeWrapped } from "./wrapped";
import { describeBusiestMonth, listStoryPages } from "./wrapped-story";

const DATE = {
  id: "date",
  profileId: "a",
  startAt: 0,
  localDay: "2026-06-10",
  rating: null,
  placeId: null,
  placeKey: null,
};
const PROFILE = { id: "a", createdAt: 0, compatibility: null, firstDateDay: "2026-06-10" };

function computeYear({ dates = [], profiles = [] }) {
  return computeWrapped({
    year: 2026,
    dates: dates.map((date) => ({ ...DATE, ...date })),
    profiles: profiles.map((profile) => ({ ...PROFILE, ...profile })),
    flags: [],
    badges: [],
  });
}

it.each([
  ["compatibility before date count", { compatibility: 70 }, { compatibility: 71 }, "aab", "ba"],
  ["0% before unrated", {}, { compatibility: 0 }, "aab", "ba"],
  ["date count before createdAt", {}, { createdAt: 1 }, "abb", "ba"],
  ["createdAt before id", { createdAt: 1 }, {}, "ab", "ba"],
  ["id last", {}, {}, "ba", "ab"],
])("ranks people by %s", (_rule, first, second, dateProfileIds, expectedOrder) => {
  const { topPeople } = computeYear({
    dates: [...dateProfileIds].map((profileId) => ({ profileId })),
    profiles: [{ ...second, id: "b" }, first],
  });

  expect(topPeople.map(({ profileId }) => profileId).join("")).toBe(expectedOrder);
});

it.each([
  ["visits", "abb", [1, 2, 3], "ba"],
  ["first visit", "ab", [2, 1], "ba"],
  ["id", "ba", [1, 1], "ab"],
])("ranks places by %s", (_rule, placeIds, startTimes, expectedOrder) => {
  const dates = [...placeIds].map((placeId, index) => ({
    placeId,
    placeKey: placeId,
    startAt: startTimes[index],
  }));

  expect(
    computeYear({ dates })
      .topPlaces.map(({ placeId }) => placeId)
      .join(""),
  ).toBe(expectedOrder);
});

it.each([
  [[7, 9, 9], "1"],
  [[null, 0], "1"],
  [[null], undefined],
])("with ratings %j the best date has id %s", (ratings, expectedId) => {
  const dates = ratings.map((rating, index) => ({ id: String(index), startAt: index, rating }));

  expect(computeYear({ dates }).bestDate?.dateId).toBe(expectedId);
});

it.each([
  ["no dates", {}, ["opening", "noDates", "summary"]],
  [
    "one unrated date without a place",
    { dates: [{}], profiles: [{}] },
    ["opening", "totals", "people", "newFaces", "summary"],
  ],
])("a year with %s has no empty page", (_description, input, expectedPageIds) => {
  expect(listStoryPages(computeYear(input))).toEqual(expectedPageIds);
});

it.each([
  [[0, 1, 0], "It happened in February."],
  [[0, 3, 0], "It all happened in February."],
  [[1, 3, 0], "February was your busiest month."],
  [[3, 1, 3], "January and March were your busiest months."],
  [[2, 2, 2], "They were spread across your year."],
])("describes the monthly counts %j", (counts, expectedText) => {
  expect(describeBusiestMonth(counts)).toBe(expectedText);
});
