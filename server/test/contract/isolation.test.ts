import { DELETION_RETENTION_MS } from "@fondly/api-contract";
import { beforeEach, expect, it } from "vitest";

import { ApiClient, createRegisteredClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import {
  createBytes,
  createCiphertext,
  createRecord,
  createTombstone,
  createWrappedYearBody,
} from "../support/factories";

describeContract(({ sendRequest, clock, runPurge }) => {
  const { id } = createRecord();
  let owner: ApiClient;
  let otherClient: ApiClient;

  beforeEach(async () => {
    owner = new ApiClient(sendRequest);
    await owner.register(createCiphertext());
    await owner.pushRecords([createRecord({ id, updatedAt: 1000 })]);
    await owner.send("PUT", "/wrapped/2025", createWrappedYearBody());
    await owner.uploadMedia("photo", createBytes(), id);
    otherClient = await createRegisteredClient(sendRequest);
  });

  async function readOwnerData() {
    return {
      account: await owner.getAccount(),
      page: await owner.pullPage(),
      photo: await owner.send("GET", "/media/photo"),
      wrappedSecret: (await owner.createSecondDevice().logIn()).wrappedSecret,
    };
  }

  it("pulls nothing of another account", async () => {
    expect(await otherClient.pullPage()).toMatchObject({ records: [], wrappedYears: [] });
  });

  it("never returns another account's record as a winner", async () => {
    const stored = createRecord({ id, updatedAt: 2 });
    await otherClient.pushRecords([stored]);

    const { winners } = await otherClient.pushRecords([createRecord({ id, updatedAt: 1 })]);

    expect(winners).toEqual([stored]);
  });

  it("never returns another account's saved year as a conflict", async () => {
    expect(await otherClient.send("PUT", "/wrapped/2025", createWrappedYearBody())).toMatchObject({
      status: 201,
    });
  });

  it.each(["GET", "HEAD"])("answers %s for another account's media key with 404", async (method) => {
    expect(await otherClient.send(method, "/media/photo")).toMatchObject({ status: 404 });
  });

  it("does not list another account's media key in a lookup", async () => {
    const response = await otherClient.send("POST", "/media/lookup", { keys: ["photo"] });

    expect(response.body).toEqual({ storedKeys: [] });
  });

  it("does not treat another account's media key as a duplicate", async () => {
    expect(await otherClient.uploadMedia("photo", createBytes(), id)).toMatchObject({ status: 201 });
  });

  it("does not count another account's media", async () => {
    expect(await otherClient.getAccount()).toMatchObject({ mediaBytes: 0 });
  });

  it.each<[string, () => Promise<unknown>]>([
    ["pushes the same id", () => otherClient.pushRecords([createRecord({ id, updatedAt: 2000 })])],
    ["pushes a tombstone for the same id", () => otherClient.pushRecords([createTombstone({ id })])],
    [
      "pulls with its epoch",
      async () => otherClient.pullPage({ since: 99, epoch: (await owner.pullPage()).epoch }),
    ],
    ["saves the same year", () => otherClient.send("PUT", "/wrapped/2025", createWrappedYearBody())],
    ["uploads the same key", () => otherClient.uploadMedia("photo", createBytes(), id)],
    [
      "stores a wrapped secret",
      () => otherClient.send("PUT", "/account/wrapped-secret", { wrappedSecret: "AAAA" }),
    ],
    ["recovers", () => otherClient.recover()],
    ["logs out", () => otherClient.send("POST", "/auth/logout")],
    ["is deleted", () => otherClient.send("DELETE", "/account")],
    [
      "has the same id purged",
      async () => {
        await otherClient.pushRecords([createRecord({ id, updatedAt: 2000, deletedAt: 2000 })]);
        clock.now += DELETION_RETENTION_MS;
        await runPurge();
      },
    ],
  ])("changes nothing of an account when another one %s", async (_description, runAction) => {
    const expectedData = await readOwnerData();

    await runAction();

    expect(await readOwnerData()).toEqual(expectedData);
  });
});
