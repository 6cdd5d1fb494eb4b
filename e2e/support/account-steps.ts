import type { PreviewApp } from "./preview-app";

export async function readRecoveryCode({ page }: PreviewApp) {
  return (await page.getByTestId("recovery-code").innerText()).replace(/\s+/g, "-");
}

/** Starts on the welcome screen or a guest's Account screen. Returns the recovery code. */
export async function createAccount(app: PreviewApp, { isSecondAccount = false } = {}) {
  await app.tapButton("Create account");
  await app.tapButton("Get started");
  if (isSecondAccount) await app.tapButton("Copy to a new account");
  const recoveryCode = await readRecoveryCode(app);
  await app.tapButton("I've saved it");
  await app.fillField("Recovery code", recoveryCode);
  await app.tapButton("Create passkey");
  await app.page.waitForURL(/first-sync|home-address/);
  return recoveryCode;
}

/** Does what a password manager does between two of a user's devices. */
export async function copyPasskeys(source: PreviewApp, target: PreviewApp) {
  let credentialsJson = "";
  source.page.once("dialog", (dialog) => {
    credentialsJson = dialog.defaultValue();
    return dialog.dismiss();
  });
  await source.runPreviewAction("Copy or paste passkeys");
  target.page.once("dialog", (dialog) => dialog.accept(credentialsJson));
  await target.runPreviewAction("Copy or paste passkeys");
}
