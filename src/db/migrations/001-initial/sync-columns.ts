/** The columns that every synced table starts with. `unknownFields` holds a newer app version's fields as JSON. */
export const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  isDirty INTEGER NOT NULL,
  unknownFields TEXT`;
