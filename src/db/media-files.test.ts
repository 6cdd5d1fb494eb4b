import { createTestDatabase } from "@test/database";
import { addProfile } from "@test/factories/journal";
import { addMedia, addMediaWithFiles } from "@test/factories/media";
import { createNodeFileStore } from "@test/fakes/file-store";
import { listFiles } from "@test/list-files";

import { deleteProfile, purgeProfile } from "./deleted-profiles";
import { setMediaPath } from "./media";
import { deleteUnreferencedFiles, protectMediaFiles } from "./media-files";

async function createJournal() {
  const database = await createTestDatabase();
  return { database, fileStore: createNodeFileStore(), profileId: await addProfile(database) };
}

const waitForNextTask = () => new Promise((resolve) => setImmediate(resolve));

it("deletes a file that an interrupted write left without a row", async () => {
  const { database, fileStore } = await createJournal();
  await fileStore.writeFile(fileStore.getDocumentUri("media/orphan.jpg"), Uint8Array.of(1));

  await deleteUnreferencedFiles(database, fileStore);

  expect(listFiles(fileStore)).toEqual([]);
});

it.each([
  ["keeps the files of a profile in Recently deleted", [deleteProfile], 2],
  ["deletes the files of a purged profile", [deleteProfile, purgeProfile], 0],
])("%s", async (_title, steps, expectedFileCount) => {
  const { database, fileStore, profileId } = await createJournal();
  await addMediaWithFiles({ database, fileStore }, profileId);
  for (const runStep of steps)
    await database.runTransaction((transaction) => runStep(transaction, profileId));

  await deleteUnreferencedFiles(database, fileStore);

  expect(listFiles(fileStore)).toHaveLength(expectedFileCount);
});

it.each(["before", "during"])(
  "keeps a protected file when the cleanup starts %s its write",
  async (timing) => {
    const { database, fileStore, profileId } = await createJournal();
    const mediaId = await addMedia(database, profileId);
    let cleanup = timing === "before" ? deleteUnreferencedFiles(database, fileStore) : undefined;

    await protectMediaFiles(database, async () => {
      await fileStore.writeFile(fileStore.getDocumentUri("media/new.jpg"), Uint8Array.of(1));
      cleanup ??= deleteUnreferencedFiles(database, fileStore);
      await protectMediaFiles(database, waitForNextTask);
      await database.runTransaction((transaction) =>
        setMediaPath(transaction, mediaId, "original", "media/new.jpg"),
      );
    });
    await cleanup;

    expect(listFiles(fileStore)).toEqual(["documents/media/new.jpg"]);
  },
);

it("deletes the file of a protected write once that write has failed", async () => {
  const { database, fileStore } = await createJournal();
  const write = protectMediaFiles(database, async () => {
    await fileStore.writeFile(fileStore.getDocumentUri("media/partial.jpg"), Uint8Array.of(1));
    throw new Error("ENOSPC");
  });

  await Promise.allSettled([write, deleteUnreferencedFiles(database, fileStore)]);

  expect(listFiles(fileStore)).toEqual([]);
});
