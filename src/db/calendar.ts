import {
  type BirthdayOccurrence,
  type CalendarMonth,
  type DayContents,
  type DayRange,
  getMonthRange,
  listBirthdayOccurrences,
  type PersonWithBirthday,
} from "@/domain/calendar";
import type { DateStatus, DateSummary } from "@/domain/date-entry";
import { type LocalDay, splitLocalDay } from "@/domain/local-time";

import { HAS_PROFILE_SQL } from "./counted-rows";
import type { Reader } from "./database";
import { VISIBLE_DATES_SQL } from "./date-summaries";
import { COVER_PATH_SQL, listMemories } from "./media";

export interface MonthContents {
  month: CalendarMonth;
  /** Cancelled dates are not counted. */
  dateCount: number;
  /** Empty days are absent. */
  days: Map<LocalDay, DayContents>;
}

/** Returns the birthdays of unarchived people in `range`, in day order. */
export async function listBirthdays(reader: Reader, range: DayRange): Promise<BirthdayOccurrence[]> {
  const first = splitLocalDay(range.firstDay);
  const last = splitLocalDay(range.lastDay);
  const lastMonthOffset = (last.year - first.year) * 12 + last.month - first.month;
  const people = await reader.selectRows<PersonWithBirthday>(
    `SELECT id, name, birthMonth, birthDay, birthYear, ${COVER_PATH_SQL} AS coverPath FROM profiles
     WHERE deletedAt IS NULL AND archived = 0 AND birthDay IS NOT NULL AND (birthMonth - ? + 12) % 12 <= ?
     ORDER BY searchName, id`,
    [first.month, lastMonthOffset],
  );
  return listBirthdayOccurrences(people, range);
}

export async function readMonthContents(reader: Reader, month: CalendarMonth): Promise<MonthContents> {
  const range = getMonthRange(month);
  const days = new Map<LocalDay, DayContents>();
  function getDayContents(localDay: LocalDay): DayContents {
    const contents = days.get(localDay) ?? { dates: [], birthdays: [], memoryCount: 0 };
    days.set(localDay, contents);
    return contents;
  }

  const dates = await reader.selectRows<DateSummary["person"] & { localDay: LocalDay; status: DateStatus }>(
    `SELECT localDay, status, profiles.id, name, ${COVER_PATH_SQL} AS coverPath
     ${VISIBLE_DATES_SQL} WHERE localDay BETWEEN ? AND ?
     ORDER BY status = 'cancelled', status`,
    [range.firstDay, range.lastDay],
  );
  for (const { localDay, status, ...person } of dates) {
    getDayContents(localDay).dates.push({ status, person });
  }
  for (const birthday of await listBirthdays(reader, range)) {
    getDayContents(birthday.localDay).birthdays.push(birthday);
  }
  for (const { localDay } of await listMemories(reader, range.firstDay, range.lastDay)) {
    getDayContents(localDay).memoryCount += 1;
  }
  return { month, dateCount: dates.filter(({ status }) => status !== "cancelled").length, days };
}

export type MonthDateCount = CalendarMonth & { dateCount: number };

/** Returns each month that has a planned or done date. */
export function countDatesByMonth(reader: Reader): Promise<MonthDateCount[]> {
  // Counting by day first reads only the covering index, in its own order.
  return reader.selectRows(
    `SELECT CAST(substr(localDay, 1, 4) AS INTEGER) AS year, CAST(substr(localDay, 6, 2) AS INTEGER) AS month,
       sum(dayDateCount) AS dateCount
     FROM (
       SELECT localDay, count(*) AS dayDateCount FROM date_entries INDEXED BY date_entries_by_day
       WHERE deletedAt IS NULL AND status <> 'cancelled' AND ${HAS_PROFILE_SQL}
       GROUP BY localDay
     )
     GROUP BY year, month`,
  );
}
