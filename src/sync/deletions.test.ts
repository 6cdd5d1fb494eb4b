import { signInTestDevices } from "@test/factories/account";
import { addDateEntry, addFlag, addPlace, addProfile } from "@test/factories/journal";
import {
  createSyncDevice,
  createSyncedPair,
  dumpJournal,
  readProfileName,
  renameProfile,
  skipTime,
  syncDevices,
  waitForBackgroundWork,
} from "@test/sync-devices";

import { deleteProfile, listDeletedProfiles, purgeProfile, restoreProfile } from "@/db/deleted-profiles";
import { deleteRecord, findRecord } from "@/db/records";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";

async function createSharedJournal(tabletOptions) {
  const { phone, tablet, server, account } = await createSyncedPair(tabletOptions);
  const profileId = await addProfile(phone.database);
  const placeId = await addPlace(phone.database);
  const dateId = await addDateEntry(phone.database, profileId, { placeId });
  await syncDevices(phone, tablet);
  skipTime(MINUTE_MS);

  /** Returns the journal on which both devices agree. */
  async function syncBothDevices() {
    await syncDevices(phone, tablet, phone, tablet);
    const journal = await dumpJournal(phone);
    expect(await dumpJournal(tablet)).toEqual(journal);
    skipTime(MINUTE_MS);
    return journal;
  }
  return { phone, tablet, server, account, profileId, placeId, dateId, syncBothDevices };
}

describe("a deleted profile", () => {
  it("stays deleted on a device that edited it and was offline for 40 days", async () => {
    const { phone, tablet, server, profileId, syncBothDevices } = await createSharedJournal();
    await renameProfile(tablet, profileId, "Edited offline");
    skipTime(MINUTE_MS);
    await phone.runWrite(deleteProfile, profileId);
    await syncDevices(phone);
    skipTime(40 * DAY_MS);
    server.runPurge();

    expect(await syncBothDevices()).toMatchObject({ profiles: [], date_entries: [] });
  });

  it("gives its deletedAt to a child that arrives late", async () => {
    const { phone, tablet, profileId, syncBothDevices } = await createSharedJournal();
    const deletedAt = Date.now();
    await phone.runWrite(deleteProfile, profileId);
    skipTime(MINUTE_MS);
    await addFlag(tablet.database, profileId);

    expect((await syncBothDevices()).flags).toMatchObject([{ deletedAt }]);
  });

  it.each([true, false])(
    "is restored with a late child (received before the restore: %s)",
    async (isReceived) => {
      const { phone, tablet, profileId, syncBothDevices } = await createSharedJournal();
      await phone.runWrite(deleteProfile, profileId);
      await addFlag(tablet.database, profileId);
      await syncDevices(phone, tablet, ...(isReceived ? [phone] : []));

      await phone.runWrite(restoreProfile, profileId);

      expect((await syncBothDevices()).flags).toMatchObject([{ deletedAt: null }]);
    },
  );

  it.each(["phone", "tablet"])(
    "returns with its children after a newer edit, when the %s syncs first",
    async (name) => {
      const { phone, tablet, profileId, dateId } = await createSharedJournal();
      await phone.runWrite(deleteProfile, profileId);
      skipTime(MINUTE_MS);
      await renameProfile(tablet, profileId, "Edited");
      const [firstDevice, secondDevice] = name === "phone" ? [phone, tablet] : [tablet, phone];

      await syncDevices(firstDevice, secondDevice);

      expect(await readProfileName(secondDevice, profileId)).toBe("Edited");
      expect(await findRecord(secondDevice.database, "date_entries", dateId)).not.toBeNull();
    },
  );

  it("is restored without a child that was deleted on its own", async () => {
    const { phone, tablet, profileId, dateId, syncBothDevices } = await createSharedJournal();
    const deletedAt = Date.now();
    await phone.runWrite(deleteRecord, "date_entries", dateId);
    skipTime(MINUTE_MS);
    await phone.runWrite(deleteProfile, profileId);
    await syncBothDevices();

    await tablet.runWrite(restoreProfile, profileId);

    expect((await syncBothDevices()).date_entries).toMatchObject([{ deletedAt }]);
  });

  it("is restored whole after both devices deleted it", async () => {
    const { phone, tablet, profileId, syncBothDevices } = await createSharedJournal();
    await addFlag(phone.database, profileId);
    await phone.runWrite(deleteProfile, profileId);
    skipTime(MINUTE_MS);
    await tablet.runWrite(deleteProfile, profileId);
    await syncBothDevices();

    await tablet.runWrite(restoreProfile, profileId);

    expect(await syncBothDevices()).toMatchObject({
      flags: [{ deletedAt: null }],
      date_entries: [{ deletedAt: null }],
    });
  });

  it("takes its places with it when the server purges it", async () => {
    const { phone, server, account, profileId, placeId, syncBothDevices } = await createSharedJournal();
    await phone.runWrite(deleteProfile, profileId);
    await syncBothDevices();
    skipTime(30 * DAY_MS);
    server.runPurge();

    expect((await syncBothDevices()).places).toEqual([]);
    expect(account.records.get(placeId).record.ciphertext).toBeNull();
  });
});

