import { utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";

import type { Cipher } from "@/services/cipher";

import type { RootSecret } from "./root-secret";

const FILE_KEY_BYTE_COUNT = 32;

/** The key of one media item's original and thumbnail. */
export interface FileKey {
  mediaId: string;
  bytes: Uint8Array;
}

function createAdditionalData(mediaId: string): Uint8Array {
  return utf8ToBytes(`fondly/v1/file-key/${mediaId}`);
}

export function generateFileKey(cipher: Cipher, mediaId: string): FileKey {
  return { mediaId, bytes: cipher.createRandomBytes(FILE_KEY_BYTE_COUNT) };
}

export async function wrapFileKey({ wrappingKey }: RootSecret, fileKey: FileKey): Promise<string> {
  return base64.encode(await wrappingKey.encryptBytes(fileKey.bytes, createAdditionalData(fileKey.mediaId)));
}

/** Returns null when `wrappedFileKey` was wrapped by another secret or for another `mediaId`. */
export async function unwrapFileKey(
  { wrappingKey }: RootSecret,
  mediaId: string,
  wrappedFileKey: string,
): Promise<FileKey | null> {
  try {
    const sealedKey = base64.decode(wrappedFileKey);
    return { mediaId, bytes: await wrappingKey.decryptBytes(sealedKey, createAdditionalData(mediaId)) };
  } catch {
    return null;
  }
}
