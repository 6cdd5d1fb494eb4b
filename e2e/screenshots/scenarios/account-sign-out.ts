import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import { expectText } from "../../support/visible-text";
import type { Scenario } from "../scenario";
import { createStateCapture } from "../state-capture";

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  await routeToInMemoryServer(page);
  const captureState = createStateCapture(app, captureScreen);

  await app.runPreviewAction("Load demo journal");
  const resumeUploads = await delayRequests(page, "/api/media?*");
  await app.openPath("/account");
  await createAccount(app);
  await expectText(app, "Your journal is in sync");
  await app.tapButton("Open my journal");
  await app.tapButton("Settings");
  await app.tapButton(/^Account/);
  await app.tapButton(/^Sign out/);
  await captureScreen("keep");
  await app.tapElement("radio", /^Remove it/);
  await captureState("Not everything is backed up", "not-backed-up");
  await app.tapButton("Sign out and remove");
  await captureState("Remove anyway", "loss-confirmation");
  await app.tapButton("Cancel");

  resumeUploads();
  await page.getByText("Not everything is backed up").waitFor({ state: "detached" });
  await app.tapButton("Sign out and remove");
  await captureState("Remove journal", "removal-confirmation");
  await app.tapButton("Remove journal");
  await captureState("Continue as guest", "removed");

  await app.tapButton("Sign in");
  await app.tapButton("Sign in with a passkey");
  await expectText(app, "Your journal is in sync");
  await app.openPath("/account");
  await app.tapButton(/^Sign out/);
  await captureState("not on this device", "missing-originals");
  await app.tapButton("Sign out");
  await captureState("Sign out anyway", "skip-confirmation");
  await app.tapButton("Cancel");
  await app.tapButton("Back");

  await app.tapButton(/^Delete account/);
  await captureScreen("delete");
  await app.selectPreviewOption("Network", "offline");
  await app.tapButton("Download");
  await captureState("You're offline", "download-offline");
  await app.tapButton("Delete my account");
  await captureState("Delete for good", "delete-confirmation");
  await app.tapButton("Delete for good");
  await captureState("can't be reached", "delete-offline");
  await app.tapButton("Back");

  await app.selectPreviewOption("Network", "online");
  await app.tapButton(/^Delete account/);
  const resumeDownloads = await delayRequests(page, "/api/media/*");
  await app.tapButton("Download");
  await captureState("Downloading…", "downloading");
  resumeDownloads();
  await captureState("Every photo and video is on this device", "downloaded");
  await app.tapButton("Delete my account");
  await app.tapButton("Delete for good");
  await captureState("Your account was deleted.", "deleted");
};
