import { DELETION_RETENTION_MS, MAX_PUSH_RECORD_COUNT, SESSION_IDLE_TIMEOUT_MS } from "@fondly/api-contract";
import { afterAll, expect, it } from "vitest";

import { runPurge, schedulePurge } from "../src/purge";
import { createRegisteredClient } from "./support/api-client";
import { createRecord, createRecords } from "./support/factories";
import { startTestServer } from "./support/test-server";

const { app, pool, clock, sendRequest, close } = await startTestServer();
afterAll(close);

it("writes each tombstone once when two instances purge several batches together", async () => {
  const client = await createRegisteredClient(sendRequest);
  const batchCount = 5;
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
    await client.pushRecords(
      createRecords(MAX_PUSH_RECORD_COUNT).map((record) => ({ ...record, deletedAt: 1 })),
    );
  }
  clock.now += DELETION_RETENTION_MS;

  await Promise.all([runPurge(app), runPurge(app)]);

  const pages = await client.pullAllPages();
  const tombstones = pages.flatMap((page) => page.records).filter((record) => record.ciphertext === null);
  expect(tombstones).toHaveLength(batchCount * MAX_PUSH_RECORD_COUNT);
  expect(pages.at(-1)?.cursor).toBe(2 * tombstones.length);
});

it("purges as soon as it is scheduled", async () => {
  const client = await createRegisteredClient(sendRequest);
  await client.pushRecords([createRecord({ deletedAt: 1 })]);
  clock.now += DELETION_RETENTION_MS;

  const stopPurge = schedulePurge(app);
  await stopPurge();

  expect(await client.pullAllRecords()).toMatchObject([{ ciphertext: null }]);
});

it.each(["sessions", "challenges", "rate_limits"])("deletes the expired rows of %s", async (table) => {
  const client = await createRegisteredClient(sendRequest);
  await client.createLoginBody();
  clock.now += SESSION_IDLE_TIMEOUT_MS;

  await runPurge(app);

  expect(await pool.query(`SELECT FROM ${table}`)).toMatchObject({ rowCount: 0 });
});
