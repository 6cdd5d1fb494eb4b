import { createStart, saveDate } from "@test/factories/dates";
import { addDateEntry } from "@test/factories/journal";
import { advanceTime, createTestDevice, pressButton, renderApp, setScore } from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { readDateDetails } from "@/db/date-entries";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";

async function openUpNext({ dayOffset, isTablet = false }) {
  const device = await createTestDevice();
  device.services.device.isTablet = isTablet;
  const date = await saveDate(device.database, {
    status: "planned",
    start: createStart(dayOffset),
    place: { name: "Osteria Nove", address: "9 Quay Street", lat: null, lng: null },
    notes: "Private plan",
  });
  await addDateEntry(device.database, date.person.id, { notes: "Hates cilantro" });
  await renderApp(device, "/up-next");
  return { ...device, date };
}

it("shows the next date with what the user wrote last time", async () => {
  await openUpNext({ dayOffset: 0.25 });

  expect(screen.getByText("Tonight · 6:00 PM")).toBeOnTheScreen();
  expect(screen.getByText("2nd date · last one yesterday")).toBeOnTheScreen();
  expect(screen.getByText("Hates cilantro")).toBeOnTheScreen();
});

it("tells a friend who, when and where, and no notes", async () => {
  const { services } = await openUpNext({ dayOffset: 0.25 });

  await pressButton("Tell a friend");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "I have a date with Maya.\nWhen: Friday, January 8 at 6:00 PM\nWhere: Osteria Nove, 9 Quay Street\nI'll check in afterward.",
  );
});

it.each([
  { isTablet: false, dayOffset: 1, expectedCount: 1 },
  { isTablet: false, dayOffset: -1, expectedCount: 1 },
  { isTablet: true, dayOffset: 1, expectedCount: 0 },
  { isTablet: true, dayOffset: -1, expectedCount: 0 },
])("offers Rescue Call only on a phone: %j", async ({ expectedCount, ...options }) => {
  await openUpNext(options);

  expect(screen.queryAllByRole("button", { name: "Rescue Call" })).toHaveLength(expectedCount);
});

it("asks how a date went once it has started", async () => {
  await openUpNext({ dayOffset: MINUTE_MS / DAY_MS });
  expect(screen.queryByText("How did it go?")).toBeNull();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText("How did it go?")).toBeOnTheScreen();
});

it("saves a past date as done when it is rated", async () => {
  const { database, date } = await openUpNext({ dayOffset: -1 });

  await pressButton("Rate it");
  await setScore("Rating", 8);
  await pressButton("Save date");

  expect(await readDateDetails(database, date.id)).toEqual({ ...date, status: "done", rating: 8 });
});

it("cancels a date that didn't happen, until Undo", async () => {
  const { database, date } = await openUpNext({ dayOffset: -1 });

  await pressButton("It didn't happen");
  expect((await readDateDetails(database, date.id)).status).toBe("cancelled");

  await pressButton("Undo");
  expect(screen.getByText("How did it go?")).toBeOnTheScreen();
});
