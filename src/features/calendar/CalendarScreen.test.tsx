import { addDateEntry, addProfile } from "@test/factories/journal";
import {
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

async function openCalendar({ firstWeekday = 1 } = {}) {
  const device = await createTestDevice();
  device.services.device.getRegionalFormats.mockReturnValue({ firstWeekday, uses24HourClock: false });
  const profileId = await addProfile(device.database, { birthMonth: 1, birthDay: 19, birthYear: 1994 });
  await addDateEntry(device.database, profileId, {
    startAt: new Date(2024, 2, 9, 19).getTime(),
    notes: "First coffee",
  });
  await renderApp(device, "/calendar");
}

it.each([
  [0, "Sunday, December 27, 2026"],
  [1, "Monday, December 28, 2026"],
])("starts the week on the device's first weekday, %i", async (firstWeekday, expectedDay) => {
  await openCalendar({ firstWeekday });

  expect(screen.getAllByRole("radio", { name: /^\w+day, / })[0]).toHaveAccessibleName(expectedDay);
});

it("shows a date that is added on the selected day", async () => {
  await openCalendar();
  await pressElement("radio", "Wednesday, January 20");

  await pressButton(/^Plan a date/);
  await pressButton(/^Maya,/);
  await pressButton("Save date");

  expect(screen.getByRole("radio", { name: "Wednesday, January 20, 1 planned date" })).toBeChecked();
  expect(screen.getByText("Date with Maya")).toBeOnTheScreen();
});

it("jumps to a distant month and selects its first date", async () => {
  await openCalendar();

  await pressButton("January 2027");
  await pressButton("2027");
  await pressElement("radio", "2024, 1 date");
  await pressElement("radio", "March, 1 date");

  expect(screen.getByText("First coffee")).toBeOnTheScreen();
});

it("returns to today", async () => {
  await openCalendar();
  await pressButton("Next month");

  await pressButton("Today");

  expect(screen.getByRole("radio", { name: "Friday, January 8, today" })).toBeChecked();
});

it("keeps the selected day's birthday on screen when the layout changes", async () => {
  await openCalendar();
  await pressElement("radio", "Tuesday, January 19, Maya's birthday");

  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByText(/turns 33/)).toBeOnTheScreen();
});
