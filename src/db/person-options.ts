import type { DateSummary } from "@/domain/date-entry";
import type { LocalDay } from "@/domain/local-time";
import { normalizeSearchText } from "@/domain/search";

import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";

const MAX_OPTION_COUNT = 8;
const OWN_DATES_SQL = "FROM date_entries WHERE profileId = profiles.id AND deletedAt IS NULL";

export type PersonOption = DateSummary["person"] & {
  whereWeMet: string | null;
  lastDoneDay: LocalDay | null;
};

/**
 * Returns the first unarchived people whose name contains `query`. An exact name comes first, so that every person
 * can be reached. The others are ordered by their last date or, if later, by when they were added.
 */
export function listPersonOptions(reader: Reader, query: string, now: number): Promise<PersonOption[]> {
  const searchName = normalizeSearchText(query);
  return reader.selectRows(
    `SELECT id, name, whereWeMet, ${COVER_PATH_SQL} AS coverPath,
       (SELECT max(localDay) ${OWN_DATES_SQL} AND status = 'done') AS lastDoneDay
     FROM (
       SELECT id, searchName = ? AS isExactMatch, max(
         createdAt,
         coalesce((SELECT max(startAt) ${OWN_DATES_SQL} AND status = 'done'), 0),
         coalesce((SELECT max(startAt) ${OWN_DATES_SQL} AND status = 'planned' AND startAt <= ?), 0)
       ) AS lastActivityAt
       FROM profiles WHERE deletedAt IS NULL AND archived = 0 AND instr(searchName, ?)
       ORDER BY isExactMatch DESC, lastActivityAt DESC, id LIMIT ${MAX_OPTION_COUNT}
     ) JOIN profiles USING (id)
     ORDER BY isExactMatch DESC, lastActivityAt DESC, id`,
    [searchName, now, searchName],
  );
}
