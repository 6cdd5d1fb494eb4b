import type { GeoCoordinates } from "@fondly/api-contract";
import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "./fields";
import type { SettingDefinition } from "./setting";

const MAX_ADDRESS_LENGTH = 300;

/** The coordinates are null for text that was typed without choosing a suggestion. */
export const addressValueSchema = z.object({
  address: z.string().trim().max(MAX_ADDRESS_LENGTH, `Keep it to ${MAX_ADDRESS_LENGTH} characters.`),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

export type AddressValue = z.infer<typeof addressValueSchema>;

/** One row, so that a sync cannot combine one device's text with another device's coordinates. */
export const HOME_ADDRESS_SETTING: SettingDefinition<AddressValue> = {
  key: "homeAddress",
  scope: "synced",
  schema: addressValueSchema,
  defaultValue: { address: "", lat: null, lng: null },
};

export function getCoordinates({ lat, lng }: Pick<AddressValue, "lat" | "lng">): GeoCoordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns "41.25737 -77.75670". */
export function formatCoordinates({ lat, lng }: GeoCoordinates): string {
  return `${lat.toFixed(5)} ${lng.toFixed(5)}`;
}
