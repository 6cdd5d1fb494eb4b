import { mkdir, rm, truncate, writeFile } from "node:fs/promises";

import { DELETION_RETENTION_MS, MAX_MEDIA_BYTES } from "@fondly/api-contract";
import { afterAll, beforeEach, expect, it } from "vitest";

import { runPurge } from "../src/purge";
import { createRegisteredClient, type ApiClient } from "./support/api-client";
import { createBytes, createRecord, createTombstone, matchError } from "./support/factories";
import { startPartialUpload } from "./support/partial-upload";
import { startTestServer } from "./support/test-server";

const QUOTA_BYTES = 10_000_000;

const { app, config, clock, url, sendRequest, logLines, listStoredFiles, close } = await startTestServer({
  MEDIA_QUOTA_BYTES: String(QUOTA_BYTES),
});
afterAll(close);

let client: ApiClient;
beforeEach(async () => {
  await rm(config.MEDIA_DIRECTORY, { recursive: true, force: true });
  logLines.length = 0;
  client = await createRegisteredClient(sendRequest);
});

async function startStoredUpload(options?: Parameters<typeof startPartialUpload>[2]) {
  const upload = startPartialUpload(url, client, options);
  await expect.poll(listStoredFiles).toHaveLength(1);
  return upload;
}

it("leaves no file and no quota reservation after an aborted upload", async () => {
  const upload = await startStoredUpload({ key: "video", byteCount: QUOTA_BYTES });

  upload.abortUpload();

  await expect.poll(() => logLines.join("")).toContain("invalid_request");
  expect(listStoredFiles()).toEqual([]);
  expect(await client.uploadMedia("video", createBytes())).toMatchObject({ status: 201 });
});

it("does not serve a file before its upload finishes", async () => {
  const upload = await startStoredUpload({ key: "video" });

  expect(await client.send("GET", "/media/video")).toEqual(matchError("not_found"));
  await upload.finishUpload();
});

it("counts an upload in progress towards the quota", async () => {
  const upload = await startStoredUpload({ byteCount: QUOTA_BYTES });

  expect(await client.uploadMedia("photo", createBytes())).toEqual(matchError("quota_exceeded"));
  await upload.finishUpload();
});

it("keeps an upload in progress through a purge", async () => {
  const upload = await startStoredUpload();

  await runPurge(app);

  expect(await upload.finishUpload()).toMatchObject({ status: 201 });
  expect(listStoredFiles()).toHaveLength(1);
});

it("keeps one file when two uploads of a key overlap", async () => {
  const slowerUpload = await startStoredUpload({ key: "video" });
  await client.uploadMedia("video", createBytes(5000));

  expect(await slowerUpload.finishUpload()).toEqual({ status: 200, body: { key: "video", byteCount: 5000 } });
  expect(listStoredFiles()).toHaveLength(1);
});

it("discards an upload whose media is deleted during the transfer", async () => {
  const tombstone = createTombstone();
  const upload = await startStoredUpload({ mediaId: tombstone.id });

  await client.pushRecords([tombstone]);

  expect(await upload.finishUpload()).toEqual(matchError("media_deleted"));
  expect(listStoredFiles()).toEqual([]);
});

it("discards an upload whose account is deleted during the transfer", async () => {
  const upload = await startStoredUpload();

  await client.send("DELETE", "/account");

  expect(await upload.finishUpload()).toEqual(matchError("unauthorized"));
  expect(listStoredFiles()).toEqual([]);
});

it.each([
  ["payload_too_large", { byteCount: MAX_MEDIA_BYTES + 1 }],
  ["quota_exceeded", { byteCount: MAX_MEDIA_BYTES }],
  ["length_required", { isChunked: true }],
] as const)("answers %s before the body arrives", async (code, options) => {
  const response = await startPartialUpload(url, client, options).readResponse();

  expect(response).toEqual(matchError(code));
  expect(listStoredFiles()).toEqual([]);
});

it("charges one disk block for a smaller file", async () => {
  await client.uploadMedia("photo", createBytes(1));

  expect(await client.getAccount()).toMatchObject({ mediaBytes: 4096 });
});

it("reports a failed write and releases its quota reservation", async () => {
  await writeFile(config.MEDIA_DIRECTORY, "a file instead of the directory");

  const response = await startPartialUpload(url, client, { byteCount: QUOTA_BYTES }).readResponse();

  expect(response).toEqual(matchError("internal_error"));
  await rm(config.MEDIA_DIRECTORY);
  expect(await client.uploadMedia("photo", createBytes())).toMatchObject({ status: 201 });
});

it.each([
  ["missing", rm],
  ["truncated", truncate],
])(
  "reports a %s file as not backed up and accepts it again on a full quota",
  async (_description, damageFile) => {
    const bytes = createBytes(QUOTA_BYTES);
    await client.uploadMedia("video", bytes);
    await Promise.all(listStoredFiles().map((filePath) => damageFile(filePath)));

    expect(await client.send("HEAD", "/media/video")).toEqual({ status: 404 });
    expect((await client.send("POST", "/media/lookup", { keys: ["video"] })).body).toEqual({
      storedKeys: [],
    });
    expect(await client.uploadMedia("video", bytes)).toMatchObject({ status: 201 });
    expect(await client.send("HEAD", "/media/video")).toEqual({ status: 200 });
  },
);

it("removes a file from disk on a pushed tombstone", async () => {
  const tombstone = createTombstone();
  await client.uploadMedia("photo", createBytes(), tombstone.id);

  await client.pushRecords([tombstone]);

  expect(listStoredFiles()).toEqual([]);
});

it("removes a file from disk when its deletion is purged", async () => {
  const deleted = createRecord({ deletedAt: 1000 });
  await client.uploadMedia("photo", createBytes(), deleted.id);
  await client.pushRecords([deleted]);
  clock.now += DELETION_RETENTION_MS;

  await runPurge(app);

  expect(listStoredFiles()).toEqual([]);
});

it("retries in the purge a removal that failed", async () => {
  await client.uploadMedia("photo", createBytes());
  const [filePath = ""] = listStoredFiles();
  // Unlinking a directory fails.
  await rm(filePath);
  await mkdir(filePath);
  expect(await client.send("DELETE", "/account")).toEqual({ status: 204 });
  await rm(filePath, { recursive: true });
  await writeFile(filePath, "ciphertext");

  await runPurge(app);

  expect(listStoredFiles()).toEqual([]);
});
