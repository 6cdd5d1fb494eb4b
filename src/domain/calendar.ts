import { countDaysInMonth, getBirthdayInYear } from "./birthday";
import type { DateSummary } from "./date-entry";
import { createLocalDay, type DayParts, type LocalDay, splitLocalDay } from "./local-time";

export const DAYS_PER_WEEK = 7;

export type CalendarMonth = Omit<DayParts, "day">;

export interface DayRange {
  firstDay: LocalDay;
  /** Included. */
  lastDay: LocalDay;
}

export interface BirthdayOccurrence {
  person: DateSummary["person"];
  localDay: LocalDay;
  /** The age reached on that day, or null without a birth year. */
  age: number | null;
}

export type PersonWithBirthday = DateSummary["person"] & {
  birthMonth: number;
  birthDay: number;
  birthYear: number | null;
};

/** What a calendar cell marks. */
export interface DayContents {
  dates: Pick<DateSummary, "status" | "person">[];
  birthdays: BirthdayOccurrence[];
  memoryCount: number;
}

export function getMonthOfDay(localDay: LocalDay): CalendarMonth {
  const { year, month } = splitLocalDay(localDay);
  return { year, month };
}

export function shiftMonth({ year, month }: CalendarMonth, monthOffset: number): CalendarMonth {
  return getMonthOfDay(createLocalDay({ year, month: month + monthOffset, day: 1 }));
}

export function shiftDay(localDay: LocalDay, dayOffset: number): LocalDay {
  const { year, month, day } = splitLocalDay(localDay);
  return createLocalDay({ year, month, day: day + dayOffset });
}

export function getMonthRange({ year, month }: CalendarMonth): DayRange {
  return {
    firstDay: createLocalDay({ year, month, day: 1 }),
    lastDay: createLocalDay({ year, month: month + 1, day: 0 }),
  };
}

export function isDayInMonth(localDay: LocalDay, { year, month }: CalendarMonth): boolean {
  const parts = splitLocalDay(localDay);
  return parts.year === year && parts.month === month;
}

/** Returns the full weeks that cover a month. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks({ year, month }: CalendarMonth, firstWeekday: number): LocalDay[][] {
  const weekdayOfFirstDay = new Date(Date.UTC(year, month - 1, 1)).getUTCDay();
  const leadingDayCount = (weekdayOfFirstDay - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + countDaysInMonth(month, year)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      createLocalDay({ year, month, day: weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount + 1 }),
    ),
  );
}

/** Returns the birthdays that fall in the range, in day order. People with the same day keep their order. */
export function listBirthdayOccurrences(
  people: PersonWithBirthday[],
  { firstDay, lastDay }: DayRange,
): BirthdayOccurrence[] {
  const occurrences: BirthdayOccurrence[] = [];
  for (let { year } = splitLocalDay(firstDay); year <= splitLocalDay(lastDay).year; year++) {
    for (const { id, name, coverPath, birthMonth, birthDay, birthYear } of people) {
      const localDay = getBirthdayInYear({ month: birthMonth, day: birthDay }, year);
      const age = birthYear === null ? null : year - birthYear;
      if (localDay >= firstDay && localDay <= lastDay && (age === null || age > 0)) {
        occurrences.push({ person: { id, name, coverPath }, localDay, age });
      }
    }
  }
  return occurrences.sort(
    (first, second) => Number(first.localDay > second.localDay) - Number(first.localDay < second.localDay),
  );
}
