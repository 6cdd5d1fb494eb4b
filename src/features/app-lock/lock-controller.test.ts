import { MINUTE_MS } from "@/domain/local-time";
import { createObservable } from "@/services/observable";
import { runSystemDialog } from "@/services/system-dialog";

import { createLockController } from "./lock-controller";

beforeEach(() => jest.useFakeTimers());

function startLock({ timeoutMs = 0, initialStatus = "unlocked" } = {}) {
  const appStatus = createObservable("active");
  const authenticateOwner = jest.fn(async () => "approved");
  const lock = createLockController({ appStatus, clock: Date }, initialStatus, authenticateOwner);
  lock.startAutoLock(timeoutMs);

  function leaveApp(durationMs, statuses = ["inactive", "background"]) {
    statuses.forEach(appStatus.setValue);
    jest.advanceTimersByTime(durationMs);
    appStatus.setValue("active");
  }
  return { lock, appStatus, authenticateOwner, leaveApp };
}

it.each([
  { timeoutMs: 0, durationMs: 0, expectedStatus: "locked" },
  { timeoutMs: MINUTE_MS, durationMs: MINUTE_MS - 1, expectedStatus: "unlocked" },
  { timeoutMs: MINUTE_MS, durationMs: MINUTE_MS, expectedStatus: "locked" },
  { timeoutMs: 5 * MINUTE_MS, durationMs: 4 * MINUTE_MS, expectedStatus: "unlocked" },
  { timeoutMs: null, durationMs: 60 * MINUTE_MS, expectedStatus: "unlocked" },
])(
  "is $expectedStatus after $durationMs ms in the background with timeout $timeoutMs",
  ({ timeoutMs, durationMs, expectedStatus }) => {
    const { lock, leaveApp } = startLock({ timeoutMs });

    leaveApp(durationMs);

    expect(lock.status.getValue()).toBe(expectedStatus);
  },
);

it("stays unlocked when the app is only inactive", () => {
  const { lock, leaveApp } = startLock();

  leaveApp(MINUTE_MS, ["inactive"]);

  expect(lock.status.getValue()).toBe("unlocked");
});

it.each([
  ["back to just after leaving", 60 * MINUTE_MS, 10_000],
  ["back to before leaving", 1000, -60 * MINUTE_MS],
  ["ahead of a monotonic clock that paused in sleep", 1000, 60 * MINUTE_MS],
])("locks when the wall clock moves %s", (_description, monotonicDurationMs, wallDurationMs) => {
  const { lock, appStatus } = startLock({ timeoutMs: MINUTE_MS });
  const startTime = Date.now();

  appStatus.setValue("background");
  jest.advanceTimersByTime(monotonicDurationMs);
  jest.setSystemTime(startTime + wallDurationMs);
  appStatus.setValue("active");

  expect(lock.status.getValue()).toBe("locked");
});

it.each([
  ["unlocked", "an iOS dialog", ["inactive"], MINUTE_MS],
  ["unlocked", "an Android dialog", ["background"], MINUTE_MS],
  ["locked", "leaving from an iOS dialog", ["inactive", "background"], 0],
  ["locked", "a long absence that began in an Android dialog", ["background"], 5 * MINUTE_MS],
])("is %s after %s", async (expectedStatus, _description, statuses, durationMs) => {
  const { lock, leaveApp } = startLock();

  await runSystemDialog(async () => leaveApp(durationMs, statuses));

  expect(lock.status.getValue()).toBe(expectedStatus);
});

it("locks before it reports the app as active", () => {
  const { lock, leaveApp } = startLock({ timeoutMs: MINUTE_MS });
  const statusesByVisibility = {};
  lock.visibility.subscribe((visibility) => (statusesByVisibility[visibility] = lock.status.getValue()));

  leaveApp(MINUTE_MS);

  expect(statusesByVisibility.active).toBe("locked");
});

it.each([
  ["unlocked", "a prompt that pauses the Android activity", ["background"]],
  ["locked", "a prompt during which the user left", ["inactive", "background"]],
])("is %s after the approval of %s", async (expectedStatus, _description, statuses) => {
  const { lock, authenticateOwner, leaveApp } = startLock({ initialStatus: "locked" });
  authenticateOwner.mockImplementation(async () => {
    await runSystemDialog(async () => leaveApp(10 * MINUTE_MS, statuses));
    return "approved";
  });

  await lock.requestUnlock();

  expect(lock.status.getValue()).toBe(expectedStatus);
});

it("shows one prompt for concurrent requests", async () => {
  const { lock, authenticateOwner } = startLock({ initialStatus: "locked" });

  await Promise.all([lock.requestUnlock(), lock.requestUnlock()]);

  expect(authenticateOwner).toHaveBeenCalledTimes(1);
});
