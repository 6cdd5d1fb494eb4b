export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** A calendar day as "YYYY-MM-DD". Such strings sort in time order. */
export type LocalDay = string;

/** An instant with the UTC offset at which it was entered, so its day and hour are the same on every device. */
export interface ZonedTime {
  timestamp: number;
  utcOffsetMinutes: number;
}

export interface DayParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Pairs `timestamp` with the offset that the device's time zone has at that instant. */
export function toDeviceTime(timestamp: number): ZonedTime {
  // Subtracting from 0 avoids -0 in UTC.
  return { timestamp, utcOffsetMinutes: 0 - new Date(timestamp).getTimezoneOffset() };
}

/** Returns a Date whose UTC fields hold the wall-clock time of `time`. */
function toWallClock({ timestamp, utcOffsetMinutes }: ZonedTime): Date {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
}

export function getLocalDay(time: ZonedTime): LocalDay {
  return toWallClock(time).toISOString().slice(0, 10);
}

export function getDeviceDay(timestamp: number): LocalDay {
  return getLocalDay(toDeviceTime(timestamp));
}

export function getTimeOfDay(time: ZonedTime): { hour: number; minute: number } {
  const wallClock = toWallClock(time);
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

export function splitLocalDay(localDay: LocalDay): DayParts {
  return {
    year: Number(localDay.slice(0, 4)),
    month: Number(localDay.slice(5, 7)),
    day: Number(localDay.slice(8, 10)),
  };
}

/** A `month` or `day` outside its range rolls over, so day 0 is the last day of the previous month. */
export function createLocalDay({ year, month, day }: DayParts): LocalDay {
  return getLocalDay({ timestamp: Date.UTC(year, month - 1, day), utcOffsetMinutes: 0 });
}

/** Returns the number of days from 1 January 1970 to `localDay`. */
export function getDayNumber(localDay: LocalDay): number {
  const { year, month, day } = splitLocalDay(localDay);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}
