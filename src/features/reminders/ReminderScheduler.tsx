import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";

import { useDatabase } from "@/db/hooks/database-context";
import { useServices } from "@/services/services-context";

import { createNotificationReconciler } from "./notification-reconciler";
import { useNotificationAccess } from "./use-notification-access";

/** Reconciles notifications at launch, on each return to the foreground, and after a local or synced change. */
export function ReminderScheduler(): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const permission = useNotificationAccess()?.permission;
  const [reconciler] = useState(() => createNotificationReconciler(database, services));
  const { mutate: reconcileNotifications } = useMutation({
    mutationFn: reconciler,
    meta: { errorMessage: "An alert couldn't be set. Fondly will try again the next time you open it." },
  });

  useEffect(() => reconcileNotifications(), [permission, reconcileNotifications]);

  useEffect(
    () =>
      services.appStatus.subscribe((status) => {
        if (status === "active") reconcileNotifications();
      }),
    [reconcileNotifications, services],
  );

  useEffect(
    () =>
      database.subscribeToChanges((tables) => {
        if (tables.has("reminders") || tables.has("device_settings")) reconcileNotifications();
      }),
    [database, reconcileNotifications],
  );

  return null;
}
