import { z } from "zod";

import type { SettingDefinition } from "./setting";

export const IS_ONBOARDED_SETTING: SettingDefinition<boolean> = {
  key: "isOnboarded",
  scope: "device",
  schema: z.boolean(),
  defaultValue: false,
};

const appearanceSchema = z.enum(["system", "light", "dark"]);
export type Appearance = z.infer<typeof appearanceSchema>;

export const APPEARANCE_SETTING: SettingDefinition<Appearance> = {
  key: "appearance",
  scope: "device",
  schema: appearanceSchema,
  defaultValue: "system",
};
