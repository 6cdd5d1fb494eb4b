import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { canScheduleExactAlarms, openSettings } from "react-native-permissions";

import { createTapBuffers, type Notifier, type TapBuffers } from "@/services/notifier";
import { runSystemDialog } from "@/services/system-dialog";

import { prepareRequest } from "./notification-request";

function observeTaps(): TapBuffers {
  const taps = createTapBuffers();
  const handledIds = new Set<string>();

  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();

    // The tap that launches the app can arrive through both the getter and the listener.
    const { identifier, content } = notification.request;
    if (handledIds.has(identifier)) return;
    handledIds.add(identifier);

    if (content.data?.kind === "call") {
      const isButton = actionIdentifier === "answer" || actionIdentifier === "decline";
      taps.call.emit({ action: isButton ? actionIdentifier : "open" });
    } else if (typeof content.data?.reminderId === "string") {
      taps.reminder.emit({ reminderId: content.data.reminderId });
    }
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return taps;
}

export function createNotifier(): Notifier {
  const taps = observeTaps();

  Notifications.setNotificationHandler({
    // In the foreground a call rings on its own screen.
    async handleNotification({ request }) {
      const isShown = request.content.data?.kind !== "call";
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async schedule(notification) {
      await Notifications.scheduleNotificationAsync(await prepareRequest(notification));
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listIds() {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      const deliveredRequests = (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request,
      );
      // Android also lists its own group summary, and dismissing that would dismiss the whole group.
      return [...pendingRequests, ...deliveredRequests]
        .filter(({ content }) => content.data?.kind !== undefined)
        .map(({ identifier }) => identifier);
    },
    onTap: (kind, listener) => taps[kind].subscribe(listener),
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return (await runSystemDialog(() => Notifications.requestPermissionsAsync(request))).granted;
    },
    canScheduleExactly: async () => Platform.OS !== "android" || canScheduleExactAlarms(),
    openExactAlarmSettings: () => openSettings("alarms"),
  };
}
