import type { LocalNotification, NotificationKind } from "@/domain/notification";

import { createEventBuffer, type EventBuffer } from "./event-buffer";

/** "undetermined" means that the system can still show its prompt. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface TapsByKind {
  reminder: { reminderId: string };
  call: { action: "open" | "answer" | "decline" };
}

export interface Notifier {
  /** Replaces a pending notification with the same id. `fireAt` must be at least 2 seconds ahead. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether pending or delivered. */
  cancel(id: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  cancelAll(): Promise<void>;
  /** Returns the ids of pending and delivered notifications. */
  listIds(): Promise<string[]>;
  /** The first listener of a kind synchronously receives the tap that launched the app. Returns the unsubscribe function. */
  onTap<Kind extends NotificationKind>(kind: Kind, listener: (tap: TapsByKind[Kind]) => void): () => void;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt when it still can. Returns whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** False on Android without the "Alarms & reminders" permission, where a notification can be an hour late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export type TapBuffers = { [Kind in NotificationKind]: EventBuffer<TapsByKind[Kind]> };

export function createTapBuffers(): TapBuffers {
  return { reminder: createEventBuffer(), call: createEventBuffer() };
}
