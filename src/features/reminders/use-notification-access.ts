import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { showToast } from "@/components/ToastHost";
import type { NotificationPermission } from "@/services/notifier";
import { useServices } from "@/services/services-context";

const ACCESS_QUERY_KEY = ["notification-access"];

interface NotificationAccess {
  permission: NotificationPermission;
  isExact: boolean;
}

/** Read again on each return to the foreground, because the user changes both values in the system's settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { notifier, appStatus } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ACCESS_QUERY_KEY,
    queryFn: async () => ({
      permission: await notifier.getPermission(),
      isExact: await notifier.canScheduleExactly(),
    }),
    refetchOnMount: "always",
  });

  useEffect(
    () =>
      appStatus.subscribe((status) => {
        if (status === "active") void refetch();
      }),
    [appStatus, refetch],
  );

  return data;
}

/** Returns a function that shows the system's prompt when it still can, and resolves to whether it is granted. */
export function useRequestNotificationPermission(): () => Promise<boolean> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();

  return async function requestPermission() {
    const isGranted = await notifier.requestPermission().catch(() => false);
    await queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
    return isGranted;
  };
}

/** Returns the function to call after saving a reminder. It asks for permission, and explains a denial in a toast. */
export function useEnableReminderAlerts(): () => Promise<void> {
  const { device } = useServices();
  const requestPermission = useRequestNotificationPermission();

  return async function enableReminderAlerts() {
    if (await requestPermission()) return;
    showToast({
      message: "Reminder saved, but it can't alert you while notifications are off.",
      action: { label: "Settings", onPress: () => void device.openSystemSettings() },
    });
  };
}
