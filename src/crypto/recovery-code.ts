import { sha256 } from "@noble/hashes/sha2.js";
import { base32crockford } from "@scure/base";

import { cleanPastedText } from "@/domain/pasted-text";

const SECRET_CHARACTER_COUNT = 32;
const CHECKSUM_CHARACTER_COUNT = 4;
export const RECOVERY_CODE_CHARACTER_COUNT = SECRET_CHARACTER_COUNT + CHECKSUM_CHARACTER_COUNT;

const SEPARATORS = /[\s\p{P}\u2212]/gu;
const INVALID_CHARACTER = /[^0-9A-TV-Z]/u;

export type RecoveryCodeParseResult =
  | { status: "valid"; secretBytes: Uint8Array }
  | { status: "invalid-character"; character: string }
  | { status: "wrong-length"; characterCount: number }
  | { status: "wrong-checksum" };

function calculateChecksum(secretBytes: Uint8Array): string {
  return base32crockford.encode(sha256(secretBytes)).slice(0, CHECKSUM_CHARACTER_COUNT);
}

/** Returns nine dash-separated groups of four Crockford base32 characters. The last group is the checksum. */
export function formatRecoveryCode(secretBytes: Uint8Array): string {
  const characters = base32crockford.encode(secretBytes) + calculateChecksum(secretBytes);
  return characters.replace(/(.{4})(?=.)/g, "$1-");
}

/** Ignores case, white space and punctuation, and reads O as 0 and I or L as 1. */
export function parseRecoveryCode(text: string): RecoveryCodeParseResult {
  const characters = cleanPastedText(text)
    .replace(SEPARATORS, "")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");

  const [character] = INVALID_CHARACTER.exec(characters) ?? [];
  if (character) return { status: "invalid-character", character };
  if (characters.length !== RECOVERY_CODE_CHARACTER_COUNT) {
    return { status: "wrong-length", characterCount: characters.length };
  }

  const secretBytes = base32crockford.decode(characters.slice(0, SECRET_CHARACTER_COUNT));
  return characters.endsWith(calculateChecksum(secretBytes))
    ? { status: "valid", secretBytes }
    : { status: "wrong-checksum" };
}
