import { cpSync, rmSync } from "node:fs";

import { signInTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import { addScheduledCall } from "@test/factories/rescue-call";
import { addKeyedMedia, findPlaintextFiles, setUpVault } from "@test/factories/vault";
import { TEST_START_TIME } from "@test/fakes/clock";
import { createNodeFileStore } from "@test/fakes/file-store";
import {
  advanceTime,
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  TABLET_WINDOW,
} from "@test/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { readProfileMedia } from "@/db/media";
import { writeSetting } from "@/db/settings";
import { APP_LOCK_SETTING } from "@/domain/app-lock";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";

/** One item a day from January 8 back to January 5. The first is the cover. */
async function createJournal() {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  const items = [];
  for (const [index, type] of ["photo", "video", "screenshot", "photo"].entries()) {
    items.push(
      await addKeyedMedia(device, profileId, {
        type,
        capturedAt: TEST_START_TIME - index * DAY_MS,
        createdAt: index,
      }),
    );
  }
  return { ...device, device, profileId, items };
}

async function openGrid() {
  const journal = await createJournal();
  await renderApp(journal.device, `/profiles/${journal.profileId}/media`);
  return journal;
}

const listTileLabels = () =>
  screen
    .queryAllByRole("button", { name: /^(Photo|Video|Screenshot),/ })
    .map(({ props }) => props.accessibilityLabel);
const listImageUris = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const queryPlayer = () => screen.queryByTestId("video-player", { includeHiddenElements: true });

describe("the grid", () => {
  it("lists the newest first and loads thumbnails only", async () => {
    await openGrid();

    expect(listTileLabels()).toEqual([
      "Photo, Jan 8, Cover",
      "Video, Jan 7",
      "Screenshot, Jan 6",
      "Photo, Jan 5",
    ]);
    expect(listImageUris().filter((uri) => !uri.includes("thumbnail"))).toEqual([]);
  });

  it("filters by type", async () => {
    await openGrid();

    await pressElement("radio", "Videos");

    expect(listTileLabels()).toEqual(["Video, Jan 7"]);
  });

  it("sets a long-pressed photo as the cover", async () => {
    const { database, profileId, items } = await openGrid();

    await runExternalEvent(() =>
      fireEvent(screen.getByRole("button", { name: "Photo, Jan 5" }), "longPress"),
    );
    await pressButton("Set as cover");

    expect((await readProfileMedia(database, profileId)).coverMediaId).toBe(items[3].id);
  });

  it("deletes only the selected items that the filter shows", async () => {
    await openGrid();
    await pressButton("Select");
    await pressButton("Select all");
    await pressElement("radio", "Photos");

    await pressButton("Delete");
    await pressButton("Delete");

    await pressButton("Show everything");
    expect(listTileLabels()).toEqual(["Video, Jan 7", "Screenshot, Jan 6"]);
  });

  it("undoes a deletion", async () => {
    await openGrid();
    await pressButton("Select");
    await pressButton("Select all");
    await pressButton("Delete");
    await pressButton("Delete");

    await pressButton("Undo");

    expect(listTileLabels()).toHaveLength(4);
  });
});

describe("the viewer", () => {
  it("has a player only while the video is the current page", async () => {
    await openGrid();

    await pressButton("Video, Jan 7");
    expect(screen.getByTestId("video-player")).toHaveProp("uri", expect.stringMatching(/original\.mp4$/));
    await pressButton("Next");

    expect(queryPlayer()).toBeNull();
  });

  it("releases the player under the app lock", async () => {
    const { database, services } = await openGrid();
    await runExternalEvent(() =>
      database.runTransaction((transaction) =>
        writeSetting(transaction, APP_LOCK_SETTING, { isEnabled: true, timeoutMs: 0 }),
      ),
    );
    await pressButton("Video, Jan 7");
    expect(queryPlayer()).not.toBeNull();

    await runExternalEvent(() => services.appStatus.setValue("background"));

    expect(queryPlayer()).toBeNull();
  });

  it("releases the player under a Rescue Call", async () => {
    const { device, database, profileId } = await createJournal();
    await addScheduledCall(database);
    await renderApp(device, `/profiles/${profileId}/media`);
    await pressButton("Video, Jan 7");
    expect(queryPlayer()).not.toBeNull();

    await advanceTime(MINUTE_MS);

    expect(queryPlayer()).toBeNull();
  });

  it("shows the next item after a deletion", async () => {
    await openGrid();
    await pressButton("Video, Jan 7");

    await pressButton("Delete");
    await pressButton("Delete");

    expect(screen.getByText("Jan 6")).toBeOnTheScreen();
    expect(screen.getByText(/2 of 3$/)).toBeOnTheScreen();
  });

  it("closes and still offers Undo when its last item is deleted", async () => {
    await openGrid();
    await pressElement("radio", "Videos");
    await pressButton("Video, Jan 7");

    await pressButton("Delete");
    await pressButton("Delete");
    await pressButton("Undo");

    expect(listTileLabels()).toEqual(["Video, Jan 7"]);
  });

  it("explains a video that does not play", async () => {
    await openGrid();
    await pressButton("Video, Jan 7");

    await runExternalEvent(() => fireEvent(screen.getByTestId("video-player"), "error"));

    expect(screen.getByText("This video didn't open")).toBeOnTheScreen();
  });
});

describe("an original that is not on this device", () => {
  async function openOnSecondDevice({ isBackedUp, isOnline, isMetered = false }) {
    const { device, database, profileId } = await createJournal();
    await database.runTransaction((transaction) =>
      writeSetting(transaction, MEDIA_BACKUP_SETTING, isBackedUp),
    );
    const secondDevice = await createTestDevice();
    await signInTestDevices(device, secondDevice);
    await renderApp(device);
    await advanceTime(5000);
    await renderApp(secondDevice, `/profiles/${profileId}/media`);
    await advanceTime(5000);
    await runExternalEvent(() => secondDevice.services.isOnline.setValue(isOnline));
    await runExternalEvent(() => secondDevice.services.isMetered.setValue(isMetered));
    await pressButton("Video, Jan 7");
    return secondDevice;
  }

  it("waits while offline, and then downloads and plays", async () => {
    const { services } = await openOnSecondDevice({ isBackedUp: true, isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await runExternalEvent(() => services.isOnline.setValue(true));

    expect(await screen.findByTestId("video-player")).toBeOnTheScreen();
  });

  it("downloads a video over a metered connection only on request", async () => {
    await openOnSecondDevice({ isBackedUp: true, isOnline: true, isMetered: true });
    await advanceTime(5000);
    expect(queryPlayer()).toBeNull();

    await pressButton(/^Download \(/);

    expect(await screen.findByTestId("video-player")).toBeOnTheScreen();
  });

  it("says that it was not backed up", async () => {
    await openOnSecondDevice({ isBackedUp: false, isOnline: true });

    expect(await screen.findByText("Not backed up")).toBeOnTheScreen();
  });
});

it("opens a memory from the calendar among that day's media only", async () => {
  const { device } = await createJournal();
  await renderApp(device, "/calendar");

  await pressButton("Photo, Jan 8, Maya");

  expect(screen.getByText(/1 of 1$/)).toBeOnTheScreen();
});

it("shows a tablet the items other than the cover, beside the Vault", async () => {
  const { device, profileId } = await createJournal();

  await renderApp(device, `/profiles/${profileId}`, TABLET_WINDOW);

  expect(listTileLabels()).toEqual(["Video, Jan 7", "Screenshot, Jan 6", "Photo, Jan 5"]);
  expect(screen.getByRole("button", { name: "Vault" })).toBeOnTheScreen();
});

it("opens every photo after the documents directory has moved", async () => {
  const { device, services, profileId } = await createJournal();
  const { rootDirectory } = services.fileStore;
  services.fileStore = createNodeFileStore();
  cpSync(rootDirectory, services.fileStore.rootDirectory, { recursive: true });
  rmSync(rootDirectory, { recursive: true });

  await renderApp(device, `/profiles/${profileId}`);
  await pressButton("Photo 1 of 2");

  const byteCounts = await Promise.all([...new Set(listImageUris())].map(services.fileStore.getByteCount));
  expect(byteCounts).toEqual(Array(4).fill(expect.any(Number)));
});

it("removes a cover that is moved to the Vault from every screen, file and cache", async () => {
  const { device, items } = await createJournal();
  const [cover] = items;
  await setUpVault(device);
  await renderApp(device, "/calendar");
  await pressElement("tab", /Profiles/);
  await pressButton(/^Maya,/);
  await pressButton("Photo 1 of 2");
  expect(listImageUris().join()).toContain(cover.id);

  await pressButton("Move to Vault");

  expect(listImageUris().join()).not.toContain(cover.id);
  expect(findPlaintextFiles(device, cover)).toEqual([]);
  expect(device.services.screenPrivacy.clearImageCaches).toHaveBeenCalled();
});
