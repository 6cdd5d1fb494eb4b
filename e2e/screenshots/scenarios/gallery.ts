import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.findByRole("button", "Continue as guest").waitFor();
  await captureScreen("welcome");
  await app.runPreviewAction("Skip onboarding");
  await app.findByRole("heading", "No profiles yet").waitFor();
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await captureScreen("gallery");
  await app.findByRole("button", /^Maya,/).click({ delay: 900 });
  await captureScreen("quick-preview");
  await app.tapButton("Close");
  await app.tapButton("Quick actions");
  await captureScreen("quick-actions");
  await app.tapButton("Close");
  await app.tapButton("Add a profile");
  await captureScreen("add-menu");
  await app.tapButton("Close");

  await app.fillField("Search names and notes", "dinner");
  await captureScreen("search");
  await app.fillField("Search names and notes", "zeppelin");
  await captureScreen("no-results");
  await app.tapButton("Show everyone");
  await app.tapButton("Zodiac");
  await app.tapElement("checkbox", "Leo");
  await captureScreen("zodiac-filter");
};
