import { addMedia } from "@test/factories/media";
import {
  addKeyedMedia,
  addVaultedMedia,
  createVaultDevice,
  findPlaintextFiles,
  readMediaBytes,
} from "@test/factories/vault";

import { selectStoredMedia } from "@/db/media";
import { deleteUnreferencedFiles } from "@/db/media-files";
import { deleteRecord, updateRecord } from "@/db/records";
import { getEncryptedPath } from "@/domain/media-paths";

import { CorruptFileError } from "./file-encryption";
import { reconcileVaultFiles, setMediaVaulted } from "./vault-moves";

async function readRow({ database }, mediaId) {
  const [row] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  return row;
}

/** Writes `vaulted` and leaves the files alone, as a pull does. */
function setVaultedColumn({ database }, mediaId, vaulted) {
  return database.runTransaction((transaction) => updateRecord(transaction, "media", mediaId, { vaulted }));
}

function corruptFile({ services: { fileStore } }, item, variant) {
  return fileStore.writeFile(
    fileStore.getDocumentUri(getEncryptedPath(item, variant)),
    Uint8Array.of(1, 2, 3),
  );
}

/** Returns the device with each file write, file deletion and commit preceded by `beforeStep`, which may throw. */
function interceptWrites({ database, services }, beforeStep) {
  const { fileStore } = services;
  const interceptCall =
    (call) =>
    async (...parameters) => {
      beforeStep();
      return call(...parameters);
    };
  return {
    database: { ...database, runTransaction: interceptCall(database.runTransaction) },
    services: {
      ...services,
      fileStore: {
        ...fileStore,
        moveFile: interceptCall(fileStore.moveFile),
        deleteFile: interceptCall(fileStore.deleteFile),
        openForWriting: interceptCall(async (uri) => {
          const file = await fileStore.openForWriting(uri);
          return { ...file, appendBytes: interceptCall(file.appendBytes) };
        }),
      },
    },
  };
}

describe("a move", () => {
  it("into the Vault leaves no plaintext and clears the image caches", async () => {
    const device = await createVaultDevice();
    const item = await addKeyedMedia(device, device.profileId);
    expect(findPlaintextFiles(device, item)).toHaveLength(2);

    await setMediaVaulted(device.database, device.services, item.id, true);

    expect(findPlaintextFiles(device, item)).toEqual([]);
    expect(device.services.screenPrivacy.clearImageCaches).toHaveBeenCalled();
  });

  it("out of the Vault restores both files and deletes the ciphertext", async () => {
    const device = await createVaultDevice();
    const { fileStore } = device.services;
    const item = await addVaultedMedia(device, device.profileId);

    await setMediaVaulted(device.database, device.services, item.id, false);

    expect(findPlaintextFiles(device, item)).toHaveLength(2);
    expect(await fileStore.listDirectory(fileStore.getDocumentUri("media"))).toHaveLength(2);
  });

  it("changes only the row of an item whose files are on another device", async () => {
    const device = await createVaultDevice();
    const mediaId = await addMedia(device.database, device.profileId);

    await setMediaVaulted(device.database, device.services, mediaId, true);

    expect(await readRow(device, mediaId)).toMatchObject({ vaulted: true, localUri: null });
  });

  it("survives concurrent moves and cleanup", async () => {
    const device = await createVaultDevice();
    const { database, services } = device;
    const item = await addKeyedMedia(device, device.profileId);

    await Promise.all(
      [true, true, false, true].flatMap((vaulted) => [
        setMediaVaulted(database, services, item.id, vaulted),
        deleteUnreferencedFiles(database, services.fileStore),
      ]),
    );

    expect(await readMediaBytes(device, item.id)).toEqual(item.original);
    expect(findPlaintextFiles(device, item)).toEqual([]);
  });

  it("out of the Vault leaves no plaintext when its commit fails", async () => {
    const device = await createVaultDevice();
    const item = await addVaultedMedia(device, device.profileId);
    await device.database.runTransaction((transaction) => deleteRecord(transaction, "media", item.id));

    await expect(setMediaVaulted(device.database, device.services, item.id, false)).rejects.toThrow(
      "no undeleted row",
    );

    expect(findPlaintextFiles(device, item)).toEqual([]);
  });

  it("keeps an item with a corrupt original in the Vault", async () => {
    const device = await createVaultDevice();
    const item = await addVaultedMedia(device, device.profileId);
    await corruptFile(device, item, "original");

    await expect(setMediaVaulted(device.database, device.services, item.id, false)).rejects.toThrow(
      CorruptFileError,
    );

    expect(await readRow(device, item.id)).toMatchObject({ vaulted: true });
  });

  it("restores an intact original despite a corrupt thumbnail", async () => {
    const device = await createVaultDevice();
    const item = await addVaultedMedia(device, device.profileId);
    await corruptFile(device, item, "thumbnail");

    await setMediaVaulted(device.database, device.services, item.id, false);

    expect(await readRow(device, item.id)).toMatchObject({ vaulted: false, thumbnailUri: null });
    expect(await readMediaBytes(device, item.id)).toEqual(item.original);
  });
});

