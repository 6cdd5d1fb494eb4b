import {
  createArchiveDevice,
  createExportedJournal,
  dumpDevice,
  editJournalText,
  exportBytes,
  restoreBytes,
  simulateFullDisk,
} from "@test/factories/archive";
import { addDateEntry, addFlag, addProfile, addReminder } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";
import { findPlaintextFiles, readMediaBytes } from "@test/factories/vault";

import { MissingSecretError } from "@/crypto/key-ring";
import { listCriteria } from "@/db/criteria";
import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { selectStoredMedia } from "@/db/media";
import { deleteRecord, findRecord, insertRecord, updateRecord } from "@/db/records";

import { InsufficientStorageError } from "../free-storage";
import { ConcurrentChangeError } from "../concurrent-change-error";

function renameProfile({ database }, profileId, name) {
  return database.runTransaction((transaction) => updateRecord(transaction, "profiles", profileId, { name }));
}

async function deleteAndPurgeProfile(transaction, profileId) {
  await deleteProfile(transaction, profileId);
  await purgeProfile(transaction, profileId);
}

it("keeps a newer local edit", async () => {
  const { device, bytes, profileId } = await createExportedJournal();
  await renameProfile(device, profileId, "Maya R.");

  await restoreBytes(device, bytes);

  expect(await findRecord(device.database, "profiles", profileId)).toMatchObject({ name: "Maya R." });
});

it("replaces an older local version", async () => {
  const { device, bytes, profileId } = await createExportedJournal();
  const target = await createArchiveDevice();
  await restoreBytes(target, bytes);
  await renameProfile(device, profileId, "Maya R.");

  await restoreBytes(target, await exportBytes(device));

  expect(await findRecord(target.database, "profiles", profileId)).toMatchObject({ name: "Maya R." });
});

describe.each([
  ["deleted", deleteProfile],
  ["purged", deleteAndPurgeProfile],
])("a %s profile", (_state, removeProfile) => {
  async function restoreRemovedProfile() {
    const journal = await createExportedJournal();
    await journal.device.database.runTransaction((transaction) =>
      removeProfile(transaction, journal.profileId),
    );
    await restoreBytes(journal.device, journal.bytes);
    return journal;
  }

  it("comes back with its dates and media", async () => {
    const { device, profileId, dateId, photo, vaultItem } = await restoreRemovedProfile();

    expect(await findRecord(device.database, "profiles", profileId)).toMatchObject({ name: "Maya" });
    expect(await findRecord(device.database, "date_entries", dateId)).not.toBeNull();
    expect(await readMediaBytes(device, photo.id)).toEqual(photo.original);
    expect(await readMediaBytes(device, vaultItem.id)).toEqual(vaultItem.original);
    expect(await device.database.selectRows("SELECT * FROM tombstones")).toEqual([]);
  });

  it("is unchanged by a second restore", async () => {
    const { device, bytes } = await restoreRemovedProfile();
    const restoredState = await dumpDevice(device);
    device.clock.advanceTime(1000);

    await restoreBytes(device, bytes);

    expect(await dumpDevice(device)).toEqual(restoredState);
  });
});

it("keeps what was edited and added between the export and a deletion", async () => {
  const { device, bytes, profileId } = await createExportedJournal();
  await renameProfile(device, profileId, "Maya R.");
  const laterFlagId = await addFlag(device.database, profileId);
  await device.database.runTransaction((transaction) => deleteProfile(transaction, profileId));

  await restoreBytes(device, bytes);

  expect(await findRecord(device.database, "profiles", profileId)).toMatchObject({ name: "Maya R." });
  expect(await findRecord(device.database, "flags", laterFlagId)).not.toBeNull();
});

it.each([
  [{ notes: "Bring flowers" }, true],
  [{ status: "cancelled" }, false],
  [{ startAt: 9_000_000 }, false],
])("after the date edit %j, reviving its deleted reminder is %s", async (changes, isRevived) => {
  const { device, profileId } = await createExportedJournal();
  const { database } = device;
  const dateId = await addDateEntry(database, profileId, { status: "planned", startAt: 3_600_000 });
  const reminderId = await addReminder(database, { profileId, dateId, leadMinutes: 60, fireAt: 0 });
  const bytes = await exportBytes(device);
  await database.runTransaction(async (transaction) => {
    await updateRecord(transaction, "date_entries", dateId, changes);
    await deleteRecord(transaction, "reminders", reminderId);
  });

  await restoreBytes(device, bytes);

  expect((await findRecord(database, "reminders", reminderId)) !== null).toBe(isRevived);
});

