import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapElement("tab", "The Dex");
  await captureScreen("empty");

  await app.tapButton(/^First Date,/);
  await app.tapButton("Log a date");
  await app.fillField("Search or add a name", "Robin");
  await app.tapButton(/^Add Robin/);
  await app.tapButton("Save date");
  await app.findByRole("button", "Love it").waitFor();
  await captureScreen("celebration");
  await app.tapButton("Love it");

  await app.tapButton(/^First Date,/);
  await app.tapButton(/^Robin, Your date/);
  await app.tapScore("Rating", 10);
  await app.tapButton("Save date");
  await app.findByRole("button", "Love it").waitFor();
  await captureScreen("single-celebration");
  await app.tapButton("See the Dex");

  await app.runPreviewAction("Load demo journal");
  await app.findByRole("button", /^Next:/).scrollIntoViewIfNeeded();
  await captureScreen("grid");
  await app.tapButton(/^Leo,/);
  await captureScreen("earned-badge");
  await app.tapButton("Close");
  await app.tapButton(/^Golden Fifty,/);
  await captureScreen("locked-badge");
  await app.tapButton("Close");
  await captureScreen("grid-middle");

  await app.tapButton("Wrapped");
  await app.tapButton(/Ready to unwrap/);
  await app.tapButton("Close Wrapped");
  await app.tapButton("Back");
  await app.tapButton(/^That's a Wrap,/);
  await captureScreen("badge-awaiting-date");
  await app.tapButton("Close");
  await captureScreen("grid-end");
};
