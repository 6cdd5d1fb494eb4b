import {
  MAX_CIPHERTEXT_BYTES,
  MAX_PAGE_CIPHERTEXT_BYTES,
  MAX_PUSH_RECORD_COUNT,
  MAX_TIMESTAMP,
} from "@fondly/api-contract";
import { beforeEach, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract, RECORD_QUOTA_BYTES } from "../support/contract-servers";
import {
  createCiphertext,
  createRecord,
  createRecords,
  createTombstone,
  matchError,
} from "../support/factories";

function encodeNote(character: string) {
  return Buffer.from(JSON.stringify({ notes: character.repeat(20_000) })).toString("base64");
}

describeContract(({ sendRequest }) => {
  let client: ApiClient;
  beforeEach(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  it.each([
    ["an updatedAt of 0", { updatedAt: 0 }],
    ["the largest updatedAt", { updatedAt: MAX_TIMESTAMP }],
    ["a type from a newer app", { type: "voice_note" }],
    ["an id with no UUID version", { id: "00000000-0000-0000-0000-000000000001" }],
    ["a 20,000-character note of emoji", { ciphertext: encodeNote("😍") }],
    ["a 20,000-character note of escaped characters", { ciphertext: encodeNote("\u0001") }],
  ])("stores a record with %s unchanged", async (_description, fields) => {
    const record = createRecord(fields);

    expect(await client.pushRecords([record])).toMatchObject({ acceptedIds: [record.id], winners: [] });
    expect(await client.pullAllRecords()).toEqual([record]);
  });

  it("replaces a record with a newer one", async () => {
    const original = createRecord({ updatedAt: 1000 });
    const edited = createRecord({ id: original.id, updatedAt: 1001 });
    await client.pushRecords([original]);

    await client.pushRecords([edited]);

    expect(await client.pullAllRecords()).toEqual([edited]);
  });

  it.each([
    ["an older", 999],
    ["an equal", 1000],
  ])("answers %s updatedAt with the stored copy, and accepts the rest", async (_description, updatedAt) => {
    const stored = createRecord({ updatedAt: 1000 });
    const unrelated = createRecord();
    await client.pushRecords([stored]);

    const response = await client.pushRecords([createRecord({ id: stored.id, updatedAt }), unrelated]);

    expect(response).toMatchObject({ acceptedIds: [unrelated.id], winners: [stored] });
    expect(await client.pullAllRecords()).toEqual([stored, unrelated]);
  });

  it("acknowledges a push repeated after a lost response without a new change", async () => {
    const records = [createRecord(), createTombstone()];
    const firstResponse = await client.pushRecords(records);
    const { cursor } = await client.pullPage();

    expect(await client.pushRecords(records)).toEqual(firstResponse);
    expect(await client.pullPage({ since: cursor })).toMatchObject({ records: [], cursor });
  });

  it("bounds the winners by bytes and acknowledges none of the remaining records", async () => {
    const fittingCount = MAX_PAGE_CIPHERTEXT_BYTES / MAX_CIPHERTEXT_BYTES;
    const stored = createRecords(fittingCount + 1, MAX_CIPHERTEXT_BYTES);
    await client.pushRecords(stored);

    const response = await client.pushRecords(stored.map(({ id }) => createRecord({ id, updatedAt: 1 })));

    expect(response.winners).toHaveLength(fittingCount);
    expect(response.acceptedIds).toEqual([]);
  });

  it("keeps the newest of concurrent writes to one record", async () => {
    const { id } = createRecord();
    const versions = [3, 9, 1, 7, 5, 8, 2].map((updatedAt) => createRecord({ id, updatedAt }));

    await Promise.all(versions.map((version) => client.pushRecords([version])));

    expect(await client.pullAllRecords()).toEqual([versions[1]]);
  });

  it.each([
    ["an upper-case id", { id: "0A000000-0000-4000-8000-000000000000" }],
    ["an empty type", { type: "" }],
    ["a fractional updatedAt", { updatedAt: 1.5 }],
    ["a negative updatedAt", { updatedAt: -1 }],
    ["ciphertext that is not base64", { ciphertext: "not base64!" }],
    ["a line break in its ciphertext", { ciphertext: "AAAA\r\n\r\nAAAA" }],
    ["oversized ciphertext", { ciphertext: createCiphertext(MAX_CIPHERTEXT_BYTES + 3) }],
    ["neither ciphertext nor deletedAt", { ciphertext: null }],
  ])("stores nothing of a batch in which a record has %s", async (_description, fields) => {
    const records = [createRecord(), createRecord(fields)];

    expect(await client.send("POST", "/sync/push", { records })).toEqual(matchError("invalid_request"));
    expect(await client.pullAllRecords()).toEqual([]);
  });

  it.each([
    ["a duplicate id", { records: Array(2).fill(createRecord()) }],
    ["too many records", { records: createRecords(MAX_PUSH_RECORD_COUNT + 1) }],
    ["truncated JSON", '{"records":['],
    ["deeply nested JSON", `{"records":${"[".repeat(50_000)}${"]".repeat(50_000)}}`],
    ["no content", undefined],
  ])("refuses a body with %s", async (_description, body) => {
    expect(await client.send("POST", "/sync/push", body)).toEqual(matchError("invalid_request"));
  });

  it.each([0, MAX_PUSH_RECORD_COUNT])("accepts a batch of %i records", async (recordCount) => {
    const { acceptedIds } = await client.pushRecords(createRecords(recordCount));

    expect(acceptedIds).toHaveLength(recordCount);
  });

  it("refuses records beyond the quota until tombstones free it", async () => {
    const stored = createRecords(12, RECORD_QUOTA_BYTES / 20);
    const records = createRecords(12, RECORD_QUOTA_BYTES / 20);
    await client.pushRecords(stored);

    expect(await client.send("POST", "/sync/push", { records })).toEqual(matchError("quota_exceeded"));

    await client.pushRecords(stored.map(({ id }) => createTombstone({ id })));
    expect(await client.send("POST", "/sync/push", { records })).toMatchObject({ status: 200 });
  });
});
