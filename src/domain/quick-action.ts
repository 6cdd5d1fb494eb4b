import { z } from "zod";

import type { SettingDefinition } from "./setting";

/** Anyone nearby can read the icon's menu, so the title does not mention a call. */
export const QUICK_ACTION_TITLE = "Standby";

/** The token of the registered quick action. Each use replaces it, so a replayed selection no longer matches. */
export const QUICK_ACTION_TOKEN_SETTING: SettingDefinition<string> = {
  key: "quickActionToken",
  scope: "device",
  schema: z.string(),
  defaultValue: "initial",
};
