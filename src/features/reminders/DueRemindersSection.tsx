import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeader } from "@/components/SectionHeader";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { listReminders } from "@/db/reminders";
import { selectDueReminders } from "@/domain/reminder";
import { useNow } from "@/services/use-now";

import { AddReminderCard } from "./AddReminderCard";
import { NotificationNotice } from "./NotificationNotice";
import { ReminderRow } from "./ReminderRow";

const MAX_ROW_COUNT = 4;

/** The overdue and next reminders, with a link to the whole list. */
export function DueRemindersSection(): ReactNode {
  const now = useNow();
  const query = useDatabaseQuery(["reminders", "open"], (reader) => listReminders(reader, { done: false }));

  return (
    <>
      <SectionHeader
        title="Reminders"
        action={{
          label: "See all",
          accessibilityLabel: "See all reminders",
          onPress: () => router.push("/reminders"),
        }}
      />
      <QueryContent query={query}>
        {(reminders) =>
          reminders.length === 0 ? (
            <AddReminderCard
              message="Nothing to remember right now."
              onAdd={() => router.push("/reminders/new")}
            />
          ) : (
            <>
              <ListCard>
                {selectDueReminders(reminders, now, MAX_ROW_COUNT).map((reminder) => (
                  <ReminderRow key={reminder.id} reminder={reminder} now={now} />
                ))}
              </ListCard>
              <NotificationNotice kind="reminder" isScheduled />
            </>
          )
        }
      </QueryContent>
    </>
  );
}
