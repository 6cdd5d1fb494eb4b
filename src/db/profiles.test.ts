import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";

import { deleteProfile, purgeProfile } from "./deleted-profiles";
import { saveProfileEdit } from "./profiles";
import { findRecord, updateRecord } from "./records";

async function openEditor(fields = {}) {
  const database = await createTestDatabase();
  const id = await addProfile(database, fields);
  const initial = await findRecord(database, "profiles", id);
  return {
    database,
    id,
    receiveChanges: (changes) =>
      database.runTransaction((transaction) => updateRecord(transaction, "profiles", id, changes)),
    async saveChanges(changes) {
      await database.runTransaction((transaction) =>
        saveProfileEdit(transaction, initial, { ...initial, ...changes }),
      );
      return findRecord(database, "profiles", id);
    },
  };
}

it("does not pair an edited address with another device's coordinates", async () => {
  const { receiveChanges, saveChanges } = await openEditor();
  await receiveChanges({ address: "Leeds", lat: 53.8, lng: -1.5 });

  const profile = await saveChanges({ address: "Her new flat" });

  expect(profile).toMatchObject({ address: "Her new flat", lat: null, lng: null });
});

it("does not combine an edited birth day with another device's month", async () => {
  const { receiveChanges, saveChanges } = await openEditor({ birthMonth: 8, birthDay: 25, zodiac: "virgo" });
  await receiveChanges({ birthMonth: 2, zodiac: "pisces" });

  const profile = await saveChanges({ birthDay: 31 });

  expect(profile).toMatchObject({ birthMonth: 8, birthDay: 31, zodiac: "virgo" });
});

it("keeps another device's changes to fields that were not edited", async () => {
  const receivedChanges = { address: "Leeds", lat: 53.8, lng: -1.5, archived: true };
  const { receiveChanges, saveChanges } = await openEditor();
  await receiveChanges(receivedChanges);

  const profile = await saveChanges({ name: "Maya L." });

  expect(profile).toMatchObject({ ...receivedChanges, name: "Maya L." });
});

it("keeps both texts when two devices added to the notes", async () => {
  const { receiveChanges, saveChanges } = await openEditor({ notes: "Potter." });
  await receiveChanges({ notes: "Potter. Has a greyhound." });

  const { notes } = await saveChanges({ notes: "Potter. Vegan." });

  expect(notes).toBe("Potter. Vegan.\n\nHas a greyhound.");
});

it("saves an edit to a profile that was purged meanwhile", async () => {
  const { database, id, saveChanges } = await openEditor();
  await database.runTransaction(async (transaction) => {
    await deleteProfile(transaction, id);
    await purgeProfile(transaction, id);
  });

  expect(await saveChanges({ notes: "Worth keeping" })).toMatchObject({ notes: "Worth keeping" });
});

it("leaves a profile deleted when the form is saved unchanged", async () => {
  const { database, id, saveChanges } = await openEditor();
  await database.runTransaction((transaction) => deleteProfile(transaction, id));

  expect(await saveChanges({})).toBeNull();
});
