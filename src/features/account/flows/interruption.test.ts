import { syncTestDevices } from "@test/factories/account";
import { createAccountContext, createPasskeyAccount, sharePasskeys } from "@test/factories/passkey-account";
import { addVaultedMedia, createVaultDevice, readMediaBytes } from "@test/factories/vault";

import { hasErrorCode } from "@/services/api-errors";

import { createAccount, prepareAccountSecret } from "./create-account";
import { joinAccount } from "./join-account";
import { registerPasskey } from "./register-passkey";
import { authenticatePasskey, verifyAvailableSecret, verifySecret } from "./sign-in";

/**
 * Runs `flow` as if the app were killed after `effectLimit` side effects: requests, responses, keychain writes and
 * SQL writes. Returns whether the limit was reached.
 */
async function runWithEffectLimit({ services }, effectLimit: number, flow: () => Promise<void>) {
  let effectCount = 0;
  function countEffect() {
    if (++effectCount > effectLimit) throw new Error(`effectLimit ${effectLimit} was exceeded`);
  }
  function countCalls(object, methodName: string) {
    const method = object[methodName];
    jest.spyOn(object, methodName).mockImplementation(async (...parameters) => {
      countEffect();
      const result = await method(...parameters);
      countEffect();
      return result;
    });
  }

  countCalls(services.network, "interceptRequest");
  countCalls(services.secureStore, "writeSecret");
  countCalls(services.secureStore, "deleteSecret");
  countCalls(await services.openSqlConnection(), "runStatement");
  try {
    await flow();
    return false;
  } catch (error) {
    if (effectCount <= effectLimit) throw error;
    return true;
  } finally {
    jest.restoreAllMocks();
  }
}

async function signIn(context, secret) {
  const session = await authenticatePasskey(context);
  const verifiedSession = await verifyAvailableSecret(context, session);
  await joinAccount(context, verifiedSession ?? (await verifySecret(context, session, secret)));
}

async function createAccountOrSignIn(context, secret) {
  try {
    await createAccount(context, secret);
  } catch (error) {
    if (!hasErrorCode(error, "account_exists")) throw error;
    await signIn(context, secret);
  }
}

async function recoverAccount(context, secret) {
  await joinAccount(context, await registerPasskey(context, "recovery", secret));
}

async function prepareSecondAccount(context) {
  await createPasskeyAccount(context);
  await context.engine.endSession();
  return prepareAccountSecret(context);
}

async function createAccountOnOtherDevice(context) {
  const otherDevice = await createVaultDevice();
  otherDevice.services.credentialProvider.prfSupport = "sign-in-only";
  const secret = await createPasskeyAccount(otherDevice);
  sharePasskeys(otherDevice, context);
  return secret;
}

it.each([
  ["sign-up", prepareAccountSecret, createAccountOrSignIn],
  ["a second sign-up", prepareSecondAccount, createAccountOrSignIn],
  ["sign-in", createAccountOnOtherDevice, signIn],
  ["recovery", createAccountOnOtherDevice, recoverAccount],
])(
  "keeps the Vault readable and can repeat %s after an interruption at any point",
  async (_name, prepareSecret, runFlow) => {
    let effectLimit = 0;
    for (; ; effectLimit++) {
      const device = await createVaultDevice();
      const item = await addVaultedMedia(device, device.profileId);
      const secret = await prepareSecret(createAccountContext(device));
      const runFromLaunch = () => runFlow(createAccountContext(device), secret);

      if (!(await runWithEffectLimit(device, effectLimit, runFromLaunch))) break;
      expect(await readMediaBytes(device, item.id)).toEqual(item.original);

      await runFromLaunch();
      await syncTestDevices(device);
      const accounts = [...device.services.network.server.state.accounts.values()];
      const account = accounts.find(({ recoveryToken }) => recoveryToken === secret.recoveryToken);
      expect(account.records.has(item.id)).toBe(true);
      expect(await readMediaBytes(device, item.id)).toEqual(item.original);
    }
    expect(effectLimit).toBeGreaterThanOrEqual(10);
  },
);
