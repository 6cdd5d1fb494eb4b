import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { enUS } from "date-fns/locale/en-US";

import type { DateStatus, DateSummary } from "./date-entry";
import { formatDay, formatStartDay, formatTime } from "./date-format";
import { DAY_MS, getDayNumber, getLocalDay, type LocalDay, type ZonedTime } from "./local-time";
import { joinDetails } from "./text-format";

export const DATE_STATUS_LABELS: Record<DateStatus, string> = {
  planned: "Planned",
  done: "Done",
  cancelled: "Cancelled",
};

/** Returns "Maya at Osteria Nove", or "Date with Maya" without a place. */
export function formatDateTitle({ person, placeName }: DateSummary): string {
  return placeName === null ? `Date with ${person.name}` : `${person.name} at ${placeName}`;
}

/** Returns "Tonight · 7:30 PM" or "Sat, Jan 2 · 2:00 PM". */
export function formatDateStart(start: ZonedTime, today: LocalDay, uses24HourClock: boolean): string {
  return joinDetails([formatStartDay(start, today, "medium"), formatTime(start, uses24HourClock)]);
}

/** Returns "8th date · last one 6 days ago" for the date that follows `doneDateCount` done ones. */
export function formatDateHistory(
  doneDateCount: number,
  lastDoneDay: LocalDay | null,
  today: LocalDay,
): string {
  if (lastDoneDay === null) return "First date";

  const dayCount = Math.max(0, getDayNumber(today) - getDayNumber(lastDoneDay));
  const elapsedTime = ["today", "yesterday"][dayCount] ?? `${formatDistanceStrict(0, dayCount * DAY_MS)} ago`;
  return joinDetails([`${enUS.localize.ordinalNumber(doneDateCount + 1)} date`, `last one ${elapsedTime}`]);
}

/** The "Tell a friend" message: who, where and when, and nothing else from the journal. */
export function formatShareMessage(
  { person, start, placeName, placeAddress }: DateSummary,
  today: LocalDay,
  uses24HourClock: boolean,
): string {
  const lines = [
    `I have a date with ${person.name}.`,
    `When: ${formatDay(getLocalDay(start), today, "long")} at ${formatTime(start, uses24HourClock)}`,
  ];
  if (placeName !== null) lines.push(`Where: ${formatLocation(placeName, placeAddress ?? "")}`);
  return [...lines, "I'll check in afterward."].join("\n");
}

function formatLocation(name: string, address: string): string {
  if (address === "") return name;
  return address.startsWith(name) ? address : `${name}, ${address}`;
}

/** Returns "UTC+9" or "UTC−3:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const minuteCount = Math.abs(utcOffsetMinutes);
  const duration = format(new Date(2000, 0, 1, 0, minuteCount), minuteCount % 60 === 0 ? "H" : "H:mm");
  return `UTC${utcOffsetMinutes < 0 ? "−" : "+"}${duration}`;
}
