import { createAccount } from "../../support/account-steps";
import { delayRequests, routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";
import { createStateCapture } from "../state-capture";

export const runScenario: Scenario = async (app, captureScreen) => {
  const { page } = app;
  const server = await routeToInMemoryServer(page);
  const captureState = createStateCapture(app, captureScreen);
  async function createAccountAndSignOut(options?: { isSecondAccount: boolean }) {
    await app.openPath("/account");
    const recoveryCode = await createAccount(app, options);
    await app.openPath("/account/sign-out");
    await app.tapButton("Sign out");
    await app.findByRole("button", "Sign in").waitFor();
    return recoveryCode;
  }

  await app.tapButton("Sign in");
  await captureScreen("passkey");
  await app.tapButton("Sign in with a passkey");
  await captureState("No Fondly passkey on this device", "no-passkey");
  await app.selectPreviewOption("Passkey prompt", "cancelled");
  await app.tapButton("Sign in with a passkey");
  await captureState("No passkey was used", "cancelled");
  await app.selectPreviewOption("Passkey prompt", "approved");

  await app.tapButton("Back");
  await app.runPreviewAction("Load demo journal");
  await app.tapButton(/^Maya,/);
  await app.tapButton(/^Photo 1 of/);
  await app.tapButton("Move to Vault");
  await app.tapButton("I've saved my code");
  await page.getByText(/moved to the Vault/i).waitFor();

  await app.selectPreviewOption("Passkey PRF", "none");
  const firstRecoveryCode = await createAccountAndSignOut();
  const secondRecoveryCode = await createAccountAndSignOut({ isSecondAccount: true });
  await app.runPreviewAction("Delete the root secret");
  await app.openPath("/account");
  await app.tapButton("Sign in");
  await app.tapButton("Sign in with a passkey");
  await captureState("One more step", "recovery-code");
  await app.fillField("Recovery code", firstRecoveryCode);
  await app.tapButton("Unlock my journal");
  await captureState("doesn't match this account", "wrong-code");
  await app.tapButton("Back");

  server.state.passkeys.clear();
  await app.tapButton("Sign in with a passkey");
  await captureState("That passkey no longer works", "revoked-passkey");
  await app.tapButton(/Use your recovery code/);
  await captureScreen("lost-passkey");
  await app.fillField("Recovery code", firstRecoveryCode);
  await app.tapButton("Create a new passkey");
  await captureState("This is a different account", "other-account");
  await app.tapButton("Remove it from this device");
  await captureScreen("removal-confirmation");
  await page.getByRole("dialog").getByRole("button", { name: "Cancel" }).click();

  await app.tapButton("Add it to this account");
  await captureState("Your Vault comes too", "vault");
  await app.tapButton("Unlock and continue");
  await captureState("Your recovery code is needed", "missing-secret");
  await app.fillField("Recovery code", secondRecoveryCode);
  await app.tapButton("Continue");
  await captureState("Ready to sign in", "secret-restored");

  const resumePull = await delayRequests(page, "/api/sync/pull*");
  await app.tapButton("Finish signing in");
  await captureState("Syncing your journal", "first-pull");
  resumePull();
};
