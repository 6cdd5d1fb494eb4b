import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";
import { createStateCapture } from "../state-capture";

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  const server = await routeToInMemoryServer(page);
  const captureState = createStateCapture(app, captureScreen);

  await app.runPreviewAction("Load demo journal");
  await app.tapButton("Settings");
  await app.tapButton(/^Account/);
  await captureScreen("guest");

  const resumePush = await delayRequests(page, "/api/sync/push");
  await createAccount(app);
  await captureState("left to back up", "first-sync");
  const { recordQuotaBytes } = server.state;
  server.state.recordQuotaBytes = 1;
  resumePush();
  await captureState("Your account is full", "first-sync-blocked");
  server.state.recordQuotaBytes = recordQuotaBytes;
  await app.tapButton("Sync now");
  await captureState("Your journal is in sync", "first-sync-complete");

  await app.tapButton("Open my journal");
  await app.tapButton("Settings");
  await captureScreen("settings-row");
  await app.tapButton(/^Account/);
  await captureState("Up to date", "up-to-date");
  await app.tapButton(/^Recovery code/);
  await captureScreen("recovery-code");
  await app.tapButton("Close");

  const resumePull = await delayRequests(page, "/api/sync/pull*");
  await app.tapButton("Sync now");
  await captureState("Syncing…", "syncing");
  const [token] = server.state.sessions.keys();
  const record = {
    id: crypto.randomUUID(),
    type: "flags",
    updatedAt: 1,
    deletedAt: null,
    ciphertext: "AAAA",
  };
  server.handleRequest({
    method: "POST",
    url: "/sync/push",
    headers: { authorization: `Bearer ${token}` },
    body: { records: [record] },
  });
  resumePull();
  await captureState("1 item can't be opened here", "unreadable-record");

  await page.route("/api/sync/**", (route) => route.fulfill({ status: 500 }));
  await app.tapButton("Sync now");
  await captureState("Sync didn't finish", "failed");
  await page.unroute("/api/sync/**");

  await app.selectPreviewOption("Network", "offline");
  await captureState("Offline", "offline");

  server.revokeSessions();
  await app.selectPreviewOption("Network", "online");
  await captureState("You were signed out", "session-expired");
  await app.openPath("/");
  await captureState("backup is paused", "session-expired-toast");
  server.state.accounts.clear();
  await app.openPath("/account");
  await captureState("Your account was deleted", "deleted-elsewhere");
};
