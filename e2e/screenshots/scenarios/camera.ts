import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function openCamera(choice: string) {
    await app.selectPreviewOption("Camera", choice);
    await app.tapButton("Add photos");
    await app.tapButton(/^Take a photo or video/);
  }

  await app.runPreviewAction("Skip onboarding");
  await app.tapButton("Add a profile");
  await app.fillField("Name", "Maya");
  await app.tapButton("Save profile");
  await app.tapElement("radio", "Media");
  await captureScreen("no-photo");
  await app.findByRole("button", /^Vault/).scrollIntoViewIfNeeded();
  await captureScreen("no-media");

  await openCamera("denied");
  await captureScreen("denied");
  await app.tapButton("Close");
  await openCamera("broken");
  await app.findByRole("button", "Try again").waitFor();
  await captureScreen("failed");
  await app.tapButton("Close");

  await openCamera("no microphone");
  await captureScreen("viewfinder");
  await app.tapButton("Take photo");
  await captureScreen("review");
  await app.tapButton("Retake");
  await app.tapElement("radio", "Video");
  await app.tapButton("Start recording");
  await captureScreen("recording");
};
