import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listReminders } from "@/db/reminders";
import type { ReminderListItem } from "@/domain/reminder";

/** Lists the open reminders, then the done ones: of one profile, or all of them. */
export function useRemindersQuery(
  profileId?: string,
  doneLimit?: number,
): UseQueryResult<ReminderListItem[]> {
  return useDatabaseQuery(["reminders", { profileId, doneLimit }], async (reader) => [
    ...(await listReminders(reader, { done: false, profileId })),
    ...(await listReminders(reader, { done: true, profileId, limit: doneLimit })),
  ]);
}
