import { addDateEntry, addProfile } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";
import {
  createTestDevice,
  fillField,
  PHONE_WINDOW,
  pressButton,
  pressElement,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
  waitUntilIdle,
} from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

import { listCriteria } from "@/db/criteria";
import { saveScore } from "@/db/ratings";
import { DAY_MS } from "@/domain/local-time";

async function openGallery(windowSize = PHONE_WINDOW) {
  const device = await createTestDevice();
  const { database } = device;
  const mayaId = await addProfile(database, {
    name: "Maya",
    zodiac: "leo",
    createdAt: 3,
    notes: "Has a greyhound",
  });
  const theoId = await addProfile(database, { name: "Theo", zodiac: "libra", createdAt: 2 });
  await addProfile(database, { name: "Álvaro", createdAt: 1 });
  await addProfile(database, { name: "Søren", archived: true, notes: "Moved home to Aarhus" });
  await addDateEntry(database, theoId, { status: "planned", startAt: TEST_START_TIME + DAY_MS });
  const [{ id: criterionId }] = await listCriteria(database);
  await database.runTransaction(async (transaction) => {
    await saveScore(transaction, { profileId: mayaId, criterionId, score: 7 });
    await saveScore(transaction, { profileId: theoId, criterionId, score: 9 });
  });
  await renderApp(device, "/", windowSize);
}

/** In alphabetical order, because the list recycles its cells in any order. */
function listCardNames() {
  return screen
    .queryAllByRole("button", { name: /green flags?,/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0])
    .sort();
}

it("leaves archived people out", async () => {
  await openGallery();

  expect(listCardNames()).toEqual(["Maya", "Theo", "Álvaro"]);
});

it("finds archived people by their notes, and shows the match", async () => {
  await openGallery();

  await fillField("Search names and notes", "aarhus");

  expect(listCardNames()).toEqual(["Søren"]);
  expect(screen.getByText("Moved home to Aarhus")).toBeOnTheScreen();
});

it("leads from a search without results back to everyone", async () => {
  await openGallery();
  await fillField("Search names and notes", "zeppelin");

  await pressButton("Show everyone");

  expect(listCardNames()).toHaveLength(3);
});

it.each([
  ["Upcoming", "Theo"],
  ["Archived", "Søren"],
])("filters by %s", async (filterName, expectedName) => {
  await openGallery();

  await pressElement("checkbox", filterName);

  expect(listCardNames()).toEqual([expectedName]);
});

it.each([
  ["Zodiac", "Leo", "Maya"],
  ["Score", "90–100%", "Theo"],
])("filters by %s", async (filterName, option, expectedName) => {
  await openGallery();

  await pressButton(filterName);
  await pressElement("checkbox", option);
  await pressButton("Done");

  expect(listCardNames()).toEqual([expectedName]);
});

it("previews a profile on a long press", async () => {
  await openGallery();

  fireEvent(screen.getByRole("button", { name: /^Maya,/ }), "longPress");
  await waitUntilIdle();

  expect(screen.getByText("Has a greyhound")).toBeOnTheScreen();
  expect(screen).toHavePathname("/");
});

it("previews a tapped profile beside the grid on a tablet", async () => {
  await openGallery(TABLET_WINDOW);

  await pressButton(/^Theo,/);

  expect(screen.getByRole("heading", { name: "Theo" })).toBeOnTheScreen();
  expect(screen).toHavePathname("/");
});

it("keeps the search when a tablet enters split view", async () => {
  await openGallery(TABLET_WINDOW);
  await fillField("Search names and notes", "theo");

  await resizeWindow(PHONE_WINDOW);

  expect(listCardNames()).toEqual(["Theo"]);
});
