import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { MissingRecordScreen } from "@/components/MissingRecordScreen";
import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { useDatabaseQuery } from "@/db/hooks/use-database-query";
import { findRecord } from "@/db/records";
import { editReminder } from "@/db/reminders";
import type { Reminder, ReminderFormValues } from "@/domain/reminder";

import { ReminderForm } from "./ReminderForm";

export function EditReminderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDatabaseQuery(["reminder", id], (reader) => findRecord(reader, "reminders", id));

  // The form keeps the reminder as first read, so that a sync can neither reset nor close it.
  const [initialReminder, setInitialReminder] = useState<Reminder | null>(null);
  if (!initialReminder && query.data) setInitialReminder(query.data);

  if (initialReminder) return <ReminderEditor initialReminder={initialReminder} />;
  return <MissingRecordScreen recordType="reminder" query={query} />;
}

function ReminderEditor({ initialReminder }: { initialReminder: Reminder }): ReactNode {
  const mutation = useDatabaseMutation((transaction, values: ReminderFormValues) =>
    editReminder(transaction, initialReminder, values),
  );
  return <ReminderForm storedReminder={initialReminder} mutation={mutation} />;
}
