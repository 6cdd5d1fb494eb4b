import { createTestDatabase } from "@test/database";
import { logDates } from "@test/factories/done-dates";
import { addFlag, addProfile } from "@test/factories/journal";

import { BADGE_DEFINITIONS } from "@/domain/badges";
import { ZODIAC_SIGNS } from "@/domain/zodiac";

import { listEarnedBadges } from "./badges";
import { freezeYear } from "./wrapped";

// Each builder returns a function that fills a journal and ends by saving a done date.
const buildDates = (dates) => (database) => logDates(database, dates);
const buildRepeatedDates = (count, date = {}) => buildDates(Array(count).fill(date));
const buildTimes = (...times) => buildDates(times.map((time) => ({ time })));
const buildPlaces = (...places) => buildDates(places.map((place) => ({ place })));

const buildDatesWithOneProfile = (count) => async (database) => {
  await logDates(database, [{}, ...Array(count).fill({ profileId: await addProfile(database) })]);
};
const buildSigns =
  (...signs) =>
  async (database) => {
    for (const zodiac of signs)
      await logDates(database, [{ profileId: await addProfile(database, { zodiac }) }]);
  };
const buildProfiles = (count) => async (database) => {
  for (let index = 1; index < count; index++) await addProfile(database, { archived: true });
  if (count > 0) await logDates(database, [{}]);
};
const buildFlag = (kind) => async (database) => {
  await addFlag(database, await addProfile(database), { kind });
  await logDates(database, [{}]);
};
const buildSavedYear = (year) => async (database) => {
  await database.runTransaction((transaction) => freezeYear(transaction, year));
  await logDates(database, [{}]);
};

// [code, boundary, a journal that just earns the badge, a journal that just misses it]
const CASES = [
  ...ZODIAC_SIGNS.map((sign) => [
    `zodiac_${sign}`,
    "that sign",
    buildSigns(sign),
    buildSigns(...ZODIAC_SIGNS.filter((other) => other !== sign)),
  ]),
  ...[1, 5, 10, 25, 50, 100].map((count) => [
    `dates_${count}`,
    "the count of done dates",
    buildRepeatedDates(count),
    buildDates([{ status: "planned" }, { status: "cancelled" }, ...Array(count - 1).fill({})]),
  ]),
  ...[1, 5, 10, 25].map((count) => [
    `profiles_${count}`,
    "the count with archived profiles",
    buildProfiles(count),
    buildProfiles(count - 1),
  ]),
  ...[3, 10].map((count) => [
    `same_profile_${count}`,
    "the count",
    buildDatesWithOneProfile(count),
    buildDatesWithOneProfile(count - 1),
  ]),
  ["places_5", "normalized names", buildPlaces(..."abcde"), buildPlaces(..."abcdÁ", undefined)],
  ["places_10", "normalized names", buildPlaces(..."abcdefghij"), buildPlaces(..."abcdefghiI")],
  [
    "same_place_3",
    "normalized names",
    buildPlaces("Café", "cafe", "CAFE"),
    buildPlaces("Café", "cafe", "Bar"),
  ],
  ["same_place_3", "dates without a place", buildRepeatedDates(3, { place: "Bar" }), buildRepeatedDates(3)],
  ["first_green_flag", "the kind", buildFlag("green"), buildFlag("red")],
  ["first_red_flag", "the kind", buildFlag("red"), buildFlag("green")],
  ["rating_10", "the rating", buildDates([{ rating: 10 }]), buildDates([{ rating: 9 }])],
  ["wrapped_year", "a saved copy", buildSavedYear(2025), buildTimes("2025-06-01", "2026-06-01")],
  [
    "all_elements",
    "the fourth element",
    buildSigns("aries", "virgo", "libra", "pisces"),
    buildSigns("aries", "virgo", "libra", "leo", null),
  ],
  [
    "all_elements",
    "every sign but water",
    buildSigns("leo", "taurus", "gemini", "cancer"),
    buildSigns(...ZODIAC_SIGNS.filter((sign) => !["cancer", "scorpio", "pisces"].includes(sign))),
  ],
  ["busy_week", "one day", buildRepeatedDates(3), buildRepeatedDates(2)],
  [
    "busy_week",
    "a year end",
    buildTimes("2025-12-28", "2025-12-31", "2026-01-03"),
    buildTimes("2025-12-28", "2025-12-31", "2026-01-04"),
  ],
  [
    "busy_week",
    "daylight saving changes",
    buildTimes("2026-10-28T00:00-07:00", "2026-11-01", "2026-11-03T23:59-08:00"),
    buildTimes("2026-03-02T23:59-08:00", "2026-03-05", "2026-03-09T00:00-07:00"),
  ],
  [
    "streak_3",
    "Sunday midnight on a daylight saving change",
    buildTimes("2026-03-01", "2026-03-02", "2026-03-09T00:00-07:00"),
    buildTimes("2026-03-01", "2026-03-02", "2026-03-08T23:59-07:00"),
  ],
  [
    "streak_5",
    "the end of a year with 53 weeks",
    buildTimes("2026-12-13", "2026-12-14", "2026-12-27", "2027-01-03", "2027-01-04"),
    buildTimes("2026-12-06", "2026-12-13", "2026-12-14", "2026-12-27", "2027-01-04"),
  ],
  [
    "weekend_double",
    "one Saturday",
    buildTimes("2026-06-13", "2026-06-13"),
    buildTimes("2026-06-13", "2026-06-14"),
  ],
  [
    "weekend_double",
    "the local day, with a 25-hour Sunday",
    buildTimes("2026-11-01T00:00-07:00", "2026-11-01T23:59-08:00"),
    buildTimes("2026-10-30T20:00-07:00", "2026-10-30T23:59-07:00"),
  ],
];

async function listEarnedCodes(fillJournal) {
  const database = await createTestDatabase();
  await fillJournal(database);
  return (await listEarnedBadges(database)).map(({ code }) => code);
}

it("has a case for each of the 36 badges", () => {
  expect(BADGE_DEFINITIONS).toHaveLength(36);
  expect(new Set(CASES.map(([code]) => code))).toEqual(new Set(BADGE_DEFINITIONS.map(({ code }) => code)));
});

describe.each(CASES)("%s, by %s", (code, _boundary, fillEarningJournal, fillMissingJournal) => {
  it("is just earned", async () => {
    expect(await listEarnedCodes(fillEarningJournal)).toContain(code);
  });

  it("is just missed", async () => {
    expect(await listEarnedCodes(fillMissingJournal)).not.toContain(code);
  });
});
