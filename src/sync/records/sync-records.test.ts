import { MAX_PULL_ITEM_COUNT } from "@fondly/api-contract";
import { addDateEntry, addFlag, addPlace, addProfile, addReminder } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";
import {
  createSyncedPair,
  dropConnection,
  dumpJournal,
  interceptRequests,
  listRequests,
  readProfileName,
  renameProfile,
  runBeforeNextResponse,
  skipTime,
  syncDevices,
} from "@test/sync-devices";

import { awardBadges } from "@/db/badges";
import { listCriteria } from "@/db/criteria";
import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { createProfile } from "@/db/profiles";
import { saveScore } from "@/db/ratings";
import { updateRecord } from "@/db/records";
import { countUnsyncedChanges } from "@/db/unsynced-counts";
import { insertSavedYear, listSavedYears } from "@/db/wrapped-years";
import { MAX_NOTES_LENGTH } from "@/domain/fields";
import { MINUTE_MS } from "@/domain/local-time";

async function createProfiles(transaction, profileCount, notes = "") {
  for (let index = 0; index < profileCount; index++)
    await createProfile(transaction, { name: `Person ${index}`, notes });
}

describe("a sync", () => {
  it("copies every field of the journal to the other device", async () => {
    const { phone, tablet } = await createSyncedPair();
    const profileId = await addProfile(phone.database, { name: "Søren 🌹", archived: true, lat: 0.1 + 0.2 });
    const dateId = await addDateEntry(phone.database, profileId, { placeId: await addPlace(phone.database) });
    const [{ id: criterionId }] = await listCriteria(phone.database);
    await phone.runWrite(saveScore, { profileId, criterionId, score: 0 });
    await phone.runWrite(updateRecord, "criteria", criterionId, { weight: 5 });
    await phone.runWrite(awardBadges, dateId);
    await addFlag(phone.database, profileId, { text: `It's "100%" \\ fine` });
    await addReminder(phone.database);
    await addMedia(phone.database, profileId);
    const { profiles } = await dumpJournal(phone);

    await syncDevices(phone, tablet);

    expect(await dumpJournal(tablet)).toEqual({
      ...(await dumpJournal(phone)),
      profiles: [{ ...profiles[0], isDirty: 0 }],
    });
  });

  it("derives the search columns of received rows", async () => {
    const { phone, tablet } = await createSyncedPair();
    const profileId = await addProfile(phone.database, { name: "Álvaro" });

    await syncDevices(phone, tablet);

    expect(await tablet.database.selectRows("SELECT id, searchName FROM profiles")).toEqual([
      { id: profileId, searchName: "alvaro" },
    ]);
  });

  it("sends no readable text", async () => {
    const { phone } = await createSyncedPair();
    await addProfile(phone.database, { name: "Maya Lindqvist" });

    await syncDevices(phone);

    const [{ ciphertext, ...header }] = JSON.parse(listRequests(phone, "/sync/push")[0].body).records;
    expect(Object.keys(header)).toEqual(["id", "type", "updatedAt", "deletedAt"]);
    expect(atob(ciphertext)).not.toContain("Lindqvist");
  });

  it("resumes an interrupted pull after its last complete page", async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.runWrite(createProfiles, MAX_PULL_ITEM_COUNT + 1);
    await syncDevices(phone);
    interceptRequests(tablet, `since=${MAX_PULL_ITEM_COUNT}`, dropConnection);
    await tablet.engine.syncNow();
    interceptRequests(tablet, "since=0", dropConnection);

    await tablet.restartApp();

    expect((await dumpJournal(tablet)).profiles).toHaveLength(MAX_PULL_ITEM_COUNT + 1);
  });

  it("applies only the later version of a record that is purged between two pages", async () => {
    const { phone, tablet } = await createSyncedPair();
    const profileId = await addProfile(phone.database);
    await syncDevices(phone);
    await phone.runWrite(createProfiles, MAX_PULL_ITEM_COUNT);
    await syncDevices(phone);
    runBeforeNextResponse(tablet, "/sync/pull", async () => {
      for (const write of [deleteProfile, purgeProfile]) await phone.runWrite(write, profileId);
      await phone.engine.syncNow();
    });

    await syncDevices(tablet);

    expect(await readProfileName(tablet, profileId)).toBeUndefined();
  });

  it("splits long notes into requests that fit the body limit", async () => {
    const { phone, account } = await createSyncedPair();
    await phone.runWrite(createProfiles, 60, "恋".repeat(MAX_NOTES_LENGTH));

    await syncDevices(phone);

    expect(account.records.size).toBe(60);
  });

  it("sends the other changes when one record exceeds the server's size limit", async () => {
    const { phone, tablet } = await createSyncedPair();
    await addPlace(phone.database, { address: "x".repeat(300_000) });
    const profileId = await addProfile(phone.database);

    await syncDevices(phone, tablet);

    expect(await readProfileName(tablet, profileId)).toBe("Maya");
    expect(await countUnsyncedChanges(phone.database)).toBe(1);
  });
});

