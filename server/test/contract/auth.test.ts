import { CHALLENGE_LIFETIME_MS, SESSION_IDLE_TIMEOUT_MS } from "@fondly/api-contract";
import { expect, it } from "vitest";

import { SoftwareAuthenticator } from "../../../dev/passkeys/software-authenticator";
import { ApiClient, createRegisteredClient } from "../support/api-client";
import { describeContract } from "../support/contract-servers";
import { createRecord, DAY_MS, matchError } from "../support/factories";

describeContract(({ sendRequest, clock }) => {
  it("signs a second device in to the account of its passkey", async () => {
    const phone = new ApiClient(sendRequest);
    const { accountId } = await phone.register();

    const session = await phone.createSecondDevice().logIn();

    expect(session.accountId).toBe(accountId);
  });

  it("refuses a second sign-up with the same root secret before a passkey is created", async () => {
    const phone = await createRegisteredClient(sendRequest);

    const response = await phone.send("POST", "/auth/register/options", {
      recoveryToken: phone.recoveryToken,
    });

    expect(response).toEqual(matchError("account_exists"));
  });

  it("creates one account from two overlapping sign-ups with the same root secret", async () => {
    const phone = new ApiClient(sendRequest);
    const slowerBody = await phone.createRegistrationBody("register");
    await phone.register();

    expect(await phone.send("POST", "/auth/register/verify", slowerBody)).toEqual(
      matchError("account_exists"),
    );
  });

  it("refuses a replayed sign-in", async () => {
    const phone = await createRegisteredClient(sendRequest);
    const body = await phone.createLoginBody();
    await phone.startSession("login", body);

    expect(await phone.send("POST", "/auth/login/verify", body)).toEqual(matchError("invalid_challenge"));
  });

  it("refuses an expired challenge", async () => {
    const phone = new ApiClient(sendRequest);
    const body = await phone.createRegistrationBody("register");

    clock.now += CHALLENGE_LIFETIME_MS;

    expect(await phone.send("POST", "/auth/register/verify", body)).toEqual(matchError("invalid_challenge"));
  });

  it("refuses the challenge of another ceremony", async () => {
    const phone = new ApiClient(sendRequest);
    const body = await phone.createRegistrationBody("register");

    expect(await phone.send("POST", "/auth/recovery/verify", body)).toEqual(matchError("invalid_challenge"));
  });

  it("refuses an assertion of another challenge, and spends the challenge", async () => {
    const phone = await createRegisteredClient(sendRequest);
    const body = await phone.createLoginBody();
    const { credential } = await phone.createLoginBody();

    const response = await phone.send("POST", "/auth/login/verify", { ...body, credential });

    expect(response).toEqual(matchError("invalid_credential"));
    expect(await phone.send("POST", "/auth/login/verify", body)).toEqual(matchError("invalid_challenge"));
  });

  it("refuses an assertion signed by another key", async () => {
    const owner = await createRegisteredClient(sendRequest);
    const otherClient = await createRegisteredClient(sendRequest);
    const body = await otherClient.createLoginBody();
    body.credential.id = (await owner.createLoginBody()).credential.id;

    expect(await otherClient.send("POST", "/auth/login/verify", body)).toEqual(
      matchError("invalid_credential"),
    );
  });

  it("refuses a passkey created for another origin", async () => {
    const phone = new ApiClient(sendRequest);
    phone.authenticator = new SoftwareAuthenticator({ origin: "https://other.example" });
    const body = await phone.createRegistrationBody("register");

    expect(await phone.send("POST", "/auth/register/verify", body)).toEqual(matchError("invalid_credential"));
  });

  it("revokes only the session that logs out", async () => {
    const phone = await createRegisteredClient(sendRequest);
    const tablet = phone.createSecondDevice();
    await tablet.logIn();

    await phone.send("POST", "/auth/logout");

    expect(await phone.send("GET", "/account")).toEqual(matchError("unauthorized"));
    expect(await tablet.send("GET", "/account")).toMatchObject({ status: 200 });
  });

  it("accepts a repeated logout", async () => {
    const phone = await createRegisteredClient(sendRequest);
    await phone.send("POST", "/auth/logout");

    expect(await phone.send("POST", "/auth/logout")).toEqual({ status: 204 });
  });

  it("expires an idle session", async () => {
    const phone = await createRegisteredClient(sendRequest);

    clock.now += SESSION_IDLE_TIMEOUT_MS;

    expect(await phone.send("GET", "/account")).toEqual(matchError("unauthorized"));
  });

  it("restarts the idle timeout on use", async () => {
    const phone = await createRegisteredClient(sendRequest);
    clock.now += SESSION_IDLE_TIMEOUT_MS - DAY_MS;
    await phone.getAccount();

    clock.now += SESSION_IDLE_TIMEOUT_MS - DAY_MS;

    expect(await phone.send("GET", "/account")).toMatchObject({ status: 200 });
  });

  it("gives the journal to a device that has only the recovery code", async () => {
    const lostPhone = await createRegisteredClient(sendRequest);
    const record = createRecord();
    await lostPhone.pushRecords([record]);
    const newPhone = new ApiClient(sendRequest);
    newPhone.recoveryToken = lostPhone.recoveryToken;

    await newPhone.recover();

    expect(await newPhone.pullAllRecords()).toEqual([record]);
  });

  it("replaces all other sessions and passkeys on recovery", async () => {
    const lostPhone = await createRegisteredClient(sendRequest);
    const newPhone = lostPhone.createSecondDevice();

    const { accountId } = await newPhone.recover();

    const loginBody = await lostPhone.createLoginBody();
    expect(await lostPhone.send("GET", "/sync/pull")).toEqual(matchError("unauthorized"));
    expect(await lostPhone.send("POST", "/auth/login/verify", loginBody)).toEqual(
      matchError("unknown_passkey"),
    );
    expect(await newPhone.logIn()).toMatchObject({ accountId });
  });

  it("revokes nothing when a recovery is abandoned", async () => {
    const phone = await createRegisteredClient(sendRequest);

    await phone.createSecondDevice().createRegistrationBody("recovery");

    expect(await phone.send("GET", "/sync/pull")).toMatchObject({ status: 200 });
  });

  it("refuses a recovery code that belongs to no account", async () => {
    const phone = new ApiClient(sendRequest);

    const response = await phone.send("POST", "/auth/recovery/options", {
      recoveryToken: phone.recoveryToken,
    });

    expect(response).toEqual(matchError("invalid_recovery_token"));
  });
});
