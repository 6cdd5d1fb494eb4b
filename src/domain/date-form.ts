import { z } from "zod";

import {
  type DateDetails,
  type DatePerson,
  type DateStatus,
  dateStatusSchema,
  isOnFutureDay,
} from "./date-entry";
import { idSchema, notesSchema, scoreSchema, zonedTimeSchema } from "./fields";
import {
  getDeviceDay,
  getLocalDay,
  getTimeOfDay,
  type LocalDay,
  MINUTE_MS,
  splitLocalDay,
  toDeviceTime,
  type ZonedTime,
} from "./local-time";
import { type PlaceFields, placeFieldsSchema } from "./place";
import { profileNameSchema } from "./profile";

export interface DateFormValues extends Omit<DateDetails, "person"> {
  person: DatePerson | null;
}

export const EMPTY_PLACE: PlaceFields = { name: "", address: "", lat: null, lng: null };

const DEFAULT_START_HOUR = 19;
const MORNING_END_HOUR = 10;
const START_ROUNDING_MS = 15 * MINUTE_MS;

/** The editor's route parameters. Any link can supply them, so an invalid one is ignored. */
export const datePrefillSchema = z.object({
  profileId: idSchema.optional().catch(undefined),
  status: dateStatusSchema.optional().catch(undefined),
  day: z.iso.date().optional().catch(undefined),
  place: z.string().optional().catch(undefined),
  notes: z.string().optional().catch(undefined),
});

export type DatePrefill = z.infer<typeof datePrefillSchema>;

/** A past day is done and a future day is planned. Today follows `requestedStatus`, or else the time of day. */
export function getDefaultStatus(start: ZonedTime, now: number, requestedStatus?: DateStatus): DateStatus {
  if (requestedStatus && getLocalDay(start) === getDeviceDay(now)) return requestedStatus;
  return start.timestamp <= now ? "done" : "planned";
}

function getEveningTimestamp(localDay: LocalDay, dayOffset = 0): number {
  const { year, month, day } = splitLocalDay(localDay);
  return new Date(year, month - 1, day + dayOffset, DEFAULT_START_HOUR).getTime();
}

function getDefaultStartTimestamp({ status, day }: DatePrefill, now: number): number {
  const today = getDeviceDay(now);
  if (day && day !== today) return getEveningTimestamp(day);

  const tonight = getEveningTimestamp(today);
  if (status === "planned") return tonight > now ? tonight : getEveningTimestamp(today, 1);
  if (day && !status) return tonight;
  // A date that is logged early in the day was most likely last night's.
  if (!day && getTimeOfDay(toDeviceTime(now)).hour < MORNING_END_HOUR) return getEveningTimestamp(today, -1);
  return Math.min(tonight, now - (now % START_ROUNDING_MS));
}

export function createNewDateValues(
  prefill: DatePrefill,
  person: DatePerson | null,
  now: number,
): DateFormValues {
  const start = toDeviceTime(getDefaultStartTimestamp(prefill, now));
  return {
    person,
    status: getDefaultStatus(start, now, prefill.status),
    start,
    place: prefill.place ? { ...EMPTY_PLACE, name: prefill.place } : null,
    rating: null,
    notes: prefill.notes ?? "",
    reminderLeadMinutes: null,
  };
}

/** A picker reports its value in the device's zone, so confirming an unchanged time must not move the date there. */
export function resolvePickedStart(pickedStart: ZonedTime, initialStart: ZonedTime): ZonedTime {
  const getWallClockMinute = ({ timestamp, utcOffsetMinutes }: ZonedTime): number =>
    Math.floor(timestamp / MINUTE_MS) + utcOffsetMinutes;
  return getWallClockMinute(pickedStart) === getWallClockMinute(initialStart) ? initialStart : pickedStart;
}

function getReminderTimestamp({ status, start, reminderLeadMinutes }: DateFormValues): number | null {
  return status === "planned" && reminderLeadMinutes !== null
    ? start.timestamp - reminderLeadMinutes * MINUTE_MS
    : null;
}

const personSchema = z
  .object({ id: idSchema.nullable(), name: profileNameSchema })
  .nullable()
  .refine((person) => person !== null, "Choose who this date is with.");

const optionalPlaceSchema = placeFieldsSchema
  .extend({ name: z.string() })
  .nullable()
  .transform((place) => (place?.name.trim() ? place : null))
  .pipe(placeFieldsSchema.nullable());

/** `storedDate` is null for a new date. A stored reminder that has already fired does not block other edits. */
export function createDateFormSchema(
  now: number,
  storedDate: DateDetails | null,
): z.ZodType<DateDetails, DateFormValues> {
  const storedReminderTimestamp = storedDate && getReminderTimestamp(storedDate);
  return z
    .object({
      person: personSchema,
      status: dateStatusSchema,
      start: zonedTimeSchema,
      place: optionalPlaceSchema,
      rating: scoreSchema.nullable(),
      notes: notesSchema,
      reminderLeadMinutes: z.int().min(0).nullable(),
    })
    .refine(({ status, start }) => status !== "done" || !isOnFutureDay(start, now), {
      path: ["start"],
      message: "That day hasn't come yet. Pick an earlier one, or save this as planned.",
    })
    .refine(
      (values) => {
        const timestamp = getReminderTimestamp(values);
        return timestamp === null || timestamp > now || timestamp === storedReminderTimestamp;
      },
      {
        path: ["reminderLeadMinutes"],
        message: "That time has already passed. Pick a later reminder, or none.",
      },
    );
}
