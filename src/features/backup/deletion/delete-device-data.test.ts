import fs from "node:fs";
import path from "node:path";

import { addSampleJournal, createArchiveDevice, dumpDevice } from "@test/factories/archive";
import { addProfile } from "@test/factories/journal";
import { createTestDatabase } from "@test/database";
import { createFakeServices } from "@test/fakes/services";
import { listFiles } from "@test/list-files";
import { createTemporaryDirectory } from "@test/temporary-directory";

import { updateCallChoices } from "@/db/call-choices";
import { writeSetting } from "@/db/settings";
import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";

import { deleteDeviceData } from "./delete-device-data";

it("leaves the rows, files and keychain of a new installation", async () => {
  const device = await createArchiveDevice();
  const { database, services } = device;
  const { fileStore } = services;
  const initialState = await dumpDevice(device);
  await addSampleJournal(device);
  await services.secureStore.writeSecret("ai-key", "sk-test-key");
  await database.runTransaction((transaction) => updateCallChoices(transaction, { callerName: "Landlord" }));
  for (const uri of [
    fileStore.getDocumentUri("rescue-call/message.m4a"),
    fileStore.getCacheUri("shared-files/1/Fondly.zip"),
    fileStore.getCacheUri("recording.m4a"),
  ]) {
    await fileStore.writeFile(uri, Uint8Array.of(1));
  }

  await deleteDeviceData(database, services);

  expect(await dumpDevice(device)).toEqual(initialState);
});

it("keeps the cached copies of the app's own sounds and fonts", async () => {
  const { database, services } = await createArchiveDevice();
  await services.fileStore.writeFile(services.fileStore.getCacheUri("ExponentAsset-1.wav"), Uint8Array.of(1));

  await deleteDeviceData(database, services);

  expect(listFiles(services.fileStore)).toEqual(["cache/ExponentAsset-1.wav"]);
});

it("leaves no text in the database's free pages or write-ahead log", async () => {
  const directory = createTemporaryDirectory();
  const database = await createTestDatabase({ filePath: path.join(directory, "journal.db") });
  const listFilesWithText = () =>
    fs
      .readdirSync(directory)
      .filter((name) => fs.readFileSync(path.join(directory, name)).includes("zanzibar"));
  for (let index = 0; index < 40; index++)
    await addProfile(database, { notes: "zanzibar ".repeat(index * 40) });
  await database.runTransaction(async (transaction) => {
    await writeSetting(transaction, IS_ONBOARDED_SETTING, true);
    await updateCallChoices(transaction, { callerName: "zanzibar" });
  });
  await database.selectRows("PRAGMA wal_checkpoint(PASSIVE)");
  expect(listFilesWithText()).toEqual(["journal.db", "journal.db-wal"]);

  await deleteDeviceData(database, createFakeServices());

  expect(listFilesWithText()).toEqual([]);
});
