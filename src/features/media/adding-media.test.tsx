import { addProfile } from "@test/factories/journal";
import { addMediaWithFiles } from "@test/factories/media";
import { listFiles } from "@test/list-files";
import { createTestDevice, pressButton, renderApp, runExternalEvent } from "@test/render-app";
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

function rejectAfterCopying({ mediaPicker }) {
  const { pickMedia } = mediaPicker;
  mediaPicker.pickMedia = async () => {
    await pickMedia();
    throw new Error("Failed to read picked video");
  };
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
    rejectAfterCopying(services);

    await pressButton(/^Choose from library/);

    expect(screen.getByText(/didn't load from your library/)).toBeOnTheScreen();
    expect(listFiles(services.fileStore)).toEqual([]);
  });

  it("reopens during an import, which a failed second selection leaves intact", async () => {
    const { services, listTypes } = await openAddMenu();
    services.mediaPicker.selection = [{}, {}];
    const resumeEncoding = await delayEncoding(services);
    await pressButton(/^Choose from library/);
    rejectAfterCopying(services);

    for (const name of ["Close", "Back", /^Maya,/, "Add photos", /^Choose from library/])
      await pressButton(name);
    expect(screen.getByText(/didn't load from your library/)).toBeOnTheScreen();
    await runExternalEvent(resumeEncoding);

    expect(await listTypes()).toEqual(["photo", "photo"]);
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
