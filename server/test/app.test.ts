import { afterAll, expect, it } from "vitest";

import { createSessionHeaders, createTestApp } from "./support/test-app";

const { app, close } = await createTestApp();
app.get("/new-route", async () => ({ isReached: true }));
afterAll(close);

it("requires a session on a route that declares no access level", async () => {
  const response = await app.inject("/new-route");

  expect(response.statusCode).toBe(401);
});

it("serves that route to a session", async () => {
  const response = await app.inject({ url: "/new-route", headers: await createSessionHeaders(app) });

  expect(response.json()).toEqual({ isReached: true });
});
