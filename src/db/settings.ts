import { deriveId } from "@/domain/derived-id";
import type { SettingDefinition } from "@/domain/setting";

import type { Reader, Transaction } from "./database";
import { saveRecord } from "./records";

/** Returns the default when the setting is unset, or holds a value that this app version does not know. */
export async function readSetting<Value>(reader: Reader, setting: SettingDefinition<Value>): Promise<Value> {
  const [row] = await reader.selectRows<{ value: string }>(
    setting.scope === "synced"
      ? "SELECT value FROM settings WHERE key = ? AND deletedAt IS NULL"
      : "SELECT value FROM device_settings WHERE key = ?",
    [setting.key],
  );
  if (!row) return setting.defaultValue;

  const result = setting.schema.safeParse(JSON.parse(row.value));
  return result.success ? result.data : setting.defaultValue;
}

export async function writeSetting<Value>(
  transaction: Transaction,
  { key, scope, schema }: SettingDefinition<Value>,
  newValue: Value,
): Promise<void> {
  const value = JSON.stringify(schema.parse(newValue));
  if (scope === "synced") {
    await saveRecord(transaction, "settings", deriveId("setting", key), { key, value });
  } else {
    await transaction.writeRows(
      "device_settings",
      "INSERT OR REPLACE INTO device_settings (key, value) VALUES (?, ?)",
      [key, value],
    );
  }
}
