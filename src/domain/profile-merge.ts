import { getChangedFields } from "./changed-fields";
import { mergeNotes, type Versions } from "./notes-merge";
import type { ProfileDetails } from "./profile-form";

/** The fields of a group describe one fact, so they must all come from the same version. */
const FIELD_GROUPS: (keyof ProfileDetails)[][] = [
  ["address", "lat", "lng"],
  ["birthMonth", "birthDay", "birthYear", "zodiac", "statedAge", "statedAgeDay"],
];

/** A three-way merge: a field that the user changed takes the edited value, and any other keeps the stored one. */
export function mergeProfileDetails({ initial, edited, stored }: Versions<ProfileDetails>): ProfileDetails {
  const changes = getChangedFields(initial, edited);
  const editedGroups = FIELD_GROUPS.filter((fields) => fields.some((field) => field in changes));
  return {
    ...stored,
    ...changes,
    ...Object.fromEntries(editedGroups.flat().map((field) => [field, edited[field]])),
    notes: mergeNotes({ initial: initial.notes, edited: edited.notes, stored: stored.notes }),
  };
}
