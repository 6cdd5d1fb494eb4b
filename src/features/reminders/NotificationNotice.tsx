import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import type { NotificationKind } from "@/domain/notification";
import { useServices } from "@/services/services-context";

import { useNotificationAccess, useRequestNotificationPermission } from "./use-notification-access";

const MESSAGES: Record<NotificationKind, { denied: string; inexact: string }> = {
  reminder: {
    denied: "Your reminders are saved, but they can't alert you on this device.",
    inexact: "Reminders can arrive up to an hour late until you allow “Alarms & reminders” for Fondly.",
  },
  call: {
    denied: "The call can't ring while your phone is locked. It still rings on the standby screen.",
    inexact:
      "On a locked phone the call can ring up to an hour late until you allow “Alarms & reminders” for Fondly.",
  },
};

interface NotificationNoticeProps {
  kind: NotificationKind;
  /** Whether something is already waiting to be delivered. Before that, a permission not yet asked for is no fault. */
  isScheduled: boolean;
}

/** Explains why notifications would be missing or late, with the way to fix it. Renders nothing when they work. */
export function NotificationNotice({ kind, isScheduled }: NotificationNoticeProps): ReactNode {
  const { device, notifier } = useServices();
  const access = useNotificationAccess();
  const requestPermission = useRequestNotificationPermission();
  if (!access || (access.permission === "undetermined" && !isScheduled)) return null;

  if (access.permission !== "granted") {
    return (
      <Notice
        icon="notifications-off-outline"
        title="Notifications are off"
        message={MESSAGES[kind].denied}
        action={
          access.permission === "denied"
            ? { label: "Open Settings", onPress: () => void device.openSystemSettings() }
            : { label: "Turn on notifications", onPress: () => void requestPermission() }
        }
      />
    );
  }
  if (access.isExact) return null;
  return (
    <Notice
      icon="alarm-outline"
      title="Timing isn't exact yet"
      message={MESSAGES[kind].inexact}
      action={{ label: "Allow exact timing", onPress: () => void notifier.openExactAlarmSettings() }}
    />
  );
}
