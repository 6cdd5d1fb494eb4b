/** An AES-256-GCM key. Sealed data is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface AesKey {
  encryptBytes(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealedData` or `additionalData` fails authentication. */
  decryptBytes(sealedData: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Cipher {
  createRandomBytes(byteCount: number): Uint8Array;
  importKey(keyBytes: Uint8Array): Promise<AesKey>;
}
