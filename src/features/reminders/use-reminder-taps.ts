import { router } from "expo-router";
import { useEffect } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { findReminderProfileId } from "@/db/reminders";
import { useServices } from "@/services/services-context";

/**
 * Opens the profile of a tapped reminder, or the list when it has none. Call it from inside the navigator: the tap that
 * launched the app is held until then.
 */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  const database = useDatabase();

  useEffect(
    () =>
      notifier.onTap("reminder", async ({ reminderId }) => {
        // After a failed read, the list shows its own error state.
        const profileId = await findReminderProfileId(database, reminderId).catch(() => null);
        router.push(profileId === null ? "/reminders" : `/profiles/${profileId}`);
      }),
    [database, notifier],
  );
}