describe("conflicting edits", () => {
  async function createSharedProfile(tabletOptions) {
    const { phone, tablet } = await createSyncedPair(tabletOptions);
    const profileId = await addProfile(phone.database);
    await syncDevices(phone, tablet);
    skipTime(MINUTE_MS);
    const readNames = () => Promise.all([phone, tablet].map((device) => readProfileName(device, profileId)));
    return { phone, tablet, profileId, readNames };
  }

  it.each([
    ["phone", "tablet"],
    ["tablet", "phone"],
  ])("end on the newer one when the %s syncs before the %s", async (firstName, secondName) => {
    const { profileId, readNames, ...devices } = await createSharedProfile();
    await renameProfile(devices.phone, profileId, "Older");
    skipTime(MINUTE_MS);
    await renameProfile(devices.tablet, profileId, "Newer");

    await syncDevices(devices[firstName], devices[secondName], devices[firstName]);

    expect(await readNames()).toEqual(["Newer", "Newer"]);
  });

  it("end on the server's copy after a tie", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile();
    await renameProfile(phone, profileId, "Stored");
    await renameProfile(tablet, profileId, "Tied");

    await syncDevices(phone, tablet, phone);

    expect(await readNames()).toEqual(["Stored", "Stored"]);
  });

  it("end on a newer edit that reaches the server between a pull and its push", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile();
    await renameProfile(phone, profileId, "Older");
    skipTime(MINUTE_MS);
    await renameProfile(tablet, profileId, "Newer");
    runBeforeNextResponse(phone, "/sync/pull", () => tablet.engine.syncNow());

    await syncDevices(phone);

    expect(await readNames()).toEqual(["Newer", "Newer"]);
  });

  it("let the edit of a device whose clock is an hour slow win over the version that it replaced", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile({
      clockOffsetMs: -60 * MINUTE_MS,
    });
    await renameProfile(tablet, profileId, "Edited");

    await syncDevices(tablet, phone);

    expect(await readNames()).toEqual(["Edited", "Edited"]);
  });

  it("deliver an offline edit that is older than the other device's last sync", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile();
    await renameProfile(phone, profileId, "Edited");
    skipTime(5 * MINUTE_MS);
    await syncDevices(tablet);
    skipTime(5 * MINUTE_MS);

    await syncDevices(phone, tablet);

    expect(await readNames()).toEqual(["Edited", "Edited"]);
  });

  it("keep an edit made during the row's own push", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile();
    await renameProfile(phone, profileId, "First");
    runBeforeNextResponse(phone, "/sync/push", () => renameProfile(phone, profileId, "Second"));

    await syncDevices(phone, tablet);

    expect(await readNames()).toEqual(["Second", "Second"]);
  });

  it("leave nothing unsynced after a lost push response", async () => {
    const { phone, tablet, profileId, readNames } = await createSharedProfile();
    await renameProfile(phone, profileId, "Edited");
    runBeforeNextResponse(phone, "/sync/push", dropConnection);
    expect(await phone.engine.syncNow()).toBe(false);

    await syncDevices(phone, tablet);

    expect(await readNames()).toEqual(["Edited", "Edited"]);
    expect(await countUnsyncedChanges(phone.database)).toBe(0);
  });
});

describe("a saved year", () => {
  const FIRST_COPY = { year: 2026, savedAt: 2000, payload: '{"dateCount":28}' };
  const SECOND_COPY = { year: 2026, savedAt: 1000, payload: '{"dateCount":29}' };

  it("replaces the other device's unsynced copy by pull", async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.runWrite(insertSavedYear, FIRST_COPY);
    await tablet.runWrite(insertSavedYear, SECOND_COPY);

    await syncDevices(phone, tablet);

    expect(await listSavedYears(tablet.database)).toEqual([FIRST_COPY]);
  });

  it("yields to the stored copy of a 409", async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.runWrite(insertSavedYear, FIRST_COPY);
    await tablet.runWrite(insertSavedYear, SECOND_COPY);
    runBeforeNextResponse(tablet, "/sync/pull", async () => {
      await phone.engine.syncNow();
      interceptRequests(tablet, "/sync/pull", dropConnection);
    });

    await tablet.engine.syncNow();

    expect(await listSavedYears(tablet.database)).toEqual([FIRST_COPY]);
  });
});
