import { base64 } from "@scure/base";
import {
  createArchiveDevice,
  createExportedJournal,
  exportBytes,
  exportPartBytes,
  readJournalText,
  restoreBytes,
  simulateFullDisk,
} from "@test/factories/archive";
import { addMedia } from "@test/factories/media";
import { readMediaBytes } from "@test/factories/vault";
import { listFiles } from "@test/list-files";
import { unzipSync } from "fflate";

import { createKeyRing } from "@/crypto/key-ring";
import { updateCallChoices } from "@/db/call-choices";
import { deleteProfile } from "@/db/deleted-profiles";
import { selectStoredMedia } from "@/db/media";
import { insertRecord } from "@/db/records";

import { deleteLeftoverArchives } from "../archive-files";
import { MAX_EXPORTED_FILE_COUNT, MAX_JOURNAL_BYTES } from "../archive-limits";
import { InsufficientStorageError } from "../free-storage";
import { planExport } from "./plan-export";
import { shareArchive } from "./share-archive";
import { splitIntoParts } from "./split-into-parts";

describe("contents", () => {
  it("has no trace of a Vault item unless the Vault is included", async () => {
    const { device, profileId, vaultItem } = await createExportedJournal();
    await device.database.runTransaction((transaction) =>
      insertRecord(transaction, "photo_labels", { profileId, mediaId: vaultItem.id, text: "Beach day" }),
    );

    const bytes = await exportBytes(device, { includesVault: false });

    expect(Buffer.from(bytes).toString()).not.toMatch(new RegExp(`${vaultItem.id}|Beach day`));
  });

  it("holds an included Vault item as a plain file", async () => {
    const { bytes, vaultItem } = await createExportedJournal();

    expect(unzipSync(bytes)[`media/${vaultItem.id}-original.jpg`]).toEqual(vaultItem.original);
  });

  it("holds no keychain item, file key or Rescue Call setting", async () => {
    const { device } = await createExportedJournal();
    const { database, services } = device;
    await services.secureStore.writeSecret("ai-key", "sk-test-key");
    await database.runTransaction((transaction) =>
      updateCallChoices(transaction, { callerName: "Landlord" }),
    );
    const { recoveryCode, bytes: secretBytes } = await createKeyRing(database, services).ensureRootSecret();
    const mediaKeys = (await selectStoredMedia(database, "")).flatMap((media) => [
      media.wrappedFileKey,
      media.remoteKey,
    ]);
    const secrets = [
      ...services.secureStore.secrets.values(),
      ...mediaKeys,
      recoveryCode,
      base64.encode(secretBytes),
      "Landlord",
    ];

    const archive = Buffer.from(await exportBytes(device));

    expect(secrets.filter((secret) => archive.includes(secret))).toEqual([]);
  });

  it("has no trace of a deleted profile, its places included", async () => {
    const { device, profileId } = await createExportedJournal();
    await device.database.runTransaction((transaction) => deleteProfile(transaction, profileId));

    const { records, files } = JSON.parse(readJournalText(await exportBytes(device)));

    expect([...Object.keys(records), ...files]).toEqual(["criteria"]);
  });

  it("counts and leaves out items whose original is not on the device", async () => {
    const { device, profileId, photo, vaultItem } = await createExportedJournal();
    const { fileStore } = device.services;
    await addMedia(device.database, profileId);
    await fileStore.deleteFile(fileStore.getDocumentUri(`media/${photo.id}-original.jpg`));

    const plan = await planExport(device.database, device.services, { includesVault: true });

    expect(plan.missingOriginalCount).toBe(2);
    expect(plan.parts[0].filter(({ record }) => record.table === "media")).toMatchObject([
      { record: { id: vaultItem.id } },
    ]);
  });

  it("stays restorable when a Vault file is corrupt", async () => {
    const { device, photo, vaultItem } = await createExportedJournal();
    const { fileStore } = device.services;
    await fileStore.writeFile(
      fileStore.getDocumentUri(`media/${vaultItem.id}-original.encrypted`),
      Uint8Array.of(1),
    );
    const target = await createArchiveDevice();

    await restoreBytes(target, await exportBytes(device));

    expect(await selectStoredMedia(target.database, "")).toMatchObject([{ id: photo.id }]);
  });
});

