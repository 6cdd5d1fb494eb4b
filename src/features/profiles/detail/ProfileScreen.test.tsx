import { addDateEntry, addFlag, addProfile, addReminder } from "@test/factories/journal";
import { TEST_START_TIME } from "@test/fakes/clock";
import {
  createTestDevice,
  fillField,
  pickDateTime,
  pressButton,
  pressElement,
  renderApp,
  resizeWindow,
  setScore,
  TABLET_WINDOW,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { listFlags } from "@/db/flags";
import { countFuturePlans } from "@/db/future-plans";
import { DAY_MS } from "@/domain/local-time";

async function openProfile() {
  const device = await createTestDevice();
  const { database } = device;
  const profileId = await addProfile(database, {
    name: "Maya",
    phone: "+1 555 010 0142",
    email: "maya@example.com",
    instagram: "maya.makes",
    address: "Alderbrook",
  });
  await addFlag(database, profileId, { kind: "red", text: "Late twice" });
  await addDateEntry(database, profileId, { status: "planned", startAt: TEST_START_TIME + DAY_MS });
  await addReminder(database, { profileId });
  await renderApp(device, `/profiles/${profileId}`);
  return { ...device, profileId };
}

describe("contact", () => {
  it.each([
    ["Call", "tel:+15550100142"],
    ["Text", "sms:+15550100142"],
    ["maya@example.com, Email", "mailto:maya@example.com"],
    ["Open Instagram", "https://www.instagram.com/maya.makes/"],
  ])("%s opens %s", async (buttonName, expectedUrl) => {
    const { services } = await openProfile();

    await pressButton(buttonName);

    expect(services.device.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it("says so when the device cannot place calls", async () => {
    const { services } = await openProfile();
    services.device.openUrl.mockRejectedValueOnce(new Error("Unable to open URL"));

    await pressButton("Call");

    expect(screen.getByText("No app on this device can open that.")).toBeOnTheScreen();
  });
});

it("keeps the map open when the layout changes to two columns", async () => {
  await openProfile();
  await pressButton("Alderbrook, Address");

  await resizeWindow(TABLET_WINDOW);

  expect(screen.getByRole("heading", { name: "Where Maya lives" })).toBeOnTheScreen();
});

describe("ratings", () => {
  it("updates the percentage while the sheet is open", async () => {
    await openProfile();
    await pressButton("Rate them");

    await setScore("Kindness", 0);

    expect(screen.getByLabelText("Compatibility 0%")).toBeOnTheScreen();
  });

  it("is unrated again after its only score is cleared", async () => {
    await openProfile();
    await pressButton("Rate them");
    await setScore("Kindness", 9);

    await pressButton("Clear Kindness");
    await pressButton("Done");

    expect(screen.getByLabelText("Compatibility not rated")).toBeOnTheScreen();
  });
});

describe("flags", () => {
  it("adds a flag with the day it was noted", async () => {
    await openProfile();
    await pressButton("Add a flag");
    await fillField("What did you notice?", "Kind to waiters");
    await pickDateTime(new Date(2026, 11, 24, 12));

    await pressButton("Save flag");

    expect(screen.getByRole("button", { name: /Kind to waiters/ })).toHaveTextContent(/Dec 24, 2026/);
  });

  it("edits a flag in place", async () => {
    const { database, profileId } = await openProfile();
    await pressButton(/Late twice/);
    await pressElement("radio", "Green flag");
    await fillField("What did you notice?", "Early now");

    await pressButton("Save flag");

    expect(await listFlags(database, profileId)).toMatchObject([{ kind: "green", text: "Early now" }]);
  });

  it("deletes a flag, and brings it back on Undo", async () => {
    await openProfile();
    await pressButton(/Late twice/);
    await pressButton("Delete flag");
    expect(screen.queryByText("Late twice")).toBeNull();

    await pressButton("Undo");

    expect(screen.getByText("Late twice")).toBeOnTheScreen();
  });

  it("keeps a half-typed flag when the layout changes to two columns", async () => {
    await openProfile();
    await pressButton("Add a flag");
    await fillField("What did you notice?", "Kind to");

    await resizeWindow(TABLET_WINDOW);

    expect(screen.getByLabelText("What did you notice?")).toHaveDisplayValue("Kind to");
  });
});

describe("archiving", () => {
  it.each([
    ["Cancel plans", 0],
    ["Keep plans", 1],
  ])("with %s leaves %i future dates and reminders", async (choice, expectedCount) => {
    const { database, profileId } = await openProfile();
    await pressButton("More");
    await pressButton(/^Archive/);

    await pressButton(choice);

    expect(screen.getByText("Archived")).toBeOnTheScreen();
    expect(await countFuturePlans(database, profileId, TEST_START_TIME)).toEqual({
      dateCount: expectedCount,
      reminderCount: expectedCount,
    });
  });
});

describe("deleting", () => {
  it("keeps the profile when the confirmation is cancelled", async () => {
    await openProfile();
    await pressButton("More");
    await pressButton("Delete");

    await pressButton("Cancel");

    expect(screen.getByRole("heading", { name: "Maya" })).toBeOnTheScreen();
  });

  it("moves the profile to Recently deleted, which restores it", async () => {
    await openProfile();
    await pressButton("More");
    await pressButton("Delete");
    await pressButton("Delete profile");
    expect(screen.getByText("No profiles yet")).toBeOnTheScreen();

    await pressButton("Settings");
    await pressButton(/^Recently deleted/);
    await pressButton("Restore");
    await pressButton("Back");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Maya,.*1 red flag/ })).toBeOnTheScreen();
  });
});
