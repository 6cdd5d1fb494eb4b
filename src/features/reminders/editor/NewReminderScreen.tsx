import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { createReminder } from "@/db/reminders";
import { idSchema } from "@/domain/fields";

import { ReminderForm } from "./ReminderForm";

export function NewReminderScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId?: string }>();
  const mutation = useDatabaseMutation(createReminder);
  return <ReminderForm prefilledProfileId={idSchema.safeParse(profileId).data} mutation={mutation} />;
}