describe("parts", () => {
  it.each([
    ["size", { byteCount: 400 }],
    ["text", { jsonByteCount: MAX_JOURNAL_BYTES * 0.4 }],
    ["file count", { files: new Array(MAX_EXPORTED_FILE_COUNT / 2) }],
  ])("starts a new part at the %s limit", (_limit, overrides) => {
    const item = { byteCount: 1, jsonByteCount: 1, files: [], ...overrides };

    expect(splitIntoParts([item, item, item], 1000).map((part) => part.length)).toEqual([2, 1]);
  });

  it.each([
    [2_000_000_000, 1],
    [400_000_000, 2],
  ])("with %d free bytes, plans 400 MB of media in %d part(s)", async (freeByteCount, expectedPartCount) => {
    const { device } = await createExportedJournal();
    jest.spyOn(device.services.fileStore, "getByteCount").mockResolvedValue(100_000_000);
    jest.spyOn(device.services.fileStore, "getFreeByteCount").mockResolvedValue(freeByteCount);

    const plan = await planExport(device.database, device.services, { includesVault: true });

    expect(plan.parts).toHaveLength(expectedPartCount);
  });

  it("refuses to plan when no part would fit", async () => {
    const { device } = await createExportedJournal();
    jest.spyOn(device.services.fileStore, "getFreeByteCount").mockResolvedValue(1000);

    await expect(exportBytes(device)).rejects.toBeInstanceOf(InsufficientStorageError);
  });

  it("restores from parts the same journal as from one archive", async () => {
    const { device, bytes, vaultItem } = await createExportedJournal();
    const wholePlan = await planExport(device.database, device.services, { includesVault: true });
    const plan = { ...wholePlan, parts: splitIntoParts(wholePlan.parts[0], 1) };
    const target = await createArchiveDevice();

    for (const partIndex of plan.parts.keys())
      await restoreBytes(target, await exportPartBytes(device, { plan, partIndex }));

    expect(readJournalText(await exportBytes(target))).toBe(readJournalText(bytes));
    expect(await readMediaBytes(target, vaultItem.id)).toEqual(vaultItem.original);
  });
});

describe("the archive's file", () => {
  const RETENTION_MS = 60_000;

  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  async function prepareSharing() {
    const { device } = await createExportedJournal();
    const { database, services } = device;
    services.sharedFileRetentionMs = RETENTION_MS;
    const plan = await planExport(database, services, { includesVault: true });
    return {
      device,
      shareExport: (options = {}) => shareArchive(database, services, { plan, partIndex: 0 }, options),
      listCacheFiles: () => listFiles(services.fileStore).filter((path) => path.startsWith("cache")),
    };
  }

  it("stays for the retention time after sharing, and is then deleted", async () => {
    const { shareExport, listCacheFiles } = await prepareSharing();

    await shareExport();

    await jest.advanceTimersByTimeAsync(RETENTION_MS - 1);
    expect(listCacheFiles()).toEqual([expect.stringMatching(/\/Fondly-2027-01-08\.zip$/)]);
    await jest.advanceTimersByTimeAsync(1);
    expect(listCacheFiles()).toEqual([]);
  });

  it.each([
    [RETENTION_MS / 2, 1],
    [RETENTION_MS, 0],
  ])("a launch %d ms after sharing leaves %d file(s)", async (elapsedMs, expectedFileCount) => {
    const { device, shareExport, listCacheFiles } = await prepareSharing();
    const { fileStore } = device.services;
    await shareExport();
    for (const path of ["export/a.zip", "restore/b.zip"])
      await fileStore.writeFile(fileStore.getCacheUri(path), Uint8Array.of(1));
    jest.clearAllTimers();
    device.clock.advanceTime(elapsedMs);

    await deleteLeftoverArchives(device.services);
    await jest.advanceTimersByTimeAsync(0);

    expect(listCacheFiles()).toHaveLength(expectedFileCount);
  });

  it("is deleted and not shared after a cancellation", async () => {
    const { device, shareExport, listCacheFiles } = await prepareSharing();

    await expect(shareExport({ signal: AbortSignal.abort() })).rejects.toThrow("aborted");

    expect(listCacheFiles()).toEqual([]);
    expect(device.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it("is deleted when the disk fills up", async () => {
    const { device, shareExport, listCacheFiles } = await prepareSharing();
    simulateFullDisk(device);

    await expect(shareExport()).rejects.toThrow("ENOSPC");

    expect(listCacheFiles()).toEqual([]);
  });
});
