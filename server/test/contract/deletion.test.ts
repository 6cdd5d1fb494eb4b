import { DELETION_RETENTION_MS } from "@fondly/api-contract";
import { beforeEach, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import { createBytes, createRecord, createTombstone, DAY_MS, matchError } from "../support/factories";

describeContract(({ sendRequest, clock, runPurge }) => {
  let client: ApiClient;
  beforeEach(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  async function pushDeletion(deviceTime = clock.now) {
    const record = createRecord({ updatedAt: deviceTime, deletedAt: deviceTime });
    await client.pushRecords([record]);
    return record;
  }

  async function runPurgeAfter(durationMs: number) {
    clock.now += durationMs;
    await runPurge();
  }

  it("counts the 30 days from its receipt of a deletion, not from deletedAt", async () => {
    const deleted = await pushDeletion(clock.now - 90 * DAY_MS);

    await runPurgeAfter(DELETION_RETENTION_MS - 1);

    expect(await client.pullAllRecords()).toEqual([deleted]);
  });

  it("delivers a tombstone as a new change after 30 days", async () => {
    const deleted = await pushDeletion();
    const { cursor } = await client.pullPage();

    await runPurgeAfter(DELETION_RETENTION_MS);

    const { records } = await client.pullPage({ since: cursor });
    expect(records).toEqual([{ ...deleted, updatedAt: clock.now, ciphertext: null }]);
  });

  it("makes the tombstone newer than a deletion from a clock that runs ahead", async () => {
    const deleted = await pushDeletion(clock.now + 365 * DAY_MS);

    await runPurgeAfter(DELETION_RETENTION_MS);

    expect(await client.pullAllRecords()).toMatchObject([{ updatedAt: deleted.updatedAt + 1 }]);
  });

  it("keeps a record whose deletion was undone", async () => {
    const { id } = await pushDeletion();
    const restored = createRecord({ id, updatedAt: clock.now + 1 });
    await client.pushRecords([restored]);

    await runPurgeAfter(40 * DAY_MS);

    expect(await client.pullAllRecords()).toEqual([restored]);
  });

  it("never changes or removes a tombstone", async () => {
    const tombstone = createTombstone();
    await client.pushRecords([tombstone]);

    await runPurgeAfter(100 * DAY_MS);

    expect(await client.pullPage()).toMatchObject({ records: [tombstone], cursor: 1 });
  });

  it("keeps a profile deleted when a device pushes its edit after 40 days offline", async () => {
    const { id } = await pushDeletion();
    const offlineEdit = createRecord({ id, updatedAt: clock.now + 10 * DAY_MS });
    await runPurgeAfter(DELETION_RETENTION_MS);
    clock.now += 10 * DAY_MS;

    const response = await client.pushRecords([offlineEdit]);

    expect(response).toMatchObject({ acceptedIds: [], winners: [{ id, ciphertext: null }] });
  });

  it("revives a purged record and its file when they are restored from an export", async () => {
    const { id } = await pushDeletion();
    await runPurgeAfter(DELETION_RETENTION_MS);
    const restored = createRecord({ id, updatedAt: clock.now + 1 });

    await client.pushRecords([restored]);

    expect(await client.pullAllRecords()).toEqual([restored]);
    expect(await client.uploadMedia("photo", createBytes(), id)).toMatchObject({ status: 201 });
  });

  it("keeps the files of deleted media until the purge", async () => {
    const { id } = await pushDeletion();
    await client.uploadMedia("photo", createBytes(), id);

    await runPurgeAfter(DELETION_RETENTION_MS - 1);
    expect(await client.send("HEAD", "/media/photo")).toEqual({ status: 200 });

    await runPurgeAfter(1);
    expect(await client.send("HEAD", "/media/photo")).toEqual({ status: 404 });
  });

  it("removes the original and the thumbnail, and no other file, on a pushed tombstone", async () => {
    const tombstone = createTombstone({ type: "media" });
    await client.uploadMedia("original", createBytes(), tombstone.id);
    await client.uploadMedia("thumbnail", createBytes(), tombstone.id);
    await client.uploadMedia("unrelated", createBytes(7000));

    await client.pushRecords([tombstone]);

    expect(await client.send("GET", "/media/original")).toEqual(matchError("not_found"));
    expect(await client.send("GET", "/media/thumbnail")).toEqual(matchError("not_found"));
    expect(await client.getAccount()).toMatchObject({ mediaBytes: 7000 });
  });

  it("refuses a late upload for a tombstone", async () => {
    const tombstone = createTombstone({ type: "media" });
    await client.pushRecords([tombstone]);

    expect(await client.uploadMedia("photo", createBytes(), tombstone.id)).toEqual(
      matchError("media_deleted"),
    );
  });
});
