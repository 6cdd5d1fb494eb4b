import { getChangedFields } from "./changed-fields";
import { type DateDetails, isOnFutureDay } from "./date-entry";
import { mergeNotes, type Versions } from "./notes-merge";

function isShallowEqual<Value extends object>(first: Value | null, second: Value | null): boolean {
  return first && second ? Object.keys(getChangedFields(first, second)).length === 0 : first === second;
}

/** A three-way merge: a field that the user changed takes the edited value, and any other keeps the stored one. */
export function mergeDateDetails(
  { initial, edited, stored }: Versions<DateDetails>,
  now: number,
): DateDetails {
  // Only a done date has a rating, so a new rating also asserts the status.
  const isStatusEdited = edited.status !== initial.status || edited.rating !== initial.rating;
  const merged: DateDetails = {
    person: edited.person.id === initial.person.id ? stored.person : edited.person,
    status: isStatusEdited ? edited.status : stored.status,
    start: isShallowEqual(edited.start, initial.start) ? stored.start : edited.start,
    place: isShallowEqual(edited.place, initial.place) ? stored.place : edited.place,
    rating: edited.rating === initial.rating ? stored.rating : edited.rating,
    notes: mergeNotes({ initial: initial.notes, edited: edited.notes, stored: stored.notes }),
    reminderLeadMinutes:
      edited.reminderLeadMinutes === initial.reminderLeadMinutes
        ? stored.reminderLeadMinutes
        : edited.reminderLeadMinutes,
  };
  // One side moved the date to a future day and the other marked it as done. The edited pair is the newer one.
  const isContradictory = merged.status === "done" && isOnFutureDay(merged.start, now);
  return isContradictory ? { ...merged, status: edited.status, start: edited.start } : merged;
}
