import type { AuthenticationCredential, RegistrationCredential } from "@fondly/api-contract";
import { decodeCBOR, type CBORType } from "@levischuck/tiny-cbor";
import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";

import { ApiError } from "../../server/src/api-error";

export const PASSKEY_DOMAIN = "localhost";

// The relying party hash, flags, signature counter and AAGUID precede it in the authenticator data.
const CREDENTIAL_ID_LENGTH_OFFSET = 53;

function verifyClientData(clientDataJson: string, expectedChallenge: string): void {
  const { challenge, origin } = JSON.parse(new TextDecoder().decode(base64urlnopad.decode(clientDataJson)));
  if (challenge !== expectedChallenge || origin !== `https://${PASSKEY_DOMAIN}`) {
    throw new ApiError("invalid_credential", "Unexpected challenge or origin in clientDataJSON");
  }
}

function getByteString(map: CBORType, key: string | number): Uint8Array {
  const value = map instanceof Map ? map.get(key) : undefined;
  if (!ArrayBuffer.isView(value)) {
    throw new ApiError("invalid_credential", `attestationObject has no byte string at key ${key}`);
  }
  return Uint8Array.from(value);
}

/** Returns the ES256 public key of a new credential as an uncompressed point. */
export function verifyRegistration({ response }: RegistrationCredential, challenge: string): Uint8Array {
  verifyClientData(response.clientDataJSON, challenge);
  const authenticatorData = getByteString(
    decodeCBOR(base64urlnopad.decode(response.attestationObject)),
    "authData",
  );
  const credentialIdLength = new DataView(authenticatorData.buffer).getUint16(CREDENTIAL_ID_LENGTH_OFFSET);
  const coseKey = decodeCBOR(authenticatorData.slice(CREDENTIAL_ID_LENGTH_OFFSET + 2 + credentialIdLength));
  return concatBytes(Uint8Array.of(4), getByteString(coseKey, -2), getByteString(coseKey, -3));
}

export function verifyAuthentication(
  { response }: AuthenticationCredential,
  challenge: string,
  publicKey: Uint8Array,
): void {
  verifyClientData(response.clientDataJSON, challenge);
  const signedData = concatBytes(
    base64urlnopad.decode(response.authenticatorData),
    sha256(base64urlnopad.decode(response.clientDataJSON)),
  );
  if (!p256.verify(base64urlnopad.decode(response.signature), signedData, publicKey, { format: "der" })) {
    throw new ApiError("invalid_credential", "The signature does not match the public key");
  }
}
