import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ListCard";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeader } from "@/components/SectionHeader";
import { useNow } from "@/services/use-now";

import { AddReminderCard } from "./AddReminderCard";
import { ReminderRow } from "./ReminderRow";
import { useRemindersQuery } from "./use-reminders-query";

const MAX_DONE_ROW_COUNT = 3;

export function ProfileRemindersSection({ profileId }: { profileId: string }): ReactNode {
  const now = useNow();
  const query = useRemindersQuery(profileId, MAX_DONE_ROW_COUNT);
  const addReminder = (): void => router.push(`/reminders/new?profileId=${profileId}`);

  return (
    <>
      <SectionHeader
        title="Reminders"
        action={
          query.data?.length
            ? { label: "Add", accessibilityLabel: "Add a reminder", onPress: addReminder }
            : undefined
        }
      />
      <QueryContent query={query}>
        {(reminders) =>
          reminders.length === 0 ? (
            <AddReminderCard
              message="Get a nudge for their big day, or to send that text."
              onAdd={addReminder}
            />
          ) : (
            <ListCard>
              {reminders.map((reminder) => (
                <ReminderRow key={reminder.id} reminder={reminder} now={now} isProfileNameShown={false} />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </>
  );
}
