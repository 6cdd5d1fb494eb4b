import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import {
  createAccountContext,
  createPasskeyAccount,
  listProfileNames,
} from "@test/factories/passkey-account";
import { addKeyedMedia } from "@test/factories/vault";
import { createTestDevice, pressButton, renderApp, runExternalEvent } from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { deleteAccount } from "../flows/delete-account";

async function createSignedInDevice() {
  const device = await createTestDevice();
  await addProfile(device.database, { name: "Maya" });
  return { ...device, secret: await createPasskeyAccount(device), server: device.services.network.server };
}

it("shows the last sync in Settings and on the Account screen", async () => {
  await renderApp(await createSignedInDevice(), "/settings");

  await pressButton("Account, Synced just now");

  expect(screen.getByText("Up to date")).toBeOnTheScreen();
  expect(screen.getByText("Last synced just now")).toBeOnTheScreen();
});

it("receives another device's changes on Sync now", async () => {
  const [phone, tablet] = [await createTestDevice(), await createTestDevice()];
  await signInTestDevices(phone, tablet);
  await renderApp(phone, "/account");
  await addProfile(tablet.database, { name: "Theo" });
  await runExternalEvent(() => syncTestDevices(tablet));

  await pressButton("Sync now");

  expect(await listProfileNames(phone)).toEqual(["Theo"]);
});

it("shows Offline with the waiting changes, and syncs them on reconnect", async () => {
  const device = await createSignedInDevice();
  device.services.isOnline.setValue(false);
  await renderApp(device, "/account");
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(await screen.findByText("Not synced yet · 1 change waiting")).toBeOnTheScreen();

  await runExternalEvent(() => device.services.isOnline.setValue(true));

  expect(await screen.findByText("Up to date")).toBeOnTheScreen();
});

it("uploads a video over cellular data only on Back up now", async () => {
  const device = await createSignedInDevice();
  await addKeyedMedia(device, await addProfile(device.database), { type: "video", byteCount: 143e6 });
  device.services.isMetered.setValue(true);
  await renderApp(device, "/account");

  await pressButton("Back up now, Waiting for Wi-Fi: 1 video, 143 MB");

  expect(await screen.findByText("1 of 1 backed up")).toBeOnTheScreen();
});

describe("after a 401", () => {
  it("keeps the journal, and signs in again", async () => {
    const device = await createSignedInDevice();
    device.server.revokeSessions();
    await renderApp(device, "/account");
    expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
    expect(await listProfileNames(device)).toEqual(["Maya"]);

    await pressButton("Sign in again");
    await pressButton("Sign in with a passkey");

    expect(await screen.findByText("Your journal is in sync")).toBeOnTheScreen();
  });

  it("says so in the journal, and leads to the Account screen", async () => {
    const device = await createSignedInDevice();
    device.server.revokeSessions();
    const app = await renderApp(device, "/");
    await screen.findByText("You were signed out, so backup is paused.");

    await pressButton("View");

    expect(app.getPathname()).toBe("/account");
  });

  it("can continue as a guest", async () => {
    const device = await createSignedInDevice();
    device.server.revokeSessions();
    await renderApp(device, "/account");

    await pressButton("Continue as guest");

    expect(screen.getByRole("button", { name: "Create account" })).toBeOnTheScreen();
  });

  it("says when the account was deleted on another device", async () => {
    const [phone, tablet] = [await createTestDevice(), await createTestDevice()];
    await signInTestDevices(phone, tablet);
    await deleteAccount(createAccountContext(tablet));

    await renderApp(phone, "/account");

    expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
  });
});

describe("the recovery code", () => {
  it("is shown after the Vault's authentication", async () => {
    const device = await createSignedInDevice();
    await renderApp(device, "/account");

    await pressButton(/^Recovery code/);

    expect(screen.getByTestId("recovery-code")).toHaveTextContent(
      device.secret.recoveryCode.replaceAll("-", ""),
    );
  });

  it("stays hidden when the authentication is cancelled", async () => {
    const device = await createSignedInDevice();
    device.services.authenticator.result = "cancelled";
    await renderApp(device, "/account");

    await pressButton(/^Recovery code/);

    expect(screen.queryByTestId("recovery-code")).toBeNull();
  });

  it("is hidden again after the app was in the background", async () => {
    const device = await createSignedInDevice();
    await renderApp(device, "/account");
    await pressButton(/^Recovery code/);

    await runExternalEvent(() => device.services.appStatus.setValue("background"));
    await runExternalEvent(() => device.services.appStatus.setValue("active"));

    expect(screen.queryByTestId("recovery-code")).toBeNull();
  });
});
