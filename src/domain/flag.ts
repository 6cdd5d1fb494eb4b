import { z } from "zod";

import { createRequiredTextSchema, idSchema, timestampSchema, utcOffsetSchema } from "./fields";

export const flagFieldsSchema = z.object({
  profileId: idSchema,
  kind: z.enum(["red", "green"]),
  text: createRequiredTextSchema(120, "Write what you noticed."),
  notedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
});

export type FlagFields = z.infer<typeof flagFieldsSchema>;
export type Flag = FlagFields & { id: string };
export type FlagKind = Flag["kind"];
