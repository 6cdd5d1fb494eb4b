import { z } from "zod";

export interface SettingDefinition<Value> {
  key: string;
  /** A device setting is never synced or exported. */
  scope: "synced" | "device";
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export const settingFieldsSchema = z.object({
  key: z.string(),
  /** The value as JSON text. */
  value: z.string().refine(isJsonText, "value is not valid JSON"),
});

function isJsonText(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}
