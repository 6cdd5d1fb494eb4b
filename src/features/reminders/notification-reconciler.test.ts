import type { Transaction } from "@/db/database";
import { deleteProfile } from "@/db/deleted-profiles";
import { deleteRecord, updateRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import { CALL_CHOICES_SETTING } from "@/domain/call-choices";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";
import { createStandbyCall, RESCUE_CALL_SETTING } from "@/domain/rescue-call";
import { createTestDatabase } from "@test/database";
import { addProfile, addReminder } from "@test/factories/journal";
import { addScheduledCall } from "@test/factories/rescue-call";
import { createManualClock, TEST_START_TIME } from "@test/fakes/clock";
import { createFakeNotifier } from "@test/fakes/notifier";

import { createNotificationReconciler } from "./notification-reconciler";

async function createFixture() {
  const clock = createManualClock();
  const database = await createTestDatabase({ clock });
  const notifier = createFakeNotifier(clock);
  return {
    clock,
    database,
    notifier,
    schedule: jest.spyOn(notifier, "schedule"),
    reconcile: createNotificationReconciler(database, { notifier, clock }),
    listPendingTitles: () => notifier.listPending().map(({ title }) => title),
  };
}

const createDayTitles = (firstDay: number, count: number) =>
  Array.from({ length: count }, (_, index) => `Day ${firstDay + index}`);

describe("with 100 future reminders", () => {
  async function createFullFixture() {
    const fixture = await createFixture();
    for (let day = 100; day >= 1; day--) {
      await addReminder(fixture.database, { title: `Day ${day}`, fireAt: TEST_START_TIME + day * DAY_MS });
    }
    await fixture.reconcile();
    return fixture;
  }

  it("schedules the soonest", async () => {
    const { listPendingTitles } = await createFullFixture();

    expect(listPendingTitles()).toEqual(createDayTitles(1, 56));
  });

  it("schedules the rest as slots become free", async () => {
    const { clock, reconcile, listPendingTitles } = await createFullFixture();

    clock.advanceTime(44 * DAY_MS);
    await reconcile();

    expect(listPendingTitles()).toEqual(createDayTitles(45, 56));
  });

  it("has room for a call's notifications", async () => {
    const { database, reconcile, listPendingTitles } = await createFullFixture();

    await addScheduledCall(database);
    await reconcile();

    expect(listPendingTitles()).toEqual(["Mom", "Mom", "Mom", "Mom", ...createDayTitles(1, 56)]);
  });
});

describe("with one scheduled reminder", () => {
  async function createScheduledFixture() {
    const fixture = await createFixture();
    const profileId = await addProfile(fixture.database);
    const id = await addReminder(fixture.database, { profileId });
    await fixture.reconcile();
    fixture.schedule.mockClear();

    async function writeAndReconcile(write: (transaction: Transaction) => Promise<unknown>) {
      await fixture.database.runTransaction(write);
      await fixture.reconcile();
    }
    return { ...fixture, id, profileId, writeAndReconcile };
  }

  it.each([{ title: "Tulips" }, { fireAt: TEST_START_TIME + MINUTE_MS }])(
    "follows the edit %j",
    async (changes) => {
      const { id, notifier, writeAndReconcile } = await createScheduledFixture();

      await writeAndReconcile((transaction) => updateRecord(transaction, "reminders", id, changes));

      expect(notifier.listPending()).toMatchObject([changes]);
    },
  );

  it.each([
    ["it is done", (transaction, { id }) => updateRecord(transaction, "reminders", id, { done: true })],
    [
      "it moves into the past",
      (transaction, { id }) => updateRecord(transaction, "reminders", id, { fireAt: 0 }),
    ],
    ["it is deleted", (transaction, { id }) => deleteRecord(transaction, "reminders", id)],
    ["its profile is deleted", (transaction, { profileId }) => deleteProfile(transaction, profileId)],
  ])("cancels the notification when %s", async (_name, write) => {
    const fixture = await createScheduledFixture();

    await fixture.writeAndReconcile((transaction) => write(transaction, fixture));

    expect(await fixture.notifier.listIds()).toEqual([]);
  });

  it("replaces the title with a neutral line when the app lock is turned on", async () => {
    const { listPendingTitles, writeAndReconcile } = await createScheduledFixture();

    await writeAndReconcile((transaction) =>
      writeSetting(transaction, APP_LOCK_SETTING, { ...APP_LOCK_SETTING.defaultValue, isEnabled: true }),
    );

    expect(listPendingTitles()).toEqual(["You have a reminder"]);
  });

  it.each([
    ["is a day away", 0],
    ["is one second away", DAY_MS - 1000],
    ["is overdue", 2 * DAY_MS],
  ])("leaves an unchanged notification that %s", async (_name, elapsedMs) => {
    const { clock, notifier, reconcile, schedule } = await createScheduledFixture();

    clock.advanceTime(elapsedMs);
    await reconcile();

    expect(schedule).not.toHaveBeenCalled();
    expect(await notifier.listIds()).toHaveLength(1);
  });

  it.each([
    ["the exact-alarm permission changes", (notifier) => (notifier.isExactAlarmGranted = false)],
    ["the system has lost it", (notifier) => notifier.cancelAll()],
  ])("schedules it again when %s", async (_name, changeSystem) => {
    const { notifier, reconcile, schedule } = await createScheduledFixture();

    await changeSystem(notifier);
    await reconcile();

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it("schedules it again at launch", async () => {
    const { clock, database, notifier, schedule } = await createScheduledFixture();

    await createNotificationReconciler(database, { notifier, clock })();

    expect(schedule).toHaveBeenCalledTimes(1);
    expect(notifier.listPending()).toHaveLength(1);
  });
});

it("schedules the other reminders when one fails, and retries it on the next run", async () => {
  const { database, reconcile, schedule, listPendingTitles } = await createFixture();
  await addReminder(database, { title: "First", fireAt: TEST_START_TIME + MINUTE_MS });
  await addReminder(database, { title: "Second" });
  schedule.mockRejectedValueOnce(new Error("Scheduler unavailable"));

  await expect(reconcile()).rejects.toThrow("Scheduler unavailable");
  expect(listPendingTitles()).toEqual(["Second"]);

  await reconcile();
  expect(listPendingTitles()).toEqual(["First", "Second"]);
});

it("hides the title of a reminder that falls due while a call's screen is shown", async () => {
  const { database, reconcile, listPendingTitles } = await createFixture();
  await addReminder(database, { title: "Date with Sam", fireAt: TEST_START_TIME + MINUTE_MS });
  await addReminder(database, { title: "Tomorrow" });
  const call = createStandbyCall(CALL_CHOICES_SETTING.defaultValue, TEST_START_TIME);

  await database.runTransaction((transaction) => writeSetting(transaction, RESCUE_CALL_SETTING, call));
  await reconcile();

  expect(listPendingTitles().filter((title) => title !== "Mom")).toEqual(["You have a reminder", "Tomorrow"]);
});

it("merges a burst of requests into one run", async () => {
  const { notifier, reconcile } = await createFixture();
  const listIds = jest.spyOn(notifier, "listIds");

  await Promise.all([reconcile(), reconcile(), reconcile()]);

  expect(listIds).toHaveBeenCalledTimes(1);
});
