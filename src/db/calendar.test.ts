import { createTestDatabase } from "@test/database";
import { saveDate } from "@test/factories/dates";
import { addDateEntry, addProfile } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";
import { TEST_START_TIME } from "@test/fakes/clock";

import { formatTime } from "@/domain/date-format";
import { toDeviceTime } from "@/domain/local-time";

import { countDatesByMonth, listBirthdays, readMonthContents } from "./calendar";
import { listDatesInRange } from "./date-summaries";

const JANUARY = { year: 2027, month: 1 };

it.each([
  [2027, "2027-02-28"],
  [2028, "2028-02-29"],
])("shows a 29 February birthday in %i on %s, without an age", async (year, expectedDay) => {
  const database = await createTestDatabase();
  await addProfile(database, { birthMonth: 2, birthDay: 29 });

  const { days } = await readMonthContents(database, { year, month: 2 });

  expect([...days]).toMatchObject([[expectedDay, { birthdays: [{ age: null }] }]]);
});

it.each(["America/Los_Angeles", "Asia/Tokyo"])(
  "shows a 23 July birthday on 23 July in %s",
  async (timeZone) => {
    setDeviceTimeZone(timeZone);
    const database = await createTestDatabase();
    await addProfile(database, { birthMonth: 7, birthDay: 23, birthYear: 1995 });

    const { days } = await readMonthContents(database, { year: 2027, month: 7 });

    expect([...days]).toMatchObject([["2027-07-23", { birthdays: [{ age: 32 }] }]]);
  },
);

it("lists unarchived people's birthdays in day order across New Year", async () => {
  const database = await createTestDatabase();
  await addProfile(database, { birthMonth: 1, birthDay: 3 });
  await addProfile(database, { birthMonth: 12, birthDay: 30 });
  await addProfile(database, { birthMonth: 12, birthDay: 1 });
  await addProfile(database, { birthMonth: 1, birthDay: 5, archived: true });

  const birthdays = await listBirthdays(database, { firstDay: "2026-12-20", lastDay: "2027-01-19" });

  expect(birthdays.map(({ localDay }) => localDay)).toEqual(["2026-12-30", "2027-01-03"]);
});

it("keeps a date on 31 December at 20:00 in Los Angeles there when it is read in Tokyo", async () => {
  setDeviceTimeZone("America/Los_Angeles");
  const database = await createTestDatabase();
  await saveDate(database, { start: toDeviceTime(new Date(2026, 11, 31, 20).getTime()) });

  setDeviceTimeZone("Asia/Tokyo");
  const [date] = await listDatesInRange(database, { firstDay: "2026-12-31", lastDay: "2026-12-31" });

  expect(formatTime(date.start, true)).toBe("20:00");
  expect(await countDatesByMonth(database)).toEqual([{ year: 2026, month: 12, dateCount: 1 }]);
});

it("marks every date of a day, and counts all but the cancelled ones", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  for (const status of ["cancelled", "planned", "done"]) await addDateEntry(database, profileId, { status });

  const { dateCount, days } = await readMonthContents(database, JANUARY);

  expect(days.get("2027-01-07").dates.map(({ status }) => status)).toEqual(["done", "planned", "cancelled"]);
  expect(dateCount).toBe(2);
});

it("hides a date whose profile a sync has not delivered", async () => {
  const database = await createTestDatabase();
  await addDateEntry(database, "00000000-0000-4000-8000-000000000001");

  expect((await readMonthContents(database, JANUARY)).days.size).toBe(0);
});

it("counts the memories that are outside the Vault", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  const captureTime = { capturedAt: TEST_START_TIME, utcOffsetMinutes: -480 };
  await addMedia(database, profileId, captureTime);
  await addMedia(database, profileId, { ...captureTime, vaulted: true });

  expect((await readMonthContents(database, JANUARY)).days.get("2027-01-08").memoryCount).toBe(1);
});
