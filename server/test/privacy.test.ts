import { afterAll, beforeEach, expect, it, onTestFinished } from "vitest";

import { buildApp } from "../src/app";
import { createRegisteredClient, type ApiClient } from "./support/api-client";
import { createBytes, createRecord, createWrappedYearBody } from "./support/factories";
import { startTestServer } from "./support/test-server";

// Also valid as a media key and as base64.
const PRIVATE_TEXT = "WalnutStreet";

const { config, pool, sendRequest, logLines, listStoredFiles, dumpDatabase, close } = await startTestServer({
  LOG_LEVEL: "debug",
});
afterAll(close);

let client: ApiClient;
beforeEach(async () => {
  logLines.length = 0;
  client = await createRegisteredClient(sendRequest);
});

it("logs the method and route pattern of a request", async () => {
  await client.send("GET", "/media/photo");

  expect(logLines.join("")).toContain('"req":{"method":"GET","route":"/media/:key"}');
});

it.each([
  ["a query string", "GET", `/sync/pull?q=${PRIVATE_TEXT}`, undefined],
  ["an invalid query string", "GET", `/sync/pull?since=${PRIVATE_TEXT}`, undefined],
  ["the URL of an unknown route", "GET", `/${PRIVATE_TEXT}?q=${PRIVATE_TEXT}`, undefined],
  ["a malformed URL", "GET", `/media/%E0${PRIVATE_TEXT}`, undefined],
  ["a media key", "GET", `/media/${PRIVATE_TEXT}`, undefined],
  ["a body", "POST", "/sync/push", { records: [createRecord({ ciphertext: PRIVATE_TEXT })] }],
  ["a malformed body", "POST", "/sync/push", PRIVATE_TEXT],
])("does not log %s", async (_description, method, url, body) => {
  await client.send(method, url, body);

  expect(logLines.join("")).not.toContain(PRIVATE_TEXT);
});

it("does not log the row values or the query string that an error quotes", async () => {
  const app = await buildApp({ config, pool, logStream: { write: (line) => logLines.push(line) } });
  onTestFinished(() => app.close());
  const options = { config: { access: "public" } } as const;
  app.get("/failed-insert", options, () =>
    pool.query("INSERT INTO passkeys (id) VALUES ($1)", [PRIVATE_TEXT]),
  );
  app.get("/quoted-url", options, (request) => Promise.reject(new Error(`Cannot serve ${request.url}`)));

  await app.inject("/failed-insert");
  await app.inject(`/quoted-url?q=${PRIVATE_TEXT}`);

  expect(logLines.filter((line) => line.includes("request failed"))).toHaveLength(2);
  expect(logLines.join("")).not.toContain(PRIVATE_TEXT);
});

it("keeps tokens and client addresses out of the logs and the database", async () => {
  const { token } = await client.logIn();
  await client.verifySecret();

  const storedText = logLines.join("") + (await dumpDatabase());

  for (const secret of [token, client.recoveryToken, "127.0.0.1"]) {
    expect(storedText).not.toContain(secret);
    expect(storedText).not.toContain(Buffer.from(secret).toString("hex"));
  }
});

it("keeps no row and no file of a deleted account", async () => {
  const { accountId } = await client.getAccount();
  await client.pushRecords([createRecord()]);
  await client.send("PUT", "/wrapped/2025", createWrappedYearBody());
  await client.uploadMedia("photo", createBytes());
  await client.createRegistrationBody("recovery");
  expect(await dumpDatabase()).toContain(accountId);

  await client.send("DELETE", "/account");

  expect(await dumpDatabase()).not.toContain(accountId);
  expect(listStoredFiles()).toEqual([]);
});
