import { addProfile } from "@test/factories/journal";
import {
  createSyncedPair,
  interceptNextRequest,
  readProfileName,
  renameProfile,
  syncDevices,
} from "@test/sync-devices";

/** The phone has renamed Maya to Noor. `oldRecord` is what the server held before that. */
async function createRenamedProfile() {
  const { phone, account } = await createSyncedPair();
  const profileId = await addProfile(phone.database, { name: "Maya" });
  await syncDevices(phone);
  const oldRecord = account.records.get(profileId).record;
  await renameProfile(phone, profileId, "Noor");
  await syncDevices(phone);

  async function pullRecord(record) {
    interceptNextRequest(phone, "/sync/pull", (deliver) => {
      const { status, body } = deliver();
      return { status, body: { ...body, records: [record] } };
    });
    await syncDevices(phone);
  }
  return { oldRecord, pullRecord, readName: () => readProfileName(phone, profileId) };
}

const LATER_TIME = Date.UTC(2100, 0);

it.each([
  ["an older version", {}],
  ["an older version with a later updatedAt", { updatedAt: LATER_TIME }],
  ["a forged deletion", { updatedAt: LATER_TIME, deletedAt: LATER_TIME }],
  ["a ciphertext that is not base64", { updatedAt: LATER_TIME, ciphertext: "?" }],
])("keeps a row when the server sends %s", async (_description, changes) => {
  const { oldRecord, pullRecord, readName } = await createRenamedProfile();

  await pullRecord({ ...oldRecord, ...changes });

  expect(await readName()).toBe("Noor");
});

it("does not revive a purged row from an older version", async () => {
  const { oldRecord, pullRecord, readName } = await createRenamedProfile();
  await pullRecord({ ...oldRecord, updatedAt: LATER_TIME, deletedAt: LATER_TIME, ciphertext: null });

  await pullRecord(oldRecord);

  expect(await readName()).toBeUndefined();
});
