import { addProfile } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";
import {
  createSyncedPair,
  dropConnection,
  interceptNextRequest,
  interceptRequests,
  listRequests,
  readProfileName,
  skipTime,
  syncDevices,
  waitForBackgroundWork,
} from "@test/sync-devices";

import { readAccount } from "@/db/account";
import { setMediaPath } from "@/db/media";
import { writeSetting } from "@/db/settings";
import { APPEARANCE_SETTING } from "@/domain/app-settings";
import { MINUTE_MS } from "@/domain/local-time";
import { ApiError } from "@/services/api-errors";

import { createRetryTimer } from "./scheduling";
import { CHANGE_DELAY_MS, POLL_INTERVAL_MS } from "./sync-triggers";

describe("automatic sync", () => {
  it("sends changes made together in one push", async () => {
    const { phone, account } = await createSyncedPair();
    for (const name of ["Maya", "Theo"]) await addProfile(phone.database, { name });

    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(account.records.size).toBe(2);
    expect(listRequests(phone, "/sync/push")).toHaveLength(1);
  });

  it("sends a change at once when the app leaves the foreground", async () => {
    const { phone, account } = await createSyncedPair();
    await addProfile(phone.database);

    phone.services.appStatus.setValue("background");
    await waitForBackgroundWork();

    expect(account.records.size).toBe(1);
  });

  it.each([
    ["at launch", (device) => device.restartApp()],
    [
      "on foreground",
      ({ services }) => ["background", "active"].forEach((value) => services.appStatus.setValue(value)),
    ],
    ["on reconnect", ({ services }) => [false, true].forEach((value) => services.isOnline.setValue(value))],
    ["while the app stays open", () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS)],
  ])("receives changes %s", async (_description, triggerSync) => {
    const { phone, tablet } = await createSyncedPair();
    const profileId = await addProfile(phone.database);
    await syncDevices(phone);

    await triggerSync(tablet);
    await waitForBackgroundWork();

    expect(await readProfileName(tablet, profileId)).toBe("Maya");
  });

  it("is not started by a pull or a device-only write", async () => {
    const { phone, tablet, server } = await createSyncedPair();
    const mediaId = await addMedia(phone.database, await addProfile(phone.database));
    await syncDevices(phone, tablet);
    server.requests.length = 0;

    await tablet.runWrite(setMediaPath, mediaId, "thumbnail", "media/thumbnail.jpg");
    await tablet.runWrite(writeSetting, APPEARANCE_SETTING, "dark");
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS - 1);

    expect(listRequests(tablet, "/sync/")).toEqual([]);
  });

  it.each([
    ["offline", "isOnline", false],
    ["in the background", "appStatus", "background"],
  ])("makes no request while the device is %s", async (_description, serviceName, value) => {
    const { phone } = await createSyncedPair();
    const sendRequest = jest.spyOn(phone.services.apiClient, "sendRequest");

    phone.services[serviceName].setValue(value);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it("runs one more sync for all the calls made during a sync", async () => {
    const { phone, server } = await createSyncedPair();
    server.requests.length = 0;
    interceptNextRequest(phone, "/sync/pull", (deliver) => {
      for (let index = 0; index < 5; index++) void phone.engine.syncNow();
      return deliver();
    });

    await syncDevices(phone);

    expect(server.requests).toHaveLength(2);
  });
});

describe("the status", () => {
  it("reports the progress of both directions", async () => {
    const { phone, tablet } = await createSyncedPair();
    for (const { database } of [phone, phone, tablet]) await addProfile(database);
    await syncDevices(phone);
    const onStatus = jest.fn();
    tablet.engine.status.subscribe(onStatus);

    await syncDevices(tablet);

    expect(onStatus.mock.calls.flat()).toEqual([
      { phase: "syncing", progress: null },
      { phase: "syncing", progress: { direction: "pull", completedCount: 2, totalCount: null } },
      { phase: "syncing", progress: { direction: "push", completedCount: 0, totalCount: 1 } },
      { phase: "idle", progress: null },
    ]);
  });

  it.each([
    ["offline", "an unreachable server", dropConnection],
    ["offline", "a proxy's 502", () => ({ status: 502, body: "<html></html>" })],
    ["failed", "a 500", () => ({ status: 500 })],
    ["failed", "a captive portal's page", () => ({ status: 200, body: "<html></html>" })],
    [
      "quota-exceeded",
      "a full quota",
      () => ({ status: 413, body: { error: { code: "quota_exceeded", message: "" } } }),
    ],
  ])("is %s after %s, until a retry succeeds", async (phase, _description, interceptor) => {
    const { phone, account } = await createSyncedPair();
    await addProfile(phone.database);
    interceptNextRequest(phone, "/sync/push", interceptor);
    await phone.engine.syncNow();
    expect(phone.engine.status.getValue().phase).toBe(phase);

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.engine.status.getValue().phase).toBe("idle");
    expect(account.records.size).toBe(1);
  });

  it("keeps lastSyncAt at the last complete sync", async () => {
    const { phone } = await createSyncedPair();
    const lastSyncAt = Date.now();
    skipTime(MINUTE_MS);
    await addProfile(phone.database);
    interceptRequests(phone, "/sync/push", dropConnection);

    await phone.engine.syncNow();

    expect(await readAccount(phone.database)).toMatchObject({ lastSyncAt });
  });
});

describe("retries", () => {
  it("double their delay up to five minutes", async () => {
    const { phone } = await createSyncedPair();
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(0);
    const startTime = Date.now();
    const attemptSeconds = [];
    interceptRequests(phone, "/sync/pull", () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      return { status: 500 };
    });

    await phone.engine.syncNow();
    await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);
    randomSpy.mockRestore();

    expect(attemptSeconds).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  });

  it("wait for Retry-After", () => {
    const retry = jest.fn();
    createRetryTimer(retry, new AbortController().signal).scheduleRetry(new ApiError(429, undefined, 45_000));

    jest.advanceTimersByTime(44_999);
    expect(retry).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(retry).toHaveBeenCalledTimes(1);
  });
});
