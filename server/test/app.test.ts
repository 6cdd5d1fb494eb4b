import { readFile } from "node:fs/promises";

import { MAX_JSON_BODY_BYTES, MAX_PUSH_BODY_BYTES } from "@fondly/api-contract";
import type { InjectOptions } from "fastify";
import { afterAll, expect, it, onTestFinished } from "vitest";

import { buildApp } from "../src/app";
import { createPool } from "../src/database";
import { createRecord, matchError } from "./support/factories";
import { createSessionHeaders, createTestApp } from "./support/test-app";

const PREVIEW_ORIGIN = "http://localhost:8082";

const { app, config, pool, close } = await createTestApp();
afterAll(close);
await app.ready();
const headers = await createSessionHeaders(app);

async function buildSecondApp(options: Partial<Parameters<typeof buildApp>[0]> = {}) {
  const secondApp = await buildApp({ config, pool, logStream: { write: () => undefined }, ...options });
  onTestFinished(() => secondApp.close());
  return secondApp;
}

async function injectRequest(options: InjectOptions, targetApp = app) {
  const response = await targetApp.inject(options);
  return { status: response.statusCode, body: response.json() };
}

const privateRoutes = Object.entries(app.swagger().paths ?? {})
  .filter(([url]) => !/^\/(auth|health|\.well-known)\b/.test(url))
  .flatMap(([url, operations]) =>
    (["get", "head", "post", "put", "patch", "delete"] as const)
      .filter((method) => method in operations)
      .map((method) => ({ method, url })),
  );

it.each(privateRoutes)("requires a session for $method $url", async (route) => {
  const anonymousResponse = await app.inject(route);
  const unknownTokenResponse = await app.inject({ ...route, headers: { authorization: "Bearer unknown" } });

  expect([anonymousResponse.statusCode, unknownTokenResponse.statusCode]).toEqual([401, 401]);
});

it("requires a session on a route that declares no access level", async () => {
  const secondApp = await buildSecondApp();
  secondApp.get("/new-route", async () => ({}));

  expect(await injectRequest({ url: "/new-route" }, secondApp)).toEqual(matchError("unauthorized"));
});

it("matches openapi.json, which `npm run openapi -w server` regenerates", async () => {
  const document = JSON.parse(await readFile(new URL("../openapi.json", import.meta.url), "utf8"));

  expect(app.swagger()).toEqual(document);
});

it("is healthy when PostgreSQL answers", async () => {
  expect(await injectRequest({ url: "/health" })).toEqual({ status: 200, body: { status: "ok" } });
});

it("is unhealthy when PostgreSQL does not answer", async () => {
  const closedPool = createPool(config);
  await closedPool.end();
  const secondApp = await buildSecondApp({ pool: closedPool });

  expect(await injectRequest({ url: "/health" }, secondApp)).toEqual(matchError("service_unavailable"));
});

it("hides the message of an unexpected error", async () => {
  const secondApp = await buildSecondApp();
  secondApp.get("/failure", { config: { access: "public" } }, () => pool.query("SELECT FROM missing_table"));

  expect(await injectRequest({ url: "/failure" }, secondApp)).toEqual({
    status: 500,
    body: { error: { code: "internal_error", message: "Internal server error" } },
  });
});

it("answers an unknown route in the error shape", async () => {
  expect(await injectRequest({ url: "/unknown" })).toEqual(matchError("not_found"));
});

it("names the invalid field of a request", async () => {
  const payload = { records: [createRecord(), createRecord({ updatedAt: -1 })] };

  const { body } = await injectRequest({ method: "POST", url: "/sync/push", headers, payload });

  expect(body.error.message).toMatch(/^body\/records\/1\/updatedAt: /);
});

it.each([
  ["/sync/push", MAX_PUSH_BODY_BYTES],
  ["/auth/login/verify", MAX_JSON_BODY_BYTES],
])("refuses a body for %s above %i bytes", async (url, maxBytes) => {
  const payload = { padding: "a".repeat(maxBytes) };

  expect(await injectRequest({ method: "POST", url, headers, payload })).toEqual(
    matchError("payload_too_large"),
  );
});

it.each(["application/json", "application/x-www-form-urlencoded"])(
  "accepts an empty POST labelled %s",
  async (contentType) => {
    const response = await app.inject({
      method: "POST",
      url: "/auth/login/options",
      headers: { "content-type": contentType },
    });

    expect(response.statusCode).toBe(200);
  },
);

it("forbids caching and content sniffing", async () => {
  const response = await app.inject({ url: "/sync/pull", headers });

  expect(response.headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
  });
});

it("allows no browser origin by default", async () => {
  const response = await app.inject({ url: "/health", headers: { origin: PREVIEW_ORIGIN } });

  expect(response.headers).not.toHaveProperty("access-control-allow-origin");
});

it("answers the preflight request of a configured browser origin", async () => {
  const secondApp = await buildSecondApp({ config: { ...config, BROWSER_ORIGINS: [PREVIEW_ORIGIN] } });

  const response = await secondApp.inject({
    method: "OPTIONS",
    url: "/account",
    headers: {
      origin: PREVIEW_ORIGIN,
      "access-control-request-method": "DELETE",
      "access-control-request-headers": "authorization",
    },
  });

  expect(response.statusCode).toBe(204);
  expect(response.headers).toMatchObject({
    "access-control-allow-origin": PREVIEW_ORIGIN,
    "access-control-allow-methods": expect.stringContaining("DELETE"),
    "access-control-allow-headers": "authorization",
  });
});
