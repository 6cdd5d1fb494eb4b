// The reminder that follows a date is the one with `leadMinutes`. Other reminders that link to the date keep the
// time that the user gave them.
import { getChangedFields } from "@/domain/changed-fields";
import type { DateDetails, DateEntry } from "@/domain/date-entry";
import { MINUTE_MS } from "@/domain/local-time";

import type { Reader, Transaction } from "./database";
import { MARK_EDITED_SQL, saveRecord, selectRecords, type StoredRecord } from "./records";

const DATE_REMINDER_CONDITION = "dateId = ? AND leadMinutes IS NOT NULL";

function createReminderTitle({ person }: DateDetails): string {
  return `Date with ${person.name}`;
}

/** A date that is no longer planned has a deleted reminder, which is returned so that planning it again revives it. */
export async function findDateReminder(
  reader: Reader,
  { id, status }: Pick<DateEntry, "id" | "status">,
): Promise<StoredRecord<"reminders"> | null> {
  const [reminder] = await selectRecords(
    reader,
    "reminders",
    `WHERE ${DATE_REMINDER_CONDITION} AND (deletedAt IS NULL OR ? <> 'planned')
     ORDER BY updatedAt DESC, id LIMIT 1`,
    [id, status],
  );
  return reminder ?? null;
}

/** Creates, moves or deletes the date's reminder to match `details`. `previousDetails` is null for a new date. */
export async function saveDateReminder(
  transaction: Transaction,
  { id: dateId, profileId }: Pick<DateEntry, "id" | "profileId">,
  details: DateDetails,
  previousDetails: DateDetails | null,
): Promise<void> {
  const { status, start, reminderLeadMinutes: leadMinutes } = details;
  if (status !== "planned" || leadMinutes === null) return deleteDateReminders(transaction, dateId);

  const reminder =
    previousDetails && (await findDateReminder(transaction, { id: dateId, status: previousDetails.status }));
  const hasCustomTitle = reminder && reminder.title !== createReminderTitle(previousDetails);
  const fireAt = start.timestamp - leadMinutes * MINUTE_MS;
  const fields = {
    profileId,
    dateId,
    title: hasCustomTitle && reminder.profileId === profileId ? reminder.title : createReminderTitle(details),
    fireAt,
    leadMinutes,
    done: reminder?.fireAt === fireAt && reminder.done,
  };

  const reminderId = reminder?.id ?? transaction.createId();
  const isUnchanged =
    reminder &&
    previousDetails.status === "planned" &&
    Object.keys(getChangedFields<Partial<typeof reminder>>(reminder, fields)).length === 0;
  if (!isUnchanged) await saveRecord(transaction, "reminders", reminderId, fields);
  // Two devices can each have created one.
  await deleteDateReminders(transaction, dateId, reminderId);
}

export async function deleteDateReminders(
  transaction: Transaction,
  dateId: string,
  excludedReminderId: string | null = null,
): Promise<void> {
  await transaction.writeRows(
    "reminders",
    `UPDATE reminders SET deletedAt = ?, ${MARK_EDITED_SQL}
     WHERE ${DATE_REMINDER_CONDITION} AND deletedAt IS NULL AND id IS NOT ?`,
    [transaction.now, transaction.now, dateId, excludedReminderId],
  );
}

/** Restores the reminders that were deleted together with a planned date, so call it before restoring the date. */
export async function restoreDateReminders(transaction: Transaction, dateId: string): Promise<void> {
  await transaction.writeRows(
    "reminders",
    `UPDATE reminders SET deletedAt = NULL, ${MARK_EDITED_SQL}
     WHERE ${DATE_REMINDER_CONDITION}
       AND deletedAt = (SELECT deletedAt FROM date_entries WHERE id = ? AND status = 'planned')`,
    [transaction.now, dateId, dateId],
  );
}
