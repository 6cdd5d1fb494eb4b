import { randomUUID } from "node:crypto";

import { signInTestDevices } from "@test/factories/account";
import { addKeyedMedia, addVaultedMedia, findPlaintextFiles, readMediaBytes } from "@test/factories/vault";
import {
  createPairWithPhoto,
  createSyncDevice,
  dropConnection,
  interceptNextRequest,
  listRequests,
  runBeforeNextResponse,
  syncDevices,
  UPLOAD_URL,
} from "@test/sync-devices";

import { CHUNK_BYTE_COUNT } from "@/crypto/file-encryption";
import { generateFileKey } from "@/crypto/file-key";
import { createKeyRing } from "@/crypto/key-ring";
import { setMediaVaulted } from "@/crypto/vault-moves";
import { selectStoredMedia } from "@/db/media";
import { readMediaBackupCounts } from "@/db/media-backup";
import { updateRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { MINUTE_MS } from "@/domain/local-time";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";

async function readMediaRow({ database }, mediaId) {
  const [media] = await selectStoredMedia(database, "WHERE id = ?", [mediaId]);
  return media;
}

describe("another device", () => {
  it("downloads the thumbnail by itself, and not the original", async () => {
    const { phone, tablet, photo } = await createPairWithPhoto();

    await syncDevices(phone, tablet);

    expect(await readMediaBytes(tablet, photo.id, "thumbnail")).toEqual(photo.thumbnail);
    expect(await readMediaRow(tablet, photo.id)).toMatchObject({ localUri: null });
    expect(await readMediaBackupCounts(tablet.database)).toMatchObject({ backedUpCount: 1 });
  });

  it("downloads a thumbnail that is uploaded after its record was received", async () => {
    const { phone, tablet, photo } = await createPairWithPhoto();
    interceptNextRequest(phone, UPLOAD_URL, dropConnection);
    await syncDevices(phone, tablet);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await readMediaBytes(tablet, photo.id, "thumbnail")).toEqual(photo.thumbnail);
  });

  it("asks less and less often for an item that is not backed up", async () => {
    const { phone, tablet } = await createPairWithPhoto();
    await phone.runWrite(writeSetting, MEDIA_BACKUP_SETTING, false);
    await syncDevices(phone, tablet);

    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(listRequests(tablet, "/media/").length).toBeLessThan(25);
  });

  it("downloads an original of several chunks once for two callers", async () => {
    const original = new Uint8Array(2 * CHUNK_BYTE_COUNT + 1).fill(7);
    const { phone, tablet, server, photo } = await createPairWithPhoto(addKeyedMedia, { original });
    await syncDevices(phone, tablet);
    server.requests.length = 0;

    const results = await Promise.all([1, 2].map(() => tablet.engine.downloadOriginal(photo.id)));

    expect(results).toEqual(["downloaded", "downloaded"]);
    expect(server.requests).toHaveLength(1);
    expect(Buffer.compare(await readMediaBytes(tablet, photo.id), original)).toBe(0);
  });

  it("keeps the files of a Vault item encrypted", async () => {
    const { phone, tablet, photo } = await createPairWithPhoto(addVaultedMedia);
    await syncDevices(phone, tablet);

    await tablet.engine.downloadOriginal(photo.id);

    expect(await readMediaBytes(tablet, photo.id)).toEqual(photo.original);
    expect(findPlaintextFiles(tablet, photo)).toEqual([]);
  });

  it.each([
    ["not-backed-up", ({ account }) => account.mediaFiles.clear()],
    ["failed", ({ tablet }) => (tablet.services.fileStore.getFreeByteCount = async () => 0)],
    ["offline", ({ tablet }) => tablet.services.isOnline.setValue(false)],
    ["signed-out", ({ tablet }) => tablet.engine.endSession()],
    ["signed-out", ({ server }) => server.revokeSessions()],
  ])("reports %s for an original that it cannot get (%#)", async (expectedResult, prepare) => {
    const pair = await createPairWithPhoto();
    await syncDevices(pair.phone, pair.tablet);
    await prepare(pair);

    expect(await pair.tablet.engine.downloadOriginal(pair.photo.id)).toBe(expectedResult);
  });

  it.each([
    ["an ordinary", addKeyedMedia],
    ["a Vault", addVaultedMedia],
  ])("stores nothing from a corrupt download of %s item", async (_description, addItem) => {
    const { phone, tablet, account, photo, remoteKey } = await createPairWithPhoto(addItem);
    await syncDevices(phone, tablet);
    account.mediaFiles.get(remoteKey).bytes[30] ^= 1;

    expect(await tablet.engine.downloadOriginal(photo.id)).toBe("failed");
    expect(await readMediaRow(tablet, photo.id)).toMatchObject({ localUri: null });
  });

  it.each([
    ["the user signs out", ({ engine }) => engine.endSession()],
    [
      "the item moves to the Vault",
      ({ database, services }, id) => setMediaVaulted(database, services, id, true),
    ],
  ])("writes no plaintext when %s during a download", async (_description, interrupt) => {
    const { phone, tablet, photo, originalUrl } = await createPairWithPhoto();
    await syncDevices(phone, tablet);
    runBeforeNextResponse(tablet, originalUrl, () => interrupt(tablet, photo.id));

    await tablet.engine.downloadOriginal(photo.id);

    expect(findPlaintextFiles(tablet, { ...photo, thumbnail: photo.original })).toEqual([]);
  });

  it("downloads everything that it lacks, and reports what is not backed up", async () => {
    const { phone, tablet, account, profileId, remoteKey } = await createPairWithPhoto();
    const video = await addKeyedMedia(phone, profileId, { type: "video" });
    await syncDevices(phone, tablet);
    account.mediaFiles.delete(remoteKey);
    const onProgress = jest.fn();

    expect(await tablet.engine.downloadMissingMedia(onProgress)).toBe("not-backed-up");
    expect(onProgress).toHaveBeenLastCalledWith(1, 1);
    expect(await readMediaBytes(tablet, video.id)).toEqual(video.original);
  });

  it("stops downloading everything when the caller aborts", async () => {
    const { phone, tablet, photo, originalUrl } = await createPairWithPhoto();
    await syncDevices(phone, tablet);
    const controller = new AbortController();
    runBeforeNextResponse(tablet, originalUrl, () => controller.abort());

    expect(await tablet.engine.downloadMissingMedia(undefined, controller.signal)).toBe("failed");
    expect(await readMediaRow(tablet, photo.id)).toMatchObject({ localUri: null });
  });
});

