import { signInTestDevices, syncTestDevices } from "@test/factories/account";
import { addProfile, addReminder } from "@test/factories/journal";
import { listProfileNames } from "@test/factories/passkey-account";
import { addKeyedMedia, findPlaintextFiles, readMediaBytes } from "@test/factories/vault";
import {
  advanceTime,
  createTestDevice,
  pressButton,
  pressElement,
  renderApp,
  runExternalEvent,
} from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { readAccount } from "@/db/account";

/** Two signed-in devices. Only the phone has Maya and her photo, and neither has synced. */
async function createDevicePair() {
  const [phone, tablet] = [await createTestDevice(), await createTestDevice()];
  const photo = await addKeyedMedia(phone, await addProfile(phone.database, { name: "Maya" }));
  return { phone, tablet, photo, server: await signInTestDevices(phone, tablet) };
}

/** Launches the app on the Account screen, and waits for its first sync and uploads. */
async function openAccountScreen(device) {
  const app = await renderApp(device, "/account");
  await advanceTime(5000);
  return app;
}

async function signOutAndRemoveJournal() {
  await pressButton(/^Sign out/);
  await pressElement("radio", /^Remove it/);
  await pressButton("Sign out and remove");
  await pressButton("Remove journal");
}

describe("signing out", () => {
  it("keeps the journal by default, and revokes the session", async () => {
    const { phone, photo, server } = await createDevicePair();
    await openAccountScreen(phone);

    await pressButton(/^Sign out/);
    await pressButton("Sign out");

    expect(screen.getByRole("button", { name: "Create account" })).toBeOnTheScreen();
    expect(await readMediaBytes(phone, photo.id)).toEqual(photo.original);
    expect(server.state.sessions.size).toBe(1);
  });

  it("removes the journal from the device and not from the account", async () => {
    const { phone, tablet, photo } = await createDevicePair();
    const app = await openAccountScreen(phone);

    await signOutAndRemoveJournal();

    await syncTestDevices(tablet);
    expect(app.getPathname()).toBe("/onboarding");
    expect(await listProfileNames(phone)).toEqual([]);
    expect(findPlaintextFiles(phone, photo)).toEqual([]);
    expect(await listProfileNames(tablet)).toEqual(["Maya"]);
  });

  it("cancels the removed journal's reminder notifications", async () => {
    const { phone } = await createDevicePair();
    await addReminder(phone.database);
    await openAccountScreen(phone);
    expect(await phone.services.notifier.listIds()).toHaveLength(1);

    await signOutAndRemoveJournal();

    expect(await phone.services.notifier.listIds()).toEqual([]);
  });

  it("warns before removing what is not backed up, and changes nothing on Cancel", async () => {
    const { phone } = await createDevicePair();
    phone.services.isOnline.setValue(false);
    await renderApp(phone, "/account/sign-out");

    await pressElement("radio", /^Remove it/);
    await pressButton("Sign out and remove");
    expect(screen.getByText(/You'll lose 2 changes and 1 photo or video/)).toBeOnTheScreen();
    await pressButton("Cancel");

    expect(await listProfileNames(phone)).toEqual(["Maya"]);
    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: true });
  });

  it("asks before leaving originals undownloaded", async () => {
    const { phone, tablet } = await createDevicePair();
    await openAccountScreen(phone);
    await openAccountScreen(tablet);

    await pressButton(/^Sign out/);
    await pressButton("Sign out");

    expect(screen.getByText("Sign out without downloading?")).toBeOnTheScreen();
  });

  it("says when a missing original was never backed up", async () => {
    const { phone, tablet } = await createDevicePair();
    phone.services.network.interceptRequest = (request, deliver) =>
      request.url.includes("/media") ? { status: 503 } : deliver();
    await openAccountScreen(phone);
    await openAccountScreen(tablet);
    await pressButton(/^Sign out/);

    await pressButton("Download");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Your account has no copy yet/);
  });
});

describe("deleting the account", () => {
  it("offers to download the missing originals, and keeps them", async () => {
    const { phone, tablet, photo, server } = await createDevicePair();
    await openAccountScreen(phone);
    await openAccountScreen(tablet);
    await pressButton(/^Delete account/);

    await pressButton("Download");
    await pressButton("Delete my account");
    await pressButton("Delete for good");

    expect(server.state.accounts.size).toBe(0);
    expect(await readMediaBytes(tablet, photo.id)).toEqual(photo.original);
  });

  it("first receives another device's latest changes", async () => {
    const { phone, tablet } = await createDevicePair();
    await renderApp(tablet, "/account/delete");
    await runExternalEvent(() => syncTestDevices(phone));

    await pressButton("Delete my account");
    await pressButton("Delete for good");

    expect(await listProfileNames(tablet)).toEqual(["Maya"]);
  });

  it.each([
    [true, 0, []],
    [false, 1, ["Maya"]],
  ])(
    "with Remove it and isOnline %s, leaves %i accounts and the profiles %j",
    async (isOnline, accountCount, names) => {
      const { phone, server } = await createDevicePair();
      phone.services.isOnline.setValue(isOnline);
      await renderApp(phone, "/account/delete");

      await pressElement("radio", /^Remove it/);
      await pressButton("Delete my account");
      await pressButton("Delete for good");

      expect(server.state.accounts.size).toBe(accountCount);
      expect(await listProfileNames(phone)).toEqual(names);
    },
  );
});

it.each(["/account/sign-out", "/account/delete", "/account/first-sync"])(
  "sends a guest from %s to the Account screen",
  async (path) => {
    const app = await renderApp(await createTestDevice(), path);

    await screen.findByRole("button", { name: "Create account" });

    expect(app.getPathname()).toBe("/account");
  },
);
