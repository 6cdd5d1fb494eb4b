import { createCipheriv, createDecipheriv, createSecretKey, randomFillSync } from "node:crypto";

import type { Cipher } from "@/services/cipher";

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

const toBytes = (buffer: Buffer) => new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** Real AES-256-GCM in expo-crypto's combined format. */
export const nodeCipher: Cipher = {
  createRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
  async importKey(keyBytes) {
    const key = createSecretKey(keyBytes);
    return {
      async encryptBytes(plaintext, additionalData) {
        const nonce = randomFillSync(new Uint8Array(NONCE_LENGTH));
        const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
        return toBytes(Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
      },
      async decryptBytes(sealedData, additionalData) {
        const decipher = createDecipheriv("aes-256-gcm", key, sealedData.subarray(0, NONCE_LENGTH), {
          authTagLength: TAG_LENGTH,
        });
        decipher.setAAD(additionalData).setAuthTag(sealedData.subarray(-TAG_LENGTH));
        const plaintext = decipher.update(sealedData.subarray(NONCE_LENGTH, -TAG_LENGTH));
        decipher.final();
        return toBytes(plaintext);
      },
    };
  },
};
