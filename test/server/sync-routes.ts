import {
  DELETION_RETENTION_MS,
  MAX_PAGE_CIPHERTEXT_BYTES,
  MAX_TIMESTAMP,
  pullQuerySchema,
  pushRequestSchema,
  wrappedYearParamsSchema,
  wrappedYearRequestSchema,
  type PullResponse,
  type PushResponse,
  type SyncRecord,
} from "@fondly/api-contract";
import { v4 as createUuid } from "uuid";

import { ApiError } from "../../server/src/api-error";
import {
  deleteMatchingEntries,
  getVerifiedSession,
  type Account,
  type Routes,
  type ServerState,
} from "./state";

interface Encrypted {
  ciphertext: string | null;
}

function countCiphertextBytes(items: Encrypted[]): number {
  return items.reduce((total, { ciphertext }) => total + Buffer.byteLength(ciphertext ?? "", "base64"), 0);
}

function truncateToPageBytes<Item extends Encrypted>(items: Item[]): Item[] {
  let pageBytes = 0;
  return items.filter((item) => {
    pageBytes += countCiphertextBytes([item]);
    return pageBytes <= MAX_PAGE_CIPHERTEXT_BYTES;
  });
}

function listEntries(account: Account) {
  return [
    ...[...account.records.values()].map(({ sequence, record }) => ({ sequence, item: record })),
    ...[...account.wrappedYears.values()].map(({ sequence, wrappedYear }) => ({
      sequence,
      item: wrappedYear,
    })),
  ];
}

function assertRecordQuota(state: ServerState, account: Account, addedBytes: number): void {
  const storedBytes = countCiphertextBytes(listEntries(account).map(({ item }) => item));
  if (addedBytes > 0 && storedBytes + addedBytes > state.recordQuotaBytes) {
    throw new ApiError("quota_exceeded", "The write exceeds recordQuotaBytes");
  }
}

function storeRecord(account: Account, record: SyncRecord, now: number): void {
  const isSoftDeleted = record.deletedAt !== null && record.ciphertext !== null;
  const purgeAt = isSoftDeleted ? now + DELETION_RETENTION_MS : null;
  account.records.set(record.id, { record, sequence: ++account.lastSequence, purgeAt });
  if (record.ciphertext === null) {
    deleteMatchingEntries(account.mediaFiles, ({ mediaId }) => mediaId === record.id);
  }
}

export function purgeRecords(account: Account, now: number): void {
  for (const { record, purgeAt } of account.records.values()) {
    if (purgeAt !== null && purgeAt <= now) {
      const updatedAt = Math.min(Math.max(now, record.updatedAt + 1), MAX_TIMESTAMP);
      storeRecord(account, { ...record, updatedAt, ciphertext: null }, now);
    }
  }
}

export const syncRoutes: Routes = {
  "POST /sync/push": (context) => {
    const { account } = getVerifiedSession(context).passkey;
    const { records } = pushRequestSchema.parse(context.body);
    const findStored = ({ id }: SyncRecord) => account.records.get(id)?.record;
    const isStored = (record: SyncRecord) => JSON.stringify(findStored(record)) === JSON.stringify(record);

    const newerRecords = records.filter((record) => record.updatedAt > (findStored(record)?.updatedAt ?? -1));
    const replacedRecords = newerRecords.flatMap((record) => findStored(record) ?? []);
    assertRecordQuota(
      context.state,
      account,
      countCiphertextBytes(newerRecords) - countCiphertextBytes(replacedRecords),
    );
    for (const record of newerRecords) {
      storeRecord(account, record, context.state.getTime());
    }

    const winners = records
      .filter((record) => !isStored(record))
      .flatMap((record) => findStored(record) ?? []);
    const body: PushResponse = {
      epoch: account.epoch,
      acceptedIds: records.filter(isStored).map(({ id }) => id),
      winners: truncateToPageBytes(winners),
    };
    return { status: 200, body };
  },

  "GET /sync/pull": (context) => {
    const { account } = getVerifiedSession(context).passkey;
    const { since, epoch, limit } = pullQuerySchema.parse(context.query);
    if (epoch === account.epoch && since > account.lastSequence) {
      account.epoch = createUuid();
    }
    const entries = listEntries(account)
      .filter(({ sequence }) => sequence > since)
      .sort((first, second) => first.sequence - second.sequence);
    const items = truncateToPageBytes(entries.slice(0, limit).map(({ item }) => item));
    const body: PullResponse = {
      epoch: account.epoch,
      records: items.filter((item) => "id" in item),
      wrappedYears: items.filter((item) => "year" in item),
      cursor: entries[items.length - 1]?.sequence ?? since,
      hasMore: items.length < entries.length,
    };
    return { status: 200, body };
  },

  "PUT /wrapped/:parameter": (context) => {
    const { account } = getVerifiedSession(context).passkey;
    const { year } = wrappedYearParamsSchema.parse({ year: context.pathParameter });
    const wrappedYear = { ...wrappedYearRequestSchema.parse(context.body), year };
    const stored = account.wrappedYears.get(year)?.wrappedYear;
    if (stored) {
      const error = new ApiError("wrapped_year_exists", `Year ${year} has a stored copy`);
      return { status: error.statusCode, body: { ...error.toResponse(), stored } };
    }
    assertRecordQuota(context.state, account, countCiphertextBytes([wrappedYear]));
    account.wrappedYears.set(year, { wrappedYear, sequence: ++account.lastSequence });
    return { status: 201, body: wrappedYear };
  },
};
