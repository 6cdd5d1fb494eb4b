import { INCOMING_CALL_TEXT, type LocalNotification } from "@/domain/notification";
import { createTapBuffers, type NotificationPermission, type Notifier } from "@/services/notifier";
import type { Services } from "@/services/services";

import { addPreviewOption } from "../controls/control-panel";

const POLL_INTERVAL_MS = 1000;
const BANNER_CSS = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 999; max-width: 420px; margin: auto;
  padding: 14px 18px; border: 0; border-radius: 20px; background: #3b3644; color: white; font: 15px system-ui;
  text-align: left; white-space: pre-line; cursor: pointer;`;

/** Shows each notification as a banner above the page, for as long as the page stays open. */
export function createBrowserNotifier({ clock, appStatus }: Pick<Services, "clock" | "appStatus">): Notifier {
  const permissionOption = addPreviewOption("Notifications", ["granted", "undetermined", "denied"]);
  const exactAlarmOption = addPreviewOption("Exact alarms", ["granted", "denied"]);
  const taps = createTapBuffers();
  const pendingNotifications = new Map<string, LocalNotification>();
  const banners = new Map<string, HTMLElement>();

  let permission: NotificationPermission = permissionOption.getValue();
  permissionOption.subscribe((choice) => (permission = choice));

  function removeNotification(id: string): void {
    pendingNotifications.delete(id);
    banners.get(id)?.remove();
    banners.delete(id);
  }

  function showBanner(notification: LocalNotification): void {
    const banner = document.createElement("button");
    banner.textContent = notification.title + (notification.kind === "call" ? `\n${INCOMING_CALL_TEXT}` : "");
    banner.style.cssText = BANNER_CSS;
    banner.addEventListener("click", () => {
      removeNotification(notification.id);
      if (notification.kind === "call") taps.call.emit({ action: "open" });
      else taps.reminder.emit({ reminderId: notification.reminderId });
    });
    banners.set(notification.id, banner);
    document.body.append(banner);
  }

  setInterval(() => {
    for (const notification of pendingNotifications.values()) {
      if (notification.fireAt > clock.now()) continue;
      pendingNotifications.delete(notification.id);
      if (notification.kind === "reminder" || appStatus.getValue() === "background") showBanner(notification);
    }
  }, POLL_INTERVAL_MS);

  const listIds = (): string[] => [...pendingNotifications.keys(), ...banners.keys()];

  return {
    schedule: async (notification) => void pendingNotifications.set(notification.id, notification),
    cancel: async (id) => removeNotification(id),
    cancelAll: async () => listIds().forEach(removeNotification),
    listIds: async () => listIds(),
    onTap: (kind, listener) => taps[kind].subscribe(listener),
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission === "granted";
    },
    canScheduleExactly: async () => exactAlarmOption.getValue() === "granted",
    openExactAlarmSettings: async () => console.info('Android opens "Alarms & reminders" here.'),
  };
}
