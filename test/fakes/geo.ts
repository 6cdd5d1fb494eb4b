import { type GeoRoute, type GeoSuggestion, normalizeAddressText } from "@fondly/api-contract";

import type { Geo } from "@/services/geo";

export const FIXED_ROUTE: GeoRoute = { driveKm: 8.4, driveMinutes: 14 };

export const FIXED_SUGGESTIONS: GeoSuggestion[] = [
  {
    kind: "address",
    name: "210 Walnut Street",
    detail: "Alderbrook, Pennsylvania, 17799",
    address: "210 Walnut Street, Alderbrook, 17799",
    lat: 41.25737,
    lng: -77.7567,
  },
  {
    kind: "venue",
    name: "Riviera Wine Bar",
    detail: "18 Station Road, Alderbrook",
    address: "18 Station Road, Alderbrook, 17799",
    lat: 41.25018,
    lng: -77.74333,
  },
];

export function createFakeGeo() {
  const suggestAddresses: Geo["suggestAddresses"] = async (text) =>
    FIXED_SUGGESTIONS.filter(({ name }) => normalizeAddressText(name).includes(normalizeAddressText(text)));
  const findRoute: Geo["findRoute"] = async () => FIXED_ROUTE;
  return { suggestAddresses: jest.fn(suggestAddresses), findRoute: jest.fn(findRoute) };
}
