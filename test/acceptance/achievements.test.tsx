import { logDates, parseZonedTime } from "@test/factories/done-dates";
import { addFlag, addProfile } from "@test/factories/journal";
import { createTestDevice, fillField, pressButton, pressElement, renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { markBadgesCelebrated } from "@/db/badges";

async function logDateFromBadge(badgeLabel: string) {
  await pressButton(badgeLabel);
  await pressButton("Log a date");
  await pressButton(/^Maya,/);
  await pressButton("Save date");
}

it("a done date with someone born on 2 August 1995 lights up Leo with today's date", async () => {
  const device = await createTestDevice();
  await renderApp(device, "/profiles/new");
  await fillField("Name", "Maya");
  await pressButton(/^Month/);
  await pressElement("radio", "August");
  await fillField("Day", "2");
  await fillField("Year", "1995");
  await pressButton("Save profile");
  await renderApp(device, "/dex");

  await logDateFromBadge("Leo, not earned yet");
  await pressButton("Love it");
  await pressButton("Leo, earned");

  expect(screen.getByText("Go on a date with a Leo.")).toBeOnTheScreen();
  expect(screen.getByText("Earned Fri, Jan 8")).toBeOnTheScreen();
});

it("three done dates within 7 days earn the busy-week badge, which stays when one is deleted", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database, { name: "Maya" });
  await logDates(device.database, [
    { profileId, time: "2027-01-02" },
    { profileId, time: "2027-01-05" },
  ]);
  await device.database.runTransaction(markBadgesCelebrated);
  await renderApp(device, "/dex");

  await logDateFromBadge("Busy Week, 2 of 3");
  await pressButton("Love it");
  await pressButton("Busy Week, earned");
  await pressButton("Maya, Your date on Jan 8");
  await pressButton("Delete date");

  expect(screen.getByRole("button", { name: "High Five, 2 of 5" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Busy Week, earned" })).toBeOnTheScreen();
});

it("this year's Wrapped counts this year's flag and not last year's", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  await addFlag(device.database, profileId, { notedAt: parseZonedTime("2026-12-31").timestamp });
  await addFlag(device.database, profileId, { notedAt: parseZonedTime("2027-01-01").timestamp });
  await renderApp(device, "/settings");

  await pressButton("Wrapped, This year so far, and 1 past year");
  await pressButton(/^This year so far/);
  await pressButton("Next page");
  await pressButton("Next page");

  expect(screen.getByLabelText("1 green flag")).toBeOnTheScreen();
});
