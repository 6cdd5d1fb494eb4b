import { expect, it } from "vitest";

import { ApiClient, createRegisteredClient } from "../support/api-client";
import { describeContract, MEDIA_QUOTA_BYTES } from "../support/contract-servers";
import { createBytes, createCiphertext, createRecord, matchError } from "../support/factories";

describeContract(({ sendRequest, clock }) => {
  async function createUnverifiedClient() {
    const tablet = (await createRegisteredClient(sendRequest)).createSecondDevice();
    await tablet.logIn();
    return tablet;
  }

  it.each([
    ["POST", "/sync/push"],
    ["GET", "/sync/pull"],
    ["PUT", "/wrapped/2025"],
    ["POST", "/media"],
    ["GET", "/media/photo"],
    ["PUT", "/account/wrapped-secret"],
  ])("refuses %s %s until the root secret is verified", async (method, url) => {
    const tablet = await createUnverifiedClient();

    expect(await tablet.send(method, url)).toEqual(matchError("secret_not_verified"));
  });

  it("syncs after the root secret is verified", async () => {
    const tablet = await createUnverifiedClient();

    expect(await tablet.verifySecret()).toEqual({ status: 204 });
    expect(await tablet.send("GET", "/sync/pull")).toMatchObject({ status: 200 });
  });

  it("keeps the session unverified after the recovery code of another account", async () => {
    const tablet = await createUnverifiedClient();
    const { recoveryToken } = await createRegisteredClient(sendRequest);

    expect(await tablet.verifySecret(recoveryToken)).toEqual(matchError("invalid_recovery_token"));
    expect(await tablet.send("GET", "/sync/pull")).toEqual(matchError("secret_not_verified"));
  });

  it("returns at sign-in the wrapped secret stored at sign-up", async () => {
    const phone = new ApiClient(sendRequest);
    const wrappedSecret = createCiphertext();
    await phone.register(wrappedSecret);

    expect(await phone.createSecondDevice().logIn()).toMatchObject({ wrappedSecret });
  });

  it("stores the wrapped secret later for a passkey that gave no PRF output at creation", async () => {
    const phone = await createRegisteredClient(sendRequest);
    const wrappedSecret = createCiphertext();

    await phone.send("PUT", "/account/wrapped-secret", { wrappedSecret });

    expect(await phone.createSecondDevice().logIn()).toMatchObject({ wrappedSecret });
  });

  it("does not give a replacement passkey the wrapped secret of the lost one", async () => {
    const phone = new ApiClient(sendRequest);
    await phone.register(createCiphertext());

    await phone.recover();

    expect(await phone.logIn()).toMatchObject({ wrappedSecret: null });
  });

  it("reports media usage and the quota", async () => {
    const phone = await createRegisteredClient(sendRequest);
    await phone.uploadMedia("photo", createBytes(6000));

    expect(await phone.getAccount()).toMatchObject({
      createdAt: clock.now,
      mediaBytes: 6000,
      mediaQuotaBytes: MEDIA_QUOTA_BYTES,
    });
  });

  it("revokes every session and passkey of a deleted account", async () => {
    const phone = await createRegisteredClient(sendRequest);
    const tablet = phone.createSecondDevice();
    await tablet.logIn();

    expect(await tablet.send("DELETE", "/account")).toEqual({ status: 204 });

    const loginBody = await phone.createLoginBody();
    expect(await phone.send("GET", "/account")).toEqual(matchError("unauthorized"));
    expect(await phone.send("POST", "/auth/login/verify", loginBody)).toEqual(matchError("unknown_passkey"));
  });

  it("starts empty when a deleted account's root secret signs up again", async () => {
    const phone = await createRegisteredClient(sendRequest);
    await phone.pushRecords([createRecord()]);
    await phone.send("DELETE", "/account");

    await phone.register();

    expect(await phone.pullAllRecords()).toEqual([]);
  });
});
