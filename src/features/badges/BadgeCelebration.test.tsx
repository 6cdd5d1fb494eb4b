import { logDates } from "@test/factories/done-dates";
import { createTestDevice, pressButton, renderApp, runExternalEvent } from "@test/render-app";
import { screen } from "@testing-library/react-native";

it("shows one sheet with one haptic for all new badges, once the editor has closed", async () => {
  const device = await createTestDevice();
  await renderApp(device, "/dates/new");
  await runExternalEvent(() => logDates(device.database, [{ rating: 10 }]));
  expect(screen.queryByText("You earned 3 badges")).toBeNull();

  await pressButton("Close");

  expect(screen.getByText("You earned 3 badges")).toBeOnTheScreen();
  expect(device.services.playHaptic.mock.calls.filter(([kind]) => kind === "success")).toHaveLength(1);
});

it("leads to the Dex, and does not return after a restart", async () => {
  const device = await createTestDevice();
  const app = await renderApp(device);
  await pressButton("Settings");
  await runExternalEvent(() => logDates(device.database, [{}]));

  await pressButton("See the Dex");
  expect(app.getPathname()).toBe("/dex");

  await renderApp(device);
  expect(screen.queryByText(/^You earned/)).toBeNull();
});
