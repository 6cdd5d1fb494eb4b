import { randomBytes, randomUUID } from "node:crypto";

import { ERROR_STATUS_CODES, type ErrorCode, type SyncRecord } from "@fondly/api-contract";
import { expect } from "vitest";

export const DAY_MS = 86_400_000;

export function createBytes(byteCount = 5000) {
  return new Uint8Array(randomBytes(byteCount));
}

export function createCiphertext(byteCount = 48) {
  return randomBytes(byteCount).toString("base64");
}

export function createRecord(fields: Partial<SyncRecord> = {}): SyncRecord {
  return {
    id: randomUUID(),
    type: "profile",
    updatedAt: 1000,
    deletedAt: null,
    ciphertext: createCiphertext(),
    ...fields,
  };
}

export function createRecords(recordCount: number, ciphertextBytes?: number) {
  return Array.from({ length: recordCount }, () =>
    createRecord({ ciphertext: createCiphertext(ciphertextBytes) }),
  );
}

export function createTombstone(fields: Partial<SyncRecord> = {}) {
  return createRecord({ updatedAt: 2000, deletedAt: 2000, ciphertext: null, ...fields });
}

export function createWrappedYearBody() {
  return { savedAt: 1000, ciphertext: createCiphertext() };
}

/** Returns the expected response for `code`, for use with `toEqual`. */
export function matchError(code: ErrorCode, messagePart = "") {
  return {
    status: ERROR_STATUS_CODES[code],
    body: { error: { code, message: expect.stringContaining(messagePart) } },
  };
}
