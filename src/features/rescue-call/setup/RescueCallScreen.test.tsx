import { screen } from "@testing-library/react-native";

import { CALL_FILE_DIRECTORY } from "@/domain/call-choices";
import { MINUTE_MS } from "@/domain/local-time";
import { TEST_START_TIME } from "@test/fakes/clock";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pickDateTime,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  type TestDevice,
} from "@test/render-app";

async function openSetup() {
  const device = await createTestDevice();
  await renderApp(device, "/rescue-call");
  return device;
}

function listCallFiles({ services: { fileStore } }: TestDevice) {
  return fileStore.listDirectory(fileStore.getDocumentUri(CALL_FILE_DIRECTORY));
}

async function scheduleFromTabBar() {
  await pressButton("Quick actions");
  await pressButton(/^Rescue Call,/);
  await pressButton("Schedule call");
}

it.each([
  ["three taps from the tab bar", scheduleFromTabBar],
  [
    "the app icon's quick action",
    ({ services }: TestDevice) => runExternalEvent(services.quickAction.selectAction),
  ],
])("schedules the last choices with %s", async (_name, scheduleCall) => {
  const device = await openSetup();
  await pressButton(/Caller name and photo$/);
  await fillField("Caller name", " Priya ");
  await pressButton("Save caller");
  await pressButton(/Ringtone$/);
  await pressElement("radio", "Chimes");
  await pressButton("Done");
  await pressElement("radio", "30 minutes");
  await renderApp(device);

  await scheduleCall(device);

  expect(device.services.notifier.listPending()[0]).toMatchObject({
    title: "Priya",
    ringtone: "chimes",
    fireAt: expect.closeTo(Date.now() + 30 * MINUTE_MS, -3),
  });
});

it("cancels a scheduled call after a restart", async () => {
  const device = await openSetup();
  await pressButton("Schedule call");
  await renderApp(device, "/rescue-call");

  await pressButton("Cancel call");

  expect(device.services.notifier.listPending()).toEqual([]);
  expect(screen.getByRole("button", { name: "Schedule call" })).toBeOnTheScreen();
});

describe("an exact time", () => {
  async function scheduleAt(fireAt: number) {
    const { services } = await openSetup();
    await pressElement("radio", "Set time");
    await pickDateTime(new Date(fireAt));
    await pressButton("Schedule call");
    return services.notifier.listPending();
  }

  it("is scheduled", async () => {
    const fireAt = TEST_START_TIME + 200 * MINUTE_MS;

    expect((await scheduleAt(fireAt))[0]).toMatchObject({ fireAt });
  });

  it("starts no sooner than the chosen delay", async () => {
    const { notifier } = (await openSetup()).services;
    await pressElement("radio", "1 minute");
    await advanceTime(55_000);

    await pressElement("radio", "Set time");
    await pressButton("Schedule call");

    expect(notifier.listPending()[0]).toMatchObject({ fireAt: TEST_START_TIME + 2 * MINUTE_MS });
  });

  it("is refused at its field when it has passed", async () => {
    expect(await scheduleAt(TEST_START_TIME - MINUTE_MS)).toEqual([]);
    expect(screen.getByRole("alert")).toHaveTextContent(/already passed/);
  });
});

it("explains denied notifications, and still rings on the standby screen", async () => {
  const { handset, notifier } = (await openSetup()).services;
  notifier.permission = "denied";
  await pressElement("radio", "1 minute");

  await pressButton("Schedule call");
  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();

  await pressButton("Open standby screen");
  expect(handset.isScreenKeptAwake).toBe(true);

  await advanceTime(MINUTE_MS);
  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

it("links to the exact-alarm permission when it is missing", async () => {
  const device = await createTestDevice();
  device.services.notifier.isExactAlarmGranted = false;
  await renderApp(device, "/rescue-call");

  await pressButton("Allow exact timing");

  expect(device.services.notifier.isExactAlarmGranted).toBe(true);
});

it("previews one sound at a time", async () => {
  await openSetup();

  await pressButton("Play Marimba");
  await pressButton(/^Play .*locked out/);

  expect(screen.getByRole("button", { name: /^Stop/ })).toHaveAccessibleName(/locked out/);
});

it("does not resume a preview after backgrounding", async () => {
  const { appStatus, audio } = (await openSetup()).services;
  await pressButton(/^Play .*locked out/);

  await runExternalEvent(() => appStatus.setValue("background"));
  await runExternalEvent(() => appStatus.setValue("active"));

  expect(audio.currentSound).toBeNull();
});

it("stops a preview when a sheet covers its row", async () => {
  const { audio } = (await openSetup()).services;
  await pressButton("Play Marimba");

  await pressButton(/or record your own$/);

  expect(audio.currentSound).toBeNull();
});

it("keeps only the saved caller photo", async () => {
  const device = await openSetup();
  device.services.mediaPicker.selection = [{}];
  await pressButton(/Caller name and photo$/);

  await pressButton("Add a photo");
  await pressButton("Change photo");
  await pressButton("Save caller");

  expect(await listCallFiles(device)).toHaveLength(1);
});

describe("recording a message", () => {
  async function startRecording({ isPermissionGranted = true } = {}) {
    const device = await openSetup();
    device.services.voiceRecorder.isPermissionGranted = isPermissionGranted;
    await pressButton(/or record your own$/);
    await pressButton("Record your own");
    return device;
  }

  it("plays it in a test call", async () => {
    const { audio, fileStore } = (await startRecording()).services;
    await pressButton("Stop and save");
    await pressButton("Done");

    await pressButton("Try a test call");
    await advanceTime(5000);
    await pressButton("Accept");

    expect(await fileStore.readFile(audio.currentSound.source)).toEqual(Uint8Array.of(1, 2, 3));
  });

  it.each([
    ["the sheet is closed", () => pressButton("Close")],
    ["two minutes have passed", () => advanceTime(2 * MINUTE_MS)],
    [
      "the app is left",
      ({ services }: TestDevice) => runExternalEvent(() => services.appStatus.setValue("background")),
    ],
  ])("stops and saves it when %s", async (_name, interruptRecording) => {
    const device = await startRecording();

    await interruptRecording(device);

    expect(device.services.voiceRecorder.isRecording).toBe(false);
    expect(await listCallFiles(device)).toHaveLength(1);
  });

  it("explains a denied microphone", async () => {
    await startRecording({ isPermissionGranted: false });

    expect(screen.getByText(/Allow the microphone/)).toBeOnTheScreen();
  });
});

it("offers neither a call nor the quick action on a tablet", async () => {
  const device = await createTestDevice();
  device.services.device.isTablet = true;

  await renderApp(device, "/rescue-call");

  expect(screen.getByText("This one needs a phone")).toBeOnTheScreen();
  expect(device.services.quickAction.registeredTitle).toBeNull();
});
