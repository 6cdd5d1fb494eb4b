import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { addDateEntry, addProfile, addReminder } from "@test/factories/journal";
import { addKeyedMedia, findPlaintextFiles, readMediaBytes } from "@test/factories/vault";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { deleteProfile, purgeProfile } from "@/db/deleted-profiles";
import { deleteRecord, findRecord, updateRecord } from "@/db/records";
import { writeSetting } from "@/db/settings";
import { DAY_MS, MINUTE_MS } from "@/domain/local-time";
import { MEDIA_BACKUP_SETTING } from "@/domain/media-backup";
import { MEDIA_DIRECTORY } from "@/domain/media-paths";

/** Two devices of one account. Only the phone has the profile. */
async function createAccountDevices() {
  const phone = await createTestDevice();
  const tablet = await createTestDevice();
  const server = await signInTestDevices(phone, tablet);
  return { phone, tablet, server, profileId: await addProfile(phone.database) };
}

it("a past year opened on one device shows the same figures on another after one of its dates is edited", async () => {
  const { phone, tablet, profileId } = await createAccountDevices();
  const dateId = await addDateEntry(phone.database, profileId, { startAt: Date.now() - 100 * DAY_MS });
  await addDateEntry(phone.database, profileId, { startAt: Date.now() - 200 * DAY_MS });
  async function expectTwoDatesIn2026(device) {
    await renderApp(device, "/settings/wrapped");
    await pressButton(/^2026,/);
    await pressButton("Next page");
    expect(screen.getByRole("heading", { name: /2 dates/ })).toBeOnTheScreen();
    await pressButton("Close Wrapped");
  }
  await expectTwoDatesIn2026(phone);

  await renderApp(phone, `/dates/${dateId}`);
  await pressElement("radio", /^Cancel+ed/);
  await pressButton("Save date");
  await advanceTime(MINUTE_MS);

  await expectTwoDatesIn2026(tablet);
  expect(await findRecord(tablet.database, "date_entries", dateId)).toMatchObject({ status: "cancelled" });
});

it("a reminder that arrives by sync is scheduled", async () => {
  const { phone, tablet, profileId } = await createAccountDevices();
  await addReminder(phone.database, { profileId });
  await renderApp(tablet, "/settings");
  await syncTestDevices(phone);

  await advanceTime(MINUTE_MS);

  expect(await tablet.services.notifier.listIds()).toHaveLength(1);
});

it("a guest's journey makes no request", async () => {
  const device = await createTestDevice({ isOnboarded: false });
  await renderApp(device);
  await pressButton("Continue as guest");
  await pressButton("Skip for now");
  await pressButton("Add a profile");
  await fillField("Name", "Maya");
  await pressButton("Save profile");
  const [{ id: profileId }] = await device.database.selectRows("SELECT id FROM profiles");
  await runExternalEvent(() => addKeyedMedia(device, profileId));
  await runExternalEvent(() =>
    addDateEntry(device.database, profileId, { startAt: Date.now() - 100 * DAY_MS }),
  );
  await renderApp(device, "/settings");
  expect(await screen.findByRole("button", { name: "Media backup, Needs a free account" })).toBeOnTheScreen();
  await pressButton(/^Wrapped,/);
  await pressButton(/^2026,/);
  await pressButton("Close Wrapped");
  await advanceTime(2 * MINUTE_MS);

  expect(device.services.network.server.requests).toEqual([]);
});

describe("a photo that is not backed up", () => {
  async function createDevicesWithPhoto() {
    const devices = await createAccountDevices();
    const { phone, tablet, profileId } = devices;
    const photo = await addKeyedMedia(phone, profileId);
    await phone.database.runTransaction((transaction) =>
      writeSetting(transaction, MEDIA_BACKUP_SETTING, false),
    );
    await syncTestDevices(phone, tablet);
    return { ...devices, photo };
  }

  it("says so on the other device", async () => {
    const { tablet, photo, profileId } = await createDevicesWithPhoto();

    await renderApp(tablet, `/media/${photo.id}?profileId=${profileId}`);

    expect(await screen.findByText("Not backed up")).toBeOnTheScreen();
  });

  it("opens on the other device once media backup is switched on", async () => {
    const { phone, tablet, photo, profileId } = await createDevicesWithPhoto();
    await renderApp(phone, "/settings");

    await pressElement("switch", "Media backup");
    expect(await screen.findByText("1 of 1 backed up")).toBeOnTheScreen();
    await renderApp(tablet, `/media/${photo.id}?profileId=${profileId}`);
    await advanceTime(1000);

    expect(await readMediaBytes(tablet, photo.id)).toEqual(photo.original);
  });

  it("is uploaded by Retry backup after a failure", async () => {
    const { phone, server } = await createDevicesWithPhoto();
    server.state.mediaQuotaBytes = 0;
    await renderApp(phone, "/settings");
    await pressElement("switch", "Media backup");
    await screen.findByText(/^Backup storage is full/);
    server.state.mediaQuotaBytes = 1_000_000;

    await pressButton(/^Retry backup/);

    expect(screen.getByText("1 of 1 backed up")).toBeOnTheScreen();
    expect(screen.queryByText("Retry backup")).toBeNull();
  });

  it.each([
    ["moves it to the Vault", (transaction, id) => updateRecord(transaction, "media", id, { vaulted: true })],
    ["deletes it", (transaction, id) => deleteRecord(transaction, "media", id)],
  ])(
    "loses its plaintext but not its only copy when the other device %s",
    async (_description, changePhoto) => {
      const { phone, tablet, photo } = await createDevicesWithPhoto();
      await tablet.database.runTransaction((transaction) => changePhoto(transaction, photo.id));
      await renderApp(phone, "/settings");
      await syncTestDevices(tablet);

      await advanceTime(MINUTE_MS);

      expect(findPlaintextFiles(phone, photo)).toEqual([]);
      expect(await readMediaBytes(phone, photo.id)).toEqual(photo.original);
    },
  );

  it("leaves no file when the other device deletes its profile for good", async () => {
    const { phone, tablet, profileId } = await createDevicesWithPhoto();
    for (const write of [deleteProfile, purgeProfile]) {
      await tablet.database.runTransaction((transaction) => write(transaction, profileId));
    }
    await renderApp(phone, "/settings");
    await syncTestDevices(tablet);

    await advanceTime(MINUTE_MS);

    const { fileStore } = phone.services;
    expect(await fileStore.listDirectory(fileStore.getDocumentUri(MEDIA_DIRECTORY))).toEqual([]);
  });
});
