import type { Database } from "@/db/database";
import { writeSetting } from "@/db/settings";
import { CALL_CHOICES_SETTING, type CallChoices } from "@/domain/call-choices";
import { createCall, RESCUE_CALL_SETTING } from "@/domain/rescue-call";

/** Stores a call from "Mom" that rings in one minute. */
export function addScheduledCall(database: Database, overrides: Partial<CallChoices> = {}) {
  const choices = { ...CALL_CHOICES_SETTING.defaultValue, delayMinutes: 1, ...overrides };
  return database.runTransaction((transaction) =>
    writeSetting(transaction, RESCUE_CALL_SETTING, createCall(choices, transaction.now)),
  );
}
