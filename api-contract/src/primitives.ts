import { z } from "zod";

import { MAX_CIPHERTEXT_BYTES } from "./limits";

/** The largest time value of a JavaScript `Date`. */
export const MAX_TIMESTAMP = 8_640_000_000_000_000;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** A UUID of any version. Lower case only: an id is authenticated data, so it must come back unchanged. */
export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lower-case UUID");

/** Padded base64 in the standard alphabet. */
export const ciphertextSchema = z
  .base64()
  .min(4)
  .max(4 * Math.ceil(MAX_CIPHERTEXT_BYTES / 3));

export const emptyResponseSchema = z.undefined().describe("No content");
