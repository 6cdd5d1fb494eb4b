import { addProfile } from "@test/factories/journal";
import {
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  waitUntilIdle,
} from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

import { deleteProfile } from "@/db/deleted-profiles";
import { findRecord, updateRecord } from "@/db/records";

async function openNewProfileForm() {
  const device = await createTestDevice();
  await renderApp(device, "/profiles/new");
  return device;
}

async function openEditor() {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  await renderApp(device, `/profiles/${profileId}/edit`);
  return { database: device.database, profileId };
}

it("shows an error at its field and keeps what was typed", async () => {
  await openNewProfileForm();
  await fillField("Notes", "Loves greyhounds");

  await pressButton("Save profile");

  expect(screen.getByRole("alert")).toHaveTextContent("Add a name.");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Loves greyhounds");
});

it("shows the sign and no age for a birthday without a year", async () => {
  await openNewProfileForm();
  await fillField("Name", "Maya");
  await pressButton(/^Month/);
  await pressElement("radio", "August");
  await fillField("Day", "2");

  await pressButton("Save profile");

  expect(screen.getByText(/ Leo$/)).toBeOnTheScreen();
});

it("makes one profile from a double tap on Save", async () => {
  const { database } = await openNewProfileForm();
  await fillField("Name", "Maya");
  const saveButton = screen.getByRole("button", { name: "Save profile" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await database.selectRows("SELECT name FROM profiles")).toEqual([{ name: "Maya" }]);
});

it("reports a failed save and keeps the form's values", async () => {
  const { database } = await openNewProfileForm();
  await fillField("Name", "Maya");
  jest.spyOn(database, "runTransaction").mockRejectedValueOnce(new Error("database or disk is full"));

  await pressButton("Save profile");

  expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya");
});

it("saves on a second try after a failed save", async () => {
  const { database } = await openNewProfileForm();
  await fillField("Name", "Maya");
  jest.spyOn(database, "runTransaction").mockRejectedValueOnce(new Error("database or disk is full"));
  await pressButton("Save profile");

  await pressButton("Save profile");

  expect(screen.getByRole("heading", { name: "Maya" })).toBeOnTheScreen();
});

it("keeps a changed form open when the user declines to discard it", async () => {
  await openNewProfileForm();
  await fillField("Name", "Maya");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya");
});

it("leaves a changed form when the user discards it", async () => {
  await openNewProfileForm();
  await fillField("Name", "Maya");

  await pressButton("Close");
  await pressButton("Discard");

  expect(screen.getByText("No profiles yet")).toBeOnTheScreen();
});

it.each([
  ["Instagram", "https://instagram.com/Maya.Makes"],
  ["Phone", "07700 900123"],
])("offers to open the profile that has the same %s", async (label, text) => {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya", instagram: "maya.makes", phone: "+44 7700 900123" });
  await renderApp(device, "/profiles/new");

  await fillField(label, text);
  await pressButton("Open their profile");

  expect(screen.getByRole("heading", { name: "Maya" })).toBeOnTheScreen();
});

it("keeps another field's change that arrived while the editor was open", async () => {
  const { database, profileId } = await openEditor();
  await fillField("Name", "Maya L.");
  await runExternalEvent(() =>
    database.runTransaction((transaction) =>
      updateRecord(transaction, "profiles", profileId, { notes: "From the tablet" }),
    ),
  );

  await pressButton("Save profile");

  expect(await findRecord(database, "profiles", profileId)).toMatchObject({
    name: "Maya L.",
    notes: "From the tablet",
  });
});

it("saves an edit to a profile that was deleted while the editor was open", async () => {
  const { database, profileId } = await openEditor();
  await fillField("Notes", "Worth keeping");
  await runExternalEvent(() =>
    database.runTransaction((transaction) => deleteProfile(transaction, profileId)),
  );

  await pressButton("Save profile");

  expect(await findRecord(database, "profiles", profileId)).toMatchObject({ notes: "Worth keeping" });
});
