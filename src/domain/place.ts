import { z } from "zod";

import { createRequiredTextSchema, latitudeSchema, longitudeSchema } from "./fields";
import { normalizeSearchText } from "./search";

export const placeFieldsSchema = z.object({
  name: createRequiredTextSchema(200, "Add a place."),
  /** Empty for a place that is only a name. */
  address: z.string(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
});

export type PlaceFields = z.infer<typeof placeFieldsSchema>;

/** Rows with equal keys are one place. Two devices can each create a row for it. */
export function getPlaceKey({ name, address }: Pick<PlaceFields, "name" | "address">): string {
  return `${normalizeSearchText(name)}\n${normalizeSearchText(address)}`;
}
