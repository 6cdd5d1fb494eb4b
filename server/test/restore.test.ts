import { rm } from "node:fs/promises";

import { DELETION_RETENTION_MS } from "@fondly/api-contract";
import { afterAll, afterEach, beforeEach, expect, it } from "vitest";

import { runPurge } from "../src/purge";
import { finishRestore } from "../src/restore";
import { createRegisteredClient, type ApiClient } from "./support/api-client";
import { createBytes, createRecord, DAY_MS } from "./support/factories";
import { startTestServer } from "./support/test-server";

const { app, pool, clock, sendRequest, listStoredFiles, close } = await startTestServer();
afterAll(close);

let client: ApiClient;
beforeEach(async () => {
  client = await createRegisteredClient(sendRequest);
});
afterEach(() => client.send("DELETE", "/account"));

it("does not purge a deletion in an old backup that the user has since undone", async () => {
  const deleted = createRecord({ updatedAt: clock.now, deletedAt: clock.now });
  const undeleted = createRecord({ id: deleted.id, updatedAt: clock.now + DAY_MS });
  await client.pushRecords([deleted]);
  clock.now += 40 * DAY_MS;

  await finishRestore(app);
  await runPurge(app);

  expect(await client.pushRecords([undeleted])).toMatchObject({ acceptedIds: [deleted.id] });
});

it("counts the files that the media directory lacks", async () => {
  await client.uploadMedia("lost", createBytes());
  await Promise.all(listStoredFiles().map((filePath) => rm(filePath)));
  await client.uploadMedia("kept", createBytes());

  expect(await finishRestore(app)).toEqual({ accountCount: 1, missingFileCount: 1, unknownFileCount: 0 });
});

it("removes a file that the database does not list, 30 days later", async () => {
  await client.uploadMedia("listed", createBytes());
  const listedFiles = listStoredFiles();
  await client.uploadMedia("unlisted", createBytes());
  await pool.query("DELETE FROM media_files WHERE key = 'unlisted'");

  await finishRestore(app);

  await runPurge(app);
  expect(listStoredFiles()).toHaveLength(2);
  clock.now += DELETION_RETENTION_MS;
  await runPurge(app);
  expect(listStoredFiles()).toEqual(listedFiles);
});
