import type { Reader, Transaction } from "./database";
import { MARK_EDITED_SQL } from "./records";

const FUTURE_DATES_CONDITION = "profileId = ? AND deletedAt IS NULL AND status = 'planned' AND startAt > ?";
const FUTURE_REMINDERS_CONDITION = "profileId = ? AND deletedAt IS NULL AND done = 0 AND fireAt > ?";

export interface FuturePlanCounts {
  dateCount: number;
  reminderCount: number;
}

export async function countFuturePlans(
  reader: Reader,
  profileId: string,
  now: number,
): Promise<FuturePlanCounts> {
  const dates = await reader.selectRows(`SELECT id FROM date_entries WHERE ${FUTURE_DATES_CONDITION}`, [
    profileId,
    now,
  ]);
  const reminders = await reader.selectRows(`SELECT id FROM reminders WHERE ${FUTURE_REMINDERS_CONDITION}`, [
    profileId,
    now,
  ]);
  return { dateCount: dates.length, reminderCount: reminders.length };
}

/** Cancels a profile's future dates and deletes its future reminders. */
export async function cancelFuturePlans(transaction: Transaction, profileId: string): Promise<void> {
  const { now } = transaction;
  await transaction.writeRows(
    "date_entries",
    `UPDATE date_entries SET status = 'cancelled', ${MARK_EDITED_SQL} WHERE ${FUTURE_DATES_CONDITION}`,
    [now, profileId, now],
  );
  await transaction.writeRows(
    "reminders",
    `UPDATE reminders SET deletedAt = ?, ${MARK_EDITED_SQL} WHERE ${FUTURE_REMINDERS_CONDITION}`,
    [now, now, profileId, now],
  );
}
