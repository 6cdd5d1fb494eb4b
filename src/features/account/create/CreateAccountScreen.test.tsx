import { createPasskeyAccount, dropResponses } from "@test/factories/passkey-account";
import { addProfile } from "@test/factories/journal";
import { addVaultedMedia } from "@test/factories/vault";
import { createTestDevice, fillField, pressButton, renderApp, type TestDevice } from "@test/render-app";
import { screen } from "@testing-library/react-native";

import { generateRootSecret } from "@/crypto/root-secret";

/** Goes from the overview to the confirmation step, and returns the code that was shown. */
async function saveRecoveryCode({ services }: TestDevice) {
  await pressButton("Get started");
  await pressButton("Copy");
  await pressButton("I've saved it");
  return services.sharing.copyText.mock.lastCall[0];
}

async function confirmRecoveryCode(recoveryCode: string) {
  await fillField("Recovery code", recoveryCode);
  await pressButton("Create passkey");
}

it("continues onboarding with the home address", async () => {
  const device = await createTestDevice({ isOnboarded: false });
  const app = await renderApp(device);
  await pressButton("Create account");

  await confirmRecoveryCode(await saveRecoveryCode(device));

  expect(app.getPathname()).toBe("/onboarding/home-address");
  expect(device.services.network.server.state.accounts.size).toBe(1);
});

it("resumes onboarding after a restart, without a second account", async () => {
  const device = await createTestDevice({ isOnboarded: false });
  await createPasskeyAccount(device);
  const app = await renderApp(device);

  await pressButton("Create account");

  expect(app.getPathname()).toBe("/onboarding/home-address");
});

it("uploads a guest's journal from Settings", async () => {
  const device = await createTestDevice();
  const profileId = await addProfile(device.database);
  await renderApp(device, "/settings");
  await pressButton("Account, Back up and sync your journal");
  await pressButton("Create account");

  await confirmRecoveryCode(await saveRecoveryCode(device));

  expect(await screen.findByText("Your journal is in sync")).toBeOnTheScreen();
  const [account] = device.services.network.server.state.accounts.values();
  expect(account.records.has(profileId)).toBe(true);
});

it("makes no request until the code that was shown is entered", async () => {
  const device = await createTestDevice();
  await renderApp(device, "/account");
  await pressButton("Create account");
  await saveRecoveryCode(device);

  await confirmRecoveryCode((await generateRootSecret(device.services.cipher)).recoveryCode);

  expect(screen.getByRole("alert")).toHaveTextContent(/a different recovery code/);
  expect(device.services.network.server.requests).toEqual([]);
});

it("goes back from the confirmation to the code", async () => {
  const device = await createTestDevice();
  await renderApp(device, "/account");
  await pressButton("Create account");
  await saveRecoveryCode(device);

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: "Save your code" })).toBeOnTheScreen();
});

it("shows an existing journal's code only to the device's owner", async () => {
  const device = await createTestDevice();
  device.services.authenticator.result = "cancelled";
  await renderApp(device, "/account/create");

  await pressButton("Get started");

  expect(device.services.authenticator.promptMessages).toEqual(["Show your recovery code"]);
  expect(screen.queryByTestId("recovery-code")).toBeNull();
});

it("offers to sign in when the response that created the account was lost", async () => {
  const device = await createTestDevice();
  dropResponses(device, "/auth/register/verify");
  const app = await renderApp(device, "/account/create");
  await confirmRecoveryCode(await saveRecoveryCode(device));
  expect(screen.getByRole("alert")).toHaveTextContent(/Offline/);

  await pressButton("Create passkey");
  await pressButton("Sign in");
  await pressButton("Sign in with a passkey");

  expect(app.getPathname()).toBe("/account/first-sync");
  expect(device.services.credentialProvider.credentials).toHaveLength(1);
});

it("asks before copying another account's journal", async () => {
  const device = await createTestDevice();
  await createPasskeyAccount(device);
  await renderApp(device, "/account/sign-out");
  await pressButton("Sign out");
  await pressButton("Create account");

  await pressButton("Get started");

  expect(screen.getByText("Copy this journal to a new account?")).toBeOnTheScreen();
});

it("asks for the Vault's code first on a restored phone", async () => {
  const device = await createTestDevice();
  await addVaultedMedia(device, await addProfile(device.database));
  device.services.secureStore.secrets.clear();

  await renderApp(device, "/account/create");

  expect(await screen.findByText("Your recovery code is needed")).toBeOnTheScreen();
});

it("says at once when the device has no passkeys", async () => {
  const device = await createTestDevice();
  device.services.credentialProvider.errorReason = "not-supported";

  await renderApp(device, "/account/create");

  expect(await screen.findByText("This device can't use passkeys")).toBeOnTheScreen();
});
