import { base64, base64urlnopad, hex } from "@scure/base";
import { syncTestDevices } from "@test/factories/account";
import { addProfile } from "@test/factories/journal";
import {
  createAccountContext,
  createPasskeyAccount,
  dropResponses,
  listProfileNames,
  sharePasskeys,
} from "@test/factories/passkey-account";
import { addVaultedMedia, readMediaBytes } from "@test/factories/vault";
import { createFakeServices } from "@test/fakes/services";

import { generateRootSecret } from "@/crypto/root-secret";
import { readAccount } from "@/db/account";
import { openDatabase } from "@/db/open-database";

import { deleteAccount, isAccountDeleted } from "./delete-account";
import { joinAccount } from "./join-account";
import { registerPasskey } from "./register-passkey";
import { authenticatePasskey, verifyAvailableSecret, verifySecret } from "./sign-in";

async function createDevice() {
  const services = createFakeServices();
  return createAccountContext({ services, database: await openDatabase(services) });
}

/** A phone that created an account, and a guest's tablet that has its passkey. */
async function createDevicePair(prfSupport = "full") {
  const [phone, tablet] = [await createDevice(), await createDevice()];
  phone.services.credentialProvider.prfSupport = prfSupport;
  const secret = await createPasskeyAccount(phone);
  sharePasskeys(phone, tablet);
  return { phone, tablet, secret, server: phone.services.network.server };
}

async function signInWithoutCode(device) {
  return verifyAvailableSecret(device, await authenticatePasskey(device));
}

describe("creating an account", () => {
  it("keeps the recovery code that the Vault showed", async () => {
    const device = await createDevice();
    const { recoveryCode } = await device.keyRing.ensureRootSecret();

    expect(await createPasskeyAccount(device)).toMatchObject({ recoveryCode });
  });

  it("gives a second account its own secret, and a copy of the journal with its Vault", async () => {
    const { phone, tablet, secret } = await createDevicePair();
    const item = await addVaultedMedia(phone, await addProfile(phone.database));
    await syncTestDevices(phone);
    await phone.engine.endSession();

    const secondSecret = await createPasskeyAccount(phone);

    sharePasskeys(phone, tablet);
    await joinAccount(tablet, await signInWithoutCode(tablet));
    await syncTestDevices(phone, tablet);
    expect(secondSecret.id).not.toBe(secret.id);
    expect(await readMediaBytes(phone, item.id)).toEqual(item.original);
    expect(await tablet.keyRing.readFileKey(item.id)).toEqual(await phone.keyRing.readFileKey(item.id));
  });

  it("keeps the first account's secret when the second passkey prompt is cancelled", async () => {
    const { phone, secret } = await createDevicePair();
    await phone.engine.endSession();
    phone.services.credentialProvider.errorReason = "cancelled";

    await expect(createPasskeyAccount(phone)).rejects.toMatchObject({ reason: "cancelled" });

    expect(await phone.keyRing.readRootSecret()).toMatchObject({ id: secret.id });
  });
});

