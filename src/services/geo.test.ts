import { ELM_AVENUE, MAPLE_STREET } from "@test/factories/addresses";
import { FIXED_ROUTE, FIXED_SUGGESTIONS } from "@test/fakes/geo";
import { createFakeServices } from "@test/fakes/services";

import { createGeo } from "./geo";

function createGeoWithResponse(status: number, body: unknown) {
  const { apiClient, network } = createFakeServices();
  const queries: Record<string, string>[] = [];
  network.interceptRequest = ({ url }) => {
    queries.push(Object.fromEntries(new URL(url).searchParams));
    return { status, body };
  };
  return { geo: createGeo(apiClient), queries };
}

it.each([
  [MAPLE_STREET, { q: "Fish & Chips #1", near: "41.3,-77.8" }],
  [null, { q: "Fish & Chips #1" }],
])("sends the text with at most a coarse position (near: %j)", async (near, expectedQuery) => {
  const { geo, queries } = createGeoWithResponse(200, { suggestions: FIXED_SUGGESTIONS });

  expect(await geo.suggestAddresses("Fish & Chips #1", near)).toEqual(FIXED_SUGGESTIONS);
  expect(queries).toEqual([expectedQuery]);
});

it("sends only coordinates for a route", async () => {
  const { geo, queries } = createGeoWithResponse(200, FIXED_ROUTE);

  expect(await geo.findRoute(MAPLE_STREET, ELM_AVENUE)).toEqual(FIXED_ROUTE);
  expect(queries).toEqual([{ from: "41.264570,-77.782010", to: "41.247030,-77.761720" }]);
});

it.each(["no_route", "routing_unavailable"])("returns null for the code %s", async (code) => {
  const { geo } = createGeoWithResponse(404, { error: { code, message: "" } });

  expect(await geo.findRoute(MAPLE_STREET, ELM_AVENUE)).toBeNull();
});

it.each([
  [404, "<h1>Not found</h1>"],
  [200, "<h1>Sign in to this Wi-Fi network</h1>"],
  [500, { error: { code: "internal_error", message: "" } }],
])("rejects for status %d with the body %j", async (status, body) => {
  const { geo } = createGeoWithResponse(status, body);

  await expect(geo.findRoute(MAPLE_STREET, ELM_AVENUE)).rejects.toThrow();
});
