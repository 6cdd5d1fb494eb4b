import { createProfileLines } from "@test/factories/screenshot-lines";
import { listFiles } from "@test/list-files";
import { createTestDevice, fillField, pressButton, pressElement, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { selectRecords } from "@/db/records";

async function openImport() {
  const device = await createTestDevice();
  device.services.mediaPicker.selection = [{}];
  device.services.textRecognizer.recognizeLines.mockResolvedValue(createProfileLines());
  await renderApp(device);
  await pressButton("From Instagram screenshot");
  return device;
}

it("an Instagram screenshot pre-fills the name, which can be edited before saving", async () => {
  const { database } = await openImport();

  await pressButton("Choose screenshot");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Inês Carvalho");
  await fillField("Name", "Inês");
  await pressButton("Save profile");

  expect(await selectRecords(database, "profiles", "")).toMatchObject([
    { name: "Inês", instagram: "ines.daily" },
  ]);
});

it("attaches the screenshot to the profile and keeps no other copy", async () => {
  const { services } = await openImport();

  await pressButton("Choose screenshot");
  await pressButton("Save profile");
  await pressElement("radio", "Media");

  expect(screen.getByRole("button", { name: /^Screenshot,/ })).toBeOnTheScreen();
  expect(listFiles(services.fileStore)).toHaveLength(2);
});

it.each([
  ["finds no profile", async () => []],
  ["fails", () => Promise.reject(new Error("Text recognition failed"))],
])("leaves the fields empty when recognition %s", async (_outcome, recognizeLines) => {
  const { services } = await openImport();
  services.textRecognizer.recognizeLines.mockImplementation(recognizeLines);

  await pressButton("Choose screenshot");

  expect(screen.getByText("Couldn't read name")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Instagram")).toHaveDisplayValue("");
});

it("runs no recognition until an image is chosen", async () => {
  const { services } = await openImport();
  services.mediaPicker.selection = [];

  await pressButton("Choose screenshot");

  expect(services.textRecognizer.recognizeLines).not.toHaveBeenCalled();
});

it("explains an unreadable file", async () => {
  const { services } = await openImport();
  services.mediaPicker.selection = [{ byteCount: 3 }];

  await pressButton("Choose screenshot");

  expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
});

it("keeps nothing when the form is closed", async () => {
  const { services, database } = await openImport();

  await pressButton("Choose screenshot");
  await pressButton("Close");

  expect(listFiles(services.fileStore)).toEqual([]);
  expect(await selectRecords(database, "profiles", "")).toEqual([]);
});

it("saves one profile with its screenshot when a failed save is repeated", async () => {
  const { services, database } = await openImport();
  await pressButton("Choose screenshot");
  jest.spyOn(services.fileStore, "copyFile").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressButton("Save profile");
  await pressButton("Save profile");

  expect(await selectRecords(database, "profiles", "")).toHaveLength(1);
  expect(await selectRecords(database, "media", "")).toHaveLength(1);
});
