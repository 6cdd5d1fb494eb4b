import { readRecoveryCode } from "../../support/account-steps";
import { routeToInMemoryServer } from "../../support/in-memory-api";
import type { Scenario } from "../scenario";

export const runScenario: Scenario = async (app, captureScreen) => {
  const server = await routeToInMemoryServer(app.page);

  await app.selectPreviewOption("Passkey prompt", "not-supported");
  await app.tapButton("Create account");
  await captureScreen("not-supported");
  await app.tapButton("Go back");

  await app.selectPreviewOption("Passkey prompt", "no-provider");
  await app.tapButton("Create account");
  await captureScreen("overview");
  await app.tapButton("Get started");
  const recoveryCode = await readRecoveryCode(app);
  await captureScreen("save-code");
  await app.tapButton("I've saved it");
  await app.fillField("Recovery code", recoveryCode.slice(0, -2));
  await app.tapButton("Create passkey");
  await captureScreen("incomplete-code");
  await app.tapButton("Show my code again");
  await captureScreen("code-sheet");
  await app.tapButton("Close");
  await app.fillField("Recovery code", recoveryCode);
  await app.tapButton("Create passkey");
  await app.page.getByText("nowhere to keep a passkey").waitFor();
  await captureScreen("no-provider");

  await app.selectPreviewOption("Passkey prompt", "approved");
  await app.page.route("/api/auth/register/verify", (route, request) => {
    server.handleRequest({ method: "POST", url: "/auth/register/verify", body: request.postData() });
    return route.abort();
  });
  await app.tapButton("Create passkey");
  await app.page.getByText("can't be reached").waitFor();
  await captureScreen("lost-response");
  await app.tapButton("Create passkey");
  await app.findByRole("heading", "You already have an account").waitFor();
  await captureScreen("account-exists");
  await app.tapButton("Sign in");
  await app.tapButton("Sign in with a passkey");
  await app.findByRole("heading", "You're signed in").waitFor();
};
