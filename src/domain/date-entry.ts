import { z } from "zod";

import { idSchema, notesSchema, scoreSchema, timestampSchema, utcOffsetSchema } from "./fields";
import { getLocalDay, type ZonedTime } from "./local-time";
import type { PlaceFields } from "./place";

export const dateStatusSchema = z.enum(["planned", "done", "cancelled"]);

export const dateEntryFieldsSchema = z.object({
  profileId: idSchema,
  startAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  placeId: idSchema.nullable(),
  notes: notesSchema,
  rating: scoreSchema.nullable(),
  status: dateStatusSchema,
  createdAt: timestampSchema,
});

export type DateStatus = z.infer<typeof dateStatusSchema>;
export type DateEntryFields = z.infer<typeof dateEntryFieldsSchema>;
export type DateEntry = DateEntryFields & { id: string };

export interface DatePerson {
  /** Null for someone who has no profile yet. */
  id: string | null;
  name: string;
}

/** What the user enters for a date. It spans the date's row, its profile, its place and its reminder. */
export interface DateDetails {
  person: DatePerson;
  status: DateStatus;
  start: ZonedTime;
  place: PlaceFields | null;
  rating: number | null;
  notes: string;
  /** Null for no reminder. The reminder exists only while the date is planned. */
  reminderLeadMinutes: number | null;
}

export type StoredDateDetails = DateDetails & { id: string; createdAt: number };

/** A date as lists show it. */
export interface DateSummary extends Pick<DateEntry, "id" | "status" | "rating"> {
  person: { id: string; name: string; coverPath: string | null };
  start: ZonedTime;
  placeName: string | null;
  placeAddress: string | null;
  /** The beginning of the notes, as one line. */
  notesPreview: string;
}

/** Compares days at `start`'s own UTC offset, so the result is the same in every time zone. */
export function isOnFutureDay(start: ZonedTime, now: number): boolean {
  return getLocalDay(start) > getLocalDay({ ...start, timestamp: now });
}
