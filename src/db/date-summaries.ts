import type { DayRange } from "@/domain/calendar";
import type { DateEntry, DateSummary } from "@/domain/date-entry";
import type { SqlValue } from "@/services/sql-connection";

import type { Reader } from "./database";
import { COVER_PATH_SQL } from "./media";

const NOTES_PREVIEW_LENGTH = 200;

/** The undeleted dates, as `dates`. A date that a sync delivers before its profile appears once that arrives. */
export const VISIBLE_DATES_SQL = `FROM date_entries AS dates
  JOIN profiles ON profiles.id = dates.profileId AND profiles.deletedAt IS NULL AND dates.deletedAt IS NULL`;

type DateSummaryRow = Omit<DateSummary, "person" | "start"> &
  Pick<DateEntry, "profileId" | "startAt" | "utcOffsetMinutes"> &
  Omit<DateSummary["person"], "id">;

/** Returns the dates that `clauses` (WHERE, ORDER BY, LIMIT) selects from VISIBLE_DATES_SQL. */
export async function selectDateSummaries(
  reader: Reader,
  clauses: string,
  parameters: SqlValue[],
): Promise<DateSummary[]> {
  const rows = await reader.selectRows<DateSummaryRow>(
    `SELECT dates.id, status, rating, startAt, utcOffsetMinutes, profileId, profiles.name,
       ${COVER_PATH_SQL} AS coverPath, places.name AS placeName, places.address AS placeAddress,
       substr(dates.notes, 1, ${NOTES_PREVIEW_LENGTH})
         || iif(length(dates.notes) > ${NOTES_PREVIEW_LENGTH}, '…', '') AS notesPreview
     ${VISIBLE_DATES_SQL}
     LEFT JOIN places ON places.id = dates.placeId AND places.deletedAt IS NULL
     ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    id: row.id,
    status: row.status,
    rating: row.rating,
    person: { id: row.profileId, name: row.name, coverPath: row.coverPath },
    start: { timestamp: row.startAt, utcOffsetMinutes: row.utcOffsetMinutes },
    placeName: row.placeName,
    placeAddress: row.placeAddress,
    notesPreview: row.notesPreview.replace(/\s+/g, " ").trim(),
  }));
}

/** Returns a profile's dates, latest first. */
export function listProfileDates(reader: Reader, profileId: string): Promise<DateSummary[]> {
  return selectDateSummaries(reader, "WHERE profileId = ? ORDER BY startAt DESC, dates.id", [profileId]);
}

/** Returns the dates on the days of a range, earliest first. */
export function listDatesInRange(reader: Reader, { firstDay, lastDay }: DayRange): Promise<DateSummary[]> {
  return selectDateSummaries(reader, "WHERE localDay BETWEEN ? AND ? ORDER BY startAt, dates.id", [
    firstDay,
    lastDay,
  ]);
}
