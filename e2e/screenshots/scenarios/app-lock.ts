import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await app.openPath("/settings");
  await app.selectPreviewOption("Device lock", "none");
  await app.tapElement("switch", "App lock");
  await captureScreen("no-passcode");
  await app.tapButton("Not now");

  await app.selectPreviewOption("Device lock", "face-id");
  await app.openPath("/settings");
  await app.tapElement("switch", "App lock");
  await app.findByRole("button", /^Lock when I leave/).scrollIntoViewIfNeeded();
  await captureScreen("settings");
  await app.tapButton(/^Lock when I leave/);
  await captureScreen("timeout");

  await app.selectPreviewOption("App status", "inactive");
  await captureScreen("app-switcher");
  await app.selectPreviewOption("Unlock prompt", "cancelled");
  await app.selectPreviewOption("App status", "background");
  await app.selectPreviewOption("App status", "active");
  await captureScreen("locked");
  await app.selectPreviewOption("Unlock prompt", "locked-out");
  await app.tapButton("Unlock with Face ID");
  await captureScreen("locked-out");
};