describe.each([
  { direction: "into", vaulted: true, addItem: addKeyedMedia, stepCount: 11 },
  { direction: "out of", vaulted: false, addItem: addVaultedMedia, stepCount: 9 },
])("a move $direction the Vault", ({ vaulted, addItem, stepCount }) => {
  it(`has ${stepCount} steps`, async () => {
    const device = await createVaultDevice();
    const item = await addItem(device, device.profileId);
    const beforeStep = jest.fn();
    const { database, services } = interceptWrites(device, beforeStep);

    await setMediaVaulted(database, services, item.id, vaulted);

    expect(beforeStep).toHaveBeenCalledTimes(stepCount);
  });

  it.each([...Array(stepCount).keys()])(
    "leaves one readable copy when the app is terminated after %i steps",
    async (completedStepCount) => {
      const device = await createVaultDevice();
      const { fileStore } = device.services;
      const item = await addItem(device, device.profileId);
      let stepIndex = 0;
      const { database, services } = interceptWrites(device, () => {
        if (stepIndex++ >= completedStepCount) throw new Error("terminated");
      });

      await expect(setMediaVaulted(database, services, item.id, vaulted)).rejects.toThrow("terminated");
      await deleteUnreferencedFiles(device.database, fileStore);

      expect(await readMediaBytes(device, item.id, "original")).toEqual(item.original);
      expect(await readMediaBytes(device, item.id, "thumbnail")).toEqual(item.thumbnail);
      expect(await fileStore.listDirectory(fileStore.getDocumentUri("media"))).toHaveLength(2);
      expect(findPlaintextFiles(device, item)).toHaveLength((await readRow(device, item.id)).vaulted ? 0 : 2);
    },
  );
});

describe("reconcileVaultFiles", () => {
  it.each([
    { action: "encrypts", vaulted: true, addItem: addKeyedMedia, plaintextFileCount: 0 },
    { action: "decrypts", vaulted: false, addItem: addVaultedMedia, plaintextFileCount: 2 },
  ])(
    "$action the only copy of an item that another device moved",
    async ({ vaulted, addItem, plaintextFileCount }) => {
      const device = await createVaultDevice();
      const item = await addItem(device, device.profileId);
      await setVaultedColumn(device, item.id, vaulted);

      await reconcileVaultFiles(device.database, device.services);

      expect(findPlaintextFiles(device, item)).toHaveLength(plaintextFileCount);
      expect(await readMediaBytes(device, item.id)).toEqual(item.original);
    },
  );

  it.each([
    { action: "encrypts an item whose deletion has synced", isDirty: 0, plaintextFileCount: 0 },
    { action: "skips an item whose deletion has not synced", isDirty: 1, plaintextFileCount: 2 },
  ])("$action", async ({ isDirty, plaintextFileCount }) => {
    const device = await createVaultDevice();
    const item = await addKeyedMedia(device, device.profileId);
    await device.database.runTransaction((transaction) =>
      transaction.writeRows("media", "UPDATE media SET deletedAt = 1, isDirty = ?", [isDirty]),
    );

    await reconcileVaultFiles(device.database, device.services);

    expect(findPlaintextFiles(device, item)).toHaveLength(plaintextFileCount);
    expect(await readMediaBytes(device, item.id)).toEqual(item.original);
  });

  it("does not change updatedAt", async () => {
    const device = await createVaultDevice();
    await setVaultedColumn(device, (await addKeyedMedia(device, device.profileId)).id, true);
    const expectedRows = await device.database.selectRows("SELECT updatedAt FROM media");

    await reconcileVaultFiles(device.database, device.services);

    expect(await device.database.selectRows("SELECT updatedAt FROM media")).toEqual(expectedRows);
  });

  it("reports a corrupt item and converts the others", async () => {
    const device = await createVaultDevice();
    const corruptItem = await addVaultedMedia(device, device.profileId);
    await corruptFile(device, corruptItem, "original");
    await setVaultedColumn(device, corruptItem.id, false);
    const item = await addKeyedMedia(device, device.profileId);
    await setVaultedColumn(device, item.id, true);

    await expect(reconcileVaultFiles(device.database, device.services)).rejects.toThrow(CorruptFileError);
    expect(findPlaintextFiles(device, item)).toEqual([]);
  });
});
