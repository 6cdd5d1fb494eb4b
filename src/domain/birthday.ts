import { formatMonth } from "./date-format";
import { createLocalDay, type LocalDay, splitLocalDay } from "./local-time";
import type { ProfileFields } from "./profile";

/** A calendar day, never an instant. */
export interface Birthday {
  month: number;
  day: number;
  year: number | null;
}

type BirthdayFields = Pick<ProfileFields, "birthMonth" | "birthDay" | "birthYear">;

const LEAP_YEAR = 2000;

export function getBirthday({ birthMonth, birthDay, birthYear }: BirthdayFields): Birthday | null {
  return birthMonth === null || birthDay === null
    ? null
    : { month: birthMonth, day: birthDay, year: birthYear };
}

/** With an unknown `year`, February has 29 days. */
export function countDaysInMonth(month: number, year: number | null): number {
  return splitLocalDay(createLocalDay({ year: year ?? LEAP_YEAR, month: month + 1, day: 0 })).day;
}

/** Returns the day on which a birthday falls in `year`. 29 February falls on the 28th in a common year. */
export function getBirthdayInYear({ month, day }: Omit<Birthday, "year">, year: number): LocalDay {
  return createLocalDay({ year, month, day: Math.min(day, countDaysInMonth(month, year)) });
}

export function countFullYears(start: { year: number; month: number; day: number }, today: LocalDay): number {
  const { year } = splitLocalDay(today);
  return year - start.year - (today < getBirthdayInYear(start, year) ? 1 : 0);
}

/** Returns the age from the birth year, or else the stated age plus the years since it was stated. */
export function calculateAge(
  profile: BirthdayFields & Pick<ProfileFields, "statedAge" | "statedAgeDay">,
  today: LocalDay,
): number | null {
  const birthday = getBirthday(profile);
  if (birthday && birthday.year !== null) return countFullYears({ ...birthday, year: birthday.year }, today);
  if (profile.statedAge === null || profile.statedAgeDay === null) return null;
  return profile.statedAge + Math.max(0, countFullYears(splitLocalDay(profile.statedAgeDay), today));
}

/** Returns "August 2" or "August 2, 1995". */
export function formatBirthday({ month, day, year }: Birthday): string {
  return `${formatMonth(month)} ${day}${year === null ? "" : `, ${year}`}`;
}
