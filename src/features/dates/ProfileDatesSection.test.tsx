import { createStart } from "@test/factories/dates";
import { addDateEntry, addProfile } from "@test/factories/journal";
import { createTestDevice, pressButton, renderApp, TABLET_WINDOW } from "@test/render-app";
import { screen } from "@testing-library/react-native";

it("shows the latest dates with a line of their notes, and the rest in the full list", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  for (const dayCount of [4, 1, 3, 2]) {
    await addDateEntry(device.database, profileId, {
      startAt: createStart(-dayCount).timestamp,
      notes: `Walk\n${dayCount}`,
    });
  }
  const listNotes = () => screen.getAllByText(/^Walk/).map(({ props }) => props.children);

  await renderApp(device, `/profiles/${profileId}`, TABLET_WINDOW);
  expect(listNotes()).toEqual(["Walk 1", "Walk 2", "Walk 3"]);

  await pressButton("See all 4 dates");
  expect(listNotes()).toEqual(["Walk 1", "Walk 2", "Walk 3", "Walk 4"]);
});
