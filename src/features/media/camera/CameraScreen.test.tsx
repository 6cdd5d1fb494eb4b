import { addProfile } from "@test/factories/journal";
import { addScheduledCall } from "@test/factories/rescue-call";
import { listFiles } from "@test/list-files";
import {
  advanceTime,
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { listProfileMedia } from "@/db/media";
import { MINUTE_MS } from "@/domain/local-time";

/** A Rescue Call rings after one minute. */
async function openCamera(permissions = {}) {
  const device = await createTestDevice();
  Object.assign(device.services.camera.permissions, permissions);
  const profileId = await addProfile(device.database);
  await addScheduledCall(device.database);
  await renderApp(device, `/profiles/${profileId}`);
  await pressButton("Add photos");
  await pressButton(/^Take a photo or video/);
  const listTypes = async () => (await listProfileMedia(device.database, profileId)).map(({ type }) => type);
  return { ...device, listTypes };
}

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

it("saves the photo that the user keeps, and no earlier take", async () => {
  const { services, listTypes } = await openCamera();

  await pressButton("Take photo");
  await pressButton("Retake");
  await pressButton("Take photo");
  await pressButton("Use photo");

  expect(await listTypes()).toEqual(["photo"]);
  expect(listFiles(services.fileStore)).toHaveLength(2);
});

it("records a silent video when the microphone is denied", async () => {
  const { listTypes } = await openCamera({ microphone: false });

  await pressElement("radio", "Video");
  await pressButton("Start recording");
  expect(screen.getByTestId("viewfinder")).toHaveProp("isMuted", true);
  await pressButton("Stop recording");
  await pressButton("Use video");

  expect(await listTypes()).toEqual(["video"]);
});

it("keeps a recording that leaving the app interrupts", async () => {
  const { services } = await openCamera();
  await pressElement("radio", "Video");
  await pressButton("Start recording");

  await runExternalEvent(() => services.appStatus.setValue("background"));
  await runExternalEvent(() => services.appStatus.setValue("active"));

  expect(screen.getByRole("button", { name: "Use video" })).toBeOnTheScreen();
});

it("keeps a photo that does not fit until space is freed", async () => {
  const { services, listTypes } = await openCamera();
  await pressButton("Take photo");
  const freeSpaceSpy = jest.spyOn(services.fileStore, "getFreeByteCount").mockResolvedValue(0);

  await pressButton("Use photo");
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  freeSpaceSpy.mockRestore();
  await pressButton("Use photo");

  expect(await listTypes()).toEqual(["photo"]);
});

it("explains a denied permission, and starts once it is granted in Settings", async () => {
  const { services } = await openCamera({ camera: false });

  await pressButton("Open Settings");
  await runExternalEvent(() => services.appStatus.setValue("background"));
  services.camera.permissions.camera = true;
  await runExternalEvent(() => services.appStatus.setValue("active"));

  expect(services.device.openSystemSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

it("releases the camera under a Rescue Call", async () => {
  await openCamera();
  expect(screen.getByTestId("viewfinder")).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.queryByTestId("viewfinder", HIDDEN_ELEMENTS)).toBeNull();
});

it("keeps a recording that a Rescue Call interrupts, without playing it", async () => {
  await openCamera();
  await pressElement("radio", "Video");
  await pressButton("Start recording");

  await advanceTime(MINUTE_MS);

  expect(screen.getByText("Use video", HIDDEN_ELEMENTS)).toBeOnTheScreen();
  expect(screen.queryByTestId("video-player", HIDDEN_ELEMENTS)).toBeNull();
});

it("keeps a recording when a tapped notification opens another screen", async () => {
  await openCamera();
  await pressElement("radio", "Video");
  await pressButton("Start recording");

  await runExternalEvent(() => router.push("/reminders"));
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Use video" })).toBeOnTheScreen();
});
