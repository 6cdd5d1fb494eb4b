import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function openProfile(name: RegExp) {
    await app.openPath("/");
    await app.tapButton(name);
  }

  await app.tapButton("Continue as guest");
  await captureScreen("onboarding");
  await app.tapElement("textbox", "Your address");
  await app.selectPreviewOption("Location", "denied");
  await app.tapButton("Use current location");
  await captureScreen("permission-denied");
  await app.fillField("Your address", "Flat 2, 48 Elm");
  await captureScreen("no-match");
  await app.tapButton(/^Find “/);
  await captureScreen("geocoded");
  await app.tapButton("Continue");

  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await captureScreen("estimate");
  await app.tapButton(/, Address$/);
  await captureScreen("map");
  await app.selectPreviewOption("Map", "Android without a key");
  await app.selectPreviewOption("Network", "offline");
  await openProfile(/^Maya,/);
  await app.tapButton(/, Address$/);
  await captureScreen("map-unavailable");
  await app.selectPreviewOption("Map", "available");
  await app.selectPreviewOption("Network", "online");

  await openProfile(/^Iris,/);
  await captureScreen("set-address");
  await app.tapButton(/, Address$/);
  await captureScreen("map-without-coordinates");
  await openProfile(/^Iris,/);
  await app.tapButton("Set address");
  await app.fillField("Address", "12 Mill Road, Harris");
  await app.findByRole("button", "Hide suggestions").scrollIntoViewIfNeeded();
  await captureScreen("towns");
  await app.tapButton(/^12 Mill Road, Harrisburg/);
  await app.tapButton("Save profile");
  await app.page.getByText(/^about /).scrollIntoViewIfNeeded();
  await captureScreen("long-estimate");

  await app.tapButton("Add a date");
  await app.tapElement("textbox", "Place");
  await app.findByRole("button", "Hide suggestions").scrollIntoViewIfNeeded();
  await captureScreen("past-places");
  await app.fillField("Place", "Riv");
  await captureScreen("past-places-and-towns");
  await app.tapButton(/^Riverside Cinema,/);
  await captureScreen("chosen-place");
  await app.tapButton("Show map");
  await captureScreen("place-map");
};
