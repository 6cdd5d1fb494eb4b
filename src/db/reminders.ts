import { getChangedFields } from "@/domain/changed-fields";
import type { DateSummary } from "@/domain/date-entry";
import type { Reminder, ReminderFormValues, ReminderListItem } from "@/domain/reminder";

import type { Reader, Transaction } from "./database";
import { selectDateSummaries } from "./date-summaries";
import { COVER_PATH_SQL } from "./media";
import { findRecord, insertRecord, saveRecord } from "./records";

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

/**
 * Writes the differences between `initial` and `values`. A new time reopens a done reminder, and a new time or date
 * stops it from following its date.
 */
export async function editReminder(
  transaction: Transaction,
  initial: Reminder,
  values: ReminderFormValues,
): Promise<void> {
  const changes = getChangedFields<ReminderFormValues>(initial, values);
  const isMoved = changes.fireAt !== undefined;
  // Saving is the newer action when another device deleted the reminder meanwhile.
  const stored = (await findRecord(transaction, "reminders", initial.id)) ?? initial;
  await saveRecord(transaction, "reminders", initial.id, {
    ...stored,
    ...changes,
    done: stored.done && !isMoved,
    leadMinutes: isMoved || changes.dateId !== undefined ? null : stored.leadMinutes,
  });
}

/** Returns the profile with its planned dates and the date `linkedDateId`, or null when there is no such profile. */
export async function readReminderLinks(
  reader: Reader,
  profileId: string | null,
  linkedDateId: string | null,
): Promise<{ person: DateSummary["person"]; dates: DateSummary[] } | null> {
  const [person] = await reader.selectRows<DateSummary["person"]>(
    `SELECT id, name, ${COVER_PATH_SQL} AS coverPath FROM profiles WHERE id = ? AND deletedAt IS NULL`,
    [profileId],
  );
  if (!person) return null;

  const dates = await selectDateSummaries(
    reader,
    "WHERE profileId = ? AND (status = 'planned' OR dates.id = ?) ORDER BY startAt",
    [profileId, linkedDateId],
  );
  return { person, dates };
}
