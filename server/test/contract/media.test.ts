import { MAX_LOOKUP_KEY_COUNT, MAX_MEDIA_KEY_LENGTH } from "@fondly/api-contract";
import { beforeEach, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract, MEDIA_QUOTA_BYTES } from "../support/contract-servers";
import { createBytes, createRecord, matchError } from "../support/factories";

describeContract(({ sendRequest }) => {
  let client: ApiClient;
  beforeEach(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  it.each(["Photo_1-a", "k".repeat(MAX_MEDIA_KEY_LENGTH)])(
    "returns the bytes uploaded as %s",
    async (key) => {
      const bytes = createBytes();

      expect(await client.uploadMedia(key, bytes)).toEqual({
        status: 201,
        body: { key, byteCount: bytes.length },
      });
      expect(await client.send("GET", `/media/${key}`)).toEqual({ status: 200, body: bytes });
    },
  );

  it("lists the stored keys among those of a lookup", async () => {
    await client.uploadMedia("photo", createBytes());
    await client.uploadMedia("thumbnail", createBytes());

    const response = await client.send("POST", "/media/lookup", { keys: ["video", "photo", "photo"] });

    expect(response).toEqual({ status: 200, body: { storedKeys: ["photo"] } });
  });

  it("refuses a lookup of more than MAX_LOOKUP_KEY_COUNT keys", async () => {
    const keys = Array.from({ length: MAX_LOOKUP_KEY_COUNT + 1 }, (_, index) => `photo-${index}`);

    expect(await client.send("POST", "/media/lookup", { keys })).toEqual(matchError("invalid_request"));
  });

  it("keeps the first file of a key that is uploaded twice", async () => {
    const bytes = createBytes(5000);
    await client.uploadMedia("photo", bytes);

    const response = await client.uploadMedia("photo", createBytes(6000));

    expect(response).toEqual({ status: 200, body: { key: "photo", byteCount: 5000 } });
    expect(await client.send("GET", "/media/photo")).toEqual({ status: 200, body: bytes });
  });

  it.each([
    ["photo", 200],
    ["PHOTO", 404],
  ])("answers HEAD for the key %s with %i after an upload of photo", async (key, status) => {
    await client.uploadMedia("photo", createBytes());

    expect(await client.send("HEAD", `/media/${key}`)).toEqual({ status });
  });

  it("answers not_found for a key that is not backed up", async () => {
    expect(await client.send("GET", "/media/photo")).toEqual(matchError("not_found"));
  });

  it.each(["..%2Fphoto", "photo.jpg", "%00", "%E0", "k".repeat(MAX_MEDIA_KEY_LENGTH + 1)])(
    "refuses the key %s",
    async (key) => {
      expect(await client.uploadMedia(key, createBytes())).toEqual(matchError("invalid_request"));
      expect(await client.send("GET", `/media/${key}`)).toEqual(matchError("invalid_request"));
    },
  );

  it("refuses an empty file", async () => {
    expect(await client.uploadMedia("photo", createBytes(0))).toEqual(matchError("invalid_request"));
  });

  it("refuses a JSON body", async () => {
    const response = await client.send("POST", `/media?key=photo&mediaId=${createRecord().id}`, {
      bytes: [1],
    });

    expect(response).toEqual(matchError("unsupported_media_type"));
  });

  it("refuses a new file when the quota is full", async () => {
    await client.uploadMedia("video", createBytes(MEDIA_QUOTA_BYTES));

    expect(await client.uploadMedia("photo", createBytes(1))).toEqual(matchError("quota_exceeded"));
  });

  it("acknowledges a repeated upload when the quota is full", async () => {
    const bytes = createBytes(MEDIA_QUOTA_BYTES);
    await client.uploadMedia("video", bytes);

    expect(await client.uploadMedia("video", bytes)).toMatchObject({ status: 200 });
  });

  it("still syncs records when the quota is full", async () => {
    const record = createRecord();
    await client.uploadMedia("video", createBytes(MEDIA_QUOTA_BYTES));

    expect(await client.pushRecords([record])).toMatchObject({ acceptedIds: [record.id] });
  });
});
