import { captureStory } from "../capture-story";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapButton("Settings");
  await app.tapButton(/^Wrapped/);
  await captureScreen("empty-menu");
  await app.tapButton(/^This year so far/);
  await captureStory(app, captureScreen, "empty");
  await app.tapButton("Share");
  await captureScreen("empty-share");
  await app.tapButton("Close");
  await app.tapButton("Close Wrapped");

  await app.runPreviewAction("Load Wrapped edge cases");
  for (const prefix of ["300-dates", "one-date", "no-dates"]) {
    await app.tapButton(/Ready to unwrap/);
    await captureStory(app, captureScreen, prefix);
    await app.tapButton("Close Wrapped");
  }

  await app
    .findByRole("button", /, Saved/)
    .last()
    .click();
  await captureScreen("newer-version");
  await app.openPath("/wrapped/1999");
  await app.findByRole("button", "See your years").waitFor();
  await captureScreen("not-found");
};
