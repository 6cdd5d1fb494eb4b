import { z } from "zod";

import { createRequiredTextSchema, idSchema, timestampSchema } from "./fields";

export const reminderFieldsSchema = z.object({
  profileId: idSchema.nullable(),
  dateId: idSchema.nullable(),
  title: createRequiredTextSchema(120, "Add a title."),
  fireAt: timestampSchema,
  /** Set on the reminder that follows its date: it fires this many minutes before the date starts. */
  leadMinutes: z.int().min(0).nullable(),
  done: z.boolean(),
});

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;
export type Reminder = ReminderFields & { id: string };
