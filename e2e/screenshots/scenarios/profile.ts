import type { Scenario } from "../scenario";

const LONGEST_NAME = "Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith";
const OVERLONG_FLAG_TEXT =
  "Walked me to the last train in the rain, waited until it left, and then texted to ask whether I had made it all the way home";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await captureScreen("profile");
  await app.findByRole("button", /Email$/).scrollIntoViewIfNeeded();
  await captureScreen("details");
  await app.tapButton("Edit ratings");
  await captureScreen("scores");
  await app.tapButton("Done");
  await app.tapButton(/Late twice/);
  await captureScreen("flag-editor");
  await app.tapButton("Close");
  await app.tapButton("Add a flag");
  await app.fillField("What did you notice?", OVERLONG_FLAG_TEXT);
  await app.tapButton("Save flag");
  await captureScreen("flag-too-long");
  await app.tapButton("Close");
  await app.tapButton("Discard");
  await app.tapButton("More");
  await captureScreen("menu");
  await app.tapButton(/^Archive/);
  await captureScreen("archive-confirmation");
  await app.tapButton("Keep plans");
  await app.tapButton("Edit details");
  await captureScreen("editor");

  await app.openPath("/profiles/new");
  await app.fillField("Day", "31");
  await app.fillField("Instagram", "@Maya.Makes");
  await app.fillField("Phone", "call me");
  await app.tapButton("Save profile");
  await captureScreen("editor-errors");
  await app.tapButton("Close");
  await captureScreen("discard-confirmation");

  await app.openPath("/profiles/new");
  await app.fillField("Name", LONGEST_NAME);
  await app.tapButton("Save profile");
  await app.findByRole("button", "Rate them").waitFor();
  await captureScreen("name-only");
};
