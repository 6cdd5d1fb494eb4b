// A WebAuthn authenticator and client in plain JavaScript, for the preview and tests. It makes discoverable
// ES256 credentials with "none" attestation and a constant signature counter, as synced passkeys do.
import type { CreationOptions, RequestOptions } from "@fondly/api-contract";
import { encodeCBOR, type CBORType } from "@levischuck/tiny-cbor";
import { p256 } from "@noble/curves/nist.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";

// Authenticator data flags: user present, user verified, backup eligible and backed up.
const ASSERTION_FLAGS = 0x01 | 0x04 | 0x08 | 0x10;
const ATTESTED_CREDENTIAL_DATA_FLAG = 0x40;
const SIGNATURE_COUNTER = new Uint8Array(4);
const AAGUID = new Uint8Array(16);
const CREDENTIAL_ID_BYTES = 16;
const PRF_KEY_BYTES = 32;

/** With "sign-in-only", creation enables PRF but gives no output, as some credential providers do. */
export type PrfSupport = "full" | "sign-in-only" | "none";

/** Plain JSON; binary values are base64url. */
export interface StoredCredential {
  id: string;
  rpId: string;
  userHandle: string;
  privateKey: string;
  prfKey: string;
}

/** The PRF input is bytes or base64url. The output is base64url. */
interface ExtensionInputs {
  extensions?: { prf?: { eval?: { first: string | Uint8Array } } };
}

interface ExtensionResults {
  prf?: { enabled?: boolean; results?: { first: string } };
}

interface CredentialJson<Response> {
  id: string;
  rawId: string;
  type: "public-key";
  response: Response;
  clientExtensionResults: ExtensionResults;
}

type RegistrationJson = CredentialJson<{ clientDataJSON: string; attestationObject: string }>;
type AuthenticationJson = CredentialJson<{
  clientDataJSON: string;
  authenticatorData: string;
  signature: string;
  userHandle: string;
}>;

interface SoftwareAuthenticatorOptions {
  prfSupport?: PrfSupport;
  credentials?: StoredCredential[];
  /** Defaults to `https://<rpId>`, the origin that an iOS app reports. */
  origin?: string;
}

function encodeAuthenticatorData(rpId: string, flags: number): Uint8Array {
  return concatBytes(sha256(utf8ToBytes(rpId)), Uint8Array.of(flags), SIGNATURE_COUNTER);
}

function encodeCosePublicKey(credential: StoredCredential): Uint8Array {
  const uncompressedPoint = p256.getPublicKey(base64urlnopad.decode(credential.privateKey), false);
  return encodeCBOR(
    new Map<number, CBORType>([
      [1, 2], // kty: EC2
      [3, -7], // alg: ES256
      [-1, 1], // crv: P-256
      [-2, uncompressedPoint.slice(1, 33)],
      [-3, uncompressedPoint.slice(33)],
    ]),
  );
}

function encodeAttestationObject(credential: StoredCredential): Uint8Array {
  const authenticatorData = concatBytes(
    encodeAuthenticatorData(credential.rpId, ASSERTION_FLAGS | ATTESTED_CREDENTIAL_DATA_FLAG),
    AAGUID,
    Uint8Array.of(0, CREDENTIAL_ID_BYTES),
    base64urlnopad.decode(credential.id),
    encodeCosePublicKey(credential),
  );
  return encodeCBOR(
    new Map<string, CBORType>([
      ["fmt", "none"],
      ["attStmt", new Map()],
      ["authData", authenticatorData],
    ]),
  );
}

function evaluatePrf(
  credential: StoredCredential,
  { extensions }: ExtensionInputs,
): { first: string } | undefined {
  const input = extensions?.prf?.eval?.first;
  if (input === undefined) {
    return undefined;
  }
  const inputBytes = typeof input === "string" ? base64urlnopad.decode(input) : input;
  const salt = sha256(concatBytes(utf8ToBytes("WebAuthn PRF\0"), inputBytes));
  return { first: base64urlnopad.encode(hmac(sha256, base64urlnopad.decode(credential.prfKey), salt)) };
}

export class SoftwareAuthenticator {
  prfSupport: PrfSupport;
  /** Oldest first. Serialize the array to persist the passkeys, or assign it to another device's authenticator. */
  credentials: StoredCredential[];
  private readonly origin: string | undefined;

  constructor({ prfSupport = "full", credentials = [], origin }: SoftwareAuthenticatorOptions = {}) {
    this.prfSupport = prfSupport;
    this.credentials = credentials;
    this.origin = origin;
  }

  /** Creates a credential, which replaces any other with the same relying party and user handle. */
  createCredential(options: CreationOptions & ExtensionInputs): RegistrationJson {
    const credential: StoredCredential = {
      id: base64urlnopad.encode(randomBytes(CREDENTIAL_ID_BYTES)),
      rpId: options.rp.id,
      userHandle: options.user.id,
      privateKey: base64urlnopad.encode(p256.utils.randomSecretKey()),
      prfKey: base64urlnopad.encode(randomBytes(PRF_KEY_BYTES)),
    };
    const otherCredentials = this.credentials.filter(
      ({ rpId, userHandle }) => rpId !== credential.rpId || userHandle !== credential.userHandle,
    );
    this.credentials = [...otherCredentials, credential];

    const clientData = this.encodeClientData("webauthn.create", options.challenge, credential.rpId);
    const results = this.prfSupport === "full" ? evaluatePrf(credential, options) : undefined;
    return {
      id: credential.id,
      rawId: credential.id,
      type: "public-key",
      response: {
        clientDataJSON: base64urlnopad.encode(clientData),
        attestationObject: base64urlnopad.encode(encodeAttestationObject(credential)),
      },
      clientExtensionResults: options.extensions?.prf
        ? { prf: { enabled: this.prfSupport !== "none", results } }
        : {},
    };
  }

  /** Signs with the newest credential of `options.rpId`. Returns null when there is none. */
  getCredential(options: RequestOptions & ExtensionInputs): AuthenticationJson | null {
    const credential = this.credentials.findLast(({ rpId }) => rpId === options.rpId);
    if (!credential) {
      return null;
    }
    const clientData = this.encodeClientData("webauthn.get", options.challenge, credential.rpId);
    const authenticatorData = encodeAuthenticatorData(credential.rpId, ASSERTION_FLAGS);
    const signature = p256.sign(
      concatBytes(authenticatorData, sha256(clientData)),
      base64urlnopad.decode(credential.privateKey),
      { format: "der" },
    );
    const results = this.prfSupport === "none" ? undefined : evaluatePrf(credential, options);
    return {
      id: credential.id,
      rawId: credential.id,
      type: "public-key",
      response: {
        clientDataJSON: base64urlnopad.encode(clientData),
        authenticatorData: base64urlnopad.encode(authenticatorData),
        signature: base64urlnopad.encode(signature),
        userHandle: credential.userHandle,
      },
      clientExtensionResults: results ? { prf: { results } } : {},
    };
  }

  private encodeClientData(type: string, challenge: string, rpId: string): Uint8Array {
    return utf8ToBytes(JSON.stringify({ type, challenge, origin: this.origin ?? `https://${rpId}` }));
  }
}
