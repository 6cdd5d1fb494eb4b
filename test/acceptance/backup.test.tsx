import { signInTestDevices } from "@test/factories/account";
import { addSampleJournal, exportBytes, readJournalText } from "@test/factories/archive";
import { addReminder } from "@test/factories/journal";
import { addMedia } from "@test/factories/media";
import { findPlaintextFiles } from "@test/factories/vault";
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

import { awardBadges } from "@/db/badges";

async function createDeviceWithJournal() {
  const device = await createTestDevice();
  const sharedArchives: Uint8Array[] = [];
  device.services.sharing.shareFile.mockImplementation(
    async (uri) => void sharedArchives.push(await device.services.fileStore.readFile(uri)),
  );
  return { ...device, ...(await addSampleJournal(device)), sharedArchives };
}

const listCacheFiles = ({ services }) =>
  listFiles(services.fileStore).filter((path) => path.startsWith("cache"));

describe("Export", () => {
  it("shares the journal without the Vault, and then removes the file", async () => {
    const device = await createDeviceWithJournal();
    await renderApp(device, "/settings/export");

    await pressButton("Export my journal");

    expect(screen.getByText("Your journal is exported")).toBeVisible();
    expect(JSON.parse(readJournalText(device.sharedArchives[0])).records.media).toMatchObject([
      { id: device.photo.id },
    ]);
    expect(listCacheFiles(device)).toEqual([]);
  });

  it.each([
    ["approved", [true]],
    ["cancelled", []],
  ])("shares the Vault only after unlocking (%s)", async (result, expectedInclusions) => {
    const device = await createDeviceWithJournal();
    device.services.authenticator.result = result;
    await renderApp(device, "/settings/export");

    await pressElement("switch", /^Include the Vault/);
    expect(screen.getByText(/won't be encrypted/)).toBeVisible();
    await pressButton("Unlock and export");

    expect(
      device.sharedArchives.map((bytes) => readJournalText(bytes).includes(device.vaultItem.id)),
    ).toEqual(expectedInclusions);
  });

  it("asks before leaving out an original that is not on the device", async () => {
    const device = await createDeviceWithJournal();
    await addMedia(device.database, device.profileId);
    await renderApp(device, "/settings/export");

    await pressButton("Export my journal");
    expect(device.sharedArchives).toHaveLength(0);
    await pressButton("Export the rest");

    expect(device.sharedArchives).toHaveLength(1);
  });

  it("offers parts when one file would not fit", async () => {
    const device = await createDeviceWithJournal();
    jest.spyOn(device.services.fileStore, "getByteCount").mockResolvedValue(100_000_000);
    jest.spyOn(device.services.fileStore, "getFreeByteCount").mockResolvedValue(400_000_000);
    await renderApp(device, "/settings/export");
    await pressElement("switch", /^Include the Vault/);

    for (const label of ["Unlock and export", "Export part 1", "Export part 2"]) await pressButton(label);

    expect(screen.getByText("Fondly-2027-01-08-part-2-of-2.zip")).toBeVisible();
    expect(device.sharedArchives).toHaveLength(2);
  });

  it("shares nothing and shows no error after Cancel", async () => {
    const device = await createDeviceWithJournal();
    const { openForReading } = device.services.fileStore;
    let resumeReading;
    await renderApp(device, "/settings/export");
    jest
      .spyOn(device.services.fileStore, "openForReading")
      .mockImplementationOnce(
        (uri) => new Promise((resolve) => (resumeReading = () => resolve(openForReading(uri)))),
      );

    await pressButton("Export my journal");
    await pressButton("Cancel");
    await runExternalEvent(resumeReading);

    expect(screen.getByRole("button", { name: "Export my journal" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
    expect([...device.sharedArchives, ...listCacheFiles(device)]).toEqual([]);
  });
});

it("deletes at launch the archives that a terminated app left behind", async () => {
  const device = await createTestDevice();
  const { fileStore } = device.services;
  for (const path of ["export/a.zip", "restore/b.zip", "shared-files/1/c.zip"]) {
    await fileStore.writeFile(fileStore.getCacheUri(path), Uint8Array.of(1));
  }

  await renderApp(device);

  expect(listCacheFiles(device)).toEqual([]);
});

describe("Restore", () => {
  async function pickFromWelcomeScreen(transform = (bytes) => bytes) {
    const source = await createDeviceWithJournal();
    await source.database.runTransaction((transaction) => awardBadges(transaction, source.dateId));
    const device = await createTestDevice({ isOnboarded: false });
    device.services.archivePicker.selection = transform(await exportBytes(source));
    await renderApp(device);
    await pressButton("Restore an export");
    await pressButton("Choose a file");
    return { device, source };
  }

  it("opens the restored journal, with no badge celebration and no plaintext of the Vault", async () => {
    const { device, source } = await pickFromWelcomeScreen();
    expect(screen.getByText("1 item goes in the Vault")).toBeVisible();

    await pressButton("Restore");
    await pressButton("Open my journal");

    expect(await screen.findByRole("button", { name: /^Maya/ })).toBeVisible();
    expect(await device.database.selectRows("SELECT DISTINCT isCelebrationPending FROM badges")).toEqual([
      { isCelebrationPending: 0 },
    ]);
    expect(findPlaintextFiles(device, source.vaultItem)).toEqual([]);
  });

  it("removes its copy of the file when the user goes back from the preview", async () => {
    const { device } = await pickFromWelcomeScreen();

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Continue as guest" })).toBeVisible();
    expect(listFiles(device.services.fileStore)).toEqual([]);
  });

  it("names the cause of a refusal", async () => {
    const { device } = await pickFromWelcomeScreen((bytes) => bytes.subarray(0, 500));

    expect(screen.getByRole("alert")).toHaveTextContent(/That file is incomplete/);
    expect(listFiles(device.services.fileStore)).toEqual([]);
  });
});

describe("Delete all data", () => {
  async function openDeletion(device) {
    await renderApp(device);
    await pressButton("Settings");
    await pressButton(/^Delete all data/);
  }

  async function expectErasedDevice({ database, services }) {
    expect(await screen.findByRole("button", { name: "Continue as guest" })).toBeVisible();
    expect(await database.selectRows("SELECT id FROM profiles")).toEqual([]);
    expect([...listFiles(services.fileStore), ...services.secureStore.secrets.keys()]).toEqual([]);
    expect(await services.notifier.listIds()).toEqual([]);
    expect(services.quickAction.registeredTitle).toBeNull();
  }

  it("erases a guest's device and returns to onboarding", async () => {
    const device = await createDeviceWithJournal();
    await device.services.notifier.requestPermission();
    await addReminder(device.database);
    await openDeletion(device);
    await advanceTime(1000);
    expect(await device.services.notifier.listIds()).toHaveLength(1);

    await pressButton("Delete all data");
    await pressButton("Delete for good");

    await expectErasedDevice(device);
  });

  it("deletes nothing without the confirmation", async () => {
    const device = await createDeviceWithJournal();
    await openDeletion(device);

    await pressButton("Delete all data");
    await pressButton("Cancel");

    expect(await device.database.selectRows("SELECT id FROM profiles")).toHaveLength(1);
  });

  it.each([
    ["deletes the account too", true, "Delete all data", 0],
    ["offers this device only while offline", false, "Delete from this device only", 1],
  ])("%s", async (_behavior, isOnline, buttonLabel, expectedAccountCount) => {
    const device = await createDeviceWithJournal();
    const server = await signInTestDevices(device);
    device.services.isOnline.setValue(isOnline);
    await openDeletion(device);

    await pressButton(buttonLabel);
    await pressButton("Delete for good");

    await expectErasedDevice(device);
    expect(server.state.accounts.size).toBe(expectedAccountCount);
  });

  it("keeps the journal when the server cannot be reached", async () => {
    const device = await createDeviceWithJournal();
    await signInTestDevices(device);
    await openDeletion(device);
    device.services.network.interceptRequest = () => Promise.reject(new Error("The connection was reset"));

    await pressButton("Delete all data");
    await pressButton("Delete for good");
    await advanceTime(1000);

    expect(screen.getByText("Your account wasn't deleted")).toBeVisible();
    expect(screen.getByRole("button", { name: "Delete from this device only" })).toBeVisible();
    expect(await device.database.selectRows("SELECT id FROM profiles")).toHaveLength(1);
  });
});
