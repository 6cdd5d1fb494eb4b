import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";
import { addMediaWithFiles } from "@test/factories/media";
import { createNodeFileStore } from "@test/fakes/file-store";

import { deleteMedia, listMemories, readProfileMedia, restoreMedia, setMediaPath } from "./media";
import { findRecord, insertRecord, updateRecord } from "./records";

async function createJournal() {
  const database = await createTestDatabase();
  const fileStore = createNodeFileStore();
  const profileId = await addProfile(database);
  const addItem = async (overrides = {}) =>
    (await addMediaWithFiles({ database, fileStore }, profileId, overrides)).id;
  return { database, profileId, addItem };
}

it("uses the first photo added as the cover, not a screenshot or a video", async () => {
  const { database, profileId, addItem } = await createJournal();
  await addItem({ type: "screenshot", createdAt: 1 });
  await addItem({ type: "video", createdAt: 2 });
  await addItem({ createdAt: 4 });
  const firstPhotoId = await addItem({ createdAt: 3 });

  expect((await readProfileMedia(database, profileId)).coverMediaId).toBe(firstPhotoId);
});

it.each([
  ["vaulted", (transaction, id) => updateRecord(transaction, "media", id, { vaulted: true })],
  ["deleted", (transaction, id) => deleteMedia(transaction, [id])],
  [
    "still encrypted",
    (transaction, id) => setMediaPath(transaction, id, "thumbnail", "media/photo.encrypted"),
  ],
])("hides a chosen cover that is %s", async (_state, hideItem) => {
  const { database, profileId, addItem } = await createJournal();
  const otherId = await addItem();
  const coverMediaId = await addItem();

  await database.runTransaction(async (transaction) => {
    await updateRecord(transaction, "profiles", profileId, { coverMediaId });
    await hideItem(transaction, coverMediaId);
  });

  expect(await readProfileMedia(database, profileId)).toMatchObject({
    coverMediaId: otherId,
    items: [{ id: otherId }],
  });
  expect(await listMemories(database, "2000-01-01", "2100-01-01")).toMatchObject([{ id: otherId }]);
});

it("lists memories by the local day of capture", async () => {
  const { database, addItem } = await createJournal();
  const capturedAt = Date.UTC(2027, 0, 1, 4);
  const id = await addItem({ capturedAt, utcOffsetMinutes: -480 });
  await addItem({ capturedAt, utcOffsetMinutes: 540 });

  expect(await listMemories(database, "2026-12-01", "2026-12-31")).toMatchObject([
    { id, localDay: "2026-12-31", profileName: "Maya" },
  ]);
});

it.each([
  ["deletes", [deleteMedia], undefined],
  ["restores", [deleteMedia, restoreMedia], "Sunset"],
])("%s a photo's labels with it", async (_action, steps, expectedText) => {
  const { database, profileId, addItem } = await createJournal();
  const mediaId = await addItem();
  const labelId = await database.runTransaction((transaction) =>
    insertRecord(transaction, "photo_labels", { profileId, mediaId, text: "Sunset" }),
  );

  for (const runStep of steps)
    await database.runTransaction((transaction) => runStep(transaction, [mediaId]));

  expect((await findRecord(database, "photo_labels", labelId))?.text).toBe(expectedText);
});
