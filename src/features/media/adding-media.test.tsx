import { addProfile } from "@test/factories/journal";
import { addMediaWithFiles } from "@test/factories/media";
import { listFiles } from "@test/list-files";
import { createTestDevice, pressButton, pressElement, renderApp, runExternalEvent } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { Mutex } from "async-mutex";

import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { listProfileMedia } from "@/db/media";
import { MAX_VIDEO_BYTES } from "@/domain/media";

async function openAddMenu() {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  await renderApp(device);
  await pressButton(/^Maya,/);
  await pressButton("Add photos");
  const listTypes = async () => (await listProfileMedia(device.database, profileId)).map(({ type }) => type);
  return { ...device, device, profileId, listTypes };
}

/** Holds back encoding until the returned function is called. */
async function delayEncoding({ mediaEncoder }) {
  const mutex = new Mutex();
  const { encodeJpeg } = mediaEncoder;
  mediaEncoder.encodeJpeg = (...parameters) => mutex.runExclusive(() => encodeJpeg(...parameters));
  return mutex.acquire();
}

describe("the library", () => {
  it("shows progress, and then the photos in the header", async () => {
    const { services } = await openAddMenu();
    services.mediaPicker.selection = [{}, {}];
    const resumeEncoding = await delayEncoding(services);

    await pressButton(/^Choose from library/);
    expect(screen.getByRole("heading", { name: "Adding 1 of 2" })).toBeOnTheScreen();
    await runExternalEvent(resumeEncoding);

    expect(screen.getByText("Added 2 photos")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Photo 1 of 2" })).toBeOnTheScreen();
  });

  it("names each file that was not added, and why", async () => {
    const { services } = await openAddMenu();
    services.mediaPicker.selection = [
      { kind: "video", fileName: "Concert.mov", byteCount: MAX_VIDEO_BYTES + 1 },
      {},
    ];

    await pressButton(/^Choose from library/);

    expect(screen.getByRole("heading", { name: "Added 1 of 2" })).toBeOnTheScreen();
    expect(screen.getByText("Concert.mov")).toBeOnTheScreen();
    expect(screen.getByText(/over 200 MB/)).toBeOnTheScreen();
  });

  it("finishes the import and reports a failure after the user has left the screen", async () => {
    const { services } = await openAddMenu();
    services.mediaPicker.selection = [{}, { byteCount: 1 }];
    const resumeEncoding = await delayEncoding(services);

    await pressButton(/^Choose from library/);
    await pressButton("Close");
    await pressButton("Back");
    await runExternalEvent(resumeEncoding);

    expect(screen.getByText(/^Added 1 of 2\. That file couldn't be read/)).toBeOnTheScreen();
  });

  it("deletes the copies of a selection that the system fails to finish", async () => {
    const { services } = await openAddMenu();
    services.mediaPicker.selection = [{}];
    await services.mediaPicker.pickMedia();
    jest.spyOn(services.mediaPicker, "pickMedia").mockRejectedValue(new Error("Failed to read picked video"));

    await pressButton(/^Choose from library/);

    expect(screen.getByText(/didn't load from your library/)).toBeOnTheScreen();
    expect(listFiles(services.fileStore)).toEqual([]);
  });

  it("imports the selection at the next launch when Android ended the app behind the picker", async () => {
    const { services, device, listTypes } = await openAddMenu();
    jest.spyOn(services.mediaPicker, "pickMedia").mockReturnValue(new Promise(() => {}));
    await pressButton(/^Choose from library/);

    services.mediaPicker.pendingSelection = [{}];
    await renderApp(device);

    expect(await listTypes()).toEqual(["photo"]);
  });
});

describe("the camera", () => {
  it("saves the photo that the user keeps, and no earlier take", async () => {
    const { services, listTypes } = await openAddMenu();
    await pressButton(/^Take a photo or video/);

    await pressButton("Take photo");
    await pressButton("Retake");
    await pressButton("Take photo");
    await pressButton("Use photo");

    expect(await listTypes()).toEqual(["photo"]);
    expect(listFiles(services.fileStore)).toHaveLength(2);
  });

  it("records a silent video when the microphone is denied", async () => {
    const { services, listTypes } = await openAddMenu();
    services.camera.permissions.microphone = false;
    await pressButton(/^Take a photo or video/);

    await pressElement("radio", "Video");
    await pressButton("Start recording");
    expect(screen.getByTestId("viewfinder")).toHaveProp("isMuted", true);
    await pressButton("Stop recording");
    await pressButton("Use video");

    expect(await listTypes()).toEqual(["video"]);
  });

  it("keeps a recording that leaving the app interrupts", async () => {
    const { services } = await openAddMenu();
    await pressButton(/^Take a photo or video/);
    await pressElement("radio", "Video");
    await pressButton("Start recording");

    await runExternalEvent(() => services.appStatus.setValue("background"));
    await runExternalEvent(() => services.appStatus.setValue("active"));

    expect(screen.getByRole("button", { name: "Use video" })).toBeOnTheScreen();
  });

  it("keeps a photo that does not fit until space is freed", async () => {
    const { services, listTypes } = await openAddMenu();
    await pressButton(/^Take a photo or video/);
    await pressButton("Take photo");
    const freeSpaceSpy = jest.spyOn(services.fileStore, "getFreeByteCount").mockResolvedValue(0);

    await pressButton("Use photo");
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    freeSpaceSpy.mockRestore();
    await pressButton("Use photo");

    expect(await listTypes()).toEqual(["photo"]);
  });

  it("explains a denied permission, and starts once it is granted in Settings", async () => {
    const { services } = await openAddMenu();
    services.camera.permissions.camera = false;
    await pressButton(/^Take a photo or video/);

    await pressButton("Open Settings");
    await runExternalEvent(() => services.appStatus.setValue("background"));
    services.camera.permissions.camera = true;
    await runExternalEvent(() => services.appStatus.setValue("active"));

    expect(services.device.openSystemSettings).toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });
});

describe("cleanup", () => {
  it("removes at launch what an interrupted import left", async () => {
    const device = await createTestDevice();
    const { fileStore } = device.services;
    const cacheUris = ["ImagePicker/a.heic", "ImageManipulator/b.jpg", "Camera/c.mov"].map(
      fileStore.getCacheUri,
    );
    for (const uri of [...cacheUris, fileStore.getDocumentUri("media/d.jpg")])
      await fileStore.writeFile(uri, Uint8Array.of(1));

    await renderApp(device);

    expect(listFiles(fileStore)).toEqual([]);
  });

  it("removes a profile's files when it is purged", async () => {
    const { database, services, profileId } = await openAddMenu();
    await runExternalEvent(() => addMediaWithFiles({ database, fileStore: services.fileStore }, profileId));

    await runExternalEvent(() =>
      database.runTransaction(async (transaction) => {
        await deleteProfile(transaction, profileId);
        await purgeProfile(transaction, profileId);
      }),
    );

    expect(listFiles(services.fileStore)).toEqual([]);
  });
});
