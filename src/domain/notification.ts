import type { Ringtone } from "./call-choices";

export type NotificationKind = LocalNotification["kind"];

export type LocalNotification = {
  /** Includes `fireAt`, so that a notification for a new time never shares an id with one for the old time. */
  id: string;
  title: string;
  fireAt: number;
} & ({ kind: "reminder"; reminderId: string } | { kind: "call"; ringtone: Ringtone });

export const INCOMING_CALL_TEXT = "Incoming call";
