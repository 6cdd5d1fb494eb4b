import { addKeyedMedia, addVaultedMedia } from "@test/factories/vault";
import {
  createPairWithPhoto,
  dropConnection,
  interceptNextRequest,
  interceptRequests,
  listRequests,
  runBeforeNextResponse,
  syncDevices,
  UPLOAD_URL,
  waitForBackgroundWork,
} from "@test/sync-devices";

import { readMediaBackupCounts } from "@/db/media-backup";
import { deleteRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { MINUTE_MS } from "@/domain/local-time";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";

const VIDEO_BYTE_COUNT = 1_000_000;

const createPairWithVideo = () =>
  createPairWithPhoto(addKeyedMedia, { type: "video", byteCount: VIDEO_BYTE_COUNT });

describe("the backup queue", () => {
  it.each([
    ["an ordinary", addKeyedMedia],
    ["a Vault", addVaultedMedia],
  ])("uploads both files of %s item as ciphertext", async (_description, addItem) => {
    const { phone, account, photo } = await createPairWithPhoto(addItem);

    await syncDevices(phone);

    const uploads = [...account.mediaFiles.values()].map(({ bytes }) => Buffer.from(bytes));
    expect(uploads.map((bytes) => bytes.includes(photo.id))).toEqual([false, false]);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ backedUpCount: 1 });
  });

  it("uploads only once media backup is switched on, on any device", async () => {
    const { phone, tablet, account } = await createPairWithPhoto();
    await phone.runWrite(writeSetting, MEDIA_BACKUP_SETTING, false);
    await syncDevices(phone, tablet);
    expect(account.mediaFiles.size).toBe(0);

    await tablet.runWrite(writeSetting, MEDIA_BACKUP_SETTING, true);
    await syncDevices(tablet, phone);

    expect(account.mediaFiles.size).toBe(2);
  });

  it.each([
    ["media backup is switched off", (device) => device.runWrite(writeSetting, MEDIA_BACKUP_SETTING, false)],
    ["the device goes offline", (device) => device.services.isOnline.setValue(false)],
  ])("pauses without a failure when %s", async (_description, interrupt) => {
    const { phone, account } = await createPairWithPhoto();
    runBeforeNextResponse(phone, UPLOAD_URL, () => interrupt(phone));

    await syncDevices(phone);

    expect(account.mediaFiles.size).toBe(1);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ queuedCount: 1, failedCount: 0 });
  });

  it.each([
    ["after a delay", () => jest.advanceTimersByTimeAsync(5000)],
    ["on request", ({ engine }) => engine.retryUploads()],
    ["on reconnect", ({ services }) => [false, true].forEach((value) => services.isOnline.setValue(value))],
    ["after a restart", (device) => device.restartApp()],
  ])("retries a failed upload %s", async (_description, triggerRetry) => {
    const { phone } = await createPairWithPhoto();
    interceptNextRequest(phone, UPLOAD_URL, dropConnection);
    await syncDevices(phone);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ failedCount: 1 });

    await triggerRetry(phone);
    await waitForBackgroundWork();

    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ failedCount: 0, backedUpCount: 1 });
  });

  it("continues after a restart without repeating a finished file", async () => {
    const { phone } = await createPairWithPhoto();
    runBeforeNextResponse(phone, UPLOAD_URL, () => new Promise(() => undefined));
    await syncDevices(phone);

    await phone.restartApp();

    expect(listRequests(phone, UPLOAD_URL)).toHaveLength(2);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ backedUpCount: 1 });
  });

  it("uploads a new item while a failed one waits for its retry", async () => {
    const { phone, profileId, photo } = await createPairWithPhoto();
    const failUpload = interceptRequests(phone, `mediaId=${photo.id}`, () => ({ status: 500 }));
    await syncDevices(phone);
    await addKeyedMedia(phone, profileId);

    await syncDevices(phone);

    expect(failUpload).toHaveBeenCalledTimes(1);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ failedCount: 1, backedUpCount: 1 });
  });

  it("stops at the first item that exceeds the quota", async () => {
    const { phone, server, profileId } = await createPairWithPhoto();
    await addKeyedMedia(phone, profileId);
    server.state.mediaQuotaBytes = 0;

    await syncDevices(phone, phone);

    expect(listRequests(phone, UPLOAD_URL)).toHaveLength(1);
    expect(phone.engine.uploadStatus.getValue().phase).toBe("quota-exceeded");
  });

  it("does not send a video that exceeds the quota", async () => {
    const { phone, server, remoteKey } = await createPairWithVideo();
    server.state.mediaQuotaBytes = VIDEO_BYTE_COUNT - 1;

    await syncDevices(phone);

    expect(listRequests(phone, `key=${remoteKey}&`)).toEqual([]);
    expect(phone.engine.uploadStatus.getValue().phase).toBe("quota-exceeded");
  });

  it("skips an item that is deleted while it waits", async () => {
    const { phone, profileId } = await createPairWithPhoto();
    const video = await addKeyedMedia(phone, profileId, { type: "video", byteCount: 9999 });
    runBeforeNextResponse(phone, UPLOAD_URL, () => phone.runWrite(deleteRecord, "media", video.id));

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listRequests(phone, UPLOAD_URL)).toHaveLength(2);
    expect(listRequests(phone, video.id)).toEqual([]);
  });

  it("uploads the files again to a server that lost them", async () => {
    const { phone, server, account } = await createPairWithPhoto();
    await syncDevices(phone);
    server.loseRecords();

    await syncDevices(phone);

    expect(account.mediaFiles.size).toBe(2);
  });
});

describe("on a metered connection", () => {
  async function createMeteredPair() {
    const pair = await createPairWithVideo();
    pair.phone.services.isMetered.setValue(true);
    await syncDevices(pair.phone);
    return pair;
  }

  it("uploads a photo", async () => {
    const { phone } = await createPairWithPhoto();
    phone.services.isMetered.setValue(true);

    await syncDevices(phone);

    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ backedUpCount: 1 });
  });

  it("uploads only the thumbnail of a video, also on a retry", async () => {
    const { phone, account, remoteKey } = await createMeteredPair();

    await phone.engine.retryUploads();

    expect([...account.mediaFiles.keys()]).toEqual([`${remoteKey}-thumbnail`]);
    expect(await readMediaBackupCounts(phone.database)).toMatchObject({
      queuedVideoCount: 1,
      failedCount: 0,
    });
  });

  it.each([
    ["on request", ({ engine }) => engine.uploadAllMedia()],
    ["once the connection is unmetered", ({ services }) => services.isMetered.setValue(false)],
  ])("uploads a video %s", async (_description, allowUpload) => {
    const { phone } = await createMeteredPair();

    await allowUpload(phone);
    await waitForBackgroundWork();

    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ backedUpCount: 1 });
  });

  it("keeps a later video queued after a request", async () => {
    const { phone, profileId } = await createMeteredPair();
    await phone.engine.uploadAllMedia();
    await addKeyedMedia(phone, profileId, { type: "video" });

    await syncDevices(phone);

    expect(await readMediaBackupCounts(phone.database)).toMatchObject({ queuedVideoCount: 1 });
  });

  it("stops a video's upload that began on an unmetered one", async () => {
    const { phone } = await createPairWithVideo();
    runBeforeNextResponse(phone, UPLOAD_URL, () => phone.services.isMetered.setValue(true));

    await syncDevices(phone);

    expect(await readMediaBackupCounts(phone.database)).toMatchObject({
      queuedVideoCount: 1,
      failedCount: 0,
    });
  });
});
