import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import {
  getDayNumber,
  getLocalDay,
  getTimeOfDay,
  type LocalDay,
  splitLocalDay,
  type ZonedTime,
} from "./local-time";

const EVENING_START_HOUR = 17;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

const DAY_PATTERNS = { long: "EEEE, MMMM d", medium: "EEE, MMM d", short: "MMM d" };
export type DayStyle = keyof typeof DAY_PATTERNS;

/** Returns "7:30 PM" or "19:30". */
export function formatTime(time: ZonedTime, uses24HourClock: boolean): string {
  const { hour, minute } = getTimeOfDay(time);
  return format(new Date(2000, 0, 1, hour, minute), uses24HourClock ? "HH:mm" : "h:mm a");
}

/** Returns "Friday, January 8" (long), "Fri, Jan 8" (medium) or "Jan 8" (short), with the year unless it is `today`'s. */
export function formatDay(localDay: LocalDay, today: LocalDay, style: DayStyle): string {
  const isThisYear = splitLocalDay(localDay).year === splitLocalDay(today).year;
  return format(parseISO(localDay), DAY_PATTERNS[style] + (isThisYear ? "" : ", yyyy"));
}

/** Like `formatDay`, but says "Yesterday", "Today" or "Tomorrow" where that applies. */
export function formatRelativeDay(localDay: LocalDay, today: LocalDay, style: DayStyle): string {
  return (
    RELATIVE_DAY_NAMES[getDayNumber(localDay) - getDayNumber(today)] ?? formatDay(localDay, today, style)
  );
}

/** Like `formatRelativeDay`, but a start this evening reads "Tonight". */
export function formatStartDay(start: ZonedTime, today: LocalDay, style: DayStyle): string {
  const localDay = getLocalDay(start);
  const isTonight = localDay === today && getTimeOfDay(start).hour >= EVENING_START_HOUR;
  return isTonight ? "Tonight" : formatRelativeDay(localDay, today, style);
}

/** Returns "January" for `month` 1. */
export function formatMonth(month: number): string {
  return format(new Date(2000, month - 1, 1), "MMMM");
}
