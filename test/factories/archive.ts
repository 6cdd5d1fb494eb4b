import { randomUUID } from "node:crypto";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import type { Database } from "@/db/database";
import { openDatabase } from "@/db/open-database";
import { planExport } from "@/features/backup/export/plan-export";
import { type PartSelection, writeArchive } from "@/features/backup/export/write-archive";
import { openArchive } from "@/features/backup/restore/open-archive";
import { restoreArchive } from "@/features/backup/restore/restore-archive";
import type { TaskOptions } from "@/features/backup/task-progress";

import { createManualClock } from "../fakes/clock";
import { createFakeServices, type FakeServices } from "../fakes/services";
import { listFiles } from "../list-files";
import { addDateEntry, addFlag, addPlace, addProfile } from "./journal";
import { addKeyedMedia, addVaultedMedia } from "./vault";

interface Device {
  database: Database;
  services: FakeServices;
}

export async function createArchiveDevice() {
  const clock = createManualClock();
  const services = createFakeServices({ clock });
  return { services, clock, database: await openDatabase(services) };
}

/** Adds Maya with a flag, a date, a photo and a Vault item. */
export async function addSampleJournal(device: Device) {
  const { database } = device;
  const profileId = await addProfile(database, { notes: "Café ☕ at Zoë's" });
  return {
    profileId,
    flagId: await addFlag(database, profileId),
    dateId: await addDateEntry(database, profileId, { placeId: await addPlace(database) }),
    photo: await addKeyedMedia(device, profileId),
    vaultItem: await addVaultedMedia(device, profileId),
  };
}

/** Returns a device with the sample journal, and its export with the Vault. */
export async function createExportedJournal() {
  const device = await createArchiveDevice();
  const journal = await addSampleJournal(device);
  const bytes = await exportBytes(device);
  device.clock.advanceTime(1000);
  return { device, bytes, ...journal };
}

export async function exportPartBytes({ database, services }: Device, selection: PartSelection) {
  const targetUri = services.fileStore.getCacheUri(`${randomUUID()}.zip`);
  await writeArchive(database, services, { ...selection, targetUri });
  return services.fileStore.readFile(targetUri).finally(() => services.fileStore.deleteFile(targetUri));
}

export async function exportBytes(device: Device, { includesVault = true } = {}) {
  const plan = await planExport(device.database, device.services, { includesVault });
  return exportPartBytes(device, { plan, partIndex: 0 });
}

export async function restoreBytes({ database, services }: Device, bytes: Uint8Array, options?: TaskOptions) {
  const uri = services.fileStore.getCacheUri(`${randomUUID()}.zip`);
  await services.fileStore.writeFile(uri, bytes);
  try {
    await restoreArchive(database, services, await openArchive(services.fileStore, uri), options);
  } finally {
    await services.fileStore.deleteFile(uri);
  }
}

export function readJournalText(bytes: Uint8Array) {
  return strFromU8(unzipSync(bytes)["journal.json"]);
}

/** Zips the archive again, deflated, with `entries` added or replaced. */
export function replaceEntries(bytes: Uint8Array, entries: Record<string, Uint8Array>) {
  return zipSync({ ...unzipSync(bytes), ...entries });
}

export function editJournalText(bytes: Uint8Array, editText: (text: string) => string) {
  return replaceEntries(bytes, { "journal.json": strToU8(editText(readJournalText(bytes))) });
}

/** Returns every row, file and keychain item of the device. */
export async function dumpDevice({ database, services }: Device) {
  const { fileStore, secureStore } = services;
  const dump: Record<string, unknown> = { keychain: Object.fromEntries(secureStore.secrets) };
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) dump[name] = await database.selectRows(`SELECT * FROM ${name} ORDER BY 1`);
  for (const path of listFiles(fileStore))
    dump[path] = await fileStore.readFile(`${fileStore.rootDirectory}/${path}`);
  return dump;
}

/** Makes every file fail at its first write. */
export function simulateFullDisk({ services: { fileStore } }: Device) {
  const { openForWriting } = fileStore;
  jest.spyOn(fileStore, "openForWriting").mockImplementation(async (uri) => ({
    ...(await openForWriting(uri)),
    appendBytes: () => Promise.reject(new Error("ENOSPC")),
  }));
}
