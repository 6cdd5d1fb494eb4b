import type { PreviewApp } from "../../support/preview-app";
import type { Scenario } from "../scenario";

const LONGEST_NAME = "Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith";

async function holdLockButton(app: PreviewApp) {
  await app.findByRole("button", "Hold to unlock").hover();
  await app.page.mouse.down();
  await app.findByRole("button", "Open app").waitFor();
  await app.page.mouse.up();
}

export const runScenario: Scenario = async (app, captureScreen) => {
  async function captureCall(style: "ios" | "android", name: string, isKeypadCaptured: boolean) {
    await app.selectPreviewOption("Call screen", style);
    await app.tapButton("Try a test call");
    await app.findByRole("button", "Decline").waitFor();
    await captureScreen(`${name}-incoming`);
    await app.tapButton(/^(Accept|Answer)$/);
    await app.tapElement("switch", "Mute");
    await captureScreen(`${name}-answered`);
    if (isKeypadCaptured) {
      await app.tapElement("switch", "Keypad");
      await app.tapButton("5");
      await captureScreen(`${name}-keypad`);
    }
    await app.tapButton("End");
    if (name === "ios") await captureScreen("ended");
    await holdLockButton(app);
    await app.tapButton("Open app");
  }

  // The quick action exists only after onboarding.
  await app.runPreviewAction("Load demo journal");
  await app.openPath("/rescue-call");
  await captureCall("ios", "ios", true);
  await captureCall("android", "android", true);

  await app.tapButton(/Caller name and photo$/);
  await app.fillField("Caller name", LONGEST_NAME);
  await app.selectPreviewOption("Photo picker", "portraits");
  await app.tapButton("Add a photo");
  await app.findByRole("button", "Remove photo").waitFor();
  await captureScreen("caller-photo");
  await app.tapButton("Save caller");
  await captureCall("ios", "ios-photo", false);
  await captureCall("android", "android-photo", false);

  await app.runPreviewAction("Use the app icon's quick action");
  await captureScreen("standby");
  await holdLockButton(app);
  await captureScreen("standby-menu");
};
