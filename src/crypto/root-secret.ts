import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64, hex } from "@scure/base";

import type { AesKey, Cipher } from "@/services/cipher";

import { formatRecoveryCode } from "./recovery-code";

const ROOT_SECRET_BYTE_COUNT = 20;
const DERIVED_BYTE_COUNT = 32;

export interface RootSecret {
  bytes: Uint8Array;
  /** Identifies the secret without revealing it. */
  id: string;
  recoveryCode: string;
  /** Proves possession of the secret to the server, in padded base64. */
  recoveryToken: string;
  recordKey: AesKey;
  wrappingKey: AesKey;
}

export async function deriveRootSecret(cipher: Cipher, bytes: Uint8Array): Promise<RootSecret> {
  if (bytes.length !== ROOT_SECRET_BYTE_COUNT) {
    throw new RangeError(`bytes.length is ${bytes.length}, expected ${ROOT_SECRET_BYTE_COUNT}`);
  }
  const deriveBytes = (purpose: string): Uint8Array =>
    hkdf(sha256, bytes, undefined, utf8ToBytes(`fondly/v1/${purpose}`), DERIVED_BYTE_COUNT);

  return {
    bytes,
    id: hex.encode(deriveBytes("secret-id")),
    recoveryCode: formatRecoveryCode(bytes),
    recoveryToken: base64.encode(deriveBytes("recovery-token")),
    recordKey: await cipher.importKey(deriveBytes("record-key")),
    wrappingKey: await cipher.importKey(deriveBytes("key-wrapping-key")),
  };
}

/** Returns a random secret without storing it. */
export function generateRootSecret(cipher: Cipher): Promise<RootSecret> {
  return deriveRootSecret(cipher, cipher.createRandomBytes(ROOT_SECRET_BYTE_COUNT));
}
