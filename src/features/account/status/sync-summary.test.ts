import { DAY_MS, MINUTE_MS } from "@/domain/local-time";

import { summarizeSync } from "./sync-summary";

const NOW = Date.UTC(2027, 0, 8);

function createSummary({ phase = "idle", progress = null, changeCount = 0, ...account }) {
  return summarizeSync({
    account: {
      isSignedIn: true,
      accountId: "account",
      hasSessionExpired: false,
      lastSyncAt: NOW,
      ...account,
    },
    status: { phase, progress },
    changeCount,
    now: NOW,
  });
}

it.each([
  [{ lastSyncAt: NOW - MINUTE_MS + 1 }, "Synced just now"],
  [{ lastSyncAt: NOW + DAY_MS }, "Synced just now"],
  [{ lastSyncAt: NOW - MINUTE_MS }, "Synced 1 minute ago"],
  [{ lastSyncAt: NOW - 2.9 * DAY_MS }, "Synced 2 days ago"],
  [{ lastSyncAt: null }, "Waiting to sync"],
  [{ changeCount: 1 }, "Waiting to sync"],
  [{ phase: "syncing" }, "Syncing…"],
  [{ phase: "offline" }, "Offline"],
  [{ phase: "failed" }, "Sync didn't finish"],
  [{ phase: "quota-exceeded" }, "Your account is full"],
  [{ isSignedIn: false }, "Back up and sync your journal"],
  [{ isSignedIn: false, hasSessionExpired: true }, "You were signed out"],
])("summarizes %j as %s", (state, expectedText) => {
  expect(createSummary(state).shortText).toBe(expectedText);
});

it.each([
  [null, "Checking for changes"],
  [{ direction: "pull", completedCount: 1200, totalCount: null }, "1,200 items received"],
  [{ direction: "push", completedCount: 500, totalCount: 501 }, "1 item left to back up"],
])("describes the progress %j as %s", (progress, expectedMessage) => {
  expect(createSummary({ phase: "syncing", progress }).message).toBe(expectedMessage);
});
