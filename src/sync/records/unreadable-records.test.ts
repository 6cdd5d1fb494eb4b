import { randomUUID } from "node:crypto";

import { addFlag, addProfile } from "@test/factories/journal";
import { createSyncedPair, readProfileName, renameProfile, skipTime, syncDevices } from "@test/sync-devices";

import { createKeyRing } from "@/crypto/key-ring";
import { decryptRecord, encryptRecord } from "@/crypto/record-encryption";
import { findRecord } from "@/db/records";
import { storeUnreadableRecords } from "@/db/unreadable-records";
import { readUnsyncedCounts } from "@/db/unsynced-counts";
import { MINUTE_MS } from "@/domain/local-time";

const createHeader = (type) => ({ id: randomUUID(), type, updatedAt: Date.now(), deletedAt: null });

/** `pushRecord` and `readServerRecord` act as a newer app version on another device. */
async function createAccountWithNewerApp() {
  const { phone, tablet, server, account } = await createSyncedPair();
  const { recordKey } = await createKeyRing(phone.database, phone.services).readRootSecret();
  const profileId = await addProfile(phone.database);
  await syncDevices(phone);

  const readServerRecord = (id) => decryptRecord(recordKey, account.records.get(id).record);
  async function pushRecord(record) {
    const records = ["ciphertext" in record ? record : await encryptRecord(recordKey, record)];
    await tablet.services.apiClient.sendRequest({ method: "POST", path: "/sync/push", body: { records } });
  }
  async function pushFields(id, changes) {
    const { fields, ...header } = await readServerRecord(id);
    const updatedAt = header.updatedAt + MINUTE_MS;
    await pushRecord({ ...header, updatedAt, payload: JSON.stringify({ ...fields, ...changes }) });
  }
  const countUnreadableRecords = async () => (await readUnsyncedCounts(phone.database)).unreadableRecordCount;
  return {
    phone,
    server,
    recordKey,
    profileId,
    pushRecord,
    pushFields,
    readServerRecord,
    countUnreadableRecords,
  };
}

it("keeps a newer version's fields through an edit", async () => {
  const { phone, profileId, pushFields, readServerRecord } = await createAccountWithNewerApp();
  await pushFields(profileId, { pronouns: ["she", "her"] });
  await syncDevices(phone);

  await renameProfile(phone, profileId, "Edited");
  await syncDevices(phone);

  const { fields } = await readServerRecord(profileId);
  expect(fields).toMatchObject({ name: "Edited", pronouns: ["she", "her"] });
});

it.each([
  ["an unknown type", "gifts", { payload: "{}" }],
  ["a type that names a device-only table", "device_settings", { payload: '{"key":"a","value":"1"}' }],
  ["invalid fields", "flags", { payload: '{"kind":"beige"}' }],
  ["a payload that is not JSON", "flags", { payload: "{" }],
  ["a corrupt ciphertext", "flags", { ciphertext: "AAAA" }],
])("sets a record with %s aside and applies the rest", async (_description, type, content) => {
  const { phone, profileId, pushRecord, pushFields, countUnreadableRecords } =
    await createAccountWithNewerApp();
  await pushRecord({ ...createHeader(type), ...content });
  await pushFields(profileId, { name: "Edited" });

  await syncDevices(phone);

  expect(await readProfileName(phone, profileId)).toBe("Edited");
  expect(await countUnreadableRecords()).toBe(1);
});

it("returns a record of an unknown type to a server that lost it", async () => {
  const { phone, server, pushRecord, readServerRecord } = await createAccountWithNewerApp();
  const gift = { ...createHeader("gifts"), payload: '{"title":"Tulips"}' };
  await pushRecord(gift);
  await syncDevices(phone);
  server.loseRecords();

  await syncDevices(phone);

  expect(await readServerRecord(gift.id)).toMatchObject({ type: "gifts", fields: { title: "Tulips" } });
});

it("deletes a record of an unknown type on its tombstone", async () => {
  const { phone, pushRecord, countUnreadableRecords } = await createAccountWithNewerApp();
  const header = createHeader("gifts");
  await pushRecord({ ...header, payload: "{}" });
  await syncDevices(phone);
  await pushRecord({ ...header, updatedAt: header.updatedAt + 1, deletedAt: 1, payload: null });

  await syncDevices(phone);

  expect(await countUnreadableRecords()).toBe(0);
});

it("keeps showing the last readable version of a row", async () => {
  const { phone, profileId, pushFields } = await createAccountWithNewerApp();
  const flagId = await addFlag(phone.database, profileId);
  await syncDevices(phone);
  await pushFields(flagId, { kind: "beige" });

  await syncDevices(phone);

  expect(await findRecord(phone.database, "flags", flagId)).toMatchObject({ kind: "green" });
});

it.each([
  ["an older", 0, { changeCount: 1, unreadableRecordCount: 1 }],
  ["a newer", 2 * MINUTE_MS, { changeCount: 0, unreadableRecordCount: 0 }],
])(
  "completes a sync with %s edit than an unreadable version",
  async (_description, delayMs, expectedCounts) => {
    const { phone, profileId, pushFields } = await createAccountWithNewerApp();
    await pushFields(profileId, { zodiac: "ophiuchus" });
    await syncDevices(phone);
    skipTime(delayMs);
    await renameProfile(phone, profileId, "Edited");

    await syncDevices(phone);

    expect(await readUnsyncedCounts(phone.database)).toMatchObject(expectedCounts);
  },
);

it.each([false, true])(
  "applies at launch a stored record that has become readable (encrypted: %s)",
  async (isEncrypted) => {
    const { phone, recordKey, countUnreadableRecords } = await createAccountWithNewerApp();
    const payload = '{"name":"Looks","weight":2,"sortOrder":9}';
    const record = await encryptRecord(recordKey, { ...createHeader("criteria"), payload });
    await phone.runWrite(storeUnreadableRecords, [
      isEncrypted ? record : await decryptRecord(recordKey, record),
    ]);

    await phone.restartApp();

    expect(await findRecord(phone.database, "criteria", record.id)).toMatchObject({ name: "Looks" });
    expect(await countUnreadableRecords()).toBe(0);
  },
);
