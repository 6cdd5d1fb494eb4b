import { addProfile } from "@test/factories/journal";
import { openNodeSqlConnection } from "@test/fakes/sql-connection";
import { createTestDevice, pressButton, pressElement, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

it("opens the same journal on a retry after the database failed to open", async () => {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya" });
  const openSqlConnection = jest
    .fn(device.services.openSqlConnection)
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await renderApp({ ...device, services: { ...device.services, openSqlConnection } });
  expect(screen.getByText("Your journal didn't open")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(screen.getByRole("button", { name: /^Maya,/ })).toBeOnTheScreen();
});

it("asks for an update when the journal is from a newer version", async () => {
  const device = await createTestDevice();
  const connection = openNodeSqlConnection();
  await connection.executeScript("PRAGMA user_version = 999");

  await renderApp({ ...device, services: { ...device.services, openSqlConnection: async () => connection } });

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

it("recovers from an error while rendering", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const device = await createTestDevice();
  device.services.device.setAppearance.mockImplementationOnce(() => {
    throw new Error("native module failed");
  });
  await renderApp(device);
  consoleError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await pressButton("Try again");

  expect(screen.getByText("No profiles yet")).toBeOnTheScreen();
});

it("leads from an unknown link to the gallery", async () => {
  await renderApp(await createTestDevice(), "/no-such-screen");

  await pressButton("Go to Profiles");

  expect(screen.getByText("No profiles yet")).toBeOnTheScreen();
});

it("keeps the chosen appearance after a restart", async () => {
  const device = await createTestDevice();
  await renderApp(device, "/settings");
  await pressButton(/^Appearance/);
  await pressElement("radio", "Dark");

  await renderApp(device, "/settings");

  expect(screen.getByRole("button", { name: "Appearance, Dark" })).toBeOnTheScreen();
});

it("offers no Rescue Call on a tablet", async () => {
  const device = await createTestDevice();
  device.services.device.isTablet = true;
  await renderApp(device);

  await pressButton("Quick actions");

  expect(screen.getByText("Log a date")).toBeOnTheScreen();
  expect(screen.queryByText("Rescue Call")).toBeNull();
});
