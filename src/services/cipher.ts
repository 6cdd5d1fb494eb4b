/** An AES-256-GCM key. Sealed data is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface AesKey {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealedData` or `additionalData` fails authentication. */
  decryptBytes(sealedData: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Encrypts `text` as UTF-8, and returns the sealed data in padded base64. `additionalData` must be ASCII. */
  encryptText(text: string, additionalData: string): Promise<string>;
  /** Reverses `encryptText`. Rejects when `sealedBase64` or `additionalData` fails authentication. */
  decryptText(sealedBase64: string, additionalData: string): Promise<string>;
}

export interface Cipher {
  createRandomBytes(byteCount: number): Uint8Array;
  importKey(keyBytes: Uint8Array): Promise<AesKey>;
}
