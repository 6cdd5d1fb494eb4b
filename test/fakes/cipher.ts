import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  type KeyObject,
  randomFillSync,
} from "node:crypto";

import type { Cipher } from "@/services/cipher";

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const toBytes = (buffer: Buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

function encryptData(key: KeyObject, plaintext: Uint8Array, additionalData: Uint8Array) {
  const nonce = randomFillSync(new Uint8Array(NONCE_LENGTH));
  const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptData(key: KeyObject, sealedData: Uint8Array, additionalData: Uint8Array) {
  const decipher = createDecipheriv("aes-256-gcm", key, sealedData.subarray(0, NONCE_LENGTH), {
    authTagLength: TAG_LENGTH,
  });
  decipher.setAAD(additionalData).setAuthTag(sealedData.subarray(-TAG_LENGTH));
  const plaintext = decipher.update(sealedData.subarray(NONCE_LENGTH, -TAG_LENGTH));
  decipher.final();
  return plaintext;
}

/** Real AES-256-GCM in expo-crypto's combined format. */
export const nodeCipher: Cipher = {
  createRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
  async importKey(keyBytes) {
    const key = createSecretKey(keyBytes);
    return {
      encryptBytes: async (plaintext, additionalData) => toBytes(encryptData(key, plaintext, additionalData)),
      decryptBytes: async (sealedData, additionalData) =>
        toBytes(decryptData(key, sealedData, additionalData)),
      encryptText: async (text, additionalData) =>
        encryptData(key, Buffer.from(text), Buffer.from(additionalData)).toString("base64"),
      decryptText: async (sealedBase64, additionalData) =>
        decryptData(key, Buffer.from(sealedBase64, "base64"), Buffer.from(additionalData)).toString(),
    };
  },
};
