import {
  loginOptionsResponseSchema,
  registrationCredentialSchema,
  registrationOptionsResponseSchema,
} from "@fondly/api-contract";
import { decodeAttestationObject, isoBase64URL, isoCBOR } from "@simplewebauthn/server/helpers";
import { afterAll, describe, expect, it } from "vitest";

import { SoftwareAuthenticator, type PrfSupport } from "../../dev/passkeys/software-authenticator";
import { ApiClient, createRegisteredClient } from "./support/api-client";
import { createBytes, matchError } from "./support/factories";
import { startTestServer } from "./support/test-server";

const FINGERPRINT = Array(32).fill("FB").join(":");

const { sendRequest, close } = await startTestServer({
  PASSKEY_DOMAIN: "api.example.com",
  APPLE_APP_IDS: "ABCDE12345.com.example.fondly",
  ANDROID_PACKAGE_NAME: "com.example.fondly",
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  BROWSER_ORIGINS: "http://localhost:8082",
});
afterAll(close);

it("serves the iOS association file", async () => {
  const { body } = await sendRequest({ method: "GET", url: "/.well-known/apple-app-site-association" });

  expect(body).toEqual({ webcredentials: { apps: ["ABCDE12345.com.example.fondly"] } });
});

it("serves the Android association file", async () => {
  const { body } = await sendRequest({ method: "GET", url: "/.well-known/assetlinks.json" });

  expect(body).toEqual([
    {
      relation: ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.example.fondly",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

it.each([
  "https://api.example.com",
  "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s",
  "http://localhost:8082",
])("registers and signs in from the origin %s", async (origin) => {
  const client = new ApiClient(sendRequest);
  client.authenticator = new SoftwareAuthenticator({ origin });

  const { accountId } = await client.register();

  expect(await client.logIn()).toMatchObject({ accountId });
});

describe("a modified attestation", () => {
  type Attestation = Map<string, Parameters<typeof isoCBOR.encode>[0]>;
  const FLAGS_OFFSET = 32;
  const USER_VERIFIED_FLAG = 0x04;
  const CREDENTIAL_ID_OFFSET = 55;

  async function registerModified(
    modify: (authenticatorData: Buffer, attestation: Attestation) => void,
    credentialId?: string,
  ) {
    const client = new ApiClient(sendRequest);
    const body = await client.createRegistrationBody("register");
    const { response } = body.credential;
    const encodedAttestation = isoBase64URL.toBuffer(response.attestationObject);
    const attestation = isoCBOR.decodeFirst<Attestation>(encodedAttestation);
    const authenticatorData = Buffer.from(decodeAttestationObject(encodedAttestation).get("authData"));
    modify(authenticatorData, attestation);
    attestation.set("authData", new Uint8Array(authenticatorData));
    response.attestationObject = isoBase64URL.fromBuffer(isoCBOR.encode(attestation));
    body.credential.id = credentialId ?? body.credential.id;
    return client.send("POST", "/auth/register/verify", body);
  }

  it("is refused without user verification", async () => {
    const response = await registerModified((data) =>
      data.writeUInt8(data.readUInt8(FLAGS_OFFSET) & ~USER_VERIFIED_FLAG, FLAGS_OFFSET),
    );

    expect(response).toEqual(matchError("invalid_credential", "User verification"));
  });

  it("is refused with a certificate chain, before the chain is read", async () => {
    const response = await registerModified((_data, attestation) => {
      attestation.set("fmt", "packed").set("attStmt", new Map([["x5c", [createBytes(8)]]]));
    });

    expect(response).toEqual(matchError("invalid_credential", "self attestation"));
  });

  it("cannot replace the passkey of another account", async () => {
    const owner = await createRegisteredClient(sendRequest);
    const { accountId } = await owner.getAccount();
    const { id } = (await owner.createLoginBody()).credential;

    const response = await registerModified((data) => data.write(id, CREDENTIAL_ID_OFFSET, "base64url"), id);

    expect(response).toEqual(matchError("invalid_credential", "already registered"));
    expect(await owner.logIn()).toMatchObject({ accountId });
  });
});

describe("the PRF extension", () => {
  const extensions = { prf: { eval: { first: createBytes(32) } } };

  async function createPrfCredentials(prfSupport: PrfSupport) {
    const client = new ApiClient(sendRequest);
    const registration = await client.send("POST", "/auth/register/options", {
      recoveryToken: client.recoveryToken,
    });
    const login = await client.send("POST", "/auth/login/options");
    const phone = new SoftwareAuthenticator({ prfSupport });
    const created = phone.createCredential({
      ...registrationOptionsResponseSchema.parse(registration.body).options,
      extensions,
    });
    const tablet = new SoftwareAuthenticator({ prfSupport, credentials: phone.credentials });
    const asserted = tablet.getCredential({
      ...loginOptionsResponseSchema.parse(login.body).options,
      extensions,
    });
    return {
      created,
      creationOutput: created.clientExtensionResults.prf?.results?.first,
      signInOutput: asserted?.clientExtensionResults.prf?.results?.first,
    };
  }

  it.each([
    ["full", expect.any(String), expect.any(String)],
    ["sign-in-only", undefined, expect.any(String)],
    ["none", undefined, undefined],
  ] as const)("gives output as %s support implies", async (prfSupport, creationOutput, signInOutput) => {
    expect(await createPrfCredentials(prfSupport)).toMatchObject({ creationOutput, signInOutput });
  });

  it("gives the same output on a second device", async () => {
    const { creationOutput, signInOutput } = await createPrfCredentials("full");

    expect(signInOutput).toBe(creationOutput);
  });

  it("is removed from a credential by the contract's schema", async () => {
    const { created, creationOutput } = await createPrfCredentials("full");

    expect(JSON.stringify(registrationCredentialSchema.parse(created))).not.toContain(creationOutput);
  });
});
