import { z } from "zod";

import { formatRelativeDay, formatTime } from "./date-format";
import { createRequiredTextSchema, idSchema, timestampSchema } from "./fields";
import { getDeviceDay, toDeviceTime } from "./local-time";
import type { LocalNotification } from "./notification";

export const PAST_TIME_MESSAGE = "That time has already passed. Choose a later one.";
const NEUTRAL_NOTIFICATION_TITLE = "You have a reminder";

export const reminderFieldsSchema = z.object({
  profileId: idSchema.nullable(),
  dateId: idSchema.nullable(),
  title: createRequiredTextSchema(120, "Add a title."),
  fireAt: timestampSchema,
  /** Set on the reminder that follows its date: it fires this many minutes before the date starts. */
  leadMinutes: z.int().min(0).nullable(),
  done: z.boolean(),
});

export type ReminderFields = z.infer<typeof reminderFieldsSchema>;
export type Reminder = ReminderFields & { id: string };

export type ReminderListItem = Pick<Reminder, "id" | "title" | "fireAt" | "done"> & {
  profileName: string | null;
};
export type ReminderStatus = "overdue" | "upcoming" | "done";

const reminderFormSchema = reminderFieldsSchema.omit({ leadMinutes: true, done: true });
export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

/** Refuses a past time, except `storedFireAt`: an overdue reminder can be renamed without being moved. */
export function createReminderFormSchema(
  getTime: () => number,
  storedFireAt?: number,
): typeof reminderFormSchema {
  return reminderFormSchema.extend({
    fireAt: timestampSchema.refine(
      (fireAt) => fireAt === storedFireAt || fireAt > getTime(),
      PAST_TIME_MESSAGE,
    ),
  });
}

export function getReminderStatus(
  { done, fireAt }: Pick<Reminder, "done" | "fireAt">,
  now: number,
): ReminderStatus {
  if (done) return "done";
  return fireAt <= now ? "overdue" : "upcoming";
}

/** Returns "Today, 5:30 PM" or "Mon, Jan 11, 9:00 AM", in the device's time zone. */
export function formatFireTime(fireAt: number, now: number, uses24HourClock: boolean): string {
  const day = formatRelativeDay(getDeviceDay(fireAt), getDeviceDay(now), "medium");
  return `${day}, ${formatTime(toDeviceTime(fireAt), uses24HourClock)}`;
}

export function createReminderNotification(
  { id, title, fireAt }: Pick<Reminder, "id" | "title" | "fireAt">,
  isTitleHidden: boolean,
): LocalNotification {
  return {
    kind: "reminder",
    id: `reminder:${id}:${fireAt}`,
    title: isTitleHidden ? NEUTRAL_NOTIFICATION_TITLE : title,
    fireAt,
    reminderId: id,
  };
}

/** Returns the `count` reminders nearest to `now`, in time order, so that old overdue ones never hide today's. */
export function selectDueReminders(
  reminders: ReminderListItem[],
  now: number,
  count: number,
): ReminderListItem[] {
  return [...reminders]
    .sort((first, second) => Math.abs(first.fireAt - now) - Math.abs(second.fireAt - now))
    .slice(0, count)
    .sort((first, second) => first.fireAt - second.fireAt);
}

export interface ReminderGroup {
  status: ReminderStatus;
  reminders: ReminderListItem[];
}

/** Returns the groups that are not empty, and keeps the order of `reminders` within each. */
export function groupReminders(reminders: ReminderListItem[], now: number): ReminderGroup[] {
  return (["overdue", "upcoming", "done"] as const)
    .map((status) => ({
      status,
      reminders: reminders.filter((reminder) => getReminderStatus(reminder, now) === status),
    }))
    .filter((group) => group.reminders.length > 0);
}
