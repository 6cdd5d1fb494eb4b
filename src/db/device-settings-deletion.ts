import { IS_ONBOARDED_SETTING } from "@/domain/app-settings";

import type { Transaction } from "./database";

/** Keeps IS_ONBOARDED_SETTING, because changing it replaces the navigation stack. */
export async function deleteDeviceSettings(transaction: Transaction): Promise<void> {
  await transaction.writeRows("device_settings", "DELETE FROM device_settings WHERE key <> ?", [
    IS_ONBOARDED_SETTING.key,
  ]);
}
