import { createHash } from "node:crypto";

/** Returns the SHA-256 digest of `text`. Tokens are high-entropy, so they need no salt or slow hash. */
export function hashText(text: string): Buffer {
  return createHash("sha256").update(text).digest();
}
