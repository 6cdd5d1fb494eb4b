import { z } from "zod";

import { errorResponseSchema } from "./errors";
import { ciphertextSchema, timestampSchema } from "./primitives";

const MIN_YEAR = 1;
const MAX_YEAR = 9999;

export const wrappedYearParamsSchema = z.object({
  year: z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR),
});

/** Body of `PUT /wrapped/:year`. */
export const wrappedYearRequestSchema = z.object({ savedAt: timestampSchema, ciphertext: ciphertextSchema });

/** A saved year: the 201 response of `PUT /wrapped/:year`, and an item of a pull page. */
export const encryptedWrappedYearSchema = wrappedYearRequestSchema.extend({
  year: z.int().min(MIN_YEAR).max(MAX_YEAR),
});
export type EncryptedWrappedYear = z.infer<typeof encryptedWrappedYearSchema>;

/** The 409 response of `PUT /wrapped/:year`. The first copy of a year is permanent. */
export const wrappedYearConflictSchema = errorResponseSchema.extend({ stored: encryptedWrappedYearSchema });
