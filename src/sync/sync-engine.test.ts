import { signInTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import {
  createSyncDevice,
  createSyncedPair,
  dropConnection,
  dumpJournal,
  interceptNextRequest,
  interceptRequests,
  listRequests,
  readProfileName,
  renameProfile,
  runBeforeNextResponse,
  syncDevices,
  waitForBackgroundWork,
} from "@test/sync-devices";

import { createKeyRing } from "@/crypto/key-ring";
import { generateRootSecret } from "@/crypto/root-secret";
import { readAccount } from "@/db/account";
import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { countUnsyncedChanges } from "@/db/unsynced-counts";
import { insertSavedYear } from "@/db/wrapped-years";
import { MINUTE_MS } from "@/domain/local-time";
import { SESSION_TOKEN_NAME } from "@/services/api-client";

describe("a guest", () => {
  it("makes no request", async () => {
    const guest = await createSyncDevice();
    await addProfile(guest.database);
    for (const appStatus of ["background", "active"]) guest.services.appStatus.setValue(appStatus);
    for (const isOnline of [false, true]) guest.services.isOnline.setValue(isOnline);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(await guest.engine.syncNow()).toBe(false);
    expect(await guest.engine.downloadMissingMedia()).toBe("signed-out");
    expect(guest.services.network.server.requests).toEqual([]);
  });

  it("deletes a session token left by an earlier installation", async () => {
    const guest = await createSyncDevice();

    await guest.restartApp(() => guest.services.secureStore.writeSecret(SESSION_TOKEN_NAME, "stale-token"));

    expect(await guest.services.secureStore.readSecret(SESSION_TOKEN_NAME)).toBeNull();
  });
});

describe("signing in", () => {
  it("merges the guest's journal with the account's", async () => {
    const devices = [await createSyncDevice(), await createSyncDevice()];
    for (const { database } of devices) await addProfile(database);

    await signInTestDevices(...devices);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    for (const device of devices) expect((await dumpJournal(device)).profiles).toHaveLength(2);
  });

  it("to the same account again sends only what changed meanwhile", async () => {
    const { phone } = await createSyncedPair();
    await addProfile(phone.database);
    await syncDevices(phone);
    await phone.engine.endSession();
    const id = await addProfile(phone.database, { name: "Theo" });

    await signInTestDevices(phone);
    await waitForBackgroundWork();

    expect(JSON.parse(listRequests(phone, "/sync/push").at(-1).body).records).toMatchObject([{ id }]);
  });

  it("to another account uploads the rows that the first account already had", async () => {
    const { phone } = await createSyncedPair();
    const profileId = await addProfile(phone.database);
    await syncDevices(phone);
    await phone.engine.endSession();
    const otherDevice = await createSyncDevice();

    await signInTestDevices(otherDevice, phone);
    await syncDevices(phone, otherDevice);

    expect(await readProfileName(otherDevice, profileId)).toBe("Maya");
  });
});

describe("a server that lost records", () => {
  it.each([
    ["after a restore", (server) => server.changeEpoch()],
    ["without a new epoch", () => undefined],
  ])("%s deletes nothing on the device and gets everything back", async (_description, finishRestore) => {
    const { phone, tablet, server } = await createSyncedPair();
    await addProfile(phone.database);
    const purgedId = await addProfile(phone.database);
    for (const write of [deleteProfile, purgeProfile]) await phone.runWrite(write, purgedId);
    await phone.runWrite(insertSavedYear, { year: 2026, savedAt: 1, payload: "{}" });
    await syncDevices(phone);
    const expectedJournal = await dumpJournal(phone);
    server.loseRecords();
    finishRestore(server);

    await syncDevices(phone, tablet);

    expect(await dumpJournal(phone)).toEqual(expectedJournal);
    expect(await dumpJournal(tablet)).toEqual(expectedJournal);
  });

  it("does not undo an edit with its older version", async () => {
    const { phone, tablet, server, account } = await createSyncedPair();
    const profileId = await addProfile(phone.database);
    await syncDevices(phone);
    const backup = { records: new Map(account.records), lastSequence: account.lastSequence };
    await renameProfile(phone, profileId, "Edited");
    await syncDevices(phone);
    Object.assign(account, backup);
    server.changeEpoch();

    await syncDevices(phone, tablet);

    expect(await readProfileName(tablet, profileId)).toBe("Edited");
  });
});

describe("a 401", () => {
  it("signs out of sync and keeps the journal with its unsynced changes", async () => {
    const { phone, server } = await createSyncedPair();
    await addProfile(phone.database);
    server.revokeSessions();
    const sendRequest = jest.spyOn(phone.services.apiClient, "sendRequest");

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: false, hasSessionExpired: true });
    expect(await countUnsyncedChanges(phone.database)).toBe(1);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it("for an earlier session leaves the current one signed in", async () => {
    const { phone } = await createSyncedPair();
    interceptNextRequest(phone, "/sync/pull", async () => {
      await signInTestDevices(phone);
      return { status: 401 };
    });

    await phone.engine.syncNow();
    await waitForBackgroundWork();

    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: true });
  });
});

it.each([
  ["lost", ({ services }) => services.secureStore.secrets.clear()],
  [
    "replaced",
    async ({ database, services }) =>
      createKeyRing(database, services).replaceRootSecret(await generateRootSecret(services.cipher)),
  ],
])(
  "expires the session and pushes nothing when the root secret is %s",
  async (_description, changeSecret) => {
    const { phone, account } = await createSyncedPair();
    await addProfile(phone.database);

    await phone.restartApp(() => changeSecret(phone));

    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: false, hasSessionExpired: true });
    expect(account.records.size).toBe(0);
  },
);

describe("signing out", () => {
  it("revokes and deletes the token", async () => {
    const { phone, server } = await createSyncedPair();
    const token = await phone.services.secureStore.readSecret(SESSION_TOKEN_NAME);

    await phone.engine.endSession();
    await waitForBackgroundWork();

    expect(server.state.sessions.has(token)).toBe(false);
    expect(await phone.services.secureStore.readSecret(SESSION_TOKEN_NAME)).toBeNull();
  });

  it.each([
    ["fails", dropConnection],
    ["never answers", () => new Promise(() => undefined)],
  ])("works when the server %s", async (_description, interceptor) => {
    const { phone } = await createSyncedPair();
    interceptRequests(phone, "/", interceptor);

    await phone.engine.endSession();

    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: false, hasSessionExpired: false });
  });
});

it.each([
  ["sign-out", ({ engine }) => engine.endSession()],
  [
    "the sync state is erased",
    ({ runWrite }) =>
      runWrite((transaction) => transaction.writeRows("sync_state", "DELETE FROM sync_state")),
  ],
])("writes nothing from a response that arrives after %s", async (_description, endSession) => {
  const { phone, tablet } = await createSyncedPair();
  await addProfile(phone.database);
  await syncDevices(phone);
  const onChange = jest.fn();
  runBeforeNextResponse(tablet, "/sync/pull", async () => {
    await endSession(tablet);
    tablet.database.subscribeToChanges(onChange);
  });

  expect(await tablet.engine.syncNow()).toBe(false);
  expect(onChange).not.toHaveBeenCalled();
});
