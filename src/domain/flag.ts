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

type FlagFields = z.infer<typeof flagFieldsSchema>;
export type Flag = FlagFields & { id: string };
export type FlagKind = Flag["kind"];

export interface FlagFormValues extends Pick<Flag, "kind" | "text"> {
  noted: ZonedTime;
}

export function createFlagFormSchema(today: LocalDay): z.ZodType<FlagFormValues, FlagFormValues> {
  return z.object({
    kind: flagFieldsSchema.shape.kind,
    // A flag is one paragraph, but pasted text can hold line breaks.
    text: z
      .string()
      .overwrite((text) => text.replace(/\s+/g, " "))
      .pipe(flagFieldsSchema.shape.text),
    // A flag noted east of here can carry tomorrow's date although its instant has passed.
    noted: zonedTimeSchema.refine(
      ({ timestamp }) => getDeviceDay(timestamp) <= today,
      "Choose today or an earlier day.",
    ),
  });
}
