import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from "expo-crypto";

import type { Cipher } from "@/services/cipher";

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
    };
  },
};
