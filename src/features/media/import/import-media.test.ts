import { addProfile } from "@test/factories/journal";
import { createManualClock, TEST_START_TIME } from "@test/fakes/clock";
import { readFakeMedia } from "@test/fakes/media-encoder";
import type { LibraryItem } from "@test/fakes/media-picker";
import { createFakeServices } from "@test/fakes/services";
import { listFiles } from "@test/list-files";

import { createKeyRing } from "@/crypto/key-ring";
import { deleteProfile } from "@/db/deleted-profiles";
import { listMemories, selectStoredMedia } from "@/db/media";
import { openDatabase } from "@/db/open-database";
import { MAX_VIDEO_BYTES } from "@/domain/media";

import { importMedia } from "./import-media";

async function createJournal() {
  const services = createFakeServices({ clock: createManualClock() });
  const database = await openDatabase(services);
  const profileId = await addProfile(database);

  async function importItems(selection: LibraryItem[], onProgress?: (finishedCount: number) => void) {
    services.mediaPicker.selection = selection;
    const pickedItems = await services.mediaPicker.pickMedia();
    const { failures } = await importMedia(database, services, { profileId, pickedItems, onProgress });
    return {
      reasons: failures.map(({ reason }) => reason),
      rows: await selectStoredMedia(database, "ORDER BY rowid"),
    };
  }
  const { fileStore } = services;
  const readStoredFile = (path: string) => readFakeMedia(fileStore, fileStore.getDocumentUri(path));
  return { services, fileStore, database, profileId, importItems, readStoredFile };
}

it("stores a photo without its metadata", async () => {
  const { importItems, readStoredFile } = await createJournal();

  const { rows } = await importItems([
    { pixels: "beach", fileName: "IMG_1.HEIC", exif: { GPSLatitude: 41.2 } },
  ]);

  expect(rows[0].fileExtension).toBe("jpg");
  expect(await readStoredFile(rows[0].localUri)).toEqual({ pixels: "beach", width: 900, height: 1200 });
});

it("scales a 48-megapixel photo and its thumbnail down", async () => {
  const { importItems, readStoredFile } = await createJournal();

  const { rows } = await importItems([{ width: 6048, height: 8064 }]);

  expect(rows[0]).toMatchObject({ width: 3024, height: 4032 });
  expect(await readStoredFile(rows[0].thumbnailUri)).toMatchObject({ width: 600, height: 800 });
});

it("keeps a video's container format and records its duration", async () => {
  const { importItems } = await createJournal();

  const { rows } = await importItems([{ kind: "video", fileName: "IMG_2.MOV" }]);

  expect(rows[0]).toMatchObject({ type: "video", fileExtension: "mov", durationMs: 12_000 });
});

it("gives each item its own file key", async () => {
  const { importItems, database, services } = await createJournal();

  const { rows } = await importItems([{}, {}]);

  const [firstKey, secondKey] = await Promise.all(
    rows.map(({ id }) => createKeyRing(database, services).readFileKey(id)),
  );
  expect(firstKey.bytes).not.toEqual(secondKey.bytes);
});

it.each([
  [{ exif: { UserComment: "Screenshot" } }, "screenshot"],
  [{ fileName: "Screenshot_20261220.jpg" }, "screenshot"],
  [{ fileName: "1000012345.png", width: 1080, height: 2400 }, "screenshot"],
  [{ exif: { Make: "samsung" }, width: 1800, height: 4000 }, "photo"],
  [{ width: 1080, height: 1920 }, "photo"],
])("files %j as a %s", async (item, expectedType) => {
  const { importItems } = await createJournal();

  expect((await importItems([item])).rows[0].type).toBe(expectedType);
});

it("makes a photo a memory of the local day on which it was taken", async () => {
  const { importItems, database } = await createJournal();

  await importItems([{ exif: { DateTimeOriginal: "2026:12:20 00:30:00", OffsetTimeOriginal: "+09:00" } }]);

  expect(await listMemories(database, "2026-12-20", "2026-12-20")).toHaveLength(1);
});

it.each([undefined, "1970:01:01 00:00:00", "2040:01:01 00:00:00"])(
  "uses the import time for the capture time %s",
  async (DateTimeOriginal) => {
    const { importItems } = await createJournal();

    expect((await importItems([{ exif: { DateTimeOriginal } }])).rows[0].capturedAt).toBe(TEST_START_TIME);
  },
);

it("imports the rest of a batch around bad files, and leaves no other file behind", async () => {
  const { importItems, fileStore } = await createJournal();

  const { reasons, rows } = await importItems([
    { byteCount: 0 },
    {},
    { kind: "video", byteCount: MAX_VIDEO_BYTES + 1 },
    { kind: "video", byteCount: 5 },
    { kind: "video" },
  ]);

  expect(reasons).toEqual(["unreadable", "too-large", "unreadable"]);
  expect(rows.map(({ type }) => type)).toEqual(["photo", "video"]);
  expect(listFiles(fileStore)).toEqual(
    rows.flatMap((row) => [`documents/${row.localUri}`, `documents/${row.thumbnailUri}`]).sort(),
  );
});

it("refuses a video over the limit before reading or copying it", async () => {
  const { importItems, fileStore } = await createJournal();
  const spies = ["readFile", "openForReading", "copyFile", "moveFile"].map((method) =>
    jest.spyOn(fileStore, method),
  );

  await importItems([{ kind: "video", byteCount: MAX_VIDEO_BYTES + 1 }]);

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it("accepts a video exactly at the limit", async () => {
  const { importItems, fileStore } = await createJournal();
  jest.spyOn(fileStore, "getByteCount").mockResolvedValue(MAX_VIDEO_BYTES);

  expect((await importItems([{ kind: "video" }])).rows[0].byteCount).toBe(MAX_VIDEO_BYTES);
});

it("keeps what was imported before the disk filled up", async () => {
  const { importItems, fileStore } = await createJournal();

  const { reasons, rows } = await importItems([{}, {}], (finishedCount) => {
    if (finishedCount === 1) jest.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(0);
  });

  expect(reasons).toEqual(["no-space"]);
  expect(rows).toHaveLength(1);
});

it.each(["copyFile", "moveFile"])("leaves no row and no file when %s fails", async (method) => {
  const { importItems, fileStore } = await createJournal();
  const transferFile = fileStore[method];
  jest.spyOn(fileStore, method).mockImplementationOnce(transferFile).mockRejectedValueOnce(new Error("EIO"));

  const result = await importItems([{ kind: method === "moveFile" ? "video" : "image" }]);

  expect(result).toEqual({ reasons: ["not-saved"], rows: [] });
  expect(listFiles(fileStore)).toEqual([]);
});

it("adds nothing to a profile that was deleted meanwhile", async () => {
  const { importItems, fileStore, database, profileId } = await createJournal();
  await database.runTransaction((transaction) => deleteProfile(transaction, profileId));

  expect(await importItems([{}])).toEqual({ reasons: ["not-saved"], rows: [] });
  expect(listFiles(fileStore)).toEqual([]);
});
