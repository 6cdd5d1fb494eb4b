import { addProfile } from "@test/factories/journal";
import {
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  setScore,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

it("a guest on a fresh install sees the empty state, adds a profile and finds it in the gallery", async () => {
  await renderApp(await createTestDevice({ isOnboarded: false }));
  await pressButton("Continue as guest");
  await pressButton("Skip for now");
  expect(screen.getByText("No profiles yet")).toBeOnTheScreen();

  await pressButton("Add a profile");
  await fillField("Name", "Test A");
  await pressButton("Save profile");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: /^Test A, not rated/ })).toBeOnTheScreen();
});

it("Looks (weight 2) scored 8 and Humor (weight 1) scored 5 give 70%", async () => {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya" });
  await renderApp(device, "/settings/criteria");
  await pressButton("Add a criterion");
  await fillField("Name", "Looks");
  await pressElement("radio", "2");
  await pressButton("Save criterion");
  await pressButton(/^Humor,/);
  await pressElement("radio", "1");
  await pressButton("Save criterion");
  await pressButton("Back");

  await pressButton(/^Maya,/);
  await pressButton("Rate them");
  await setScore("Looks", 8);
  await setScore("Humor", 5);
  await pressButton("Done");

  expect(screen.getByLabelText("Compatibility 70%")).toBeOnTheScreen();
});