describe("signing in", () => {
  it("unwraps the root secret with the passkey's PRF", async () => {
    const { tablet, secret } = await createDevicePair();

    expect(await signInWithoutCode(tablet)).toMatchObject({ secret: { id: secret.id } });
  });

  it.each(["none", "sign-in-only"])("needs the code when PRF support is %s", async (prfSupport) => {
    const { tablet } = await createDevicePair(prfSupport);

    expect(await signInWithoutCode(tablet)).toBeNull();
  });

  it("needs the code when the provider gives a different PRF output", async () => {
    const { tablet } = await createDevicePair();
    const session = await authenticatePasskey(tablet);

    expect(await verifyAvailableSecret(tablet, { ...session, prfOutput: new Uint8Array(32) })).toBeNull();
  });

  it("needs the code only once when PRF works at sign-in alone", async () => {
    const { tablet, secret } = await createDevicePair("sign-in-only");

    await verifySecret(tablet, await authenticatePasskey(tablet), secret);

    expect(await signInWithoutCode(tablet)).toMatchObject({ secret: { id: secret.id } });
  });

  it("needs neither PRF nor the code on a device that still has the secret", async () => {
    const { phone, secret } = await createDevicePair("none");
    await phone.engine.endSession();

    expect(await signInWithoutCode(phone)).toMatchObject({ secret: { id: secret.id } });
  });

  it("refuses another account's secret, and does not wrap it for the passkey", async () => {
    const { tablet } = await createDevicePair("sign-in-only");
    const otherSecret = await generateRootSecret(tablet.services.cipher);

    expect(await verifySecret(tablet, await authenticatePasskey(tablet), otherSecret)).toBeNull();
    expect(await authenticatePasskey(tablet)).toMatchObject({ wrappedSecret: null });
  });

  it("merges a guest's journal into the account, with its Vault readable", async () => {
    const { phone, tablet } = await createDevicePair();
    await addProfile(phone.database, { name: "Maya" });
    const item = await addVaultedMedia(tablet, await addProfile(tablet.database, { name: "Theo" }));

    await joinAccount(tablet, await signInWithoutCode(tablet));

    await syncTestDevices(phone, tablet, phone);
    expect(await listProfileNames(tablet)).toEqual(["Maya", "Theo"]);
    expect(await readMediaBytes(tablet, item.id)).toEqual(item.original);
    expect(await phone.keyRing.readFileKey(item.id)).toEqual(await tablet.keyRing.readFileKey(item.id));
  });

  it.each(["full", "sign-in-only"])(
    "sends no PRF output or root secret with PRF support %s",
    async (prfSupport) => {
      const { tablet, secret, server } = await createDevicePair(prfSupport);
      const session = await authenticatePasskey(tablet);

      await verifySecret(tablet, session, secret);

      const requestText = JSON.stringify(server.requests);
      const encodedKeys = [session.prfOutput, secret.bytes].flatMap((bytes) =>
        [base64, base64urlnopad, hex].map((encoding) => encoding.encode(bytes)),
      );
      expect(requestText).toContain(secret.recoveryToken);
      expect([...encodedKeys, secret.recoveryCode].filter((text) => requestText.includes(text))).toEqual([]);
    },
  );
});

describe("replacing a lost passkey", () => {
  it("revokes the old passkey", async () => {
    const { phone, tablet, secret } = await createDevicePair();

    await registerPasskey(tablet, "recovery", secret);

    await expect(authenticatePasskey(phone)).rejects.toMatchObject({ code: "unknown_passkey" });
  });

  it("wraps the root secret for the new passkey", async () => {
    const { tablet, secret } = await createDevicePair();

    await registerPasskey(tablet, "recovery", secret);

    expect(await signInWithoutCode(tablet)).toMatchObject({ secret: { id: secret.id } });
  });
});

describe("deleting an account", () => {
  it("completes when the response is lost", async () => {
    const { phone, server } = await createDevicePair();
    dropResponses(phone, "/account");

    await deleteAccount(phone);

    expect(server.state.accounts.size).toBe(0);
    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: false, hasSessionExpired: false });
  });

  it("does not take an expired session for a deleted account", async () => {
    const { phone, server } = await createDevicePair();
    server.revokeSessions();

    await expect(deleteAccount(phone)).rejects.toMatchObject({ code: "unauthorized" });
  });

  it("does not take an abandoned secret for a deleted account", async () => {
    const { phone } = await createDevicePair();
    phone.services.secureStore.secrets.clear();
    await createAccountContext(phone).keyRing.abandonMissingSecret();

    expect(await isAccountDeleted(phone)).toBe(false);
  });

  it("stays signed in when offline", async () => {
    const { phone } = await createDevicePair();
    phone.services.isOnline.setValue(false);

    await expect(deleteAccount(phone)).rejects.toMatchObject({ name: "NetworkError" });

    expect(await readAccount(phone.database)).toMatchObject({ isSignedIn: true });
  });
});
