import { z } from "zod";

export const MAX_NOTES_LENGTH = 20_000;

export const idSchema = z.guid();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();

/** Minutes east of UTC: -480 in Los Angeles in winter. */
export const utcOffsetSchema = z.int().min(-1080).max(1080);

export const zonedTimeSchema = z.object({ timestamp: timestampSchema, utcOffsetMinutes: utcOffsetSchema });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const MAX_SCORE = 10;
export const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const notesSchema = z.string().max(MAX_NOTES_LENGTH, "Notes can hold up to 20,000 characters.");

/** Returns a schema for trimmed text of 1 to `maxLength` characters. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z.string().trim().min(1, emptyMessage).max(maxLength, `Keep it to ${maxLength} characters.`);
}
