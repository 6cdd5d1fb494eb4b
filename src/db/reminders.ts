import type { Reminder, ReminderFormValues, ReminderListItem } from "@/domain/reminder";

import type { Reader, Transaction } from "./database";
import { insertRecord, updateRecord } from "./records";

const NO_LIMIT = -1;

interface ReminderFilter {
  done: boolean;
  profileId?: string;
  limit?: number;
}

/** Open reminders are listed earliest first, done ones latest first. */
export async function listReminders(
  reader: Reader,
  { done, profileId, limit = NO_LIMIT }: ReminderFilter,
): Promise<ReminderListItem[]> {
  const rows = await reader.selectRows<Omit<ReminderListItem, "done">>(
    `SELECT reminders.id, title, fireAt, profiles.name AS profileName
     FROM reminders LEFT JOIN profiles ON profiles.id = profileId AND profiles.deletedAt IS NULL
     WHERE reminders.deletedAt IS NULL AND done = ? ${profileId ? "AND profileId = ?" : ""}
     ORDER BY fireAt ${done ? "DESC" : "ASC"} LIMIT ?`,
    [Number(done), ...(profileId ? [profileId] : []), limit],
  );
  return rows.map((row) => ({ ...row, done }));
}

/** Returns every overdue reminder, and the first `upcomingLimit` upcoming ones. */
export function listNotifiableReminders(
  reader: Reader,
  now: number,
  upcomingLimit: number,
): Promise<Pick<Reminder, "id" | "title" | "fireAt">[]> {
  const openReminders = "SELECT id, title, fireAt FROM reminders WHERE deletedAt IS NULL AND done = 0";
  return reader.selectRows(
    `${openReminders} AND fireAt <= ?
     UNION ALL SELECT * FROM (${openReminders} AND fireAt > ? ORDER BY fireAt LIMIT ?)`,
    [now, now, upcomingLimit],
  );
}

/** Returns null when the reminder is missing, or has no profile that still exists. */
export async function findReminderProfileId(reader: Reader, reminderId: string): Promise<string | null> {
  const [profile] = await reader.selectRows<{ id: string }>(
    `SELECT profiles.id FROM reminders JOIN profiles ON profiles.id = profileId
     WHERE reminders.id = ? AND profiles.deletedAt IS NULL`,
    [reminderId],
  );
  return profile?.id ?? null;
}

export async function createReminder(transaction: Transaction, values: ReminderFormValues): Promise<void> {
  await insertRecord(transaction, "reminders", { ...values, leadMinutes: null, done: false });
}

/** A new time reopens a done reminder. A new time or date stops the reminder from following its date. */
export function editReminder(
  transaction: Transaction,
  id: string,
  changes: Partial<ReminderFormValues>,
): Promise<void> {
  const isMoved = changes.fireAt !== undefined;
  return updateRecord(transaction, "reminders", id, {
    ...changes,
    ...(isMoved && { done: false }),
    ...((isMoved || changes.dateId !== undefined) && { leadMinutes: null }),
  });
}
