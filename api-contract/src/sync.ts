import { z } from "zod";

import { MAX_PULL_ITEM_COUNT, MAX_PUSH_RECORD_COUNT } from "./limits";
import { ciphertextSchema, timestampSchema, uuidSchema } from "./primitives";
import { encryptedWrappedYearSchema } from "./wrapped";

export const syncRecordSchema = z.object({
  /** Unique in the account, across all types. */
  id: uuidSchema,
  /** An open string, so that the types of a newer app pass through. */
  type: z.string().regex(/^[A-Za-z0-9_.-]{1,64}$/),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  /** Null in a tombstone. Only a write with a newer `updatedAt` than the tombstone's revives the record. */
  ciphertext: ciphertextSchema.nullable(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** In a response, decryption checks `ciphertext`, so that a malformed one affects only its own record. */
const storedRecordSchema = syncRecordSchema.extend({ ciphertext: z.string().nullable() });

/** Body of `POST /sync/push`. The batch is applied in one transaction. */
export const pushRequestSchema = z.object({
  records: z
    .array(syncRecordSchema)
    .max(MAX_PUSH_RECORD_COUNT)
    .refine(
      (records) => records.every((record) => record.ciphertext !== null || record.deletedAt !== null),
      "A record with a null ciphertext must have a deletedAt",
    )
    .refine(
      (records) => new Set(records.map((record) => record.id)).size === records.length,
      "Each id must occur once in a batch",
    ),
});

/** A record in neither list lost to a winner that did not fit in this response: keep it dirty and push again. */
export const pushResponseSchema = z.object({
  epoch: uuidSchema,
  /** Records that the server now holds exactly as sent, including those of a repeated request. */
  acceptedIds: z.array(uuidSchema),
  /** The stored copies of rejected records. Their `updatedAt` is newer than or equal to the pushed one. */
  winners: z.array(storedRecordSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** Query of `GET /sync/pull`. */
export const pullQuerySchema = z.object({
  /** The `cursor` of the previous page, or 0. */
  since: z.coerce.number().int().min(0).default(0),
  /** The `epoch` of the previous page. With it, the server detects its own rollback and starts a new epoch. */
  epoch: uuidSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_ITEM_COUNT).default(MAX_PULL_ITEM_COUNT),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  /** When it differs from the stored epoch, discard this page, zero the cursor and requeue everything. */
  epoch: uuidSchema,
  records: z.array(storedRecordSchema),
  wrappedYears: z.array(encryptedWrappedYearSchema),
  cursor: z.int().min(0),
  hasMore: z.boolean(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
