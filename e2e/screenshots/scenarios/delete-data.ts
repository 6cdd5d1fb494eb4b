import { createAccount } from "../../support/account-steps";
import { waitForText } from "../../support/archive-steps";
import { routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  const server = await routeToInMemoryServer(app.page);
  async function captureState(text: string, screenName: string) {
    await waitForText(app, text);
    await captureScreen(screenName);
  }

  await app.runPreviewAction("Load demo journal");
  await app.openPath("/settings/delete-data");
  await captureState("Export first", "guest");
  await app.openPath("/account");
  await createAccount(app);

  await app.openPath("/settings/delete-data");
  await captureState("Your account and backup", "account");
  await app.selectPreviewOption("Network", "offline");
  await captureState("You're offline", "offline");
  await app.selectPreviewOption("Network", "online");

  await app.page.route("**/api/account", (route) => route.abort());
  await app.tapButton("Delete all data");
  await captureState("Delete everything?", "confirmation");
  await app.tapButton("Delete for good");
  await captureState("Your account wasn't deleted", "server-failure");

  server.revokeSessions();
  await app.openPath("/settings/delete-data");
  await captureState("You're signed out", "signed-out");
  await app.tapButton("Delete from this device only");
  await captureState("Delete from this device only?", "device-confirmation");
  await app.tapButton("Delete for good");
  await captureState("Continue as guest", "deleted");
};