it("keeps a default criterion that the export deleted when this journal has rated it", async () => {
  const { device } = await createExportedJournal();
  const [criterion] = await listCriteria(device.database);
  await device.database.runTransaction((transaction) => deleteRecord(transaction, "criteria", criterion.id));
  const target = await createArchiveDevice();
  const rating = { profileId: await addProfile(target.database), criterionId: criterion.id, score: 7 };
  await target.database.runTransaction((transaction) => insertRecord(transaction, "ratings", rating));

  await restoreBytes(target, await exportBytes(device));

  expect(await listCriteria(target.database)).toContainEqual(criterion);
});

describe("the Vault", () => {
  it("is encrypted again, with no plaintext left", async () => {
    const { bytes, vaultItem } = await createExportedJournal();
    const target = await createArchiveDevice();

    await restoreBytes(target, bytes);

    expect(await readMediaBytes(target, vaultItem.id)).toEqual(vaultItem.original);
    expect(findPlaintextFiles(target, vaultItem)).toEqual([]);
  });

  it("gets a lost file back under the item's existing key", async () => {
    const { device, bytes, vaultItem } = await createExportedJournal();
    const { fileStore } = device.services;
    const initialRows = await selectStoredMedia(device.database, "");
    await fileStore.deleteFile(fileStore.getDocumentUri(`media/${vaultItem.id}-original.encrypted`));

    await restoreBytes(device, bytes);

    expect(await selectStoredMedia(device.database, "")).toEqual(initialRows);
    expect(await readMediaBytes(device, vaultItem.id)).toEqual(vaultItem.original);
  });

  it("keeps an item that a newer exported version would move out", async () => {
    const { device, bytes, vaultItem } = await createExportedJournal();
    const editedBytes = editJournalText(bytes, (text) =>
      text.replace('"vaulted": true', '"vaulted": false').replaceAll('"updatedAt": 1', '"updatedAt": 2'),
    );

    await restoreBytes(device, editedBytes);

    expect(await findRecord(device.database, "media", vaultItem.id)).toMatchObject({ vaulted: true });
  });

  it("gets no file under the wrong key when a sync adds the item during staging", async () => {
    const { bytes, profileId, vaultItem } = await createExportedJournal();
    const target = await createArchiveDevice();
    const { openForWriting } = target.services.fileStore;
    jest.spyOn(target.services.fileStore, "openForWriting").mockImplementationOnce(async (uri) => {
      await addMedia(target.database, profileId, { id: vaultItem.id });
      return openForWriting(uri);
    });

    await expect(restoreBytes(target, bytes)).rejects.toBeInstanceOf(ConcurrentChangeError);

    expect(await selectStoredMedia(target.database, "")).toMatchObject([{ localUri: null }]);
  });

  it("asks for a missing root secret first", async () => {
    const { device, bytes } = await createExportedJournal();
    device.services.secureStore.secrets.clear();

    await expect(restoreBytes(device, bytes)).rejects.toBeInstanceOf(MissingSecretError);
  });
});

it.each([
  [
    "too little free storage",
    InsufficientStorageError,
    ({ services }) => void jest.spyOn(services.fileStore, "getFreeByteCount").mockResolvedValue(0),
  ],
  ["a disk that fills up", "ENOSPC", simulateFullDisk],
  [
    "a failure inside the transaction",
    "EIO",
    ({ services }) =>
      void jest.spyOn(services.secureStore, "writeSecret").mockRejectedValue(new Error("EIO")),
  ],
  ["a cancellation", "aborted", () => ({ signal: AbortSignal.abort() })],
])("changes nothing after %s", async (_cause, expectedError, injectFailure) => {
  const { bytes } = await createExportedJournal();
  const target = await createArchiveDevice();
  const initialState = await dumpDevice(target);
  const options = injectFailure(target);

  await expect(restoreBytes(target, bytes, options)).rejects.toThrow(expectedError);

  expect(await dumpDevice(target)).toEqual(initialState);
});
