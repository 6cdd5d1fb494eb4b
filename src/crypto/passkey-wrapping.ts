import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";

import type { AesKey, Cipher } from "@/services/cipher";

import { deriveRootSecret, type RootSecret } from "./root-secret";

/** A constant, because sign-in does not know the passkey in advance. Each passkey has its own PRF key. */
export const PRF_INPUT = sha256(utf8ToBytes("fondly/v1/passkey-prf-input"));

const PURPOSE = utf8ToBytes("fondly/v1/wrapped-root-secret");
const KEY_BYTE_COUNT = 32;

function deriveWrappingKey(cipher: Cipher, prfOutput: Uint8Array): Promise<AesKey> {
  return cipher.importKey(hkdf(sha256, prfOutput, undefined, PURPOSE, KEY_BYTE_COUNT));
}

/** Returns the `wrappedSecret` that the server stores with a passkey. */
export async function wrapRootSecret(
  cipher: Cipher,
  prfOutput: Uint8Array,
  secret: RootSecret,
): Promise<string> {
  const key = await deriveWrappingKey(cipher, prfOutput);
  return base64.encode(await key.encryptBytes(secret.bytes, PURPOSE));
}

/** Returns null when `wrappedSecret` was wrapped under a different PRF output. */
export async function unwrapRootSecret(
  cipher: Cipher,
  prfOutput: Uint8Array,
  wrappedSecret: string,
): Promise<RootSecret | null> {
  const key = await deriveWrappingKey(cipher, prfOutput);
  const secretBytes = await key.decryptBytes(base64.decode(wrappedSecret), PURPOSE).catch(() => null);
  return secretBytes && deriveRootSecret(cipher, secretBytes);
}
