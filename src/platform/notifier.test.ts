import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { canScheduleExactAlarms } from "react-native-permissions";

import { createNotifier } from "./notifier";

jest.mock("react-native-permissions", () => ({ canScheduleExactAlarms: jest.fn(), openSettings: jest.fn() }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createResponse(data: object, actionIdentifier = "expo.modules.notifications.actions.DEFAULT") {
  return { actionIdentifier, notification: { request: { identifier: "id", content: { data } } } };
}

beforeEach(() => jest.resetAllMocks());

it("schedules a reminder with its title only", async () => {
  await createNotifier().schedule({
    kind: "reminder",
    id: "id",
    title: "Flowers",
    fireAt: 5000,
    reminderId: "r",
  });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "id",
    content: { title: "Flowers", sound: true, priority: "high", data: { kind: "reminder", reminderId: "r" } },
    trigger: { type: "date", date: 5000, channelId: "reminders_v1" },
  });
});

describe("a call", () => {
  beforeEach(() =>
    createNotifier().schedule({ kind: "call", id: "id", title: "Mom", fireAt: 5000, ringtone: "chimes" }),
  );

  it("is time-sensitive, with its ringtone", () => {
    expect(library.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
      content: {
        title: "Mom",
        body: "Incoming call",
        sound: "ring_chimes.wav",
        interruptionLevel: "timeSensitive",
      },
      trigger: { channelId: "call_chimes_v1" },
    });
  });

  it("creates its ringtone's channel on Android only", () => {
    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.OS === "android" ? [["call_chimes_v1", { sound: "ring_chimes.wav" }]] : [],
    );
  });
});

it.each([
  ["reminder", true],
  ["call", false],
])("presents a %s in the foreground: %s", async (kind, isShown) => {
  createNotifier();
  const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

  expect(await handleNotification(createResponse({ kind }).notification)).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});

it("reports the launch tap once when both the getter and the listener deliver it", () => {
  const response = createResponse({ kind: "reminder", reminderId: "r" });
  library.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNotifier().onTap("reminder", listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(listener.mock.calls).toEqual([[{ reminderId: "r" }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  [undefined, "open"],
  ["answer", "answer"],
  ["decline", "decline"],
])("maps the call button %s to the action %s", (actionIdentifier, action) => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ kind: "call" }, actionIdentifier));
  const listener = jest.fn();

  createNotifier().onTap("call", listener);

  expect(listener).toHaveBeenCalledWith({ action });
});

it("lists its own pending and delivered notifications", async () => {
  const content = { data: { kind: "reminder" } };
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "pending", content }]);
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: "delivered", content } },
    { request: { identifier: "group-summary", content: { data: {} } } },
  ]);

  expect(await createNotifier().listIds()).toEqual(["pending", "delivered"]);
});

it("cancels a notification whether it is pending or delivered", async () => {
  await createNotifier().cancel("id");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id");
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith("id");
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expected);
});

it("depends on the exact-alarm permission on Android only", async () => {
  jest.mocked(canScheduleExactAlarms).mockResolvedValue(false);

  expect(await createNotifier().canScheduleExactly()).toBe(Platform.OS !== "android");
});
