import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapElement("tab", "Up next");
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await captureScreen("next-date");
  await app.tapButton("It didn't happen");
  await app.findByRole("button", /^Sam at /).scrollIntoViewIfNeeded();
  await captureScreen("later-dates");
};
