import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationPriority,
  AndroidNotificationVisibility,
  type NotificationChannelInput,
  type NotificationContentInput,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import { type Ringtone, RINGTONE_NAMES } from "@/domain/call-choices";
import { INCOMING_CALL_TEXT, type LocalNotification } from "@/domain/notification";

const CALL_CATEGORY_ID = "call";

/** One second on and one second off, for the 20 seconds of a ringtone. */
const CALL_VIBRATION_PATTERN = [0, ...Array.from({ length: 19 }, () => 1000)];

interface Presentation {
  /** Android fixes a channel's settings when it is created, so changed settings need a new version suffix. */
  channelId: string;
  channel: NotificationChannelInput;
  content: NotificationContentInput;
}

function getReminderPresentation(reminderId: string): Presentation {
  return {
    channelId: "reminders_v1",
    channel: {
      name: "Reminders",
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    },
    content: { data: { reminderId }, sound: true, priority: AndroidNotificationPriority.HIGH },
  };
}

function getCallPresentation(ringtone: Ringtone): Presentation {
  const sound = `ring_${ringtone}.wav`;
  return {
    channelId: `call_${ringtone}_v1`,
    channel: {
      name: `Calls (${RINGTONE_NAMES[ringtone]})`,
      importance: AndroidImportance.MAX,
      sound,
      audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
      enableVibrate: true,
      vibrationPattern: CALL_VIBRATION_PATTERN,
      lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    },
    content: {
      body: INCOMING_CALL_TEXT,
      sound,
      categoryIdentifier: CALL_CATEGORY_ID,
      interruptionLevel: "timeSensitive",
      priority: AndroidNotificationPriority.MAX,
    },
  };
}

// Both buttons open the app: a terminated app receives no background action, and the repeats would keep ringing.
async function registerCallCategory(): Promise<void> {
  await setNotificationCategoryAsync(
    CALL_CATEGORY_ID,
    [
      {
        identifier: "decline",
        buttonTitle: "Decline",
        options: { opensAppToForeground: true, isDestructive: true },
      },
      { identifier: "answer", buttonTitle: "Answer", options: { opensAppToForeground: true } },
    ],
    // A locked iPhone hides previews by default, and would otherwise show only "Notification".
    { showTitle: true, previewPlaceholder: INCOMING_CALL_TEXT },
  );
}

/** Registers the channel and category that `notification` needs, and returns its request. */
export async function prepareRequest(notification: LocalNotification): Promise<NotificationRequestInput> {
  const { channelId, channel, content } =
    notification.kind === "call"
      ? getCallPresentation(notification.ringtone)
      : getReminderPresentation(notification.reminderId);

  if (Platform.OS === "android") await setNotificationChannelAsync(channelId, channel);
  if (notification.kind === "call") await registerCallCategory();

  return {
    identifier: notification.id,
    content: { ...content, title: notification.title, data: { ...content.data, kind: notification.kind } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: notification.fireAt, channelId },
  };
}
