import { createTestDatabase } from "@test/database";
import { addFlag, addProfile } from "@test/factories/journal";

import { deleteProfile, purgeProfile } from "./deleted-profiles";
import { listFlags, restoreFlag } from "./flags";
import { readProfileOverview } from "./profile-overview";
import { deleteRecord } from "./records";

async function deleteFlagThenProfile() {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  const flagId = await addFlag(database, profileId);
  await database.runTransaction((transaction) => deleteRecord(transaction, "flags", flagId));
  await database.runTransaction((transaction) => deleteProfile(transaction, profileId));
  return { database, profileId, flagId };
}

it("restores a flag together with its deleted profile", async () => {
  const { database, profileId, flagId } = await deleteFlagThenProfile();

  await database.runTransaction((transaction) => restoreFlag(transaction, flagId));

  expect(await readProfileOverview(database, profileId)).toMatchObject({ flags: [{ id: flagId }] });
});

it("does not restore the flag of a purged profile", async () => {
  const { database, profileId, flagId } = await deleteFlagThenProfile();
  await database.runTransaction((transaction) => purgeProfile(transaction, profileId));

  await database.runTransaction((transaction) => restoreFlag(transaction, flagId));

  expect(await listFlags(database, profileId)).toEqual([]);
});
