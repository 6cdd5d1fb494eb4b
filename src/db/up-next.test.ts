import { createTestDatabase } from "@test/database";
import { addDateEntry, addProfile } from "@test/factories/journal";
import { TEST_START_TIME as NOW } from "@test/fakes/clock";

import { readUpNext } from "./up-next";

const HOUR_MS = 3_600_000;

async function planDates(hourOffsets) {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  for (const hourOffset of hourOffsets) {
    await addDateEntry(database, profileId, { status: "planned", startAt: NOW + hourOffset * HOUR_MS });
  }
  return { database, profileId };
}

const getHourOffset = (date) => date && (date.start.timestamp - NOW) / HOUR_MS;

it.each([
  { planned: [], next: null, later: [], overdue: [] },
  { planned: [48, -24, 7], next: 7, later: [48], overdue: [-24] },
  { planned: [48, -1], next: -1, later: [48], overdue: [-1] },
  { planned: [-24, -3], next: null, later: [], overdue: [-3, -24] },
])("sorts dates planned $planned hours from now", async ({ planned, ...expected }) => {
  const { database } = await planDates(planned);

  const { nextDate, laterDates, overdueDates } = await readUpNext(database, NOW, 3);

  expect({
    next: getHourOffset(nextDate),
    later: laterDates.map(getHourOffset),
    overdue: overdueDates.map(getHourOffset),
  }).toEqual(expected);
});

it("limits the lists and counts all their dates", async () => {
  const { database } = await planDates([-30, -20, -10, 1, 2, 3, 4, 5, 6, 7, 8]);

  const upNext = await readUpNext(database, NOW, 2);

  expect([upNext.overdueDates.length, upNext.overdueDateCount]).toEqual([2, 3]);
  expect([upNext.laterDates.length, upNext.laterDateCount]).toEqual([5, 7]);
});

it("quotes the latest notes from a done date with the same person", async () => {
  const { database, profileId } = await planDates([7]);
  await addDateEntry(database, profileId, { startAt: NOW - 96 * HOUR_MS, notes: "Older" });
  await addDateEntry(database, profileId, { startAt: NOW - 72 * HOUR_MS, notes: "Hates cilantro" });
  await addDateEntry(database, profileId, { startAt: NOW - 48 * HOUR_MS, notes: " " });
  await addDateEntry(database, profileId, { status: "cancelled", notes: "Had a cold" });
  await addDateEntry(database, await addProfile(database), { notes: "Someone else" });

  expect((await readUpNext(database, NOW, 3)).nextDate).toMatchObject({
    doneDateCount: 3,
    lastDoneDay: "2027-01-06",
    lastNotes: { text: "Hates cilantro" },
  });
});
