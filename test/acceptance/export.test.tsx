import { screen } from "@testing-library/react-native";

import { setMediaVaulted } from "@/crypto/vault-moves";
import { addSampleJournal, readJournalText } from "@test/factories/archive";
import { addMedia } from "@test/factories/media";
import { listFiles } from "@test/list-files";
import { createTestDevice, pressButton, pressElement, renderApp, runExternalEvent } from "@test/render-app";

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

/** Returns the function that lets the read proceed. */
function deferNextFileRead({ services: { fileStore } }) {
  const { openForReading } = fileStore;
  let resumeReading;
  const resumption = new Promise((resolve) => (resumeReading = resolve));
  jest
    .spyOn(fileStore, "openForReading")
    .mockImplementationOnce((uri) => resumption.then(() => openForReading(uri)));
  return resumeReading;
}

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

  async function exportFirstOfTwoParts() {
    const device = await createDeviceWithJournal();
    const { fileStore } = device.services;
    const { getByteCount } = fileStore;
    jest
      .spyOn(fileStore, "getByteCount")
      .mockImplementation(async (uri) => ((await getByteCount(uri)) === null ? null : 100_000_000));
    jest.spyOn(fileStore, "getFreeByteCount").mockResolvedValue(400_000_000);
    await renderApp(device, "/settings/export");
    await pressElement("switch", /^Include the Vault/);
    await pressButton("Unlock and export");
    await pressButton("Export part 1");
    return device;
  }

  it("offers parts when one file would not fit", async () => {
    const device = await exportFirstOfTwoParts();

    await pressButton("Export part 2");

    expect(screen.getByText("Fondly-2027-01-08-part-2-of-2.zip")).toBeVisible();
    expect(device.sharedArchives).toHaveLength(2);
  });

  it("offers to start again when a sync moves the files of a later part", async () => {
    const { database, services, photo, vaultItem } = await exportFirstOfTwoParts();
    await runExternalEvent(() => setMediaVaulted(database, services, photo.id, true));
    await runExternalEvent(() => setMediaVaulted(database, services, vaultItem.id, false));

    await pressButton("Export part 2");

    expect(screen.getByRole("alert")).toHaveTextContent(/A sync got in the way/);
    expect(screen.getByRole("button", { name: "Unlock and export" })).toBeEnabled();
  });

  it("shares nothing and shows no error after Cancel", async () => {
    const device = await createDeviceWithJournal();
    await renderApp(device, "/settings/export");
    const resumeReading = deferNextFileRead(device);

    await pressButton("Export my journal");
    await pressButton("Cancel");
    await runExternalEvent(resumeReading);

    expect(screen.getByRole("button", { name: "Export my journal" })).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
    expect([...device.sharedArchives, ...listCacheFiles(device)]).toEqual([]);
  });
});

describe("An interrupted export", () => {
  async function leaveAndReturn({ services: { appStatus } }) {
    await runExternalEvent(() => appStatus.setValue("background"));
    await runExternalEvent(() => appStatus.setValue("active"));
  }

  async function exportVault(interruptExport) {
    const device = await createDeviceWithJournal();
    await renderApp(device, "/settings/export");
    const resumeReading = deferNextFileRead(device);
    await pressElement("switch", /^Include the Vault/);
    await pressButton("Unlock and export");
    await interruptExport(device);
    await runExternalEvent(resumeReading);
    return device;
  }

  it.each([
    ["after backgrounding", leaveAndReturn],
    ["above a Rescue Call", ({ services }) => runExternalEvent(services.quickAction.selectAction)],
  ])("does not open the share sheet %s", async (_situation, interruptExport) => {
    const device = await exportVault(interruptExport);

    expect(screen.getByText("Your export is ready", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(device.sharedArchives).toEqual([]);
  });

  it.each([
    ["approved", 1],
    ["cancelled", 0],
  ])("shares the Vault only after unlocking again (%s)", async (result, expectedArchiveCount) => {
    const device = await exportVault(leaveAndReturn);
    device.services.authenticator.result = result;

    await pressButton("Save or share");

    expect(device.sharedArchives).toHaveLength(expectedArchiveCount);
    expect(listCacheFiles(device)).toEqual([]);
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
