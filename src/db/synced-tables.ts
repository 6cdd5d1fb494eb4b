import type { z } from "zod";

import { dateEntryFieldsSchema } from "@/domain/date-entry";
import { earnedBadgeFieldsSchema } from "@/domain/earned-badge";
import { flagFieldsSchema } from "@/domain/flag";
import { mediaFieldsSchema } from "@/domain/media";
import { photoLabelFieldsSchema } from "@/domain/photo-label";
import { getPlaceKey, placeFieldsSchema } from "@/domain/place";
import { profileFieldsSchema } from "@/domain/profile";
import { criterionFieldsSchema, ratingFieldsSchema } from "@/domain/rating";
import { reminderFieldsSchema } from "@/domain/reminder";
import { normalizeSearchText } from "@/domain/search";
import { settingFieldsSchema } from "@/domain/setting";

/** The fields that each table syncs and exports. A field's name is its column's name. */
export const FIELD_SCHEMAS = {
  profiles: profileFieldsSchema,
  criteria: criterionFieldsSchema,
  ratings: ratingFieldsSchema,
  flags: flagFieldsSchema,
  places: placeFieldsSchema,
  date_entries: dateEntryFieldsSchema,
  reminders: reminderFieldsSchema,
  media: mediaFieldsSchema,
  photo_labels: photoLabelFieldsSchema,
  badges: earnedBadgeFieldsSchema,
  settings: settingFieldsSchema,
};

export type SyncedTable = keyof typeof FIELD_SCHEMAS;
export type FieldsByTable = { [Table in SyncedTable]: z.infer<(typeof FIELD_SCHEMAS)[Table]> };

export function isSyncedTable(name: string): name is SyncedTable {
  return Object.hasOwn(FIELD_SCHEMAS, name);
}

export const SYNCED_TABLES = Object.keys(FIELD_SCHEMAS).filter(isSyncedTable);

/** The tables whose rows are deleted, restored and purged together with their profile. */
export const PROFILE_CHILD_TABLES = SYNCED_TABLES.filter(
  (table) => "profileId" in FIELD_SCHEMAS[table].shape,
);

const DERIVED_COLUMNS: { [Table in SyncedTable]?: (fields: FieldsByTable[Table]) => Record<string, string> } =
  {
    profiles: ({ name, notes }) => ({
      searchName: normalizeSearchText(name),
      searchText: normalizeSearchText(notes),
    }),
    flags: ({ text }) => ({ searchText: normalizeSearchText(text) }),
    date_entries: ({ notes }) => ({ searchText: normalizeSearchText(notes) }),
    places: (place) => ({ placeKey: getPlaceKey(place) }),
  };

/** Returns the device-only columns that every write of `fields` must also set. */
export function deriveColumns<Table extends SyncedTable>(
  table: Table,
  fields: FieldsByTable[Table],
): Record<string, string> {
  return DERIVED_COLUMNS[table]?.(fields) ?? {};
}
