import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { confirmAction } from "@/components/ConfirmationHost";
import type { MenuItem } from "@/components/MenuSheet";
import { navigateBack } from "@/components/navigate-back";
import { showToast } from "@/components/ToastHost";
import { deleteProfile, restoreProfile } from "@/db/deleted-profiles";
import { cancelFuturePlans, countFuturePlans, type FuturePlanCounts } from "@/db/future-plans";
import { useDatabase } from "@/db/hooks/database-context";
import { SAVE_ERROR_META, useDatabaseMutation } from "@/db/hooks/use-database-mutation";
import { updateRecord } from "@/db/records";
import type { Profile } from "@/domain/profile";
import { formatCount } from "@/domain/text-format";
import { useServices } from "@/services/services-context";

async function confirmCancellingPlans({ dateCount, reminderCount }: FuturePlanCounts): Promise<boolean> {
  const plans = [
    dateCount > 0 && formatCount(dateCount, "planned date"),
    reminderCount > 0 && formatCount(reminderCount, "reminder"),
  ].filter(Boolean);
  if (plans.length === 0) return false;
  return confirmAction({
    title: "Cancel your plans too?",
    message: `You still have ${plans.join(" and ")} ahead with them.`,
    confirmLabel: "Cancel plans",
    cancelLabel: "Keep plans",
  });
}

export function useProfileMenuItems({ id, name, archived }: Profile): MenuItem[] {
  const { clock } = useServices();
  const database = useDatabase();
  const restoration = useDatabaseMutation(restoreProfile);

  async function toggleArchived(): Promise<void> {
    const shouldCancelPlans =
      !archived && (await confirmCancellingPlans(await countFuturePlans(database, id, clock.now())));
    await database.runTransaction(async (transaction) => {
      await updateRecord(transaction, "profiles", id, { archived: !archived });
      if (shouldCancelPlans) await cancelFuturePlans(transaction, id);
    });
    showToast({ message: archived ? "Back in your gallery" : "Archived. Your history together is kept." });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        "Their dates, flags, reminders and media go too. You can restore it all from Recently deleted for 30 days.",
      confirmLabel: "Delete profile",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.runTransaction((transaction) => deleteProfile(transaction, id));
    navigateBack();
    showToast({
      message: "Profile deleted",
      action: { label: "Undo", onPress: () => restoration.mutate(id) },
    });
  }

  const archiving = useMutation({ mutationFn: toggleArchived, meta: SAVE_ERROR_META });
  const deletion = useMutation({ mutationFn: confirmAndDelete, meta: SAVE_ERROR_META });

  return [
    { title: "Edit profile", icon: "create-outline", onPress: () => router.push(`/profiles/${id}/edit`) },
    {
      title: archived ? "Unarchive" : "Archive",
      subtitle: archived ? "Show them in your gallery again" : "Hide them, and keep your history",
      icon: "archive-outline",
      onPress: () => archiving.mutate(),
    },
    { title: "Delete", icon: "trash-outline", isDestructive: true, onPress: () => deletion.mutate() },
  ];
}
