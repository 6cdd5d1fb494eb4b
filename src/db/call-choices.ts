import { CALL_CHOICES_SETTING, type CallChoices } from "@/domain/call-choices";

import type { Transaction } from "./database";
import { readSetting, writeSetting } from "./settings";

export async function updateCallChoices(
  transaction: Transaction,
  changes: Partial<CallChoices>,
): Promise<void> {
  const choices = await readSetting(transaction, CALL_CHOICES_SETTING);
  await writeSetting(transaction, CALL_CHOICES_SETTING, { ...choices, ...changes });
}
