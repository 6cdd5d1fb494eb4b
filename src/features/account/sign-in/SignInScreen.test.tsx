import { syncTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import {
  createAccountContext,
  createPasskeyAccount,
  listProfileNames,
  sharePasskeys,
} from "@test/factories/passkey-account";
import { addVaultedMedia, readMediaBytes, setUpVault } from "@test/factories/vault";
import { createTestDevice, fillField, pressButton, renderApp, runExternalEvent } from "@test/render-app";
import { screen } from "@testing-library/react-native";
import { Mutex } from "async-mutex";

import { generateRootSecret } from "@/crypto/root-secret";
import { readAccount } from "@/db/account";

/** A phone whose account holds Maya, and a signed-out tablet that has its passkey. */
async function createDevicePair({ prfSupport = "full", isOnboarded = true } = {}) {
  const [phone, tablet] = [await createTestDevice(), await createTestDevice({ isOnboarded })];
  phone.services.credentialProvider.prfSupport = prfSupport;
  await addProfile(phone.database, { name: "Maya" });
  const { recoveryCode } = await createPasskeyAccount(phone);
  await syncTestDevices(phone);
  sharePasskeys(phone, tablet);
  return { phone, tablet, recoveryCode };
}

async function signInWithPasskey(device) {
  await renderApp(device, "/account/sign-in");
  await pressButton("Sign in with a passkey");
}

async function submitCode(recoveryCode: string, buttonName: string) {
  await fillField("Recovery code", recoveryCode);
  await pressButton(buttonName);
}

it("goes from the welcome screen through the first sync to the journal", async () => {
  const { tablet } = await createDevicePair({ isOnboarded: false });
  const syncMutex = new Mutex();
  const resumeSync = await syncMutex.acquire();
  tablet.services.network.interceptRequest = (request, deliver) =>
    request.url.includes("/sync/") ? syncMutex.runExclusive(deliver) : deliver();
  await renderApp(tablet);

  await pressButton("Sign in");
  await pressButton("Sign in with a passkey");
  expect(screen.getByLabelText("Sync progress")).toBeOnTheScreen();

  await runExternalEvent(resumeSync);
  expect(await screen.findByText("Your journal is in sync")).toBeOnTheScreen();

  await pressButton("Open my journal");
  expect(await screen.findByRole("button", { name: /^Maya/ })).toBeOnTheScreen();
});

it("explains that the device has no passkey", async () => {
  await signInWithPasskey(await createTestDevice());

  expect(screen.getByRole("alert")).toHaveTextContent(/No Fondly passkey on this device/);
});

it("can be repeated after a cancelled prompt", async () => {
  const { tablet } = await createDevicePair();
  tablet.services.credentialProvider.errorReason = "cancelled";
  await signInWithPasskey(tablet);
  expect(screen.getByText("No passkey was used")).toBeOnTheScreen();
  tablet.services.credentialProvider.errorReason = null;

  await pressButton("Sign in with a passkey");

  expect(await screen.findByText("Your journal is in sync")).toBeOnTheScreen();
});

describe("without PRF", () => {
  it("syncs after the recovery code is entered", async () => {
    const { tablet, recoveryCode } = await createDevicePair({ prfSupport: "none" });
    await signInWithPasskey(tablet);

    await submitCode(recoveryCode.toLowerCase().replaceAll("-", " "), "Unlock my journal");

    expect(await listProfileNames(tablet)).toEqual(["Maya"]);
  });

  it("stays signed out with another account's code", async () => {
    const { tablet } = await createDevicePair({ prfSupport: "none" });
    await signInWithPasskey(tablet);

    await submitCode((await generateRootSecret(tablet.services.cipher)).recoveryCode, "Unlock my journal");

    expect(screen.getByRole("alert")).toHaveTextContent(/doesn't match this account/);
    expect(await readAccount(tablet.database)).toMatchObject({ isSignedIn: false });
  });
});

describe("with a lost passkey", () => {
  async function recoverAccount(device, recoveryCode: string) {
    device.services.credentialProvider.credentials = [];
    await renderApp(device, "/account/sign-in");
    await pressButton(/Use your recovery code/);
    await submitCode(recoveryCode, "Create a new passkey");
  }

  it("restores the journal from the recovery code", async () => {
    const { tablet, recoveryCode } = await createDevicePair();

    await recoverAccount(tablet, recoveryCode);

    expect(await listProfileNames(tablet)).toEqual(["Maya"]);
    expect(tablet.services.credentialProvider.credentials).toHaveLength(1);
  });

  it("says when no account has the code", async () => {
    const device = await createTestDevice();

    await recoverAccount(device, (await generateRootSecret(device.services.cipher)).recoveryCode);

    expect(screen.getByRole("alert")).toHaveTextContent(/No account has that code/);
  });
});

describe("with a guest's Vault", () => {
  async function createTabletWithVault() {
    const { tablet } = await createDevicePair();
    const item = await addVaultedMedia(tablet, await addProfile(tablet.database, { name: "Theo" }));
    return { tablet, item };
  }

  it.each([
    ["approved", true],
    ["cancelled", false],
  ])("follows the Vault's authentication when it is %s", async (result, isSignedIn) => {
    const { tablet, item } = await createTabletWithVault();
    tablet.services.authenticator.result = result;
    await signInWithPasskey(tablet);

    await pressButton("Unlock and continue");

    expect(await readAccount(tablet.database)).toMatchObject({ isSignedIn });
    expect(await readMediaBytes(tablet, item.id)).toEqual(item.original);
  });

  it("asks for the Vault's own code on a restored device", async () => {
    const { tablet, item } = await createTabletWithVault();
    const vaultSecret = await setUpVault(tablet);
    tablet.services.secureStore.secrets.clear();
    await signInWithPasskey(tablet);
    await pressButton("Unlock and continue");

    await submitCode(vaultSecret.recoveryCode, "Continue");
    await pressButton("Finish signing in");

    expect(await listProfileNames(tablet)).toEqual(["Maya", "Theo"]);
    expect(await readMediaBytes(tablet, item.id)).toEqual(item.original);
  });
});

describe("with another account's journal", () => {
  async function signInToSecondAccount() {
    const { phone, tablet } = await createDevicePair();
    await addProfile(tablet.database, { name: "Theo" });
    await createPasskeyAccount(tablet);
    await syncTestDevices(tablet);
    await createAccountContext(tablet).engine.endSession();
    sharePasskeys(phone, tablet);
    await signInWithPasskey(tablet);
    return { phone, tablet };
  }

  it.each([
    [["Add it to this account"], ["Maya", "Theo"], ["Maya", "Theo"]],
    [["Remove it from this device", "Remove and sign in"], ["Maya"], ["Maya"]],
    [["Cancel"], ["Theo"], ["Maya"]],
  ])(
    "after %j, leaves %j on the device and %j in the account",
    async (buttonNames, deviceNames, accountNames) => {
      const { phone, tablet } = await signInToSecondAccount();

      for (const buttonName of buttonNames) await pressButton(buttonName);

      await syncTestDevices(phone);
      expect(await listProfileNames(tablet)).toEqual(deviceNames);
      expect(await listProfileNames(phone)).toEqual(accountNames);
    },
  );

  it("revokes the new session on Cancel", async () => {
    const { tablet } = await signInToSecondAccount();
    const { sessions } = tablet.services.network.server.state;
    const sessionCount = sessions.size;

    await pressButton("Cancel");

    expect(sessions.size).toBe(sessionCount - 1);
  });
});
