import { z } from "zod";

import { idSchema, timestampSchema, utcOffsetSchema } from "./fields";

export const earnedBadgeFieldsSchema = z.object({
  code: z.string(),
  earnedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  sourceDateId: idSchema.nullable(),
});

export type EarnedBadge = z.infer<typeof earnedBadgeFieldsSchema>;
