import { beforeEach, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import { createRecord, createWrappedYearBody, matchError } from "../support/factories";

describeContract(({ sendRequest }) => {
  let client: ApiClient;
  beforeEach(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  it("saves the first copy of a year", async () => {
    const body = createWrappedYearBody();

    expect(await client.send("PUT", "/wrapped/2025", body)).toEqual({
      status: 201,
      body: { ...body, year: 2025 },
    });
  });

  it("answers a second copy with 409 and the stored one", async () => {
    const firstBody = createWrappedYearBody();
    await client.send("PUT", "/wrapped/2025", firstBody);

    const response = await client.send("PUT", "/wrapped/2025", createWrappedYearBody());

    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: "wrapped_year_exists" }, stored: { ...firstBody, year: 2025 } },
    });
  });

  it("saves exactly one of several concurrent copies", async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => client.send("PUT", "/wrapped/2025", createWrappedYearBody())),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409, 409]);
  });

  it("delivers a saved year by pull, in sequence with the records", async () => {
    const [earlier, later] = [createRecord(), createRecord()];
    const body = createWrappedYearBody();
    await client.pushRecords([earlier]);
    await client.send("PUT", "/wrapped/2025", body);
    await client.pushRecords([later]);

    expect(await client.pullAllPages({ limit: 1 })).toMatchObject([
      { records: [earlier], wrappedYears: [] },
      { records: [], wrappedYears: [{ ...body, year: 2025 }] },
      { records: [later], wrappedYears: [] },
    ]);
  });

  it.each(["last", "2025.5", "10000"])("refuses the year %s", async (year) => {
    const response = await client.send("PUT", `/wrapped/${year}`, createWrappedYearBody());

    expect(response).toEqual(matchError("invalid_request"));
  });
});
