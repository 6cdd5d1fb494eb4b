import { cleanupAsync, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { writeSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import type { CallChoices } from "@/domain/call-choices";
import { MINUTE_MS } from "@/domain/local-time";
import { RING_TIMEOUT_MS } from "@/domain/rescue-call";
import { addProfile } from "@test/factories/journal";
import { addScheduledCall } from "@test/factories/rescue-call";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  type TestDevice,
} from "@test/render-app";

async function launchWithScheduledCall(choices: Partial<CallChoices> = {}, url = "/") {
  const device = await createTestDevice();
  await addProfile(device.database);
  await addScheduledCall(device.database, choices);
  await renderApp(device, url);
  return device;
}

async function receiveCall(choices: Partial<CallChoices> = {}) {
  const device = await launchWithScheduledCall(choices);
  await advanceTime(MINUTE_MS);
  return device;
}

function holdLockButton() {
  fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "longPress");
}

describe("in the foreground", () => {
  it("rings with a looping ringtone and vibration, on a screen kept awake", async () => {
    const { audio, handset } = (await receiveCall()).services;

    expect(screen.getByRole("heading", { name: "Mom" })).toBeOnTheScreen();
    expect(audio.currentSound).toMatchObject({ mode: "speaker", isLooping: true });
    expect(handset).toMatchObject({ isVibrating: true, isScreenKeptAwake: true });
  });

  it("leaves the ringing to the notifications when the phone is locked meanwhile", async () => {
    const { appStatus, audio, handset, notifier } = (await receiveCall()).services;

    await runExternalEvent(() => appStatus.setValue("background"));

    expect(audio.currentSound).toBeNull();
    expect(handset.isVibrating).toBe(false);
    expect(notifier.listPending()).toHaveLength(3);
  });

  it.each([
    ["ios", "Accept"],
    ["android", "Answer"],
  ] as const)("runs a silent call's timer on the %s screen", async (style, answerLabel) => {
    const { audio, handset } = (await launchWithScheduledCall({ mode: "silent" })).services;
    handset.callScreenStyle = style;
    await advanceTime(MINUTE_MS);

    await pressButton(answerLabel);
    await advanceTime(7500);

    expect(screen.getByText("00:07")).toBeOnTheScreen();
    expect(audio.currentSound).toBeNull();
  });

  it("moves the message to the speaker without restarting it", async () => {
    const { audio } = (await receiveCall()).services;
    await pressButton("Accept");
    const message = audio.currentSound;

    await pressElement("switch", "Speaker");

    expect(audio.currentSound).toBe(message);
    expect(message).toMatchObject({ mode: "speaker" });
  });

  it("releases the earpiece while an answered call is in the background", async () => {
    const { appStatus, audio } = (await receiveCall()).services;
    await pressButton("Accept");

    await runExternalEvent(() => appStatus.setValue("background"));

    expect(audio.currentSound).toBeNull();
  });

  it("does not repeat a finished message after backgrounding", async () => {
    const { appStatus, audio } = (await receiveCall()).services;
    await pressButton("Accept");
    await runExternalEvent(audio.finishSound);

    await runExternalEvent(() => appStatus.setValue("background"));
    await runExternalEvent(() => appStatus.setValue("active"));

    expect(audio.currentSound).toBeNull();
  });

  it.each([
    ["declined", () => pressButton("Decline"), "Call ended"],
    ["hung up", () => pressButton("Accept").then(() => pressButton("End")), "Call ended"],
    ["missed", () => advanceTime(RING_TIMEOUT_MS), "Missed call from Mom"],
  ])("ends a %s call on a silent, neutral screen", async (_name, endCall, expectedText) => {
    const { audio, handset, notifier } = (await receiveCall()).services;

    await endCall();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText("Maya")).toBeNull();
    expect(audio.currentSound).toBeNull();
    expect(handset).toMatchObject({ isVibrating: false, isScreenKeptAwake: false });
    expect(await notifier.listIds()).toEqual([]);
  });

  it("can be answered while the database refuses writes", async () => {
    const { services } = await receiveCall();
    await (await services.openSqlConnection()).executeScript("PRAGMA query_only = ON");

    await pressButton("Accept");

    expect(services.audio.currentSound).toMatchObject({ mode: "earpiece" });
  });

  it("swallows Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await launchWithScheduledCall();
    addEventListener.mockClear();

    await advanceTime(MINUTE_MS);

    const isHandled = addEventListener.mock.calls.some(([, handleBack]) => handleBack());
    expect(isHandled).toBe(Platform.OS === "android");
  });

  it("does not ring after the stored call is erased", async () => {
    const { database, services } = await launchWithScheduledCall();

    await runExternalEvent(() =>
      database.runTransaction((transaction) =>
        transaction.writeRows("device_settings", "DELETE FROM device_settings"),
      ),
    );
    await advanceTime(MINUTE_MS);

    expect(services.audio.playedSounds).toEqual([]);
    expect(await services.notifier.listIds()).toEqual([]);
  });
});

