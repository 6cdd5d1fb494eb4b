// The fields that the server can read are the additional data, so it cannot alter them or exchange two ciphertexts.
import type { EncryptedWrappedYear, SyncRecord } from "@fondly/api-contract";

import type { SavedYear } from "@/db/wrapped-years";
import type { OutgoingRecord, ReceivedRecord, RecordHeader } from "@/domain/sync-record";
import type { AesKey } from "@/services/cipher";

function formatRecordHeader({ id, type, updatedAt, deletedAt }: RecordHeader): string {
  return `fondly/v1/record/${id}/${type}/${updatedAt}/${deletedAt}`;
}

function formatYearHeader({ year, savedAt }: Omit<SavedYear, "payload">): string {
  return `fondly/v1/wrapped-year/${year}/${savedAt}`;
}

export async function encryptRecord(key: AesKey, record: OutgoingRecord): Promise<SyncRecord> {
  const { id, type, updatedAt, deletedAt, payload } = record;
  const ciphertext = payload === null ? null : await key.encryptText(payload, formatRecordHeader(record));
  return { id, type, updatedAt, deletedAt, ciphertext };
}

/** A record that fails authentication, or does not hold JSON, is returned with its ciphertext. */
export async function decryptRecord(key: AesKey, record: SyncRecord): Promise<ReceivedRecord> {
  const { id, type, updatedAt, deletedAt, ciphertext } = record;
  if (ciphertext === null) return { id, type, updatedAt, deletedAt, fields: null };
  try {
    const payload = await key.decryptText(ciphertext, formatRecordHeader(record));
    return { id, type, updatedAt, deletedAt, fields: JSON.parse(payload) ?? {} };
  } catch {
    return { id, type, updatedAt, deletedAt, ciphertext };
  }
}

export async function encryptYear(
  key: AesKey,
  { payload, ...header }: SavedYear,
): Promise<EncryptedWrappedYear> {
  return { ...header, ciphertext: await key.encryptText(payload, formatYearHeader(header)) };
}

/** Returns null when authentication fails. */
export async function decryptYear(
  key: AesKey,
  { ciphertext, ...header }: EncryptedWrappedYear,
): Promise<SavedYear | null> {
  try {
    return { ...header, payload: await key.decryptText(ciphertext, formatYearHeader(header)) };
  } catch {
    return null;
  }
}
