import { z } from "zod";

import {
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
  utcOffsetSchema,
  zonedTimeSchema,
} from "./fields";
import { getDeviceDay, type LocalDay, type ZonedTime } from "./local-time";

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

export interface FlagFormValues extends Pick<Flag, "kind" | "text"> {
  noted: ZonedTime;
}

export function createFlagFormSchema(today: LocalDay): z.ZodType<FlagFormValues, FlagFormValues> {
  return flagFieldsSchema.pick({ kind: true, text: true }).extend({
    // A flag noted east of here can carry tomorrow's date although its instant has passed.
    noted: zonedTimeSchema.refine(
      ({ timestamp }) => getDeviceDay(timestamp) <= today,
      "Choose today or an earlier day.",
    ),
  });
}
