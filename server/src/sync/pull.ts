import { MAX_PAGE_CIPHERTEXT_BYTES, type PullQuery, type PullResponse } from "@fondly/api-contract";

import { getAccount, replaceEpoch } from "../account/accounts";
import type { Queryable } from "../database";
import { convertToSyncRecord, type RecordRow } from "./records";
import { convertToWrappedYear, type WrappedYearRow } from "./wrapped-years";

type ChangeRow = { sequence: number } & (
  ({ kind: "record" } & RecordRow) | ({ kind: "year" } & WrappedYearRow)
);

/** Reads both tables in one statement, so that the page is a prefix of one snapshot's changes. */
async function listChanges(
  database: Queryable,
  accountId: string,
  { since, limit }: PullQuery,
): Promise<ChangeRow[]> {
  // With the limit in a subquery, the planner reads the index in order. With a constant limit above its row
  // estimate for an average account, it sorts all remaining records of a large account for each page.
  const { rows } = await database.query<ChangeRow>(
    `WITH changes AS (
       (SELECT 'record' AS kind, sequence, ciphertext, id, type, updated_at AS "updatedAt",
               deleted_at AS "deletedAt", NULL::integer AS year, NULL::bigint AS "savedAt"
        FROM records WHERE account_id = $1 AND sequence > $2 ORDER BY sequence LIMIT (SELECT $3::bigint))
       UNION ALL
       (SELECT 'year', sequence, ciphertext, NULL, NULL, NULL, NULL, year, saved_at
        FROM wrapped_years WHERE account_id = $1 AND sequence > $2)
       ORDER BY sequence LIMIT $3
     ), measured AS (
       SELECT *, sum(coalesce(octet_length(ciphertext), 0)) OVER (ORDER BY sequence) AS page_bytes FROM changes
     )
     SELECT * FROM measured WHERE page_bytes <= $4 ORDER BY sequence`,
    [accountId, since, limit, MAX_PAGE_CIPHERTEXT_BYTES],
  );
  return rows;
}

export async function pullChanges(
  database: Queryable,
  accountId: string,
  query: PullQuery,
): Promise<PullResponse> {
  let account = await getAccount(database, accountId);
  // A cursor of this epoch that the account never issued means that the database was rolled back.
  if (query.epoch === account.epoch && query.since > account.lastSequence) {
    await replaceEpoch(database, account);
    account = await getAccount(database, accountId);
  }

  const changes = await listChanges(database, accountId, query);
  const cursor = changes.at(-1)?.sequence ?? query.since;
  return {
    epoch: account.epoch,
    records: changes.filter((change) => change.kind === "record").map(convertToSyncRecord),
    wrappedYears: changes.filter((change) => change.kind === "year").map(convertToWrappedYear),
    cursor,
    hasMore: changes.length > 0 && cursor < account.lastSequence,
  };
}
