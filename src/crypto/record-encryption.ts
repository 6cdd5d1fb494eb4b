// The fields that the server can read are the additional data, so it cannot alter them or exchange two ciphertexts.
import type { EncryptedWrappedYear, SyncRecord } from "@fondly/api-contract";
// Without a JIT compiler, base64-js is twice as fast as @scure/base, and base64 is the largest cost of a sync.
import { fromByteArray, toByteArray } from "base64-js";

import type { SavedYear } from "@/db/wrapped-years";
import type { OutgoingRecord, ReceivedRecord, RecordHeader } from "@/domain/sync-record";
import type { AesKey } from "@/services/cipher";

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

async function encryptText(key: AesKey, text: string, additionalData: string): Promise<string> {
  return fromByteArray(await key.encryptBytes(textEncoder.encode(text), textEncoder.encode(additionalData)));
}

/** Rejects when authentication fails. */
async function decryptText(key: AesKey, ciphertext: string, additionalData: string): Promise<string> {
  return textDecoder.decode(
    await key.decryptBytes(toByteArray(ciphertext), textEncoder.encode(additionalData)),
  );
}

function formatRecordHeader({ id, type, updatedAt, deletedAt }: RecordHeader): string {
  return `fondly/v1/record/${id}/${type}/${updatedAt}/${deletedAt}`;
}

function formatYearHeader({ year, savedAt }: Omit<SavedYear, "payload">): string {
  return `fondly/v1/wrapped-year/${year}/${savedAt}`;
}

export async function encryptRecord(
  key: AesKey,
  { payload, ...header }: OutgoingRecord,
): Promise<SyncRecord> {
  const ciphertext = payload === null ? null : await encryptText(key, payload, formatRecordHeader(header));
  return { ...header, ciphertext };
}

/** A record that fails authentication, or does not hold JSON, is returned with its ciphertext. */
export async function decryptRecord(
  key: AesKey,
  { ciphertext, ...header }: SyncRecord,
): Promise<ReceivedRecord> {
  if (ciphertext === null) return { ...header, fields: null };
  try {
    const payload = await decryptText(key, ciphertext, formatRecordHeader(header));
    return { ...header, fields: JSON.parse(payload) ?? {} };
  } catch {
    return { ...header, ciphertext };
  }
}

export async function encryptYear(
  key: AesKey,
  { payload, ...header }: SavedYear,
): Promise<EncryptedWrappedYear> {
  return { ...header, ciphertext: await encryptText(key, payload, formatYearHeader(header)) };
}

/** Returns null when authentication fails. */
export async function decryptYear(
  key: AesKey,
  { ciphertext, ...header }: EncryptedWrappedYear,
): Promise<SavedYear | null> {
  try {
    return { ...header, payload: await decryptText(key, ciphertext, formatYearHeader(header)) };
  } catch {
    return null;
  }
}