describe("Delete now", () => {
  async function createPurgedJournal() {
    const journal = await createSharedJournal();
    await journal.phone.runWrite(deleteProfile, journal.profileId);
    await journal.phone.runWrite(purgeProfile, journal.profileId);
    return journal;
  }

  it("leaves no content on the server or the other device", async () => {
    const { account, syncBothDevices } = await createPurgedJournal();

    expect(await syncBothDevices()).toMatchObject({ profiles: [], date_entries: [], places: [] });
    expect([...account.records.values()].map(({ record }) => record.ciphertext)).toEqual([null, null, null]);
  });

  it("deletes a child that arrives late", async () => {
    const { tablet, profileId, syncBothDevices } = await createPurgedJournal();
    await addFlag(tablet.database, profileId);

    expect((await syncBothDevices()).flags).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  it("keeps a place that a date on the other device uses", async () => {
    const { tablet, placeId, syncBothDevices } = await createPurgedJournal();
    await addDateEntry(tablet.database, await addProfile(tablet.database, { name: "Theo" }), { placeId });

    expect((await syncBothDevices()).places).toMatchObject([{ name: "Osteria Nove", deletedAt: null }]);
  });
});

describe("the purge after 30 days", () => {
  it.each([
    [29, 1],
    [30, 0],
  ])("leaves a guest, after %i days, %i deleted profiles", async (dayCount, expectedCount) => {
    const guest = await createSyncDevice();
    await guest.runWrite(deleteProfile, await addProfile(guest.database));
    guest.services.appStatus.setValue("background");
    skipTime(dayCount * DAY_MS);

    guest.services.appStatus.setValue("active");
    await waitForBackgroundWork();

    expect(await listDeletedProfiles(guest.database)).toHaveLength(expectedCount);
  });

  it.each([false, true])(
    "ignores the clock of an account's device (session expired: %s)",
    async (hasExpired) => {
      const { phone, tablet, server, profileId, syncBothDevices } = await createSharedJournal({
        clockOffsetMs: 365 * DAY_MS,
      });
      await phone.runWrite(deleteProfile, profileId);
      await syncBothDevices();
      if (hasExpired) server.revokeSessions();
      await tablet.restartApp();

      await tablet.restartApp();

      expect(await listDeletedProfiles(tablet.database)).toHaveLength(1);
    },
  );

  it("on a signed-out device does not destroy a profile that another device has restored", async () => {
    const { phone, tablet, profileId, syncBothDevices } = await createSharedJournal();
    await phone.runWrite(deleteProfile, profileId);
    await syncBothDevices();
    await phone.engine.endSession();
    await tablet.runWrite(restoreProfile, profileId);
    await syncDevices(tablet);
    await phone.restartApp(() => skipTime(40 * DAY_MS));

    await signInTestDevices(phone);

    const liveRows = [{ deletedAt: null }];
    expect(await syncBothDevices()).toMatchObject({
      profiles: liveRows,
      date_entries: liveRows,
      places: liveRows,
    });
  });
});
