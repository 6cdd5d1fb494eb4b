import { MAX_CIPHERTEXT_BYTES, MAX_PAGE_CIPHERTEXT_BYTES, MAX_PULL_ITEM_COUNT } from "@fondly/api-contract";
import { beforeEach, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import { createRecord, createRecords, matchError } from "../support/factories";

describeContract(({ sendRequest, changeEpoch }) => {
  let client: ApiClient;
  beforeEach(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  it("returns an empty final page for a new account", async () => {
    expect(await client.pullPage()).toMatchObject({
      records: [],
      wrappedYears: [],
      cursor: 0,
      hasMore: false,
    });
  });

  it("delivers an offline edit that is older than the previous pull", async () => {
    await client.pushRecords([createRecord({ updatedAt: Date.UTC(2026, 0, 1, 10, 5) })]);
    const { cursor } = await client.pullPage();
    const offlineEdit = createRecord({ updatedAt: Date.UTC(2026, 0, 1, 10, 0) });

    await client.pushRecords([offlineEdit]);

    expect(await client.pullPage({ since: cursor })).toMatchObject({ records: [offlineEdit] });
  });

  it("pages by count, in the order of arrival", async () => {
    const records = createRecords(4);
    await client.pushRecords(records);

    const pages = await client.pullAllPages({ limit: 2 });

    expect(pages.map((page) => page.records)).toEqual([records.slice(0, 2), records.slice(2)]);
  });

  it("pages by bytes", async () => {
    const fittingCount = MAX_PAGE_CIPHERTEXT_BYTES / MAX_CIPHERTEXT_BYTES;
    await client.pushRecords(createRecords(fittingCount + 2, MAX_CIPHERTEXT_BYTES));

    const pages = await client.pullAllPages();

    expect(pages.map((page) => page.records.length)).toEqual([fittingCount, 2]);
  });

  it("delivers a record again when it changes between two pages", async () => {
    const [first, second] = [createRecord(), createRecord()];
    const edited = createRecord({ id: first.id, updatedAt: 2000 });
    await client.pushRecords([first, second]);
    const { cursor } = await client.pullPage({ limit: 1 });

    await client.pushRecords([edited]);

    expect(await client.pullPage({ since: cursor })).toMatchObject({ records: [second, edited] });
  });

  it("keeps the epoch for a device that is up to date", async () => {
    const { epoch } = await client.pushRecords([createRecord()]);
    const { cursor } = await client.pullPage();

    expect(await client.pullPage({ since: cursor, epoch })).toMatchObject({ epoch });
  });

  it("reports a new epoch on push and pull after a restore", async () => {
    const { epoch: previousEpoch } = await client.pullPage();

    await changeEpoch();

    const { epoch } = await client.pullPage();
    expect(epoch).not.toBe(previousEpoch);
    expect(await client.pushRecords([])).toMatchObject({ epoch });
  });

  it("starts one new epoch when devices hold cursors that it never issued", async () => {
    const { epoch: previousEpoch } = await client.pullPage();

    const { epoch } = await client.pullPage({ since: 50, epoch: previousEpoch });

    expect(epoch).not.toBe(previousEpoch);
    expect(await client.pullPage({ since: 60, epoch: previousEpoch })).toMatchObject({ epoch });
  });

  it.each([
    "since=-1",
    "since=2026-01-01",
    "since=1e30",
    "limit=0",
    `limit=${MAX_PULL_ITEM_COUNT + 1}`,
    "epoch=1",
  ])("refuses the query %s", async (query) => {
    expect(await client.send("GET", `/sync/pull?${query}`)).toEqual(matchError("invalid_request"));
  });
});
