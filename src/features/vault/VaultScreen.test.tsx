import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";

import { signInTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import { addScheduledCall } from "@test/factories/rescue-call";
import { addKeyedMedia, addVaultedMedia, findPlaintextFiles, setUpVault } from "@test/factories/vault";
import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
  waitUntilIdle,
} from "@test/render-app";

import { formatRecoveryCode } from "@/crypto/recovery-code";
import { listProfileMedia } from "@/db/media";
import { updateRecord } from "@/db/records";
import { MINUTE_MS } from "@/domain/local-time";
import { getEncryptedPath } from "@/domain/media-paths";

async function createDeviceWithItem(overrides) {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database, { name: "Maya" });
  return { ...device, profileId, item: await addVaultedMedia(device, profileId, overrides) };
}

async function openVault(device, url = "/vault") {
  await renderApp(device, url);
  await screen.findByRole("button", { name: "Recovery code" });
  await waitUntilIdle();
}

describe("the locked Vault", () => {
  it("explains that biometrics are unavailable, and opens with the passcode", async () => {
    const device = await createDeviceWithItem();
    device.services.authenticator.unlockMethod = "passcode";
    await renderApp(device, "/vault");
    expect(await screen.findByText(/unlock isn't available/)).toBeOnTheScreen();

    await pressButton("Use passcode");

    expect(await screen.findByRole("button", { name: /^Photo,/ })).toBeOnTheScreen();
  });

  it.each([
    ["locked-out", /Too many tries/],
    ["failed", /couldn't confirm it's you/],
  ])("explains the result %s", async (result, expectedMessage) => {
    const device = await createDeviceWithItem();
    device.services.authenticator.result = result;

    await renderApp(device, "/vault");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("refuses a move on a device without a passcode", async () => {
    const device = await createDeviceWithItem();
    await addKeyedMedia(device, device.profileId);
    device.services.authenticator.unlockMethod = "none";
    await renderApp(device, `/profiles/${device.profileId}/media`);

    await pressButton(/^Photo,/);
    await pressButton("Move to Vault");

    expect(await screen.findByText("The Vault needs a passcode")).toBeOnTheScreen();
    expect(await listProfileMedia(device.database, device.profileId)).toHaveLength(1);
  });
});

describe("the open Vault", () => {
  it.each([
    ["the app is backgrounded", ({ services }) => services.appStatus.setValue("background")],
    ["the user goes back", () => router.back()],
    ["another screen opens", () => router.push("/settings")],
  ])("deletes its decrypted files when %s", async (_description, leaveVault) => {
    const device = await createDeviceWithItem();
    await openVault(device);
    await pressButton(/^Photo,/);
    expect(findPlaintextFiles(device, device.item)).not.toEqual([]);

    await runExternalEvent(() => leaveVault(device));

    expect(findPlaintextFiles(device, device.item)).toEqual([]);
  });

  it("stays locked on return from the background, without its pending confirmation", async () => {
    const device = await createDeviceWithItem();
    await openVault(device);
    await pressButton(/^Photo,/);
    await pressButton("Delete");

    await runExternalEvent(() => device.services.appStatus.setValue("background"));
    await runExternalEvent(() => device.services.appStatus.setValue("active"));

    expect(screen.getByText("The Vault is locked")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  it("deletes its decrypted files when a Rescue Call rings", async () => {
    const device = await createDeviceWithItem();
    await addScheduledCall(device.database);
    await openVault(device);
    expect(findPlaintextFiles(device, device.item)).not.toEqual([]);

    await advanceTime(MINUTE_MS);

    expect(findPlaintextFiles(device, device.item)).toEqual([]);
  });

  it("blocks screenshots until it is left", async () => {
    const device = await createDeviceWithItem();

    await openVault(device);
    expect(device.services.screenPrivacy.isCaptureBlocked()).toBe(true);

    await pressButton("Back");
    expect(device.services.screenPrivacy.isCaptureBlocked()).toBe(false);
  });

  it("caches no image", async () => {
    await openVault(await createDeviceWithItem());

    await pressButton(/^Photo,/);

    expect(new Set(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy))).toEqual(
      new Set(["none"]),
    );
  });

  it("plays a decrypted video", async () => {
    const device = await createDeviceWithItem({ type: "video" });
    const { fileStore, VideoPlayer } = device.services;
    await openVault(device);

    await pressButton(/^Video,/);

    expect(await fileStore.readFile(screen.UNSAFE_getByType(VideoPlayer).props.uri)).toEqual(
      device.item.original,
    );
  });

  it("reports a modified file", async () => {
    const device = await createDeviceWithItem();
    const { fileStore } = device.services;
    const uri = fileStore.getDocumentUri(getEncryptedPath(device.item, "original"));
    await fileStore.writeFile(uri, (await fileStore.readFile(uri)).subarray(0, -1));
    await openVault(device);

    await pressButton(/^Photo,/);

    expect(screen.getByText("Its file has been damaged or changed.")).toBeOnTheScreen();
  });

  it("starts on the profile that opened it, and can show everyone", async () => {
    const device = await createDeviceWithItem();
    await addVaultedMedia(device, await addProfile(device.database, { name: "Theo" }));

    await openVault(device, `/vault?profileId=${device.profileId}`);
    expect(screen.getAllByRole("button", { name: /^Photo,/ })).toHaveLength(1);

    await pressElement("radio", "Everyone");
    expect(screen.getAllByRole("button", { name: /^Photo,/ })).toHaveLength(2);
  });

  it("moves a selection back to its profile", async () => {
    const device = await createDeviceWithItem();
    await openVault(device);

    await pressButton("Select");
    await pressButton("Select all");
    await pressButton("Move out of Vault");

    expect(await screen.findByText("The Vault is empty")).toBeOnTheScreen();
    expect(await listProfileMedia(device.database, device.profileId)).toMatchObject([{ id: device.item.id }]);
  });

  it("keeps an item and says why when the disk is full", async () => {
    const device = await createDeviceWithItem();
    await openVault(device);
    jest.spyOn(device.services.fileStore, "openForWriting").mockRejectedValue(new Error("ENOSPC"));

    await pressButton("Select");
    await pressButton("Select all");
    await pressButton("Move out of Vault");

    expect(screen.getByText("1 item didn't move. Check your free storage and try again.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Photo,/ })).toBeOnTheScreen();
  });
});

describe("the Vault on a restored phone", () => {
  async function openRestoredVault() {
    const device = await createDeviceWithItem();
    const { recoveryCode } = await setUpVault(device);
    device.services.secureStore.secrets.clear();
    await renderApp(device, "/vault");
    return { ...device, recoveryCode };
  }

  it("opens with the recovery code", async () => {
    const { recoveryCode } = await openRestoredVault();

    await fillField("Recovery code", recoveryCode.toLowerCase().replaceAll("-", " "));
    await pressButton("Continue");

    expect(await screen.findByRole("button", { name: /^Photo,/ })).toBeOnTheScreen();
  });

  it.each([
    ["ABCD-1234", /has 36 letters and numbers. This has 8/],
    ["A".repeat(36), /typo/],
    [formatRecoveryCode(new Uint8Array(20)), /different journal/],
  ])("says what is wrong with the code %s", async (text, expectedMessage) => {
    await openRestoredVault();

    await fillField("Recovery code", text);
    await pressButton("Continue");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("offers an account holder to sign in", async () => {
    const device = await createDeviceWithItem();
    await signInTestDevices(device);
    device.services.secureStore.secrets.clear();
    const app = await renderApp(device, "/vault");

    await pressButton("Sign in instead");

    expect(app.getPathname()).toBe("/account/sign-in");
  });

  it("keeps a partly typed code while the user is in another app", async () => {
    const { appStatus } = (await openRestoredVault()).services;
    await fillField("Recovery code", "7KQ2");

    await runExternalEvent(() => appStatus.setValue("background"));
    await runExternalEvent(() => appStatus.setValue("active"));

    expect(screen.getByDisplayValue("7KQ2")).toBeOnTheScreen();
  });

  it("offers to discard the unreadable files only to the owner", async () => {
    const { authenticator } = (await openRestoredVault()).services;
    authenticator.result = "cancelled";

    await pressButton("I lost my code");

    expect(screen.queryByRole("button", { name: /^Delete/ })).toBeNull();
  });

  it("discards the unreadable files after confirmation, and shows a new code", async () => {
    const { fileStore } = (await openRestoredVault()).services;

    await pressButton("I lost my code");
    await pressButton("Delete 1 encrypted item");

    expect(await screen.findByText("Your recovery code has changed")).toBeOnTheScreen();
    expect(await fileStore.listDirectory(fileStore.getDocumentUri("media"))).toEqual([]);
  });
});

describe("the app", () => {
  it("deletes decrypted files at launch", async () => {
    const device = await createDeviceWithItem();
    const { fileStore } = device.services;
    await fileStore.writeFile(fileStore.getCacheUri("vault/stale.jpg"), device.item.original);

    await renderApp(device);

    expect(findPlaintextFiles(device, device.item)).toEqual([]);
  });

  it("encrypts an item as soon as a sync marks it as vaulted", async () => {
    const device = await createTestDevice();
    const item = await addKeyedMedia(device, await addProfile(device.database));
    await renderApp(device);

    await runExternalEvent(() =>
      device.database.runTransaction((transaction) =>
        updateRecord(transaction, "media", item.id, { vaulted: true }),
      ),
    );

    expect(findPlaintextFiles(device, item)).toEqual([]);
  });
});
