import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.runPreviewAction("Skip onboarding");
  await app.tapElement("tab", "The Dex");
  await captureScreen("empty");

  await app.runPreviewAction("Load demo journal");
  await captureScreen("grid");
  await app.tapButton(/^Leo,/);
  await captureScreen("earned-badge");
  await app.tapButton("Close");
  await app.tapButton(/^Golden Fifty,/);
  await captureScreen("locked-badge");
  await app.tapButton("Close");
  await captureScreen("grid-middle");
  await app.findByRole("button", /^That's a Wrap,/).scrollIntoViewIfNeeded();
  await captureScreen("grid-end");
};
