import {
  MAX_CIPHERTEXT_BYTES,
  pullResponseSchema,
  pushResponseSchema,
  type SyncRecord,
  wrappedYearConflictSchema,
} from "@fondly/api-contract";
import { z } from "zod";

import { decryptRecord, decryptYear, encryptRecord, encryptYear } from "@/crypto/record-encryption";
import type { SyncPosition } from "@/db/sync-state";
import type { SavedYear } from "@/db/wrapped-years";
import type { OutgoingRecord, ReceivedRecord } from "@/domain/sync-record";
import type { ApiClient, ApiRequest } from "@/services/api-client";
import { ApiError, hasErrorCode } from "@/services/api-errors";
import type { AesKey } from "@/services/cipher";

// A full page is several megabytes, and axios's timeout covers the whole transfer.
const SYNC_TIMEOUT_MS = 60_000;

const compiledPullResponseSchema = z.compile(pullResponseSchema);

export interface PulledPage {
  epoch: string;
  cursor: number;
  hasMore: boolean;
  records: ReceivedRecord[];
  savedYears: SavedYear[];
}

interface PushResult {
  epoch: string;
  acceptedIds: string[];
  winners: ReceivedRecord[];
}

/** The server's copy of the journal, in plaintext. */
export interface RemoteJournal {
  pullPage(position: SyncPosition): Promise<PulledPage>;
  pushRecords(records: OutgoingRecord[]): Promise<PushResult>;
  /** Returns the copy to keep, which is the server's when it already has a readable one. */
  saveYear(savedYear: SavedYear): Promise<SavedYear>;
}

/** The server refuses a whole batch for one oversized record, which would block every other change. */
function fitsSizeLimit({ ciphertext }: SyncRecord): boolean {
  return ciphertext === null || (ciphertext.length * 3) / 4 <= MAX_CIPHERTEXT_BYTES;
}

export function createRemoteJournal(
  apiClient: Pick<ApiClient, "sendRequest">,
  recordKey: AesKey,
  signal?: AbortSignal,
): RemoteJournal {
  // A pull returns the records that were just pushed, which need no decryption.
  const pushedCiphertexts = new Map<string, string | null>();

  const sendRequest = (request: ApiRequest): Promise<unknown> =>
    apiClient.sendRequest({ ...request, signal, timeoutMs: SYNC_TIMEOUT_MS });
  const decryptRecords = (records: SyncRecord[]): Promise<ReceivedRecord[]> =>
    Promise.all(records.map((record) => decryptRecord(recordKey, record)));

  return {
    async pullPage({ cursor, epoch }) {
      const { records, wrappedYears, ...page } = compiledPullResponseSchema.parse(
        await sendRequest({
          method: "GET",
          path: "/sync/pull",
          query: { since: cursor, epoch: epoch ?? undefined },
        }),
      );
      const savedYears = await Promise.all(wrappedYears.map((year) => decryptYear(recordKey, year)));
      return {
        ...page,
        records: await decryptRecords(
          records.filter(
            ({ id, ciphertext }) => ciphertext === null || ciphertext !== pushedCiphertexts.get(id),
          ),
        ),
        savedYears: savedYears.filter((year) => year !== null),
      };
    },

    async pushRecords(plainRecords) {
      const records = await Promise.all(plainRecords.map((record) => encryptRecord(recordKey, record)));
      const response = pushResponseSchema.parse(
        await sendRequest({
          method: "POST",
          path: "/sync/push",
          body: { records: records.filter(fitsSizeLimit) },
        }),
      );
      for (const { id, ciphertext } of records) pushedCiphertexts.set(id, ciphertext);
      return { ...response, winners: await decryptRecords(response.winners) };
    },

    async saveYear(savedYear) {
      const { year, ...body } = await encryptYear(recordKey, savedYear);
      try {
        await sendRequest({ method: "PUT", path: `/wrapped/${year}`, body });
        return savedYear;
      } catch (error) {
        if (!(error instanceof ApiError && hasErrorCode(error, "wrapped_year_exists"))) throw error;
        const { stored } = wrappedYearConflictSchema.parse(error.body);
        return (await decryptYear(recordKey, stored)) ?? savedYear;
      }
    },
  };
}
