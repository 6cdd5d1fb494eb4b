import { cleanupAsync, screen } from "@testing-library/react-native";

import { writeSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";

import { signInTestDevices, syncTestDevices } from "../factories/account";
import { addDateEntry, addProfile, addReminder } from "../factories/journal";
import { TEST_START_TIME } from "../fakes/clock";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pickDateTime,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "../render-app";

it("delivers a reminder set for two minutes ahead, and opens the profile on a tap", async () => {
  const device = await createTestDevice();
  const { notifier } = device.services;
  notifier.permission = "undetermined";
  const profileId = await addProfile(device.database);
  const app = await renderApp(device, "/reminders/new");
  expect(notifier.promptCount).toBe(0);

  await fillField("Title", "Wish her luck");
  await pickDateTime(new Date(TEST_START_TIME + 2 * MINUTE_MS));
  await pressButton(/^Maya,/);
  await pressButton("Save reminder");
  await advanceTime(2 * MINUTE_MS);
  expect(notifier.listDelivered()).toMatchObject([{ title: "Wish her luck" }]);

  await runExternalEvent(() => notifier.tapDelivered());
  expect(app.getPathname()).toBe(`/profiles/${profileId}`);
});

describe("a notification tapped while the app is not running", () => {
  async function tapWhileClosed({ hasProfile = true, isAppLockEnabled = false } = {}) {
    const device = await createTestDevice();
    const profileId = hasProfile ? await addProfile(device.database) : null;
    await addReminder(device.database, { profileId, fireAt: TEST_START_TIME + MINUTE_MS });
    await renderApp(device);
    await cleanupAsync();
    await device.database.runTransaction((transaction) =>
      writeSetting(transaction, APP_LOCK_SETTING, { isEnabled: isAppLockEnabled, timeoutMs: 0 }),
    );
    await advanceTime(MINUTE_MS);
    device.services.notifier.tapDelivered();
    return { device, profileId };
  }

  it.each([false, true])("opens the profile once, with app lock enabled: %s", async (isAppLockEnabled) => {
    const { device, profileId } = await tapWhileClosed({ isAppLockEnabled });

    const app = await renderApp(device);
    expect(app.getPathname()).toBe(`/profiles/${profileId}`);

    await pressButton("Back");
    expect(app.getPathname()).toBe("/");
    expect((await renderApp(device)).getPathname()).toBe("/");
  });

  it("opens the list when the reminder has no profile", async () => {
    const { device } = await tapWhileClosed({ hasProfile: false });

    expect((await renderApp(device)).getPathname()).toBe("/reminders");
  });
});

it("schedules a reminder that a sync delivers", async () => {
  const [tablet, phone] = [await createTestDevice(), await createTestDevice()];
  await signInTestDevices(tablet, phone);
  await addReminder(tablet.database);
  await syncTestDevices(tablet);

  await renderApp(phone);
  await advanceTime(5000);

  expect(phone.services.notifier.listPending()).toMatchObject([{ title: "Pick up flowers" }]);
});

it("refuses a time in the past at its field", async () => {
  const app = await renderApp(await createTestDevice(), "/reminders/new");

  await fillField("Title", "Too late");
  await pickDateTime(new Date(TEST_START_TIME - MINUTE_MS));
  await pressButton("Save reminder");

  expect(screen.getByRole("alert")).toHaveTextContent(/already passed/);
  expect(app.getPathname()).toBe("/reminders/new");
});

it("links a reminder to one of the profile's planned dates", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  const dateId = await addDateEntry(device.database, profileId, {
    status: "planned",
    startAt: TEST_START_TIME + DAY_MS,
  });
  await renderApp(device, `/reminders/new?profileId=${profileId}`);

  await fillField("Title", "Book a table");
  await pressButton(/^For a date,/);
  await pressElement("radio", "Tomorrow · 12:00 PM");
  await pressButton("Save reminder");

  expect(await device.database.selectRows("SELECT profileId, dateId FROM reminders")).toEqual([
    { profileId, dateId },
  ]);
});

describe("with notifications denied", () => {
  async function saveDeniedReminder() {
    const device = await createTestDevice();
    device.services.notifier.permission = "undetermined";
    device.services.notifier.promptResult = "denied";
    await renderApp(device, "/reminders");
    await pressButton("New reminder");
    await fillField("Title", "Book a table");
    await pressButton("Save reminder");
    return device.services;
  }

  it("saves the reminder, and explains with a link to the system's settings", async () => {
    const { device } = await saveDeniedReminder();

    await pressButton("Open Settings");

    expect(screen.getByRole("checkbox", { name: "Book a table" })).toBeOnTheScreen();
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  it("schedules the reminder on return from granting the permission", async () => {
    const { appStatus, notifier } = await saveDeniedReminder();

    await runExternalEvent(() => appStatus.setValue("background"));
    notifier.permission = "granted";
    await runExternalEvent(() => appStatus.setValue("active"));

    expect(notifier.listPending()).toMatchObject([{ title: "Book a table" }]);
    expect(screen.queryByText("Notifications are off")).toBeNull();
  });
});

it.each([
  ["marked as done", () => pressElement("checkbox", "Pick up flowers")],
  ["deleted", () => pressButton(/^Pick up flowers,/).then(() => pressButton("Delete reminder"))],
])("cancels the notification of a reminder %s, until Undo", async (_name, removeReminder) => {
  const device = await createTestDevice();
  await addReminder(device.database);
  await renderApp(device, "/reminders");

  await removeReminder();
  expect(device.services.notifier.listPending()).toEqual([]);

  await pressButton("Undo");
  expect(device.services.notifier.listPending()).toHaveLength(1);
});