describe("file keys", () => {
  it("reach another account rewrapped with its secret", async () => {
    const { phone, photo } = await createPairWithPhoto(addVaultedMedia);
    await syncDevices(phone);
    await phone.engine.endSession();
    const otherDevice = await createSyncDevice();

    await signInTestDevices(otherDevice, phone);
    await syncDevices(phone, otherDevice);
    await otherDevice.engine.downloadOriginal(photo.id);

    expect(await readMediaBytes(otherDevice, photo.id)).toEqual(photo.original);
  });

  it("that another device replaces leave the only copy of a Vault item readable, and backed up", async () => {
    const { phone, tablet, photo } = await createPairWithPhoto(addVaultedMedia);
    await syncDevices(phone, tablet);
    await tablet.runWrite(async (transaction) => {
      const fileKey = generateFileKey(tablet.services.cipher, photo.id);
      const wrappedFileKey = await createKeyRing(tablet.database, tablet.services).wrapFileKey(
        transaction,
        fileKey,
      );
      await updateRecord(transaction, "media", photo.id, { wrappedFileKey, remoteKey: randomUUID() });
    });

    await syncDevices(tablet, phone);
    await tablet.engine.downloadOriginal(photo.id);

    for (const device of [phone, tablet])
      expect(await readMediaBytes(device, photo.id)).toEqual(photo.original);
  });
});
