import { captureStory } from "../capture-story";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Load demo journal");
  await app.tapButton("Settings");
  await app.tapButton(/^Wrapped/);
  await captureScreen("menu");

  await app.tapButton(/Ready to unwrap/);
  await captureStory(app, captureScreen, "page");
  await app.tapButton("Share");
  await captureScreen("share");
  await app.tapElement("switch", "Show names and faces");
  await captureScreen("share-with-names");
  await app.tapButton("Close");
  await app.tapButton("Close Wrapped");
  await captureScreen("menu-with-saved-year");
};
