import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";

import { deleteMedia } from "./media";
import { addPhotoLabels, readLabeledPhoto } from "./photo-labels";
import { deleteRecord, updateRecord } from "./records";

async function createLabeledPhoto() {
  const database = await createTestDatabase();
  const profileId = await addProfile(database);
  const mediaId = await addMedia(database, profileId);
  const addLabels = (texts) =>
    database.runTransaction((transaction) => addPhotoLabels(transaction, mediaId, texts));
  await addLabels(["Sunset"]);
  return { database, profileId, mediaId, addLabels };
}

it("adds only the labels that the photo lacks", async () => {
  const { database, mediaId, addLabels } = await createLabeledPhoto();

  expect(await addLabels(["Sunset", "Picnic"])).toBe(1);
  expect((await readLabeledPhoto(database, mediaId)).labels.map(({ text }) => text)).toEqual([
    "Picnic",
    "Sunset",
  ]);
});

it.each([
  [
    "is vaulted",
    (transaction, { mediaId }) => updateRecord(transaction, "media", mediaId, { vaulted: true }),
  ],
  ["is deleted", (transaction, { mediaId }) => deleteMedia(transaction, [mediaId])],
  [
    "is deleted without its labels",
    (transaction, { mediaId }) => deleteRecord(transaction, "media", mediaId),
  ],
  ["has a deleted profile", (transaction, { profileId }) => deleteRecord(transaction, "profiles", profileId)],
])("neither reads nor adds labels of a photo that %s", async (_case, hidePhoto) => {
  const photo = await createLabeledPhoto();

  await photo.database.runTransaction((transaction) => hidePhoto(transaction, photo));

  expect(await readLabeledPhoto(photo.database, photo.mediaId)).toBeNull();
  await expect(photo.addLabels(["Picnic"])).rejects.toThrow("no visible photo");
});
