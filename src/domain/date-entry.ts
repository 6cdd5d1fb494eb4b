import { z } from "zod";

import { idSchema, notesSchema, scoreSchema, timestampSchema, utcOffsetSchema } from "./fields";

export const dateEntryFieldsSchema = z.object({
  profileId: idSchema,
  startAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  placeId: idSchema.nullable(),
  notes: notesSchema,
  rating: scoreSchema.nullable(),
  status: z.enum(["planned", "done", "cancelled"]),
  createdAt: timestampSchema,
});

export type DateEntryFields = z.infer<typeof dateEntryFieldsSchema>;
export type DateEntry = DateEntryFields & { id: string };
