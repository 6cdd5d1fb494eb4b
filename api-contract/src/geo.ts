import removeAccents from "remove-accents";
import { z } from "zod";

export const MIN_SUGGEST_QUERY_LENGTH = 3;
export const MAX_SUGGEST_QUERY_LENGTH = 200;
export const MAX_SUGGESTION_COUNT = 8;

/**
 * Returns `text` as lower-case words without accents or punctuation, separated by single spaces.
 * The server's index and the app's town list hold keys in this form: rebuild both after a change.
 */
export function normalizeAddressText(text: string): string {
  return removeAccents(
    text
      .replace(/['`´‘’ʻʼ]/g, "")
      .normalize("NFKD")
      .toLowerCase(),
  )
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();
}

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type GeoCoordinates = z.infer<typeof coordinatesSchema>;

// The exponent is allowed because JavaScript prints values below 0.000001 with one.
const DECIMAL_PATTERN = String.raw`\s*-?\d+(\.\d+)?(e-\d+)?\s*`;

const coordinatesParameterSchema = z
  .string()
  .regex(new RegExp(`^${DECIMAL_PATTERN},${DECIMAL_PATTERN}$`), "Expected lat,lng in decimal degrees")
  .transform((text) => {
    const [lat, lng] = text.split(",");
    return { lat: Number(lat), lng: Number(lng) };
  })
  .pipe(coordinatesSchema);

export const geoSuggestQuerySchema = z.object({
  q: z.string().trim().min(MIN_SUGGEST_QUERY_LENGTH).max(MAX_SUGGEST_QUERY_LENGTH),
  near: coordinatesParameterSchema.optional(),
});

const geoSuggestionSchema = coordinatesSchema.extend({
  kind: z
    .enum(["address", "street", "venue", "town"])
    .describe("A street keeps a typed house number that the map lacks, at an approximate position."),
  name: z.string().describe("First line of a list row: a street address, venue name or town name."),
  detail: z.string().describe("Second line of a list row: where the suggestion is."),
  address: z.string().describe("One-line address to save. A venue's address excludes its name."),
});
export type GeoSuggestion = z.infer<typeof geoSuggestionSchema>;

export const geoSuggestResponseSchema = z.object({
  suggestions: z.array(geoSuggestionSchema).max(MAX_SUGGESTION_COUNT),
});

export const geoRouteQuerySchema = z.object({
  from: coordinatesParameterSchema,
  to: coordinatesParameterSchema,
});

export const geoRouteResponseSchema = z.object({
  driveKm: z.number().nonnegative(),
  driveMinutes: z.int().nonnegative(),
});
export type GeoRoute = z.infer<typeof geoRouteResponseSchema>;
