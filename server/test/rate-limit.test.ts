import type { InjectOptions } from "fastify";
import { afterAll, beforeEach, expect, it, onTestFinished } from "vitest";

import { buildApp } from "../src/app";
import { createSessionHeaders, createTestApp } from "./support/test-app";

const PROXY_ADDRESS = "192.0.2.1";
const WINDOW_MS = 60_000;
const ANONYMOUS_REQUEST = { method: "POST", url: "/auth/login/options" } as const;

const { app, config, pool, clock, close } = await createTestApp({
  ANONYMOUS_REQUESTS_PER_MINUTE: "1",
  ACCOUNT_REQUESTS_PER_MINUTE: "2",
  TRUSTED_PROXIES: PROXY_ADDRESS,
  LOG_LEVEL: "silent",
});
afterAll(close);
beforeEach(() => {
  clock.now += WINDOW_MS;
});

async function collectStatuses(requests: InjectOptions[]) {
  const statuses = [];
  for (const request of requests) {
    statuses.push((await app.inject(request)).statusCode);
  }
  return statuses;
}

it("answers a request over the limit with the remaining delay", async () => {
  await app.inject(ANONYMOUS_REQUEST);
  clock.now += 15_000;

  const response = await app.inject(ANONYMOUS_REQUEST);

  expect(response.statusCode).toBe(429);
  expect(response.json().error.code).toBe("rate_limited");
  expect(response.headers["retry-after"]).toBe("45");
});

it("serves requests again in the next window", async () => {
  await collectStatuses([ANONYMOUS_REQUEST, ANONYMOUS_REQUEST]);

  clock.now += WINDOW_MS;

  expect(await collectStatuses([ANONYMOUS_REQUEST])).toEqual([200]);
});

it("limits each account on one address separately", async () => {
  const first = { url: "/account", headers: await createSessionHeaders(app) };
  const second = { url: "/account", headers: await createSessionHeaders(app) };

  expect(await collectStatuses([first, first, first, second])).toEqual([200, 200, 429, 200]);
});

it("counts unknown tokens against the address", async () => {
  const requests = ["first", "second"].map((token) => ({
    url: "/account",
    headers: { authorization: `Bearer ${token}` },
  }));

  expect(await collectStatuses(requests)).toEqual([401, 429]);
});

it.each([
  ["/unknown", [404, 429]],
  ["/health", [200, 200]],
])("answers two requests for %s with %j", async (url, expectedStatuses) => {
  expect(await collectStatuses([{ url }, { url }])).toEqual(expectedStatuses);
});

it("shares the count between instances", async () => {
  const secondApp = await buildApp({ config, pool, getTime: app.getTime });
  onTestFinished(() => secondApp.close());

  await secondApp.inject(ANONYMOUS_REQUEST);

  expect(await collectStatuses([ANONYMOUS_REQUEST])).toEqual([429]);
});

it.each([
  ["uses X-Forwarded-For from a trusted proxy", PROXY_ADDRESS, ["203.0.113.1", "203.0.113.2"], 200],
  ["ignores X-Forwarded-For from another peer", "192.0.2.2", ["203.0.113.1", "203.0.113.2"], 429],
  [
    "ignores addresses that the client prepends",
    PROXY_ADDRESS,
    ["203.0.113.1", "203.0.113.2, 203.0.113.1"],
    429,
  ],
  ["counts one IPv6 /64 network as one client", PROXY_ADDRESS, ["2001:db8::1", "2001:db8::2"], 429],
  ["separates IPv6 networks", PROXY_ADDRESS, ["2001:db8:0:1::1", "2001:db8:0:2::1"], 200],
  ["separates IPv4-mapped addresses", PROXY_ADDRESS, ["::ffff:203.0.113.1", "::ffff:203.0.113.2"], 200],
])("%s", async (_description, remoteAddress, forwardedAddresses, expectedStatus) => {
  const requests = forwardedAddresses.map((address) => ({
    ...ANONYMOUS_REQUEST,
    remoteAddress,
    headers: { "x-forwarded-for": address },
  }));

  expect(await collectStatuses(requests)).toEqual([200, expectedStatus]);
});
