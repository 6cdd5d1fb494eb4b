import { type BirthdayOccurrence, shiftDay } from "@/domain/calendar";
import type { DateSummary } from "@/domain/date-entry";
import { getDeviceDay, type LocalDay, MINUTE_MS } from "@/domain/local-time";

import { listBirthdays } from "./calendar";
import type { Reader } from "./database";
import { selectDateSummaries, VISIBLE_DATES_SQL } from "./date-summaries";

/** A date stays the next one for this long after its start, because Rescue Call is needed during it. */
const DATE_DURATION_MS = 180 * MINUTE_MS;
const BIRTHDAY_LOOKAHEAD_DAY_COUNT = 30;
const MAX_LISTED_DATE_COUNT = 5;

export interface NextDate extends DateSummary {
  doneDateCount: number;
  lastDoneDay: LocalDay | null;
  /** The notes of the latest done date with this person that has notes. */
  lastNotes: { dateId: string; text: string } | null;
}

export interface UpNext {
  nextDate: NextDate | null;
  /** The first few planned dates after `nextDate`, soonest first. */
  laterDates: DateSummary[];
  laterDateCount: number;
  /** Dates that have started and are still marked as planned, latest first. */
  overdueDates: DateSummary[];
  overdueDateCount: number;
  birthdays: BirthdayOccurrence[];
}

async function addHistory(reader: Reader, date: DateSummary): Promise<NextDate> {
  const doneDatesSql = "FROM date_entries WHERE profileId = ? AND deletedAt IS NULL AND status = 'done'";
  const doneDates = await reader.selectRows<{ localDay: LocalDay }>(
    `SELECT localDay ${doneDatesSql} ORDER BY startAt DESC`,
    [date.person.id],
  );
  const [lastNotes = null] = await reader.selectRows<NextDate["lastNotes"]>(
    `SELECT id AS dateId, notes AS text ${doneDatesSql} AND searchText <> '' ORDER BY startAt DESC LIMIT 1`,
    [date.person.id],
  );
  return { ...date, doneDateCount: doneDates.length, lastDoneDay: doneDates[0]?.localDay ?? null, lastNotes };
}

async function countPlannedDates(reader: Reader, startCondition: string, now: number): Promise<number> {
  const [row] = await reader.selectRows<{ dateCount: number }>(
    `SELECT count(*) AS dateCount ${VISIBLE_DATES_SQL} WHERE status = 'planned' AND ${startCondition}`,
    [now],
  );
  return row?.dateCount ?? 0;
}

export async function readUpNext(reader: Reader, now: number, maxOverdueDateCount: number): Promise<UpNext> {
  const overdueDates = await selectDateSummaries(
    reader,
    "WHERE status = 'planned' AND startAt <= ? ORDER BY startAt DESC, dates.id LIMIT ?",
    [now, maxOverdueDateCount],
  );
  const ongoingDate = overdueDates.find(({ start }) => now - start.timestamp < DATE_DURATION_MS);
  const featuredFutureDateCount = ongoingDate ? 0 : 1;
  const futureDates = await selectDateSummaries(
    reader,
    "WHERE status = 'planned' AND startAt > ? ORDER BY startAt, dates.id LIMIT ?",
    [now, featuredFutureDateCount + MAX_LISTED_DATE_COUNT],
  );
  const nextDate = ongoingDate ?? futureDates[0];
  const today = getDeviceDay(now);

  return {
    nextDate: nextDate ? await addHistory(reader, nextDate) : null,
    laterDates: futureDates.slice(featuredFutureDateCount),
    laterDateCount: Math.max(
      0,
      (await countPlannedDates(reader, "startAt > ?", now)) - featuredFutureDateCount,
    ),
    overdueDates,
    overdueDateCount: await countPlannedDates(reader, "startAt <= ?", now),
    birthdays: await listBirthdays(reader, {
      firstDay: today,
      lastDay: shiftDay(today, BIRTHDAY_LOOKAHEAD_DAY_COUNT),
    }),
  };
}
