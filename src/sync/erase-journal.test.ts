import fs from "node:fs";
import path from "node:path";

import { addFlag, addProfile } from "@test/factories/journal";
import { addKeyedMedia, addVaultedMedia, createVaultDevice } from "@test/factories/vault";
import { createFakeServices } from "@test/fakes/services";
import { createTestDatabase } from "@test/database";
import { createTemporaryDirectory } from "@test/temporary-directory";

import type { Database } from "@/db/database";
import { readSetting, writeSetting } from "@/db/settings";
import { purgeRows } from "@/db/tombstones";
import { APPEARANCE_SETTING } from "@/domain/app-settings";
import { MEDIA_DIRECTORY } from "@/domain/media-paths";

import { eraseJournal } from "./erase-journal";

async function dumpTables(database: Database) {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(
    tables.map(async ({ name }) => [name, await database.selectRows(`SELECT * FROM ${name}`)]),
  );
}

async function createUsedDevice() {
  const device = await createVaultDevice();
  await addKeyedMedia(device, device.profileId);
  await addVaultedMedia(device, device.profileId);
  const flagId = await addFlag(device.database, device.profileId);
  await device.database.runTransaction((transaction) => purgeRows(transaction, "flags", "id = ?", [flagId]));
  return device;
}

it("leaves exactly the rows of a new journal", async () => {
  const { database, services } = await createUsedDevice();

  await eraseJournal(database, services);

  expect(await dumpTables(database)).toEqual(await dumpTables(await createTestDatabase()));
});

it("deletes every media file and the root secret", async () => {
  const { database, services } = await createUsedDevice();
  const { fileStore, secureStore } = services;

  await eraseJournal(database, services);

  expect(await fileStore.listDirectory(fileStore.getDocumentUri(MEDIA_DIRECTORY))).toEqual([]);
  expect([...secureStore.secrets.keys()]).toEqual([]);
});

it("keeps the device's preferences", async () => {
  const { database, services } = await createVaultDevice();
  await database.runTransaction((transaction) => writeSetting(transaction, APPEARANCE_SETTING, "dark"));

  await eraseJournal(database, services);

  expect(await readSetting(database, APPEARANCE_SETTING)).toBe("dark");
});

it("leaves no text in the database file or its log", async () => {
  const directory = createTemporaryDirectory();
  const database = await createTestDatabase({ filePath: path.join(directory, "journal.db") });
  await addProfile(database, { name: "Philippa" });
  const listFilesWithName = () =>
    fs
      .readdirSync(directory)
      .filter((name) => fs.readFileSync(path.join(directory, name)).includes("Philippa"));
  expect(listFilesWithName()).not.toEqual([]);

  await eraseJournal(database, createFakeServices());

  expect(listFilesWithName()).toEqual([]);
});
