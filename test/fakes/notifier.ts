import type { LocalNotification } from "@/domain/notification";
import {
  createTapBuffers,
  type NotificationPermission,
  type Notifier,
  type TapsByKind,
} from "@/services/notifier";

const IOS_PENDING_LIMIT = 64;
const MIN_LEAD_MS = 2000;

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user chooses in the system's prompt. */
  promptResult: "granted" | "denied";
  promptCount: number;
  isExactAlarmGranted: boolean;
  listPending(): LocalNotification[];
  listDelivered(): LocalNotification[];
  /** Taps the most recently delivered notification, whether or not the app is running. */
  tapDelivered(action?: TapsByKind["call"]["action"]): void;
}

/** Delivers by `clock`, and rejects the requests that a phone would drop. */
export function createFakeNotifier(clock: { now(): number }): FakeNotifier {
  const taps = createTapBuffers();
  const notifications = new Map<string, LocalNotification>();
  const listNotifications = () =>
    [...notifications.values()].sort((first, second) => first.fireAt - second.fireAt);

  const notifier: FakeNotifier = {
    permission: "granted",
    promptResult: "granted",
    promptCount: 0,
    isExactAlarmGranted: true,
    listPending: () => listNotifications().filter(({ fireAt }) => fireAt > clock.now()),
    listDelivered: () => listNotifications().filter(({ fireAt }) => fireAt <= clock.now()),
    tapDelivered(action = "open") {
      const notification = notifier.listDelivered().at(-1);
      if (!notification) throw new Error("No notification has been delivered");
      notifications.delete(notification.id);
      if (notification.kind === "call") taps.call.emit({ action });
      else taps.reminder.emit({ reminderId: notification.reminderId });
    },

    async schedule(notification) {
      if (notification.fireAt < clock.now() + MIN_LEAD_MS) {
        throw new RangeError(`fireAt ${notification.fireAt} is less than ${MIN_LEAD_MS} ms ahead`);
      }
      if (!notifications.has(notification.id) && notifier.listPending().length >= IOS_PENDING_LIMIT) {
        throw new RangeError(`${IOS_PENDING_LIMIT} notifications are already pending`);
      }
      notifications.set(notification.id, notification);
    },
    cancel: async (id) => void notifications.delete(id),
    cancelAll: async () => notifications.clear(),
    listIds: async () => [...notifications.keys()],
    onTap: (kind, listener) => taps[kind].subscribe(listener),
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === "undetermined") {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission === "granted";
    },
    canScheduleExactly: async () => notifier.isExactAlarmGranted,
    async openExactAlarmSettings() {
      notifier.isExactAlarmGranted = true;
    },
  };
  return notifier;
}
