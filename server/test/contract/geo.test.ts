import { beforeAll, expect, it } from "vitest";

import { createRegisteredClient, type ApiClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import { matchError } from "../support/factories";

describeContract(({ sendRequest }) => {
  let client: ApiClient;
  beforeAll(async () => {
    client = await createRegisteredClient(sendRequest);
  });

  it.each([
    ["/geo/suggest?q=walnut", { status: 200, body: { suggestions: [] } }],
    ["/geo/suggest?q=wa", matchError("invalid_request")],
    ["/geo/route?from=41.25,-77.75&to=41.26,-77.76", matchError("no_route")],
    ["/geo/route?from=91,0&to=0,0", matchError("invalid_request")],
  ])("answers %s without map data", async (url, expectedResponse) => {
    expect(await client.send("GET", url)).toEqual(expectedResponse);
  });
});
