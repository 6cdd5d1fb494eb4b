import { Mutex } from "async-mutex";

import type { Database, Reader } from "@/db/database";
import { listNotifiableReminders } from "@/db/reminders";
import { readSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import type { LocalNotification } from "@/domain/notification";
import { createReminderNotification } from "@/domain/reminder";
import { isScreenShownAt, planCallNotifications, RESCUE_CALL_SETTING } from "@/domain/rescue-call";
import type { Services } from "@/services/services";

// iOS keeps at most 64 pending notifications and drops the excess silently. The rest is reserved for Rescue Call.
const MAX_PENDING_REMINDER_COUNT = 56;

// iOS rounds a trigger down to whole seconds, and rejects one that is then not in the future.
const MIN_LEAD_MS = 2000;

async function readExpectedNotifications(reader: Reader, now: number): Promise<LocalNotification[]> {
  const call = await readSetting(reader, RESCUE_CALL_SETTING);
  const appLock = await readSetting(reader, APP_LOCK_SETTING);
  const reminders = await listNotifiableReminders(reader, now, MAX_PENDING_REMINDER_COUNT);
  return [
    ...planCallNotifications(call, now),
    ...reminders.map((reminder) =>
      createReminderNotification(reminder, appLock.isEnabled || isScreenShownAt(call, reminder.fireAt)),
    ),
  ];
}

/**
 * Returns the function that makes the system's notifications match the database. Its runs never overlap, and one
 * that rejects has still handled every other notification.
 */
export function createNotificationReconciler(
  database: Database,
  { notifier, clock }: Pick<Services, "notifier" | "clock">,
): () => Promise<void> {
  const mutex = new Mutex();
  // Empty at launch, so that everything is scheduled again: Android still lists the alarms that a force stop cleared.
  const scheduledVersions = new Map<string, string>();
  let queuedRun: Promise<void> | null = null;

  async function cancelNotification(id: string): Promise<void> {
    scheduledVersions.delete(id);
    await notifier.cancel(id);
  }

  async function scheduleIfChanged(notification: LocalNotification, isExact: boolean): Promise<void> {
    // Android decides whether an alarm is exact when it is scheduled.
    const version = `${isExact}:${notification.title}`;
    if (scheduledVersions.get(notification.id) === version) return;
    await notifier.schedule(notification);
    scheduledVersions.set(notification.id, version);
  }

  async function applyDifferences(): Promise<void> {
    queuedRun = null;
    const expected = await database.readSnapshot((reader) => readExpectedNotifications(reader, clock.now()));
    const expectedIds = new Set(expected.map(({ id }) => id));
    const existingIds = new Set(await notifier.listIds());
    for (const id of scheduledVersions.keys()) if (!existingIds.has(id)) scheduledVersions.delete(id);

    // A notification that is due stays as it is: it is either delivered, or pending on an inexact alarm.
    const results = await Promise.allSettled(
      [...existingIds].filter((id) => !expectedIds.has(id)).map(cancelNotification),
    );
    if ((await notifier.getPermission()) === "granted") {
      const isExact = await notifier.canScheduleExactly();
      const upcoming = expected.filter(({ fireAt }) => fireAt >= clock.now() + MIN_LEAD_MS);
      results.push(
        ...(await Promise.allSettled(
          upcoming.map((notification) => scheduleIfChanged(notification, isExact)),
        )),
      );
    }

    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  return function reconcileNotifications() {
    queuedRun ??= mutex.runExclusive(applyDifferences);
    return queuedRun;
  };
}
