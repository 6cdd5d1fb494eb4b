import { DAY_MS } from "@/domain/local-time";
import type { ReminderFields, ReminderFormValues } from "@/domain/reminder";
import { createTestDatabase } from "@test/database";
import { addDateEntry, addProfile, addReminder } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";

import { deleteRecord, findRecord, updateRecord } from "./records";
import { editReminder, listReminders, readReminderLinks } from "./reminders";

const NEW_TIME = TEST_START_TIME + 5 * DAY_MS;

/** `saveEditor` saves the reminder as first read with `edits` applied, and returns the stored result. */
async function openEditor(overrides: Partial<ReminderFields> = {}) {
  const database = await createTestDatabase();
  const id = await addReminder(database, overrides);
  const initial = await findRecord(database, "reminders", id);
  const { title, fireAt, profileId, dateId } = initial;

  async function saveEditor(edits: Partial<ReminderFormValues>) {
    await database.runTransaction((transaction) =>
      editReminder(transaction, initial, { title, fireAt, profileId, dateId, ...edits }),
    );
    return findRecord(database, "reminders", id);
  }
  return { database, id, saveEditor };
}

describe("editReminder", () => {
  it.each([
    ["a new title", { title: "Leave now" }, { done: true, leadMinutes: 60 }],
    ["a new time", { fireAt: NEW_TIME }, { done: false, leadMinutes: null }],
  ])("applies %s to a done reminder that follows its date", async (_name, edits, expected) => {
    const { saveEditor } = await openEditor({ done: true, leadMinutes: 60 });

    expect(await saveEditor(edits)).toMatchObject({ ...edits, ...expected });
  });

  it("keeps a time that changed while the editor was open", async () => {
    const { database, id, saveEditor } = await openEditor();
    await database.runTransaction((transaction) =>
      updateRecord(transaction, "reminders", id, { fireAt: NEW_TIME }),
    );

    expect(await saveEditor({ title: "Tulips" })).toMatchObject({ title: "Tulips", fireAt: NEW_TIME });
  });

  it("revives a reminder that was deleted while the editor was open", async () => {
    const { database, id, saveEditor } = await openEditor();
    await database.runTransaction((transaction) => deleteRecord(transaction, "reminders", id));

    expect(await saveEditor({ title: "Tulips" })).toMatchObject({ title: "Tulips" });
  });
});

it("lists one profile's open reminders, earliest first", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  await addReminder(database, { profileId, title: "Later", fireAt: NEW_TIME });
  await addReminder(database, { profileId, title: "Sooner" });
  await addReminder(database, { profileId, done: true });
  await addReminder(database);

  expect(await listReminders(database, { done: false, profileId })).toMatchObject([
    { title: "Sooner", profileName: "Maya" },
    { title: "Later", profileName: "Maya" },
  ]);
});

it("offers a profile's planned dates and the date that is already linked", async () => {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  const linkedId = await addDateEntry(database, profileId);
  const plannedId = await addDateEntry(database, profileId, { status: "planned", startAt: NEW_TIME });
  await addDateEntry(database, profileId);

  expect(await readReminderLinks(database, profileId, linkedId)).toMatchObject({
    dates: [{ id: linkedId }, { id: plannedId }],
  });
});
