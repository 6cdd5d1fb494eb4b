import {
  CHALLENGE_LIFETIME_MS,
  creationOptionsSchema,
  requestOptionsSchema,
  type AuthenticationCredential,
  type CreationOptions,
  type RegistrationCredential,
  type RequestOptions,
} from "@fondly/api-contract";
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server";
import { cose, decodeAttestationObject, isoBase64URL, isoUint8Array } from "@simplewebauthn/server/helpers";

import { ApiError } from "../api-error";
import type { Config } from "../config";
import type { Passkey } from "./passkeys";

const SUPPORTED_ALGORITHMS = [cose.COSEALG.ES256, cose.COSEALG.RS256];

/** Returns the origins that the iOS app, each Android signing certificate and each allowed browser report. */
function listExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${digest.toString("base64url")}`;
  });
  return [`https://${config.PASSKEY_DOMAIN}`, ...androidOrigins, ...config.BROWSER_ORIGINS];
}

function createCredentialError(cause: unknown): ApiError {
  return new ApiError("invalid_credential", `credential failed verification (${String(cause)})`);
}

/** The options ask for no attestation, and verifying a certificate chain fetches the CRL URLs inside it. */
function assertNoCertificateChain(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  const isSelfAttestation = format === "packed" && attestation.get("attStmt").get("x5c") === undefined;
  if (format !== "none" && !isSelfAttestation) {
    throw new Error("Expected no attestation or self attestation");
  }
}

export async function createCreationOptions(
  config: Config,
  challenge: string,
  accountId: string,
): Promise<CreationOptions> {
  // Shown in the system's passkey picker, where the suffix tells two accounts apart.
  const userName = `Fondly account ${accountId.slice(0, 4).toUpperCase()}`;
  const options = await generateRegistrationOptions({
    rpName: "Fondly",
    rpID: config.PASSKEY_DOMAIN,
    userID: isoUint8Array.fromUTF8String(accountId),
    userName,
    userDisplayName: userName,
    challenge: isoBase64URL.toBuffer(challenge),
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: "none",
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
    supportedAlgorithmIDs: SUPPORTED_ALGORITHMS,
  });
  return creationOptionsSchema.parse(options);
}

export async function createRequestOptions(config: Config, challenge: string): Promise<RequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: config.PASSKEY_DOMAIN,
    challenge: isoBase64URL.toBuffer(challenge),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
  return requestOptionsSchema.parse(options);
}

/** Returns the key of a new credential, or throws `invalid_credential`. */
export async function verifyRegistration(
  config: Config,
  challenge: string,
  credential: RegistrationCredential,
): Promise<Pick<Passkey, "id" | "publicKey" | "signatureCount">> {
  try {
    assertNoCertificateChain(credential.response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: { ...credential, rawId: credential.id, type: "public-key", clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: listExpectedOrigins(config),
      expectedRPID: config.PASSKEY_DOMAIN,
      requireUserVerification: true,
      supportedAlgorithmIDs: SUPPORTED_ALGORITHMS,
    });
    if (registrationInfo?.credential.id !== credential.id) {
      throw new Error("attestationObject does not attest credential.id");
    }
    const { id, publicKey, counter } = registrationInfo.credential;
    return { id, publicKey, signatureCount: counter };
  } catch (error) {
    throw createCredentialError(error);
  }
}

/** Returns the authenticator's new signature count, or throws `invalid_credential`. */
export async function verifyAuthentication(
  config: Config,
  challenge: string,
  credential: AuthenticationCredential,
  passkey: Passkey,
): Promise<number> {
  try {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: { ...credential, rawId: credential.id, type: "public-key", clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: listExpectedOrigins(config),
      expectedRPID: config.PASSKEY_DOMAIN,
      requireUserVerification: true,
      credential: {
        id: passkey.id,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    });
    if (!verified) {
      throw new Error("The signature does not match the registered public key");
    }
    return authenticationInfo.newCounter;
  } catch (error) {
    throw createCredentialError(error);
  }
}