describe("the neutral screen", () => {
  it("offers no way out after a stray tap, or a while after a stray hold", async () => {
    await receiveCall();
    await pressButton("Decline");

    await pressButton("Hold to unlock");
    expect(screen.queryByText("Open app")).toBeNull();

    holdLockButton();
    await advanceTime(10_000);
    expect(screen.getAllByRole("button")).toHaveLength(1);
  });

  it("returns to the interrupted form after a hold and a tap", async () => {
    await launchWithScheduledCall({}, "/reminders/new");
    await fillField("Title", "Unsaved");
    await advanceTime(MINUTE_MS);
    await pressButton("Decline");

    holdLockButton();
    await pressButton("Open app");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Unsaved");
  });
});

describe("a launch after the quick action was used", () => {
  it.each([
    ["ignores a replay of that selection", "replayFirstSelection", false],
    ["starts a call for a new selection", "selectAction", true],
  ])("%s", async (_behavior, launchMethod, isCallExpected) => {
    const device = await createTestDevice();
    const { notifier, quickAction } = device.services;
    await renderApp(device);
    await runExternalEvent(quickAction.selectAction);
    holdLockButton();
    await pressButton("Cancel call");
    await cleanupAsync();

    quickAction[launchMethod]();
    await renderApp(device);

    expect(notifier.listPending().length > 0).toBe(isCallExpected);
  });
});

describe("with the app lock on", () => {
  function enableAppLock({ database }: TestDevice) {
    return runExternalEvent(() =>
      database.runTransaction((transaction) =>
        writeSetting(transaction, APP_LOCK_SETTING, { isEnabled: true, timeoutMs: 0 }),
      ),
    );
  }

  it.each([
    ["the notification", ({ notifier }) => notifier.tapDelivered(), "Accept"],
    ["the notification's Answer button", ({ notifier }) => notifier.tapDelivered("answer"), "End"],
    ["the notification's Decline button", ({ notifier }) => notifier.tapDelivered("decline"), "Call ended"],
    ["the quick action", ({ quickAction }) => quickAction.selectAction(), "12:06 PM"],
    ["the app's icon while the call rings", () => undefined, "Accept"],
  ])(
    "mounts no journal and shows no prompt on a cold start from %s",
    async (_name, launchApp, expectedText) => {
      const device = await launchWithScheduledCall();
      await cleanupAsync();
      await enableAppLock(device);
      await advanceTime(MINUTE_MS);
      const protectAppSwitcher = jest.spyOn(device.services.screenPrivacy, "protectAppSwitcher").mockClear();

      launchApp(device.services);
      await renderApp(device);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText("Maya", { includeHiddenElements: true })).toBeNull();
      // The lock's gate calls this when it mounts, even for one frame.
      expect(protectAppSwitcher).not.toHaveBeenCalled();
      expect(device.services.authenticator.promptMessages).toEqual([]);
    },
  );

  it("rings above the lock on a return to the foreground, and prompts only after the neutral screen", async () => {
    const device = await launchWithScheduledCall();
    const { appStatus, authenticator } = device.services;
    await enableAppLock(device);
    await runExternalEvent(() => appStatus.setValue("background"));
    await advanceTime(MINUTE_MS);

    await runExternalEvent(() => appStatus.setValue("active"));
    await pressButton("Decline");
    expect(authenticator.promptMessages).toEqual([]);

    holdLockButton();
    await pressButton("Open app");
    expect(authenticator.promptMessages).toHaveLength(1);
  });
});
