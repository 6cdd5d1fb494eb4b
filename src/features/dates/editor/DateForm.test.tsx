import { createStart, saveDate } from "@test/factories/dates";
import { addProfile } from "@test/factories/journal";
import {
  createTestDevice,
  fillField,
  pickDateTime,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  setScore,
  waitUntilIdle,
} from "@test/render-app";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { markBadgesCelebrated } from "@/db/badges";
import { deleteDateEntry, readDateDetails } from "@/db/date-entries";

const TOKYO_EVENING = { timestamp: new Date("2027-01-05T19:00:00+09:00").getTime(), utcOffsetMinutes: 540 };

async function openNewDate(status = "done") {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  await renderApp(device, `/dates/new?profileId=${profileId}&status=${status}`);
  return device;
}

async function openNewDateWithNewPerson() {
  const device = await createTestDevice();
  await renderApp(device, "/dates/new");
  await fillField("Search or add a name", " Robin ");
  await pressButton(/^Add Robin/);
  return device;
}

async function openStoredDate(details = {}) {
  const device = await createTestDevice();
  const date = await saveDate(device.database, details);
  await device.database.runTransaction(markBadgesCelebrated);
  await renderApp(device, `/dates/${date.id}`);
  return { ...device, date };
}

describe("a new date", () => {
  it("is logged and rated in five taps from the gallery", async () => {
    const device = await createTestDevice();
    const profileId = await addProfile(device.database);
    await renderApp(device);

    await pressButton("Quick actions");
    await pressButton(/^Log a date/);
    await pressButton(/^Maya,/);
    await setScore("Rating", 9);
    await pressButton("Save date");

    expect(await device.database.selectRows("SELECT profileId, status, rating FROM date_entries")).toEqual([
      { profileId, status: "done", rating: 9 },
    ]);
  });

  it("asks for a person and keeps what was typed", async () => {
    await renderApp(await createTestDevice(), "/dates/new");
    await fillField("Notes", "Long walk home");

    await pressButton("Save date");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose who this date is with.");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Long walk home");
  });

  it("is prefilled from the link", async () => {
    await renderApp(await createTestDevice(), "/dates/new?day=2027-01-20&place=The%20marina&notes=Sailing");

    expect(screen.getByRole("button", { name: "Day, Wed, Jan 20" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Place")).toHaveDisplayValue("The marina");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Sailing");
  });

  it("becomes planned when it is moved to a future day", async () => {
    await openNewDate();

    await pickDateTime(new Date(2027, 0, 20, 19));

    expect(screen.getByRole("radio", { name: "Planned" })).toBeChecked();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("cannot be done on a future day", async () => {
    const { database } = await openNewDate();
    await pickDateTime(new Date(2027, 0, 20, 19));
    await pressElement("radio", "Done");

    await pressButton("Save date");

    expect(screen.getAllByText(/hasn't come yet/)).toHaveLength(1);
    expect(await database.selectRows("SELECT id FROM date_entries")).toEqual([]);
  });

  it("asks for notification permission and schedules its reminder", async () => {
    const { services } = await openNewDate("planned");
    services.notifier.permission = "undetermined";
    await pressButton(/^Reminder,/);
    await pressElement("radio", "1 hour before");

    await pressButton("Save date");

    expect(services.notifier.promptCount).toBe(1);
    expect(services.notifier.listPending()).toMatchObject([{ fireAt: new Date(2027, 0, 8, 18).getTime() }]);
  });

  it("keeps the form when saving fails", async () => {
    const { database } = await openNewDate();
    await fillField("Notes", "Long walk home");
    await database.runTransaction((transaction) =>
      transaction.writeRows(
        "date_entries",
        "CREATE TRIGGER fail_insert BEFORE INSERT ON date_entries BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );

    await pressButton("Save date");

    expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Long walk home");
  });
});

describe("someone new", () => {
  it("gets one profile and one date from a double tap on Save", async () => {
    const { database } = await openNewDateWithNewPerson();
    const saveButton = screen.getByRole("button", { name: "Save date" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await database.selectRows("SELECT name FROM profiles, date_entries")).toEqual([{ name: "Robin" }]);
  });

  it("gets one profile from a double tap on Add a flag", async () => {
    const { database } = await openNewDateWithNewPerson();
    const flagButton = screen.getByRole("button", { name: /^Add a flag/ });

    fireEvent.press(flagButton);
    fireEvent.press(flagButton);
    await waitUntilIdle();

    expect(await database.selectRows("SELECT name FROM profiles")).toEqual([{ name: "Robin" }]);
  });

  it("gets no profile when the date is discarded", async () => {
    const { database } = await openNewDateWithNewPerson();

    await pressButton("Close");
    await pressButton("Discard");

    expect(await database.selectRows("SELECT id FROM profiles")).toEqual([]);
  });

  it("gets a photo, a flag, a score and the date on one profile", async () => {
    const { database, services } = await openNewDateWithNewPerson();
    services.mediaPicker.selection = [{}];
    await pressButton("Add photos or videos");
    await pressButton(/^Choose from library/);
    await waitFor(async () => expect(await database.selectRows("SELECT id FROM media")).toHaveLength(1));
    await pressButton(/^Add a flag/);
    await fillField("What did you notice?", "On time");
    await pressButton("Save flag");
    await pressButton(/^Update ratings/);
    await setScore("Humor", 8);
    await pressButton("Done");

    await pressButton("Save date");

    const profileIds = await database.selectRows("SELECT id AS profileId FROM profiles");
    expect(profileIds).toHaveLength(1);
    for (const table of ["media", "flags", "ratings", "date_entries"]) {
      expect(await database.selectRows(`SELECT profileId FROM ${table}`)).toEqual(profileIds);
    }
  });
});

describe("a stored date", () => {
  it.each([
    ["its notes are edited", () => fillField("Notes", "Ramen")],
    ["the picker confirms the same time", () => pickDateTime(new Date(2027, 0, 5, 19))],
  ])("stays in its time zone when %s", async (_description, editDate) => {
    const { database, date } = await openStoredDate({ start: TOKYO_EVENING });
    await editDate();

    await pressButton("Save date");

    expect((await readDateDetails(database, date.id)).start).toEqual(TOKYO_EVENING);
  });

  it("moves to the device's time zone when its time is changed", async () => {
    const { database, date } = await openStoredDate({ start: TOKYO_EVENING });
    await pickDateTime(new Date(2027, 0, 6, 12));

    await pressButton("Save date");

    expect((await readDateDetails(database, date.id)).start).toEqual(createStart(-2));
  });

  it("can lose its rating and its place", async () => {
    const place = { name: "Her place", address: "", lat: null, lng: null };
    const { database, date } = await openStoredDate({ rating: 7, place });
    await pressButton("Clear Rating");
    await fillField("Place", "");

    await pressButton("Save date");

    expect(await readDateDetails(database, date.id)).toMatchObject({ rating: null, place: null });
  });

  it("keeps both edits when a sync changes and deletes it while the editor is open", async () => {
    const { database, date } = await openStoredDate();
    await fillField("Notes", "Long walk home");
    await runExternalEvent(() => saveDate(database, { rating: 7 }, date));
    await runExternalEvent(() =>
      database.runTransaction((transaction) => deleteDateEntry(transaction, date.id)),
    );

    await pressButton("Save date");

    expect(await readDateDetails(database, date.id)).toMatchObject({ rating: 7, notes: "Long walk home" });
  });

  it("is deleted, and restored by Undo", async () => {
    const { database, date } = await openStoredDate();

    await pressButton("Delete date");
    expect(await readDateDetails(database, date.id)).toBeNull();

    await pressButton("Undo");
    expect(await readDateDetails(database, date.id)).toEqual(date);
  });
});
