import { parseISO } from "date-fns/parseISO";

import type { Database } from "@/db/database";
import { saveDateEntry } from "@/db/date-entries";
import type { DateStatus } from "@/domain/date-entry";
import { MINUTE_MS } from "@/domain/local-time";

export interface LoggedDate {
  /** "2026-03-02", which means 19:00 at UTC-8, or "2026-03-02T23:30-08:00". */
  time?: string;
  /** Omit it for a date with someone new. */
  profileId?: string;
  place?: string;
  rating?: number;
  notes?: string;
  status?: DateStatus;
}

export function parseZonedTime(text: string) {
  const isoText = text.includes("T") ? text : `${text}T19:00-08:00`;
  const timestamp = parseISO(isoText).getTime();
  const wallClockTime = parseISO(isoText.replace(/[+-]\d\d:\d\d$/, "Z")).getTime();
  return { timestamp, utcOffsetMinutes: (wallClockTime - timestamp) / MINUTE_MS };
}

/** Saves each date as the editor does, so it earns badges, and returns the ids. */
export async function logDates(database: Database, dates: LoggedDate[]) {
  const ids: string[] = [];
  for (const { time = "2026-06-10", profileId, place, rating, notes = "", status = "done" } of dates) {
    const details = {
      person: { id: profileId ?? null, name: "Sam" },
      status,
      start: parseZonedTime(time),
      place: place === undefined ? null : { name: place, address: "", lat: null, lng: null },
      rating: rating ?? null,
      notes,
      reminderLeadMinutes: null,
    };
    ids.push(await database.runTransaction((transaction) => saveDateEntry(transaction, details)));
  }
  return ids;
}
