import { z } from "zod";

import { createRequiredTextSchema } from "./fields";
import type { SettingDefinition } from "./setting";

export const RINGTONES = ["marimba", "chimes", "classic", "pulse"] as const;
export type Ringtone = (typeof RINGTONES)[number];

export const RINGTONE_NAMES: Record<Ringtone, string> = {
  marimba: "Marimba",
  chimes: "Chimes",
  classic: "Classic",
  pulse: "Pulse",
};

/** Holds the caller photo and the recording, inside the documents directory. */
export const CALL_FILE_DIRECTORY = "rescue-call";

/** Paths are relative to the documents directory. */
export const callChoicesSchema = z.object({
  callerName: createRequiredTextSchema(60, "Add the caller's name."),
  callerPhotoPath: z.string().nullable(),
  ringtone: z.enum(RINGTONES),
  delayMinutes: z.int().min(1),
  mode: z.enum(["audio", "silent"]),
  message: z.enum(["locked-out", "work-emergency", "recording"]),
  recording: z.object({ path: z.string(), durationMs: z.int().min(0) }).nullable(),
});

export type CallChoices = z.infer<typeof callChoicesSchema>;

export const CALL_CHOICES_SETTING: SettingDefinition<CallChoices> = {
  key: "rescueCallChoices",
  scope: "device",
  schema: callChoicesSchema,
  defaultValue: {
    callerName: "Mom",
    callerPhotoPath: null,
    ringtone: "marimba",
    delayMinutes: 5,
    mode: "audio",
    message: "locked-out",
    recording: null,
  },
};

export const callerSchema = callChoicesSchema.pick({ callerName: true, callerPhotoPath: true });
export type Caller = z.infer<typeof callerSchema>;
