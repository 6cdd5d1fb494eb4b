import { signInTestDevices } from "@test/factories/account";
import { addSampleJournal, exportBytes, restoreBytes } from "@test/factories/archive";
import { readMediaBytes } from "@test/factories/vault";
import {
  createSyncDevice,
  createSyncedPair,
  dumpJournal,
  readProfileName,
  renameProfile,
  skipTime,
  syncDevices,
} from "@test/sync-devices";

import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { DAY_MS } from "@/domain/local-time";

async function createExportedPair() {
  const pair = await createSyncedPair();
  const journal = await addSampleJournal(pair.phone);
  await syncDevices(pair.phone, pair.tablet);
  const bytes = await exportBytes(pair.phone);
  skipTime(1000);
  return { ...pair, ...journal, bytes };
}

function runServerPurge({ server }) {
  skipTime(31 * DAY_MS);
  server.runPurge();
  skipTime(1000);
}

it.each([
  ["a deletion", async () => {}],
  [
    "Delete now",
    async ({ phone, tablet, profileId }) => {
      await phone.runWrite(purgeProfile, profileId);
      await syncDevices(phone, tablet);
    },
  ],
  ["a server purge that no device has pulled", runServerPurge],
  [
    "a server purge that is ahead of the device's clock",
    async (pair) => {
      runServerPurge(pair);
      await syncDevices(pair.phone, pair.tablet);
      skipTime(-DAY_MS);
    },
  ],
])("brings a profile back on every device after %s", async (_event, runEvent) => {
  const pair = await createExportedPair();
  const { phone, tablet, profileId, photo, vaultItem, bytes } = pair;
  await phone.runWrite(deleteProfile, profileId);
  await syncDevices(phone, tablet);
  await runEvent(pair);

  await restoreBytes(phone, bytes);
  await syncDevices(phone, tablet, phone, tablet);

  const journal = await dumpJournal(tablet);
  const liveRow = { deletedAt: null };
  expect(journal).toEqual(await dumpJournal(phone));
  expect(journal).toMatchObject({
    profiles: [liveRow],
    flags: [liveRow],
    places: [liveRow],
    date_entries: [liveRow],
    media: [liveRow, liveRow],
    tombstones: [],
  });
  for (const { id, original } of [photo, vaultItem]) {
    expect(await tablet.engine.downloadOriginal(id, () => {})).toBe("downloaded");
    expect(await readMediaBytes(tablet, id)).toEqual(original);
  }
});

it("keeps an account's later edit when a new device restores an old export and then signs in", async () => {
  const { phone, profileId, vaultItem, bytes } = await createExportedPair();
  await renameProfile(phone, profileId, "Maya R.");
  await syncDevices(phone);
  skipTime(1000);
  const newPhone = await createSyncDevice();

  await restoreBytes(newPhone, bytes);
  await signInTestDevices(phone, newPhone);
  await syncDevices(newPhone, phone);

  expect(await readProfileName(newPhone, profileId)).toBe("Maya R.");
  expect(await dumpJournal(newPhone)).toEqual(await dumpJournal(phone));
  expect(await readMediaBytes(newPhone, vaultItem.id)).toEqual(vaultItem.original);
});
