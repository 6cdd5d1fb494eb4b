import { createTestDatabase } from "@test/database";
import { createStart, saveDate } from "@test/factories/dates";
import { addReminder } from "@test/factories/journal";
import { createManualClock } from "@test/fakes/clock";

import { deleteDateEntry, restoreDateEntry, setDateStatus } from "./date-entries";
import { selectRecords, updateRecord } from "./records";

const HOUR_MS = 3_600_000;

async function planDateWithReminder() {
  const clock = createManualClock();
  const database = await createTestDatabase({ clock });
  const date = await saveDate(database, {
    status: "planned",
    start: createStart(2),
    reminderLeadMinutes: 60,
  });
  const [reminder] = await listReminders(database);
  return { clock, database, date, reminder };
}

function listReminders(database) {
  return selectRecords(database, "reminders", "WHERE deletedAt IS NULL");
}

it("creates a reminder before the date", async () => {
  const { date, reminder } = await planDateWithReminder();

  expect(reminder).toMatchObject({
    title: "Date with Maya",
    profileId: date.person.id,
    dateId: date.id,
    fireAt: date.start.timestamp - HOUR_MS,
  });
});

it("moves the reminder with the date, reopens it and keeps its custom title", async () => {
  const { database, date, reminder } = await planDateWithReminder();
  await database.runTransaction((transaction) =>
    updateRecord(transaction, "reminders", reminder.id, { done: true, title: "Leave now" }),
  );

  await saveDate(database, { start: createStart(4) }, date);

  expect(await listReminders(database)).toEqual([
    { ...reminder, title: "Leave now", done: false, fireAt: createStart(4).timestamp - HOUR_MS },
  ]);
});

it("follows a change of person", async () => {
  const { database, date } = await planDateWithReminder();

  const { person } = await saveDate(database, { person: { id: null, name: "Theo" } }, date);

  expect(await listReminders(database)).toMatchObject([{ title: "Date with Theo", profileId: person.id }]);
});

it("does not rewrite the reminder when only the notes change", async () => {
  const { database, date } = await planDateWithReminder();
  const versions = await database.selectRows("SELECT updatedAt FROM reminders");

  await saveDate(database, { notes: "Bring flowers" }, date);

  expect(await database.selectRows("SELECT updatedAt FROM reminders")).toEqual(versions);
});

it.each([{ status: "cancelled" }, { status: "done", start: createStart(0) }, { reminderLeadMinutes: null }])(
  "deletes the reminder, and no other that links to the date, after %j",
  async (changes) => {
    const { database, date } = await planDateWithReminder();
    const customReminderId = await addReminder(database, { dateId: date.id });

    await saveDate(database, changes, date);

    expect(await listReminders(database)).toMatchObject([{ id: customReminderId }]);
  },
);

it("revives the reminder when a cancelled date is planned again", async () => {
  const { database, date, reminder } = await planDateWithReminder();
  await saveDate(database, { status: "cancelled" }, date);

  await database.runTransaction((transaction) =>
    setDateStatus(transaction, { dateId: date.id, status: "planned" }),
  );

  expect(await listReminders(database)).toEqual([reminder]);
});

it("deletes and restores the reminder with the date", async () => {
  const { database, date, reminder } = await planDateWithReminder();

  await database.runTransaction((transaction) => deleteDateEntry(transaction, date.id));
  expect(await listReminders(database)).toEqual([]);

  await database.runTransaction((transaction) => restoreDateEntry(transaction, date.id));
  expect(await listReminders(database)).toEqual([reminder]);
});

it("does not restore a reminder that was removed before the date was deleted", async () => {
  const { clock, database, date } = await planDateWithReminder();
  await saveDate(database, { reminderLeadMinutes: null }, date);
  clock.advanceTime(1000);
  await database.runTransaction((transaction) => deleteDateEntry(transaction, date.id));

  await database.runTransaction((transaction) => restoreDateEntry(transaction, date.id));

  expect(await listReminders(database)).toEqual([]);
});

it("keeps one reminder when two devices each created one", async () => {
  const { database, date } = await planDateWithReminder();
  await addReminder(database, { dateId: date.id, leadMinutes: 60 });

  await saveDate(database, { start: createStart(4) }, date);

  expect(await listReminders(database)).toMatchObject([{ fireAt: createStart(4).timestamp - HOUR_MS }]);
});
