import { expect } from "@playwright/test";

import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

const DOWNLOAD_URL_PATTERN = "/api/media/*";

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  const server = await routeToInMemoryServer(page);
  const findText = (text: string) => page.getByText(text).filter({ visible: true }).last();
  async function captureState(text: string, screenName: string) {
    await findText(text).waitFor();
    await captureScreen(screenName);
  }

  // Signing in on an empty device brings thumbnails but no originals.
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await app.tapElement("radio", "Media");
  await app.tapButton("Add photos or videos");
  await app.tapButton(/^Choose from library/);
  await findText("Added 3 items").waitFor();
  await app.openPath("/account");
  await createAccount(app);
  await findText("Your journal is in sync").waitFor();
  const [account] = server.state.accounts.values();
  const mediaCount = [...account.records.values()].filter(({ record }) => record.type === "media").length;
  await expect.poll(() => account.mediaFiles.size, { timeout: 60_000 }).toBe(2 * mediaCount);
  await app.openPath("/account/sign-out");
  await app.tapElement("radio", /^Remove it/);
  await app.tapButton("Sign out and remove");
  await app.tapButton(/^Remove (journal|anyway)$/);
  await findText("Continue as guest").waitFor();
  await app.tapButton("Sign in");
  await app.tapButton("Sign in with a passkey");
  await app.tapButton("Open my journal");
  await app.tapButton(/^Maya,/);
  await app.findByRole("button", "Photo 1 of 5").waitFor();

  await app.selectPreviewOption("Network", "cellular");
  await app.tapElement("radio", "Media");
  await app.tapButton(/^Video,/);
  await captureState("Use cellular data?", "cellular");
  await app.tapButton("Close");

  await app.selectPreviewOption("Network", "offline");
  await app.tapButton("Photo 1 of 5");
  await captureState("You're offline", "offline");

  await page.route(DOWNLOAD_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await app.selectPreviewOption("Network", "online");
  await captureState("This didn't download", "failed");

  await page.unroute(DOWNLOAD_URL_PATTERN);
  const resumeDownloads = await delayRequests(page, DOWNLOAD_URL_PATTERN);
  await app.tapButton("Try again");
  await captureState("Downloading…", "downloading");

  account.mediaFiles.clear();
  resumeDownloads();
  await captureState("Not backed up", "not-backed-up");

  server.revokeSessions();
  await app.tapButton("Try again");
  await captureState("Not on this device", "signed-out");
};
