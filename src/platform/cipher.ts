import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from "expo-crypto";

import type { Cipher } from "@/services/cipher";

// The 12-byte nonce fills 16 base64 characters exactly.
const NONCE_BASE64_LENGTH = 16;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export const cipher: Cipher = {
  // getRandomBytes falls back to Math.random in development builds.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async importKey(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encryptBytes(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return sealedData.combined();
      },
      decryptBytes: async (sealedData, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealedData), key, { additionalData }),

      // expo-crypto reads every string as base64, and converts it natively.
      async encryptText(text, additionalData) {
        const options = { additionalData: btoa(additionalData) };
        const sealedData = await aesEncryptAsync(textEncoder.encode(text), key, options);
        return sealedData.combined("base64");
      },
      async decryptText(sealedBase64, additionalData) {
        // Android's `fromCombined` accepts only bytes.
        const sealedData = AESSealedData.fromParts(
          sealedBase64.slice(0, NONCE_BASE64_LENGTH),
          sealedBase64.slice(NONCE_BASE64_LENGTH),
        );
        const options = { additionalData: btoa(additionalData) };
        return textDecoder.decode(await aesDecryptAsync(sealedData, key, options));
      },
    };
  },
};
