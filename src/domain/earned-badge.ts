import { z } from "zod";

import { idSchema, timestampSchema, utcOffsetSchema } from "./fields";
import { getLocalDay, type LocalDay } from "./local-time";

export const earnedBadgeFieldsSchema = z.object({
  code: z.string(),
  earnedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  sourceDateId: idSchema.nullable(),
});

export type EarnedBadge = z.infer<typeof earnedBadgeFieldsSchema>;

export function getEarnedDay({ earnedAt, utcOffsetMinutes }: EarnedBadge): LocalDay {
  return getLocalDay({ timestamp: earnedAt, utcOffsetMinutes });
}
