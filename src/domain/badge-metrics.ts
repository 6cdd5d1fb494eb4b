import { DAYS_PER_WEEK } from "./calendar";
import type { ZodiacSign } from "./zodiac";

/** The number of done dates on one local day. `dayNumber` counts from 1 January 1970. */
export interface DayCount {
  dayNumber: number;
  dateCount: number;
}

type ZodiacElement = "fire" | "earth" | "air" | "water";

const ELEMENTS_BY_SIGN: Record<ZodiacSign, ZodiacElement> = {
  aries: "fire",
  taurus: "earth",
  gemini: "air",
  cancer: "water",
  leo: "fire",
  virgo: "earth",
  libra: "air",
  scorpio: "water",
  sagittarius: "fire",
  capricorn: "earth",
  aquarius: "air",
  pisces: "water",
};

const SATURDAY_INDEX = 5;
/** The day number of Monday, 29 December 1969. */
const FIRST_MONDAY = -3;

/** Returns the number of the Monday-to-Sunday week that contains `dayNumber`. It does not restart each year. */
function getWeekNumber(dayNumber: number): number {
  return Math.floor((dayNumber - FIRST_MONDAY) / DAYS_PER_WEEK);
}

function isWeekend(dayNumber: number): boolean {
  return dayNumber - FIRST_MONDAY - getWeekNumber(dayNumber) * DAYS_PER_WEEK >= SATURDAY_INDEX;
}

/** Returns the most dates within 7 consecutive calendar days. `days` must be in ascending order. */
export function countMaxDatesInSevenDays(days: DayCount[]): number {
  const windowDays: DayCount[] = [];
  let windowCount = 0;
  let maxCount = 0;
  for (const day of days) {
    windowDays.push(day);
    windowCount += day.dateCount;
    while (windowDays[0] && day.dayNumber - windowDays[0].dayNumber >= DAYS_PER_WEEK) {
      windowCount -= windowDays[0].dateCount;
      windowDays.shift();
    }
    maxCount = Math.max(maxCount, windowCount);
  }
  return maxCount;
}

/** Returns the most consecutive Monday-to-Sunday weeks with a date in each. `days` must be in ascending order. */
export function countMaxConsecutiveWeeks(days: DayCount[]): number {
  let previousWeekNumber = -Infinity;
  let weekCount = 0;
  let maxWeekCount = 0;
  for (const { dayNumber } of days) {
    const weekNumber = getWeekNumber(dayNumber);
    if (weekNumber === previousWeekNumber) continue;
    weekCount = weekNumber === previousWeekNumber + 1 ? weekCount + 1 : 1;
    maxWeekCount = Math.max(maxWeekCount, weekCount);
    previousWeekNumber = weekNumber;
  }
  return maxWeekCount;
}

export function countMaxDatesOnWeekendDay(days: DayCount[]): number {
  return days.reduce(
    (maxCount, day) => (day.dateCount > maxCount && isWeekend(day.dayNumber) ? day.dateCount : maxCount),
    0,
  );
}

export function countElements(signs: ZodiacSign[]): number {
  return new Set(signs.map((sign) => ELEMENTS_BY_SIGN[sign])).size;
}
