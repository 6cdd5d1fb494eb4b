import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  await routeToInMemoryServer(app.page);
  await createAccount(app);
  await app.runPreviewAction("Skip onboarding");
  await app.runPreviewAction("Load Wrapped edge cases");
  await app.selectPreviewOption("Network", "offline");
  await app.openPath("/settings/wrapped");
  await app.tapButton(/Ready to unwrap/);
  await app.page.getByText("Not saved yet").waitFor();
  await captureScreen("unsaved");
  await app.tapButton("Close Wrapped");

  const resumeRequests = await delayRequests(app.page, "/api/sync/**");
  await app.selectPreviewOption("Network", "online");
  await app.tapButton(/Ready to unwrap/);
  await captureScreen("syncing");
  resumeRequests();
  await app.findByRole("button", "Close Wrapped").waitFor();
  await captureScreen("saved");
};
