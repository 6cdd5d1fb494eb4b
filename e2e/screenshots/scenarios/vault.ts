import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  async function captureLockedVault(screenName: string, deviceLock: string, promptResult: string) {
    await app.selectPreviewOption("Device lock", deviceLock);
    await app.selectPreviewOption("Unlock prompt", promptResult);
    await app.tapButton(/^Vault/);
    await app.findByRole("heading", /^The Vault/).waitFor();
    await captureScreen(screenName);
    await app.tapButton("Back");
  }

  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await app.tapElement("radio", "Media");
  await captureLockedVault("locked", "face-id", "cancelled");
  await captureLockedVault("prompting", "touch-id", "pending");
  await captureLockedVault("locked-out", "face-id", "locked-out");
  await captureLockedVault("failed", "biometrics", "failed");
  await captureLockedVault("no-biometrics", "passcode", "approved");
  await captureLockedVault("no-passcode", "none", "approved");

  await app.selectPreviewOption("Device lock", "face-id");
  await app.tapButton(/^Vault/);
  await app.findByRole("button", "Copy").waitFor();
  await captureScreen("first-use");
  await app.tapButton("I've saved my code");
  await app.findByRole("button", "Choose photos").waitFor();
  await captureScreen("empty");

  await app.tapButton("Choose photos");
  await app.tapButton("Add photos or videos");
  await app.tapButton(/^Choose from library/);
  await app.page.getByText(/^Added /).waitFor();
  await app.tapButton("Select");
  await app.tapButton("Select all");
  await app.tapButton("Move to Vault");
  await app.page.getByText(/moved to the Vault/).waitFor();

  await app.openPath("/vault");
  await app.findByRole("button", /^Video,/).waitFor();
  await captureScreen("grid");
  await app.tapButton("Recovery code");
  await captureScreen("recovery-code");
  await app.findByRole("button", "Close").last().click();
  await app.tapButton("Select");
  await app.tapElement("checkbox", /^Photo,/);
  await captureScreen("selection");
  await app.tapButton("Cancel selection");
  await app.tapButton(/^Video,/);
  await app.page.locator("video").waitFor();
  await captureScreen("video");
  await app.tapButton("Close");
  await app.tapButton(/^Photo,/);
  await captureScreen("photo");
  await app.tapButton("Close");
  await app.runPreviewAction("Corrupt encrypted files");
  await app.tapButton(/^Photo,/);
  await app.findByRole("button", "Try again").first().waitFor();
  await captureScreen("corrupt-file");

  await app.runPreviewAction("Delete the root secret");
  await app.openPath("/vault");
  await app.fillField("Recovery code", "7KQ2-M9XD-40TB");
  await app.tapButton("Continue");
  await captureScreen("code-needed");
  await app.tapButton("I lost my code");
  await captureScreen("code-lost");
};
